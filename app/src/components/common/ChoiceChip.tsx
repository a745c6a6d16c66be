import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { shared } from '@/styles/shared';
import { radius, spacing, TAP_TARGET, useAppTheme } from '@/theme';
import { pressOnSpace } from './pressOnSpace';

interface ChoiceChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a checkbox, or with `exclusive` a radio button. Left out, it is a button. */
  chosen?: boolean;
  exclusive?: boolean;
  icon?: string;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export default function ChoiceChip(props: ChoiceChipProps): ReactElement {
  const { label, onPress, chosen, exclusive, icon, disabled, accessibilityLabel, style } = props;
  const { colors } = useAppTheme();
  const ink = disabled ? colors.onSurfaceDisabled : chosen ? colors.onChip : colors.onSurface;
  return (
    <Pressable
      role={chosen === undefined ? 'button' : exclusive ? 'radio' : 'checkbox'}
      aria-checked={chosen}
      aria-label={accessibilityLabel ?? label}
      disabled={disabled}
      onPress={onPress}
      {...(chosen !== undefined && !disabled && pressOnSpace(onPress))}
      style={({ pressed }) => [
        styles.chip,
        chosen
          ? { backgroundColor: colors.chip, borderColor: colors.chip }
          : { backgroundColor: colors.surface, borderColor: disabled ? colors.outlineVariant : colors.outline },
        pressed && shared.pressed,
        style,
      ]}
    >
      {icon && <Icon source={icon} size={18} color={ink} />}
      <Text variant="labelLarge" numberOfLines={2} style={[styles.label, { color: ink }]}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: TAP_TARGET,
    minHeight: TAP_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.chip,
  },
  label: { flexShrink: 1 },
});
