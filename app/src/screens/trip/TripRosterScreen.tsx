import type { ReactElement } from 'react';
import RosterForm from '@/components/Trip/Joining/RosterForm';
import TripGate from '@/components/Trip/TripGate';
import type { ScreenProps } from '@/navigation/types';

export default function TripRosterScreen({ route, navigation }: ScreenProps<'TripRoster'>): ReactElement {
  const { tripId } = route.params;
  return (
    <TripGate tripId={tripId} title="Paste a roster" access="organiser">
      {(trip) => <RosterForm trip={trip} onDone={() => navigation.popTo('Trip', { tripId, tab: 'group' })} />}
    </TripGate>
  );
}
