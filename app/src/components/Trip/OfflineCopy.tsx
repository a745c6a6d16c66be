import { useTripFeed, useTripResults, useTripRounds } from '@/hooks/useTrip';

interface OfflineCopyProps {
  tripId: string;
}

/** Reads the tabs that are not in view, so that all of an opened trip is there with no signal. It draws nothing. */
export default function OfflineCopy({ tripId }: OfflineCopyProps): null {
  useTripResults(tripId);
  useTripRounds(tripId);
  useTripFeed(tripId);
  return null;
}
