/** Finding users, and where the viewer stands with each. */
import type { Page } from '@golf/core/schemas/common';
import type { Friend, Person, Relation } from '@golf/core/schemas/friend';
import { and, eq, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { blockedIdsOf } from '../access/conditions';
import { playingIndex } from '../accounts/profile';
import { users } from '../accounts/tables';
import type { Db } from '../database/database';
import { notFound } from '../http/errors';
import { offsetPage, PAGE_LIMIT, readOffset } from '../http/paging';
import { blocks, friendships } from './tables';

export function friendshipBetween(one: string, other: string | SQLWrapper): SQL {
  return or(
    and(eq(friendships.requesterId, one), eq(friendships.addresseeId, other)),
    and(eq(friendships.requesterId, other), eq(friendships.addresseeId, one)),
  )!;
}

/** Lower case with no accents. Most names are ASCII, which skips the costly part. */
function folded(name: string | SQLWrapper): SQL {
  const given = sql`${name}::text`;
  return sql`lower(case when octet_length(${given}) = length(${given}) then ${given}
    else regexp_replace(normalize(${given}, nfkd), '[\\u0300-\\u036f]', '', 'g') end)`;
}

async function selectPeople(
  db: Db,
  viewerId: string,
  where: SQL | undefined,
  order: SQL[],
  cursor?: string,
): Promise<Page<Friend>> {
  const offset = readOffset(cursor);
  const rows = await db
    .select({
      id: users.id,
      displayName: users.displayName,
      country: users.country,
      friendshipId: friendships.id,
      relation: sql<Relation>`case when ${users.id} = ${viewerId} then 'self'
        when ${friendships.status} = 'accepted' then 'friends'
        when ${friendships.requesterId} = ${viewerId} then 'sent'
        when ${friendships.addresseeId} = ${viewerId} then 'received' else 'none' end`,
      handicapIndex: sql<number | null>`case when ${friendships.status} = 'accepted' then ${playingIndex} end`,
    })
    .from(users)
    .leftJoin(friendships, and(friendshipBetween(viewerId, users.id), sql`${friendships.status} <> 'declined'`))
    .where(where)
    .orderBy(...order, sql`lower(${users.displayName})`, users.id)
    .limit(PAGE_LIMIT)
    .offset(offset);
  return offsetPage(rows, offset);
}

const notBlocked = (viewerId: string): SQL => sql`${users.id} not in ${blockedIdsOf(viewerId)}`;

/** Users whose name holds every word of the query: exact names first, then those that start with it. */
export async function searchPeople(db: Db, viewerId: string, query: string, cursor?: string): Promise<Page<Person>> {
  const words = query.split(/\s+/).filter(Boolean);
  if (words.length === 0) return { items: [], nextCursor: null };
  const name = folded(users.displayName);
  const whole = folded(words.join(' '));
  const matches = words.map((word) => sql`strpos(${name}, ${folded(word)}) > 0`);
  const order = [sql`${name} <> ${whole}`, sql`strpos(${name}, ${whole}) <> 1`];
  return selectPeople(db, viewerId, and(...matches, notBlocked(viewerId)), order, cursor);
}

/** Friends, and those with whom a request is open. */
export function listFriends(db: Db, viewerId: string, cursor?: string): Promise<Page<Friend>> {
  const known = sql`${users.id} in (select case when f.requester_id = ${viewerId} then f.addressee_id else f.requester_id end
    from friendships f where ${viewerId} in (f.requester_id, f.addressee_id) and f.status <> 'declined')`;
  return selectPeople(db, viewerId, known, [], cursor);
}

export function listBlocked(db: Db, viewerId: string, cursor?: string): Promise<Page<Person>> {
  const blocked = db.select({ id: blocks.blockedId }).from(blocks).where(eq(blocks.blockerId, viewerId));
  return selectPeople(db, viewerId, sql`${users.id} in ${blocked}`, [], cursor);
}

/** A block, from either side, makes a user look missing. */
export async function requirePerson(db: Db, viewerId: string, userId: string): Promise<Friend> {
  const { items } = await selectPeople(db, viewerId, and(eq(users.id, userId), notBlocked(viewerId)), []);
  if (!items[0]) throw notFound('user');
  return items[0];
}
