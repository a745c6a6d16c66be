import { roundDifferential } from '@golf/core/handicap/differential';
import type { TeeSet } from '@golf/core/schemas/course';
import type { Round } from '@golf/core/schemas/round';
import { formatSigned } from '@golf/core/scoring/format';
import { playerResult } from '@golf/core/scoring/playerResult';
import { useState, type ReactElement } from 'react';
import Card from '@/components/common/Card';
import Field from '@/components/common/Field';
import ListRow from '@/components/common/ListRow';
import PillButton from '@/components/common/PillButton';
import SectionTitle from '@/components/common/SectionTitle';
import SegmentedHeader from '@/components/common/SegmentedHeader';
import { changeDetails } from '@/services/rounds/roundActions';
import { useMe } from '@/stores/session';
import { formatDifferential } from '@/utils/units';
import RatingDialog from './RatingDialog';

interface HandicapSectionProps {
  round: Round;
}

const CONDITIONS = [-1, 0, 1, 2, 3].map((value) => ({ value, label: formatSigned(value) }));

/** Whether the round feeds the viewer's index, and what the host can still do about that. */
export default function HandicapSection({ round }: HandicapSectionProps): ReactElement | null {
  const me = useMe();
  const [ratedTee, setRatedTee] = useState<TeeSet | null>(null);
  const seats = round.players
    .filter(({ userId }) => userId)
    .map((player) => ({ player, ...roundDifferential(round, player, playerResult(round, player)) }));
  const mine = seats.find(({ player }) => player.userId === me.id);
  const managed = round.hostId === me.id ? seats : [];
  const unrated = round.tees.filter(({ id }) =>
    managed.some(({ player, exclusion }) => exclusion === 'unrated' && player.teeSetId === id),
  );
  const setsConditions = managed.some(({ exclusion }) => exclusion === null);
  if (!mine && unrated.length === 0 && !setsConditions) return null;

  return (
    <>
      <SectionTitle>Handicap</SectionTitle>
      <Card>
        {mine &&
          (mine.differential === null ? (
            <ListRow icon="information-outline" title="Does not count towards your index" detail={`${mine.reason}.`} />
          ) : (
            <ListRow
              icon="chart-line"
              title={`Differential ${formatDifferential(mine.differential)}`}
              detail="Counts towards your unofficial index."
            />
          ))}
        {unrated.map((tee) => (
          <PillButton key={tee.id} label={`Rate the ${tee.name} tee`} tone="tonal" onPress={() => setRatedTee(tee)} />
        ))}
        {setsConditions && (
          <Field label="Playing conditions (PCC)" hint="Leave it at 0 unless the club published one for the day.">
            <SegmentedHeader
              choiceLabel="Playing conditions"
              segments={CONDITIONS}
              value={round.pcc}
              onChange={(pcc) => changeDetails(round, { pcc })}
            />
          </Field>
        )}
      </Card>
      {ratedTee && <RatingDialog roundId={round.id} tee={ratedTee} onDismiss={() => setRatedTee(null)} />}
    </>
  );
}
