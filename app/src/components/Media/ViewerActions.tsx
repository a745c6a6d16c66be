import { useState, type ReactElement } from 'react';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import IconAction from '@/components/common/IconAction';
import { useAction } from '@/hooks/useAction';
import { deleteShot, shareShot } from '@/services/photos/shotActions';
import type { Shot } from '@/services/photos/shots';
import { useMe } from '@/stores/session';
import { brand } from '@/theme';
import MoveToHoleDialog from './MoveToHoleDialog';

interface ViewerActionsProps {
  shot: Shot;
}

/** Share for everyone, and move and delete for the owner. */
export default function ViewerActions({ shot }: ViewerActionsProps): ReactElement {
  const [dialog, setDialog] = useState<'move' | 'delete' | null>(null);
  const share = useAction(shareShot);
  const { item, upload } = shot;
  const me = useMe();
  const mine = !item || item.ownerId === me.id;
  const roundId = item ? item.roundId : upload.album.roundId;
  const close = (): void => setDialog(null);
  return (
    <>
      <IconAction
        icon={share.isPending ? 'timer-sand' : 'share-variant'}
        label="Share or save"
        color={brand.white}
        onPress={() => !share.isPending && share.mutate(shot)}
      />
      {mine && roundId && (
        <IconAction
          icon="flag-outline"
          label="Move to another hole"
          color={brand.white}
          onPress={() => setDialog('move')}
        />
      )}
      {mine && (
        <IconAction icon="delete-outline" label="Delete" color={brand.white} onPress={() => setDialog('delete')} />
      )}
      {dialog === 'move' && roundId && <MoveToHoleDialog shot={shot} roundId={roundId} onDismiss={close} />}
      <ConfirmDialog
        visible={dialog === 'delete'}
        title={`Delete this ${shot.kind}?`}
        message={
          item
            ? 'It goes for everyone, and cannot be brought back.'
            : 'It has not been sent, and cannot be brought back.'
        }
        confirmLabel={`Delete ${shot.kind}`}
        danger
        onConfirm={() => deleteShot(shot)}
        onDismiss={close}
      />
    </>
  );
}
