import { useLayoutEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

const SLIDE_MS = 350;

/** For a row whose distance from the top of its list is `top`: the offset that glides it from its last place. */
export function useSlide(top: number): Animated.Value {
  const [offset] = useState(() => new Animated.Value(0));
  const lastTop = useRef(top);

  useLayoutEffect(() => {
    if (lastTop.current === top) return;
    offset.setValue(lastTop.current - top);
    lastTop.current = top;
    void AccessibilityInfo.isReduceMotionEnabled().then((still) =>
      Animated.timing(offset, {
        toValue: 0,
        duration: still ? 0 : SLIDE_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
  }, [top, offset]);

  return offset;
}
