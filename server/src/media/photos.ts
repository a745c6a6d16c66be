import { MAX_PHOTO_PIXELS, PHOTO_LONG_EDGE, type Size } from '@golf/core/media/limits';
import { writeFile } from 'node:fs/promises';
import type { Sharp } from 'sharp';
import { badInput, HttpError } from '../http/errors';
import { tooLarge, type CleanFile } from './cleanFile';

/** Sharp on a gallery tile of a three-times screen. */
const THUMBNAIL_EDGE = 480;

/** Encodes the upright image as `shape` says. Sharp writes no metadata unless asked to, so the location goes. */
async function encode(
  source: string,
  field: string,
  shape: (image: Sharp) => Sharp,
): Promise<{ data: Buffer; info: Size }> {
  const { default: sharp } = await import('sharp');
  // The cache would hold deleted files open, and no file is read twice.
  sharp.cache(false);
  try {
    // Phones' own JPEGs often draw warnings, which the default would refuse.
    const image = sharp(source, { autoOrient: true, failOn: 'error', limitInputPixels: false });
    const { width, height } = await image.metadata();
    if (width * height > MAX_PHOTO_PIXELS) {
      throw tooLarge(`A photo can be at most ${MAX_PHOTO_PIXELS / 1e6} megapixels.`);
    }
    return await shape(image.flatten({ background: 'white' })).toBuffer({ resolveWithObject: true });
  } catch (error) {
    throw error instanceof HttpError ? error : badInput(field, 'This photo is damaged or incomplete.');
  }
}

export async function cleanPhoto(source: string, path: string): Promise<CleanFile> {
  const { data, info } = await encode(source, 'file', (image) =>
    image.resize(PHOTO_LONG_EDGE, PHOTO_LONG_EDGE, { fit: 'inside', withoutEnlargement: true }).jpeg({ quality: 85 }),
  );
  await writeFile(path, data);
  const { width, height } = info;
  return { kind: 'photo', path, extension: 'jpg', contentType: 'image/jpeg', width, height, durationSec: null };
}

export async function writeThumbnail(source: string, path: string): Promise<void> {
  const { data } = await encode(source, 'poster', (image) =>
    image.resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE, { withoutEnlargement: true }).jpeg({ quality: 72 }),
  );
  await writeFile(path, data);
}
