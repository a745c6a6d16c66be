/** Works out who played what on a trip. A seat belongs to a member, or to someone who only played in a linked round. */
import type { PlayerResult } from '../schemas/results';
import type { Round, RoundPlayer } from '../schemas/round';
import type { DayScore, TripPlayer } from '../schemas/tripResults';
import { sum } from '../scoring/arithmetic';
import type { RoundDigest } from './roundDigest';

export type Entrant = Omit<TripPlayer, 'days'>;
export type TripSeat = Pick<RoundPlayer, 'id' | 'userId' | 'name' | 'tripMemberId' | 'withdrawn'>;

export interface TripRound extends Pick<Round, 'id' | 'date' | 'status'>, RoundDigest {
  seats: (TripSeat & { player: Entrant })[];
}

export const nameKey = (name: string): string => name.normalize().trim().replace(/\s+/g, ' ').toLowerCase();

/**
 * Gives each seat of a round its player. A round that was linked afterwards names no members, so its accounts are
 * matched by id and its guests by name. Two seats of one round are never the same player.
 */
export function withPlayers<Seat extends TripSeat>(seats: Seat[], members: Entrant[]): (Seat & { player: Entrant })[] {
  const known = seats.map(
    ({ tripMemberId, userId }) =>
      members.find(({ id }) => id === tripMemberId) ?? members.find((member) => userId && member.userId === userId),
  );
  const taken = new Set(known.map((member) => member?.id));
  return seats.map((seat, at) => {
    const member = known[at];
    if (member) return { ...seat, player: member };
    const { userId, name } = seat;
    const [namesake, another] = userId ? [] : members.filter((other) => nameKey(other.name) === nameKey(name));
    const visitor = {
      id: userId ?? `guest:${nameKey(name)}`,
      userId,
      name,
      team: null,
      adjustment: 0,
      adjustmentReason: '',
    };
    const match = namesake && !another ? namesake : visitor;
    const player = taken.has(match.id) ? { ...visitor, id: seat.id } : match;
    taken.add(player.id);
    return { ...seat, player };
  });
}

/** Null if there are no figures, or any is unknown. */
export function totalOf(figures: (number | null)[]): number | null {
  return figures.length === 0 || figures.includes(null) ? null : sum(figures as number[]);
}

/** A net figure less the strokes taken beyond net double bogey. */
function capped(net: number | null, { gross, adjustedGross }: PlayerResult): number | null {
  return net === null ? null : net - ((gross ?? 0) - (adjustedGross ?? 0));
}

interface Outing {
  round: TripRound;
  seat: TripSeat;
  result: PlayerResult;
}

function dayScore(day: string, outings: Outing[]): DayScore {
  const played = outings.map(({ result }) => result).filter(({ holesPlayed }) => holesPlayed > 0);
  return {
    day,
    roundIds: outings.map(({ round }) => round.id),
    holesPlayed: sum(played.map(({ holesPlayed }) => holesPlayed)),
    gross: totalOf(played.map(({ gross }) => gross)),
    toPar: totalOf(played.map(({ toPar }) => toPar)),
    net: totalOf(played.map((result) => capped(result.net, result))),
    netToPar: totalOf(played.map((result) => capped(result.netToPar, result))),
    pickedUp: played.some(({ pickedUp }) => pickedUp),
    withdrawn: outings.some(({ seat, result }) => seat.withdrawn && !result.complete),
    open: outings.some(({ round }) => round.status !== 'locked'),
  };
}

/** `members` are listed even with no card. Anyone else is listed once they have a seat. */
export function tripPlayers(members: Entrant[], rounds: TripRound[]): TripPlayer[] {
  const players = new Map(members.map((player) => [player.id, { player, outings: [] as Outing[] }]));
  for (const round of rounds) {
    for (const seat of round.seats) {
      const entry = players.get(seat.player.id) ?? { player: seat.player, outings: [] };
      const result = round.results.find(({ roundPlayerId }) => roundPlayerId === seat.id);
      if (result) entry.outings.push({ round, seat, result });
      players.set(seat.player.id, entry);
    }
  }
  return [...players.values()].map(({ player, outings }) => ({
    ...player,
    days: [...new Set(outings.map(({ round }) => round.date))].sort().map((day) =>
      dayScore(
        day,
        outings.filter(({ round }) => round.date === day),
      ),
    ),
  }));
}
