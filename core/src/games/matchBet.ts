import { withBanter } from './banter';
import { contestHole, nameOf, pay, sideDoes, sideOutFrom, type HoleContest } from './contest';
import type { Entrant, Field, Points } from './types';

/** A match-play bet between a field's two sides. Match play is one of these, and a Nassau several. */
export interface MatchBet {
  /** Holes up for the first side, so negative when the second leads. */
  lead: number;
  holesLeft: number;
  /** A side ran out of players while the bet was open. With both gone, nobody wins it. */
  walkover?: { to: Entrant[] | null };
}

export const openBet = (holes: number): MatchBet => ({ lead: 0, holesLeft: holes });

export function isSettled(bet: MatchBet): boolean {
  return bet.walkover !== undefined || bet.holesLeft === 0 || Math.abs(bet.lead) > bet.holesLeft;
}

function leaderOf(bet: MatchBet, { sides }: Field): Entrant[] | null {
  if (bet.walkover) return bet.walkover.to;
  return bet.lead === 0 ? null : (sides[bet.lead > 0 ? 0 : 1] ?? null);
}

export function winnerOf(bet: MatchBet, field: Field): Entrant[] | null {
  return isSettled(bet) ? leaderOf(bet, field) : null;
}

/** A settled bet is frozen. */
export function recordHole(bet: MatchBet, { sides }: Field, winner: Entrant[] | null): void {
  if (isSettled(bet)) return;
  bet.holesLeft -= 1;
  if (winner) bet.lead += winner === sides[0] ? 1 : -1;
}

/** "All square", "Ana 2 up" or "Ana 3&2". */
export function betStanding(bet: MatchBet, field: Field): string {
  const leader = leaderOf(bet, field);
  if (bet.walkover) return leader ? `${nameOf(leader)} by concession` : 'Abandoned';
  if (!leader) return 'All square';
  const margin = Math.abs(bet.lead);
  return `${nameOf(leader)} ${isSettled(bet) && bet.holesLeft > 0 ? `${margin}&${bet.holesLeft}` : `${margin} up`}`;
}

/** The holes that both sides have played, in playing order. */
export function contestedHoles(field: Field): (HoleContest & { hole: number })[] {
  const playable = Math.min(field.scored, ...field.sides.map(sideOutFrom));
  return field.order
    .slice(0, playable)
    .map((hole, position) => ({ hole, ...contestHole(field, field.sides, position) }));
}

/** Once play reaches the hole where a side has nobody left, it concedes what is open. Returns the verdict on that. */
export function concedeOpenBets(bets: MatchBet[], { sides, scored }: Field): string | null {
  const end = Math.min(...sides.map(sideOutFrom));
  const open = bets.filter((bet) => !isSettled(bet));
  if (end > scored || open.length === 0) return null;
  const to = sides.find((side) => sideOutFrom(side) > end) ?? null;
  for (const bet of open) bet.walkover = { to };
  return to ? `${sideDoes(to, 'win')} what was left, with nobody to play.` : 'Both sides withdrew.';
}

export function payBet(points: Points, bet: MatchBet, field: Field): void {
  const winner = winnerOf(bet, field);
  if (winner) pay(points, winner, field.sides.filter((side) => side !== winner).flat(), field.game.stake);
}

export function holeVerdict(hole: number, winner: Entrant[] | null): string {
  return winner
    ? withBanter(`${sideDoes(winner, 'win')} hole ${hole}`, 'won', hole)
    : withBanter(`Hole ${hole} halved`, 'tied', hole);
}
