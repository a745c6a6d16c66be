import { v5 as derivedId } from 'uuid';
import type { Db } from '../database/database';
import { markCatalogueChanged } from './catalogue';
import type { CourseRecord } from './import/record';
import { STARTER_LIST } from './starterList';
import { courses } from './tables';

const CATALOGUE_NAMESPACE = '0b0f6c0e-5d0a-4c57-9a0e-6f1d3c7a2b41';

/** The same on every server, so a course's address can be shared between them. */
export function catalogueId(key: string): string {
  return derivedId(key, CATALOGUE_NAMESPACE);
}

export function starterRecords(): CourseRecord[] {
  return STARTER_LIST.flatMap(({ courses: list, ...area }) =>
    list.map(([name, town, lat, lng]): CourseRecord => {
      return {
        key: `starter:${name}`,
        source: 'starter',
        name,
        town,
        lat,
        lng,
        ...area,
        holes: 18,
        cards: [],
        releases: [],
      };
    }),
  );
}

/** Adds whichever starter courses the database lacks. */
export async function addStarterCourses(db: Db): Promise<void> {
  const rows = starterRecords().map((record) => ({ ...record, id: catalogueId(record.key), holes: 18 as const }));
  await db.transaction(async (tx) => {
    const added = await tx.insert(courses).values(rows).onConflictDoNothing().returning({ id: courses.id });
    if (added.length > 0) await markCatalogueChanged(tx);
  });
}
