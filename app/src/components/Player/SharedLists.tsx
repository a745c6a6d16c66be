import type { RoundSummary } from '@golf/core/schemas/round';
import type { TripSummary } from '@golf/core/schemas/trip';
import { useState, type ReactElement, type ReactNode } from 'react';
import ActivityCard from '@/components/Activity/ActivityCard';
import PagedList from '@/components/common/PagedList';
import RoundCard from '@/components/common/RoundCard';
import SegmentedHeader from '@/components/common/SegmentedHeader';
import TripCard from '@/components/Trip/TripCard';
import type { ListedActivity } from '@/hooks/useActivities';
import { usePagedQuery } from '@/hooks/usePagedQuery';

interface SharedListsProps {
  userId: string;
  /** Scrolls with the list, above it. */
  header: ReactNode;
}

/** Each value is both the list's path and the root of its query key. */
const LISTS = [
  { value: 'rounds', label: 'Rounds' },
  { value: 'trips', label: 'Trips' },
  { value: 'activities', label: 'Activities' },
] as const;

type Shared = RoundSummary | TripSummary | ListedActivity;

function cardFor(item: Shared): ReactElement {
  if ('players' in item) return <RoundCard round={item} />;
  return 'organiserId' in item ? <TripCard trip={item} /> : <ActivityCard activity={item} />;
}

/** Another user's rounds, trips and activities, as far as the viewer may see them. */
export default function SharedLists({ userId, header }: SharedListsProps): ReactElement {
  const [list, setList] = useState<(typeof LISTS)[number]['value']>('rounds');
  return (
    <PagedList
      query={usePagedQuery<Shared>([list, 'sharedBy', userId], `/${list}`, { params: { userId } })}
      header={
        <>
          {header}
          <SegmentedHeader segments={LISTS} value={list} onChange={setList} />
        </>
      }
      renderItem={cardFor}
      empty={{ icon: 'eye-off-outline', title: `No ${list} shared with you` }}
    />
  );
}
