import type { KeyboardEvent } from 'react';

/** Props for a checkbox, radio or tab. react-native-web answers the space bar only on a button. */
export function pressOnSpace(onPress: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };
}
