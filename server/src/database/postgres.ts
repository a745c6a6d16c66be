import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { OperatorError } from '../operatorError';
import type { Database } from './database';

const POOL_SIZE = 16;
const CONNECT_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 5 * 60_000;
/** The defaults suit spinning disks and long reports: they scan whole tables and compile queries that take 10 ms. */
const PLANNER_SETTINGS = '-c jit=off -c random_page_cost=1.1';

export function connectionOptions(connectionString: string): pg.ClientConfig {
  return { connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, keepAlive: true };
}

export async function connectPostgres(url: string): Promise<Database> {
  const pool = new pg.Pool({
    ...connectionOptions(url),
    options: PLANNER_SETTINGS,
    max: POOL_SIZE,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
  });
  const overClient = new WeakMap<pg.PoolClient, NodePgDatabase>();

  // A dropped connection fails its own query and leaves the pool. With no listener it would end the process too.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => {
    client.on('error', () => undefined);
    overClient.set(client, drizzle({ client, casing: 'snake_case' }));
  });

  async function onOneConnection<Result>(work: (db: NodePgDatabase) => Promise<Result>): Promise<Result> {
    const client = await pool.connect();
    return work(overClient.get(client)!).finally(() => client.release());
  }

  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`Cannot use the PostgreSQL at DATABASE_URL: ${message || code}`);
  }

  const db = drizzle({ client: pool, casing: 'snake_case' });
  // Drizzle's own never gives a connection back when BEGIN fails, so each restart of PostgreSQL could shrink the pool.
  db.transaction = (work, options) => onOneConnection((own) => own.transaction(work, options));

  return {
    db,
    // Servers that start together take turns, so the first migrates and the rest find nothing to do.
    migrate: (migrationsFolder) =>
      onOneConnection(async (own) => {
        await own.execute(`select pg_advisory_lock(hashtext('migrations'))`);
        await migrate(own, { migrationsFolder }).finally(() => own.execute('select pg_advisory_unlock_all()'));
      }),
    close: () => pool.end(),
  };
}
