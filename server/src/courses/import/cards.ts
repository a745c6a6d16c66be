/** Turns the cards that sources give, gaps and all, into tees. */
import { UNNAMED_TEE } from '@golf/core/courses/teeDraft';
import { teeSetChange, type TeeSet } from '@golf/core/schemas/course';
import { sum } from '@golf/core/scoring/arithmetic';
import type { CardRecord, HoleFigures } from './record';

type Tee = Omit<TeeSet, 'id'>;

const SUM_OF_STROKE_INDEXES = (18 * 19) / 2;

const isComplete = (figures: HoleFigures): figures is number[] => figures.length > 0 && !figures.includes(null);
const agree = (a: HoleFigures, b: HoleFigures): boolean =>
  a.every((value, at) => value === null || (b[at] ?? value) === value);

function filledFrom(first: HoleFigures, second: HoleFigures): HoleFigures {
  return first.length === 0 ? second : first.map((value, at) => value ?? second[at] ?? null);
}

/** The first card, with its gaps filled from the second. */
export function mergeCards(first: CardRecord, second: CardRecord): CardRecord {
  return {
    name: first.name,
    pars: filledFrom(first.pars, second.pars),
    totalPar: first.totalPar ?? second.totalPar,
    strokeIndex: filledFrom(first.strokeIndex, agree(first.strokeIndex, second.strokeIndex) ? second.strokeIndex : []),
    yardages: filledFrom(first.yardages, second.yardages),
    rating: first.rating ?? second.rating,
    slope: first.slope ?? second.slope,
  };
}

export const isSameTee = (a: CardRecord, b: CardRecord): boolean => a.name?.toLowerCase() === b.name?.toLowerCase();

/** Rows of one name and place whose pars differ are the nines of a larger club, and stay separate tees. */
function isSameCard(a: CardRecord, b: CardRecord): boolean {
  return isSameTee(a, b) && (a.name !== null || (agree(a.pars, b.pars) && agree([a.totalPar], [b.totalPar])));
}

/** One missing figure follows from the total of them all. */
function withLastGapFilled(figures: HoleFigures, total: number | null, least: number, most: number): HoleFigures {
  const known = figures.filter((value) => value !== null);
  const missing = total === null || known.length !== figures.length - 1 ? NaN : total - sum(known);
  return missing >= least && missing <= most ? figures.map((value) => value ?? missing) : figures;
}

function completed(card: CardRecord): CardRecord {
  if (card.name !== null) return card;
  const holes = !card.pars.slice(9).some(Boolean) && card.totalPar !== null && card.totalPar < 18 * 3 ? 9 : 18;
  return {
    ...card,
    pars: withLastGapFilled(card.pars.slice(0, holes), card.totalPar, 3, 6),
    strokeIndex: withLastGapFilled(
      card.strokeIndex.slice(0, holes),
      holes === 18 ? SUM_OF_STROKE_INDEXES : null,
      1,
      18,
    ),
  };
}

interface CourseCards {
  tees: Tee[];
  /** What is known of a course that has no whole card. */
  knownPars: HoleFigures | null;
  /** Named tees that cannot be played from yet, and why. */
  unusable: { tee: string; reason: string }[];
}

/** `gapFillers` come from rows that their source has withdrawn. They complete a card, but never start one. */
export function teesFrom(given: CardRecord[], gapFillers: CardRecord[]): CourseCards {
  const merged: CardRecord[] = [];
  for (const card of [...given, ...gapFillers]) {
    const at = merged.findIndex((other) => isSameCard(other, card));
    if (at >= 0) merged[at] = mergeCards(merged[at]!, card);
    else if (given.includes(card)) merged.push(card);
  }
  const cards = merged.map(completed);
  const wholePars = [
    ...new Map(cards.filter(({ pars }) => isComplete(pars)).map(({ pars }) => [pars.join(), pars])).values(),
  ];

  const result: CourseCards = { tees: [], knownPars: null, unusable: [] };
  let unnamed = 0;
  for (const { name, rating, slope, strokeIndex, yardages, ...card } of cards) {
    const pars = card.pars.length === 0 && wholePars.length === 1 ? wholePars[0]! : card.pars;
    if (!isComplete(pars)) {
      if (name)
        result.unusable.push({ tee: name, reason: 'no pars, and the course has no one card to take them from' });
      continue;
    }
    const isSound = isComplete(strokeIndex) && new Set(strokeIndex).size === strokeIndex.length;
    const { data, error } = teeSetChange.safeParse({
      name: name ?? (++unnamed > 1 ? `${UNNAMED_TEE} ${unnamed}` : UNNAMED_TEE),
      pars,
      rating,
      slope,
      strokeIndex: isSound || (name && strokeIndex.length > 0) ? strokeIndex : null,
      yardages: isComplete(yardages) ? yardages : null,
    });
    if (data) result.tees.push(data);
    else result.unusable.push({ tee: name ?? UNNAMED_TEE, reason: error.issues[0]!.message });
  }
  // A tee that a file calls by the unnamed card's name takes its place.
  result.tees = [...new Map(result.tees.map((tee) => [tee.name.toLowerCase(), tee])).values()];
  if (result.tees.length === 0) result.knownPars = cards.find(({ pars }) => pars.some(Boolean))?.pars ?? null;
  return result;
}
