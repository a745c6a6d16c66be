import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, StyleSheet, Text, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { shared } from '@/styles/shared';
import { spacing, useAppTheme } from '@/theme';

interface FactProps {
  icon: string;
  children: ReactNode;
  color?: string;
}

const LINE = 20;

/** One line of detail, led by an icon that stays level with its first line at any text size. */
export default function Fact({ icon, children, color }: FactProps): ReactElement {
  const { colors } = useAppTheme();
  const ink = color ?? colors.onSurfaceVariant;
  return (
    <View style={styles.fact}>
      <View style={[styles.icon, { height: LINE * PixelRatio.getFontScale() }]}>
        <Icon source={icon} size={18} color={ink} />
      </View>
      <Text style={[shared.grow, styles.text, { color: ink }]}>{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: spacing.sm },
  icon: { justifyContent: 'center' },
  text: { fontSize: 14, lineHeight: LINE },
});
