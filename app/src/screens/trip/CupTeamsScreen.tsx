import type { ReactElement } from 'react';
import CupForm from '@/components/Trip/Group/CupForm';
import TripGate from '@/components/Trip/TripGate';
import type { ScreenProps } from '@/navigation/types';

export default function CupTeamsScreen({ route: { params } }: ScreenProps<'CupTeams'>): ReactElement {
  return (
    <TripGate tripId={params.tripId} title="The cup" access="organiser">
      {(trip) => <CupForm trip={trip} />}
    </TripGate>
  );
}
