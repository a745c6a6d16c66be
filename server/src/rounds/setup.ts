import { arrange, setupProblem, type Arrangement, type Occupant } from '@golf/core/rounds/arrangement';
import type { TeeSet } from '@golf/core/schemas/course';
import type { Round } from '@golf/core/schemas/round';
import type { PlayerInput, RoundInput, Setup } from '@golf/core/schemas/roundInput';
import { isFilled } from '@golf/core/scoring/cells';
import { and, eq, notInArray, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { requireTrip } from '../access/checks';
import { courseVisibleTo, teeVisibleTo } from '../access/conditions';
import { users } from '../accounts/tables';
import { courses, GOLFER_SOURCE, teeSets } from '../courses/tables';
import type { Db } from '../database/database';
import { badInput, conflict, HttpError, notFound } from '../http/errors';
import { findOccupants, type NewOccupant } from './occupants';
import { nextVersion, roundPlayers, rounds, sideGames } from './tables';

function courseTees(tx: Db, userId: string, courseId: string): Promise<TeeSet[]> {
  const { id, name, pars, rating, slope, strokeIndex, yardages } = teeSets;
  return tx
    .select({ id, name, pars, rating, slope, strokeIndex, yardages })
    .from(teeSets)
    .where(and(eq(teeSets.courseId, courseId), teeVisibleTo(userId)));
}

/** The round's course. One that went out of sight while the host was offline becomes the host's own. */
async function courseFor(
  tx: Db,
  host: typeof users.$inferSelect,
  input: RoundInput,
): Promise<{ id: string; name: string }> {
  const [course] = await tx
    .select()
    .from(courses)
    .where(and(eq(courses.id, input.courseId), courseVisibleTo(host.id)));
  if (course) return course;
  if (!input.courseName || !input.tees?.[0]) throw notFound('course');
  const own = { id: randomUUID(), name: input.courseName, source: GOLFER_SOURCE, ownerId: host.id };
  await tx
    .insert(courses)
    .values({ ...own, country: host.country ?? 'ZZ', holes: input.tees[0].pars.length === 9 ? 9 : 18 });
  return own;
}

function playable(arrangement: Arrangement): Arrangement {
  const problem = setupProblem(arrangement);
  if (!problem) return arrangement;
  // A game is refused in the very words that New Round shows.
  if (/^sideGames\.\d+$/.test(problem.field)) throw new HttpError(400, 'bad_input', problem.message, problem.field);
  throw badInput(problem.field, problem.message);
}

async function addSeats(
  tx: Db,
  roundId: string,
  arrangement: Arrangement,
  inputs: PlayerInput[],
  occupantOf: (player: PlayerInput) => NewOccupant,
): Promise<void> {
  const seats = inputs.map((input) => ({
    ...arrangement.players.find(({ id }) => id === input.id)!,
    roundId,
    visibility: occupantOf(input).visibility,
  }));
  if (seats.length > 0) await tx.insert(roundPlayers).values(seats);
}

async function saveGames(tx: Db, roundId: string, games: Arrangement['sideGames']): Promise<void> {
  if (games.length === 0) return;
  await tx
    .insert(sideGames)
    .values(games.map((game, position) => ({ ...game, roundId, position })))
    .onConflictDoUpdate({
      target: [sideGames.roundId, sideGames.id],
      set: {
        position: sql`excluded.position`,
        type: sql`excluded.type`,
        stake: sql`excluded.stake`,
        config: sql`excluded.config`,
      },
    });
}

/** Makes a round, or does nothing where one has that id. Call it in a transaction. */
export async function createRound(
  tx: Db,
  hostId: string,
  input: RoundInput,
  status: 'draft' | 'in_progress' = 'in_progress',
): Promise<void> {
  if ((await tx.$count(rounds, eq(rounds.id, input.id))) > 0) return;
  const tripId = input.tripId ?? null;
  if (tripId) await requireTrip(tx, hostId, tripId, 'member');
  const [host] = await tx.select().from(users).where(eq(users.id, hostId));
  if (!host) throw notFound('user');
  const course = await courseFor(tx, host, input);
  const tees = [...(input.tees ?? []), ...(await courseTees(tx, hostId, course.id))];
  const occupantOf = await findOccupants(tx, hostId, tripId, input.players);
  const arrangement = playable(arrange(input, tees, occupantOf));

  const { players, sideGames: games, ...columns } = arrangement;
  const created = await tx
    .insert(rounds)
    .values({
      ...columns,
      id: input.id,
      hostId,
      courseId: course.id,
      courseName: course.name,
      tripId,
      status,
      visibility: host.defaultVisibility,
    })
    .onConflictDoNothing()
    .returning({ id: rounds.id });
  if (created.length === 0) return;
  await addSeats(tx, input.id, arrangement, input.players, occupantOf);
  await saveGames(tx, input.id, games);
}

/**
 * Replaces an open round's setup, inside `withRound`. A seat keeps whoever is in it now, whatever an older copy of
 * the setup says, and one with scores goes only if `removePlayerIds` names it.
 */
export async function changeSetup(
  tx: Db,
  userId: string,
  round: Round,
  change: Setup & { removePlayerIds: string[] },
): Promise<void> {
  const seatFor = (input: PlayerInput): Round['players'][number] | undefined =>
    round.players.find(({ id }) => id === input.id);
  const keptIds = change.players.map(({ id }) => id);
  const unconfirmed = round.players
    .filter(({ id }) => !keptIds.includes(id) && !change.removePlayerIds.includes(id))
    .find(({ id }) => round.scores.some((cell) => cell.roundPlayerId === id && isFilled(cell)));
  if (unconfirmed) throw conflict('seat_has_scores', `${unconfirmed.name} has scores on the card`);

  const newcomers = change.players.filter((input) => !seatFor(input));
  const newcomerOf = await findOccupants(tx, userId, round.tripId, newcomers);
  function occupantOf(input: PlayerInput): Occupant {
    const seat = seatFor(input);
    if (!seat) return newcomerOf(input);
    const newName = !seat.userId && !input.userId && input.guestName;
    return newName ? { ...seat, guestName: newName, name: newName } : seat;
  }
  const tees = [...(change.tees ?? []), ...round.tees, ...(await courseTees(tx, userId, round.courseId))];
  const arrangement = playable(arrange(change, tees, occupantOf));

  const { players, sideGames: games, ...columns } = arrangement;
  await tx
    .update(rounds)
    .set({ ...columns, version: nextVersion })
    .where(eq(rounds.id, round.id));
  await tx.delete(roundPlayers).where(and(eq(roundPlayers.roundId, round.id), notInArray(roundPlayers.id, keptIds)));
  for (const { name, ...seat } of players.filter(seatFor)) {
    await tx.update(roundPlayers).set(seat).where(eq(roundPlayers.id, seat.id));
  }
  await addSeats(tx, round.id, arrangement, newcomers, newcomerOf);
  await tx.delete(sideGames).where(
    and(
      eq(sideGames.roundId, round.id),
      notInArray(
        sideGames.id,
        games.map(({ id }) => id),
      ),
    ),
  );
  await saveGames(tx, round.id, games);
}
