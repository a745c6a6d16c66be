/** Splits pasted text into lines of cells. A message is not valid CSV, so a stray quote is just a character. */

export interface PastedLine {
  /** Counted from 1. */
  line: number;
  text: string;
  cells: string[];
}

const INVISIBLE = /[\0\u200b\u200e\u200f\u2060\ufeff\p{Surrogate}]/gu;
const FULL_WIDTH = /[\uff01-\uff5e]/g;

/** Commas come last, as an index may hold one. */
function separatorOf(text: string): string {
  const lines = text.replace(/"[^"]*"/g, '').split('\n');
  const linesWith = (mark: string): number => lines.filter((line) => line.includes(mark)).length;
  return ['\t', ';', '|'].find((mark) => linesWith(mark) > 0 && 2 * linesWith(mark) >= linesWith(',')) ?? ',';
}

/** Takes off a first column that only counts the rows, which would otherwise pass for an index. */
function withoutRowNumbers(lines: PastedLine[]): PastedLine[] {
  const numberAt = ({ cells }: PastedLine): number => {
    const first = cells.findIndex(Boolean);
    return /^\d+\.?$/.test(cells[first] ?? '') && cells.slice(first + 1).some(Boolean) ? first : -1;
  };
  const numbered = lines.filter((line) => numberAt(line) !== -1);
  const counts = numbered.length > 1 && numbered.every((line, at) => parseInt(line.cells[numberAt(line)]!) === at + 1);
  if (!counts) return lines;
  return lines.map((line) => ({ ...line, cells: line.cells.map((cell, at) => (at === numberAt(line) ? '' : cell)) }));
}

/** The lines that hold a letter or a figure. */
export function pastedLines(pasted: string): { lines: PastedLine[]; separator: string } {
  const text = `${pasted}\n`
    .normalize()
    .replace(INVISIBLE, '')
    .replace(FULL_WIDTH, (character) => character.normalize('NFKC'))
    .replace(/\r\n?|\u2028/g, '\n');
  const separator = separatorOf(text);
  const cell = new RegExp(`(?: *"((?:[^"]|"")*)" *|([^${separator}\\n]*))([${separator}\\n])`, 'g');

  const lines: PastedLine[] = [];
  let current: PastedLine = { line: 1, text: '', cells: [] };
  for (const [whole, quoted, plain = '', end] of text.matchAll(cell)) {
    current.text += whole;
    current.cells.push((quoted?.replaceAll('""', '"') ?? plain).replace(/\s+/g, ' ').trim());
    if (end !== '\n') continue;
    if (/[\p{L}\d]/u.test(current.text)) lines.push({ ...current, text: current.text.trim() });
    current = { line: current.line + current.text.split('\n').length - 1, text: '', cells: [] };
  }
  return { lines: withoutRowNumbers(lines), separator };
}
