import { MAX_VIDEO_SECONDS } from '@golf/core/media/limits';
import { counted } from '@golf/core/scoring/format';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { Linking, View } from 'react-native';
import ListRow from '@/components/common/ListRow';
import Loading from '@/components/common/Loading';
import Notice from '@/components/common/Notice';
import Sheet from '@/components/common/Sheet';
import { messageOf } from '@/services/api/client';
import { pickMedia, type MediaSource } from '@/services/photos/pickMedia';
import type { Album } from '@/stores/uploads';

interface AddMediaDialogProps {
  album: Album;
  hole?: number | null;
  onDismiss: () => void;
  /** Shown above the choices. */
  children?: ReactNode;
}

const DENIED = {
  camera: 'The app may not use the camera. Allow it in Settings, or choose from your library.',
  library: 'The app may not open your photos. Allow it in Settings.',
};

/** It stays open behind the picker, since iOS cannot present one while a sheet is closing. */
export default function AddMediaDialog({ album, hole = null, onDismiss, children }: AddMediaDialogProps): ReactElement {
  const pick = useMutation({
    mutationFn: (source: MediaSource) => pickMedia(source, { album, hole }),
    onSuccess: (outcome) => outcome.status === 'picked' && outcome.refusals.length === 0 && onDismiss(),
    gcTime: 0,
  });
  const { data: outcome, error, variables: source } = pick;
  return (
    <Sheet visible title={hole ? `Add to hole ${hole}` : 'Add photos and videos'} onDismiss={onDismiss}>
      {children}
      {outcome?.status === 'denied' && (
        <Notice tone="warning" action={{ label: 'Open Settings', onPress: () => void Linking.openSettings() }}>
          {DENIED[source === 'library' ? 'library' : 'camera']}
        </Notice>
      )}
      {outcome?.status === 'picked' && outcome.refusals.length > 0 && (
        <Notice tone="error">
          {[...outcome.refusals, ...(outcome.added ? [`Added ${counted(outcome.added, 'other')}.`] : [])].join('\n')}
        </Notice>
      )}
      {error && <Notice tone="error">{messageOf(error)}</Notice>}
      <View>
        <ListRow icon="camera" title="Take a photo" onPress={() => pick.mutate('photo')} />
        <ListRow
          icon="video"
          title="Record a video"
          detail={`Up to ${MAX_VIDEO_SECONDS} seconds`}
          onPress={() => pick.mutate('video')}
        />
        <ListRow
          icon="image-multiple"
          title="Choose from library"
          detail="Several at once"
          onPress={() => pick.mutate('library')}
        />
      </View>
      {pick.isPending && <Loading />}
    </Sheet>
  );
}
