import { HOST_AWAY_MINUTES } from '@golf/core/limits';
import { withHost } from '@golf/core/rounds/roles';
import type { Round, RoundPresence } from '@golf/core/schemas/round';
import { eq, sql } from 'drizzle-orm';
import { asColumn } from '../database/columns';
import type { Db } from '../database/database';
import { badInput, forbidden } from '../http/errors';
import { presenceOf } from '../realtime/presence';
import { accountsIn, requireOpen } from './editing';
import { rounds } from './tables';

async function hostIsAway(db: Db, round: Round): Promise<boolean> {
  const [host] = (await presenceOf(db, [round.hostId])).values();
  if (host?.connected) return false;
  const lastAction = sql<string>`greatest(${rounds.createdAt}, (select max(w.received_at) from round_writes w
    where w.round_id = ${rounds.id} and w.author_id = ${rounds.hostId}))`;
  const [acted] = await db
    .select({ at: asColumn(lastAction) })
    .from(rounds)
    .where(eq(rounds.id, round.id));
  return Date.now() - Math.max(host?.lastSeen ?? 0, Date.parse(acted?.at ?? '')) >= HOST_AWAY_MINUTES * 60_000;
}

async function mayTakeHost(db: Db, round: Round, userId: string): Promise<boolean> {
  if (round.status === 'locked' || round.hostId === userId || !accountsIn(round).includes(userId)) return false;
  return round.tripId !== null || hostIsAway(db, round);
}

export async function whoIsPresent(db: Db, round: Round, userId: string): Promise<RoundPresence> {
  const others = [...new Set([round.hostId, ...accountsIn(round)])].filter((other) => other !== userId);
  const presence = await presenceOf(db, others);
  return {
    disconnectedUserIds: others.filter((other) => !presence.get(other)?.connected),
    canTakeHost: await mayTakeHost(db, round, userId),
  };
}

/** Makes a player the host. The round's visibility is its host's, so it becomes theirs. */
export async function setHost(
  tx: Db,
  round: Pick<Round, 'id' | 'hostId' | 'formerHostIds'>,
  userId: string,
): Promise<void> {
  const visibility = sql`coalesce(
    (select p.visibility from round_players p where p.round_id = ${round.id} and p.user_id = ${userId}), 'private')`;
  await tx
    .update(rounds)
    .set({ ...withHost(round, userId), visibility })
    .where(eq(rounds.id, round.id));
}

/** The host hands the role over, or a player takes it. Taking it, even as the host, starts a draft. */
export async function moveHost(tx: Db, round: Round, callerId: string, userId: string): Promise<void> {
  if (userId !== round.hostId) {
    requireOpen(round);
    if (!accountsIn(round).includes(userId)) throw badInput('userId', 'The host must be a player with an account');
    if (callerId !== round.hostId && !(callerId === userId && (await mayTakeHost(tx, round, userId)))) {
      throw forbidden(`A player can take over once the host has been away for ${HOST_AWAY_MINUTES} minutes`);
    }
    await setHost(tx, round, userId);
  }
  if (round.status === 'draft' && callerId === userId) {
    await tx.update(rounds).set({ status: 'in_progress' }).where(eq(rounds.id, round.id));
  }
}
