import { counted } from '@golf/core/scoring/format';
import { holeNumbers, parOver, teeOf } from '@golf/core/scoring/holes';
import type { Round } from '@golf/core/schemas/round';
import type { ReactElement } from 'react';
import { formatDayRange } from '@/utils/dates';
import PosterCard from './PosterCard';
import PosterDialog from './PosterDialog';
import { headlineOf, recapStandings } from './posterWords';

interface RecapShareDialogProps {
  round: Round;
  onDismiss: () => void;
}

export default function RecapShareDialog({ round, onDismiss }: RecapShareDialogProps): ReactElement {
  const [holes, tee] = [holeNumbers(round), teeOf(round, round)];
  const facts = [formatDayRange(round.date, round.date), counted(holes.length, 'hole'), `Par ${parOver(tee, holes)}`];
  return (
    <PosterDialog
      heading="Share the recap"
      fileName={`${round.courseName} ${round.date}`}
      album={{ roundId: round.id }}
      title={round.courseName}
      subtitle={facts.join(' · ')}
      headline={headlineOf(recapStandings(round), round.status === 'locked')}
      onDismiss={onDismiss}
    >
      <PosterCard round={round} />
    </PosterDialog>
  );
}
