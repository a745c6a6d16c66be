import type { PressableProps } from 'react-native';

/**
 * Presses a key as the finger lifts from it. A browser's click comes later than that, and not at all when two thumbs
 * overlap. The mouse, the keyboard and screen readers still click.
 */
export function keyTouch(press: () => void): Pick<PressableProps, 'onTouchEnd'> {
  return {
    onTouchEnd(event) {
      if (!event.cancelable) return;
      // Stops the click that would press the key again.
      event.preventDefault();
      const key = event.currentTarget as unknown as HTMLElement;
      const { left, right, top, bottom } = key.getBoundingClientRect();
      const isOnKey = ({ target, clientX: x, clientY: y }: Touch): boolean =>
        key.contains(target as Node) && x >= left && x <= right && y >= top && y <= bottom;
      if (Array.from((event.nativeEvent as unknown as TouchEvent).changedTouches).some(isOnKey)) press();
    },
  };
}
