import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Loading from '@/components/common/Loading';
import Muted from '@/components/common/Muted';
import Notice from '@/components/common/Notice';
import { useAlbum } from '@/hooks/useAlbum';
import { useOnline } from '@/hooks/useOnline';
import { hasStatus } from '@/services/api/client';
import { groupShots } from '@/services/photos/shots';
import { shared } from '@/styles/shared';
import AddMediaButton from './AddMediaButton';
import FailedUploads from './FailedUploads';
import TileRow, { inRows, TILE_GAP } from './TileRow';

interface RoundGalleryProps {
  roundId: string;
  canAdd?: boolean;
}

/** A round's photos and videos under their holes. */
export default function RoundGallery({ roundId, canAdd }: RoundGalleryProps): ReactElement {
  const album = { roundId };
  const { shots, query } = useAlbum(album);
  const online = useOnline();

  function state(): ReactElement | null {
    // The server has not heard of a round that was started offline, and it has no media there.
    if (query.data || hasStatus(query.error, 404))
      return shots.length > 0 ? null : <Muted>No photos or videos yet.</Muted>;
    if (!online || query.isPaused)
      return <Muted>Photos that are not on this device will load when you have signal.</Muted>;
    if (!query.error) return <Loading />;
    return (
      <Notice action={{ label: 'Try again', onPress: () => void query.refetch() }}>The photos did not load.</Notice>
    );
  }

  return (
    <View style={shared.stack}>
      <FailedUploads album={album} />
      {groupShots(shots, ({ hole }) => (hole ? `Hole ${hole}` : 'Around the round')).map((group) => (
        <View key={group.key} role="group" aria-label={group.key} style={styles.hole}>
          <Text role="heading" aria-level={3} variant="titleSmall" style={shared.bold}>
            {group.key}
          </Text>
          {inRows(group.shots).map((row) => (
            <TileRow key={row[0]!.id} shots={row} album={album} />
          ))}
        </View>
      ))}
      {state()}
      {canAdd && <AddMediaButton album={album} worded />}
    </View>
  );
}

const styles = StyleSheet.create({ hole: { gap: TILE_GAP } });
