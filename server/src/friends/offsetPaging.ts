/** Paging for short lists that are ranked as they are read, and so have no stored key to continue from. */
import { PAGE_SIZE } from '@golf/core/limits';
import type { Page } from '@golf/core/schemas/common';
import { z } from 'zod';
import { pageOf, readCursor } from '../http/paging';

const offsetKey = z.tuple([z.coerce.number().int().min(0).max(1_000_000)]);

export function readOffset(cursor: string | undefined): number {
  return readCursor(cursor, offsetKey)?.[0] ?? 0;
}

/** `rows` start at `offset`. */
export function offsetPage<Row>(rows: Row[], offset: number): Page<Row> {
  return pageOf(rows, () => [offset + PAGE_SIZE]);
}
