import type { ReactElement, TouchEvent } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import type { CardButtonProps } from './CardButton';

/** index.html gives these their pressed look, so a press redraws nothing in React. */
const DATA = { cardButton: true };

/** Whether a finger that came down on a key has lifted from it, rather than sliding off or scrolling. */
function liftedFromKey({ cancelable, currentTarget: key, changedTouches }: TouchEvent): boolean {
  if (!cancelable) return false;
  const { left, right, top, bottom } = key.getBoundingClientRect();
  return Array.from(changedTouches).some(
    ({ target, clientX: x, clientY: y }) =>
      key.contains(target as Node) && x >= left && x <= right && y >= top && y <= bottom,
  );
}

/**
 * A plain button. A pad key acts as the finger lifts, since a click comes later than that, and not at all when two
 * thumbs overlap. The mouse, the keyboard and screen readers still click.
 */
export default function CardButton({
  name,
  chosen,
  disabled,
  onPress,
  style,
  children,
}: CardButtonProps): ReactElement {
  function onTouchEnd(event: TouchEvent): void {
    if (liftedFromKey(event)) onPress();
    // Stops the click that would press the key again.
    if (event.cancelable) event.preventDefault();
  }

  const browserProps: object = {
    dataSet: DATA,
    onClick: onPress,
    onTouchEnd: chosen === undefined && !disabled ? onTouchEnd : undefined,
    'aria-current': chosen || undefined,
  };
  return (
    <View
      {...(browserProps as ViewProps)}
      role="button"
      aria-label={name}
      aria-disabled={disabled}
      // The arrow keys move between cells, so Tab need not visit all of them.
      tabIndex={chosen === false ? -1 : 0}
      style={[!disabled && styles.button, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // Two quick taps on one key are two scores, not a zoom.
  button: { cursor: 'pointer', touchAction: 'manipulation', userSelect: 'none' } as ViewStyle,
});
