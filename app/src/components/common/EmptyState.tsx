import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { shared } from '@/styles/shared';
import { spacing, useAppTheme } from '@/theme';
import Mark from './Mark';
import Muted from './Muted';
import PillButton, { type PillButtonProps } from './PillButton';

export interface EmptyStateProps {
  title: string;
  message?: string;
  /** Our mark stands in where there is none. */
  icon?: string;
  action?: PillButtonProps;
}

export default function EmptyState({ title, message, icon, action }: EmptyStateProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.state}>
      <View style={[styles.badge, { backgroundColor: colors.primaryContainer }]}>
        {icon ? <Icon source={icon} size={40} color={colors.primary} /> : <Mark size={56} />}
      </View>
      <Text variant="titleMedium" style={[shared.centred, styles.title]}>
        {title}
      </Text>
      {message ? <Muted style={shared.centred}>{message}</Muted> : null}
      {action && <PillButton style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  badge: {
    width: 88,
    height: 88,
    borderRadius: 44,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
  },
  title: { fontSize: 18, fontWeight: '700' },
  action: { marginTop: spacing.sm },
});
