import type { Size } from '@golf/core/media/limits';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Picture from '@/components/Media/Picture';
import { POSTER_WIDTH, units } from './posterUnits';

export interface PosterPhotoProps {
  uri: string;
  onShown: () => void;
  onError: () => void;
}

const FRAME = { width: units(POSTER_WIDTH), height: units(210) };
/** Of a tall photo's spare height, the share cut from the top. Faces are usually above the middle. */
const CUT_FROM_TOP = 0.35;

function covering({ width, height }: Size): Size & { left: number; top: number } {
  const scale = Math.max(FRAME.width / width, FRAME.height / height);
  const size = { width: width * scale, height: height * scale };
  return { ...size, left: (FRAME.width - size.width) / 2, top: (FRAME.height - size.height) * CUT_FROM_TOP };
}

/** Cropped by its layout, since a browser's capture ignores `object-fit` and blurs a background image. */
export default function PosterPhoto({ uri, onShown, onError }: PosterPhotoProps): ReactElement {
  const [size, setSize] = useState<Size>(FRAME);
  return (
    <View style={styles.frame}>
      <Picture
        uri={uri}
        loading="eager"
        style={covering(size)}
        onLoad={({ source }) => {
          setSize(source);
          onShown();
        }}
        onError={onError}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { ...FRAME, overflow: 'hidden' } });
