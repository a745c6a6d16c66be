import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** The PostgreSQL cluster that tests may create databases on. Without one they run on PGlite. */
export const clusterUrl = process.env.TEST_DATABASE_URL;

async function onCluster(statement) {
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The settings of an empty database, and a way to drop it. */
export async function emptyDatabase(): Promise<{ settings: Record<string, string>; drop: () => Promise<void> }> {
  if (!clusterUrl) return { settings: { DATA_DIR: ':memory:' }, drop: async () => {} };
  const name = `golf_test_${randomUUID().replaceAll('-', '')}`;
  await onCluster(`create database ${name}`);
  return {
    settings: { DATA_DIR: ':memory:', DATABASE_URL: new URL(name, clusterUrl).href },
    drop: () => onCluster(`drop database ${name} with (force)`),
  };
}
