import { createStore, del, get, set } from 'idb-keyval';

const files = createStore('golf-uploads', 'files');
const uris = new Map<string, string>();

/** As bytes rather than a `Blob`, which Safari's private windows refuse to store. */
interface Staged {
  bytes: ArrayBuffer;
  type: string;
}

async function stagedBlob(name: string): Promise<Blob | null> {
  const file = await get<Staged>(name, files);
  return file ? new Blob([file.bytes], { type: file.type }) : null;
}

export async function stage(name: string, uri: string): Promise<void> {
  const blob = await (await fetch(uri)).blob();
  await set(name, { bytes: await blob.arrayBuffer(), type: blob.type } satisfies Staged, files);
  uris.set(name, uri);
}

export async function stagedUri(name: string): Promise<string | null> {
  const blob = uris.has(name) ? null : await stagedBlob(name);
  if (blob) uris.set(name, URL.createObjectURL(blob));
  return uris.get(name) ?? null;
}

export async function appendStaged(form: FormData, field: string, name: string): Promise<void> {
  const blob = await stagedBlob(name);
  if (blob) form.append(field, blob, name);
}

export async function unstage(name: string): Promise<void> {
  URL.revokeObjectURL(uris.get(name) ?? '');
  uris.delete(name);
  await del(name, files);
}
