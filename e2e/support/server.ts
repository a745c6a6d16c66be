import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { emptyDatabase } from '../../server/src/testing/database';
import { signUp } from '../../server/src/testing/golfer';

const main = fileURLToPath(new URL('../../server/src/cli/main.ts', import.meta.url));

/** The real server in a process of its own, on a free port and an empty database, serving dist/web. */
export async function launchServer(settings: Record<string, string> = {}) {
  const database = await emptyDatabase();
  const { PATH, TMPDIR } = process.env;
  const child = spawn(process.execPath, ['--import', 'tsx', main], {
    env: { PATH, TMPDIR, ...database.settings, PORT: '0', RATE_LIMIT_PER_MINUTE: '10000000', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (output) => {
      const port = /http:\/\/(?:localhost|127\.0\.0\.1):(\d+)/.exec(String(output))?.[1];
      if (port) resolve(`http://127.0.0.1:${port}`);
      else if (String(output).startsWith('{')) process.stderr.write(output);
    });
    void exited.then(([code]) => reject(new Error(`The server stopped with code ${code}`)));
  });

  return {
    url,
    signUp: (name: string) => signUp(url, name),
    async close() {
      child.kill();
      await exited;
      await database.drop();
    },
  };
}

export type LaunchedServer = Awaited<ReturnType<typeof launchServer>>;
