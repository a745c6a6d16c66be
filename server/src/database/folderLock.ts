import { hash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, readdirSync, realpathSync, rmSync, symlinkSync } from 'node:fs';
import { connect, createServer, type Server } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { OperatorError } from '../operatorError';

const OWNER_ONLY = 0o700;
const PREFIX = 'lock-';

async function isHeld(path: string): Promise<boolean> {
  const socket = connect(path);
  const failure = await once(socket, 'connect').then(
    () => null,
    ({ code }: NodeJS.ErrnoException) => code,
  );
  socket.destroy();
  return failure !== 'ECONNREFUSED' && failure !== 'ENOENT';
}

/** Each process listens under its own name before it looks for others, so two that start together cannot both win. */
async function claimBySocket(server: Server, folder: string): Promise<boolean> {
  const own = PREFIX + randomBytes(6).toString('hex');
  // A socket's path may be only about a hundred bytes long.
  const shortcut = join(tmpdir(), `golf-${own}`);
  symlinkSync(folder, shortcut);
  try {
    await once(server.listen(join(shortcut, own)), 'listening');
    server.on('close', () => rmSync(join(folder, own), { force: true }));
    for (const other of readdirSync(folder).filter((name) => name.startsWith(PREFIX) && name !== own)) {
      if (await isHeld(join(shortcut, other))) return false;
      rmSync(join(folder, other), { force: true });
    }
    return true;
  } finally {
    rmSync(shortcut);
  }
}

function claimByPipe(server: Server, folder: string): Promise<boolean> {
  return once(server.listen(`\\\\.\\pipe\\golf-${hash('sha256', folder.toLowerCase())}`), 'listening').then(
    () => true,
    () => false,
  );
}

/**
 * Makes the folder and keeps other processes out of it until the result is called. The lock is a listening socket,
 * which the operating system closes however its process ends, so a restart after a kill takes it over.
 */
export async function lockFolder(folder: string): Promise<() => void> {
  const server = createServer((socket) => socket.destroy()).unref();
  const claim = process.platform === 'win32' ? claimByPipe : claimBySocket;
  try {
    mkdirSync(folder, { recursive: true, mode: OWNER_ONLY });
    if (await claim(server, realpathSync(folder))) return () => void server.close();
  } catch (error) {
    throw new OperatorError(`Cannot write to DATA_DIR: ${(error as Error).message}`);
  }
  await once(server.close(), 'close');
  throw new OperatorError(`${folder} is in use by another process. Stop that server, or set another DATA_DIR.`);
}
