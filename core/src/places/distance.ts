import type { Point } from '../schemas/place';

const EARTH_RADIUS_KM = 6371;
const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** The great-circle distance. */
export function kilometresBetween(from: Point, to: Point): number {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The position of something that may not have one. */
export function pointOf(place: { lat?: number | null; lng?: number | null }): Point | null {
  return place.lat == null || place.lng == null ? null : { lat: place.lat, lng: place.lng };
}

/** Roads run about this much further than the crow flies. */
const DETOUR = 1.3;
/** A drive starts and ends on slow roads, and only a long one reaches fast ones. */
const STRETCHES = [
  { kilometres: 5, kmPerHour: 30 },
  { kilometres: 45, kmPerHour: 60 },
  { kilometres: Infinity, kmPerHour: 90 },
];

/** A drive judged by distance alone. It knows nothing of water, borders or traffic. */
export function estimateDrive(from: Point, to: Point): { minutes: number; kilometres: number } {
  const kilometres = kilometresBetween(from, to) * DETOUR;
  let left = kilometres;
  let hours = 0;
  for (const stretch of STRETCHES) {
    const driven = Math.min(left, stretch.kilometres);
    hours += driven / stretch.kmPerHour;
    left -= driven;
  }
  return { minutes: Math.ceil(hours * 60), kilometres: Math.round(kilometres * 10) / 10 };
}
