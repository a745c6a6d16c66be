import type { ReactElement } from 'react';
import ActivityCard from '@/components/Activity/ActivityCard';
import PagedList from '@/components/common/PagedList';
import RoundCard from '@/components/common/RoundCard';
import { useHistory } from '@/hooks/useHistory';

export default function HistoryList(): ReactElement {
  return (
    <PagedList
      query={useHistory()}
      renderItem={(entry) =>
        'round' in entry ? <RoundCard round={entry.round} /> : <ActivityCard activity={entry.activity} />
      }
      empty={{
        icon: 'history',
        title: 'No history yet',
        message: 'Start a round or track an activity, and it shows here.',
      }}
    />
  );
}
