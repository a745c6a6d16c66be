import { File, Paths } from 'expo-file-system';
import { ApiError, serverUrl } from '@/services/api/client';
import { useSession } from '@/stores/session';

/** Lends `deliver` the address of the user's archive. It goes straight to disk, as videos can outgrow a phone's memory. */
export async function withArchive(deliver: (uri: string) => Promise<void>): Promise<void> {
  const file = new File(Paths.cache, 'export.download');
  const headers = { Authorization: `Bearer ${useSession.getState().token}` };
  try {
    await File.downloadFileAsync(`${serverUrl}/me/export`, file, { headers, idempotent: true }).catch(() => {
      throw new ApiError(
        0,
        'download_failed',
        'The download failed. Check your signal and free space, then try again.',
      );
    });
    await deliver(file.uri);
  } finally {
    if (file.exists) file.delete();
  }
}
