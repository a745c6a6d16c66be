import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardShown } from '@/hooks/useKeyboardShown';
import type { TabName } from '@/navigation/types';
import { shared } from '@/styles/shared';
import { spacing, useAppTheme } from '@/theme';
import HillBar, { HILL_BAR_HEIGHT } from './HillBar';
import ScreenHeader, { type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenLayoutProps extends ScreenHeaderProps {
  /** Stays under the title while the rest scrolls: a segmented header or a search field. */
  pinned?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Keeps the hill bar on a screen above the tabs, with this tab lit. */
  tab?: TabName;
  children?: ReactNode;
}

const BottomClearance = createContext(0);

/** The padding that scrolling content needs to end clear of the hill bar and the home bar. */
export function useBottomClearance(): number {
  return useContext(BottomClearance) + spacing.lg;
}

/** What every screen stands on: safe areas, the header and room for the keyboard. It does not scroll. */
export default function ScreenLayout({ pinned, footer, tab, children, ...header }: ScreenLayoutProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const keyboardShown = useKeyboardShown();
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const clearance = keyboardShown ? 0 : insets.bottom + (inTabs || tab ? HILL_BAR_HEIGHT : 0);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[shared.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}
    >
      <ScreenHeader {...header} />
      {pinned ? <View style={styles.pinned}>{pinned}</View> : null}
      <BottomClearance value={footer ? 0 : clearance}>
        <View style={shared.fill}>{children}</View>
      </BottomClearance>
      {footer ? (
        <View style={[styles.footer, { borderColor: colors.outlineVariant, paddingBottom: clearance + spacing.md }]}>
          {footer}
        </View>
      ) : null}
      {tab && <HillBar active={tab} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  pinned: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
