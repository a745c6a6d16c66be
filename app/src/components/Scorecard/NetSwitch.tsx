import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { shared } from '@/styles/shared';
import { TAP_TARGET, useAppTheme } from '@/theme';
import { LABELS_WIDTH } from './gridStyles';

export interface NetSwitchProps {
  net: boolean;
  /** Left out where nobody has strokes, so there is no net card. */
  onSwitch?: () => void;
}

/** The totals' label, which switches the whole card between gross and net. */
function NetSwitch({ net, onSwitch }: NetSwitchProps): ReactElement {
  const ink = { color: useAppTheme().colors.onCardHeader };
  return (
    <Pressable
      role={onSwitch && 'button'}
      aria-label={onSwitch && `Show ${net ? 'gross' : 'net'} scores`}
      disabled={!onSwitch}
      onPress={onSwitch}
      style={({ pressed }) => [styles.label, pressed && shared.pressed]}
    >
      <Text allowFontScaling={false} style={[styles.name, onSwitch && styles.switch, ink, { borderColor: ink.color }]}>
        {onSwitch ? (net ? 'Net' : 'Gross') : 'Total'}
      </Text>
    </Pressable>
  );
}

export default memo(NetSwitch);

const styles = StyleSheet.create({
  label: { width: LABELS_WIDTH, minHeight: TAP_TARGET, justifyContent: 'center', paddingHorizontal: 4 },
  name: { fontSize: 12, fontWeight: '700', textAlign: 'center' },
  switch: { paddingVertical: 6, borderWidth: 1, borderRadius: 14 },
});
