import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Image, Platform, StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import ChoiceChip from '@/components/common/ChoiceChip';
import Loading from '@/components/common/Loading';
import Notice from '@/components/common/Notice';
import PillButton from '@/components/common/PillButton';
import Sheet from '@/components/common/Sheet';
import { useAlbum } from '@/hooks/useAlbum';
import { messageOf } from '@/services/api/client';
import { shareFile } from '@/services/storage/shareFile';
import type { Album } from '@/stores/uploads';
import { shared } from '@/styles/shared';
import { radius, useAppTheme } from '@/theme';
import Poster, { type PosterContent } from './Poster';

interface PosterDialogProps extends PosterContent {
  heading: string;
  fileName: string;
  /** Where its photo comes from. */
  album: Album;
  onDismiss: () => void;
}

/** A photo that has not come by then, on a weak signal, is left out. */
const PHOTO_PATIENCE_MS = 8000;
const IN_A_BROWSER = Platform.OS === 'web';

/** Draws a poster out of sight, shows the captured image, and shares exactly that. */
export default function PosterDialog({
  heading,
  fileName,
  album,
  onDismiss,
  ...content
}: PosterDialogProps): ReactElement {
  const { colors } = useAppTheme();
  const poster = useRef<View>(null);
  const photos = useAlbum(album).shots.flatMap(({ kind, uri }) => (kind === 'photo' && uri ? uri : []));
  const [choice, setChoice] = useState(0);
  const [aspectRatio, setAspectRatio] = useState<number>();
  const [outcomes, setOutcomes] = useState<Record<string, 'loaded' | 'failed'>>({});
  const wanted = photos[choice % photos.length];
  const photoUri = wanted && outcomes[wanted] !== 'failed' ? wanted : null;
  const ready = aspectRatio !== undefined && (!photoUri || outcomes[photoUri] === 'loaded');
  const settle = (uri: string, outcome: 'loaded' | 'failed'): void =>
    setOutcomes((before) => ({ ...before, [uri]: outcome }));

  const capture = useMutation({
    mutationFn: () =>
      captureRef(poster, { format: 'jpg', quality: 0.92, result: IN_A_BROWSER ? 'data-uri' : 'tmpfile' }),
    gcTime: 0,
  });
  const share = useMutation({
    mutationFn: (uri: string) => shareFile({ name: `${fileName}.jpg`, mimeType: 'image/jpeg', uri }),
    gcTime: 0,
  });

  const { mutate: takePicture } = capture;
  useEffect(() => {
    // A frame's wait lets the view that was just laid out be drawn.
    const timer = ready
      ? setTimeout(takePicture, 50)
      : photoUri
        ? setTimeout(settle, PHOTO_PATIENCE_MS, photoUri, 'failed')
        : undefined;
    return () => clearTimeout(timer);
  }, [ready, photoUri, aspectRatio, takePicture]);

  const image = ready ? capture.data : undefined;
  return (
    <Sheet
      visible
      tall
      title={heading}
      onDismiss={onDismiss}
      footer={
        <>
          {share.error && <Notice tone="error">{messageOf(share.error)}</Notice>}
          <PillButton
            icon={IN_A_BROWSER ? 'download' : 'share-variant'}
            label={IN_A_BROWSER ? 'Download image' : 'Share image'}
            disabled={!image}
            busy={share.isPending}
            onPress={() => share.mutate(image!)}
          />
        </>
      }
    >
      {photos.length > 1 && (
        <View style={shared.wrap}>
          <ChoiceChip icon="image-multiple" label="Use another photo" onPress={() => setChoice(choice + 1)} />
        </View>
      )}
      {capture.error ? (
        <Notice tone="error" action={{ label: 'Try again', onPress: () => takePicture() }}>
          The image could not be made.
        </Notice>
      ) : image ? (
        <Image
          source={{ uri: image }}
          alt={`The image to share, of ${content.title}`}
          style={[styles.preview, { aspectRatio, borderColor: colors.outlineVariant }]}
        />
      ) : (
        <Loading />
      )}
      <View aria-hidden style={styles.outOfSight}>
        <View
          ref={poster}
          collapsable={false}
          testID="poster"
          onLayout={({ nativeEvent: { layout } }) => setAspectRatio(layout.width / layout.height)}
        >
          <Poster
            {...content}
            photo={
              photoUri
                ? {
                    uri: photoUri,
                    onShown: () => settle(photoUri, 'loaded'),
                    onError: () => settle(photoUri, 'failed'),
                  }
                : null
            }
          />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { width: '100%', borderRadius: radius.card, borderWidth: 1 },
  outOfSight: { position: 'absolute', left: -5000, bottom: 0 },
});
