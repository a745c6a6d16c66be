import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Shot } from '@/services/photos/shots';
import type { Album } from '@/stores/uploads';
import MediaTile from './MediaTile';

interface TileRowProps {
  shots: Shot[];
  album: Album;
  /** A short row keeps its tiles this narrow, and a long one counts the rest on its last tile. */
  columns?: number;
  onOpen?: () => void;
}

export const TILE_GAP = 4;
export const COLUMNS = 3;

export function inRows(shots: Shot[]): Shot[][] {
  return Array.from({ length: Math.ceil(shots.length / COLUMNS) }, (_, row) =>
    shots.slice(row * COLUMNS, (row + 1) * COLUMNS),
  );
}

export default function TileRow({ shots, album, columns = COLUMNS, onOpen }: TileRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {Array.from({ length: columns }, (_, column) => {
        const shot = shots[column];
        if (!shot) return <View key={column} style={styles.gap} />;
        const more = column === columns - 1 && shots.length > columns ? shots.length - column : 0;
        return <MediaTile key={shot.id} shot={shot} album={album} more={more} onOpen={onOpen} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: TILE_GAP },
  gap: { flex: 1 },
});
