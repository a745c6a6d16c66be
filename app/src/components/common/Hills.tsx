import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { useAppTheme } from '@/theme';

export const HILLS_HEIGHT = 80;

const FAR = 'M0 6C40 -2 90 -2 130 8S180 30 195 30S220 18 260 8S350 -2 390 6V80H0Z';
const NEAR = 'M0 20C40 8 95 5 135 17S180 46 195 46S215 29 255 17S350 8 390 20V80H0Z';

/** Two hills and their valley along the bottom of the screen, down behind the home bar. */
export default function Hills(): ReactElement {
  const { colors } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={styles.hills}>
      <Svg width="100%" height={HILLS_HEIGHT} viewBox="0 0 390 80" preserveAspectRatio="none" aria-hidden>
        <Path d={FAR} fill={colors.hillFar} />
        <Path d={NEAR} fill={colors.hillNear} />
      </Svg>
      <View style={[styles.ground, { paddingBottom: bottom, backgroundColor: colors.hillNear }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  hills: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  // Overlaps the hills a little, so that no seam shows.
  ground: { marginTop: -2, paddingTop: 2 },
});
