import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { useUploads, type Upload } from '@/stores/uploads';
import { brand, spacing, useAppTheme } from '@/theme';

interface UploadBadgeProps {
  upload: Upload;
}

/** A band along the foot of a tile that is not on the server yet. */
export default function UploadBadge({ upload }: UploadBadgeProps): ReactElement {
  const { colors } = useAppTheme();
  const percent = useUploads(({ sending }) => (sending?.id === upload.id ? Math.round(sending.progress * 100) : null));
  const [backgroundColor, color] = upload.problem
    ? [colors.error, colors.onError]
    : [colors.photoScrim, colors.onPhoto];
  return (
    <View style={[styles.band, { backgroundColor }]}>
      <Icon source={upload.problem ? 'alert-circle' : 'cloud-upload-outline'} size={14} color={color} />
      <Text variant="labelSmall" maxFontSizeMultiplier={1.2} numberOfLines={1} style={{ color }}>
        {upload.problem ? 'Failed' : percent === null ? 'Pending' : `${percent}%`}
      </Text>
      {percent !== null && <View style={[styles.progress, { width: `${percent}%` }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  progress: { position: 'absolute', left: 0, top: -3, height: 3, backgroundColor: brand.gold },
});
