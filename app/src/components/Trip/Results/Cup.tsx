import type { Trip } from '@golf/core/schemas/trip';
import type { TripResults } from '@golf/core/schemas/tripResults';
import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import EmptyState from '@/components/common/EmptyState';
import Notice from '@/components/common/Notice';
import SectionTitle from '@/components/common/SectionTitle';
import { formatDay } from '@/utils/dates';
import { isOrganiser } from '@/utils/tripPlan';
import CupMatchCard from './CupMatchCard';
import CupScore from './CupScore';

interface CupProps {
  trip: Trip;
  results: TripResults;
}

export default function Cup({ trip, results: { cup, players } }: CupProps): ReactElement {
  const navigation = useNavigation();
  if (!cup) {
    const pickTeams = { label: 'Pick the teams', onPress: () => navigation.navigate('CupTeams', { tripId: trip.id }) };
    return (
      <EmptyState
        icon="trophy-outline"
        title="Play for a cup"
        message="Two teams, with 1 point for each match won and ½ for a tie."
        action={isOrganiser(trip) ? pickTeams : undefined}
      />
    );
  }

  const days = [...new Set(cup.matches.map(({ day }) => day))].sort();
  return (
    <>
      <CupScore cup={cup} />
      {days.length === 0 && (
        <Notice>
          Points come from match play between the teams. Add that game to a round, and draw groups that hold both teams.
        </Notice>
      )}
      {days.map((day) => (
        <Fragment key={day}>
          <SectionTitle>{formatDay(day)}</SectionTitle>
          {cup.matches
            .filter((match) => match.day === day)
            .map((match) => (
              <CupMatchCard key={match.sideGameId} match={match} teams={cup.teams} players={players} />
            ))}
        </Fragment>
      ))}
    </>
  );
}
