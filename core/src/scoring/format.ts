/** "+2", "−1" or "0", with a true minus sign. */
export function formatSigned(value: number): string {
  if (value === 0) return '0';
  return value > 0 ? `+${value}` : `−${-value}`;
}

export function formatToPar(toPar: number): string {
  return toPar === 0 ? 'E' : formatSigned(toPar);
}

/** "1 skin", "3 skins". */
export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "Ana", "Ana and Ben", "Ana, Ben and Cara". */
export function listed(items: readonly (string | number)[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

const SCORE_NAMES: Record<number, string> = {
  [-4]: 'Condor',
  [-3]: 'Albatross',
  [-2]: 'Eagle',
  [-1]: 'Birdie',
  0: 'Par',
  1: 'Bogey',
  2: 'Double bogey',
  3: 'Triple bogey',
};

export function scoreName(strokes: number, par: number): string {
  return strokes === 1 ? 'Hole in one' : (SCORE_NAMES[strokes - par] ?? `${strokes - par} over par`);
}
