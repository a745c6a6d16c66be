import { parseHandicap, type HandicapKind } from '@golf/core/handicap/handicapText';
import { z } from 'zod';

/** A form's schema for what is typed in a `HandicapField`. A blank is null. */
export function typedHandicap(kind: HandicapKind): z.ZodType<number | null, string> {
  return z.string().transform((typed, context) => {
    const { value, problem } = parseHandicap(typed, kind);
    if (problem) context.addIssue(problem);
    return value;
  });
}
