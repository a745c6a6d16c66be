import type { ImagePickerAsset } from 'expo-image-picker';

export interface AssetFacts {
  durationSec: number | null;
  /** As EXIF writes it: "2027:05:01 08:10:00". */
  exifTime: string | undefined;
  /** When the file was last changed, where the picker says. */
  modifiedAt?: number;
  /** The size that would be sent, where the device will not compress it. */
  bytesToSend?: number;
}

export async function assetFacts({ duration, exif }: ImagePickerAsset): Promise<AssetFacts> {
  return { durationSec: duration ? duration / 1000 : null, exifTime: exif?.DateTimeOriginal };
}
