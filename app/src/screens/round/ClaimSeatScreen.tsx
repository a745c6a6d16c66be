import type { SeatOffer } from '@golf/core/schemas/round';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import DetailLayout from '@/components/common/DetailLayout';
import EmptyState from '@/components/common/EmptyState';
import Notice from '@/components/common/Notice';
import type { ScreenProps } from '@/navigation/types';
import { api, hasStatus, messageOf } from '@/services/api/client';
import { formatDay } from '@/utils/dates';

const TITLE = 'Join a round';

export default function ClaimSeatScreen({ route, navigation }: ScreenProps<'ClaimSeat'>): ReactElement {
  const path = `/seats/${encodeURIComponent(route.params.token)}`;
  const offer = useQuery({
    queryKey: ['seat', path],
    queryFn: async () => (await api.get<SeatOffer>(path)).data,
    staleTime: 0,
  });
  const claim = useMutation({
    mutationFn: async () => (await api.post<SeatOffer>(`${path}/claim`)).data,
    onSuccess: ({ roundId }) => navigation.replace('Recap', { roundId }),
  });

  if (hasStatus(offer.error, 404)) {
    return (
      <DetailLayout title={TITLE}>
        <EmptyState
          icon="link-off"
          title="This link no longer works"
          message="It was used or revoked. Ask the host for a new one."
        />
      </DetailLayout>
    );
  }
  return (
    <DetailLayout title={TITLE} query={offer}>
      {({ guestName, courseName, date }) => (
        <>
          <EmptyState
            title={`Are you ${guestName}?`}
            message={`Take this seat at ${courseName} on ${formatDay(date)}. Its scores become yours, and the group sees your name.`}
            action={{ label: 'Take this seat', busy: claim.isPending, onPress: () => claim.mutate() }}
          />
          {claim.error && <Notice tone="error">{messageOf(claim.error)}</Notice>}
        </>
      )}
    </DetailLayout>
  );
}
