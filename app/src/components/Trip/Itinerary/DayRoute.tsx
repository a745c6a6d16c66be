import type { Trip } from '@golf/core/schemas/trip';
import { sum } from '@golf/core/scoring/arithmetic';
import { useMemo, type ReactElement } from 'react';
import EmptyState from '@/components/common/EmptyState';
import RouteMap from '@/components/Place/RouteMap';
import { pointOf } from '@/services/directions';
import { stopsOf, stopTitle } from '@/utils/tripPlan';
import { formatMinutes } from '@/utils/tripText';
import Fact from '../Fact';
import DriveLeg from './DriveLeg';
import StopCard from './StopCard';

interface DayRouteProps {
  trip: Trip;
  day: string;
}

/** A day's places on a map, numbered as in the list beneath it. */
export default function DayRoute({ trip, day }: DayRouteProps): ReactElement {
  const stops = useMemo(
    () =>
      stopsOf(trip.items.filter((item) => item.day === day)).flatMap(([item]) => {
        const point = pointOf(item);
        return point ? { ...item, ...point, title: stopTitle(trip, item) } : [];
      }),
    [trip, day],
  );
  if (stops.length === 0) {
    return <EmptyState icon="map-outline" title="No places on this day" message="Items with a place appear here." />;
  }

  const driving = sum(stops.slice(1).map(({ driveMinutes }) => driveMinutes ?? 0));
  return (
    <>
      <RouteMap stops={stops} />
      <Fact icon="steering">{formatMinutes(driving)} of driving between these stops</Fact>
      {stops.flatMap((stop, at) => [
        at > 0 && <DriveLeg key={`to ${stop.id}`} to={stop} />,
        <StopCard key={stop.id} item={{ ...stop, title: `${at + 1}. ${stop.title}` }} />,
      ])}
    </>
  );
}
