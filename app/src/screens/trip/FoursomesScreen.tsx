import type { ReactElement } from 'react';
import FoursomesEditor from '@/components/Trip/TeeSheet/FoursomesEditor';
import TripGate from '@/components/Trip/TripGate';
import type { ScreenProps } from '@/navigation/types';

export default function FoursomesScreen({ route: { params }, navigation }: ScreenProps<'Foursomes'>): ReactElement {
  return (
    <TripGate tripId={params.tripId} title="Foursomes" access="member">
      {(trip) => (
        <FoursomesEditor
          trip={trip}
          sheetId={params.sheetId}
          onSheet={(sheetId) => navigation.setParams({ sheetId })}
        />
      )}
    </TripGate>
  );
}
