import type { Trip } from '@golf/core/schemas/trip';
import type { MyTeeTime } from '@golf/core/schemas/tripItinerary';
import { nextTeeTime } from '@golf/core/trips/itinerary';
import { useShallow } from 'zustand/react/shallow';
import { useSync } from '@/stores/sync';
import { useNow } from './useNow';

/** The viewer's next tee time. A round that this phone started or locked with no signal counts as such. */
export function useNextTeeTime({ myTeeTimes }: Pick<Trip, 'myTeeTimes'>): MyTeeTime | null {
  const now = useNow();
  const statuses = useSync(useShallow(({ rounds }) => myTeeTimes.map(({ roundId }) => rounds[roundId]?.status)));
  const open = myTeeTimes
    .map((teeTime, at) => ({
      ...teeTime,
      status: statuses[at] === 'draft' ? teeTime.status : (statuses[at] ?? teeTime.status),
    }))
    .filter(({ status }) => status !== 'locked');
  return nextTeeTime(open, now);
}
