import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import EmptyState from '@/components/common/EmptyState';
import QueryView from '@/components/common/QueryView';
import ScreenLayout from '@/components/common/ScreenLayout';
import JoinForm from '@/components/Trip/Joining/JoinForm';
import type { ScreenProps } from '@/navigation/types';
import { hasStatus } from '@/services/api/client';
import { fetchJoinOffer } from '@/services/api/tripJoining';

export default function JoinTripScreen({ route, navigation }: ScreenProps<'JoinTrip'>): ReactElement {
  const { token } = route.params;
  const query = useQuery({
    queryKey: ['trip-link', token],
    queryFn: ({ signal }) => fetchJoinOffer(token, signal),
    gcTime: 0,
  });
  const closed = hasStatus(query.error, 404);
  const offer = closed ? undefined : query.data;
  if (offer) {
    return (
      <JoinForm token={token} offer={offer} onJoined={() => navigation.replace('Trip', { tripId: offer.tripId })} />
    );
  }
  return (
    <ScreenLayout title="Join a trip">
      {closed ? (
        <EmptyState icon="link-off" title="This link no longer works" message="Ask the organiser for a new one." />
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </ScreenLayout>
  );
}
