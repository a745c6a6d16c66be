import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import SectionTitle from '@/components/common/SectionTitle';
import { useTripList } from '@/hooks/useTrip';
import InvitationCard from './InvitationCard';
import TripCard from './TripCard';

const SHOWN = 2;

/** Home's section: invitations and the next trips. With none it takes no room. */
export default function UpcomingTrips(): ReactElement | null {
  const navigation = useNavigation();
  const { data: trips = [] } = useTripList('upcoming');
  if (trips.length === 0) return null;
  const invitations = trips.filter(({ access }) => access === 'invitee');
  const joined = trips.filter(({ access }) => access !== 'invitee');
  const seeAll = (): void => navigation.navigate('Tabs', { screen: 'Trips' }, { pop: true });

  return (
    <>
      <SectionTitle action={{ label: 'See all', accessibilityLabel: 'See all trips', onPress: seeAll }}>
        Upcoming trips
      </SectionTitle>
      {invitations.slice(0, SHOWN).map((trip) => (
        <InvitationCard key={trip.id} trip={trip} />
      ))}
      {joined.slice(0, SHOWN).map((trip) => (
        <TripCard key={trip.id} trip={trip} />
      ))}
    </>
  );
}
