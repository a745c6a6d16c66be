import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFramed } from '@/hooks/useFramed';
import { FRAME_WIDTH } from '@/styles/shared';
import { spacing, useAppTheme } from '@/theme';

interface PhoneFrameProps {
  children: ReactNode;
}

/** In a wide browser the app sits in a centred frame the shape of a phone. */
export default function PhoneFrame({ children }: PhoneFrameProps): ReactElement {
  const { colors } = useAppTheme();
  const framed = useFramed();
  return (
    <View style={[styles.screen, framed && [styles.desk, { backgroundColor: colors.frame }]]}>
      <View
        role="main"
        style={[
          styles.screen,
          { backgroundColor: colors.background },
          framed && [
            styles.phone,
            { borderColor: colors.outlineVariant, boxShadow: `0 12px 48px ${colors.cardShadow}` },
          ],
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  desk: { alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  phone: { width: FRAME_WIDTH, maxHeight: 932, borderRadius: 32, borderWidth: 1 },
});
