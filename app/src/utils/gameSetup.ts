import { gameSides, rulesOf } from '@golf/core/games/registry';
import type { RoundPlayer } from '@golf/core/schemas/round';
import type { GameConfig, GameType, SideGame } from '@golf/core/schemas/sideGame';
import { counted } from '@golf/core/scoring/format';
import { newId } from './newId';

/** A game apart from who plays it. */
export type GameTerms = Pick<SideGame, 'type' | 'stake'> & Omit<GameConfig, 'playerIds' | 'teams' | 'wolfOrder'>;

type Group = Pick<RoundPlayer, 'id'>[];

const PAIR = 2;

export function usualTerms(type: GameType): GameTerms {
  return type === 'skins' ? { type, stake: 1, carryover: true } : { type, stake: 1 };
}

export function termsOf({ type, stake, config: { playerIds, teams, wolfOrder, ...options } }: SideGame): GameTerms {
  return { type, stake, ...options };
}

export function withTerms(game: SideGame, { stake = game.stake, type, ...options }: Partial<GameTerms>): SideGame {
  return { ...game, stake, config: { ...game.config, ...options } };
}

/** "2 points · net at 90% · carryover". */
export function describeTerms(terms: GameTerms): string {
  const { type, stake, useNet, allowance = 100 } = terms;
  const options = rulesOf(type).options.filter(({ key }) => terms[key]);
  const net = allowance < 100 ? `net at ${allowance}%` : 'net';
  return [
    counted(stake || 0, 'point'),
    useNet ? net : 'gross',
    ...options.map(({ label }) => label.toLowerCase()),
  ].join(' · ');
}

/** The game with these sides named in its config. */
export function withSides(game: SideGame, sides: string[][]): SideGame {
  const { type, stake, ...options } = termsOf(game);
  const playerIds = sides.flat();
  const named = { players: { playerIds }, order: { playerIds, wolfOrder: playerIds }, teams: { teams: sides } };
  return { ...game, config: { ...options, ...named[rulesOf(type).lineUp] } };
}

/** A new game names nobody, so it follows the group as players join. One too small for the group takes the first. */
export function newGame({ type, stake, ...config }: GameTerms, players: Group): SideGame {
  const game = { id: newId(), type, stake, config };
  const sides = gameSides(game, { players });
  const { maxSides } = rulesOf(type);
  return sides.length > maxSides ? withSides(game, sides.slice(0, maxSides)) : game;
}

/** The game with each player whom it names replaced, or dropped where `rename` gives nothing. */
export function withPlayersRenamed(game: SideGame, rename: (playerId: string) => string | undefined): SideGame {
  const renamed = (ids: string[]): string[] => ids.flatMap((id) => rename(id) ?? []);
  const { playerIds, teams, wolfOrder } = game.config;
  const lists = {
    playerIds: playerIds && renamed(playerIds),
    teams: teams && withoutSpareTeams(teams.map(renamed)),
    wolfOrder: wolfOrder && renamed(wolfOrder),
  };
  return { ...game, config: { ...game.config, ...lists } };
}

/** Drops empty teams, but always leaves two to fill. */
export function withoutSpareTeams(teams: string[][]): string[][] {
  const manned = teams.filter((team) => team.length > 0);
  return manned.length >= 2
    ? manned
    : [teams[0] ?? [], teams[1] ?? [], ...teams.slice(2).filter((team) => team.length > 0)];
}

/** What a tap on a name does. A player in the game drops out; another joins the smallest team, or goes last. */
export function togglePlayer(type: GameType, sides: string[][], playerId: string): string[][] {
  const { lineUp, maxSides } = rulesOf(type);
  const others = sides.map((side) => side.filter((id) => id !== playerId));
  const leaving = sides.flat().includes(playerId);
  if (lineUp !== 'teams') return leaving ? others.filter((side) => side.length > 0) : [...sides, [playerId]];

  const teams = withoutSpareTeams(others);
  if (leaving) return teams;
  const fewest = Math.min(...teams.map((team) => team.length));
  if (fewest >= PAIR && teams.length < maxSides) return [...teams, [playerId]];
  const smallest = teams.findIndex((team) => team.length === fewest);
  return teams.map((team, at) => (at === smallest ? [...team, playerId] : team));
}

/** The same players drawn at random into sides of the same sizes. */
export function shuffleSides(sides: string[][]): string[][] {
  const hat = sides.flat();
  return sides.map((side) => side.flatMap(() => hat.splice(Math.floor(Math.random() * hat.length), 1)));
}
