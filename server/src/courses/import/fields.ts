/** Cleans the values that every format has. */
import { countryName } from '@golf/core/countries';
import { readDecimal } from '@golf/core/courses/cardFigures';
import { wordsOf } from '@golf/core/courses/search';
import { BadRow } from './record';

const NO_VALUE = /^(|-+|–|—|n\/?a|#n\/a|null|none|nan|\?)$/i;
const LONGEST_NAME = 120;

/** Null for a blank, and for what people put in place of one. */
export function cleanText(value: unknown): string | null {
  if (typeof value !== 'string' && typeof value !== 'number') return null;
  const text = String(value)
    .replace(/[™®]/g, '')
    .normalize('NFKC')
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
  return NO_VALUE.test(text) ? null : text;
}

export function shortText(value: unknown): string | null {
  return (
    cleanText(value)
      ?.slice(0, 80)
      .replace(/\p{Cs}/gu, '') ?? null
  );
}

export function courseName(value: unknown): string {
  const name = cleanText(value);
  if (!name || wordsOf(name).length === 0) throw new BadRow('no name');
  if (name.length > LONGEST_NAME) throw new BadRow(`a name of over ${LONGEST_NAME} characters`);
  return name;
}

const OTHER_GAMES =
  /\b(driving ?range|golf range|practice (range|area|ground|facility)|mini(ature)? ?golf\w*|(crazy|adventure|foot|disc|frisbee|swin|indoor) ?golf\w*|pitch (and |n )?putt?|putting|\w*ubungs(platz|anlage))\b|^(the )?(range|practice)$/;
const ALSO_A_COURSE = /\b(golf (club|course)|country club) (and |with )?(driving|golf) range$/;

/** Refuses driving ranges, minigolf and the like, which the open sources list among courses. */
export function requireGolfCourse(name: string): void {
  const words = wordsOf(name).join(' ');
  const hasBoth = /&|\band\b/i.test(name) && ALSO_A_COURSE.test(words);
  if (OTHER_GAMES.test(words) && !hasBoth) throw new BadRow('a range, minigolf, pitch-and-putt or the like');
}

export function decimal(value: unknown, what: string): number | null {
  const number = readDecimal(cleanText(value) ?? '');
  if (Number.isNaN(number)) throw new BadRow(`${what} is not a number`, String(value));
  return number;
}

/** Decimal degrees: signed, with a compass letter ("3.84° W"), or negative as accounts have it ("(3.84)", "3.84-"). */
function degrees(value: unknown, what: string, [positive, negative]: 'NS' | 'EW'): number | null {
  const signed = cleanText(value)
    ?.replace(/ ?°/, '')
    .replace(new RegExp(`^([\\d.,]+) ?${positive}$`, 'i'), '$1')
    .replace(new RegExp(`^([\\d.,]+) ?[-${negative}]$|^\\(([\\d.,]+)\\)$`, 'i'), '-$1$2');
  return decimal(signed, what);
}

export function position(latitude: unknown, longitude: unknown): { lat: number | null; lng: number | null } {
  const [lat, lng] = [degrees(latitude, 'the latitude', 'NS'), degrees(longitude, 'the longitude', 'EW')];
  // Exports put 0, 0 for a position that they lack.
  if (!lat && !lng) return { lat: null, lng: null };
  if (lat === null || lng === null) throw new BadRow('only one of latitude and longitude');
  if (Math.abs(lat) > 90 || Math.abs(lng) > 180) throw new BadRow('a position that is not on Earth', `${lat}, ${lng}`);
  return { lat, lng };
}

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const plain = (name: string): string => wordsOf(name).join('');
/** Codes that were withdrawn still have names, so only those that stand for themselves count. */
const CODES = LETTERS.flatMap((first) => LETTERS.map((second) => first + second)).filter(
  (code) => countryName(code) !== code && new Intl.Locale(`und-${code}`).region === code,
);
const CODES_BY_NAME = new Map([
  ...CODES.flatMap((code): [string, string][] => [
    [plain(countryName(code)), code],
    [plain(code), code],
  ]),
  ...['uk', 'england', 'scotland', 'wales', 'northernireland'].map((name): [string, string] => [name, 'GB']),
  ['usa', 'US'],
]);

/** From a two-letter code or an English name. */
export function countryCode(value: unknown): string {
  const text = cleanText(value);
  if (!text) throw new BadRow('no country');
  const code = CODES_BY_NAME.get(plain(text));
  if (!code) throw new BadRow('a country that is not known; use a code such as GB', text);
  return code;
}
