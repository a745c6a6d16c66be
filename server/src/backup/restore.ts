import { counted } from '@golf/core/scoring/format';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { createReadStream } from 'node:fs';
import { mkdir, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { extract } from 'tar';
import { IN_MEMORY, type Config } from '../config';
import { rowsOf, type Db } from '../database/database';
import { connectDatabase, MIGRATIONS } from '../database/open';
import { mediaStorage } from '../media/store';
import { OperatorError } from '../operatorError';
import { FOLDERS, inScratchFolder, ROWS_PER_BATCH, tableFile, tableNames } from './layout';

const countMigrations = (migrationsFolder: string): number => readMigrationFiles({ migrationsFolder }).length;

/** Unpacks a backup, and returns how many migrations its tables had been through. */
function unpack(file: string, folder: string): number {
  try {
    extract({ file, cwd: folder, sync: true, strict: true, preserveOwner: false });
    return countMigrations(join(folder, FOLDERS.migrations));
  } catch (error) {
    throw new OperatorError(`${file} is not a whole backup: ${(error as Error).message}`);
  }
}

async function checkUnused(db: Db, migrations: number): Promise<void> {
  if ((await tableNames(db)).length === 0) return;
  const [inUse] = await rowsOf(
    db,
    sql`select 1 where exists (select from users) or (select count(*) from drizzle.__drizzle_migrations) > ${migrations}`,
  );
  if (inUse)
    throw new OperatorError(
      'This database is already in use. Restore into a new DATA_DIR or an empty PostgreSQL database.',
    );
}

async function loadTable(tx: Db, folder: string, table: string): Promise<void> {
  const name = sql.identifier(table);
  const columns = await rowsOf<{ name: string }>(
    tx,
    sql`select column_name as name from information_schema.columns
        where table_schema = 'public' and table_name = ${table} and is_generated = 'NEVER'`,
  );
  const list = sql.join(
    columns.map((column) => sql.identifier(column.name)),
    sql`, `,
  );
  let batch: string[] = [];
  async function insert(): Promise<void> {
    await tx.execute(sql`insert into ${name} (${list}) overriding system value
      select ${list} from json_populate_recordset(null::${name}, ${`[${batch.join()}]`}::text::json)`);
    batch = [];
  }

  // The triggers that guard a locked round would refuse its own scores.
  await tx.execute(sql`alter table ${name} disable trigger user`);
  await tx.execute(sql`delete from ${name}`);
  for await (const line of createInterface(createReadStream(tableFile(folder, table)))) {
    if (batch.push(line) === ROWS_PER_BATCH) await insert();
  }
  await insert();
  await tx.execute(sql`alter table ${name} enable trigger user`);
  for (const column of columns) {
    const sequence = sql`pg_get_serial_sequence(quote_ident(${table}), ${column.name})`;
    const [counted] = await rowsOf(tx, sql`select 1 where ${sequence} is not null`);
    if (counted) await tx.execute(sql`select setval(${sequence}, max(${sql.identifier(column.name)})) from ${name}`);
  }
}

/** The foreign keys come off while the rows go in, in any order, and check them all as they go back on. */
async function loadTables(tx: Db, folder: string): Promise<void> {
  const keys = await rowsOf<{ remove: string; add: string }>(
    tx,
    sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
          format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
        from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`,
  );
  for (const { remove } of keys) await tx.execute(sql.raw(remove));
  for (const table of await tableNames(tx)) await loadTable(tx, folder, table);
  for (const { add } of keys) await tx.execute(sql.raw(add));
}

async function loadMedia(config: Config, folder: string): Promise<number> {
  const { store, close } = await mediaStorage(config);
  const keys = await readdir(folder);
  try {
    for (const key of keys) await store.write(key, createReadStream(join(folder, key)));
  } finally {
    await close();
  }
  return keys.length;
}

/** Loads a backup. The rows go in last and in one transaction, so a failed restore can be run again. */
export async function restore(config: Config, file: string): Promise<string> {
  if (config.DATA_DIR === IN_MEMORY) throw new OperatorError('A restore needs a DATA_DIR on disk');
  await mkdir(config.DATA_DIR, { recursive: true, mode: 0o700 });
  return inScratchFolder(config.DATA_DIR, async (folder) => {
    const migrations = unpack(file, folder);
    if (migrations > countMigrations(MIGRATIONS)) throw new OperatorError(`${file} is from a later release than this`);

    const { db, migrate, close } = await connectDatabase(config);
    try {
      await checkUnused(db, migrations);
      await migrate(join(folder, FOLDERS.migrations));
      const files = await loadMedia(config, join(folder, FOLDERS.media));
      await db.transaction((tx) => loadTables(tx, folder));
      await migrate(MIGRATIONS);
      await db.execute(sql`analyze`);
      return `Restored the database and ${counted(files, 'media file')}.`;
    } finally {
      await close();
    }
  });
}
