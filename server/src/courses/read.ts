import type { CourseDetail } from '@golf/core/schemas/course';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { courseVisibleTo, teeVisibleTo } from '../access/conditions';
import { asColumn } from '../database/columns';
import type { Db } from '../database/database';
import { notFound } from '../http/errors';
import { courses, favouriteCourses, teeSets, type CourseRow } from './tables';

function isFavouriteOf(userId: string): SQL<boolean> {
  return asColumn(sql`exists (select from ${favouriteCourses}
    where ${favouriteCourses.userId} = ${userId} and ${favouriteCourses.courseId} = ${courses.id})`);
}

export async function requireCourse(db: Db, userId: string, courseId: string): Promise<CourseRow> {
  const [found] = await db
    .select()
    .from(courses)
    .where(and(eq(courses.id, courseId), courseVisibleTo(userId)));
  if (!found) throw notFound('course');
  return found;
}

/** Those of the courses that the user may see, in the order given, each with the tees that the user is offered. */
export async function readCourses(db: Db, userId: string, courseIds: string[]): Promise<CourseDetail[]> {
  const rows = await db
    .select({ course: courses, favourite: isFavouriteOf(userId) })
    .from(courses)
    .where(and(inArray(courses.id, courseIds), courseVisibleTo(userId)));
  const tees = await db
    .select()
    .from(teeSets)
    .where(and(inArray(teeSets.courseId, courseIds), teeVisibleTo(userId)))
    .orderBy(sql`${teeSets.rating} desc nulls last`, teeSets.name, teeSets.id);
  const replaced = new Set(tees.filter((tee) => tee.ownerId === userId).map((tee) => tee.replacesId));
  const offered = tees.filter((tee) => !replaced.has(tee.id)).map((tee) => ({ ...tee, mine: tee.ownerId === userId }));

  return rows
    .map(({ course, favourite }) => ({
      ...course,
      town: course.town ?? course.nearestTown,
      favourite,
      mine: course.ownerId === userId,
      teeSets: offered.filter((tee) => tee.courseId === course.id),
    }))
    .sort((a, b) => courseIds.indexOf(a.id) - courseIds.indexOf(b.id));
}

export async function readCourse(db: Db, userId: string, courseId: string): Promise<CourseDetail> {
  const [found] = await readCourses(db, userId, [courseId]);
  if (!found) throw notFound('course');
  return found;
}
