import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { shared } from '@/styles/shared';
import { spacing, useAppTheme } from '@/theme';
import PillButton, { type PillButtonProps } from './PillButton';

interface NoticeProps {
  children: ReactNode;
  tone?: 'info' | 'warning' | 'error';
  icon?: string;
  action?: PillButtonProps;
}

/** An action of up to this many letters, such as OK, stays beside the words. A longer one may drop below them. */
const SHORT_ACTION = 5;

/** A line of explanation on a tinted ground: a hint, a limit or a failed save. */
export default function Notice({ children, tone = 'info', icon, action }: NoticeProps): ReactElement {
  const { colors } = useAppTheme();
  const { ground, color, symbol } = {
    info: { ground: colors.surfaceVariant, color: colors.onSurfaceVariant, symbol: 'information-outline' },
    warning: { ground: colors.tertiaryContainer, color: colors.onTertiaryContainer, symbol: 'alert-outline' },
    error: { ground: colors.errorContainer, color: colors.onErrorContainer, symbol: 'alert-circle-outline' },
  }[tone];
  const layout = action && action.label.length > SHORT_ACTION ? shared.wrap : shared.row;
  return (
    <View role={tone === 'error' ? 'alert' : 'status'} style={[layout, styles.notice, { backgroundColor: ground }]}>
      <View style={[shared.row, shared.beside]}>
        <Icon source={icon ?? symbol} size={20} color={color} />
        <Text variant="bodyMedium" style={[shared.beside, { color }]}>
          {children}
        </Text>
      </View>
      {action && <PillButton tone="plain" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { justifyContent: 'flex-end', paddingHorizontal: spacing.md, paddingVertical: 10, borderRadius: 12 },
  action: { maxWidth: '100%', marginVertical: -10, marginRight: -spacing.sm },
});
