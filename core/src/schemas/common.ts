import { z } from 'zod';

export const id = z.guid('Must be a UUID').toLowerCase();

const inSupportedYears = (value: string): boolean => value >= '1900' && value < '2200';
const YEAR_RANGE = 'Must be between the years 1900 and 2199';

export const date = z.iso.date('Must be a date such as 2027-05-01').refine(inSupportedYears, YEAR_RANGE);
/** One with an offset is turned to UTC, since PostgreSQL takes fewer offsets than ISO 8601 does. */
export const instant = z.iso
  .datetime({ offset: true, error: 'Must be an instant such as 2027-05-01T08:10:00Z' })
  .overwrite((value) => (value.endsWith('Z') ? value : (new Date(value).toJSON() ?? value)))
  .refine(inSupportedYears, YEAR_RANGE);

/** Trimmed text that PostgreSQL can store, which rules out NUL and half of a surrogate pair. */
export function text(min: number, max: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(min, min === 1 ? 'Must not be empty' : `Must be at least ${min} characters`)
    .max(max, `Must be at most ${max} characters`)
    .refine((value) => !/[\0\p{Surrogate}]/u.test(value), 'Holds a character that cannot be stored');
}

export function wholeNumber(min: number, max: number): z.ZodInt {
  const error = `Must be a whole number from ${min} to ${max}`;
  return z.int(error).min(min, error).max(max, error);
}

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

export const country = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, 'Must be a two-letter country code such as GB');

export const visibility = z.enum(['private', 'friends', 'public']);
export type Visibility = z.infer<typeof visibility>;

const INDEX_RANGE = 'Must be a handicap index from +10.0 to 54.0';
/** A plus handicap is negative. */
export const handicapIndex = z.number(INDEX_RANGE).min(-10, INDEX_RANGE).max(54, INDEX_RANGE);

export const idParams = z.object({ id });
export const pageQuery = z.object({ cursor: text(1, 200).optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function page<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** The body of a 204 reply. */
export const nothing = z.undefined();

export const errorReply = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    field: z.string().optional().describe('The dotted path of the input at fault'),
  }),
});
export type ErrorReply = z.infer<typeof errorReply>;
