import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { absoluteUrl } from '@/services/api/client';
import { imageSource } from '@/services/photos/shots';
import { radius } from '@/theme';

interface CoverPhotoProps {
  url: string | null | undefined;
}

/** The photo on a card in a list. */
export default function CoverPhoto({ url }: CoverPhotoProps): ReactElement | null {
  return url ? <Image source={imageSource(absoluteUrl(url))} alt="" style={styles.photo} /> : null;
}

const styles = StyleSheet.create({ photo: { width: 80, height: 80, borderRadius: radius.chip } });
