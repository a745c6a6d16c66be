import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { useAppTheme } from '@/theme';

export const HILLS_HEIGHT = 80;

const FAR = 'M0 7C40 -2 85 -2 125 8C155 15 170 26 195 26S235 15 265 8C305 -2 350 -2 390 7V80H0Z';
const NEAR = 'M0 20C40 8 85 6 125 17C155 25 170 42 195 42S235 25 265 17C305 6 350 8 390 20V80H0Z';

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
