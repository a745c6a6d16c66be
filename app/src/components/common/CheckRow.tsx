import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { shared } from '@/styles/shared';
import { spacing, TAP_TARGET, useAppTheme } from '@/theme';
import Muted from './Muted';
import { pressOnSpace } from './pressOnSpace';

interface CheckRowProps {
  label: string;
  detail?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

/** A checkbox whose whole row is the target. */
export default function CheckRow({ label, detail, checked, onChange }: CheckRowProps): ReactElement {
  const { colors } = useAppTheme();
  const toggle = (): void => onChange(!checked);
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      accessibilityHint={detail}
      onPress={toggle}
      {...pressOnSpace(toggle)}
      style={({ pressed }) => [shared.row, styles.row, pressed && shared.pressed]}
    >
      <Icon
        source={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={26}
        color={checked ? colors.secondary : colors.outline}
      />
      <View style={shared.grow}>
        <Text variant="bodyLarge">{label}</Text>
        {detail ? <Muted>{detail}</Muted> : null}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({ row: { minHeight: TAP_TARGET, gap: spacing.md } });
