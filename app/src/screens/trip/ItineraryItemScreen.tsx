import type { ReactElement } from 'react';
import ItemForm from '@/components/Trip/Itinerary/ItemForm';
import TripGate from '@/components/Trip/TripGate';
import type { ScreenProps } from '@/navigation/types';

export default function ItineraryItemScreen({ route }: ScreenProps<'ItineraryItem'>): ReactElement {
  const { tripId, itemId, ...start } = route.params;
  return (
    <TripGate tripId={tripId} title="Itinerary" access="organiser">
      {(trip) => <ItemForm trip={trip} item={trip.items.find(({ id }) => id === itemId)} start={start} />}
    </TripGate>
  );
}
