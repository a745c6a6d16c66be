import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { messageOf } from './api/ApiError';

function show(toast: ToastShowParams): void {
  Toast.show(toast);
  // Only a browser reads out an alert by itself.
  AccessibilityInfo.announceForAccessibility([toast.text1, toast.text2].filter(Boolean).join('. '));
}

export function showToast(title: string, { detail, onPress }: { detail?: string; onPress?: () => void } = {}): void {
  show({ type: 'info', text1: title, text2: detail, onPress });
}

/** Says that something failed. It takes a caught error, or the words to show. */
export function showError(error: unknown): void {
  show({ type: 'error', text1: typeof error === 'string' ? error : messageOf(error), visibilityTime: 6000 });
}
