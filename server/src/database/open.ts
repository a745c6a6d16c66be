import type { Config } from '../config';
import { packageFile } from '../packageFiles';
import type { Database } from './database';

export const MIGRATIONS = packageFile('server/migrations');

/** The database as it stands. Only the driver in use is loaded. */
export async function connectDatabase(config: Config): Promise<Database> {
  return config.DATABASE_URL
    ? (await import('./postgres')).connectPostgres(config.DATABASE_URL)
    : (await import('./embedded')).openEmbedded(config.DATA_DIR);
}

/** The database, brought up to this release's tables. */
export async function openDatabase(config: Config): Promise<Database> {
  const database = await connectDatabase(config);
  try {
    await database.migrate(MIGRATIONS);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
