import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { packageFile } from '../packageFiles';

/** A folder that lasts as long as the test. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'golf-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The built command in a process of its own, which ends with the test. `npm run build` makes it. */
export function startCommand(args: string[], settings: Record<string, string> = {}) {
  const env = { PORT: '0', DATA_DIR: ':memory:', RATE_LIMIT_PER_MINUTE: '10000000', ...settings };
  const child = spawn(process.execPath, [packageFile('dist/server/cli.js'), ...args], { env });
  const printed = { out: '', err: '' };
  child.stdout.on('data', (data) => (printed.out += data));
  child.stderr.on('data', (data) => (printed.err += data));
  const ended = once(child, 'close').then(([code]) => ({ code, ...printed }));
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), ended);
  onTestFinished(async () => void (await stop('SIGKILL')));
  return { child, printed, ended, stop };
}

export const runCommand = (args: string[], settings?: Record<string, string>) => startCommand(args, settings).ended;

/** The command as a server, once it listens. */
export async function serveCommand(settings: Record<string, string> = {}, args: string[] = []) {
  const command = startCommand(args, settings);
  const url = await new Promise<string>((resolve, reject) => {
    command.child.stdout.on('data', () =>
      /(?:is at|listening on) (http:[/\w.:]+\d)/.exec(command.printed.out)?.slice(1).forEach(resolve),
    );
    void command.ended.then(({ err }) => reject(new Error(`The server stopped: ${err}`)));
  });
  return { ...command, url };
}
