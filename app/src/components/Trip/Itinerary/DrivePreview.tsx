import type { Drive, Point } from '@golf/core/schemas/place';
import type { Trip } from '@golf/core/schemas/trip';
import type { ItineraryItem } from '@golf/core/schemas/tripItinerary';
import { lateMinutes } from '@golf/core/trips/itinerary';
import { tripInstant } from '@golf/core/trips/localTime';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import Notice from '@/components/common/Notice';
import { api } from '@/services/api/client';
import { driveText, formatMinutes } from '@/utils/tripText';

interface DrivePreviewProps {
  trip: Trip;
  to: Point & Pick<ItineraryItem, 'id' | 'day' | 'time'>;
}

function previousPlace({ items }: Trip, { id, day, time }: DrivePreviewProps['to']): ItineraryItem | undefined {
  // An item that keeps its time keeps the place that it was moved to.
  const position = items.findIndex((item) => item.id === id && item.day === day && item.time === time);
  const earlier =
    position >= 0
      ? items.slice(0, position)
      : items.filter((item) => item.day + item.time <= day + time && item.id !== id);
  return earlier.findLast(({ lat }) => lat !== null);
}

/** The drive from the item before, while an item is being edited. */
export default function DrivePreview({ trip, to }: DrivePreviewProps): ReactElement | null {
  const from = previousPlace(trip, to);
  const params = { from: `${from?.lat},${from?.lng}`, to: `${to.lat},${to.lng}` };
  const { data, isError, isPaused } = useQuery({
    queryKey: ['route', params],
    queryFn: async ({ signal }) => (await api.get<Drive>('/route', { params, signal })).data,
    enabled: from !== undefined,
  });
  if (!from) return null;
  if (!data) {
    return isError || isPaused ? <Notice icon="cloud-off-outline">The driving time is offline for now.</Notice> : null;
  }

  const arrival = tripInstant(to.day, to.time, trip.timeZone);
  const late = lateMinutes(from.startAt, from.minutes, data.minutes, arrival);
  return (
    <Notice icon="car" tone={late > 0 ? 'warning' : 'info'}>
      {driveText(data.minutes, data.estimated)} from {from.placeName || from.title}.
      {late > 0 && ` You would be ${formatMinutes(late)} late.`}
    </Notice>
  );
}
