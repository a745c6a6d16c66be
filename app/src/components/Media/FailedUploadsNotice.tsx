import { counted } from '@golf/core/scoring/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import Notice from '@/components/common/Notice';
import { useUploads } from '@/stores/uploads';

/** Home's way to every failed upload, which is the only way to one whose round or trip is gone. */
export default function FailedUploadsNotice(): ReactElement | null {
  const navigation = useNavigation();
  const failed = useUploads(useShallow(({ uploads }) => uploads.filter(({ problem }) => problem)));
  const mediaId = failed[0]?.id;
  if (!mediaId) return null;
  return (
    <Notice tone="error" action={{ label: 'Review', onPress: () => navigation.navigate('MediaViewer', { mediaId }) }}>
      {counted(failed.length, 'upload')} failed.
    </Notice>
  );
}
