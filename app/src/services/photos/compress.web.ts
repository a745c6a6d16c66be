import { fitWithin, PHOTO_LONG_EDGE, type Size } from '@golf/core/media/limits';
import { brand } from '@/theme';
import type { CompressedVideo } from './compress';

const POSTER_LONG_EDGE = 960;
/** A browser may load no frame of a video that is not playing. */
const POSTER_PATIENCE_MS = 5000;

async function toJpeg(source: CanvasImageSource, size: Size): Promise<string> {
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d')!;
  context.imageSmoothingQuality = 'high';
  context.fillStyle = brand.white;
  context.fillRect(0, 0, size.width, size.height);
  context.drawImage(source, 0, 0, size.width, size.height);
  // Chromium's `toBlob` waits for an idle page, for up to seven seconds a photo.
  const jpeg = await fetch(canvas.toDataURL('image/jpeg', 0.85));
  return URL.createObjectURL(await jpeg.blob());
}

/** The browser decodes off the main thread and turns the photo upright, where the manipulator resizes in script. */
export async function compressPhoto(uri: string): Promise<string> {
  const upright = await createImageBitmap(await (await fetch(uri)).blob());
  return toJpeg(upright, fitWithin(upright, PHOTO_LONG_EDGE)).finally(() => upright.close());
}

/** A browser sends a video as it is, with a poster where it can play it. */
export async function compressVideo(uri: string): Promise<CompressedVideo> {
  const video = Object.assign(document.createElement('video'), { muted: true, playsInline: true, preload: 'auto' });
  const hasFrame = await new Promise<boolean>((resolve) => {
    video.onloadedmetadata = () => (video.currentTime = 0.1);
    video.onseeked = () => resolve(video.videoWidth > 0);
    video.onerror = () => resolve(false);
    setTimeout(resolve, POSTER_PATIENCE_MS, false);
    video.src = uri;
  });
  const size = { width: video.videoWidth, height: video.videoHeight };
  return { uri: null, posterUri: hasFrame ? await toJpeg(video, fitWithin(size, POSTER_LONG_EDGE)) : null };
}
