import fc from 'fast-check';
import { expect, test } from 'vitest';
import { search, searchText, shortlistOf } from './search';

const entries = [
  ['Golf de Spérone', 'Bonifacio', 'Corsica'],
  ['Old Course', 'Saint Andrews', 'Scotland'],
  ['Pebble Beach Golf Links', 'Pebble Beach', 'California'],
  ['Pebble Creek', 'Becker', 'Minnesota'],
  ['Pinehurst No. 1', 'Pinehurst', 'North Carolina'],
  ['Pinehurst No. 10', 'Aberdeen', 'North Carolina'],
  ["Prince's Golf Club", 'Sandwich', 'England'],
  ['Søllerød Golfklub', 'Holte', ''],
].map(([name, town, region]) => ({ name, text: searchText(name, town), area: searchText(region) }));
const shortlist = shortlistOf(entries);

test.each([
  ['SPERONE', ['Golf de Spérone']],
  ['sollerod', ['Søllerød Golfklub']],
  ['princes', ["Prince's Golf Club"]],
  ['st. andrews old', ['Old Course']],
  ['beach peb', ['Pebble Beach Golf Links']],
  ['pebble beach country club', ['Pebble Beach Golf Links']],
  ['pebbel beach', ['Pebble Beach Golf Links']],
  ['pebblebeach', ['Pebble Beach Golf Links']],
  ['pebble california', ['Pebble Beach Golf Links']],
  ['pinehurst #1', ['Pinehurst No. 1']],
  ['cal', []],
  ['%.*', []],
  ['augusta', []],
])('"%s" finds %j', (query, names) => {
  expect(search(entries, query).map(({ name }) => name)).toEqual(names);
  expect(search(shortlist, query).map(({ name }) => name)).toEqual(names);
});

test('any one typo still finds the course, and the shortlist never changes a result', () => {
  const word = 'bonifacio';
  fc.assert(
    fc.property(fc.nat(word.length - 2), fc.constantFrom(...'abxz'), fc.nat(3), (at, letter, kind) => {
      const [before, here, next, after] = [word.slice(0, at), word[at], word[at + 1], word.slice(at + 2)];
      const query = before + [next, letter + next, letter + here + next, next + here][kind] + after;
      expect(search(shortlist, query)).toEqual([entries[0]]);
    }),
    { seed: 1, numRuns: 300 },
  );
});
