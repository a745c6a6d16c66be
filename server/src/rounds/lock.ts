import type { LockRequest } from '@golf/core/schemas/roundInput';
import { cardGaps } from '@golf/core/scoring/gaps';
import { playerResult } from '@golf/core/scoring/playerResult';
import { cardFingerprint } from '@golf/core/sync/fingerprint';
import { eq, sql } from 'drizzle-orm';
import { conflict } from '../http/errors';
import type { Services } from '../services';
import { recomputeHandicaps } from '../statistics/handicaps';
import { accountsIn, requireHost, watchersOf, withRound } from './editing';
import { roundPlayers, rounds } from './tables';

export async function lockRound(
  { db, hub }: Services,
  userId: string,
  roundId: string,
  request: LockRequest,
): Promise<void> {
  const watchers = await withRound(db, userId, roundId, async (tx, round) => {
    requireHost(round, userId);
    if (round.status === 'locked') return undefined;
    if (request.card !== undefined && request.card !== cardFingerprint(round)) {
      throw conflict('card_changed', 'The card changed after you confirmed it. Check it and lock again.');
    }
    const gaps = cardGaps(round);
    if (gaps.length > 0 && !request.incomplete) {
      const missing = gaps.map(({ player, holes }) => `${player.name} on ${holes.join(', ')}`).join('; ');
      throw conflict('card_incomplete', `The card has gaps: ${missing}`);
    }
    for (const player of round.players) {
      await tx
        .update(roundPlayers)
        .set({ result: playerResult(round, player) })
        .where(eq(roundPlayers.id, player.id));
    }
    await tx
      .update(rounds)
      .set({ status: 'locked', lockedAt: sql`clock_timestamp()`, incomplete: gaps.length > 0 })
      .where(eq(rounds.id, roundId));
    await recomputeHandicaps(tx, accountsIn(round));
    return watchersOf(tx, roundId);
  });
  if (!watchers) return;
  const { userIds, ...about } = watchers;
  hub.publish(userIds, { type: 'round.locked', roundId, ...about });
}
