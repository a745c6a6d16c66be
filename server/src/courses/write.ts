import {
  MAX_TEES,
  type CourseChange,
  type courseInput,
  type CourseTee,
  type TeeSetChange,
} from '@golf/core/schemas/course';
import { and, eq, ne } from 'drizzle-orm';
import { v5 as derivedId } from 'uuid';
import type { z } from 'zod';
import { teeVisibleTo } from '../access/conditions';
import type { Db } from '../database/database';
import { badInput, forbidden, idInUse, notFound } from '../http/errors';
import { requireCourse } from './read';
import { courses, favouriteCourses, GOLFER_SOURCE, teeSets } from './tables';

export async function addCourse(db: Db, ownerId: string, input: z.infer<typeof courseInput>): Promise<void> {
  const { teeSets: tees, ...course } = input;
  const ownership = { source: GOLFER_SOURCE, ownerId };
  await db.transaction(async (tx) => {
    const [added] = await tx
      .insert(courses)
      .values({ ...course, ...ownership })
      .onConflictDoNothing()
      .returning({ id: courses.id });
    if (!added) {
      const isRepeat = await tx.$count(courses, and(eq(courses.id, course.id), eq(courses.ownerId, ownerId)));
      if (!isRepeat) throw idInUse();
    } else if (tees.length > 0) {
      await tx.insert(teeSets).values(tees.map((tee) => ({ ...tee, ...ownership, courseId: course.id })));
    }
  });
}

/** Rounds keep their own copy of the name, so none of them changes. */
export async function changeCourse(db: Db, userId: string, courseId: string, change: CourseChange): Promise<void> {
  const { ownerId } = await requireCourse(db, userId, courseId);
  if (ownerId !== userId) throw forbidden('Only the golfer who added a course can change it');
  const { town = null, lat = null, lng = null } = change;
  await db
    .update(courses)
    .set({ ...change, town, lat, lng })
    .where(eq(courses.id, courseId));
}

export async function addFavourite(db: Db, userId: string, courseId: string): Promise<void> {
  await requireCourse(db, userId, courseId);
  await db.insert(favouriteCourses).values({ userId, courseId }).onConflictDoNothing();
}

export async function removeFavourite(db: Db, userId: string, courseId: string): Promise<void> {
  await db
    .delete(favouriteCourses)
    .where(and(eq(favouriteCourses.userId, userId), eq(favouriteCourses.courseId, courseId)));
}

/** Adds or changes the user's own tee. Saving a tee that is not theirs leaves it alone, and gives them a copy. */
export async function saveTee(
  db: Db,
  ownerId: string,
  { id: courseId, teeSetId }: { id: string; teeSetId: string },
  change: TeeSetChange,
): Promise<CourseTee> {
  await requireCourse(db, ownerId, courseId);
  const [existing] = await db
    .select()
    .from(teeSets)
    .where(and(eq(teeSets.id, teeSetId), teeVisibleTo(ownerId)));
  if (existing && existing.courseId !== courseId) throw notFound('tee');

  const isCopy = existing !== undefined && existing.ownerId !== ownerId;
  // The copy's id follows from the user and the tee, so a repeated request finds the same copy.
  const id = isCopy ? derivedId(teeSetId, ownerId) : teeSetId;
  const replacesId = isCopy ? teeSetId : change.replacesId;
  if (replacesId === id) throw badInput('replacesId', 'A tee cannot replace itself');

  const owned = and(eq(teeSets.courseId, courseId), eq(teeSets.ownerId, ownerId));
  if ((await db.$count(teeSets, and(owned, ne(teeSets.id, id)))) >= MAX_TEES) {
    throw badInput('name', `You can add at most ${MAX_TEES} tees to a course`);
  }
  const [saved] = await db
    .insert(teeSets)
    .values({ ...change, id, replacesId, courseId, ownerId, source: GOLFER_SOURCE })
    .onConflictDoUpdate({ target: teeSets.id, set: { ...change, replacesId }, setWhere: owned })
    .returning();
  if (!saved) throw notFound('tee');
  return { ...saved, mine: true };
}
