import type { TripSummary } from '@golf/core/schemas/trip';
import { useState, type ReactElement } from 'react';
import ListLayout from '@/components/common/ListLayout';
import SegmentedHeader from '@/components/common/SegmentedHeader';
import InvitationCard from '@/components/Trip/InvitationCard';
import TripCard from '@/components/Trip/TripCard';
import { useTripList } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/types';

const SEGMENTS = [
  { value: 'upcoming', label: 'Upcoming', icon: 'calendar-arrow-right' },
  { value: 'past', label: 'Past', icon: 'history' },
] as const;

const EMPTY = {
  upcoming: {
    icon: 'bag-suitcase-outline',
    title: 'No trips coming up',
    message: 'Plan the days, tee times and groups in one place. Invitations from friends arrive here too.',
  },
  past: {
    icon: 'history',
    title: 'No past trips yet',
    message: 'A trip moves here after its last day, with its results and photos.',
  },
};

const isInvitation = ({ access }: TripSummary): boolean => access === 'invitee';

export default function TripListScreen({ navigation }: ScreenProps<'Trips'>): ReactElement {
  const [when, setWhen] = useState<'upcoming' | 'past'>('upcoming');
  const trips = useTripList(when);
  const data = trips.data && [...trips.data.filter(isInvitation), ...trips.data.filter((trip) => !isInvitation(trip))];
  return (
    <ListLayout
      title="Trips"
      pinned={<SegmentedHeader segments={SEGMENTS} value={when} onChange={setWhen} />}
      query={{ ...trips, data }}
      add={{ label: 'New trip', onPress: () => navigation.navigate('NewTrip') }}
      empty={EMPTY[when]}
      renderItem={(trip) => (isInvitation(trip) ? <InvitationCard trip={trip} /> : <TripCard trip={trip} />)}
    />
  );
}
