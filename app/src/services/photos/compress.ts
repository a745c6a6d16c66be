import { fitWithin, PHOTO_LONG_EDGE } from '@golf/core/media/limits';
import { isRunningInExpoGo } from 'expo';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

type Compressor = typeof import('react-native-compressor');

/** 720p, at which a minute is about 15 MB. The compressor's own default is 640. */
const VIDEO_LONG_EDGE = 1280;

export interface CompressedVideo {
  /** Null where it is best sent as it is. */
  uri: string | null;
  posterUri: string | null;
}

/** An upright JPEG with no metadata. It is measured once loaded, as the picker's figures may be from before turning. */
export async function compressPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const upright = await context.renderAsync();
  const fitted = await context.resize(fitWithin(upright, PHOTO_LONG_EDGE)).renderAsync();
  try {
    return (await fitted.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri;
  } finally {
    for (const held of [context, upright, fitted]) held.release();
  }
}

/** The compressor answers with a bare path, or with an address of two or three slashes. */
const fileUri = (path: string): string => path.replace(/^(file:)?\/+/, 'file:///');

export async function compressVideo(uri: string): Promise<CompressedVideo> {
  // Expo Go lacks the compressor's native half, and importing it there throws.
  if (isRunningInExpoGo()) return { uri: null, posterUri: null };
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { createVideoThumbnail, Video }: Compressor = require('react-native-compressor');
  // A video that this phone's encoder cannot take is still worth sending as it is.
  const smaller = await Video.compress(uri, { maxSize: VIDEO_LONG_EDGE }).then(fileUri, () => uri);
  const poster = await createVideoThumbnail(smaller).catch(() => null);
  return { uri: smaller === uri ? null : smaller, posterUri: poster && fileUri(poster.path) };
}
