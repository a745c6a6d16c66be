import type { CellPlace } from '@golf/core/rounds/nextCell';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useAppTheme } from '@/theme';
import type { CardModel } from './cardModel';
import { grid, GRID_TEXT } from './gridStyles';
import ScoreCell from './ScoreCell';

interface HoleRowProps {
  row: CardModel['holes'][number];
  names: string[];
  /** The seat whose cell on this hole is chosen. */
  chosenId: string | null;
  outlined: boolean;
  minHeight: number;
  roomy: boolean;
  onChoose: (place: CellPlace) => void;
}

function HoleRow({ row, names, chosenId, outlined, minHeight, roomy, onChoose }: HoleRowProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[grid.holeRow, { minHeight, borderColor: colors.outlineVariant }]}>
      <View style={[grid.row, { backgroundColor: colors.cardBand }]}>
        <Text
          {...GRID_TEXT}
          aria-label={`Hole ${row.hole}`}
          role="heading"
          aria-level={2}
          style={[grid.hole, { color: colors.onSurface }]}
        >
          {row.hole}
        </Text>
        <Text {...GRID_TEXT} style={[grid.par, { color: colors.onSurfaceVariant }]}>
          {row.par}
        </Text>
      </View>
      {row.cells.map((cell, seat) => (
        <ScoreCell
          key={cell.roundPlayerId}
          cell={cell}
          hole={row.hole}
          playerName={names[seat] ?? ''}
          chosen={cell.roundPlayerId === chosenId}
          roomy={roomy}
          onChoose={onChoose}
        />
      ))}
      {outlined && <View style={[styles.outline, { borderColor: colors.secondary }]} />}
    </View>
  );
}

export default memo(HoleRow);

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    borderWidth: 1.5,
    borderRadius: 4,
    pointerEvents: 'none',
  },
});
