import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { radius, spacing, useAppTheme } from '@/theme';

interface TagProps {
  children: string;
  tone?: 'green' | 'grey' | 'amber';
}

/** A word or two of state beside a title. */
export default function Tag({ children, tone = 'green' }: TagProps): ReactElement {
  const { colors } = useAppTheme();
  const look = {
    green: { backgroundColor: colors.primaryContainer, color: colors.onPrimaryContainer },
    grey: { backgroundColor: colors.surfaceVariant, color: colors.onSurfaceVariant },
    amber: { backgroundColor: colors.tertiaryContainer, color: colors.onTertiaryContainer },
  }[tone];
  return (
    <Text maxFontSizeMultiplier={1.4} style={[styles.tag, look]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.chip,
    overflow: 'hidden',
    fontSize: 12,
    lineHeight: 18,
    fontWeight: '700',
  },
});
