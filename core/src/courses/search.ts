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
  'the at of and de golf club golfclub course links country resort municipal real gc cc g c no number'.split(' '),
);
const SHORTEST_WORD_WITH_A_TYPO = 4;
const LONGEST_WORD_WITH_A_TYPO = 24;
const MOST_WORDS = 10;

/** The words of a name, free of case, accents and punctuation. */
export function wordsOf(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’`´]/g, '')
    .replace(/[ßæœøłđðþı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .normalize('NFC')
    .split(/[^\p{L}\p{M}\p{N}]+/u)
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

interface WordTest {
  passes: (entry: Searchable) => boolean;
  /** An entry that passes holds at least one of these. */
  clues: string[];
  /** And every entry that holds one passes. */
  cluesSuffice: boolean;
}

/** Marks off an area's words, so that the start of one is not taken for the start of a name's. */
const asArea = (words: string): string => words.replaceAll(' ', '|');

function exactly(word: string): WordTest {
  // The 1 of "No. 1" is not the start of "No. 10".
  const start = /^\d+$/.test(word) ? ` ${word} ` : ` ${word}`;
  const whole = ` ${shortForm(word)} `;
  return {
    passes: ({ text, area }) => text.includes(start) || text.includes(whole) || area.includes(whole),
    clues: [start, asArea(whole), ...(whole.startsWith(start) ? [] : [whole])],
    cluesSuffice: true,
  };
}

function nearly(word: string): WordTest {
  const exact = exactly(word);
  if (word.length < SHORTEST_WORD_WITH_A_TYPO || word.length > LONGEST_WORD_WITH_A_TYPO) return exact;
  const pattern = withOneTypo(word);
  // One typo leaves a half of the word whole, unless it swaps the two letters where the halves meet.
  const [front, back] = [word.slice(0, word.length >> 1), word.slice(word.length >> 1)];
  return {
    passes: (entry) => pattern.test(entry.text) || exact.passes(entry),
    clues: [` ${front}`, back, `${front.at(-1)}${back.slice(1)}`, ...exact.clues],
    cluesSuffice: false,
  };
}

/** Gives the entries that hold any of the clues, in order. */
export type Shortlist<Entry> = (clues: string[]) => readonly Entry[];

/** Lays many entries out in one string, which is many times quicker to scan than they are one by one. */
export function shortlistOf<Entry extends Searchable>(entries: readonly Entry[]): Shortlist<Entry> {
  const lines = entries.map(({ text, area }) => text + asArea(area));
  const all = lines.join('');
  let length = 0;
  const ends = Uint32Array.from(lines, (line) => (length += line.length));
  return (clues) => {
    const holdsClue = new Uint8Array(entries.length);
    for (const clue of clues) {
      let line = 0;
      for (let at = all.indexOf(clue); at >= 0 && line < ends.length; at = all.indexOf(clue, ends[line++])) {
        while (line < ends.length && ends[line]! <= at) line++;
        holdsClue[line] = 1;
      }
    }
    return entries.filter((_, at) => holdsClue[at]);
  };
}

/**
 * The entries that hold every word of the query in any order, in the order given. Only if there are none does it
 * overlook common words such as "golf club", and only if there are still none, a typo in each word.
 */
export function search<Entry extends Searchable>(entries: readonly Entry[] | Shortlist<Entry>, query: string): Entry[] {
  // The word that rules out the most comes first.
  const all = wordsOf(query)
    .slice(0, MOST_WORDS)
    .sort((a, b) => b.length - a.length);
  const telling = all.filter((word) => !COMMON_WORDS.has(word));
  const common = all.filter((word) => COMMON_WORDS.has(word));
  const shortlist = typeof entries === 'function' ? entries : shortlistOf(entries);
  for (const tests of [[...telling, ...common].map(exactly), telling.map(exactly), telling.map(nearly)]) {
    if (!tests[0]) break;
    const remaining = tests[0].cluesSuffice ? tests.slice(1) : tests;
    const found = shortlist(tests[0].clues).filter((entry) => remaining.every(({ passes }) => passes(entry)));
    if (found.length > 0) return found;
  }
  return [];
}
