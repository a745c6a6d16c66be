import type { Trip } from '@golf/core/schemas/trip';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import PillButton from '@/components/common/PillButton';
import ShareLinkDialog from '@/components/common/ShareLinkDialog';
import { closeJoinLink, openJoinLink } from '@/services/api/tripJoining';
import { showError, showToast } from '@/services/toast';

interface JoinLinkDialogProps {
  trip: Trip;
  onDismiss: () => void;
}

/** The trip's join link, which is made on opening this if there is none. */
export default function JoinLinkDialog({ trip, onDismiss }: JoinLinkDialogProps): ReactElement {
  const [hadLink] = useState(trip.joinToken !== null);
  const [revoking, setRevoking] = useState(false);
  const { mutate: makeLink } = useMutation({
    mutationFn: openJoinLink,
    onError: (error) => {
      onDismiss();
      showError(error);
    },
  });

  useEffect(() => {
    if (!hadLink) makeLink(trip.id);
  }, [hadLink, makeLink, trip.id]);

  async function revoke(): Promise<void> {
    await closeJoinLink(trip.id);
    onDismiss();
    showToast('The join link no longer works');
  }

  return (
    <ShareLinkDialog
      visible
      title="Join link"
      message="Anyone who has this link can join the trip, or claim a guest’s place."
      path={trip.joinToken ? `/join/${trip.joinToken}` : undefined}
      onDismiss={onDismiss}
    >
      {trip.joinToken && (
        <PillButton label="Turn the link off" icon="link-off" tone="plain" onPress={() => setRevoking(true)} />
      )}
      <ConfirmDialog
        visible={revoking}
        title="Turn the link off?"
        message="Those who have joined stay. Sharing again makes a new link."
        confirmLabel="Turn off"
        danger
        onConfirm={revoke}
        onDismiss={() => setRevoking(false)}
      />
    </ShareLinkDialog>
  );
}
