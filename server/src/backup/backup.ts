import { counted } from '@golf/core/scoring/format';
import { sql } from 'drizzle-orm';
import { createWriteStream, existsSync } from 'node:fs';
import { cp, mkdir, rename } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { create } from 'tar';
import type { Config } from '../config';
import { rowsOf, type Db } from '../database/database';
import { syncToDisk } from '../database/diskSync';
import { MIGRATIONS, openDatabase } from '../database/open';
import { mediaStorage } from '../media/store';
import { OperatorError } from '../operatorError';
import { FOLDERS, inScratchFolder, ROWS_PER_BATCH, tableFile, tableNames } from './layout';

const OWNER_ONLY = 0o600;

async function* linesOf(tx: Db, table: string): AsyncGenerator<string> {
  await tx.execute(
    sql`declare batch cursor for select to_json(whole_row)::text as line from ${sql.identifier(table)} whole_row`,
  );
  for (;;) {
    const rows = await rowsOf<{ line: string }>(tx, sql.raw(`fetch ${ROWS_PER_BATCH} from batch`));
    if (rows.length === 0) break;
    yield rows.map(({ line }) => `${line}\n`).join('');
  }
  await tx.execute(sql`close batch`);
}

/** Every table as of one instant, also while servers go on writing. */
async function dumpTables(config: Config, folder: string): Promise<void> {
  const { db, close } = await openDatabase(config);
  const dump = async (tx: Db): Promise<void> => {
    for (const table of await tableNames(tx))
      await pipeline(linesOf(tx, table), createWriteStream(tableFile(folder, table)));
  };
  await db.transaction(dump, { isolationLevel: 'repeatable read', accessMode: 'read only' }).finally(close);
}

/** Files are stored before their rows, so copying them after the tables misses only what was deleted meanwhile. */
async function copyMedia(config: Config, folder: string): Promise<number> {
  const { store, close } = await mediaStorage(config);
  let count = 0;
  try {
    for await (const key of store.list()) {
      const content = await store.read(key);
      if (!content) continue;
      await pipeline(content, createWriteStream(join(folder, FOLDERS.media, key)));
      count++;
    }
  } finally {
    await close();
  }
  return count;
}

/** Writes the database and media to a file, which appears whole or not at all. Returns a line to print. */
export async function backUp(config: Config, file: string): Promise<string> {
  if (existsSync(file)) throw new OperatorError(`${file} already exists`);
  if (!existsSync(dirname(file))) throw new OperatorError(`There is no folder ${dirname(file)}`);
  if (!config.DATABASE_URL && !existsSync(join(config.DATA_DIR, 'database'))) {
    throw new OperatorError(`There is no database in ${config.DATA_DIR}. Set DATA_DIR or DATABASE_URL.`);
  }
  return inScratchFolder(dirname(file), async (folder) => {
    for (const name of Object.values(FOLDERS)) await mkdir(join(folder, name));
    await cp(MIGRATIONS, join(folder, FOLDERS.migrations), {
      recursive: true,
      filter: (path) => !path.endsWith('_snapshot.json'),
    });
    await dumpTables(config, folder);
    const files = await copyMedia(config, folder);

    const unfinished = join(folder, 'archive');
    await create(
      { file: unfinished, cwd: folder, gzip: true, portable: true, mode: OWNER_ONLY },
      Object.values(FOLDERS),
    );
    syncToDisk(unfinished);
    await rename(unfinished, file);
    return `Wrote ${file}: the database and ${counted(files, 'media file')}.`;
  });
}
