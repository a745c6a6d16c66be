import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Ellipse, Path, Rect } from 'react-native-svg';
import { brand } from '@/theme';

interface FairwayProps {
  sky: string;
}

/** Fills its parent with a green among hills, where there is no photo. */
export default function Fairway({ sky }: FairwayProps): ReactElement {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 360 120"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Rect width={360} height={120} fill={sky} />
      <Path d="M0 66C50 44 96 46 150 62s130-26 210-14V120H0Z" fill={brand.midGreen} opacity={0.35} />
      <Path d="M0 92C60 66 150 64 220 80s100 2 140-6V120H0Z" fill={brand.midGreen} />
      <Ellipse cx={126} cy={84} rx={46} ry={8} fill={brand.paleGreen} opacity={0.4} />
      <Path d="M0 108C70 96 130 114 210 104s110-14 150-8V120H0Z" fill={brand.deepGreen} />
      <Ellipse cx={132} cy={84} rx={4} ry={1.4} fill={brand.deepGreen} />
      <Path d="M133 30l24 8-24 8Z" fill={brand.gold} />
      <Rect x={131} y={29} width={2} height={55} rx={1} fill={brand.white} />
      <Ellipse cx={108} cy={85} rx={2} ry={2} fill={brand.white} />
    </Svg>
  );
}
