import type { ReactElement } from 'react';
import LinkableRounds from '@/components/Trip/Results/LinkableRounds';
import TripGate from '@/components/Trip/TripGate';
import type { ScreenProps } from '@/navigation/types';

export default function LinkRoundScreen({ route }: ScreenProps<'LinkRound'>): ReactElement {
  return (
    <TripGate tripId={route.params.tripId} title="Link a round" access="member">
      {(trip) => <LinkableRounds trip={trip} />}
    </TripGate>
  );
}
