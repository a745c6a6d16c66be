import type { ReactElement } from 'react';
import TripForm from '@/components/Trip/TripForm';
import TripGate from '@/components/Trip/TripGate';
import { goBack } from '@/navigation/navigationRef';
import type { ScreenProps } from '@/navigation/types';

export default function EditTripScreen({ route }: ScreenProps<'EditTrip'>): ReactElement {
  return (
    <TripGate tripId={route.params.tripId} title="Edit trip" access="organiser">
      {(trip) => <TripForm trip={trip} onSaved={goBack} />}
    </TripGate>
  );
}
