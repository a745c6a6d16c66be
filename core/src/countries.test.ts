import { expect, test } from 'vitest';
import { countryName, searchCountries } from './countries';

test.each([
  [' scotland', ['GB']],
  ['U.S.A.', ['US']],
  ['new zea', ['NZ']],
  ['cote', ['CI']],
  ['ireland', ['IE', 'GB']],
  ['atlantis', []],
])('"%s" finds %j', (typed, codes) => expect(searchCountries(typed)).toEqual(codes));

test('a code with no name is shown as it is', () => {
  expect(['PT', 'ZZ'].map(countryName)).toEqual(['Portugal', 'ZZ']);
});
