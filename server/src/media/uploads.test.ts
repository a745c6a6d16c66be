import { MAX_PHOTO_BYTES, MAX_VIDEO_BYTES } from '@golf/core/media/limits';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import { randomBytes, randomUUID } from 'node:crypto';
import { request as httpRequest } from 'node:http';
import sharp from 'sharp';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { startRound } from '../testing/rounds';
import { useServer } from '../testing/useServer';
import { mediaStorage } from './store';
import { download, filesOn } from '../testing/media/albums';
import { LATITUDE, photo, picture, upload, uploadForm, video, videoLasting } from '../testing/media/files';

const server = useServer({ LOG_LEVEL: 'silent' });
let ana, roundId;
beforeAll(async () => {
  ana = await server.signUp('Ana');
  roundId = (await startRound(ana)).id;
});

async function stored(file: Buffer) {
  const item = await upload(ana, { roundId }, file);
  return { item, ...(await download(server, item.url)) };
}

async function colourAt(image: Buffer, left: number, top: number) {
  const pixel = await sharp(image).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return [...pixel].map((channel) => Math.round(channel / 255));
}

/** The refusal of a form, which must leave no file. */
async function refusal(form: unknown) {
  const before = await filesOn(server);
  const { status, body } = await ana.send('POST', '/media', form);
  expect(await filesOn(server)).toEqual(before);
  return { status, ...body.error };
}

describe('a photo', () => {
  it('is turned upright and loses its location', async () => {
    const exif = { IFD0: { Make: 'Fictional' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '56/1 20/1 36/1' } };
    const sideways = await picture(400, 300).withExif(exif).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    expect(await sharp(sideways).metadata()).toMatchObject({ orientation: 6, exif: expect.anything() });

    const { item, bytes } = await stored(sideways);
    expect(item).toMatchObject({ kind: 'photo', width: 300, height: 400, durationSec: null, ownerName: 'Ana' });
    expect([await colourAt(bytes, 10, 10), await colourAt(bytes, 10, 390)]).toEqual([
      [1, 0, 0],
      [0, 0, 1],
    ]);
    for (const image of [bytes, (await download(server, item.thumbnailUrl)).bytes]) {
      const { exif, xmp, orientation } = await sharp(image).metadata();
      expect([exif, xmp, orientation]).toEqual([undefined, undefined, undefined]);
    }
  });

  it('keeps a panorama’s shape at a long edge of 2048', async () => {
    const { item, bytes } = await stored(await photo(12_000, 1500));
    expect(await sharp(bytes).metadata()).toMatchObject({ width: 2048, height: 256 });
    const thumbnail = await download(server, item.thumbnailUrl);
    expect(await sharp(thumbnail.bytes).metadata()).toMatchObject({ width: 480, height: 256 });
  });

  it('turns a small, clear PNG into a white JPEG of the same size', async () => {
    const clear = sharp({ create: { width: 50, height: 40, channels: 4, background: '#0000' } });
    const { item, bytes, headers } = await stored(await clear.png().toBuffer());
    expect([item.width, item.height, headers.get('content-type')]).toEqual([50, 40, 'image/jpeg']);
    expect(await colourAt(bytes, 5, 5)).toEqual([1, 1, 1]);
  });
});

describe('a video', () => {
  it.each([
    ['mov', 'video/mp4', 64, 96],
    ['mp4', 'video/mp4', 96, 64],
    ['webm', 'video/webm', 96, 64],
  ] as const)('in %s keeps its picture and sound, and loses its location', async (extension, type, width, height) => {
    const holdsLocation = (file: Buffer) => file.includes(LATITUDE) || file.includes('loci') || file.includes('mebx');
    expect(holdsLocation(video(extension))).toBe(true);

    const { item, bytes, headers } = await stored(video(extension));
    expect(item).toMatchObject({ kind: 'video', width, height, durationSec: expect.closeTo(2, 0), thumbnailUrl: null });
    expect([holdsLocation(bytes), headers.get('content-type')]).toEqual([false, type]);
    const copy = new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });
    const picture = (await copy.getPrimaryVideoTrack())!;
    expect([await picture.getDisplayWidth(), (await picture.computePacketStats()).packetCount]).toEqual([width, 20]);
    expect(await copy.getAudioTracks()).toHaveLength(1);
  });

  it('takes its thumbnail from its poster', async () => {
    const item = await ana.post('/media', uploadForm({ roundId }, video('mp4'), await photo()));
    expect(await colourAt((await download(server, item.thumbnailUrl)).bytes, 5, 5)).toEqual([1, 0, 0]);
  });

  it('may last 60 seconds and no more', async () => {
    expect(await upload(ana, { roundId }, await videoLasting(60))).toMatchObject({ durationSec: 60 });
    expect(await refusal(uploadForm({ roundId }, await videoLasting(61)))).toMatchObject({
      status: 400,
      message: expect.stringContaining('61 seconds'),
    });
  });

  it('is served by ranges', async () => {
    const { item, bytes } = await stored(video('mov'));
    const part = (range: string) => download(server, item.url, { range });
    const middle = await part('bytes=100-199');
    expect([middle.status, middle.headers.get('content-range')]).toEqual([206, `bytes 100-199/${bytes.length}`]);
    expect(middle.bytes).toEqual(bytes.subarray(100, 200));
    expect((await part('bytes=-50')).bytes).toEqual(bytes.subarray(-50));
    expect((await part(`bytes=${bytes.length}-`)).status).toBe(416);
    expect(await part('pages')).toMatchObject({ status: 200, bytes });
  });
});

