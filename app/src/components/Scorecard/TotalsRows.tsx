import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { shared } from '@/styles/shared';
import { TAP_TARGET, useAppTheme } from '@/theme';
import type { CardModel } from './cardModel';
import { grid, GRID_TEXT, LABELS_WIDTH } from './gridStyles';
import TotalCell from './TotalCell';

interface TotalsRowsProps {
  model: CardModel;
  names: string[];
  teeName: string;
  roomy: boolean;
  net: boolean;
  /** Left out where nobody has strokes, so there is no net card. */
  onSwitch?: () => void;
}

/** The pinned par row and totals. The totals' label switches the whole card between gross and net. */
export default function TotalsRows({ model, names, teeName, roomy, net, onSwitch }: TotalsRowsProps): ReactElement {
  const { colors } = useAppTheme();
  const muted = { color: colors.onSurfaceVariant };
  const ink = { color: colors.onCardHeader };
  const pars = [...model.nines.map(({ par }) => par), model.par].join(' · ');
  const pickedUp = model.totals.some(({ total }) => total.endsWith('*'));
  return (
    <>
      <View style={[styles.parRow, { backgroundColor: colors.cardBand }]}>
        <Text {...GRID_TEXT} style={[styles.note, shared.bold, muted]}>
          Par {pars}
        </Text>
        <Text {...GRID_TEXT} numberOfLines={1} style={[styles.note, styles.aside, muted]}>
          {pickedUp ? '* includes a pick-up' : teeName}
        </Text>
      </View>
      <View style={[grid.row, { backgroundColor: colors.cardHeader }]}>
        <Pressable
          role={onSwitch && 'button'}
          aria-label={onSwitch && `Show ${net ? 'gross' : 'net'} scores`}
          disabled={!onSwitch}
          onPress={onSwitch}
          style={({ pressed }) => [styles.label, pressed && shared.pressed]}
        >
          <Text
            allowFontScaling={false}
            style={[styles.name, onSwitch && styles.switch, ink, { borderColor: ink.color }]}
          >
            {onSwitch ? (net ? 'Net' : 'Gross') : 'Total'}
          </Text>
        </Pressable>
        {model.totals.map((figures, seat) => (
          <TotalCell key={seat} figures={figures} playerName={names[seat] ?? ''} roomy={roomy} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  parRow: { minHeight: 20, flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 8 },
  note: { fontSize: 12 },
  aside: { flex: 1, textAlign: 'right' },
  label: { width: LABELS_WIDTH, minHeight: TAP_TARGET, justifyContent: 'center', paddingHorizontal: 4 },
  name: { fontSize: 12, fontWeight: '700', textAlign: 'center' },
  switch: { paddingVertical: 6, borderWidth: 1, borderRadius: 14 },
});
