import type { Size } from '@golf/core/media/limits';
import type { MediaKind } from '@golf/core/schemas/media';
import { HttpError } from '../http/errors';

/** An upload that has been checked and rewritten with none of its metadata. */
export interface CleanFile extends Size {
  kind: MediaKind;
  path: string;
  extension: string;
  contentType: string;
  durationSec: number | null;
}

export function tooLarge(message: string): HttpError {
  return new HttpError(413, 'too_large', message, 'file');
}
