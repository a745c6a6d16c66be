import type { Trip } from '@golf/core/schemas/trip';
import type { ReactElement } from 'react';
import Card from '@/components/common/Card';
import Notice from '@/components/common/Notice';
import QueryView from '@/components/common/QueryView';
import SectionTitle from '@/components/common/SectionTitle';
import { useTripResults } from '@/hooks/useTrip';
import { formatDayRange } from '@/utils/dates';
import Fact from './Fact';
import CupScore from './Results/CupScore';
import Leaderboard from './Results/Leaderboard';

interface SharedTripProps {
  trip: Trip;
}

/** What someone outside a shared trip sees: its name, place and results. */
export default function SharedTrip({ trip }: SharedTripProps): ReactElement {
  const query = useTripResults(trip.id);
  return (
    <>
      <Card>
        <Fact icon="map-marker-outline">{trip.locationName}</Fact>
        <Fact icon="calendar-outline">{formatDayRange(trip.startDate, trip.endDate)}</Fact>
        <Fact icon="account-outline">Organised by {trip.organiserName}</Fact>
      </Card>
      <SectionTitle>Results</SectionTitle>
      <QueryView query={query}>
        {(results) => (
          <>
            {results.cup && <CupScore cup={results.cup} />}
            <Leaderboard trip={trip} results={results} />
          </>
        )}
      </QueryView>
      <Notice icon="eye-outline">
        You are not on this trip. You see the results that its players have chosen to share.
      </Notice>
    </>
  );
}
