import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type SharedFile = { name: string; mimeType: string } & (
  { content: string | Uint8Array<ArrayBuffer> } | { uri: string }
);

/** Hands a file to the system's share sheet, from which it can also be saved. A browser downloads it. */
export async function shareFile(shared: SharedFile): Promise<void> {
  const file = new File(Paths.cache, shared.name.replace(/[^\p{L}\p{N} ._-]/gu, '-'));
  if (file.exists) file.delete();
  if ('uri' in shared) await new File(shared.uri.replace(/^\//, 'file:///')).copy(file);
  else file.write(shared.content);
  await shareAsync(file.uri, { mimeType: shared.mimeType, dialogTitle: shared.name });
}
