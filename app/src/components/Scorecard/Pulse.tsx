import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Platform, StyleSheet } from 'react-native';

interface PulseProps {
  color: string;
}

/** Lights its parent once, as it mounts. */
export default function Pulse({ color }: PulseProps): ReactElement {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fade = Animated.timing(opacity, {
      toValue: 0,
      delay: 250,
      duration: 700,
      useNativeDriver: Platform.OS !== 'web',
    });
    fade.start();
    return () => fade.stop();
  }, [opacity]);
  return <Animated.View style={[StyleSheet.absoluteFill, { zIndex: -1, opacity, backgroundColor: color }]} />;
}
