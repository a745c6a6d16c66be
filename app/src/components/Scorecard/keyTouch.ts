import type { PressableProps } from 'react-native';

/** Extra handlers for a pad key. On a phone a press needs none. */
export function keyTouch(_press: () => void): Pick<PressableProps, 'onTouchEnd'> {
  return {};
}
