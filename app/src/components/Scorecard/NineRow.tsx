import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useAppTheme } from '@/theme';
import type { CardModel } from './cardModel';
import { grid, GRID_TEXT } from './gridStyles';

interface NineRowProps {
  nine: CardModel['nines'][number];
}

export const NINE_ROW_HEIGHT = 24;

function NineRow({ nine }: NineRowProps): ReactElement {
  const { colors } = useAppTheme();
  const ink = { color: colors.onPrimaryContainer };
  return (
    <View role="group" aria-label={nine.name} style={[styles.row, { backgroundColor: colors.primaryContainer }]}>
      <Text {...GRID_TEXT} style={[grid.hole, styles.name, ink]}>
        {nine.name}
      </Text>
      <Text {...GRID_TEXT} style={[grid.par, ink]}>
        {nine.par}
      </Text>
      {nine.totals.map((total, seat) => (
        <Text key={seat} {...GRID_TEXT} style={[grid.figure, styles.total, ink]}>
          {total}
        </Text>
      ))}
    </View>
  );
}

export default memo(NineRow);

const styles = StyleSheet.create({
  row: { height: NINE_ROW_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  name: { fontSize: 12 },
  total: { flex: 1, textAlign: 'center' },
});
