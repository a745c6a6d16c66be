import type { RoundSummary } from '@golf/core/schemas/round';
import type { Trip } from '@golf/core/schemas/trip';
import { listed } from '@golf/core/scoring/format';
import type { ReactElement } from 'react';
import Card from '@/components/common/Card';
import ListLayout from '@/components/common/ListLayout';
import ListRow from '@/components/common/ListRow';
import Notice from '@/components/common/Notice';
import PillButton from '@/components/common/PillButton';
import { useAction } from '@/hooks/useAction';
import { useMorePages } from '@/hooks/useMorePages';
import { usePagedQuery, withItems } from '@/hooks/usePagedQuery';
import { linkRound } from '@/services/api/tripChanges';
import { useMe } from '@/stores/session';
import { formatDay } from '@/utils/dates';

interface LinkableRoundsProps {
  trip: Trip;
}

const SCREENFUL = 10;

/** The rounds that the viewer hosts and that belong to no other trip, to link to this one or unlink. */
export default function LinkableRounds({ trip }: LinkableRoundsProps): ReactElement {
  const me = useMe();
  const rounds = usePagedQuery<RoundSummary>(['rounds', 'linkable'], '/rounds');
  const toggle = useAction(async (round: RoundSummary) => {
    await linkRound(trip.id, round.id, round.tripId === null);
    await rounds.refetch();
  });
  const drawn = new Set(trip.teeSheets.flatMap(({ groups }) => groups.map(({ roundId }) => roundId)));
  const linkable = rounds.data?.filter(
    ({ id, hostId, tripId }) => hostId === me.id && (tripId ?? trip.id) === trip.id && !drawn.has(id),
  );
  // Whole pages may hold only others' rounds, which would leave nothing to scroll for the next.
  useMorePages(rounds, (linkable?.length ?? 0) < SCREENFUL);
  const searching = rounds.hasNextPage && linkable?.length === 0;

  return (
    <ListLayout
      title="Link a round"
      subtitle={trip.name}
      query={{
        ...withItems(rounds, searching ? undefined : linkable),
        isFetchingNextPage: rounds.isFetchingNextPage && !searching,
      }}
      header={<Notice>Everyone on the trip sees a linked round, and it counts on the leaderboard.</Notice>}
      empty={{ icon: 'link-variant', title: 'No rounds to link', message: 'Rounds that you host appear here.' }}
      renderItem={(round) => {
        const label = round.tripId ? 'Unlink' : 'Link';
        const day = formatDay(round.date);
        return (
          <Card>
            <ListRow title={round.courseName} detail={`${day} · ${listed(round.players.map(({ name }) => name))}`}>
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
}
