import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { brand } from '@/theme';
import { units } from './posterUnits';

interface PosterTextProps extends TextProps {
  size: number;
  bold?: boolean;
  color?: string;
}

/** A poster looks the same whatever its maker's theme and text size. Long text wraps: a capture draws no ellipsis. */
export default function PosterText({ size, bold, color = brand.ink, style, ...text }: PosterTextProps): ReactElement {
  const type = {
    color,
    fontSize: units(size),
    lineHeight: units(size * 1.25),
    fontWeight: bold ? '700' : '400',
  } as const;
  return <Text allowFontScaling={false} style={[type, style]} {...text} />;
}
