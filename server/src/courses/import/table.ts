import { wordsOf } from '@golf/core/courses/search';
import { parse } from 'csv-parse/sync';
import { OperatorError } from '../../operatorError';
import { cleanText } from './fields';
import { BadRow } from './record';

const DELIMITERS = [',', ';', '\t', '|'];
const MOST_LINES_ABOVE_HEADER = 20;
export const NAME_COLUMNS = ['course', 'coursename', 'name'];

export interface TableRow {
  line: number;
  /** The cell under the first of these columns that has one. Names are in lower case, with only letters and digits. */
  cell: (...names: string[]) => string | null;
  /** Refuses a row whose cells are not under their columns. */
  requireAligned: () => void;
}

export interface Table {
  has: (...names: string[]) => boolean;
  rows: TableRow[];
}

const columnName = (heading: string): string => wordsOf(heading).join('');

function findHeader(lines: string[]): { delimiter: string; at: number } {
  for (const [at, line] of lines.entries()) {
    const delimiter = DELIMITERS.find((candidate) => {
      const names = line.split(candidate).map(columnName);
      return names.includes('country') && NAME_COLUMNS.some((name) => names.includes(name));
    });
    if (delimiter) return { delimiter, at };
  }
  throw new OperatorError('it has no header row with a course (or name) column and a country column');
}

/** Reads a CSV as spreadsheets save it: with any usual separator, and perhaps a title above the header. */
export function readTable(text: string): Table {
  const plain = text.replace(/\r\n?/g, '\n');
  const { delimiter, at: skipped } = findHeader(plain.split('\n', MOST_LINES_ABOVE_HEADER + 1));
  const parsed: { cells: string[]; line: number }[] = [];
  parse(plain.split('\n').slice(skipped).join('\n'), {
    delimiter,
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    on_record: (cells, { lines }) => void parsed.push({ cells, line: lines + skipped }),
  });

  const names = parsed[0]!.cells.map(columnName);
  const repeated = names.find((name, at) => name && names.indexOf(name) !== at);
  if (repeated) throw new OperatorError(`it has two columns named ${repeated}`);
  const columns = new Map(names.map((name, at) => [name, at]));
  const isData = (cells: string[]): boolean =>
    cells.some((cell) => cell.trim()) && !cells.slice(0, 3).every((cell, at) => columnName(cell) === names[at]);

  return {
    has: (...wanted) => wanted.some((name) => columns.has(name)),
    rows: parsed
      .filter(({ cells }) => isData(cells))
      .map(({ cells, line }) => ({
        line,
        cell: (...wanted) =>
          wanted.reduce<string | null>((found, name) => found ?? cleanText(cells[columns.get(name) ?? -1]), null),
        requireAligned() {
          if (cells.slice(names.length).some((cell) => cell.trim())) {
            throw new BadRow('more cells than the header has; put quotes round a value that holds the separator');
          }
        },
      })),
  };
}

export const describeRow = (row: TableRow): string =>
  `line ${row.line}: ${row.cell(...NAME_COLUMNS)?.slice(0, 60) ?? 'unnamed'}`;
