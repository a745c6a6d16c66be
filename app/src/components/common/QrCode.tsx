import { useMemo, type ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { brand } from '@/theme';

interface QrCodeProps {
  text: string;
  size: number;
}

/** Always dark on white, which is what cameras read. */
export default function QrCode({ text, size }: QrCodeProps): ReactElement {
  const code = useMemo(() => encode(text, { ecc: 'M', border: 4 }), [text]);
  const squares = code.data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : ''))).join('');
  return (
    <Svg
      role="img"
      aria-label="QR code of the link"
      width={size}
      height={size}
      viewBox={`0 0 ${code.size} ${code.size}`}
    >
      <Rect width={code.size} height={code.size} rx={2} fill={brand.white} />
      <Path d={squares} fill={brand.black} />
    </Svg>
  );
}
