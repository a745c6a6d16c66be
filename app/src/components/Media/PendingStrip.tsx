import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePendingShots } from '@/hooks/useAlbum';
import type { Album } from '@/stores/uploads';
import { shared } from '@/styles/shared';
import FailedUploads from './FailedUploads';
import TileRow from './TileRow';

interface PendingStripProps {
  album: Album;
}

/** What this device has yet to send, for the top of the feed. */
export default function PendingStrip({ album }: PendingStripProps): ReactElement | null {
  const shots = usePendingShots(album);
  if (shots.length === 0) return null;
  return (
    <View style={shared.stack}>
      <TileRow shots={shots} album={album} columns={4} />
      <FailedUploads album={album} />
    </View>
  );
}
