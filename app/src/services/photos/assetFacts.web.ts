import type { ImagePickerAsset } from 'expo-image-picker';
import type { AssetFacts } from './assetFacts';

const EXIF_BYTES = 65_536;

/** A browser gives no EXIF, but its times are plain text near the start of the file. The earliest is the shutter's. */
async function exifTimeOf(file: Blob): Promise<string | undefined> {
  const head = await file.slice(0, EXIF_BYTES).text();
  return head.match(/(19|20)\d\d:\d\d:\d\d \d\d:\d\d:\d\d/g)?.sort()[0];
}

/** Its duration is in seconds, and is 0 or infinite where the browser cannot tell. The server then decides. */
export async function assetFacts({ type, file, duration, width }: ImagePickerAsset): Promise<AssetFacts> {
  if (type === 'image' && width === 0) throw new Error('This browser cannot open that photo. Save it as a JPEG.');
  return {
    durationSec: duration && Number.isFinite(duration) ? duration : null,
    exifTime: type === 'image' ? await exifTimeOf(file!) : undefined,
    modifiedAt: file!.lastModified,
    bytesToSend: type === 'video' ? file!.size : undefined,
  };
}
