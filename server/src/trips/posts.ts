import type { PostInput, TripPost } from '@golf/core/schemas/tripFeed';
import { and, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { tripAudience } from '../access/audience';
import { requireTrip } from '../access/checks';
import { users } from '../accounts/tables';
import type { Db } from '../database/database';
import { forbidden, idInUse, notFound } from '../http/errors';
import { PAGE_LIMIT } from '../http/paging';
import type { Services } from '../services';
import { tripPosts } from './tables';

/** When an entry was made and its id, which together order the feed. */
export type FeedKey = [createdAt: string, id: string];

function selectPosts(db: Db, where: SQL | undefined): Promise<TripPost[]> {
  const { id, tripId, authorId, text, createdAt } = tripPosts;
  return db
    .select({ id, tripId, authorId, authorName: users.displayName, text, createdAt })
    .from(tripPosts)
    .innerJoin(users, eq(users.id, authorId))
    .where(where)
    .orderBy(desc(createdAt), desc(id))
    .limit(PAGE_LIMIT);
}

/** A page of posts and one more, newest first. The cursor's id may be a card's, which is no UUID. */
export function readPosts(db: Db, tripId: string, before?: FeedKey): Promise<TripPost[]> {
  const { createdAt, id } = tripPosts;
  const older =
    before &&
    sql`${createdAt} <= ${before[0]} and (${createdAt} < ${before[0]} or ${id}::text collate "C" < ${before[1]})`;
  return selectPosts(db, and(eq(tripPosts.tripId, tripId), isNull(tripPosts.deletedAt), older));
}

export async function addPost(
  { db, hub }: Services,
  userId: string,
  tripId: string,
  post: PostInput,
): Promise<TripPost> {
  await requireTrip(db, userId, tripId, 'member');
  const added = await db
    .insert(tripPosts)
    .values({ ...post, tripId, authorId: userId })
    .onConflictDoNothing()
    .returning({ id: tripPosts.id });
  const [saved] = await selectPosts(db, eq(tripPosts.id, post.id));
  if (saved?.authorId !== userId || saved.tripId !== tripId) throw idInUse();
  if (added.length > 0) hub.publish(await tripAudience(db, tripId), { type: 'post.created', tripId, postId: post.id });
  return saved;
}

export async function deletePost({ db, hub }: Services, userId: string, tripId: string, postId: string): Promise<void> {
  const { trip } = await requireTrip(db, userId, tripId, 'member');
  const thePost = and(eq(tripPosts.id, postId), eq(tripPosts.tripId, tripId));
  const [post] = await db.select().from(tripPosts).where(thePost);
  if (!post) throw notFound('post');
  if (![post.authorId, trip.organiserId].includes(userId)) {
    throw forbidden('Only its author or the organiser can delete a post');
  }
  if (post.deletedAt) return;
  await db
    .update(tripPosts)
    .set({ text: '', deletedAt: sql`now()` })
    .where(thePost);
  hub.publish(await tripAudience(db, tripId), { type: 'post.deleted', tripId, postId });
}
