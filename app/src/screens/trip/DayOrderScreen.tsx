import type { ReactElement } from 'react';
import ScreenLayout from '@/components/common/ScreenLayout';
import DayOrderList from '@/components/Trip/Itinerary/DayOrderList';
import TripGate from '@/components/Trip/TripGate';
import type { ScreenProps } from '@/navigation/types';
import { formatDay } from '@/utils/dates';

export default function DayOrderScreen({ route }: ScreenProps<'DayOrder'>): ReactElement {
  const { tripId, day } = route.params;
  return (
    <TripGate tripId={tripId} title="Reorder" access="organiser">
      {(trip) => (
        <ScreenLayout title="Reorder" subtitle={formatDay(day)}>
          <DayOrderList trip={trip} day={day} />
        </ScreenLayout>
      )}
    </TripGate>
  );
}
