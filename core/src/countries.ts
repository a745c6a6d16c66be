// The names are Unicode CLDR's, by ISO 3166 code. They are a table because phones lack Intl.DisplayNames.
import names from './countryNames.json';
import { wordsOf } from './courses/search';

const NAMES: Record<string, string> = names;

/** What golfers type that a country's name does not hold. */
const ALSO_KNOWN_AS: Record<string, string> = {
  AE: 'UAE Dubai Abu Dhabi',
  CZ: 'Czech Republic',
  GB: 'UK Great Britain England Scotland Wales Northern Ireland',
  NL: 'Holland',
  TR: 'Turkey',
  US: 'USA America',
};

export function countryName(code: string): string {
  return NAMES[code] ?? code;
}

/** The codes of the countries in which each typed word starts a word, in order of name. */
export function searchCountries(typed: string): string[] {
  const starts = wordsOf(typed.replaceAll('.', ''));
  return Object.keys(NAMES).filter((code) => {
    const words = wordsOf(`${code} ${NAMES[code]} ${ALSO_KNOWN_AS[code] ?? ''}`);
    return starts.every((start) => words.some((word) => word.startsWith(start)));
  });
}
