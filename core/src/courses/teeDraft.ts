import { z } from 'zod';
import type { Units } from '../schemas/account';
import { teeSetChange, type CourseDetail, type TeeSet } from '../schemas/course';
import { listed } from '../scoring/format';
import { readDecimal, readFigures, readLengths, toMetres, toYards } from './cardFigures';

/** The name of a tee that nobody named. */
export const UNNAMED_TEE = 'Standard';

/** A tee as it stands in the form. */
export interface TeeDraft {
  name: string;
  holes: 9 | 18;
  /** Always eighteen, so that switching to nine holes and back loses nothing. */
  pars: (number | null)[];
  rating: string;
  slope: string;
  strokeIndex: string;
  yardages: string;
  units: Units;
}

const lengthsText = (yardages: number[] | null | undefined, units: Units): string =>
  (units === 'm' ? yardages?.map(toMetres) : yardages)?.join(' ') ?? '';

/** The form for a tee, or for a new one. That starts with what tees share: the course's pars and stroke indexes. */
export function draftOf(units: Units, course?: CourseDetail, tee?: TeeSet): TeeDraft {
  const model = tee ?? course?.teeSets[0];
  const pars = model?.pars ?? course?.knownPars ?? [];
  return {
    name: tee?.name ?? '',
    holes: (pars.length || course?.holes) === 9 ? 9 : 18,
    pars: Array.from({ length: 18 }, (_, at) => pars[at] ?? null),
    rating: tee?.rating?.toFixed(1) ?? '',
    slope: String(tee?.slope ?? ''),
    strokeIndex: model?.strokeIndex?.join(' ') ?? '',
    yardages: lengthsText(tee?.yardages, units),
    units,
  };
}

function rowProblem(
  text: string,
  figures: number[],
  holes: number,
  isPossible: (figure: number) => boolean,
): string | null {
  if (!text.trim()) return null;
  const odd = figures.findIndex((figure) => !isPossible(figure));
  if (odd >= 0) return `${figures[odd]} cannot be right for hole ${odd + 1}`;
  return figures.length === holes ? null : `Needs ${holes} numbers, or none. There are ${figures.length}.`;
}

/** Turns the form into a tee, or says what is wrong by the form's own field names. */
export function teeDraftSchema(original?: TeeSet): z.ZodType<Omit<TeeSet, 'id'>> {
  return z
    .custom<TeeDraft>()
    .transform((draft, context): z.input<typeof teeSetChange> => {
      const pars = draft.pars.slice(0, draft.holes);
      const blank = pars.flatMap((par, at) => (par === null ? at + 1 : []));
      const strokeIndex = readFigures(draft.strokeIndex);
      const lengths = readLengths(draft.yardages);
      const problems = {
        pars:
          blank.length > 4
            ? `Tap a par for each hole. ${blank.length} are left.`
            : blank.length > 0 && `Tap a par for ${blank.length > 1 ? 'holes' : 'hole'} ${listed(blank)}`,
        strokeIndex: rowProblem(draft.strokeIndex, strokeIndex, draft.holes, (index) => index >= 1 && index <= 18),
        yardages: rowProblem(draft.yardages, lengths, draft.holes, (length) => length >= 20 && length <= 1090),
      };
      for (const [field, message] of Object.entries(problems)) {
        if (message) context.addIssue({ code: 'custom', path: [field], message });
      }

      // Yards to metres and back can move a hole by one, so lengths that were not touched are kept.
      const untouched = original?.yardages && draft.yardages === lengthsText(original.yardages, draft.units);
      const yardages = untouched ? original.yardages : draft.units === 'm' ? lengths.map(toYards) : lengths;
      return {
        name: draft.name.trim() || UNNAMED_TEE,
        pars: pars.filter((par) => par !== null),
        rating: readDecimal(draft.rating),
        slope: readDecimal(draft.slope),
        strokeIndex: strokeIndex.length > 0 ? strokeIndex : null,
        yardages: lengths.length > 0 ? yardages : null,
      };
    })
    .pipe(teeSetChange);
}
