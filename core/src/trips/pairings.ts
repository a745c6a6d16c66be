/** Proposes the groups of several rounds at once. */
import type { CupTeam } from '../schemas/trip';
import type { PairingMethod } from '../schemas/tripItinerary';
import { sum } from '../scoring/arithmetic';
import { groupSizes, type Groups } from './groups';
import { improveSchedule, type Schedule } from './pairingSearch';
import { seededRandom, shuffled } from './random';

export interface PairingPlayer {
  id: string;
  handicapIndex: number | null;
  /** Null with no cup. */
  team: CupTeam | null;
}

export interface PairingProblem {
  method: PairingMethod;
  /** For `standings`, the leader first. */
  players: PairingPlayer[];
  /** Who sits out, for each round to propose. */
  sitOut: string[][];
  /** Groups that are settled already. */
  history: Groups;
  seed: number;
}

const FROM_EACH_TEAM = 2;

/** Fills the groups in order, with two from each cup team for as long as both have players left. */
function deal(order: number[], teams: (CupTeam | null)[]): number[][] {
  const waiting = (team: CupTeam | null): number[] => order.filter((player) => teams[player] === team);
  const [first, second, neutral] = [waiting(0), waiting(1), waiting(null)];
  return groupSizes(order.length).map((size) => {
    const group: number[] = [];
    const seated = (queue: number[]): number => group.filter((player) => teams[player] === teams[queue[0]!]).length;
    while (group.length < size) {
      const [due] = [first, second]
        .filter((queue) => queue.length > 0)
        .sort((a, b) => seated(a) - seated(b) || b.length - a.length);
      const queue = due && (seated(due) < FROM_EACH_TEAM || neutral.length === 0) ? due : neutral;
      group.push(queue.shift()!);
    }
    return group;
  });
}

/** How far each player's index is from the average. A player with none counts as average. */
function handicapOffsets(players: PairingPlayer[]): number[] {
  const known = players.flatMap(({ handicapIndex }) => handicapIndex ?? []);
  const average = sum(known) / known.length;
  return players.map(({ handicapIndex }) => (handicapIndex === null ? 0 : handicapIndex - average));
}

/** Yields about every millisecond, so that a server can answer others meanwhile. The same problem gives the same groups. */
export function* proposeGroups({ method, players, sitOut, history, seed }: PairingProblem): Generator<void, Groups[]> {
  const random = seededRandom(seed);
  const numbers = new Map(players.map(({ id }, player) => [id, player]));
  const teams = players.map(({ team }) => team);

  let schedule: Schedule = sitOut.map((resting) => {
    const playing = players.flatMap(({ id }, player) => (resting.includes(id) ? [] : player));
    return deal(method === 'standings' ? playing.reverse() : shuffled(playing, random), teams);
  });
  if (method !== 'standings') {
    schedule = yield* improveSchedule(schedule, {
      teams,
      offsets: method === 'handicap' ? handicapOffsets(players) : players.map(() => 0),
      history: history.map((group) => group.flatMap((id) => numbers.get(id) ?? [])),
      random,
    });
  }

  const seatOrder = (a: number, b: number): number => (teams[a] ?? 2) - (teams[b] ?? 2) || a - b;
  return schedule.map((round) => round.map((group) => group.sort(seatOrder).map((player) => players[player]!.id)));
}
