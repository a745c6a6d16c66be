import type { SideGame } from '../schemas/sideGame';
import type { GameRules } from './types';

/** Two players meet one against one. More pair off in order: the first two, the next two, and so on. */
export function pairOff(playerIds: string[]): string[][] {
  const size = playerIds.length > 2 ? 2 : 1;
  return Array.from({ length: Math.ceil(playerIds.length / size) }, (_, at) =>
    playerIds.slice(at * size, (at + 1) * size),
  );
}

/** A game's sides as round-player ids. With nobody named, it is among all the players in seat order. */
export function lineUpOf(
  { config }: SideGame,
  card: { players: { id: string }[] },
  lineUp: GameRules['lineUp'],
): string[][] {
  const teams = config.teams?.length ? config.teams : undefined;
  const order = config.wolfOrder?.length ? config.wolfOrder : undefined;
  const playerIds = config.playerIds ?? teams?.flat() ?? order ?? card.players.map(({ id }) => id);
  if (lineUp === 'teams') return teams ?? pairOff(playerIds);
  return (lineUp === 'order' ? (order ?? playerIds) : playerIds).map((id) => [id]);
}
