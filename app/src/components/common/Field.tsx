import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';
import { spacing, useAppTheme } from '@/theme';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  /** Keeps the label for screen readers only, as on a search field. */
  hideLabel?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A label above a control, and its error or hint beneath. */
export default function Field({
  label,
  error,
  hint,
  hideLabel,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Text variant="labelLarge" style={{ color: colors.onSurfaceVariant }}>
          {label}
        </Text>
      )}
      {children}
      {error || hint ? (
        <Text
          role={error ? 'alert' : undefined}
          style={[styles.note, { color: error ? colors.error : colors.onSurfaceVariant }]}
        >
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs }, note: { fontSize: 13, lineHeight: 18 } });
