/** Keeps the store of uploads, their records and their staged files in step. One key each, so two tabs never clash. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { readStored } from '@/services/sync/state';
import { useSession } from '@/stores/session';
import { NO_UPLOADS, useUploads, type Upload } from '@/stores/uploads';
import { stagedUri, unstage } from './staging';

const prefixOf = (userId: string): string => `upload:1:${userId}:`;
const keyOf = (upload: Upload): string => prefixOf(upload.userId) + upload.id;
const filesOf = ({ file, poster }: Upload): string[] => (poster ? [file, poster] : [file]);

export function findUpload(id: string): Upload | undefined {
  return useUploads.getState().uploads.find((upload) => upload.id === id);
}

export async function isStored(upload: Upload): Promise<boolean> {
  return (await AsyncStorage.getItem(keyOf(upload))) !== null;
}

async function urisOf(upload: Upload): Promise<Record<string, string>> {
  const found = await Promise.all(filesOf(upload).map(async (name) => [name, await stagedUri(name)]));
  return Object.fromEntries(found.filter(([, uri]) => uri));
}

async function show(upload: Upload): Promise<void> {
  const found = await urisOf(upload);
  if (useSession.getState().user?.id !== upload.userId) return;
  useUploads.setState(({ uploads, uris }) => ({ uploads: [...uploads, upload], uris: { ...uris, ...found } }));
}

export async function loadUploads(userId: string | undefined): Promise<void> {
  useUploads.setState(NO_UPLOADS);
  const stored = userId ? await readStored<Upload>(AsyncStorage, prefixOf(userId)) : [];
  for (const upload of stored.sort((a, b) => a.addedAt - b.addedAt)) {
    // Leaving a page cuts its reads short, so a file that could not be prepared may be perfectly sound.
    if (!findUpload(upload.id)) await show(upload.compressed ? upload : { ...upload, problem: null });
  }
}

/** Takes an upload whose file has been staged. */
export async function addUpload(upload: Upload): Promise<void> {
  await AsyncStorage.setItem(keyOf(upload), JSON.stringify(upload));
  await show(upload);
}

/** Changes an upload that is still there, and answers whether it was. */
export async function changeUpload(id: string, change: Partial<Upload>): Promise<boolean> {
  const before = findUpload(id);
  const found = before && (change.file || change.poster) ? await urisOf({ ...before, ...change }) : {};
  useUploads.setState(({ uploads, uris }) => ({
    uploads: uploads.map((upload) => (upload.id === id ? { ...upload, ...change } : upload)),
    uris: { ...uris, ...found },
  }));
  const after = findUpload(id);
  if (after) await AsyncStorage.setItem(keyOf(after), JSON.stringify(after));
  return Boolean(after);
}

export async function removeUpload(upload: Upload): Promise<void> {
  useUploads.setState(({ uploads }) => ({ uploads: uploads.filter(({ id }) => id !== upload.id) }));
  await AsyncStorage.removeItem(keyOf(upload));
  await Promise.all(filesOf(upload).map(unstage));
}

/** Drops whatever a user had not sent, as when their account is deleted. */
export async function forgetUploads(userId: string): Promise<void> {
  await Promise.all((await readStored<Upload>(AsyncStorage, prefixOf(userId))).map(removeUpload));
}
