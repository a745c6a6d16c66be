import { MAX_PLAYERS } from '../limits';
import { counted } from '../scoring/format';
import { withBanter } from './banter';
import { contestHole, idsOf, nameOf, noPoints, outrightLeader, pay, sideOutFrom } from './contest';
import type { Entrant, Field, GameHole, GameRules, Play } from './types';

function tally(won: Map<Entrant[], number>, carried: number, finished: boolean): string {
  const parts = [...won].sort((a, b) => b[1] - a[1]).map(([side, skins]) => `${nameOf(side)} ${skins}`);
  if (finished && won.size === 0) return 'No skins won';
  if (carried > 0) parts.push(`${carried} ${finished ? 'void' : 'carried'}`);
  return parts.join(', ') || 'No skins yet';
}

function play(field: Field): Play {
  const { game, order, sides, scored } = field;
  const playing = (position: number): Entrant[][] => sides.filter((side) => position < sideOutFrom(side));
  const isOver = (position: number): boolean => position === order.length || playing(position).length < 2;
  const everyone = sides.flat();
  const points = noPoints(sides);
  const won = new Map<Entrant[], number>();
  const holes: GameHole[] = [];
  let carried = 0;
  let verdict: string | null = null;

  for (const [position, hole] of order.slice(0, scored).entries()) {
    if (isOver(position)) break;
    const players = playing(position);
    const { winner, reason } = contestHole(field, players, position);
    const skins = carried + 1;
    const last = isOver(position + 1);
    carried = !winner && game.config.carryover ? skins : 0;
    if (winner) {
      const others = everyone.filter((entrant) => position < entrant.outFrom && !winner.includes(entrant));
      pay(points, winner, others, skins * game.stake);
      won.set(winner, (won.get(winner) ?? 0) + skins);
      const pot = { skins, points: skins * game.stake * others.length };
      const taken = counted(skins, 'skin');
      const standing = tally(won, carried, last);
      holes.push({ hole, winnerIds: idsOf(winner), reason: `${reason} for ${taken}`, standing, pot });
      verdict = withBanter(`${nameOf(winner)} takes ${taken} on ${hole}`, skins > 2 ? 'big' : 'won', hole);
    } else {
      const fate = `${counted(skins, 'skin')} ${carried > 0 && !last ? 'carried' : 'void'}`;
      holes.push({ hole, winnerIds: [], reason: `${reason}: ${fate}`, standing: tally(won, carried, last) });
      verdict = withBanter(`Hole ${hole} tied, ${fate}`, 'tied', hole);
    }
  }

  const finished = isOver(holes.length);
  return {
    summary: tally(won, carried, finished),
    nextWorth: finished ? null : `Hole ${order[holes.length]} is worth ${counted(carried + 1, 'skin')}`,
    verdict,
    points,
    finished,
    winnerIds: finished ? outrightLeader(points) : null,
    holes,
  };
}

export const skins: GameRules = {
  title: 'Skins',
  explanation: 'The lowest score alone on a hole wins a skin, and a stake from each other player.',
  lineUp: 'players',
  maxSides: MAX_PLAYERS,
  options: [{ key: 'carryover', label: 'Carryover', explanation: 'A tied skin moves on to the next hole' }],
  problem: (sides) => (sides.length < 2 ? 'Skins needs at least 2 players' : null),
  play,
};
