import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import IconAction from '@/components/common/IconAction';
import { useAlbum } from '@/hooks/useAlbum';
import { radius, useAppTheme } from '@/theme';
import AddMediaDialog from './AddMediaDialog';
import FailedUploads from './FailedUploads';
import TileRow from './TileRow';

interface HoleCameraButtonProps {
  roundId: string;
  hole: number;
}

/** Adds to a hole, and counts what the hole has. */
function HoleCameraButton({ roundId, hole }: HoleCameraButtonProps): ReactElement {
  const { colors } = useAppTheme();
  // The dialog keeps the hole that it opened on, though a score from another phone may move the card on.
  const [openHole, setOpenHole] = useState<number | null>(null);
  const album = { roundId };
  const { shots } = useAlbum(album);
  const ofHole = shots.filter((shot) => shot.hole === (openHole ?? hole));
  const failed = shots.some(({ upload }) => upload?.problem);
  const [backgroundColor, color] = failed ? [colors.error, colors.onError] : [colors.primary, colors.onPrimary];
  const state = failed ? ', an upload failed' : ofHole.length > 0 ? `, ${ofHole.length} added` : '';
  const close = (): void => setOpenHole(null);
  return (
    <View>
      <IconAction
        icon="camera"
        label={`Camera, hole ${hole}${state}`}
        color={colors.primary}
        onPress={() => setOpenHole(hole)}
      />
      {state !== '' && (
        <Text aria-hidden allowFontScaling={false} style={[styles.count, { backgroundColor, color }]}>
          {failed ? '!' : ofHole.length}
        </Text>
      )}
      {openHole !== null && (
        <AddMediaDialog album={album} hole={openHole} onDismiss={close}>
          {ofHole.length > 0 && <TileRow shots={ofHole} album={album} columns={4} onOpen={close} />}
          <FailedUploads album={album} />
        </AddMediaDialog>
      )}
    </View>
  );
}

export default memo(HoleCameraButton);

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 18,
    paddingHorizontal: 4,
    overflow: 'hidden',
    borderRadius: radius.chip,
    pointerEvents: 'none',
    fontSize: 11,
    lineHeight: 18,
    fontWeight: '700',
    textAlign: 'center',
  },
});
