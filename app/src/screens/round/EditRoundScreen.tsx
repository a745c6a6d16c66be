import type { Round } from '@golf/core/schemas/round';
import { filledCells, isFilled } from '@golf/core/scoring/cells';
import { counted } from '@golf/core/scoring/format';
import { holeNumbers } from '@golf/core/scoring/holes';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';
import DetailLayout from '@/components/common/DetailLayout';
import EmptyState from '@/components/common/EmptyState';
import FormLayout from '@/components/common/FormLayout';
import Notice from '@/components/common/Notice';
import RoundFields from '@/components/RoundSetup/RoundFields';
import { rememberSetup } from '@/hooks/useLastTime';
import { useRound } from '@/hooks/useRound';
import { useRoundForm } from '@/hooks/useRoundForm';
import { goBack } from '@/navigation/navigationRef';
import type { ScreenProps } from '@/navigation/types';
import { fetchTrip, tripKeys } from '@/services/api/trips';
import { changeSetup } from '@/services/rounds/roundActions';
import { useMe } from '@/stores/session';
import { draftToEdit } from '@/utils/roundDraft';

const TITLE = 'Edit round';

function EditRoundForm({ round }: { round: Round }): ReactElement {
  const { tripId, courseId, courseName } = round;
  const trip = useQuery({
    queryKey: tripKeys.trip(tripId ?? ''),
    queryFn: tripId ? ({ signal }) => fetchTrip(tripId, signal) : skipToken,
  });
  const mayLoseScores = useRef(new Set<string>());
  const form = useRoundForm(
    () => draftToEdit(round),
    ({ setup, arrangement }) => {
      const scoredMeanwhile = round.players.find(
        ({ id }) =>
          !setup.players.some((kept) => kept.id === id) &&
          !mayLoseScores.current.has(id) &&
          filledCells(round, id).size > 0,
      );
      if (scoredMeanwhile) {
        mayLoseScores.current.add(scoredMeanwhile.id);
        throw new Error(
          `${scoredMeanwhile.name} has just entered a score. Save again to remove them and their scores.`,
        );
      }
      changeSetup(round, setup);
      if (!tripId) rememberSetup({ ...arrangement, courseId, courseName });
      goBack();
    },
  );
  const played = holeNumbers(form.arrangement ?? round);
  const leftOut = round.scores.filter((cell) => isFilled(cell) && !played.includes(cell.hole)).length;
  const tripMembers = trip.data?.members
    .filter(({ status }) => status === 'joined')
    .map(({ id, userId, name, handicapIndex }) => ({ tripMemberId: id, userId, name, handicapIndex }));

  return (
    <FormLayout
      title={TITLE}
      subtitle={courseName}
      form={form}
      submitLabel="Save changes"
      footer={
        leftOut > 0 && (
          <Notice tone="warning">{counted(leftOut, 'score')} on the other nine will be kept, but not counted.</Notice>
        )
      }
    >
      <RoundFields
        form={form}
        tripMembers={tripMembers}
        scores={round.scores}
        onDropScores={(playerId) => mayLoseScores.current.add(playerId)}
      />
    </FormLayout>
  );
}

export default function EditRoundScreen({ route }: ScreenProps<'EditRound'>): ReactElement {
  const me = useMe();
  const query = useRound(route.params.roundId);
  if (query.data?.hostId === me.id && query.data.status !== 'locked') return <EditRoundForm round={query.data} />;
  return (
    <DetailLayout title={TITLE} query={query}>
      {({ status }) => (
        <EmptyState
          icon="lock-outline"
          title={status === 'locked' ? 'This round is locked' : 'Only the host can edit this round'}
          action={{ label: 'Go back', onPress: goBack }}
        />
      )}
    </DetailLayout>
  );
}
