import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

const DEBIAN = '/usr/lib/postgresql';

/** The folder of PostgreSQL's server programs, which Debian keeps off the PATH. */
export function postgresPrograms() {
  const debian = existsSync(DEBIAN) ? readdirSync(DEBIAN).map((version) => path.join(DEBIAN, version, 'bin')) : [];
  const folders = [...(process.env.PATH ?? '').split(path.delimiter), ...debian.reverse()];
  return folders.find((folder) => existsSync(path.join(folder, 'initdb')));
}

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = /** @type {import('node:net').AddressInfo} */ (probe.address());
  await once(probe.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivileged() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (/** @type {string} */ flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/** A throwaway cluster on loopback. Unless `durable`, it does not wait for the disk. */
export async function startPostgres({ durable = false } = {}) {
  const folder = mkdtempSync(path.join(tmpdir(), 'golf-postgres-'));
  const user = unprivileged();
  if (user) chownSync(folder, user.uid, user.gid);
  const port = await freePort();
  const settings = `-p ${port} -k ${folder} -c listen_addresses=127.0.0.1 -c max_connections=300 -c fsync=${durable}`;

  /** @type {(program: string, ...args: string[]) => void} */
  const call = (program, ...args) =>
    void execFileSync(path.join(postgresPrograms() ?? '', program), ['-D', 'data', ...args], { cwd: folder, ...user });
  const start = () => call('pg_ctl', 'start', '-l', 'log', '-o', settings);
  const stop = () => call('pg_ctl', 'stop', '-m', 'immediate');

  call('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove() {
      if (existsSync(path.join(folder, 'data/postmaster.pid'))) stop();
      rmSync(folder, { recursive: true });
    },
  };
}

/** The address of a PostgreSQL for tests: TEST_DATABASE_URL, or one that lasts as long as this process, or none. */
export async function providePostgres({ durable = false } = {}) {
  if (process.env.TEST_DATABASE_URL) return process.env.TEST_DATABASE_URL;
  if (!postgresPrograms()) return undefined;
  const cluster = await startPostgres({ durable });
  process.on('exit', cluster.remove);
  return cluster.url;
}
