import type { RoundPlayer } from '../schemas/round';
import type { GameType, SideGame } from '../schemas/sideGame';
import { listed } from '../scoring/format';
import { holeNumbers, teeOf } from '../scoring/holes';
import { bestBall } from './bestBall';
import { lineUpOf } from './lineUp';
import { match } from './match';
import { nassau } from './nassau';
import { skins } from './skins';
import type { CardSetup, GameRules } from './types';
import { wolf } from './wolf';

/** Every game, in the order in which setup offers them. The wire schema takes its types from here. */
export const GAMES = { skins, nassau, match, best_ball: bestBall, wolf } satisfies Record<string, GameRules>;

export const GAME_TYPES = Object.keys(GAMES) as [keyof typeof GAMES, ...(keyof typeof GAMES)[]];

export function rulesOf(type: GameType): GameRules {
  return GAMES[type];
}

/** A game's sides as round-player ids: its teams, or one player a side. */
export function gameSides(game: SideGame, card: { players: { id: string }[] }): string[][] {
  return lineUpOf(game, card, rulesOf(game.type).lineUp);
}

/** A game's players, side by side. */
export function gamePlayers(game: SideGame, card: Pick<CardSetup, 'players'>): RoundPlayer[] {
  return gameSides(game, card)
    .flat()
    .map((playerId) => card.players.find(({ id }) => id === playerId))
    .filter((player) => player !== undefined);
}

/** "Skins" or "Net skins", numbered where a round holds several of the same name. */
export function gameTitle(game: SideGame, games: SideGame[]): string {
  const { title } = rulesOf(game.type);
  const alike = games.filter(({ type, config }) => type === game.type && !config.useNet === !game.config.useNet);
  const name = game.config.useNet ? `Net ${game.type === 'nassau' ? title : title.toLowerCase()}` : title;
  return alike.length > 1 ? `${name} ${alike.findIndex(({ id }) => id === game.id) + 1}` : name;
}

function netProblem(players: RoundPlayer[], card: CardSetup): string | null {
  const unhandicapped = players.filter(({ courseHandicap }) => courseHandicap === null);
  if (unhandicapped.length > 0) {
    return `A net game needs a handicap for ${listed(unhandicapped.map(({ name }) => name))}`;
  }
  const unindexed = players.map((player) => teeOf(card, player)).find(({ strokeIndex }) => !strokeIndex);
  return unindexed ? `A net game needs stroke indexes for the ${unindexed.name} tee` : null;
}

/** Why a game cannot be played, in the words that both the screens and the server use. */
export function gameProblem(game: SideGame, card: CardSetup): string | null {
  const { title, problem } = rulesOf(game.type);
  const { playerIds = [], teams = [], wolfOrder = [], useNet } = game.config;
  for (const named of [playerIds, teams.flat(), wolfOrder]) {
    if (named.some((playerId) => !card.players.some(({ id }) => id === playerId))) {
      return `${title} names a player who is not in the round`;
    }
    if (new Set(named).size < named.length) return `${title} names a player twice`;
  }
  return (
    problem(gameSides(game, card), holeNumbers(card).length) ??
    (useNet ? netProblem(gamePlayers(game, card), card) : null)
  );
}
