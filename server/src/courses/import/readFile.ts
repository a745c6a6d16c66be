import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { OperatorError } from '../../operatorError';
import type { Gazetteer } from '../../places/gazetteer';
import { readOpenGolfApi } from './openGolfApi';
import { readOpenStreetMap } from './openStreetMap';
import type { FileContents } from './record';
import { readTable } from './table';
import { readTeeFile, TEE_COLUMNS } from './teeFile';

const LARGEST_MB = 200;
const LARGEST = LARGEST_MB * 1_000_000;
const TOO_LARGE = `it is over ${LARGEST_MB} MB. Split it.`;

const EXPLANATIONS: Record<string, string> = {
  ENOENT: 'there is no such file',
  EISDIR: 'it is a folder',
  ERR_BUFFER_TOO_LARGE: TOO_LARGE,
  Z_BUF_ERROR: 'its gzip data is cut short. Download it again.',
  ERR_ENCODING_INVALID_ENCODED_DATA: 'it is not UTF-8 text. From a spreadsheet, save it as "CSV UTF-8".',
};

async function readText(path: string): Promise<string> {
  const bytes = await buffer(createReadStream(path, { end: LARGEST }));
  if (bytes.length > LARGEST) throw new OperatorError(TOO_LARGE);
  const isGzip = bytes[0] === 0x1f && bytes[1] === 0x8b;
  return new TextDecoder('utf-8', { fatal: true }).decode(
    isGzip ? gunzipSync(bytes, { maxOutputLength: LARGEST }) : bytes,
  );
}

function readContents(text: string, places: Gazetteer): FileContents {
  if (!text.trim()) throw new OperatorError('it is empty');
  if (/^\s*(\{|\[\s*[{[\]])/.test(text)) return readOpenStreetMap(text, places);
  const table = readTable(text);
  if (table.has(...TEE_COLUMNS)) return readTeeFile(table);
  if (table.has('id') && table.has('latitude')) return readOpenGolfApi(table);
  throw new OperatorError("it has neither a tee column nor OpenGolfAPI's id and latitude columns");
}

/** Tells the format from what is in the file, whatever its name. */
export async function readCourseFile(path: string, places: Gazetteer): Promise<FileContents> {
  try {
    return readContents(await readText(path), places);
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `Nothing was imported. Cannot read ${path}: ${EXPLANATIONS[code] ?? message.replace(/\s+/g, ' ')}`,
      { cause: error },
    );
  }
}
