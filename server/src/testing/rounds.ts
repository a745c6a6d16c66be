import { randomUUID } from 'node:crypto';
import type { Golfer } from './golfer';

export const PARS = [4, 4, 3, 5, 4, 4, 3, 4, 5, 4, 4, 3, 5, 4, 4, 3, 4, 5];
export const STROKE_INDEX = [7, 3, 15, 1, 11, 5, 17, 9, 13, 8, 4, 16, 2, 12, 6, 18, 10, 14];

/** A fictional par 72 whose rating and slope make a differential equal to the score against par. */
export async function addCourse(golfer: Golfer, tee = {}, course = {}) {
  const teeSet = {
    id: randomUUID(),
    name: 'White',
    pars: PARS,
    rating: 72,
    slope: 113,
    strokeIndex: STROKE_INDEX,
    ...tee,
  };
  const courseId = randomUUID();
  const place = { name: 'Harbour Links', lat: 56.34, lng: -2.8, country: 'GB' };
  await golfer.post('/courses', { id: courseId, ...place, holes: teeSet.pars.length, teeSets: [teeSet], ...course });
  return { courseId, teeSetId: teeSet.id };
}

type Seat = Golfer | string | Record<string, unknown>;

function seatFor(player: Seat, at: number) {
  const who = typeof player === 'string' ? { guestName: player } : 'token' in player ? { userId: player.id } : player;
  return { id: randomUUID(), seat: at + 1, ...who };
}

/** The body of POST /rounds. A player is a golfer, a guest's name or a seat's fields. `games` is given the seat ids. */
export async function roundBody(host: Golfer, seats: Seat[], options: Record<string, unknown> = {}) {
  const { games, ...rest } = options as { games?: (seatIds: string[]) => object[]; courseId?: string };
  const players = seats.map(seatFor);
  const sideGames = (games?.(players.map(({ id }) => id)) ?? []).map((game) => ({
    id: randomUUID(),
    stake: 1,
    config: {},
    ...game,
  }));
  const course = rest.courseId ? {} : await addCourse(host);
  return { id: randomUUID() as string, date: '2026-06-01', players, sideGames, ...course, ...rest };
}

export async function startRound(host: Golfer, seats: Seat[] = [host], options: Record<string, unknown> = {}) {
  return host.post('/rounds', await roundBody(host, seats, options));
}

let lastStamp = 0;

/** A score write, stamped later than the one before. */
export function cell(roundPlayerId: string, hole: number, strokes: number | null | undefined, rest = {}) {
  lastStamp = Math.max(Date.now(), lastStamp + 1);
  return { id: randomUUID(), roundPlayerId, hole, strokes, updatedAt: new Date(lastStamp).toISOString(), ...rest };
}

/** Writes each seat's strokes from hole 1 on. */
export function score(golfer: Golfer, round: { id: string; players: { id: string }[] }, cards: number[][]) {
  const cells = cards.flatMap((card, seat) => card.map((strokes, at) => cell(round.players[seat].id, at + 1, strokes)));
  return golfer.put(`/rounds/${round.id}/scores`, { cells });
}

/** A card on PARS that is `over` over par, one stroke a hole from the first. */
export const cardOverPar = (over: number) =>
  PARS.map((par, at) => par + Math.floor(over / 18) + Number(at < over % 18));

/** Starts, scores and locks a round. */
export async function playRound(host: Golfer, seats: Seat[], cards: number[][], options: Record<string, unknown> = {}) {
  const round = await startRound(host, seats, options);
  await score(host, round, cards);
  return host.post(`/rounds/${round.id}/lock`, { incomplete: true });
}
