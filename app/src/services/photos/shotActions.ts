import { api } from '@/services/api/client';
import { shareFile } from '@/services/storage/shareFile';
import { deleteMedia, moveMedia } from './mediaQueries';
import type { Shot } from './shots';
import { changeUpload, removeUpload } from './uploadList';

export async function moveShot({ id, item }: Shot, hole: number | null): Promise<void> {
  await (item ? moveMedia(item, hole) : changeUpload(id, { hole }));
}

export async function deleteShot({ item, upload }: Shot): Promise<void> {
  await (item ? deleteMedia(item) : removeUpload(upload));
}

/** Hands the full photo or video to the share sheet, or downloads it in a browser. */
export async function shareShot({ id, day, kind, uri, item, upload }: Shot): Promise<void> {
  const usual = kind === 'photo' ? { ending: '.jpg', mimeType: 'image/*' } : { ending: '.mp4', mimeType: 'video/*' };
  const ending = (item ? item.storageKey : upload.file).match(/\.\w+$/)?.[0] ?? usual.ending;
  const name = `golf-${day}-${id.slice(0, 8)}${ending}`;
  if (!item) {
    if (!uri) throw new Error('The file is no longer on this device.');
    return shareFile({ name, mimeType: usual.mimeType, uri });
  }
  const { data, headers } = await api.get<ArrayBuffer>(`/media/${id}`, { responseType: 'arraybuffer', timeout: 0 });
  await shareFile({ name, mimeType: String(headers['content-type']), content: new Uint8Array(data) });
}
