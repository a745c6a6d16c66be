import type { FastifyMultipartBaseOptions } from '@fastify/multipart';
import { MAX_PHOTO_BYTES, MAX_VIDEO_BYTES, MEGABYTE } from '@golf/core/media/limits';
import { uploadFields, type UploadFields } from '@golf/core/schemas/media';
import type { FastifyRequest } from 'fastify';
import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { badInput, HttpError } from '../http/errors';
import { tooLarge } from './cleanFile';
import type { ReceivedFiles } from './prepare';

export const FORM_OPTIONS: FastifyMultipartBaseOptions = {
  limits: { fileSize: MAX_VIDEO_BYTES, files: 2, fields: 20, fieldSize: 200, parts: 22 },
};

const PAST_THE_LIMIT = `A video can be at most ${MAX_VIDEO_BYTES / MEGABYTE} MB, and a photo ${MAX_PHOTO_BYTES / MEGABYTE} MB.`;
/** Room for the fields and a poster. */
const FORM_OVERHEAD = 2 * MEGABYTE;

function parseFields(given: Record<string, unknown>): UploadFields {
  const { data, error } = uploadFields.safeParse(given);
  if (data) return data;
  const { path, message } = error.issues[0]!;
  const field = String(path[0]);
  throw badInput(field, field in given ? message : 'Must be sent, before the file');
}

/**
 * Streams an upload's files into `folder`. `admit` is asked about the fields before any file is written, and may
 * throw to refuse the upload or answer null to end it early.
 */
export async function receiveUpload<Admitted>(
  request: FastifyRequest,
  folder: string,
  admit: (fields: UploadFields) => Promise<Admitted | null>,
): Promise<{ fields: UploadFields; admitted: Admitted; files: ReceivedFiles } | { fields: UploadFields; files: null }> {
  if (!request.isMultipart()) throw badInput('body', 'Must be multipart/form-data');
  if (Number(request.headers['content-length']) > MAX_VIDEO_BYTES + FORM_OVERHEAD) throw tooLarge(PAST_THE_LIMIT);

  const given: Record<string, unknown> = {};
  const files: Partial<ReceivedFiles> = {};
  let admitted: Admitted | null = null;
  try {
    for await (const part of readParts(request)) {
      if (part.type === 'field') {
        if (admitted) throw badInput(part.fieldname, 'Must come before the file');
        given[part.fieldname] = part.value;
        continue;
      }
      admitted ??= await admit(parseFields(given));
      if (!admitted) return { fields: parseFields(given), files: null };
      const name = part.fieldname === 'poster' ? 'poster' : 'file';
      if (files[name]) throw badInput(name, 'Send one at a time');
      files[name] = join(folder, name);
      part.file.on('limit', () => part.file.destroy(tooLarge(PAST_THE_LIMIT)));
      await pipeline(part.file, createWriteStream(files[name])).catch(explainUnreadable);
    }
  } finally {
    // Most clients read no answer until they have sent everything, so whatever is left is read and dropped.
    request.raw.unpipe().resume();
  }
  if (!admitted || !files.file) throw badInput('file', 'Must be sent');
  return { fields: parseFields(given), admitted, files: { ...files, file: files.file } };
}

/** The form parser's own errors carry no status. A failure of the disk stays the server's fault. */
function explainUnreadable(error: NodeJS.ErrnoException): never {
  if (error instanceof HttpError || error.syscall === 'write' || error.syscall === 'open') throw error;
  throw badInput('body', 'The form is incomplete, or has too many parts');
}

async function* readParts(request: FastifyRequest): ReturnType<FastifyRequest['parts']> {
  try {
    yield* request.parts();
  } catch (error) {
    explainUnreadable(error as Error);
  }
}
