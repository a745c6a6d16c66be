import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { brand, useAppTheme } from '@/theme';
import { MARK } from '@/theme/mark';

interface MarkProps {
  size: number;
  /** The colour of the stick and the dots, where the ground is not the theme's. */
  color?: string;
}

export default function Mark({ size, color }: MarkProps): ReactElement {
  const { colors } = useAppTheme();
  const ink = color ?? colors.primary;
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Path d={MARK.green} fill={brand.midGreen} />
      <Path d={MARK.pennant} fill={brand.gold} />
      <Path d={MARK.stick} fill={ink} />
      {MARK.way.map(([x, y, r]) => (
        <Circle key={x} cx={x} cy={y} r={r} fill={ink} />
      ))}
    </Svg>
  );
}
