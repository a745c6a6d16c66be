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

/** A line of explanation on a tinted ground: a hint, a limit or a failed save. */
export default function Notice({ children, tone = 'info', icon, action }: NoticeProps): ReactElement {
  const { colors } = useAppTheme();
  const { ground, color, symbol } = {
    info: { ground: colors.surfaceVariant, color: colors.onSurfaceVariant, symbol: 'information-outline' },
    warning: { ground: colors.tertiaryContainer, color: colors.onTertiaryContainer, symbol: 'alert-outline' },
    error: { ground: colors.errorContainer, color: colors.onErrorContainer, symbol: 'alert-circle-outline' },
  }[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[shared.wrap, styles.notice, { backgroundColor: ground }]}
    >
      <View style={[shared.row, shared.beside]}>
        {/* A bare SVG shrinks beside long text in a browser. */}
        <View>
          <Icon source={icon ?? symbol} size={20} color={color} />
        </View>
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
