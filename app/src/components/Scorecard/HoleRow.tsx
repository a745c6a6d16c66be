import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import type { Pad } from '@/stores/pad';
import { useSync } from '@/stores/sync';
import { useAppTheme } from '@/theme';
import type { CardSelector } from './cardModel';
import { grid, GRID_TEXT } from './gridStyles';
import ScoreCell from './ScoreCell';

interface HoleRowProps {
  card: CardSelector;
  pad: Pad;
  hole: number;
  par: number;
  outlined: boolean;
  height: number;
  roomy: boolean;
}

function HoleRow({ card, pad, hole, par, outlined, height, roomy }: HoleRowProps): ReactElement {
  const { colors } = useAppTheme();
  const cells = useSync((state) => card(state).holes[hole]);
  const chosenId = useStore(pad.store, ({ cursor }) => (cursor?.hole === hole ? cursor.roundPlayerId : null));
  const labels = useMemo(
    () => (
      <View style={[grid.row, { backgroundColor: colors.cardBand }]}>
        <Text
          {...GRID_TEXT}
          aria-label={`Hole ${hole}`}
          role="heading"
          aria-level={2}
          style={[grid.hole, { color: colors.onSurface }]}
        >
          {hole}
        </Text>
        <Text {...GRID_TEXT} style={[grid.par, { color: colors.onSurfaceVariant }]}>
          {par}
        </Text>
      </View>
    ),
    [hole, par, colors],
  );
  return (
    <View style={[grid.holeRow, outlined && styles.outlined, { height, borderColor: colors.outlineVariant }]}>
      {labels}
      {cells?.map((cell) => (
        <ScoreCell
          key={cell.roundPlayerId}
          cell={cell}
          hole={hole}
          chosen={cell.roundPlayerId === chosenId}
          roomy={roomy}
          onChoose={pad.choose}
        />
      ))}
      {outlined && <View style={[styles.outline, { borderColor: colors.secondary }]} />}
    </View>
  );
}

export default memo(HoleRow);

const styles = StyleSheet.create({
  outlined: { position: 'relative' },
  outline: { position: 'absolute', inset: 0, borderWidth: 1.5, borderRadius: 4, pointerEvents: 'none' },
});
