/**
 * Simulated annealing on the social golfer problem. A pair's second meeting costs 1, its third 4 more and so on,
 * so repeats come out few and spread over many pairs.
 */
import type { CupTeam } from '../schemas/trip';
import type { Random } from './random';

/** Player numbers, by round and group. */
export type Schedule = number[][][];

interface Search {
  /** Players swap only with team-mates, which keeps each group's share of the cup teams. */
  teams: (CupTeam | null)[];
  /** Each player's handicap against the average, or all 0 where groups need no balancing. */
  offsets: number[];
  history: number[][];
  random: Random;
}

/** The search is bounded by moves and not by time, so that a slow server proposes the same groups as a fast one. */
const MOVES = 1_500_000;
const MOVES_A_SLICE = 5000;
const LEAST_MOVES_A_COOLING = 50_000;
const MOVES_A_SEAT = 600;
const [HOT, COLD] = [0.4, 0.08];
/** A group whose handicaps add up to four strokes over the average is as bad as one repeat. */
const IMBALANCE_COST = 1 / 16;
const EPSILON = 1e-6;

/** How often each pair has met. */
class Meetings {
  private readonly times: Int32Array;
  private readonly repeatsOf: Int32Array;
  /** The sum of the squares of each player's repeats, which is least when they fall evenly. */
  unevenness = 0;

  constructor(private readonly players: number) {
    this.times = new Int32Array(players * players);
    this.repeatsOf = new Int32Array(players);
  }

  /** What it costs for `player` to sit in `seat`. `counted` is 1 where that meeting is in the figures already. */
  cost(player: number, group: number[], seat: number, counted: 0 | 1): number {
    let total = 0;
    for (let at = 0; at < group.length; at++) {
      const earlier = at === seat ? 0 : this.times[player * this.players + group[at]!]! - counted;
      total += earlier * earlier;
    }
    return total;
  }

  /** Adds or takes away a meeting between the player in `seat` and each other player of the group. */
  count(group: number[], seat: number, change: 1 | -1): void {
    for (let at = 0; at < group.length; at++) {
      if (at === seat) continue;
      this.note(group[seat]!, group[at]!, change);
      this.note(group[at]!, group[seat]!, change);
    }
  }

  /** Adds a whole group, and returns the cost of its repeats. */
  add(group: number[]): number {
    let cost = 0;
    for (let seat = 1; seat < group.length; seat++) {
      const seated = group.slice(0, seat + 1);
      cost += this.cost(group[seat]!, seated, seat, 0);
      this.count(seated, seat, 1);
    }
    return cost;
  }

  private note(player: number, other: number, change: 1 | -1): void {
    const before = this.times[player * this.players + other]!;
    this.times[player * this.players + other] = before + change;
    if (Math.max(before, before + change) < 2) return;
    this.unevenness += 2 * this.repeatsOf[player]! * change + 1;
    this.repeatsOf[player]! += change;
  }
}

interface Table {
  group: number[];
  /** The sum of the group's handicap offsets. */
  offset: number;
}

interface Seat {
  table: Table;
  at: number;
  /** The seats that this one may swap with. */
  swaps: Seat[];
}

function seatsOf(round: number[][], { teams, offsets }: Search): Seat[] {
  const seats = round.flatMap((group) => {
    const table = { group, offset: group.reduce((total, player) => total + offsets[player]!, 0) };
    return group.map((_, at): Seat => ({ table, at, swaps: [] }));
  });
  const teamOf = ({ table, at }: Seat): CupTeam | null => teams[table.group[at]!]!;
  for (const seat of seats) {
    seat.swaps = seats.filter((other) => other.table !== seat.table && teamOf(other) === teamOf(seat));
  }
  return seats;
}

const copyOf = (schedule: Schedule): Schedule => schedule.map((round) => round.map((group) => [...group]));

/** The best schedule found by swapping players within the rounds of `start`. It stops early at a perfect one. */
export function* improveSchedule(start: Schedule, search: Search): Generator<void, Schedule> {
  const { offsets, history, random } = search;
  const schedule = copyOf(start);
  const meetings = new Meetings(offsets.length);
  for (const group of history) meetings.add(group);

  const everySeat: Seat[] = [];
  let cost = 0;
  for (const round of schedule) {
    everySeat.push(...seatsOf(round, search));
    for (const group of round) cost += meetings.add(group);
    yield;
  }
  for (const { table, at } of everySeat) if (at === 0) cost += IMBALANCE_COST * table.offset ** 2;
  const seats = everySeat.filter(({ swaps }) => swaps.length > 0);
  let best = { schedule: start, cost, unevenness: meetings.unevenness };

  function reseat({ table, at }: Seat, player: number): void {
    meetings.count(table.group, at, -1);
    table.offset += offsets[player]! - offsets[table.group[at]!]!;
    table.group[at] = player;
    meetings.count(table.group, at, 1);
  }

  function trySwap(temperature: number): void {
    const seat = seats[Math.floor(random() * seats.length)]!;
    const other = seat.swaps[Math.floor(random() * seat.swaps.length)]!;
    const here = seat.table.group;
    const there = other.table.group;
    const leaver = here[seat.at]!;
    const joiner = there[other.at]!;
    const gained = meetings.cost(joiner, here, seat.at, 0) + meetings.cost(leaver, there, other.at, 0);
    const lost = meetings.cost(leaver, here, seat.at, 1) + meetings.cost(joiner, there, other.at, 1);
    const shift = offsets[joiner]! - offsets[leaver]!;
    const imbalance = 2 * shift * (seat.table.offset - other.table.offset + shift);
    const change = gained - lost + IMBALANCE_COST * imbalance;
    if (change > 0 && random() >= Math.exp(-change / temperature)) return;

    reseat(seat, joiner);
    reseat(other, leaver);
    cost += change;
    if (cost < best.cost - EPSILON || (cost < best.cost + EPSILON && meetings.unevenness < best.unevenness)) {
      best = { schedule: copyOf(schedule), cost, unevenness: meetings.unevenness };
    }
  }

  // A small problem is cooled many times over, as one cooling can freeze beside a perfect schedule.
  const cooling = Math.min(MOVES, Math.max(LEAST_MOVES_A_COOLING, seats.length * MOVES_A_SEAT));
  for (let moves = 0; moves < MOVES && seats.length > 0; moves += MOVES_A_SLICE) {
    const temperature = HOT * (COLD / HOT) ** ((moves % cooling) / cooling);
    for (let move = 0; move < MOVES_A_SLICE; move++) {
      if (best.cost < EPSILON) return best.schedule;
      trySwap(temperature);
    }
    yield;
  }
  return best.schedule;
}
