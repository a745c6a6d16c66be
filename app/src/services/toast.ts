import Toast from 'react-native-toast-message';
import { messageOf } from './api/ApiError';

export function showToast(title: string, { detail, onPress }: { detail?: string; onPress?: () => void } = {}): void {
  Toast.show({ type: 'info', text1: title, text2: detail, onPress });
}

/** Says that something failed. It takes a caught error, or the words to show. */
export function showError(error: unknown): void {
  Toast.show({ type: 'error', text1: typeof error === 'string' ? error : messageOf(error), visibilityTime: 6000 });
}
