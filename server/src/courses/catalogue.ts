/** Each server searches its own copy of the catalogue in memory, and reloads it when the database's version moves. */
import { countryName } from '@golf/core/countries';
import { searchText, shortlistOf, type Searchable, type Shortlist } from '@golf/core/courses/search';
import type { Credit } from '@golf/core/schemas/place';
import { and, eq, gt, ne, sql } from 'drizzle-orm';
import { setImmediate as otherWork } from 'node:timers/promises';
import { courseVisibleTo } from '../access/conditions';
import type { Db } from '../database/database';
import { CREDITS } from '../places/credits';
import { catalogueState, courses, GOLFER_SOURCE } from './tables';

const columns = {
  id: courses.id,
  name: courses.name,
  town: courses.town,
  nearestTown: courses.nearestTown,
  region: courses.region,
  country: courses.country,
  lat: courses.lat,
  lng: courses.lng,
};
type Row = Pick<typeof courses.$inferSelect, keyof typeof columns>;

export interface CourseEntry extends Searchable, Omit<Row, 'nearestTown'> {}

/** Few enough that the embedded database, which runs on this thread, does not hold up a score. */
const ROWS_AT_A_TIME = 500;

const collator = new Intl.Collator('en');
export const byName = (a: CourseEntry, b: CourseEntry): number =>
  collator.compare(a.name, b.name) || (a.id < b.id ? -1 : 1);

function entryOf({ id, name, town, nearestTown, region, country, lat, lng }: Row): CourseEntry {
  const text = searchText(name, town, nearestTown);
  return {
    id,
    name,
    town: town ?? nearestTown,
    region,
    country,
    lat,
    lng,
    text,
    area: searchText(region, countryName(country)),
  };
}

interface Catalogue {
  /** In name order. */
  entries: CourseEntry[];
  shortlist: Shortlist<CourseEntry>;
}

async function load(db: Db): Promise<Catalogue> {
  const entries: CourseEntry[] = [];
  for (;;) {
    const last = entries.at(-1);
    const rows = await db
      .select(columns)
      .from(courses)
      .where(and(ne(courses.source, GOLFER_SOURCE), courses.listed, last && gt(courses.id, last.id)))
      .orderBy(courses.id)
      .limit(ROWS_AT_A_TIME);
    entries.push(...rows.map(entryOf));
    await otherWork();
    if (rows.length < ROWS_AT_A_TIME) break;
  }
  entries.sort(byName);
  await otherWork();
  return { entries, shortlist: shortlistOf(entries) };
}

const copies = new WeakMap<Db, { version: number; catalogue: Promise<Catalogue> }>();

export async function currentCatalogue(db: Db): Promise<Catalogue> {
  const [{ version } = { version: 0 }] = await db.select({ version: catalogueState.version }).from(catalogueState);
  const held = copies.get(db);
  if (held?.version === version) return held.catalogue;
  const catalogue = load(db);
  copies.set(db, { version, catalogue });
  catalogue.catch(() => copies.delete(db));
  return catalogue;
}

/** The courses that golfers added and that this one may see. They are few, and change often, so no copy is kept. */
export async function golferEntries(db: Db, userId: string): Promise<CourseEntry[]> {
  const rows = await db
    .select(columns)
    .from(courses)
    .where(and(eq(courses.source, GOLFER_SOURCE), courseVisibleTo(userId)));
  return rows.map(entryOf);
}

/** Call it in the transaction that changes the catalogue. It holds off other such transactions until that ends. */
export async function markCatalogueChanged(tx: Db): Promise<void> {
  await tx
    .insert(catalogueState)
    .values({})
    .onConflictDoUpdate({ target: catalogueState.id, set: { version: sql`${catalogueState.version} + 1` } });
}

/** The notices for whatever has been imported. */
export async function catalogueCredits(db: Db): Promise<Credit[]> {
  const [state] = await db.select({ sources: catalogueState.sources }).from(catalogueState);
  const sources = state?.sources ?? [];
  return [
    ...(sources.includes('opengolfapi') ? [CREDITS.openGolfApi] : []),
    ...(sources.includes('openstreetmap') ? [CREDITS.openStreetMap] : []),
    ...(sources.length > 0 ? [CREDITS.geoNames] : []),
  ];
}
