import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { shared } from '@/styles/shared';
import { radius, spacing, useAppTheme } from '@/theme';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, which must then hold no other. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export default function Card({ children, onPress, accessibilityLabel, style }: CardProps): ReactElement {
  const { colors } = useAppTheme();
  const look = [
    styles.card,
    {
      backgroundColor: colors.surface,
      borderColor: colors.outlineVariant,
      boxShadow: `0 1px 3px ${colors.cardShadow}`,
    },
    style,
  ];
  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={({ pressed }) => [look, pressed && shared.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.sm, borderRadius: radius.card, borderWidth: StyleSheet.hairlineWidth },
});
