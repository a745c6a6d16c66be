import { wolfRotation } from '@golf/core/games/wolf';
import { mayWriteFor } from '@golf/core/rounds/roles';
import type { Round } from '@golf/core/schemas/round';
import type { WolfChoice, WolfReceipt, WolfWrite } from '@golf/core/schemas/score';
import { isLater, pullBack } from '@golf/core/sync/stamps';
import { byChoice, choiceFrom, choiceKey } from '@golf/core/sync/wolfChoices';
import { and, eq, inArray } from 'drizzle-orm';
import { roundAudience } from '../access/audience';
import { badInput, forbidden } from '../http/errors';
import type { Services } from '../services';
import { requireOpen, withRound } from './editing';
import { withoutRepeats } from './scores';
import { roundWrites, wolfChoices } from './tables';

function checkedChoice(round: Round, userId: string, write: WolfWrite, field: string): WolfChoice {
  requireOpen(round);
  const game = round.sideGames.find(({ id, type }) => id === write.sideGameId && type === 'wolf');
  if (!game) throw badInput(`${field}.sideGameId`, 'The round has no such wolf game');
  const turn = wolfRotation(round, game, write.hole);
  const wolf = round.players.find(({ id }) => id === turn?.wolfId);
  if (!turn || !wolf) throw badInput(`${field}.hole`, `Wolf is not played on hole ${write.hole}`);
  if (!mayWriteFor(round, wolf, userId)) throw forbidden('Only the wolf or the host can choose');
  if (write.partnerId && !turn.partnerIds.includes(write.partnerId)) {
    throw badInput(`${field}.partnerId`, "The partner must be one of the game's other three players");
  }
  return choiceFrom(write, wolf.id);
}

export async function saveWolfChoices(
  { db, hub }: Services,
  userId: string,
  roundId: string,
  batch: WolfWrite[],
): Promise<WolfReceipt> {
  const { tripId, ...receipt } = await withRound(db, userId, roundId, async (tx, round) => {
    const earlier = await tx
      .select()
      .from(roundWrites)
      .where(
        and(
          eq(roundWrites.roundId, roundId),
          inArray(
            roundWrites.id,
            batch.map(({ id }) => id),
          ),
        ),
      );
    const taken = Object.fromEntries(earlier.map(({ id, outcome }) => [id, outcome]));
    const choices = byChoice(round.wolfChoices);

    for (const write of pullBack(withoutRepeats(batch, taken), Date.now(), choiceKey, (key) => [
      choices.get(key)?.stamp,
    ])) {
      const choice = checkedChoice(round, userId, write, `choices.${batch.findIndex(({ id }) => id === write.id)}`);
      const outcome = isLater(choice.stamp, choices.get(choiceKey(choice))?.stamp) ? 'applied' : 'superseded';
      taken[write.id] = outcome;
      await tx.insert(roundWrites).values({ roundId, id: write.id, authorId: userId, outcome });
      if (outcome === 'superseded') continue;
      choices.set(choiceKey(choice), choice);
      await tx
        .insert(wolfChoices)
        .values({ ...choice, roundId })
        .onConflictDoUpdate({ target: [wolfChoices.roundId, wolfChoices.sideGameId, wolfChoices.hole], set: choice });
    }
    return {
      tripId: round.tripId,
      choices: batch.map(({ id }) => ({ id, outcome: taken[id]! })),
      wolfChoices: [...new Set(batch.map(choiceKey))].flatMap((key) => choices.get(key) ?? []),
    };
  });
  hub.publish(await roundAudience(db, roundId), {
    type: 'wolf.updated',
    roundId,
    tripId,
    wolfChoices: receipt.wolfChoices,
  });
  return receipt;
}
