import { useLayoutEffect, useState, type ReactElement } from 'react';
import { Animated, Keyboard, Modal } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { shared } from '@/styles/shared';
import type { SheetWindowProps } from './SheetWindow';

const FADE_MS = 150;
/** UIKit takes a moment to let go of a modal, even one with no animation. */
const LETTING_GO_MS = 150;

let openSheets = 0;
let lastClosedAt = -Infinity;

/**
 * UIKit drops a modal that opens as another closes, and leaves the app frozen when two close together. So only a
 * sheet that opens alone is a modal, and any other is an overlay. An overlay also covers the system's pickers and
 * share sheet, so those must be opened from a first sheet.
 */
export default function SheetWindow({ onRequestClose, children }: SheetWindowProps): ReactElement {
  const [alone] = useState(() => openSheets === 0 && performance.now() - lastClosedAt >= LETTING_GO_MS);
  const [opacity] = useState(() => new Animated.Value(0));

  useLayoutEffect(() => {
    openSheets++;
    // The field behind would go on taking keys, and the sheet would not know to rise above them.
    Keyboard.dismiss();
    // Not the modal's own fade, during which UIKit will not close it.
    Animated.timing(opacity, { toValue: 1, duration: FADE_MS, useNativeDriver: true }).start();
    return () => {
      openSheets--;
      lastClosedAt = performance.now();
    };
  }, [opacity]);

  const content = (
    <Animated.View
      style={[shared.fill, { opacity }]}
      onAccessibilityEscape={onRequestClose}
      // A touch would otherwise pass up to whatever holds the sheet.
      onStartShouldSetResponder={() => true}
    >
      {children}
    </Animated.View>
  );
  if (!alone) return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal transparent animationType="none" onRequestClose={onRequestClose}>
      {content}
    </Modal>
  );
}
