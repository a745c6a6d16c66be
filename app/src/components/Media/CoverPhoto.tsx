import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { absoluteUrl } from '@/services/api/client';
import { radius } from '@/theme';
import Picture from './Picture';

interface CoverPhotoProps {
  url: string | null | undefined;
}

/** The photo on a card in a list. */
export default function CoverPhoto({ url }: CoverPhotoProps): ReactElement | null {
  return url ? <Picture uri={absoluteUrl(url)} style={styles.photo} /> : null;
}

const styles = StyleSheet.create({ photo: { width: 80, height: 80, borderRadius: radius.chip } });