describe('a refused upload leaves no file', () => {
  const cut = (file: Buffer, share: number) => file.subarray(0, Math.floor(file.length * share));
  const noise = () => sharp(randomBytes(300 * 300 * 3), { raw: { width: 300, height: 300, channels: 3 } });

  it.each<[string, () => Buffer | Promise<Buffer>, RegExp]>([
    ['a truncated JPEG', async () => cut(await noise().jpeg().toBuffer(), 0.6), /incomplete/],
    ['a truncated PNG', async () => cut(await noise().png().toBuffer(), 0.6), /incomplete/],
    ['a MOV cut after its index', () => cut(video('mov'), 0.8), /incomplete/],
    ['an MP4 cut before its index', () => cut(video('mp4'), 0.5), /incomplete/],
    ['a truncated WebM', () => cut(video('webm'), 0.5), /incomplete/],
    ['an empty file', () => Buffer.alloc(0), /JPEG, PNG or WebP/],
    ['a drawing', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), /JPEG, PNG/],
    ['a HEIC', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), /Save it as a JPEG/],
  ])('%s', async (_name, file, reason) => {
    expect(await refusal(uploadForm({ roundId }, await file()))).toMatchObject({
      status: 400,
      field: 'file',
      message: expect.stringMatching(reason),
    });
  });

  it.each<[string, () => Promise<Buffer>, string]>([
    ['too many pixels', () => picture(9500, 9500).png().toBuffer(), '80 megapixels'],
    ['a photo past its limit', async () => Buffer.concat([await photo()], MAX_PHOTO_BYTES + 1), '30 MB'],
    ['a video just past its limit', async () => Buffer.concat([video('mp4')], MAX_VIDEO_BYTES + 1), '200 MB'],
    ['a video far past its limit', async () => Buffer.concat([video('mp4')], MAX_VIDEO_BYTES + 9e6), '200 MB'],
  ])('%s', async (_name, file, limit) => {
    expect(await refusal(uploadForm({ roundId }, await file()))).toMatchObject({
      status: 413,
      message: expect.stringContaining(limit),
    });
  });

  it('a form with a bad or missing part', async () => {
    const file = await photo();
    const [noFile, lateHole] = [uploadForm({ roundId }, file), uploadForm({ roundId }, file)];
    noFile.delete('file');
    lateHole.set('hole', '7');
    for (const [field, form] of [
      ['hole', uploadForm({ roundId, hole: 'seven' }, file)],
      ['hole', lateHole],
      ['id', uploadForm({ roundId, id: '7' }, file)],
      ['roundId', uploadForm({}, file)],
      ['cameraTime', uploadForm({ roundId, cameraTime: '2026-06-01T08:00:00Z' }, file)],
      ['poster', uploadForm({ roundId }, video('mp4'), video('mp4'))],
      ['file', noFile],
      ['body', { roundId }],
    ]) {
      expect(await refusal(form)).toMatchObject({ status: 400, field });
    }
  });

  it('a connection that drops half way', async () => {
    const before = await filesOn(server);
    const form = new Response(uploadForm({ roundId }, await videoLasting(4, 2_000_000)));
    const headers = { 'content-type': form.headers.get('content-type')!, authorization: `Bearer ${ana.token}` };
    const sending = httpRequest(`${server.url}/media`, { method: 'POST', headers }).on('error', () => {});
    sending.write(cut(Buffer.from(await form.arrayBuffer()), 0.5));
    await vi.waitFor(async () => expect((await filesOn(server)).join()).toContain('/file'), 30_000);
    sending.destroy();
    await vi.waitFor(async () => expect(await filesOn(server)).toEqual(before), 30_000);
  });

  it('a store that fails after the first file', async () => {
    const { store } = await mediaStorage(server.app.config);
    const { write } = store;
    vi.spyOn(store, 'write').mockImplementationOnce(write).mockRejectedValueOnce(new Error('The disk is full'));
    expect(await refusal(uploadForm({ roundId }, await photo()))).toMatchObject({ status: 500 });
  });
});

it('keeps one copy of a repeated upload, also when the repeats race', async () => {
  const [id, before, file] = [randomUUID(), await filesOn(server), await videoLasting(4, 3_000_000)];
  const replies = await Promise.all([1, 2, 3].map(() => upload(ana, { id, roundId, hole: 3 }, file)));
  replies.push(await upload(ana, { id, roundId, hole: 9 }, file));
  expect(new Set(replies.map(({ storageKey, hole }) => `${storageKey} ${hole}`)).size).toBe(1);
  expect(await filesOn(server)).toEqual([...before, replies[0].storageKey].sort());

  const ben = await server.signUp('Ben');
  const taken = await ben.send('POST', '/media', uploadForm({ id, roundId: (await startRound(ben)).id }, file));
  expect(taken.status).toBe(409);
});
