import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

interface PictureProps extends Omit<ImageProps, 'source'> {
  uri: string;
}

/** A photo that fills its parent, which names it for screen readers. */
export default function Picture({ uri, ...image }: PictureProps): ReactElement {
  // A phone caches by the path alone, so a photo outlives its signature and still shows with no signal.
  const source = Platform.OS === 'web' ? { uri } : { uri, cacheKey: uri.split('?')[0] };
  return <Image source={source} accessibilityLabel="" style={StyleSheet.absoluteFill} {...image} />;
}
