/** Limits of photos and videos that both the phone and the server apply. */
export const MEGABYTE = 1024 * 1024;

export const PHOTO_LONG_EDGE = 2048;
export const MAX_PHOTO_BYTES = 30 * MEGABYTE;
/** A phone's widest panorama is 63 megapixels. */
export const MAX_PHOTO_PIXELS = 80_000_000;

export const MAX_VIDEO_SECONDS = 60;
export const MAX_VIDEO_BYTES = 200 * MEGABYTE;
/** 8K. */
export const MAX_VIDEO_PIXELS = 7680 * 4320;

/** For one round, and for a trip's own media apart from its rounds'. */
export const MAX_MEDIA_PER_ALBUM = 2000;

/** Why a video of this length is refused, if it is. A camera stopped at the limit runs a few frames over. */
export function videoLengthProblem(seconds: number): string | null {
  const length = Math.round(seconds);
  if (length <= MAX_VIDEO_SECONDS) return null;
  return `This video is ${length} seconds long. Trim it to ${MAX_VIDEO_SECONDS} seconds or less.`;
}

export function sizeProblem(kind: 'photo' | 'video', bytes: number): string | null {
  const limit = kind === 'photo' ? MAX_PHOTO_BYTES : MAX_VIDEO_BYTES;
  return bytes > limit ? `A ${kind} can be at most ${limit / MEGABYTE} MB.` : null;
}

export interface Size {
  width: number;
  height: number;
}

/** The size with its long edge at most `longEdge`. It is never enlarged. */
export function fitWithin({ width, height }: Size, longEdge: number): Size {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
