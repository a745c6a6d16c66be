import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { shared } from '@/styles/shared';
import { spacing } from '@/theme';
import PullToRefresh from './PullToRefresh';
import { useBottomClearance } from './ScreenLayout';

interface ScrollBodyProps {
  children: ReactNode;
  onRefresh?: () => unknown;
}

/** A screen's padded, scrolling content. */
export default function ScrollBody({ children, onRefresh }: ScrollBodyProps): ReactElement {
  const paddingBottom = useBottomClearance();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={[shared.page, styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.sm } });
