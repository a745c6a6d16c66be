import { counted } from '@golf/core/scoring/format';
import type { ReactElement } from 'react';
import Notice from '@/components/common/Notice';
import { usePendingShots } from '@/hooks/useAlbum';
import { retryUpload } from '@/services/photos/uploadQueue';
import type { Album } from '@/stores/uploads';

interface FailedUploadsProps {
  album: Album;
}

export default function FailedUploads({ album }: FailedUploadsProps): ReactElement | null {
  const failed = usePendingShots(album).filter(({ upload }) => upload?.problem);
  if (failed.length === 0) return null;
  return (
    <Notice tone="error" action={{ label: 'Retry', onPress: () => failed.forEach(({ id }) => void retryUpload(id)) }}>
      {`${counted(failed.length, 'upload')} failed. ${failed[0]!.upload!.problem}`}
    </Notice>
  );
}
