import { search, shortlistOf } from '@golf/core/courses/search';
import { kilometresBetween, pointOf } from '@golf/core/places/distance';
import { date, id, instant, type Page } from '@golf/core/schemas/common';
import type { CourseDetail, CourseQuery, FoundCourse, PlayedCourse } from '@golf/core/schemas/course';
import type { Point } from '@golf/core/schemas/place';
import { and, count, desc, eq, ne, sql } from 'drizzle-orm';
import { z } from 'zod';
import { courseVisibleTo } from '../access/conditions';
import type { Db } from '../database/database';
import { offsetPage, PAGE_LIMIT, pageOf, readCursor, readOffset } from '../http/paging';
import { roundPlayers, rounds } from '../rounds/tables';
import { byName, currentCatalogue, golferEntries, type CourseEntry } from './catalogue';
import { readCourses } from './read';
import { courses, favouriteCourses } from './tables';

/** Fills a page of ids out into courses, keeping whatever else each row holds. */
async function withDetails<Row extends { id: string }>(
  db: Db,
  userId: string,
  { items, nextCursor }: Page<Row>,
): Promise<Page<Row & CourseDetail>> {
  const rows = new Map(items.map((row) => [row.id, row]));
  const details = await readCourses(db, userId, [...rows.keys()]);
  return { items: details.map((course) => ({ ...rows.get(course.id)!, ...course })), nextCursor };
}

/** Every match that the user may see, in name order. */
export async function matchingCourses(db: Db, userId: string, query: string): Promise<CourseEntry[]> {
  const [catalogue, added] = await Promise.all([currentCatalogue(db), golferEntries(db, userId)]);
  if (!query) return withEntries(catalogue.entries, added);
  return search((clues) => withEntries(catalogue.shortlist(clues), shortlistOf(added)(clues)), query);
}

/** Slots a few entries into many that are in name order, which is far quicker than sorting them all again. */
function withEntries(sorted: readonly CourseEntry[], added: readonly CourseEntry[]): CourseEntry[] {
  const all = [...sorted];
  for (const entry of added) {
    let [low, high] = [0, all.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (byName(all[middle]!, entry) < 0) low = middle + 1;
      else high = middle;
    }
    all.splice(low, 0, entry);
  }
  return all;
}

interface Placed {
  entry: CourseEntry;
  distanceKm: number | null;
}

/** Further than anywhere. */
const NOWHERE_KM = 100_000;
const KM_A_DEGREE = 111;

/** The `most` nearest, with courses that have no position last. Ties keep their order. */
export function nearest(
  entries: CourseEntry[],
  from: Point,
  most: number,
): (CourseEntry & { distanceKm: number | null })[] {
  const shortest = ({ distanceKm: a }: Placed, { distanceKm: b }: Placed): number =>
    (a ?? NOWHERE_KM) - (b ?? NOWHERE_KM);
  let kept: Placed[] = [];
  let furthest = Infinity;
  // Keeping only the best so far spares sorting a whole catalogue, and latitude alone then rules most courses out.
  for (const entry of entries) {
    if (entry.lat !== null && Math.abs(entry.lat - from.lat) * KM_A_DEGREE > furthest) continue;
    const point = pointOf(entry);
    const distanceKm = point && kilometresBetween(from, point);
    if ((distanceKm ?? NOWHERE_KM) >= furthest) continue;
    kept.push({ entry, distanceKm });
    if (kept.length < most * 2) continue;
    kept = kept.sort(shortest).slice(0, most);
    furthest = kept.at(-1)!.distanceKm ?? NOWHERE_KM;
  }
  return kept
    .sort(shortest)
    .slice(0, most)
    .map(({ entry, distanceKm }) => ({ ...entry, distanceKm: distanceKm && Number(distanceKm.toFixed(2)) }));
}

export async function searchCourses(db: Db, userId: string, query: CourseQuery): Promise<Page<FoundCourse>> {
  const skip = readOffset(query.cursor);
  const from = pointOf(query);
  const matches = await matchingCourses(db, userId, query.q);
  const end = skip + PAGE_LIMIT;
  const rows = from
    ? nearest(matches, from, end).slice(skip)
    : matches.slice(skip, end).map((entry) => ({ ...entry, distanceKm: null }));
  return withDetails(db, userId, offsetPage(rows, skip));
}

/** The latest saved first. */
export async function favouritesOf(db: Db, userId: string, cursor: string | undefined): Promise<Page<CourseDetail>> {
  const after = readCursor(cursor, z.tuple([instant, id]));
  const { savedAt, courseId } = favouriteCourses;
  const rows = await db
    .select({ id: courseId, savedAt })
    .from(favouriteCourses)
    .innerJoin(courses, eq(courses.id, courseId))
    .where(
      and(
        eq(favouriteCourses.userId, userId),
        courseVisibleTo(userId),
        after && sql`(${savedAt}, ${courseId}) < (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(desc(savedAt), desc(courseId))
    .limit(PAGE_LIMIT);
  return withDetails(
    db,
    userId,
    pageOf(rows, (row) => [row.savedAt, row.id]),
  );
}

/** The latest played first. A tee time that has not been started is not a visit. */
export async function playedBy(db: Db, userId: string, cursor: string | undefined): Promise<Page<PlayedCourse>> {
  const after = readCursor(cursor, z.tuple([date, id]));
  const lastPlayed = sql`max(${rounds.date})`;
  const rows = await db
    .select({ id: rounds.courseId, roundCount: count(), lastPlayed: sql<string>`to_char(${lastPlayed}, 'YYYY-MM-DD')` })
    .from(roundPlayers)
    .innerJoin(rounds, eq(rounds.id, roundPlayers.roundId))
    .where(and(eq(roundPlayers.userId, userId), ne(rounds.status, 'draft')))
    .groupBy(rounds.courseId)
    .having(after && sql`(${lastPlayed}, ${rounds.courseId}) < (${after[0]}, ${after[1]})`)
    .orderBy(desc(lastPlayed), desc(rounds.courseId))
    .limit(PAGE_LIMIT);
  return withDetails(
    db,
    userId,
    pageOf(rows, (row) => [row.lastPlayed, row.id]),
  );
}
