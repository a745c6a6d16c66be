import { Platform, useWindowDimensions } from 'react-native';

/** Whether this is a browser window with room around a phone. A phone on its side has none. */
export function useFramed(): boolean {
  const { width, height } = useWindowDimensions();
  return Platform.OS === 'web' && width >= 600 && height >= 500;
}
