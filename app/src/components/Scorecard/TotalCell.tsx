import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useAppTheme } from '@/theme';
import type { TotalModel } from './cardModel';
import { grid, GRID_TEXT } from './gridStyles';

interface TotalCellProps {
  figures: TotalModel;
  roomy: boolean;
}

function TotalCell({ figures: { playerName, total, toPar, leads }, roomy }: TotalCellProps): ReactElement {
  const { colors } = useAppTheme();
  const ink = { color: leads ? colors.onLeader : colors.onCardHeader };
  return (
    <View
      accessible
      role="group"
      aria-label={toPar ? `${playerName}, total ${total}, ${toPar}` : `${playerName}, no total`}
      style={[grid.column, styles.cell, leads && { backgroundColor: colors.leader }]}
    >
      <Text
        {...GRID_TEXT}
        allowFontScaling={roomy}
        style={[grid.figure, roomy ? styles.large : total.length > 2 && styles.small, ink]}
      >
        {total}
      </Text>
      <Text {...GRID_TEXT} allowFontScaling={roomy} style={[styles.small, styles.toPar, ink]}>
        {toPar}
      </Text>
    </View>
  );
}

export default memo(TotalCell);

const styles = StyleSheet.create({
  cell: { marginVertical: 3, marginHorizontal: 1, borderRadius: 6 },
  large: { fontSize: 18, lineHeight: 21 },
  small: { fontSize: 12 },
  toPar: { minHeight: 14, lineHeight: 14 },
});
