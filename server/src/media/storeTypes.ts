import type { Readable } from 'node:stream';

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Where media files are kept. A key is a plain file name, and its bytes never change. */
export interface MediaStore {
  list: () => AsyncIterable<string>;
  /** Null where there is no such file. */
  read: (key: string, range?: ByteRange) => Promise<Readable | null>;
  /** The file appears whole or not at all. */
  write: (key: string, content: Readable) => Promise<void>;
  /** Removing a missing file does nothing. */
  remove: (key: string) => Promise<void>;
  close: () => void;
}
