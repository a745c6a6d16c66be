import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Notice from '@/components/common/Notice';
import { useOnline } from '@/hooks/useOnline';
import { brand, spacing } from '@/theme';

interface VideoPlaybackProps {
  uri: string;
  onEnd: () => void;
}

/** Plays a video with the system's own controls. It lies over the pager, whose gestures would take their touches. */
export default function VideoPlayback({ uri, onEnd }: VideoPlaybackProps): ReactElement {
  // A freshly signed address must not restart it.
  const [source] = useState(uri);
  const online = useOnline();
  const player = useVideoPlayer(source);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const [started, setStarted] = useState(false);
  useEventListener(player, 'playToEnd', onEnd);
  useEffect(() => {
    if (started || status !== 'readyToPlay') return;
    setStarted(true);
    player.play();
  }, [player, started, status]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.stage]}>
      <VideoView player={player} nativeControls playsInline contentFit="contain" style={styles.video} />
      {status === 'error' && (
        <View style={styles.problem}>
          <Notice tone="error" action={{ label: 'Close', onPress: onEnd }}>
            {online ? 'This video cannot be played on this device.' : 'This video will play when you have signal.'}
          </Notice>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { justifyContent: 'center', backgroundColor: brand.black },
  video: { width: '100%', height: '100%' },
  problem: { position: 'absolute', left: spacing.lg, right: spacing.lg },
});
