import type { Card, RoundPlayer } from '../schemas/round';
import { filledCells } from './cells';
import { playingOrder, type Layout } from './holes';

export interface Gap {
  player: RoundPlayer;
  /** In playing order. */
  holes: number[];
}

/** The players who still have cells to fill. A withdrawn player has none. */
export function cardGaps(card: Layout & Pick<Card, 'players' | 'scores'>): Gap[] {
  const order = playingOrder(card);
  return card.players.flatMap((player) => {
    const cells = filledCells(card, player.id);
    const holes = player.withdrawn ? [] : order.filter((hole) => !cells.has(hole));
    return holes.length > 0 ? { player, holes } : [];
  });
}
