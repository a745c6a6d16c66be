import { Directory, File, Paths } from 'expo-file-system';

/** Not the cache, which the system may empty. Files are kept by name, since iOS moves this folder at each update. */
const folder = (): Directory => new Directory(Paths.document, 'uploads');
const staged = (name: string): File => new File(folder(), name);

/** Keeps a file until it is sent. One in the cache is the picker's or the compressor's own copy, so it is moved. */
export async function stage(name: string, uri: string): Promise<void> {
  folder().create({ idempotent: true });
  const source = new File(uri);
  if (uri.startsWith(Paths.cache.uri)) await source.move(staged(name), { overwrite: true });
  else await source.copy(staged(name), { overwrite: true });
}

/** Null where the file is gone. */
export async function stagedUri(name: string): Promise<string | null> {
  const file = staged(name);
  return file.exists ? file.uri : null;
}

/** React Native streams a form part of this shape from disk. The server reads the real type from the bytes. */
export async function appendStaged(form: FormData, field: string, name: string): Promise<void> {
  form.append(field, { uri: staged(name).uri, name, type: 'application/octet-stream' } as unknown as Blob);
}

export async function unstage(name: string): Promise<void> {
  const file = staged(name);
  if (file.exists) file.delete();
}
