import { api } from '@/services/api/client';

const KEEP_FOR_DOWNLOAD_MS = 10 * 60_000;

export async function withArchive(deliver: (uri: string) => Promise<void>): Promise<void> {
  const { data } = await api.get<Blob>('/me/export', { responseType: 'blob', timeout: 0 });
  const uri = URL.createObjectURL(data);
  setTimeout(() => URL.revokeObjectURL(uri), KEEP_FOR_DOWNLOAD_MS);
  await deliver(uri);
}
