import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { shared } from '@/styles/shared';
import { spacing, useAppTheme } from '@/theme';

interface FactProps {
  icon: string;
  children: ReactNode;
  color?: string;
  numberOfLines?: number;
}

/** One line of detail, led by its icon. */
export default function Fact({ icon, children, color, numberOfLines }: FactProps): ReactElement {
  const { colors } = useAppTheme();
  const ink = color ?? colors.onSurfaceVariant;
  return (
    <View style={styles.fact}>
      <Icon source={icon} size={18} color={ink} />
      <Text numberOfLines={numberOfLines} style={[shared.grow, styles.text, { color: ink }]}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: spacing.sm },
  text: { marginTop: -1, fontSize: 14, lineHeight: 20 },
});
