import { sql } from 'drizzle-orm';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createApp } from '../app';
import { readConfig, type Config } from '../config';
import { rowsOf, sqlState } from '../database/database';
import { openDatabase } from '../database/open';
import { seedDemo } from '../demo/seedDemo';
import { media } from '../media/tables';
import { mediaStorage } from '../media/store';
import { scratchFolder } from '../testing/command';
import { clusterUrl, emptyDatabase } from '../testing/database';
import { startS3, weedPath } from '../testing/media/s3';
import { backUp } from './backup';
import { tableNames } from './layout';
import { restore } from './restore';

const embedded = () => readConfig({ DATA_DIR: scratchFolder(), RATE_LIMIT_PER_MINUTE: '100000' });

/** PostgreSQL and S3 where the test run has them, and otherwise another folder. */
async function grownUp() {
  const { settings, drop } = await emptyDatabase();
  onTestFinished(drop);
  const s3 = clusterUrl && weedPath ? await startS3() : undefined;
  onTestFinished(() => s3?.stop());
  return readConfig({ ...settings, ...s3?.settings, DATA_DIR: scratchFolder() });
}

/** Every row and every media file's bytes. */
async function contents(config: Config) {
  const [{ db, close }, storage] = [await openDatabase(config), await mediaStorage(config)];
  const all: Record<string, string[]> = {};
  for (const table of await tableNames(db)) {
    all[table] = (await rowsOf(db, sql`select * from ${sql.identifier(table)}`))
      .map((row) =>
        JSON.stringify(row, (key, value) => (value && /_at$|_until$/.test(key) ? Date.parse(value) : value)),
      )
      .sort();
  }
  for (const { storageKey } of await db.select().from(media)) {
    all[storageKey] = [Buffer.concat(await (await storage.store.read(storageKey))!.toArray()).toString('base64')];
  }
  const lockedEdit = await db.execute(sql`update hole_scores set strokes = 1`).catch(sqlState);
  await Promise.all([close(), storage.close()]);
  return { all, lockedEdit };
}

test('a backup moves an embedded install elsewhere and back, with nothing changed', { timeout: 600_000 }, async () => {
  const [home, away, homeAgain, files] = [embedded(), await grownUp(), embedded(), scratchFolder()];
  const app = await createApp(home);
  await seedDemo(app);
  await expect(backUp(home, join(files, 'busy.tgz'))).rejects.toThrow('in use by another process');
  await app.close();
  const original = await contents(home);
  expect([original.all.hole_scores.length > 500, original.all.media.length > 0, original.lockedEdit]).toEqual([
    true,
    true,
    'GL001',
  ]);

  const [first, second, torn] = ['first.tgz', 'second.tgz', 'torn.tgz'].map((name) => join(files, name));
  await backUp(home, first);
  await expect(backUp(home, first)).rejects.toThrow('already exists');
  writeFileSync(torn, readFileSync(first).subarray(0, -2000));
  await expect(restore(away, torn)).rejects.toThrow('not a whole backup');
  await restore(away, first);
  expect(await contents(away)).toEqual(original);
  await expect(restore(away, first)).rejects.toThrow('already in use');

  await backUp(away, second);
  await restore(homeAgain, second);
  expect(await contents(homeAgain)).toEqual(original);
});
