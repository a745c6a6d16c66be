import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shared } from '@/styles/shared';
import { brand, spacing } from '@/theme';
import Hills, { HILLS_HEIGHT } from './Hills';
import Mark from './Mark';
import Muted from './Muted';

interface FrontDoorProps {
  children: ReactNode;
}

/** The app's name over its hills, before anyone has signed in. public/index.html draws the same while the script loads. */
export default function FrontDoor({ children }: FrontDoorProps): ReactElement {
  const paddingTop = useWindowDimensions().height * 0.16;
  const paddingBottom = useSafeAreaInsets().bottom + HILLS_HEIGHT + spacing.lg;
  return (
    <KeyboardAvoidingView behavior="padding" style={shared.fill}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.page, { paddingTop, paddingBottom }]}
      >
        <View style={styles.icon}>
          <Mark size={96} color={brand.white} />
        </View>
        <Text role="heading" aria-level={1} variant="headlineMedium" style={[shared.bold, shared.centred]}>
          Golf Scorecard Trips
        </Text>
        <Muted style={[shared.centred, styles.promise]}>One card for the whole group, signal or not.</Muted>
        <View style={shared.stack}>{children}</View>
      </ScrollView>
      <Hills />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: spacing.xl },
  icon: {
    alignSelf: 'center',
    marginBottom: spacing.xl,
    padding: spacing.sm,
    borderRadius: 24.5,
    backgroundColor: brand.deepGreen,
  },
  promise: { marginTop: spacing.sm, marginBottom: 40, fontSize: 16, lineHeight: 24, letterSpacing: 0 },
});
