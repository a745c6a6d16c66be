/** Reads a list of players pasted from a spreadsheet or a message: a name and an optional index a line. */
import { parseHandicap } from '../handicap/handicapText';
import { MAX_NAME_LENGTH } from './limits';
import { nameKey } from './players';
import { pastedLines, type PastedLine } from './rosterLines';

/** Room for 64 players with a spreadsheet's other columns beside them. */
export const MAX_ROSTER_LENGTH = 20_000;

export interface RosterRow {
  /** Counted from 1. */
  line: number;
  /** The line as it was pasted. */
  text: string;
  name: string;
  handicapIndex: number | null;
  /** Why the line cannot be added as it is. */
  problem: string | null;
  /** The name is on the trip already, or higher up the list. */
  duplicate: boolean;
}

export interface Roster {
  rows: RosterRow[];
  /** Titles, headings and totals. */
  skipped: string[];
  /** Why the whole text cannot be read. */
  problem: string | null;
}

interface Reading {
  name: string;
  index: string;
  problem?: string;
}

interface Columns {
  names: number[];
  index: number;
  count: number;
}

const NAME_HEADING = /^((full|player'?s?|golfer|member|guest) ?)?names?$|^(player|golfer|member|guest|who)s?$/;
const FIRST_NAME_HEADING = /^(first|given|fore) ?(name)?$/;
const LAST_NAME_HEADING = /^(last|family|sur) ?(name)?$/;
/** In order of preference, as a sheet may hold a course handicap beside the index. */
const INDEX_HEADINGS = [
  /\b(index|hi|whs)\b|handicapindex/,
  /^(exact )?(handicap|hcp|hdcp|h ?cap)s?$/,
  /handicap|hcp|hdcp/,
];

const MOST_TITLE_LINES = 3;
const TOTALS = /^(grand |sub ?)?(totals?|average|avg|count)\b/i;
const NOTE = /^(#\s|\/\/|sep=|```)|:$/;
const LIST_MARK = /^(?:[-–—*•·>]+\s*|#?\d{1,2}\s*[.):-]\s*(?=\p{L})|#?\d{1,2}\s+(?=\p{L}.*\d))/u;
const CONTACT = /[^\s,;]{1,64}@[^\s,;]+|[+(]?\d(?:[ ()-]{0,2}\d){6,}/g;
const NO_INDEX = /^(n\/?a|#n\/a|nh|none|null|tb[acd]|unknown|no handicap|[-–—?]+)$/i;
const NO_INDEX_AT_END = /[\s(:–—-]+(n\/a|tb[acd]|no handicap|\?+)\)?$/i;
const INDEX_WORD = /\b(?:plays off|off|handicap|index|hcp|hdcp|h'?cap|hi)\b[.:= ]*(?=[+\d]|scr)/gi;
const INDEX_START = /(?:\+\s*|(?<=[\s(,:])[-−–])?[.]?\d|\bscr(atch)?\W*$/i;

function columnsOf(cells: string[]): Columns | null {
  const headings = cells.map((cell) =>
    cell
      .toLowerCase()
      .replace(/[^a-z']+/g, ' ')
      .trim(),
  );
  const column = (heading: RegExp): number => headings.findIndex((text) => heading.test(text));
  const [full, first, last] = [column(NAME_HEADING), column(FIRST_NAME_HEADING), column(LAST_NAME_HEADING)];
  const names = [first === -1 || (full !== -1 && last === -1) ? full : first, last].filter((at) => at !== -1);
  const index = INDEX_HEADINGS.map(column).find((at) => at !== -1) ?? -1;
  // "Guest 1" and "Player, 12" are players.
  const hasFigures = cells.some((cell) => /^\W*\d+\W*\d*$/.test(cell)) || names.some((at) => /\d/.test(cells[at]!));
  return names.length === 0 || hasFigures ? null : { names, index, count: cells.length };
}

function readColumns(cells: string[], { names, index, count }: Columns): Reading {
  // An unquoted decimal comma splits the index in two, and moves the later cells along.
  const split = cells.length === count + 1 && /^\+?\d+,\d$/.test(cells.slice(index, index + 2).join());
  const row = split
    ? [...cells.slice(0, index), cells.slice(index, index + 2).join(), ...cells.slice(index + 2)]
    : cells;
  return { name: names.map((at) => row[at] ?? '').join(' '), index: row[index] ?? '' };
}

function readWords(cells: string[], separator: string): Reading {
  const filled = cells.map((cell) => cell.replace(CONTACT, '').trim()).filter((cell) => cell && !NO_INDEX.test(cell));
  if (filled.length > 1 && /^\d+\.?$/.test(filled[0]!) && /\d/.test(filled.slice(1).join())) filled.shift();
  // Only a comma can be part of an index. Other separators keep their figures apart.
  const line = filled
    .join(separator === ',' ? ',' : ' ; ')
    .replace(LIST_MARK, '')
    .replace(INDEX_WORD, '')
    .replace(NO_INDEX_AT_END, '');
  const start = line.search(INDEX_START);
  if (start === -1) {
    const problem = separator === ',' && filled.length > 2 ? 'Put one name a line' : undefined;
    return { name: line.replace(/\s*[,;]\s*/g, ' '), index: '', problem };
  }

  const [before, after] = [line.slice(0, start), line.slice(start)];
  const figures = after.match(/[-−–+]?\s*\d*[.,]?\d+|^scr(atch)?/gi) ?? [];
  const name = /\p{L}/u.test(before) ? before : after.slice(figures[0]?.length);
  return {
    name: name.replace(/\s*[,;]\s*/g, ' ').replace(/^[\s:=)\]–—-]+|[\s:=([–—-]+$/g, ''),
    index: figures[0] ?? '',
    problem: figures.length > 1 ? 'More than one number. Keep only the name and the index' : undefined,
  };
}

function rowOf(line: number, reading: Reading): Omit<RosterRow, 'text' | 'duplicate'> {
  const name = reading.name
    .replace(/^[*_]+|[*_]+$/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  const index = parseHandicap(
    NO_INDEX.test(reading.index) ? '' : reading.index.replace(INDEX_WORD, '').replace(/^'/, ''),
  );
  const problem =
    reading.problem ??
    (/\p{L}/u.test(name) ? null : 'Needs a name') ??
    (name.length > MAX_NAME_LENGTH ? `A name has at most ${MAX_NAME_LENGTH} characters` : null) ??
    (index.problem && `“${reading.index}” is not an index. ${index.problem}`);
  return { line, name, handicapIndex: problem ? null : index.value, problem };
}

/** Whether the lines are mostly a name and a figure in two cells, so that any other second cell is a faulty index. */
function isTwoColumns(lines: PastedLine[]): boolean {
  const regular = lines.filter(
    ({ cells }) => cells.length === 2 && !/\d/.test(cells[0]!) && /^[+\d.,]+$/.test(cells[1]!),
  );
  return regular.length > lines.length / 2;
}

/** How many lines lead the list as its title: a few with no index, set apart from a list that has them. */
function titleLength(lines: PastedLine[]): number {
  const gap = lines.findIndex(({ line }, at) => at > 0 && line > lines[at - 1]!.line + 1);
  const hasIndex = ({ text }: PastedLine): boolean => /(^|[^\d:/-])\d{1,2}([.,]\d)?\W*$/.test(text);
  const list = lines.slice(gap);
  const setApart = gap > 0 && gap <= MOST_TITLE_LINES && !lines.slice(0, gap).some(hasIndex);
  return setApart && list.length > gap && list.filter(hasIndex).length > list.length / 2 ? gap : 0;
}

export function parseRoster(text: string, namesOnTrip: string[] = []): Roster {
  if (text.length > MAX_ROSTER_LENGTH) {
    return { rows: [], skipped: [], problem: 'That is too much text. Copy only the names and the indexes' };
  }
  const { lines, separator } = pastedLines(text);
  const headingAt = lines.findIndex(({ text, cells }) => !NOTE.test(text) && columnsOf(cells));
  const columns = headingAt === -1 ? null : columnsOf(lines[headingAt]!.cells);
  const start = headingAt === -1 ? titleLength(lines) : headingAt;
  const twoColumns = isTwoColumns(lines.slice(start));
  function read(cells: string[]): Reading {
    if (columns && columns.count > 1) return readColumns(cells, columns);
    const [name = '', index = ''] = cells;
    return twoColumns && cells.length === 2 && !/\d/.test(name)
      ? { name: name.replace(LIST_MARK, ''), index }
      : readWords(cells, separator);
  }

  const seen = new Set(namesOnTrip.map(nameKey));
  const roster: Roster = { rows: [], skipped: [], problem: null };

  for (const [at, { line, text, cells }] of lines.entries()) {
    const repeatsHeading = text === lines[headingAt]?.text;
    if (at < start || repeatsHeading || NOTE.test(text) || TOTALS.test(cells.find(Boolean) ?? '')) {
      roster.skipped.push(text);
      continue;
    }
    const row = rowOf(line, read(cells));
    roster.rows.push({ ...row, text, duplicate: seen.has(nameKey(row.name)) });
    seen.add(nameKey(row.name));
  }
  return roster;
}
