import { createWriteStream } from 'node:fs';
import { mkdir, open, opendir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { MediaStore } from './storeTypes';

const UNFINISHED = '.part';

export async function openFolderStore(folder: string): Promise<MediaStore> {
  await mkdir(folder, { recursive: true, mode: 0o700 });

  function pathOf(key: string): string {
    // A restore takes its keys from an archive.
    if (!/^\w[\w.-]*$/.test(key)) throw new Error(`Not a media key: ${key}`);
    return join(folder, key);
  }

  return {
    async *list() {
      for await (const entry of await opendir(folder)) {
        if (entry.isFile() && !entry.name.startsWith('.') && !entry.name.endsWith(UNFINISHED)) yield entry.name;
      }
    },
    async read(key, range) {
      try {
        return (await open(pathOf(key))).createReadStream(range);
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },
    async write(key, content) {
      const unfinished = pathOf(key) + UNFINISHED;
      try {
        await pipeline(content, createWriteStream(unfinished, { flush: true }));
        await rename(unfinished, pathOf(key));
      } finally {
        await rm(unfinished, { force: true });
      }
    },
    async remove(key) {
      await Promise.all([rm(pathOf(key), { force: true }), rm(pathOf(key) + UNFINISHED, { force: true })]);
    },
    close: () => undefined,
  };
}
