import { closeSync, fsyncSync, openSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** Waits until a file, or a folder's list of names, is on the disk. */
export function syncToDisk(path: string): void {
  // Windows cannot sync a folder, and syncs a file only through a handle that may write.
  const isFolder = statSync(path).isDirectory();
  if (isFolder && process.platform === 'win32') return;
  const handle = openSync(path, isFolder ? 'r' : 'r+');
  try {
    fsyncSync(handle);
  } finally {
    closeSync(handle);
  }
}

export function syncTreeToDisk(folder: string): void {
  for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' })) syncToDisk(join(folder, name));
  syncToDisk(folder);
}
