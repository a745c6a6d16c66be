import { sum } from '@golf/core/scoring/arithmetic';
import type { ReactElement } from 'react';
import DetailLayout from '@/components/common/DetailLayout';
import EmptyState from '@/components/common/EmptyState';
import RouteMap from '@/components/Place/RouteMap';
import Fact from '@/components/Trip/Fact';
import DriveLeg from '@/components/Trip/Itinerary/DriveLeg';
import StopCard from '@/components/Trip/Itinerary/StopCard';
import TripGate from '@/components/Trip/TripGate';
import type { ScreenProps } from '@/navigation/types';
import { pointOf } from '@/services/directions';
import { formatDay } from '@/utils/dates';
import { stopsOf, stopTitle } from '@/utils/tripPlan';
import { formatMinutes } from '@/utils/tripText';

export default function DayRouteScreen({ route }: ScreenProps<'DayRoute'>): ReactElement {
  const { tripId, day } = route.params;
  return (
    <TripGate tripId={tripId} title="Route" access="member">
      {(trip) => {
        const stops = stopsOf(trip.items.filter((item) => item.day === day)).flatMap(([item]) => {
          const point = pointOf(item);
          return point ? { ...item, ...point, title: stopTitle(trip, item) } : [];
        });
        const driving = sum(stops.slice(1).map(({ driveMinutes }) => driveMinutes ?? 0));
        return (
          <DetailLayout title="Route" subtitle={formatDay(day)}>
            {stops.length === 0 ? (
              <EmptyState icon="map-outline" title="No places on this day" message="Items with a place appear here." />
            ) : (
              <>
                <RouteMap stops={stops} />
                <Fact icon="steering">{formatMinutes(driving)} of driving between these stops</Fact>
              </>
            )}
            {stops.flatMap((stop, at) => [
              at > 0 && <DriveLeg key={`to ${stop.id}`} to={stop} />,
              <StopCard key={stop.id} item={{ ...stop, title: `${at + 1}. ${stop.title}` }} />,
            ])}
          </DetailLayout>
        );
      }}
    </TripGate>
  );
}
