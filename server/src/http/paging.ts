import { PAGE_SIZE } from '@golf/core/limits';
import type { Page } from '@golf/core/schemas/common';
import { z } from 'zod';
import { badInput } from './errors';

/** One more than a page, which shows whether another follows. */
export const PAGE_LIMIT = PAGE_SIZE + 1;

/** Makes a page of rows read with PAGE_LIMIT. `keyOf` gives the sort key of the row that the next page follows. */
export function pageOf<Row>(rows: Row[], keyOf: (row: Row) => (string | number)[]): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const last = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  return { items, nextCursor: last ? keyOf(last).join('_') : null };
}

/** The sort key in a cursor from `pageOf`, as a tuple of strings that `key` checks. */
export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | undefined {
  if (cursor === undefined) return undefined;
  const parsed = key.safeParse(cursor.split('_'));
  if (!parsed.success) throw badInput('cursor', 'Not a cursor from this list');
  return parsed.data;
}

const offsetKey = z.tuple([z.coerce.number().int().min(0).max(1_000_000)]);

/** Where a page starts, in a short list that is ranked as it is read and so has no stored key to continue from. */
export function readOffset(cursor: string | undefined): number {
  return readCursor(cursor, offsetKey)?.[0] ?? 0;
}

/** `rows` start at `offset`. */
export function offsetPage<Row>(rows: Row[], offset: number): Page<Row> {
  return pageOf(rows, () => [offset + PAGE_SIZE]);
}
