import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Icon } from 'react-native-paper';
import { TAP_TARGET, useAppTheme } from '@/theme';

export interface IconActionProps {
  icon: string;
  label: string;
  onPress: () => void;
  color?: string;
  disabled?: boolean;
}

/** An icon button with a name and a full-size target, which Paper's own falls short of. */
export default function IconAction({ icon, label, onPress, color, disabled }: IconActionProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && { backgroundColor: colors.pressed }]}
    >
      <Icon source={icon} size={24} color={disabled ? colors.onSurfaceDisabled : (color ?? colors.onSurface)} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TAP_TARGET,
    height: TAP_TARGET,
    borderRadius: TAP_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
