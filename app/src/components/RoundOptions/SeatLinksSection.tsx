import type { Round, RoundPlayer, SeatLink } from '@golf/core/schemas/round';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import Card from '@/components/common/Card';
import ListRow from '@/components/common/ListRow';
import Muted from '@/components/common/Muted';
import Notice from '@/components/common/Notice';
import PillButton from '@/components/common/PillButton';
import SectionTitle from '@/components/common/SectionTitle';
import ShareLinkDialog from '@/components/common/ShareLinkDialog';
import { api, messageOf } from '@/services/api/client';
import { showToast } from '@/services/toast';

interface SeatLinksSectionProps {
  round: Round;
}

export default function SeatLinksSection({ round }: SeatLinksSectionProps): ReactElement | null {
  const pathOf = ({ id }: RoundPlayer): string => `/rounds/${round.id}/players/${id}/link`;
  const link = useMutation({
    mutationFn: async (guest: RoundPlayer) => (await api.post<SeatLink>(pathOf(guest))).data,
  });
  const revoke = useMutation({
    mutationFn: (guest: RoundPlayer) => api.delete(pathOf(guest)),
    onSuccess() {
      link.reset();
      showToast('The link no longer works');
    },
  });
  const guests = round.players.filter(({ userId }) => !userId);
  // The dialog closes by itself once the seat is taken.
  const invited = link.isError ? undefined : guests.find(({ id }) => id === link.variables?.id);
  if (guests.length === 0) return null;

  return (
    <>
      <SectionTitle>Invite a guest</SectionTitle>
      <Muted>With a link or QR code, a guest signs in and takes over their seat and its scores.</Muted>
      <Card>
        {guests.map((guest) => (
          <ListRow key={guest.id} icon="qrcode" title={`Invite ${guest.name}`} onPress={() => link.mutate(guest)} />
        ))}
      </Card>
      {link.error && <Notice tone="error">{messageOf(link.error)}</Notice>}
      {invited && (
        <ShareLinkDialog
          visible
          title={`${invited.name}'s seat`}
          message="Whoever opens this first takes the seat."
          path={link.data && `/seat/${link.data.token}`}
          onDismiss={() => [link, revoke].forEach(({ reset }) => reset())}
        >
          {revoke.error && <Notice tone="error">{messageOf(revoke.error)}</Notice>}
          <PillButton
            label="Revoke link"
            icon="link-off"
            tone="plain"
            disabled={!link.data}
            busy={revoke.isPending}
            onPress={() => revoke.mutate(invited)}
          />
        </ShareLinkDialog>
      )}
    </>
  );
}
