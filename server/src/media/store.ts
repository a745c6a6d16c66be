import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { IN_MEMORY, type Config } from '../config';
import { openFolderStore } from './folderStore';
import { openS3Store } from './s3Store';
import type { MediaStore } from './storeTypes';

interface MediaStorage {
  store: MediaStore;
  /** Holds uploads while they arrive and are checked. */
  incomingFolder: string;
  close: () => Promise<void>;
}

async function open(config: Config): Promise<MediaStorage> {
  const temporary = config.DATA_DIR === IN_MEMORY;
  const root = temporary ? await mkdtemp(join(tmpdir(), 'golf-media-')) : config.DATA_DIR;
  const incomingFolder = join(root, 'incoming');
  await mkdir(incomingFolder, { recursive: true, mode: 0o700 });
  const store = await (config.S3_BUCKET ? openS3Store(config) : openFolderStore(join(root, 'media')));
  return {
    store,
    incomingFolder,
    async close() {
      opened.delete(config);
      store.close();
      if (temporary) await rm(root, { recursive: true, force: true });
    },
  };
}

const opened = new WeakMap<Config, Promise<MediaStorage>>();

/** The storage that these settings name, opened once. A server closes its own as it stops. */
export function mediaStorage(config: Config): Promise<MediaStorage> {
  if (!opened.has(config)) opened.set(config, open(config));
  return opened.get(config)!;
}
