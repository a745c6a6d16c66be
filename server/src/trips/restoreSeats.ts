/**
 * A group may start its round with no signal while the organiser regroups it. The scores that then arrive for a seat
 * that has gone show who really played, so the line-up that the phone had comes back.
 */
import { MAX_PLAYERS } from '@golf/core/limits';
import { setupOf } from '@golf/core/rounds/arrangement';
import type { Round } from '@golf/core/schemas/round';
import type { Setup } from '@golf/core/schemas/roundInput';
import { isFilled } from '@golf/core/scoring/cells';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { tripIdsOf } from '../access/conditions';
import { holdRound } from '../rounds/editing';
import { loadRound } from '../rounds/load';
import { changeSetup } from '../rounds/setup';
import { rounds } from '../rounds/tables';
import type { Services } from '../services';
import { holdDrafts, seatGroup } from './drafts';
import { changeTrip, type TripEdit } from './editing';
import { hasJoined, readMembers } from './roster';
import { formerLineUps, itineraryItems, teeSheets } from './tables';

/** The former line-up, unless someone seated since has scored. Then both share the card, and its games stay. */
function restored(round: Round, former: Setup): Setup {
  const now = setupOf(round);
  const isIn = (setup: Setup, seatId: string): boolean => setup.players.some(({ id }) => id === seatId);
  const newcomerScored = round.scores.some((cell) => isFilled(cell) && !isIn(former, cell.roundPlayerId));
  if (!newcomerScored) return { ...former, date: round.date };
  const players = [...now.players, ...former.players.filter(({ id }) => !isIn(now, id))].slice(0, MAX_PLAYERS);
  const tees = [...round.tees, ...(former.tees ?? [])];
  return { ...now, tees, players: players.map((player, at) => ({ ...player, seat: at + 1 })) };
}

/** Those who came back leave the groups that they were moved to, and those who made way for them take their seats. */
async function undoSwap(edit: TripEdit, round: Round, setup: Setup): Promise<void> {
  const { tx, trip } = edit;
  const playing = setup.players.map(({ tripMemberId }) => tripMemberId);
  const displaced = round.players.map(({ tripMemberId }) => tripMemberId).filter((id) => !playing.includes(id));
  const ownSheet = tx
    .select({ id: itineraryItems.teeSheetId })
    .from(itineraryItems)
    .where(and(eq(itineraryItems.tripId, trip.id), eq(itineraryItems.roundId, round.id)));
  const groups = await tx
    .select({ sheet: teeSheets, roundId: itineraryItems.roundId })
    .from(itineraryItems)
    .innerJoin(teeSheets, eq(teeSheets.id, itineraryItems.teeSheetId))
    .where(inArray(teeSheets.id, ownSheet));
  const drafts = await holdDrafts(edit);
  const members = (await readMembers(tx, trip.id)).filter(hasJoined);

  for (const { sheet, roundId } of groups) {
    const draft = roundId === round.id ? undefined : drafts.get(roundId ?? '');
    if (!draft) continue;
    const players = draft.players
      .map(({ tripMemberId }) => (playing.includes(tripMemberId) ? displaced.shift() : tripMemberId))
      .flatMap((memberId) => members.find(({ id }) => id === memberId) ?? []);
    await seatGroup(edit, sheet, draft.id, players, draft);
  }
}

/**
 * Brings back the line-up that had these seats, or with no `seatIds` the user's own, and says whether it did.
 * Only someone who was in that line-up, or the organiser, can. Call it outside a transaction.
 */
export async function restoreSeats(
  { db, hub }: Services,
  userId: string,
  roundId: string,
  seatIds: string[],
): Promise<boolean> {
  const lineUps = await db
    .select()
    .from(formerLineUps)
    .where(and(eq(formerLineUps.roundId, roundId), sql`${formerLineUps.tripId} in ${tripIdsOf(userId)}`))
    .orderBy(desc(formerLineUps.id));
  if (!lineUps[0]) return false;

  let done = false;
  const announce = await db.transaction((tx) =>
    changeTrip(tx, lineUps[0]!.tripId, async (edit) => {
      await holdRound(tx, roundId);
      const round = await loadRound(tx, userId, roundId);
      const missing = seatIds.filter((seatId) => !round.players.some(({ id }) => id === seatId));
      const seated = round.players.some((player) => player.userId === userId);
      const former = lineUps.find(
        ({ setup: { players } }) =>
          (userId === edit.trip.organiserId || players.some((player) => player.userId === userId)) &&
          seatIds.every((seatId) => players.some(({ id }) => id === seatId)),
      );
      const needed = seatIds.length > 0 ? missing.length > 0 : !seated;
      if (!former || !needed || round.status === 'locked' || round.tripId !== edit.trip.id) return;

      const setup = restored(round, former.setup);
      await tx.insert(formerLineUps).values({ tripId: edit.trip.id, roundId, setup: setupOf(round) });
      await changeSetup(tx, edit.trip.organiserId, round, { ...setup, removePlayerIds: [] });
      await tx.update(rounds).set({ status: 'in_progress' }).where(eq(rounds.id, roundId));
      await undoSwap(edit, round, setup);
      edit.changedRoundIds.add(roundId);
      done = true;
    }),
  );
  if (done) announce(hub);
  return done;
}
