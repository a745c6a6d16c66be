import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startRound } from '../testing/rounds';
import { useServer } from '../testing/useServer';
import { mediaStorage } from './store';
import { download, filesOn } from '../testing/media/albums';
import { upload, video } from '../testing/media/files';
import { startS3, weedPath } from '../testing/media/s3';

function behavesAsAStore(settings: () => Record<string, string>) {
  const server = useServer(settings);
  const storeOf = async () => (await mediaStorage(server.app.config)).store;

  it('writes, lists, reads and removes a file of several parts', async () => {
    const [store, content] = [await storeOf(), randomBytes(11_000_000)];
    await store.write('long.mp4', Readable.from([content]));
    expect(await filesOn(server)).toEqual(['long.mp4']);
    expect(content.equals(await buffer((await store.read('long.mp4'))!))).toBe(true);
    expect(await buffer((await store.read('long.mp4', { start: 10, end: 19 }))!)).toEqual(content.subarray(10, 20));

    await store.remove('long.mp4');
    await store.remove('long.mp4');
    expect([await store.read('long.mp4'), await filesOn(server)]).toEqual([null, []]);
  });

  it('keeps nothing of a write that breaks off', async () => {
    async function* breaking() {
      yield randomBytes(11_000_000);
      throw new Error('Cut short');
    }
    await expect((await storeOf()).write('cut.mp4', Readable.from(breaking()))).rejects.toThrow('Cut short');
    expect(await filesOn(server)).toEqual([]);
  });

  it('serves an upload by ranges, and deletes it', async () => {
    const ana = await server.signUp('Ana');
    const item = await upload(ana, { roundId: (await startRound(ana)).id }, video('mov'));
    const { status, bytes } = await download(server, item.url, { range: 'bytes=4-7' });
    expect([status, String(bytes), await filesOn(server)]).toEqual([206, 'ftyp', [item.storageKey]]);
    await ana.delete(`/media/${item.id}`);
    expect(await filesOn(server)).toEqual([]);
  });
}

describe('a folder', () => behavesAsAStore(() => ({})));

describe.skipIf(!weedPath)('S3', () => {
  let s3;
  beforeAll(async () => {
    s3 = await startS3();
  });
  afterAll(() => s3?.stop());
  behavesAsAStore(() => s3.settings);
});
