import { PAGE_SIZE } from '@golf/core/limits';
import type { Point } from '@golf/core/schemas/place';
import { isTimeZone } from '@golf/core/trips/localTime';

/** It can be wrong near a border, which is why the organiser can change a trip's zone. */
export async function zoneAt({ lat, lng }: Point): Promise<string> {
  const { default: lookUp } = await import('@photostructure/tz-lookup');
  const zone = lookUp(lat, lng);
  return isTimeZone(zone) ? zone : 'UTC';
}

const lettersOf = (text: string): string =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z\d]/g, '');

/** The zones whose names hold the query, led by the one at `near`. */
export async function findZones(query: string, near: Point | null): Promise<string[]> {
  const zones = new Set([...(near ? [await zoneAt(near)] : []), ...Intl.supportedValuesOf('timeZone'), 'UTC']);
  const found = [...zones].filter((zone) => lettersOf(zone).includes(lettersOf(query)));
  // The list holds one name for each zone, and some go by two: Asia/Kolkata is there as Asia/Calcutta.
  return found.length === 0 && isTimeZone(query) ? [query] : found.slice(0, PAGE_SIZE);
}
