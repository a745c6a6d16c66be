import type { ReactElement } from 'react';
import DetailLayout from '@/components/common/DetailLayout';
import DayRoute from '@/components/Trip/Itinerary/DayRoute';
import TripGate from '@/components/Trip/TripGate';
import type { ScreenProps } from '@/navigation/types';
import { formatDay } from '@/utils/dates';

export default function DayRouteScreen({ route: { params } }: ScreenProps<'DayRoute'>): ReactElement {
  return (
    <TripGate tripId={params.tripId} title="Route" access="member">
      {(trip) => (
        <DetailLayout title="Route" subtitle={formatDay(params.day)}>
          <DayRoute trip={trip} day={params.day} />
        </DetailLayout>
      )}
    </TripGate>
  );
}
