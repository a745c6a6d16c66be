import paths from 'icon-paths';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

interface SvgIconProps {
  name: string;
  color: string;
  size: number;
}

/** A browser would otherwise shrink an SVG beside long text. */
const WHOLE = { flexShrink: 0 };

/** What Paper's `Icon` draws with, by way of an alias in metro.config.js. */
export default function SvgIcon({ name, color, size }: SvgIconProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={WHOLE}>
      <Path d={paths[name]} fill={color} />
    </Svg>
  );
}
