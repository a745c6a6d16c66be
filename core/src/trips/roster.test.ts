import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAX_ROSTER_LENGTH, parseRoster } from './roster';

const read = (text) => parseRoster(text).rows.map((row) => row.problem ?? [row.name, row.handicapIndex]);

describe('one line of a message', () => {
  it.each([
    ['Ana Díaz', 'Ana Díaz', null],
    ['Ana Díaz 12.4', 'Ana Díaz', 12.4],
    ['  Ana   Díaz ,  12,4 ', 'Ana Díaz', 12.4],
    ['Ana Díaz - 12', 'Ana Díaz', 12],
    ['Ana Díaz – 12', 'Ana Díaz', 12],
    ['Ana Díaz: 12', 'Ana Díaz', 12],
    ['Ana Díaz (12.4)', 'Ana Díaz', 12.4],
    ['Ana Díaz (hcp 12.4)', 'Ana Díaz', 12.4],
    ['Ana Díaz plays off 12', 'Ana Díaz', 12],
    ['Ana Díaz +2.1', 'Ana Díaz', -2.1],
    ['Ana Díaz scratch', 'Ana Díaz', 0],
    ['Ana Díaz, n/a', 'Ana Díaz', null],
    ['Ana Díaz - TBC', 'Ana Díaz', null],
    ['Ana Díaz\u00a012.4', 'Ana Díaz', 12.4],
    ['3. Ana Díaz 12', 'Ana Díaz', 12],
    ['3) Ana Díaz', 'Ana Díaz', null],
    ['• Ana Díaz 12', 'Ana Díaz', 12],
    ['12.4 Ana Díaz', 'Ana Díaz', 12.4],
    ['Ana Díaz, ana@example.com, 07700 900123, 12.4', 'Ana Díaz', 12.4],
    ["Mary-Jo O'Neill Jr. 8", "Mary-Jo O'Neill Jr.", 8],
    ['Ben (Benny) Cole 8', 'Ben (Benny) Cole', 8],
    ['"Cole, Ben",8', 'Cole, Ben', 8],
    ['山田 太郎　１８', '山田 太郎', 18],
  ])('%s', (line, name, index) => expect(read(line)).toEqual([[name, index]]));

  it.each([
    ['Ana -2', /Leave out the minus/],
    ['Ana 72', /Must be from \+10.0 to 54.0/],
    ['Ana 12.45', /is not an index/],
    ['Ana 12 14', /More than one number/],
    ['Ana 12, Ben 14', /More than one number/],
    ['Ana, Ben, Cara', /one name a line/],
    ['12.4', /Needs a name/],
    ['A'.repeat(41), /at most 40/],
  ])('does not guess at %s', (line, problem) => expect(read(line)[0]).toMatch(problem));
});

describe('a spreadsheet', () => {
  it.each([
    ['tabs', 'Ana Díaz\t12.4\nBen Cole\t'],
    ['split names', 'Ana\tDíaz\t12.4\r\nBen\tCole\t\r\n'],
    ['row numbers', '1\tAna Díaz\t12.4\n2\tBen Cole\t'],
    ['semicolons', '\ufeffName;Hcp\r\n"Ana Díaz";"12,4"\r\nBen Cole;\r\n;\r\n'],
    ['an unquoted decimal comma', 'Name,Index,Room\nAna Díaz,12,4,7\nBen Cole,,8'],
    [
      'titles and a total',
      'Fife 2027\n\nPlayer\tRoom\tHandicap Index\nAna Díaz\t7\t12.4\nBen Cole\t8\t-\nTotal\t\t12.4',
    ],
    ['the index beside a course handicap', 'Course handicap,HI,Surname,First name\n14,12.4,Díaz,Ana\n,,Cole,Ben'],
    ['an empty first column', '\tName\tIndex\n\tAna Díaz\t12.4\n\tBen Cole'],
    ['a table in a message', '| Name | Index |\n|---|---|\n| Ana Díaz | 12.4 |\n| Ben Cole | |'],
    ['a line break in a cell', 'Name,Notes,Index\nAna Díaz,"late,\narrives Friday",12.4\nBen Cole,,'],
  ])('with %s', (_, text) => {
    expect(read(text)).toEqual([
      ['Ana Díaz', 12.4],
      ['Ben Cole', null],
    ]);
  });
});

it('says what it skipped, and keeps line numbers', () => {
  const roster = parseRoster('Coming to Fife:\n\nAna 12\nBen');
  expect(roster.skipped).toEqual(['Coming to Fife:']);
  expect(roster.rows.map(({ line }) => line)).toEqual([3, 4]);
});

it('skips a title that is set apart, and the marks of a chat message', () => {
  expect(read('Fife 2027\n\n```\n*Ana* 12\n_Ben_ 8\n```')).toEqual([
    ['Ana', 12],
    ['Ben', 8],
  ]);
  expect(read('Ana\nBen\n\nCara\nDev\nEli')).toHaveLength(5);
});

it('reads nothing into a faulty cell of the index column', () => {
  expect(read('Ana,#DIV/0!\nBen,8\nCara,21.7')[0]).toMatch(/“#DIV\/0!” is not an index/);
});

it('marks a name that is on the trip or higher up', () => {
  const { rows } = parseRoster('ana díaz 12\nBen\nBEN 4', ['Ana Díaz']);
  expect(rows.map(({ duplicate }) => duplicate)).toEqual([true, false, true]);
});

it('refuses more text than any roster', () => {
  expect(parseRoster('a'.repeat(MAX_ROSTER_LENGTH + 1)).problem).toMatch(/too much/);
});

it('gives only rows that the server accepts, whatever is pasted', () => {
  const piece = fc.constantFrom(
    'Ana',
    'Name',
    'Index',
    '12',
    ',',
    '.',
    '+',
    '-',
    '"',
    '\t',
    ';',
    '\n',
    ' ',
    '\0',
    '(',
    '\ud800',
  );
  const property = fc.property(fc.array(piece, { maxLength: 30 }), (pieces) => {
    for (const { name, handicapIndex } of parseRoster(pieces.join('')).rows.filter(({ problem }) => !problem)) {
      expect(name).toMatch(/^[^\0\n\t\p{Surrogate}]{1,40}$/u);
      expect(handicapIndex === null || (handicapIndex >= -10 && handicapIndex <= 54)).toBe(true);
    }
  });
  fc.assert(property, { seed: 5, numRuns: 2000 });
});
