import { pointOf } from '@golf/core/places/distance';
import type { Gazetteer, Town } from '../../places/gazetteer';
import { catalogueId } from '../starter';
import type { CourseRow, teeSets } from '../tables';
import { teesFrom } from './cards';
import type { Group } from './duplicates';
import type { CourseRecord, Note } from './record';

export type TeeRow = typeof teeSets.$inferSelect;

const NEARBY_KM = 40;
const TOWNS_CONSULTED = 8;

/** OpenGolfAPI puts some courses in a state hundreds of miles off, so a state counts only if a nearby town is in it. */
function regionOf(records: CourseRecord[], towns: Town[], places: Gazetteer): string | null {
  const stated = records.find(({ region }) => region !== null);
  const name = stated && (places.regionName(stated.country, stated.region!.toUpperCase()) ?? stated.region);
  const isDoubted =
    stated?.source === 'opengolfapi' && towns.length > 0 && !towns.some(({ region }) => region === name);
  return name && !isDoubted ? name : (towns[0]?.region ?? null);
}

/** The course and tees that a group of records comes to. */
export function catalogueRowsOf(
  id: string,
  group: Group,
  isWithdrawn: (record: CourseRecord) => boolean,
  places: Gazetteer,
): { course: CourseRow; tees: TeeRow[]; notes: Note[] } {
  const [current, withdrawn] = [group.filter((record) => !isWithdrawn(record)), group.filter(isWithdrawn)];
  const records = [...current, ...withdrawn] as Group;
  const { name, country, source } = records[0];
  // The starter list's positions are rough, so any other is better.
  const point =
    [...current.filter((record) => record.source !== 'starter'), ...records].map(pointOf).find(Boolean) ?? null;
  const towns = point
    ? places.townsAround(point, TOWNS_CONSULTED, NEARBY_KM).filter((town) => town.country === country)
    : [];
  const cardsOf = (list: CourseRecord[]): CourseRecord['cards'] => list.flatMap(({ cards }) => cards);
  const { tees, knownPars, unusable } = teesFrom(cardsOf(current), cardsOf(withdrawn));
  const holes = [...tees.map(({ pars }) => pars.length), ...current.map((record) => record.holes)];

  return {
    course: {
      id,
      name,
      town: records.find(({ town }) => town !== null)?.town ?? null,
      nearestTown: towns[0]?.name ?? null,
      region: regionOf(records, towns, places),
      country,
      lat: point?.lat ?? null,
      lng: point?.lng ?? null,
      holes: holes.includes(9) && !holes.includes(18) ? 9 : 18,
      source,
      ownerId: null,
      knownPars,
      listed: current.length > 0,
    },
    tees: tees.map((tee) => ({
      ...tee,
      id: catalogueId(`${id}:${tee.name.toLowerCase()}`),
      courseId: id,
      source: 'import',
      ownerId: null,
      replacesId: null,
    })),
    notes: unusable.map(({ tee, reason }) => ({ reason, where: `${name}, ${tee} tee`, skipped: true })),
  };
}
