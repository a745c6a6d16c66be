import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as bunny from 'mediabunny';
import sharp from 'sharp';
import type { Golfer } from '../golfer';

/** The latitude that every fixture's location starts with. */
export const LATITUDE = '56.3433';

/**
 * Two seconds of test card and tone, 96 × 64, each tagged with a location. The MOV is as an iPhone's: held upright,
 * its index first, and with the location in a timed metadata track too.
 */
const videoPath = (extension: 'mov' | 'mp4' | 'webm') => join(import.meta.dirname, `fixtures/swing.${extension}`);
export const video = (extension: 'mov' | 'mp4' | 'webm') => readFileSync(videoPath(extension));

/** Red on the left and blue on the right, which shows where it has been turned to. */
export function picture(width = 640, height = 480) {
  const redThenBlue = Buffer.from([255, 0, 0, 0, 0, 255]);
  return sharp(redThenBlue, { raw: { width: 2, height: 1, channels: 3 } }).resize(width, height, {
    fit: 'fill',
    kernel: 'nearest',
  });
}

export const photo = (width?: number, height?: number) => picture(width, height).jpeg().toBuffer();

/** An MP4 of one frame repeated, padded with H.264 filler to about `bytes`. */
export async function videoLasting(seconds: number, bytes = 0, framesASecond = 1) {
  const frames = seconds * framesASecond;
  const input = new bunny.Input({ source: new bunny.BufferSource(video('mp4')), formats: [bunny.MP4] });
  const track = (await input.getPrimaryVideoTrack())!;
  const frame = (await new bunny.EncodedPacketSink(track).getFirstPacket())!;
  const decoderConfig = (await track.getDecoderConfig())!;
  const filler = Buffer.alloc(Math.max(8, Math.floor(bytes / frames) - frame.byteLength), 0xff);
  filler.writeUInt32BE(filler.length - 4);
  [filler[4], filler[filler.length - 1]] = [12, 0x80];
  const data = Buffer.concat([frame.data, filler]);

  const output = new bunny.Output({ format: new bunny.Mp4OutputFormat(), target: new bunny.BufferTarget() });
  const source = new bunny.EncodedVideoPacketSource('avc');
  output.addVideoTrack(source);
  await output.start();
  for (let at = 0; at < frames; at++) {
    await source.add(new bunny.EncodedPacket(data, 'key', at / framesASecond, 1 / framesASecond), { decoderConfig });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer!);
}

type Content = Buffer | Blob;

/** The form of POST /media. Its name and type always claim a JPEG, since the server must not believe them. */
export function uploadForm(fields: Record<string, unknown>, file: Content, poster?: Content) {
  const form = new FormData();
  for (const [name, value] of Object.entries({ id: randomUUID(), ...fields })) form.set(name, String(value));
  for (const [name, content] of Object.entries({ poster, file })) {
    if (content) form.set(name, new Blob([content as never], { type: 'image/jpeg' }), 'photo.jpg');
  }
  return form;
}

/** Adds a file, by default a photo, and throws on a refusal. */
export async function upload(golfer: Pick<Golfer, 'post'>, fields: Record<string, unknown>, file?: Content) {
  return golfer.post('/media', uploadForm(fields, file ?? (await photo())));
}
