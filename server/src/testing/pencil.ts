/**
 * A trip's figures worked out as a golfer would with a pencil, sharing no code with the product. It knows only a
 * par 72 rated 72 with a slope of 113, where a whole-number index is the course handicap.
 */
import { PARS, STROKE_INDEX } from './rounds';

interface PencilPlayer {
  name: string;
  index: number;
  team: 0 | 1;
}

type PencilGroup = (PencilPlayer & { card: number[] })[];

const HOLES = PARS.map((_, hole) => hole);
const total = (figures: number[]) => figures.reduce((sum, figure) => sum + figure, 0);
const strokesOn = (hole: number, handicap: number) =>
  Number(STROKE_INDEX[hole] <= handicap) + Number(STROKE_INDEX[hole] + 18 <= handicap);

/** Positive when the first team wins. A match that ends early has the winner that it would have after 18. */
function betterBallLead(group: PencilGroup) {
  const lowest = Math.min(...group.map(({ index }) => index));
  const ball = (team: number, hole: number) =>
    Math.min(
      ...group
        .filter((player) => player.team === team)
        .map(({ card, index }) => card[hole] - strokesOn(hole, index - lowest)),
    );
  return total(HOLES.map((hole) => Math.sign(ball(1, hole) - ball(0, hole))));
}

/** How many gross skins each player wins, with ties carried over. */
function skins(group: PencilGroup) {
  const won = group.map(() => 0);
  let pot = 0;
  for (const hole of HOLES) {
    const scores = group.map(({ card }) => card[hole]);
    const best = Math.min(...scores);
    pot += 1;
    if (scores.indexOf(best) !== scores.lastIndexOf(best)) continue;
    won[scores.indexOf(best)] += pot;
    pot = 0;
  }
  return won;
}

/** Each group plays a net four-ball for `matchStake`, and gross skins for a point. */
export function pencilFigures(groups: PencilGroup[], matchStake: number) {
  const cup = [0, 0];
  const players: Record<string, { gross: number; net: number; points: number }> = {};
  for (const group of groups) {
    const result = Math.sign(betterBallLead(group));
    cup[0] += (1 + result) / 2;
    cup[1] += (1 - result) / 2;
    const won = skins(group);
    for (const [seat, { name, index, team, card }] of group.entries()) {
      const figures = (players[name] ??= { gross: 0, net: 0, points: 0 });
      figures.gross += total(card) - 72;
      figures.net += total(HOLES.map((hole) => Math.min(2, card[hole] - strokesOn(hole, index) - PARS[hole])));
      figures.points += matchStake * (team === 0 ? result : -result) + group.length * won[seat] - total(won);
    }
  }
  return { cup, players };
}
