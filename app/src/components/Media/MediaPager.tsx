import type { Size } from '@golf/core/media/limits';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Icon } from 'react-native-paper';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { describeShot, type Shot } from '@/services/photos/shots';
import { shared } from '@/styles/shared';
import { brand, radius, useAppTheme } from '@/theme';
import Picture from './Picture';
import VideoPlayback from './VideoPlayback';

interface MediaPagerProps {
  shots: Shot[];
  index: number;
  onIndexChange: (index: number) => void;
  onSwipeDown: () => void;
}

/** Zooming pans to the picture's own edges. Unsent media has no known shape, and takes the whole stage. */
function sizeOn(stage: Size, { item }: Shot): Size {
  if (!item) return stage;
  const scale = Math.min(stage.width / item.width, stage.height / item.height);
  return { width: item.width * scale, height: item.height * scale };
}

/** Swipes between photos and videos, pinches and double-taps to zoom, and plays. */
export default function MediaPager({ shots, index, onIndexChange, onSwipeDown }: MediaPagerProps): ReactElement {
  const { colors } = useAppTheme();
  const gallery = useRef<GalleryRefType>(null);
  const shownIndex = useRef(index);
  const [stage, setStage] = useState<Size | null>(null);
  const [playingId, setPlayingId] = useState<string | null>(null);
  const shot = shots[index]!;

  // The index also moves by the arrows, and when others add photos ahead of this one.
  useEffect(() => {
    if (shownIndex.current !== index) gallery.current?.setIndex(index);
    shownIndex.current = index;
  }, [index]);
  useEffect(() => setPlayingId(null), [shot.id]);

  function follow(swipedTo: number): void {
    if (swipedTo === shownIndex.current) return;
    shownIndex.current = swipedTo;
    onIndexChange(swipedTo);
  }

  const renderShot = useCallback(
    ({ id }: Shot): ReactElement => {
      // The gallery redraws a page only for a new `renderItem`, so this one follows `shots`.
      const page = shots.find((candidate) => candidate.id === id)!;
      const full = page.kind === 'photo' ? page.uri : null;
      return (
        <View accessible role="img" aria-label={describeShot(page)} style={sizeOn(stage!, page)}>
          {page.item && page.thumbnailUri && <Picture uri={page.thumbnailUri} />}
          {full && <Picture uri={full} contentFit="contain" allowDownscaling={false} />}
        </View>
      );
    },
    [shots, stage],
  );

  return (
    <GestureHandlerRootView style={styles.stage}>
      <View
        style={shared.fill}
        onLayout={({ nativeEvent: { layout } }) => setStage({ width: layout.width, height: layout.height })}
      >
        {stage && (
          <Gallery
            ref={gallery}
            data={shots}
            initialIndex={index}
            keyExtractor={({ id }) => id}
            renderItem={renderShot}
            windowSize={3}
            gap={16}
            tapOnEdgeToItem={false}
            zoomEnabled={shot.kind === 'photo'}
            onIndexChange={follow}
            onSwipe={(direction) => direction === 'down' && gallery.current?.getState().scale === 1 && onSwipeDown()}
          />
        )}
      </View>
      {shot.kind === 'video' && shot.uri && playingId === shot.id && (
        <VideoPlayback uri={shot.uri} onEnd={() => setPlayingId(null)} />
      )}
      {shot.kind === 'video' && playingId !== shot.id && (
        <Pressable
          role="button"
          aria-label="Play"
          onPress={() => setPlayingId(shot.id)}
          style={({ pressed }) => [styles.play, { backgroundColor: colors.photoScrim }, pressed && shared.pressed]}
        >
          <Icon source="play" size={44} color={brand.white} />
        </Pressable>
      )}
    </GestureHandlerRootView>
  );
}

const PLAY_SIZE = 76;

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  play: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    width: PLAY_SIZE,
    height: PLAY_SIZE,
    margin: -PLAY_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: brand.white,
  },
});
