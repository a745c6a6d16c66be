import type { ReactElement } from 'react';
import { useFirstPaintDone } from '@/hooks/useFirstPaintDone';
import { useTripFeed, useTripResults, useTripRounds } from '@/hooks/useTrip';

interface OfflineCopyProps {
  tripId: string;
}

function OtherTabs({ tripId }: OfflineCopyProps): null {
  useTripResults(tripId);
  useTripRounds(tripId);
  useTripFeed(tripId);
  return null;
}

/** Reads the tabs that are not in view, so that all of an opened trip is there with no signal. It draws nothing. */
export default function OfflineCopy(props: OfflineCopyProps): ReactElement | null {
  return useFirstPaintDone() ? <OtherTabs {...props} /> : null;
}
