import { listed } from '@golf/core/scoring/format';
import { MINUTE_MS } from '@golf/core/trips/localTime';
import type { TripRow } from './editing';
import type { Stop } from './itinerary';

/** Items have no end, and a calendar draws an event with none too thin to read. */
const USUAL_MINUTES = 60;

/** A calendar's text may hold no control character but tab, and line breaks only as `\n`. */
const plain = (text: string): string => text.replace(/\r\n?/g, '\n').replace(/[^\P{Cc}\t\n]/gu, '');

/** Times are UTC instants, which every calendar reads alike, also across a clock change. */
export async function calendarFile(trip: TripRow, stops: Stop[], viewerId: string): Promise<string> {
  const { default: ical } = await import('ical-generator');
  const calendar = ical({ prodId: { company: 'golf-scorecard-trips', product: 'Itinerary' } });
  // The library writes a calendar's name as it is given, so a line break in it would start a new property.
  calendar.name(plain(trip.name).replace(/\s+/g, ' '));
  for (const stop of stops) {
    const mine = stop.seats.some(({ userId }) => userId === viewerId);
    const group = listed(stop.seats.map(({ name }) => name));
    const place = stop.lat !== null && stop.lng !== null ? { geo: { lat: stop.lat, lon: stop.lng } } : null;
    calendar.createEvent({
      id: stop.id,
      start: new Date(stop.startAt),
      end: new Date(Date.parse(stop.startAt) + (stop.minutes || USUAL_MINUTES) * MINUTE_MS),
      summary: plain(stop.courseName ? `${mine ? 'Your tee time' : stop.title}, ${stop.courseName}` : stop.title),
      description: plain([group, stop.notes].filter(Boolean).join('\n')) || null,
      location: stop.placeName ? { ...place, title: plain(stop.placeName) } : place,
    });
  }
  return `${calendar.toString()}\r\n`;
}
