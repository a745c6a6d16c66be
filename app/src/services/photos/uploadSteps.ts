import type { MediaItem } from '@golf/core/schemas/media';
import { api, ApiError } from '@/services/api/client';
import { useUploads, type Upload } from '@/stores/uploads';
import { compressPhoto, compressVideo } from './compress';
import { appendStaged, stage, stagedUri, unstage } from './staging';
import { changeUpload } from './uploadList';

/** An upload may take any time, so long as it keeps moving. */
const STALLED_MS = 90_000;

async function compressed({ id, kind, file }: Upload, original: string): Promise<Pick<Upload, 'file' | 'poster'>> {
  const { uri, posterUri } =
    kind === 'photo' ? { uri: await compressPhoto(original), posterUri: null } : await compressVideo(original);
  const names = {
    file: uri ? `${id}.small.${kind === 'photo' ? 'jpg' : 'mp4'}` : file,
    poster: posterUri && `${id}.poster.jpg`,
  };
  if (uri) await stage(names.file, uri);
  if (posterUri) await stage(names.poster!, posterUri);
  return names;
}

/** Swaps the original for what is to be sent. The original goes last, so a restart at any point loses nothing. */
export async function compressUpload(upload: Upload): Promise<void> {
  const original = await stagedUri(upload.file);
  if (!original) throw new Error('The file is gone');
  const names = await compressed(upload, original);
  const kept = await changeUpload(upload.id, { ...names, compressed: true });
  if (names.file !== upload.file) await unstage(kept ? upload.file : names.file);
  if (names.poster && !kept) await unstage(names.poster);
}

/** One attempt. It rejects with an `ApiError`, whose status is 0 where it was cut off. */
export async function sendUpload(upload: Upload, attempt: AbortController): Promise<MediaItem> {
  const { id, album, hole, cameraTime, poster, file } = upload;
  const form = new FormData();
  for (const [name, value] of Object.entries({ id, ...album, hole, cameraTime })) {
    if (value) form.append(name, String(value));
  }
  if (poster) await appendStaged(form, 'poster', poster);
  await appendStaged(form, 'file', file);

  let watchdog: ReturnType<typeof setTimeout> | undefined;
  function advance({ progress = 0 }: { progress?: number }): void {
    clearTimeout(watchdog);
    watchdog = setTimeout(() => attempt.abort(), STALLED_MS);
    useUploads.setState({ sending: { id, progress } });
  }

  advance({});
  try {
    // Without this, axios labels React Native's forms as URL-encoded. A browser sets its own, with the boundary.
    const headers = { 'Content-Type': 'multipart/form-data' };
    const options = { headers, timeout: 0, signal: attempt.signal, onUploadProgress: advance };
    return (await api.post<MediaItem>('/media', form, options)).data;
  } catch (error) {
    throw error instanceof ApiError && error.status
      ? error
      : new ApiError(0, 'cut_off', 'The connection kept dropping.');
  } finally {
    clearTimeout(watchdog);
    useUploads.setState({ sending: null });
  }
}
