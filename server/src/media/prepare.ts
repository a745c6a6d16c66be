import { sizeProblem } from '@golf/core/media/limits';
import type { MediaKind } from '@golf/core/schemas/media';
import { fileTypeFromFile } from 'file-type';
import { stat } from 'node:fs/promises';
import pLimit from 'p-limit';
import { badInput } from '../http/errors';
import { tooLarge, type CleanFile } from './cleanFile';
import { cleanPhoto, writeThumbnail } from './photos';
import { cleanVideo } from './videos';

const KINDS: Record<string, MediaKind> = {
  jpg: 'photo',
  png: 'photo',
  webp: 'photo',
  mp4: 'video',
  m4v: 'video',
  mov: 'video',
  webm: 'video',
};

/** Bounds the memory that uploads take, and leaves threads free for everything else. */
const inTurn = pLimit(2);

export interface ReceivedFiles {
  file: string;
  /** A still of a video, made by the phone, since the server decodes no video. */
  poster?: string;
}

export interface PreparedMedia extends CleanFile {
  thumbnailPath: string | null;
}

/** What the bytes are, whatever their name and stated type say. */
async function realKind(path: string, field: string): Promise<MediaKind> {
  const extension = (await fileTypeFromFile(path))?.ext ?? '';
  if (extension === 'heic') throw badInput(field, 'HEIC photos are not supported. Save it as a JPEG.');
  const kind = KINDS[extension];
  if (!kind) throw badInput(field, 'Must be a JPEG, PNG or WebP photo, or an MP4, MOV or WebM video.');
  const problem = sizeProblem(kind, (await stat(path)).size);
  if (problem) throw tooLarge(problem);
  return kind;
}

/** Checks an upload, and writes what is to be stored beside it. */
export async function prepareMedia({ file, poster }: ReceivedFiles): Promise<PreparedMedia> {
  const kind = await realKind(file, 'file');
  if (poster && (await realKind(poster, 'poster')) !== 'photo') throw badInput('poster', 'Must be a photo.');
  return inTurn(async () => {
    const clean = await (kind === 'photo' ? cleanPhoto : cleanVideo)(file, `${file}.clean`);
    const still = kind === 'photo' ? clean.path : poster;
    if (!still) return { ...clean, thumbnailPath: null };
    const thumbnailPath = `${file}.thumbnail`;
    await writeThumbnail(still, thumbnailPath);
    return { ...clean, thumbnailPath };
  });
}
