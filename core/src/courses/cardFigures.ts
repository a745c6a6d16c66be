/** Reads the figures of a printed scorecard as people type or paste them. */
import { sum } from '../scoring/arithmetic';

const METRES_PER_YARD = 0.9144;

/** "71.3" or "71,3". Null where it is blank, and NaN where it is not a number. */
export function readDecimal(text: string): number | null {
  const plain = text.trim().replace('−', '-').replace(',', '.');
  if (!plain) return null;
  return /^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d{1,2})?$/i.test(plain) ? Number(plain) : NaN;
}

/** The whole numbers in a row, whatever stands between them. */
export function readFigures(text: string): number[] {
  return (text.match(/\d+/g) ?? []).map(Number);
}

/** Drops the Out, In and Total that come along when a row of pars or lengths is copied. */
export function withoutSubtotals(figures: number[]): number[] {
  const holes: number[] = [];
  for (const figure of figures) {
    const endsANine = holes.length > 0 && holes.length % 9 === 0;
    const subtotals = [sum(holes.slice(0, 9)), sum(holes.slice(-9)), sum(holes)];
    if (!(endsANine && subtotals.includes(figure))) holes.push(figure);
  }
  return holes;
}

/** Hole lengths. They may be typed with nothing between them, three digits a hole. */
export function readLengths(text: string): number[] {
  if (/^\d{4,}$/.test(text.trim())) return (text.match(/\d{1,3}/g) ?? []).map(Number);
  // No hole is under ten yards, so "3,245" is one subtotal and not two holes.
  return withoutSubtotals(readFigures(text.replace(/\b(\d)[,.'’\u00a0\u202f ](\d{3})\b/g, '$1$2')));
}

export const toYards = (metres: number): number => Math.round(metres / METRES_PER_YARD);
export const toMetres = (yards: number): number => Math.round(yards * METRES_PER_YARD);
