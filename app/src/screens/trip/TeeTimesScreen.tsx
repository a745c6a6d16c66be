import type { ReactElement } from 'react';
import TeeSheetForm from '@/components/Trip/TeeSheet/TeeSheetForm';
import TripGate from '@/components/Trip/TripGate';
import type { ScreenProps } from '@/navigation/types';

export default function TeeTimesScreen({ route: { params } }: ScreenProps<'TeeTimes'>): ReactElement {
  return (
    <TripGate tripId={params.tripId} title="Tee times" access="organiser">
      {(trip) => (
        <TeeSheetForm trip={trip} sheet={trip.teeSheets.find(({ id }) => id === params.sheetId)} day={params.day} />
      )}
    </TripGate>
  );
}
