/** Keeps each group's draft round in step with its tee sheet and its members. A started round is never touched. */
import { gameProblem } from '@golf/core/games/registry';
import { setupOf } from '@golf/core/rounds/arrangement';
import type { Round } from '@golf/core/schemas/round';
import type { Setup } from '@golf/core/schemas/roundInput';
import type { SideGame } from '@golf/core/schemas/sideGame';
import { fitGames } from '@golf/core/trips/games';
import { and, eq, inArray, ne } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import { v5 as derivedId } from 'uuid';
import { badInput, HttpError } from '../http/errors';
import { holdRound } from '../rounds/editing';
import { loadRounds } from '../rounds/load';
import { changeSetup, createRound } from '../rounds/setup';
import { nextVersion, roundPlayers, rounds, sideGames } from '../rounds/tables';
import type { TripEdit } from './editing';
import { hasJoined, readMembers, type Member } from './roster';
import { formerLineUps, itineraryItems, teeSheets } from './tables';

export type SheetRow = typeof teeSheets.$inferSelect;

/** Holds the trip's drafts, so that none can start while it is being changed, and gives them by id. */
export async function holdDrafts({ tx, trip }: TripEdit): Promise<Map<string, Round>> {
  const held = await tx
    .select({ id: rounds.id })
    .from(rounds)
    .where(and(eq(rounds.tripId, trip.id), eq(rounds.status, 'draft')))
    .orderBy(rounds.id)
    .for('no key update');
  const ids = held.map(({ id }) => id);
  const drafts = await loadRounds(tx, trip.organiserId, inArray(rounds.id, ids));
  return new Map(drafts.map((draft) => [draft.id, draft]));
}

function gamesFor(
  { trip }: TripEdit,
  sheet: SheetRow,
  roundId: string,
  seats: { id: string; tripMemberId: string | null }[],
  members: Member[],
): SideGame[] {
  const sides = seats.map(({ id, tripMemberId }) => ({
    id,
    team: trip.cupTeamNames && (members.find((member) => member.id === tripMemberId)?.team ?? null),
  }));
  return fitGames(sheet.games, sides, (key) => derivedId(key, roundId));
}

/** A seat's id follows from its round and its member, so it is theirs again if they come back, and never another's. */
function setupFor(edit: TripEdit, sheet: SheetRow, roundId: string, players: Member[]): Setup {
  const seats = players.map((member, at) => ({
    id: derivedId(member.id, roundId),
    seat: at + 1,
    tripMemberId: member.id,
    guestName: member.name,
    teeSetId: sheet.memberTees[member.id] ?? sheet.teeSetId,
    handicapIndex: member.handicapIndex,
  }));
  const { day: date, teeSetId, tees, holes } = sheet;
  return { date, teeSetId, tees, holes, players: seats, sideGames: gamesFor(edit, sheet, roundId, seats, players) };
}

function essentials({ date, teeSetId, tees, holes, players, sideGames: games }: Setup): unknown {
  const seats = players.map((player) => [
    player.id,
    player.handicapIndex,
    tees?.find(({ id }) => id === player.teeSetId),
  ]);
  return { date, teeSetId, holes, seats, games };
}

/** Takes players out of a draft or changes it. With nobody left the round stays, in case a phone is scoring on it. */
async function rewriteDraft({ tx, trip, changedRoundIds }: TripEdit, draft: Round, setup: Setup): Promise<void> {
  if (isDeepStrictEqual(essentials(setupOf(draft)), essentials(setup))) return;
  changedRoundIds.add(draft.id);
  if (draft.players.some(({ id }) => !setup.players.some((player) => player.id === id))) {
    await tx.insert(formerLineUps).values({ tripId: trip.id, roundId: draft.id, setup: setupOf(draft) });
  }
  if (setup.players.length > 0) return changeSetup(tx, trip.organiserId, draft, { ...setup, removePlayerIds: [] });
  await holdRound(tx, draft.id);
  await tx.delete(sideGames).where(eq(sideGames.roundId, draft.id));
  await tx.delete(roundPlayers).where(eq(roundPlayers.roundId, draft.id));
}

export function emptyDraft(edit: TripEdit, draft: Round): Promise<void> {
  return rewriteDraft(edit, draft, { ...setupOf(draft), players: [], sideGames: [] });
}

/** Seats a group in its draft, which is made if `draft` is not given. */
export async function seatGroup(
  edit: TripEdit,
  sheet: SheetRow,
  roundId: string,
  players: Member[],
  draft?: Round,
): Promise<void> {
  const { tx, trip, changedRoundIds } = edit;
  const setup = setupFor(edit, sheet, roundId, players);
  const course = { courseId: sheet.courseId, courseName: sheet.courseName };
  try {
    if (!draft) {
      await createRound(tx, trip.organiserId, { ...setup, ...course, id: roundId, tripId: trip.id }, 'draft');
      changedRoundIds.add(roundId);
      return;
    }
    if (draft.courseId !== sheet.courseId) await tx.update(rounds).set(course).where(eq(rounds.id, roundId));
    await rewriteDraft(edit, draft, setup);
  } catch (error) {
    if (error instanceof HttpError && error.field?.startsWith('sideGames')) throw badInput('games', error.message);
    throw error;
  }
}

async function holdGroups(edit: TripEdit): Promise<{ sheet: SheetRow; draft: Round }[]> {
  const drafts = await holdDrafts(edit);
  const groups = await edit.tx
    .select({ sheet: teeSheets, roundId: itineraryItems.roundId })
    .from(itineraryItems)
    .innerJoin(teeSheets, eq(teeSheets.id, itineraryItems.teeSheetId))
    .where(eq(itineraryItems.tripId, edit.trip.id));
  return groups.flatMap(({ sheet, roundId }) => {
    const draft = drafts.get(roundId ?? '');
    return draft ? { sheet, draft } : [];
  });
}

/** Seats every group afresh, after a change to members, teams or dates. */
export async function refreshDrafts(edit: TripEdit): Promise<void> {
  const members = (await readMembers(edit.tx, edit.trip.id)).filter(hasJoined);
  for (const { sheet, draft } of await holdGroups(edit)) {
    const players = draft.players.flatMap(({ tripMemberId }) => members.find(({ id }) => id === tripMemberId) ?? []);
    await seatGroup(edit, sheet, draft.id, players, draft);
  }
}

/** Takes a member out of their groups. It is never refused: a game that the others cannot play is left out. */
export async function leaveDrafts(edit: TripEdit, memberId: string): Promise<void> {
  const members = await readMembers(edit.tx, edit.trip.id);
  for (const { sheet, draft } of await holdGroups(edit)) {
    const staying = draft.players.filter(({ tripMemberId }) => tripMemberId !== memberId);
    if (staying.length === draft.players.length) continue;
    const card = { ...draft, players: staying.map((player, at) => ({ ...player, seat: at + 1 })) };
    const games = gamesFor(edit, sheet, draft.id, staying, members).filter((game) => !gameProblem(game, card));
    await rewriteDraft(edit, draft, setupOf({ ...card, sideGames: games }));
  }
}

/** The organiser hosts a draft until one of its group starts it. */
export async function rehostDrafts({ tx, trip, changedRoundIds }: TripEdit): Promise<void> {
  const moved = await tx
    .update(rounds)
    .set({ hostId: trip.organiserId, formerHostIds: [], visibility: 'private', version: nextVersion })
    .where(and(eq(rounds.tripId, trip.id), eq(rounds.status, 'draft'), ne(rounds.hostId, trip.organiserId)))
    .returning({ id: rounds.id });
  for (const { id } of moved) changedRoundIds.add(id);
}
