import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { shared } from '@/styles/shared';
import { spacing } from '@/theme';
import PillButton, { type PillButtonProps } from './PillButton';

interface SectionTitleProps {
  children: ReactNode;
  action?: PillButtonProps;
}

export default function SectionTitle({ children, action }: SectionTitleProps): ReactElement {
  return (
    <View style={[shared.wrap, styles.section]}>
      <Text role="heading" aria-level={2} variant="titleMedium" style={[shared.beside, styles.title]}>
        {children}
      </Text>
      {action && <PillButton tone="plain" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.md, justifyContent: 'flex-end' },
  title: { fontSize: 19, lineHeight: 26, fontWeight: '700' },
  action: { maxWidth: '100%', marginVertical: -9, marginRight: -spacing.sm },
});
