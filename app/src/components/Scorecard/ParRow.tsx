import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { shared } from '@/styles/shared';
import { useAppTheme } from '@/theme';
import { GRID_TEXT } from './gridStyles';

interface ParRowProps {
  pars: string;
  aside: string;
}

function ParRow({ pars, aside }: ParRowProps): ReactElement {
  const { colors } = useAppTheme();
  const muted = { color: colors.onSurfaceVariant };
  return (
    <View style={[styles.parRow, { backgroundColor: colors.cardBand }]}>
      <Text {...GRID_TEXT} style={[styles.note, shared.bold, muted]}>
        Par {pars}
      </Text>
      <Text {...GRID_TEXT} numberOfLines={1} style={[styles.note, styles.aside, muted]}>
        {aside}
      </Text>
    </View>
  );
}

export default memo(ParRow);

const styles = StyleSheet.create({
  parRow: { minHeight: 20, flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 8 },
  note: { fontSize: 12 },
  aside: { flex: 1, textAlign: 'right' },
});
