import { formatHandicap } from '@golf/core/handicap/handicapText';
import type { Trip } from '@golf/core/schemas/trip';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import Card from '@/components/common/Card';
import ListRow from '@/components/common/ListRow';
import Muted from '@/components/common/Muted';
import Notice from '@/components/common/Notice';
import PillButton from '@/components/common/PillButton';
import QueryView from '@/components/common/QueryView';
import TextField from '@/components/common/TextField';
import { useAction } from '@/hooks/useAction';
import { useFriends } from '@/hooks/useFriends';
import { addMember } from '@/services/api/tripChanges';
import { newId } from '@/utils/newId';
import Tag from '../Tag';

interface FriendInvitationsProps {
  trip: Trip;
}

const SEARCHED_FROM = 9;
const MOST_SHOWN = 50;

export default function FriendInvitations({ trip }: FriendInvitationsProps): ReactElement {
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const invite = useAction((userId: string) => addMember(trip.id, { id: newId(), userId }));
  const wanted = search.trim().toLowerCase();

  return (
    <QueryView query={useFriends()}>
      {(friends) => {
        if (friends.length === 0) {
          return (
            <Notice
              icon="account-multiple-outline"
              action={{ label: 'Find friends', onPress: () => navigation.navigate('Friends') }}
            >
              Your friends are listed here. Anyone else can use the join link.
            </Notice>
          );
        }
        const found = friends.filter(({ displayName }) => displayName.toLowerCase().includes(wanted));
        return (
          <Card>
            {friends.length >= SEARCHED_FROM && (
              <TextField
                label="Search your friends"
                hideLabel
                icon="magnify"
                placeholder="Search your friends"
                value={search}
                onChangeText={setSearch}
              />
            )}
            {found.slice(0, MOST_SHOWN).map(({ id, displayName, handicapIndex }) => {
              const status = trip.members.find(({ userId }) => userId === id)?.status;
              return (
                <ListRow
                  key={id}
                  title={displayName}
                  detail={handicapIndex === null ? undefined : `Index ${formatHandicap(handicapIndex)}`}
                >
                  {status ? (
                    <Tag tone={status === 'joined' ? 'green' : 'grey'}>
                      {status === 'joined' ? 'On the trip' : 'Invited'}
                    </Tag>
                  ) : (
                    <PillButton
                      label="Invite"
                      accessibilityLabel={`Invite ${displayName}`}
                      tone="tonal"
                      busy={invite.isPending && invite.variables === id}
                      onPress={() => invite.mutate(id)}
                    />
                  )}
                </ListRow>
              );
            })}
            {found.length === 0 && <Muted>No friend has that name.</Muted>}
            {found.length > MOST_SHOWN && <Muted>Search to find the rest.</Muted>}
          </Card>
        );
      }}
    </QueryView>
  );
}
