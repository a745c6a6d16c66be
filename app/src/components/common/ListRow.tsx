import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { shared } from '@/styles/shared';
import { spacing, useAppTheme } from '@/theme';
import Muted from './Muted';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: string;
  onPress?: () => void;
  danger?: boolean;
  /** Controls at the end of the row. A row that can be pressed and has none shows a chevron. */
  children?: ReactNode;
}

/** One line of a menu or of a short list, in a card or a sheet. */
export default function ListRow({ title, detail, icon, onPress, danger, children }: ListRowProps): ReactElement {
  const { colors } = useAppTheme();
  const body = (
    <>
      {icon && <Icon source={icon} size={24} color={danger ? colors.error : colors.primary} />}
      <View style={shared.grow}>
        <Text variant="bodyLarge" style={danger && { color: colors.error }}>
          {title}
        </Text>
        {detail ? <Muted>{detail}</Muted> : null}
      </View>
    </>
  );
  return (
    <View style={shared.row}>
      {onPress ? (
        <Pressable role="button" onPress={onPress} style={({ pressed }) => [styles.body, pressed && shared.pressed]}>
          {body}
          {!children && <Icon source="chevron-right" size={22} color={colors.outline} />}
        </Pressable>
      ) : (
        <View style={styles.body}>{body}</View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
});
