import type { SharedFile } from './shareFile';

const KEEP_FOR_DOWNLOAD_MS = 60_000;

export async function shareFile(shared: SharedFile): Promise<void> {
  const href =
    'uri' in shared ? shared.uri : URL.createObjectURL(new Blob([shared.content], { type: shared.mimeType }));
  Object.assign(document.createElement('a'), { href, download: shared.name }).click();
  if ('content' in shared) setTimeout(() => URL.revokeObjectURL(href), KEEP_FOR_DOWNLOAD_MS);
}
