import type { BoardRow } from '@golf/core/schemas/tripResults';

export const PICK_UP_MARK = '*';

/** "4", or "T2" where it is shared. */
export function formatPlace({ rank, tied }: Pick<BoardRow, 'rank' | 'tied'>): string {
  return rank === null ? '–' : `${tied ? 'T' : ''}${rank}`;
}

/** Strokes, with a star where they include a pick-up. */
export function formatTotal({ total, pickedUp }: Pick<BoardRow, 'total' | 'pickedUp'>): string {
  return total === null ? '–' : `${total}${pickedUp ? PICK_UP_MARK : ''}`;
}
