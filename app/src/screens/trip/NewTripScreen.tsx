import type { ReactElement } from 'react';
import TripForm from '@/components/Trip/TripForm';
import type { ScreenProps } from '@/navigation/types';

export default function NewTripScreen({ navigation }: ScreenProps<'NewTrip'>): ReactElement {
  return <TripForm onSaved={({ id }) => navigation.replace('Trip', { tripId: id })} />;
}
