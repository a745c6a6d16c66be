import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import IconAction from '@/components/common/IconAction';
import Notice from '@/components/common/Notice';
import ScreenLayout from '@/components/common/ScreenLayout';
import { goBack } from '@/navigation/navigationRef';
import type { Shot } from '@/services/photos/shots';
import { retryUpload } from '@/services/photos/uploadQueue';
import { useUploads } from '@/stores/uploads';
import { shared } from '@/styles/shared';
import { brand, spacing, TAP_TARGET } from '@/theme';
import { formatDay } from '@/utils/dates';
import MediaPager from './MediaPager';
import ViewerActions from './ViewerActions';

export interface ShotViewerProps {
  shots: Shot[];
  /** There are more than have loaded. */
  more?: boolean;
  mediaId: string;
  onShow: (mediaId: string) => void;
  /** Stands in while the wanted one is not among the shots. */
  children: ReactNode;
}

/** The words give way to the picture. */
const CAPTION_SCALE = 1.3;

function titleOf({ hole, item, day }: Shot): string {
  return [hole && `Hole ${hole}`, item?.courseName].filter(Boolean).join(' · ') || formatDay(day);
}

function bylineOf({ item, hole, day }: Shot, progress: number | null): string {
  if (!item) return progress === null ? 'Not sent yet' : `Sending, ${Math.round(progress * 100)}%`;
  return hole || item.courseName ? `${item.ownerName} · ${formatDay(day)}` : item.ownerName;
}

/** One photo or video of many, on the whole screen. */
export default function ShotViewer({ shots, more, mediaId, onShow, children }: ShotViewerProps): ReactElement {
  const found = shots.findIndex(({ id }) => id === mediaId);
  // When the one in view is deleted, its neighbour takes its place.
  const lastIndex = useRef(-1);
  const index = found >= 0 ? found : Math.min(lastIndex.current, shots.length - 1);
  const shot = shots[index];
  const progress = useUploads(({ sending }) => (sending?.id === mediaId ? sending.progress : null));

  const shownId = shot?.id;
  useEffect(() => {
    if (!shownId && lastIndex.current >= 0) goBack();
    if (shownId && shownId !== mediaId) onShow(shownId);
    lastIndex.current = index;
  }, [index, mediaId, onShow, shownId]);

  if (!shot) return <ScreenLayout title="Photo">{children}</ScreenLayout>;

  const show = (at: number): void => shots[at] && onShow(shots[at].id);
  const arrow = (icon: string, label: string, at: number): ReactElement =>
    shots[at] ? (
      <IconAction icon={icon} label={label} color={brand.white} onPress={() => show(at)} />
    ) : (
      <View style={styles.noArrow} />
    );

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="light" />
      <View style={styles.bar}>
        <IconAction icon="close" label="Close" color={brand.white} onPress={goBack} />
        <Text
          variant="titleSmall"
          maxFontSizeMultiplier={CAPTION_SCALE}
          style={[shared.grow, shared.figures, styles.ink]}
        >
          {`${index + 1} of ${shots.length}${more ? '+' : ''}`}
        </Text>
        <ViewerActions key={shot.id} shot={shot} />
      </View>
      <MediaPager shots={shots} index={index} onIndexChange={show} onSwipeDown={goBack} />
      {shot.upload?.problem && (
        <View style={styles.problem}>
          <Notice tone="error" action={{ label: 'Retry', onPress: () => void retryUpload(shot.id) }}>
            {`The upload failed. ${shot.upload.problem}`}
          </Notice>
        </View>
      )}
      <View style={styles.bar}>
        {arrow('chevron-left', 'Previous', index - 1)}
        <View aria-live="polite" style={shared.grow}>
          <Text
            role="heading"
            aria-level={1}
            variant="titleMedium"
            numberOfLines={2}
            maxFontSizeMultiplier={CAPTION_SCALE}
            style={[shared.bold, shared.centred, styles.ink]}
          >
            {titleOf(shot)}
          </Text>
          <Text
            variant="bodyMedium"
            numberOfLines={2}
            maxFontSizeMultiplier={CAPTION_SCALE}
            style={[shared.centred, styles.byline]}
          >
            {bylineOf(shot, progress)}
          </Text>
        </View>
        {arrow('chevron-right', 'Next', index + 1)}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: brand.black },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: spacing.sm,
  },
  ink: { color: brand.white },
  byline: { color: brand.paleGreen },
  noArrow: { width: TAP_TARGET },
  problem: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
