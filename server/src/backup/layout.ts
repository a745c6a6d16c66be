import { sql } from 'drizzle-orm';
import { mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { rowsOf, type Db } from '../database/database';

/**
 * A backup is a gzipped tar of these folders. It carries the migrations that made its tables, so a later release
 * loads the rows as they were and then migrates them.
 */
export const FOLDERS = { migrations: 'migrations', tables: 'tables', media: 'media' };
export const ROWS_PER_BATCH = 2000;

/** A table's rows are in this file, one JSON object a line. */
export const tableFile = (folder: string, table: string): string => join(folder, FOLDERS.tables, `${table}.jsonl`);

export async function tableNames(db: Db): Promise<string[]> {
  const rows = await rowsOf<{ name: string }>(
    db,
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  return rows.map(({ name }) => name);
}

export async function inScratchFolder<Result>(
  parent: string,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(join(parent, '.golf-backup-'));
  return work(folder).finally(() => rm(folder, { recursive: true, force: true }));
}
