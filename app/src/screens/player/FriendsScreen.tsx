import { MAX_NAME_QUERY } from '@golf/core/schemas/friend';
import { useState, type ReactElement } from 'react';
import ScreenLayout from '@/components/common/ScreenLayout';
import SegmentedHeader from '@/components/common/SegmentedHeader';
import TextField from '@/components/common/TextField';
import FriendList from '@/components/Player/FriendList';
import FriendsLeaderboard from '@/components/Player/FriendsLeaderboard';
import SearchResults from '@/components/Player/SearchResults';
import { useSettled } from '@/hooks/useSettled';

const VIEWS = [
  { value: 'friends', label: 'Friends' },
  { value: 'leaderboard', label: 'Leaderboard' },
] as const;

export default function FriendsScreen(): ReactElement {
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('friends');
  const [typed, setTyped] = useState('');
  const name = useSettled(typed.trim());
  const people = name ? <SearchResults name={name} /> : <FriendList />;
  return (
    <ScreenLayout
      title="Friends"
      tab="Profile"
      pinned={
        <>
          <SegmentedHeader segments={VIEWS} value={view} onChange={setView} />
          {view === 'friends' && (
            <TextField
              label="Search by name"
              placeholder="Search by name"
              hideLabel
              icon="magnify"
              inputMode="search"
              autoCorrect={false}
              maxLength={MAX_NAME_QUERY}
              value={typed}
              onChangeText={setTyped}
            />
          )}
        </>
      }
    >
      {view === 'friends' ? people : <FriendsLeaderboard />}
    </ScreenLayout>
  );
}
