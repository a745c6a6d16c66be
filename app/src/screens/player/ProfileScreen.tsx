import { useState, type ReactElement } from 'react';
import QueryView from '@/components/common/QueryView';
import ScreenLayout from '@/components/common/ScreenLayout';
import ScrollBody from '@/components/common/ScrollBody';
import SegmentedHeader from '@/components/common/SegmentedHeader';
import HistoryList from '@/components/Player/HistoryList';
import ProfileLinks from '@/components/Player/ProfileLinks';
import StatisticsView from '@/components/Player/StatisticsView';
import { useStatistics } from '@/hooks/useStatistics';
import type { ScreenProps } from '@/navigation/types';
import { useMe } from '@/stores/session';

const VIEWS = [
  { value: 'stats', label: 'Stats' },
  { value: 'history', label: 'History' },
] as const;

export default function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('stats');
  const statistics = useStatistics();
  return (
    <ScreenLayout
      title={useMe().displayName}
      actions={[{ icon: 'cog-outline', label: 'Settings', onPress: () => navigation.navigate('Settings') }]}
      pinned={<SegmentedHeader segments={VIEWS} value={view} onChange={setView} />}
    >
      {view === 'history' ? (
        <HistoryList />
      ) : (
        <ScrollBody onRefresh={statistics.refetch}>
          <ProfileLinks />
          <QueryView query={statistics}>{(data) => <StatisticsView statistics={data} />}</QueryView>
        </ScrollBody>
      )}
    </ScreenLayout>
  );
}
