import type { Card } from '../schemas/round';
import type { HoleScore } from '../schemas/score';
import type { SideGame } from '../schemas/sideGame';
import { filledCells } from '../scoring/cells';
import { listed } from '../scoring/format';
import { playingOrder, teeOf } from '../scoring/holes';
import { shortName } from '../scoring/names';
import { maxHoleScore, strokesByHole } from '../scoring/strokes';
import { PICKED_UP } from './contest';
import { gameStrokes } from './gameStrokes';
import { gamePlayers, gameProblem, gameSides, gameTitle, rulesOf } from './registry';
import type { Entrant, GameStanding, Play } from './types';
import { outFrom } from './withdrawal';

export type { GameHole, GameStanding } from './types';

/** The card, indexed once for all of its games. */
interface Sheet {
  card: Card;
  order: number[];
  cells: Map<string, Map<number, HoleScore>>;
}

const MOST_NAMES_AWAITED = 3;

function entrantsOf(game: SideGame, { card, order, cells }: Sheet): Entrant[] {
  return gameStrokes(card, game, gamePlayers(game, card)).map(({ player, byHole }) => {
    const filled = cells.get(player.id) ?? new Map<number, HoleScore>();
    const net = (strokes: number, hole: number): number => strokes - (byHole.get(hole) ?? 0);
    return {
      id: player.id,
      name: shortName(player, card.players),
      scores: order.map((hole) => {
        const cell = filled.get(hole);
        return cell && net(cell.strokes ?? PICKED_UP, hole);
      }),
      pickUpScore(position) {
        const hole = order[position] ?? 0;
        return net(maxHoleScore(teeOf(card, player), hole, strokesByHole(card, player)), hole);
      },
      outFrom: outFrom(player, filled, order),
    };
  });
}

function owesScore(entrant: Entrant, position: number): boolean {
  return position < entrant.outFrom && entrant.scores[position] === undefined;
}

function describeScores(missing: Entrant[]): string[] {
  if (missing.length === 0) return [];
  if (missing.length > MOST_NAMES_AWAITED) return [`${missing.length} scores`];
  const names = listed(missing.map(({ name }) => name));
  return [missing.length === 1 ? `${names}'s score` : `scores from ${names}`];
}

function waitOf(
  play: Play,
  entrants: Entrant[],
  order: number[],
): Pick<GameStanding, 'nextHole' | 'waitingFor' | 'stalled'> {
  const position = play.holes.length;
  const nextHole = order[position];
  if (play.finished || nextHole === undefined) return { nextHole: null, waitingFor: null, stalled: false };
  const missing = entrants.filter((entrant) => owesScore(entrant, position));
  const awaited = [...describeScores(missing), ...(play.awaitedChoice ? [play.awaitedChoice] : [])];
  const movedOn = entrants.some(({ scores }) => scores.some((score, at) => at > position && score !== undefined));
  return {
    nextHole,
    waitingFor: `Waiting for ${listed(awaited)} on hole ${nextHole}`,
    stalled: movedOn || missing.length === 0,
  };
}

function standingOf(game: SideGame, sheet: Sheet): GameStanding {
  const { card, order } = sheet;
  const sides = gameSides(game, card);
  const heading = { sideGameId: game.id, type: game.type, title: gameTitle(game, card.sideGames), sides };
  const problem = gameProblem(game, card);
  if (problem) {
    const nothingPlayed = { nextWorth: null, verdict: null, points: {}, finished: false, winnerIds: null, holes: [] };
    return { ...heading, ...nothingPlayed, summary: 'Not in play', nextHole: null, waitingFor: problem, stalled: true };
  }

  const entrants = entrantsOf(game, sheet);
  const firstGap = order.findIndex((_, position) => entrants.some((entrant) => owesScore(entrant, position)));
  const play = rulesOf(game.type).play({
    game,
    order,
    sides: sides.map((side) => entrants.filter(({ id }) => side.includes(id))),
    scored: firstGap === -1 ? order.length : firstGap,
    wolfChoices: card.wolfChoices,
  });
  // Assigned in place, since spreading each game's own shape is slow enough to show on every tap.
  return Object.assign(play, heading, waitOf(play, entrants, order));
}

/** Every game on the card as it stands, worked out afresh from the scores. */
export function gameStandings(card: Card): GameStanding[] {
  if (card.sideGames.length === 0) return [];
  const cells = new Map(card.players.map(({ id }) => [id, filledCells(card, id)]));
  const sheet = { card, order: playingOrder(card), cells };
  return card.sideGames.map((game) => standingOf(game, sheet));
}
