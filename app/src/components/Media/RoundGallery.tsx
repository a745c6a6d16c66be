import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Loading from '@/components/common/Loading';
import Muted from '@/components/common/Muted';
import Notice from '@/components/common/Notice';
import { useAlbum } from '@/hooks/useAlbum';
import { useOnline } from '@/hooks/useOnline';
import { hasStatus } from '@/services/api/client';
import { groupShots, type Shot } from '@/services/photos/shots';
import { shared } from '@/styles/shared';
import { spacing } from '@/theme';
import AddMediaButton from './AddMediaButton';
import FailedUploads from './FailedUploads';
import TileRow, { COLUMNS, inRows, TILE_GAP } from './TileRow';

interface RoundGalleryProps {
  roundId: string;
  canAdd?: boolean;
}

/** A round's photos and videos under their holes. */
export default function RoundGallery({ roundId, canAdd }: RoundGalleryProps): ReactElement {
  const album = { roundId };
  const { shots, query } = useAlbum(album);
  const online = useOnline();

  /** Most holes have a photo or two, so holes share a line where they fit. */
  function holeGroup({ key: hole, shots: ofHole }: { key: number | null; shots: Shot[] }): ReactElement {
    const [title, columns] = [hole ? `Hole ${hole}` : 'Other', Math.min(COLUMNS, ofHole.length)];
    return (
      <View
        key={title}
        role="group"
        aria-label={title}
        style={[styles.hole, { width: `${(99.9 * columns) / COLUMNS}%` }]}
      >
        <Text role="heading" aria-level={3} variant="titleSmall" numberOfLines={1} style={shared.bold}>
          {title}
        </Text>
        {inRows(ofHole).map((row) => (
          <TileRow key={row[0]!.id} shots={row} album={album} columns={columns} />
        ))}
      </View>
    );
  }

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
      {shots.length > 0 && <View style={styles.holes}>{groupShots(shots, ({ hole }) => hole).map(holeGroup)}</View>}
      {state()}
      {canAdd && <AddMediaButton album={album} worded />}
    </View>
  );
}

const styles = StyleSheet.create({
  holes: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, marginHorizontal: -TILE_GAP / 2 },
  hole: { gap: TILE_GAP, paddingHorizontal: TILE_GAP / 2 },
});
