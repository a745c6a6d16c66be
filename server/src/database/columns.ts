import type { Visibility } from '@golf/core/schemas/common';
import { sql, type SQL } from 'drizzle-orm';
import { customType, text } from 'drizzle-orm/pg-core';

/** A timestamp that reads and writes the wire's ISO 8601 strings. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const createdAt = () =>
  instant()
    .notNull()
    .default(sql`now()`);
export const visibility = () => text().$type<Visibility>().notNull().default('private');

/** Drizzle drops table names from the columns of a one-table select, but not from those nested one deeper. */
export function asColumn<Value>(condition: SQL<Value>): SQL<Value> {
  return sql<Value>`${condition}`;
}
