import { settle, totalPoints } from '../games/settlement';
import type { TripSettlement } from '../schemas/tripResults';
import type { TripRound } from './players';

/** Every side game of the trip as one list of payments. A bet stands even on a day that the boards do not count. */
export function tripSettlement(rounds: TripRound[]): TripSettlement {
  const names = new Map<string, string>();
  const byRound = rounds.map(({ seats, games }) => {
    const bySeat = totalPoints(games);
    const betting = seats.filter(({ id }) => id in bySeat);
    for (const { player } of betting) names.set(player.id, player.name);
    return { points: Object.fromEntries(betting.map(({ id, player }) => [player.id, bySeat[id] ?? 0])) };
  });
  const totals = totalPoints(byRound);
  const party = (id: string): { id: string; name: string } => ({ id, name: names.get(id) ?? '' });

  return {
    balances: Object.entries(totals)
      .map(([id, points]) => ({ ...party(id), points }))
      .sort((a, b) => b.points - a.points),
    payments: settle(totals).map(({ from, to, points }) => ({ from: party(from), to: party(to), points })),
    final: rounds.length > 0 && rounds.every(({ status }) => status === 'locked'),
  };
}
