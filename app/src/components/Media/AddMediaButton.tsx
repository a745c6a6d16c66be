import { useState, type ReactElement } from 'react';
import IconAction from '@/components/common/IconAction';
import PillButton from '@/components/common/PillButton';
import type { Album } from '@/stores/uploads';
import { useAppTheme } from '@/theme';
import AddMediaDialog from './AddMediaDialog';

interface AddMediaButtonProps {
  album: Album;
  /** A pill with words, in place of the bare icon. */
  worded?: boolean;
  color?: string;
}

export default function AddMediaButton({ album, worded, color }: AddMediaButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const [open, setOpen] = useState(false);
  const onPress = (): void => setOpen(true);
  return (
    <>
      {worded ? (
        <PillButton icon="camera" label="Add photos" tone="tonal" onPress={onPress} />
      ) : (
        <IconAction icon="camera" label="Add a photo or video" color={color ?? colors.primary} onPress={onPress} />
      )}
      {open && <AddMediaDialog album={album} onDismiss={() => setOpen(false)} />}
    </>
  );
}
