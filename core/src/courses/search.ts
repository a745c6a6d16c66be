/** Letters that are not an accent on a plain one, so Unicode does not take them apart. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};
const SHORT_FORMS = new Map([
  ['saint', 'st'],
  ['mount', 'mt'],
  ['fort', 'ft'],
]);

/** Words that most courses have in their names, and that golfers leave out or get wrong. */
const COMMON_WORDS = new Set(
  'the at of and de golf club golfclub course links country resort gc cc g c no number'.split(' '),
);
const SHORTEST_WORD_WITH_A_TYPO = 4;
const LONGEST_WORD_WITH_A_TYPO = 24;
const MOST_WORDS = 10;

/** The words of a name, free of case, accents and punctuation. */
export function wordsOf(text: string): string[] {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’`´]/g, '')
    .replace(/[ßæœøłđðþı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
}

const shortForm = (word: string): string => SHORT_FORMS.get(word) ?? word;

/** A name's words in one spelling, so that "Saint" and "St" compare equal. */
export function standardWords(name: string): string[] {
  return wordsOf(name).map(shortForm);
}

/** The words that tell a course from others. A name of only common words keeps them all. */
export function tellingWords(name: string): string[] {
  const words = standardWords(name);
  const telling = words.filter((word) => !COMMON_WORDS.has(word));
  return telling.length > 0 ? telling : words;
}

/** Each word after a space, in its full and its short form. */
export function searchText(...parts: (string | null | undefined)[]): string {
  const words = wordsOf(parts.join(' '));
  return ` ${[...new Set([...words, ...words.map(shortForm)])].join(' ')} `;
}

export interface Searchable {
  /** The `searchText` of its name and town, whose words match from their first letters. */
  text: string;
  /** That of its region and country. Only whole words match, or "cal" would find all of California. */
  area: string;
}

/** Matches the start of a word with one letter missing, added, changed, or swapped with the next. */
function withOneTypo(word: string): RegExp {
  const letters = [...word];
  const forms = letters.flatMap((letter, at) => {
    const before = letters.slice(0, at).join('');
    const [next = '', ...rest] = letters.slice(at + 1);
    const after = rest.join('');
    return [`${before}.?${next}${after}`, `${before}.${letter}${next}${after}`, `${before}${next}${letter}${after}`];
  });
  return new RegExp(` (?:${forms.join('|')})`, 'u');
}

type Test = (entry: Searchable) => boolean;

function exactly(word: string): Test {
  // The 1 of "No. 1" is not the start of "No. 10".
  const start = /^\d+$/.test(word) ? ` ${word} ` : ` ${word}`;
  const whole = ` ${shortForm(word)} `;
  return ({ text, area }) => text.includes(start) || text.includes(whole) || area.includes(whole);
}

function nearly(word: string): Test {
  if (word.length < SHORTEST_WORD_WITH_A_TYPO || word.length > LONGEST_WORD_WITH_A_TYPO) return exactly(word);
  const [isExact, pattern] = [exactly(word), withOneTypo(word)];
  return (entry) => pattern.test(entry.text) || isExact(entry);
}

/**
 * The entries that hold every word of the query in any order, in the order given. Only if there are none does it
 * overlook common words such as "golf club", and only if there are still none, a typo in each word.
 */
export function search<Entry extends Searchable>(entries: readonly Entry[], query: string): Entry[] {
  const words = wordsOf(query).slice(0, MOST_WORDS);
  if (words.length === 0) return query.trim() ? [] : [...entries];
  const telling = words.filter((word) => !COMMON_WORDS.has(word));
  const readings =
    telling.length > 0 ? [words.map(exactly), telling.map(exactly), telling.map(nearly)] : [words.map(exactly)];
  for (const tests of readings) {
    const found = entries.filter((entry) => tests.every((test) => test(entry)));
    if (found.length > 0) return found;
  }
  return [];
}
