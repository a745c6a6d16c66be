import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { describeShot, type Shot } from '@/services/photos/shots';
import type { Album } from '@/stores/uploads';
import { shared } from '@/styles/shared';
import { radius, spacing, useAppTheme } from '@/theme';
import { formatDuration } from '@/utils/dates';
import Picture from './Picture';
import UploadBadge from './UploadBadge';

interface MediaTileProps {
  shot: Shot;
  /** What the viewer swipes through. */
  album: Album;
  /** How many more there are than tiles. */
  more?: number;
  onOpen?: () => void;
  /** It is as wide as the screen, which a thumbnail is too small for. */
  wide?: boolean;
}

/** A thumbnail that opens the viewer. */
export default function MediaTile({ shot, album, more, onOpen, wide }: MediaTileProps): ReactElement {
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const [failedUri, setFailedUri] = useState<string>();
  const { upload, thumbnailUri, durationSec } = shot;
  const state = upload && (upload.problem ? 'failed' : 'pending');
  const scrim = { backgroundColor: colors.photoScrim };

  function open(): void {
    onOpen?.();
    navigation.navigate('MediaViewer', { mediaId: shot.id, ...album });
  }

  return (
    <Pressable
      role="button"
      aria-label={[describeShot(shot), state, more && `and ${more} more`].filter(Boolean).join(', ')}
      onPress={open}
      style={({ pressed }) => [
        styles.tile,
        { backgroundColor: colors.surfaceVariant },
        wide ? styles.wide : styles.square,
        pressed && shared.pressed,
      ]}
    >
      {(!thumbnailUri || failedUri === thumbnailUri) && (
        <Icon source={shot.kind === 'video' ? 'video-outline' : 'image-outline'} size={28} color={colors.outline} />
      )}
      {thumbnailUri && <Picture uri={thumbnailUri} onError={() => setFailedUri(thumbnailUri)} />}
      {wide && shot.kind === 'photo' && shot.uri && <Picture uri={shot.uri} />}
      {shot.kind === 'video' && (
        <View style={[styles.length, scrim]}>
          <Icon source="play" size={14} color={colors.onPhoto} />
          <Text variant="labelSmall" maxFontSizeMultiplier={1.2} style={{ color: colors.onPhoto }}>
            {durationSec === null ? 'Video' : formatDuration(Math.round(durationSec))}
          </Text>
        </View>
      )}
      {upload && <UploadBadge upload={upload} />}
      {more ? (
        <View style={[StyleSheet.absoluteFill, styles.centre, scrim]}>
          <Text variant="titleLarge" style={[shared.bold, { color: colors.onPhoto }]}>{`+${more}`}</Text>
        </View>
      ) : null}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.chip,
  },
  square: { flex: 1, aspectRatio: 1 },
  wide: { width: '100%', aspectRatio: 4 / 3 },
  centre: { alignItems: 'center', justifyContent: 'center' },
  length: {
    position: 'absolute',
    top: 6,
    right: 6,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: 7,
    paddingVertical: 1,
    borderRadius: radius.pill,
  },
});
