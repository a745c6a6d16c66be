import { gameProblem } from '../games/registry';
import { courseHandicap } from '../handicap/courseHandicap';
import type { TeeSet } from '../schemas/course';
import type { Round, RoundPlayer } from '../schemas/round';
import type { PlayerInput, Setup } from '../schemas/roundInput';
import { holeNumbers } from '../scoring/holes';

/** A round before anyone scores: what New Round previews, and what the server stores. */
export type Arrangement = Pick<Round, 'date' | 'teeSetId' | 'tees' | 'holes' | 'startHole' | 'players' | 'sideGames'>;

/** Who sits in a seat, with the index that they play off unless the host types another. */
export type Occupant = Pick<RoundPlayer, 'userId' | 'guestName' | 'name' | 'tripMemberId' | 'handicapIndex'>;

export interface SetupProblem {
  field: string;
  message: string;
}

/** Seats the players and works out their course handicaps. Of `tees`, the first with each id in use is kept. */
export function arrange(setup: Setup, tees: TeeSet[], occupantOf: (player: PlayerInput) => Occupant): Arrangement {
  const teeWith = (teeSetId: string): TeeSet | undefined => tees.find(({ id }) => id === teeSetId);
  const players = setup.players.map((input): RoundPlayer => {
    const { userId, guestName, name, tripMemberId, handicapIndex: ownIndex } = occupantOf(input);
    const teeSetId = input.teeSetId ?? setup.teeSetId;
    const tee = teeWith(teeSetId);
    const index = input.handicapIndex === undefined ? ownIndex : input.handicapIndex;
    return {
      id: input.id,
      seat: input.seat,
      userId,
      guestName,
      name,
      tripMemberId,
      teeSetId,
      handicapIndex: index,
      courseHandicap: input.courseHandicap ?? (tee && index !== null ? courseHandicap(index, tee, setup.holes) : null),
      courseHandicapTyped: typeof input.courseHandicap === 'number',
      withdrawn: input.withdrawn ?? false,
    };
  });
  const teeIds = new Set([setup.teeSetId, ...players.map(({ teeSetId }) => teeSetId)]);
  return {
    date: setup.date,
    teeSetId: setup.teeSetId,
    tees: [...teeIds].flatMap((id) => teeWith(id) ?? []),
    holes: setup.holes,
    startHole: setup.startHole ?? (setup.holes === 'back' ? 10 : 1),
    players: players.sort((a, b) => a.seat - b.seat),
    sideGames: setup.sideGames,
  };
}

function firstRepeat(values: unknown[]): number {
  return values.findIndex((value, at) => value !== null && values.indexOf(value) !== at);
}

/** Why a round cannot be played as arranged, or null. */
export function setupProblem(round: Arrangement): SetupProblem | null {
  const holesOn = (teeSetId: string): number | undefined => round.tees.find(({ id }) => id === teeSetId)?.pars.length;
  const holeCount = holesOn(round.teeSetId);
  if (!holeCount) return { field: 'teeSetId', message: 'This course has no such tee' };
  if (holeCount === 9 && round.holes === 'back') return { field: 'holes', message: 'A nine-hole tee has no back nine' };
  if (!holeNumbers(round).includes(round.startHole)) {
    return { field: 'startHole', message: `Hole ${round.startHole} is not one of the holes played` };
  }

  const offTee = round.players.findIndex(({ teeSetId }) => holesOn(teeSetId) !== holeCount);
  if (offTee >= 0)
    return { field: `players.${offTee}.teeSetId`, message: `Needs a ${holeCount}-hole tee of this course` };
  for (const key of ['id', 'seat', 'userId', 'tripMemberId'] as const) {
    const at = firstRepeat(round.players.map((player) => player[key]));
    if (at >= 0) return { field: `players.${at}.${key}`, message: `Two players have the same ${key}` };
  }

  const repeatedGame = firstRepeat(round.sideGames.map(({ id }) => id));
  if (repeatedGame >= 0) return { field: `sideGames.${repeatedGame}.id`, message: 'Two games have the same id' };
  for (const [at, game] of round.sideGames.entries()) {
    const message = gameProblem(game, round);
    if (message) return { field: `sideGames.${at}`, message };
  }
  return null;
}

/** The setup that gives a round as it stands, to edit from. */
export function setupOf(round: Arrangement): Setup {
  const { date, teeSetId, tees, holes, startHole, sideGames } = round;
  const players = round.players.map(({ name, courseHandicap, courseHandicapTyped, ...player }) => ({
    ...player,
    guestName: name,
    courseHandicap: courseHandicapTyped ? courseHandicap : null,
  }));
  return { date, teeSetId, tees, holes, startHole, players, sideGames };
}
