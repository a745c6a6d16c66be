import { createApp } from '../app';
import { readConfig } from '../config';
import { emptyDatabase } from './database';
import { signUp } from './golfer';

/** The real server on a free port and an empty database. `settings` are environment variables. */
export async function startServer(settings: Record<string, string> = {}) {
  const database = await emptyDatabase();
  const config = readConfig({
    ...database.settings,
    RATE_LIMIT_PER_MINUTE: '10000000',
    LOG_LEVEL: 'error',
    ...settings,
  });
  const app = await createApp(config);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    app,
    url,
    db: app.db,
    signUp: (name: string) => signUp(url, name),
    async close() {
      await app.close();
      await database.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
