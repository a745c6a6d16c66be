import type { Friendship } from '@golf/core/schemas/friend';
import { and, eq, inArray, ne, or, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Db } from '../database/database';
import { badInput, conflict, forbidden, notFound } from '../http/errors';
import type { Services } from '../services';
import { friendshipBetween, requirePerson } from './people';
import { blocks, friendships } from './tables';

/** Counts friends and the requests that a user has sent. It bounds the leaderboard's work. */
export const MAX_FRIENDS = 500;

const involves = (userId: string): SQL => or(eq(friendships.requesterId, userId), eq(friendships.addresseeId, userId))!;

/** Holds both accounts, so that crossed requests, or a request and a block, take turns. Gives those that exist. */
function holdPair(tx: Db, one: string, other: string): Promise<{ id: string; displayName: string }[]> {
  return tx
    .select({ id: users.id, displayName: users.displayName })
    .from(users)
    .where(inArray(users.id, [one, other]))
    .orderBy(users.id)
    .for('no key update');
}

async function requireRoom(db: Db, userId: string): Promise<void> {
  const sent = and(eq(friendships.requesterId, userId), eq(friendships.status, 'pending'));
  const taken = await db.$count(friendships, or(sent, and(involves(userId), eq(friendships.status, 'accepted'))));
  if (taken >= MAX_FRIENDS)
    throw conflict('too_many_friends', `You can have at most ${MAX_FRIENDS} friends and sent requests`);
}

function announce({ hub }: Services, { requesterId, addresseeId }: Friendship): void {
  hub.publish([requesterId, addresseeId], { type: 'friendship.updated' });
}

/** Asking someone who has already asked you accepts their request. Asking twice changes nothing. */
export async function requestFriendship(
  services: Services,
  requesterId: string,
  addresseeId: string,
): Promise<Friendship> {
  if (requesterId === addresseeId) throw badInput('addresseeId', 'You cannot be your own friend');
  const { friendship, askedBy } = await services.db.transaction(async (tx) => {
    const pair = await holdPair(tx, requesterId, addresseeId);
    const { relation } = await requirePerson(tx, requesterId, addresseeId);
    const between = friendshipBetween(requesterId, addresseeId);
    if (relation === 'none' || relation === 'received') await requireRoom(tx, requesterId);
    if (relation === 'received') await tx.update(friendships).set({ status: 'accepted' }).where(between);
    if (relation === 'none') {
      await tx.delete(friendships).where(between);
      await tx.insert(friendships).values({ requesterId, addresseeId });
    }
    const [saved] = await tx.select().from(friendships).where(between);
    return { friendship: saved!, askedBy: relation === 'none' && pair.find(({ id }) => id === requesterId) };
  });
  if (askedBy) services.hub.publish([addresseeId], { type: 'friendship.requested', displayName: askedBy.displayName });
  announce(services, friendship);
  return friendship;
}

export async function answerRequest(
  services: Services,
  userId: string,
  id: string,
  status: 'accepted' | 'declined',
): Promise<Friendship> {
  const friendship = await services.db.transaction(async (tx) => {
    const [found] = await tx
      .select()
      .from(friendships)
      .where(and(eq(friendships.id, id), involves(userId)))
      .for('update');
    if (!found) throw notFound('friend request');
    if (found.addresseeId !== userId) throw forbidden('Only the person who was asked can answer');
    if (found.status === status) return found;
    if (found.status !== 'pending') throw conflict('already_answered', `That request was already ${found.status}`);
    if (status === 'accepted') await requireRoom(tx, userId);
    await tx.update(friendships).set({ status }).where(eq(friendships.id, id));
    return { ...found, status };
  });
  announce(services, friendship);
  return friendship;
}

/** Unfriends, or withdraws a request. */
export async function endFriendship(services: Services, userId: string, id: string): Promise<void> {
  const [ended] = await services.db
    .delete(friendships)
    .where(and(eq(friendships.id, id), involves(userId), ne(friendships.status, 'declined')))
    .returning();
  if (!ended) throw notFound('friendship');
  announce(services, ended);
}

export async function block({ db, hub }: Services, blockerId: string, blockedId: string): Promise<void> {
  if (blockerId === blockedId) throw badInput('id', 'You cannot block yourself');
  const ended = await db.transaction(async (tx) => {
    if ((await holdPair(tx, blockerId, blockedId)).length < 2) throw notFound('user');
    await tx.insert(blocks).values({ blockerId, blockedId }).onConflictDoNothing();
    return tx.delete(friendships).where(friendshipBetween(blockerId, blockedId)).returning();
  });
  hub.publish(ended.length > 0 ? [blockerId, blockedId] : [blockerId], { type: 'friendship.updated' });
}

export async function unblock({ db, hub }: Services, blockerId: string, blockedId: string): Promise<void> {
  await db.delete(blocks).where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
  hub.publish([blockerId], { type: 'friendship.updated' });
}
