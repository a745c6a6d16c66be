import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useAlbum } from '@/hooks/useAlbum';
import { describeShot } from '@/services/photos/shots';
import type { Album } from '@/stores/uploads';
import { shared } from '@/styles/shared';
import { brand, radius, spacing, useAppTheme } from '@/theme';
import AddMediaButton from './AddMediaButton';
import Fairway from './Fairway';
import Picture from './Picture';

interface MediaHeroProps {
  album: Album;
  canAdd?: boolean;
  /** Keeps to a strip even with a photo, where what follows matters more. */
  slim?: boolean;
}

export const SLIM_RATIO = 3;

/** The album's cover: a round's first photo or a trip's newest, and a drawing until there is one. */
export default function MediaHero({ album, canAdd, slim }: MediaHeroProps): ReactElement {
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const cover = useAlbum(album).shots.find(({ kind, uri, upload }) => kind === 'photo' && uri && !upload?.problem);
  return (
    <View style={[styles.hero, (slim || !cover) && styles.slim]}>
      <Fairway sky={colors.primaryContainer} />
      {cover && (
        <Pressable
          role="button"
          aria-label={`Cover: ${describeShot(cover)}`}
          onPress={() => navigation.navigate('MediaViewer', { mediaId: cover.id, ...album })}
          style={({ pressed }) => [StyleSheet.absoluteFill, pressed && shared.pressed]}
        >
          <Picture uri={cover.thumbnailUri!} />
          <Picture uri={cover.uri!} />
        </Pressable>
      )}
      {canAdd && (
        <View style={[styles.camera, { boxShadow: `0 2px 8px ${colors.photoScrim}` }]}>
          <AddMediaButton album={album} color={brand.deepGreen} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { width: '100%', aspectRatio: 16 / 10, overflow: 'hidden', borderRadius: radius.card },
  slim: { aspectRatio: SLIM_RATIO },
  camera: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: brand.white,
  },
});
