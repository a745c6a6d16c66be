import { MAX_STROKES } from '@golf/core/limits';
import { counted } from '@golf/core/scoring/format';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { Pad } from '@/stores/pad';
import { useAppTheme } from '@/theme';
import PadKey from './PadKey';

interface PadStepperProps {
  pad: Pad;
  strokes: number | null;
  pickedUp: boolean;
  putts: number | null;
  enteringPutts: boolean;
  disabled: boolean;
}

/** The chosen cell's strokes, a stroke at a time from par, and its putts. */
function PadStepper({ pad, strokes, pickedUp, putts, enteringPutts, disabled }: PadStepperProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.row}>
      <PadKey
        label="−"
        name="One stroke fewer"
        tone="quiet"
        disabled={disabled || strokes === 1}
        onPress={pad.stepDown}
      />
      <Text maxFontSizeMultiplier={1.2} style={[styles.strokes, { color: colors.onSurface }]}>
        {pickedUp ? 'X' : (strokes ?? '?')}
      </Text>
      <PadKey
        label="+"
        name="One stroke more"
        tone="quiet"
        disabled={disabled || strokes === MAX_STROKES}
        onPress={pad.stepUp}
      />
      <View style={styles.putts}>
        <PadKey
          label={putts === null ? 'Putts' : counted(putts, 'putt')}
          name={putts === null ? 'Putts' : `Putts: ${putts}`}
          tone={enteringPutts ? 'main' : 'quiet'}
          disabled={disabled}
          onPress={pad.togglePutts}
        />
      </View>
    </View>
  );
}

export default memo(PadStepper);

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 5 },
  strokes: { width: 40, textAlign: 'center', fontSize: 22, fontWeight: '700' },
  putts: { flex: 1.5, flexDirection: 'row' },
});
