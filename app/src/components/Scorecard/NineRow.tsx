import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';
import { useSync } from '@/stores/sync';
import { useAppTheme } from '@/theme';
import type { CardSelector } from './cardModel';
import { FLAT, grid, GRID_TEXT } from './gridStyles';

interface NineRowProps {
  card: CardSelector;
  /** Which nine of the round it is, from 0. */
  at: number;
  name: string;
  par: number;
}

export const NINE_ROW_HEIGHT = 24;

const Figure = memo(function Figure({ text, style }: { text: string | number; style: TextStyle }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Text {...GRID_TEXT} style={[style, { color: colors.onPrimaryContainer }]}>
      {text}
    </Text>
  );
});

function NineRow({ card, at, name, par }: NineRowProps): ReactElement {
  const { colors } = useAppTheme();
  const totals = useSync((state) => card(state).nines[at]);
  return (
    <View role="group" aria-label={name} style={[styles.row, { backgroundColor: colors.primaryContainer }]}>
      <Figure text={name} style={styles.name} />
      <Figure text={par} style={grid.par} />
      {totals?.map((total, seat) => (
        <Figure key={seat} text={total} style={styles.total} />
      ))}
    </View>
  );
}

export default memo(NineRow);

const styles = StyleSheet.create({
  row: { ...FLAT, height: NINE_ROW_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  name: { ...grid.hole, fontSize: 12 },
  total: { ...grid.figure, flex: 1, textAlign: 'center' },
});
