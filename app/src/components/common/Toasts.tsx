import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { shared } from '@/styles/shared';
import { spacing, useAppTheme } from '@/theme';

function ToastBody({ type, text1, text2, isVisible, onPress, hide }: ToastConfigParams<unknown>): ReactElement {
  const { colors } = useAppTheme();
  const [backgroundColor, color] =
    type === 'error' ? [colors.error, colors.onError] : [colors.inverseSurface, colors.inverseOnSurface];

  function press(): void {
    hide();
    onPress();
  }

  return (
    <View role="alert" style={styles.slot}>
      {isVisible && (
        <Pressable onPress={press} style={[styles.toast, { backgroundColor }]}>
          <Text variant="bodyMedium" style={[shared.bold, { color }]}>
            {text1}
          </Text>
          {text2 ? <Text style={{ color }}>{text2}</Text> : null}
        </Pressable>
      )}
    </View>
  );
}

const body = (params: ToastConfigParams<unknown>): ReactElement => <ToastBody {...params} />;
const config: ToastConfig = { info: body, error: body };

/** Where `showToast` and `showError` appear. */
export default function Toasts(): ReactElement {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + 60} />;
}

const styles = StyleSheet.create({
  slot: { maxWidth: '92%' },
  toast: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: 14 },
});
