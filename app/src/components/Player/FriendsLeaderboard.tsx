import type { LeaderboardRow, Metric } from '@golf/core/schemas/statistics';
import { useState, type ReactElement } from 'react';
import Muted from '@/components/common/Muted';
import PagedList from '@/components/common/PagedList';
import SegmentedHeader, { type Segment } from '@/components/common/SegmentedHeader';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { shared } from '@/styles/shared';
import { thisSeason } from '@/utils/seasons';
import LeaderboardCard from './LeaderboardCard';
import SeasonSelector from './SeasonSelector';

const METRICS: Segment<Metric>[] = [
  { value: 'average', label: 'Average' },
  { value: 'best', label: 'Best' },
  { value: 'rounds', label: 'Rounds' },
  { value: 'putts', label: 'Putts' },
  { value: 'handicap', label: 'Index' },
];
const FIRST_SEASON = 1900;

export default function FriendsLeaderboard(): ReactElement {
  const [season, setSeason] = useState(thisSeason);
  const [metric, setMetric] = useState<Metric>('average');
  const params = { season, metric };
  return (
    <PagedList
      query={usePagedQuery<LeaderboardRow>(['statistics', 'leaderboard', params], '/leaderboard', {
        params,
        offline: true,
      })}
      header={
        <>
          <SeasonSelector season={season} earliest={FIRST_SEASON} onChange={setSeason} />
          <SegmentedHeader choiceLabel="Rank by" segments={METRICS} value={metric} onChange={setMetric} />
        </>
      }
      keyOf={(row) => row.userId}
      renderItem={(row) => <LeaderboardCard row={row} metric={metric} />}
      empty={{ icon: 'podium', title: 'Nobody to rank yet', message: 'Lock a round, or try another season.' }}
      after={
        <Muted style={shared.centred}>
          All your own rounds count, and those that friends share with you. Their private rounds stay out.
        </Muted>
      }
    />
  );
}
