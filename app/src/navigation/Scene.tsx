import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { shared } from '@/styles/shared';

interface SceneProps {
  children: ReactNode;
}

/** In a browser, keeps a screen that is behind another out of the keyboard's reach, with its scroll position intact. */
export default function Scene({ children }: SceneProps): ReactElement {
  const behind = !useIsFocused() && Platform.OS === 'web';
  return <View style={[shared.fill, behind && styles.behind]}>{children}</View>;
}

const styles = StyleSheet.create({ behind: { visibility: 'hidden' } as ViewStyle });
