import type { ReactElement } from 'react';
import { useSync } from '@/stores/sync';
import Scorecard, { type ScorecardProps } from './Scorecard';

interface LiveScorecardProps extends Omit<ScorecardProps, 'round'> {
  roundId: string;
}

/** A score's redraw starts here, below the screen's queries and effects. */
export default function LiveScorecard({ roundId, ...props }: LiveScorecardProps): ReactElement | null {
  const round = useSync(({ rounds }) => rounds[roundId]);
  return round ? <Scorecard round={round} {...props} /> : null;
}
