import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { spacing, useAppTheme } from '@/theme';

/** React Native's own spinner: Paper's animates through React, which starves a suspended screen. */
export default function Loading(): ReactElement {
  const { colors } = useAppTheme();
  return <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: spacing.xxl } });
