import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { shared } from '@/styles/shared';
import { radius, spacing, TAP_TARGET, useAppTheme } from '@/theme';

export interface PillButtonProps {
  label: string;
  onPress: () => void;
  icon?: string;
  tone?: 'primary' | 'tonal' | 'plain' | 'danger';
  disabled?: boolean;
  /** Shows a spinner and ignores further taps. */
  busy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** The app's button. Its label wraps under large text, where Paper's is cut short. */
export default function PillButton(props: PillButtonProps): ReactElement {
  const { label, onPress, icon, tone = 'primary', disabled, busy, accessibilityLabel, style } = props;
  const { colors } = useAppTheme();
  const [ground, ink] = {
    primary: [colors.primary, colors.onPrimary],
    tonal: [colors.primaryContainer, colors.onPrimaryContainer],
    plain: [undefined, colors.primary],
    danger: [colors.error, colors.onError],
  }[tone];
  const color = disabled ? colors.onSurfaceDisabled : ink;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        ground ? { backgroundColor: disabled ? colors.surfaceDisabled : ground } : styles.plain,
        pressed && shared.pressed,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator size={20} color={color} aria-hidden />
      ) : (
        icon && <Icon source={icon} size={20} color={color} />
      )}
      <Text variant="labelLarge" style={[styles.label, { color }]}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TAP_TARGET + 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  plain: { minHeight: TAP_TARGET, paddingHorizontal: spacing.md },
  label: { flexShrink: 1, fontSize: 15, fontWeight: '600', textAlign: 'center' },
});
