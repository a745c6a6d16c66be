import type { Trip } from '@golf/core/schemas/trip';
import type { ReactElement } from 'react';
import QueryView from '@/components/common/QueryView';
import ScrollBody from '@/components/common/ScrollBody';
import { useLiveScores } from '@/hooks/useLiveTrip';
import { useTripResults } from '@/hooks/useTrip';
import Cup from './Cup';
import Leaderboard from './Leaderboard';
import Settlement from './Settlement';

export type ResultsSection = 'leaderboard' | 'cup' | 'settlement';

interface StandingsProps {
  trip: Trip;
  section: ResultsSection;
}

const SECTIONS = { leaderboard: Leaderboard, cup: Cup, settlement: Settlement };

/** One view of the trip's results, live. */
export default function Standings({ trip, section }: StandingsProps): ReactElement {
  const query = useTripResults(trip.id);
  const Section = SECTIONS[section];
  useLiveScores(trip.id, 'results');
  return (
    <ScrollBody onRefresh={query.refetch}>
      <QueryView query={query}>{(results) => <Section trip={trip} results={results} />}</QueryView>
    </ScrollBody>
  );
}
