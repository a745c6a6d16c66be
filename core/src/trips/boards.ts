import type { BoardMetric, BoardRow, TripPlayer, TripResults } from '../schemas/tripResults';
import { sum } from '../scoring/arithmetic';
import { rankBy } from '../scoring/ranking';
import { totalOf } from './players';

type Scores = Pick<TripResults, 'days' | 'players'>;

/** The counted days on which anyone has scored, earliest first. */
function daysInPlay({ days, players }: Scores): string[] {
  const scored = players.flatMap((player) => player.days).filter(({ holesPlayed }) => holesPlayed > 0);
  return days.filter(({ day, counted }) => counted && scored.some((score) => score.day === day)).map(({ day }) => day);
}

/** Someone still waiting to tee off on the latest day has not missed it. */
function missedDays(player: TripPlayer, days: string[]): number {
  return days.filter((day) => {
    const score = player.days.find((candidate) => candidate.day === day);
    if (!score || score.withdrawn) return true;
    return score.holesPlayed === 0 && !(score.open && day === days.at(-1));
  }).length;
}

/** One day's board, or with no `day` the overall one, which leaves out uncounted days and adds the adjustments. */
export function tripBoard(results: Scores, metric: BoardMetric, day?: string): BoardRow[] {
  const days = day ? [day] : daysInPlay(results);
  const rows = results.players.map((player) => {
    const { days: scores, ...who } = player;
    const played = scores.filter((score) => days.includes(score.day) && score.holesPlayed > 0);
    const adjustment = day ? 0 : player.adjustment;
    const adjusted = (figure: 'gross' | 'net' | 'toPar' | 'netToPar'): number | null => {
      const total = totalOf(played.map((score) => score[figure]));
      return total === null ? null : total + adjustment;
    };
    return {
      ...who,
      adjustment,
      total: adjusted(metric),
      toPar: adjusted(metric === 'net' ? 'netToPar' : 'toPar'),
      holesPlayed: sum(played.map(({ holesPlayed }) => holesPlayed)),
      pickedUp: played.some(({ pickedUp }) => pickedUp),
      missedDays: missedDays(player, days),
    };
  });

  // Among equals, whoever is further round is listed first.
  rows.sort((a, b) => b.holesPlayed - a.holesPlayed);
  const ranked = rankBy(rows, ({ toPar, missedDays, pickedUp }) =>
    toPar === null ? null : [missedDays, Number(metric === 'gross' && pickedUp), toPar],
  );
  return ranked.map(({ item, rank }, at) => ({
    ...item,
    rank,
    tied: rank !== null && (ranked[at - 1]?.rank === rank || ranked[at + 1]?.rank === rank),
  }));
}
