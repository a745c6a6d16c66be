import type { Activity, ActivityInput, ActivitySummary } from '@golf/core/schemas/activity';
import { id, instant, type Page, type Visibility } from '@golf/core/schemas/common';
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { visibilityAllows } from '../access/conditions';
import { defaultVisibilityOf } from '../accounts/profile';
import type { Db } from '../database/database';
import { forbidden, idInUse, notFound } from '../http/errors';
import { PAGE_LIMIT, pageOf, readCursor } from '../http/paging';
import { activities } from './tables';

const { path, ...summaryColumns } = getTableColumns(activities);
const cursorKey = z.tuple([instant, id]);

const visibleTo = (viewerId: string): SQL => visibilityAllows(activities.visibility, activities.userId, viewerId);

export async function listActivities(
  db: Db,
  viewerId: string,
  ownerId: string,
  cursor?: string,
): Promise<Page<ActivitySummary>> {
  const after = readCursor(cursor, cursorKey);
  const rows = await db
    .select(summaryColumns)
    .from(activities)
    .where(
      and(
        eq(activities.userId, ownerId),
        visibleTo(viewerId),
        after && sql`(${activities.startedAt}, ${activities.id}) < ${after}`,
      ),
    )
    .orderBy(desc(activities.startedAt), desc(activities.id))
    .limit(PAGE_LIMIT);
  return pageOf(rows, (row) => [row.startedAt, row.id]);
}

/** A path often starts at its owner's door, so it stays with them whatever the visibility. */
export async function readActivity(db: Db, viewerId: string, activityId: string): Promise<Activity> {
  const [found] = await db
    .select({ ...summaryColumns, path })
    .from(activities)
    .where(and(eq(activities.id, activityId), visibleTo(viewerId)));
  if (!found) throw notFound('activity');
  return found.userId === viewerId ? found : { ...found, path: null };
}

export async function createActivity(db: Db, userId: string, input: ActivityInput): Promise<Activity> {
  await db
    .insert(activities)
    .values({ ...input, userId, visibility: input.visibility ?? defaultVisibilityOf(userId) })
    .onConflictDoNothing();
  const [own] = await db
    .select()
    .from(activities)
    .where(and(eq(activities.id, input.id), eq(activities.userId, userId)));
  if (!own) throw idInUse();
  return own;
}

async function requireOwn(db: Db, userId: string, activityId: string): Promise<Activity> {
  const found = await readActivity(db, userId, activityId);
  if (found.userId !== userId) throw forbidden('Only its owner can change an activity');
  return found;
}

export async function setVisibility(
  db: Db,
  userId: string,
  activityId: string,
  visibility: Visibility,
): Promise<Activity> {
  const own = await requireOwn(db, userId, activityId);
  await db.update(activities).set({ visibility }).where(eq(activities.id, activityId));
  return { ...own, visibility };
}

export async function deleteActivity(db: Db, userId: string, activityId: string): Promise<void> {
  await requireOwn(db, userId, activityId);
  await db.delete(activities).where(eq(activities.id, activityId));
}
