import type { RoundSummary } from '@golf/core/schemas/round';
import { listed } from '@golf/core/scoring/format';
import type { ReactElement } from 'react';
import Card from '@/components/common/Card';
import ListLayout from '@/components/common/ListLayout';
import ListRow from '@/components/common/ListRow';
import Notice from '@/components/common/Notice';
import PillButton from '@/components/common/PillButton';
import TripGate from '@/components/Trip/TripGate';
import { useAction } from '@/hooks/useAction';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { ScreenProps } from '@/navigation/types';
import { linkRound } from '@/services/api/tripChanges';
import { useMe } from '@/stores/session';
import { formatDay } from '@/utils/dates';

export default function LinkRoundScreen({ route }: ScreenProps<'LinkRound'>): ReactElement {
  const { tripId } = route.params;
  const me = useMe();
  const rounds = usePagedQuery<RoundSummary>(['rounds', 'linkable'], '/rounds');
  const toggle = useAction(async (round: RoundSummary) => {
    await linkRound(tripId, round.id, round.tripId === null);
    await rounds.refetch();
  });

  return (
    <TripGate tripId={tripId} title="Link a round" access="member">
      {(trip) => {
        const drawn = new Set(trip.teeSheets.flatMap(({ groups }) => groups.map(({ roundId }) => roundId)));
        const linkable = (round: RoundSummary): boolean =>
          round.hostId === me.id && (round.tripId ?? tripId) === tripId && !drawn.has(round.id);
        return (
          <ListLayout
            title="Link a round"
            subtitle={trip.name}
            query={{ ...rounds, data: rounds.data?.filter(linkable) }}
            header={<Notice>Everyone on the trip sees a linked round, and it counts on the leaderboard.</Notice>}
            empty={{ icon: 'link-variant', title: 'No rounds to link', message: 'Rounds that you host appear here.' }}
            renderItem={(round) => {
              const label = round.tripId ? 'Unlink' : 'Link';
              const day = formatDay(round.date);
              return (
                <Card>
                  <ListRow
                    title={round.courseName}
                    detail={`${day} · ${listed(round.players.map(({ name }) => name))}`}
                  >
                    <PillButton
                      label={label}
                      accessibilityLabel={`${label} ${round.courseName}, ${day}`}
                      tone={round.tripId ? 'plain' : 'tonal'}
                      busy={toggle.isPending && toggle.variables.id === round.id}
                      onPress={() => toggle.mutate(round)}
                    />
                  </ListRow>
                </Card>
              );
            }}
          />
        );
      }}
    </TripGate>
  );
}
