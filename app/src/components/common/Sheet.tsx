import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFramed } from '@/hooks/useFramed';
import { FRAME_WIDTH, shared } from '@/styles/shared';
import { radius, spacing, useAppTheme } from '@/theme';
import IconAction from './IconAction';
import SheetWindow from './SheetWindow';

export interface SheetProps {
  visible: boolean;
  title: string;
  onDismiss: () => void;
  children?: ReactNode;
  /** Stays in view while the content scrolls: the sheet's buttons. */
  footer?: ReactNode;
  /** Keeps one height, for content that comes and goes as search results do. */
  tall?: boolean;
}

/** The base of every dialog. It rises within a thumb's reach, and Android's back button and Escape close it. */
export default function Sheet({ visible, title, onDismiss, children, footer, tall }: SheetProps): ReactElement | null {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const framed = useFramed();
  if (!visible) return null;
  return (
    <SheetWindow label={title} onRequestClose={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={[shared.fill, { backgroundColor: colors.backdrop }]}>
        <View style={[styles.stage, framed && styles.centredStage, { marginTop: insets.top + spacing.xl }]}>
          <View
            style={[
              styles.sheet,
              framed && styles.floating,
              tall && shared.fill,
              {
                backgroundColor: colors.background,
                boxShadow: `0 0 0 1px ${colors.outlineVariant}`,
                paddingBottom: insets.bottom,
              },
            ]}
          >
            <View style={[shared.row, styles.header]}>
              <Text
                role="heading"
                aria-level={2}
                variant="titleLarge"
                maxFontSizeMultiplier={1.4}
                style={[shared.grow, styles.title]}
              >
                {title}
              </Text>
              <IconAction icon="close" label="Close" onPress={onDismiss} />
            </View>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[shared.page, styles.content]}
            >
              {children}
            </ScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </View>
          <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        </View>
      </KeyboardAvoidingView>
    </SheetWindow>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centredStage: { justifyContent: 'center', marginBottom: spacing.xl },
  sheet: {
    zIndex: 1,
    width: '100%',
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  floating: { maxWidth: FRAME_WIDTH - spacing.xxl, maxHeight: 760, borderRadius: radius.sheet },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingTop: spacing.md },
  title: { fontSize: 20, fontWeight: '700' },
  content: { paddingTop: spacing.xs },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
});
