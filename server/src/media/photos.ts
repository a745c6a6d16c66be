import { MAX_PHOTO_PIXELS, PHOTO_LONG_EDGE } from '@golf/core/media/limits';
import type { Sharp } from 'sharp';
import { badInput, HttpError } from '../http/errors';
import { tooLarge, type CleanFile } from './cleanFile';

/** Sharp on a gallery tile of a three-times screen. */
const THUMBNAIL_EDGE = 480;

/** Runs `write` on the upright image. Sharp writes no metadata unless asked to, so the location goes. */
async function withImage<Result>(
  source: string,
  field: string,
  write: (image: Sharp) => Promise<Result>,
): Promise<Result> {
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
    return await write(image.flatten({ background: 'white' }));
  } catch (error) {
    throw error instanceof HttpError ? error : badInput(field, 'This photo is damaged or incomplete.');
  }
}

export async function cleanPhoto(source: string, path: string): Promise<CleanFile> {
  const { width, height } = await withImage(source, 'file', (image) =>
    image
      .resize(PHOTO_LONG_EDGE, PHOTO_LONG_EDGE, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: 85 })
      .toFile(path),
  );
  return { kind: 'photo', path, extension: 'jpg', contentType: 'image/jpeg', width, height, durationSec: null };
}

export async function writeThumbnail(source: string, path: string): Promise<void> {
  await withImage(source, 'poster', (image) =>
    image.resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE, { withoutEnlargement: true }).jpeg({ quality: 72 }).toFile(path),
  );
}
