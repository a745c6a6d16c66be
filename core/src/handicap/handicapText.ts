export type HandicapKind = 'index' | 'course';

/** A blank field is no handicap and no problem. */
export interface ParsedHandicap {
  value: number | null;
  problem: string | null;
}

const KINDS = {
  index: { shape: /^\+?(\d{1,2}(\.\d?0*)?|\.\d)$/, best: -10, most: 54, example: 'an index such as 12.4 or +2.1' },
  course: { shape: /^\+?\d{1,2}(\.0*)?$/, best: -20, most: 90, example: 'a whole number such as 14 or +2' },
};

/** An index shows one decimal and a course handicap none. A plus handicap, stored negative, shows as "+2". */
export function formatHandicap(value: number, kind: HandicapKind = 'index'): string {
  return `${value < 0 ? '+' : ''}${Math.abs(value).toFixed(kind === 'index' ? 1 : 0)}`;
}

/** Reads a handicap as golfers write it: "12.4", "12,4", "+ 2.1" or "scratch". */
export function parseHandicap(text: string, kind: HandicapKind = 'index'): ParsedHandicap {
  const { shape, best, most, example } = KINDS[kind];
  const typed = text
    .trim()
    .replace(/\s*([+.,])\s*/g, '$1')
    .replace(',', '.')
    .replace(/^scr(atch)?$/i, '0');
  if (typed === '') return { value: null, problem: null };
  // Some countries write an ordinary handicap with a minus, and some apps a plus handicap.
  if (/^[-−–]/.test(typed)) return { value: null, problem: 'Leave out the minus. Better than scratch is written +2' };
  if (!shape.test(typed)) return { value: null, problem: `Type ${example}` };

  const value = typed.startsWith('+') ? 0 - Number(typed) : Number(typed);
  if (value >= best && value <= most) return { value, problem: null };
  return { value: null, problem: `Must be from ${formatHandicap(best, kind)} to ${formatHandicap(most, kind)}` };
}
