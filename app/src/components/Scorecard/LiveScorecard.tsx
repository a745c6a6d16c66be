import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { usePadKeyboard } from '@/hooks/usePadKeyboard';
import { engine } from '@/services/sync/connection';
import { createPad, type Pad } from '@/stores/pad';
import { useMe } from '@/stores/session';
import { useSync } from '@/stores/sync';
import Scorecard, { type ScorecardProps } from './Scorecard';

interface LiveScorecardProps extends Omit<ScorecardProps, 'round' | 'pad' | 'chosen'> {
  roundId: string;
}

function openPad(roundId: string, userId: string): Pad {
  const pad = createPad(engine, roundId, userId);
  if (useSync.getState().rounds[roundId]?.status === 'in_progress') pad.resume();
  return pad;
}

/** The grid's rows read the stores themselves, so a score and its total paint first. All else follows a frame later. */
export default function LiveScorecard({ roundId, ...props }: LiveScorecardProps): ReactElement | null {
  const userId = useMe().id;
  const [pad] = useState(() => openPad(roundId, userId));
  usePadKeyboard(pad);
  const latest = useSync(({ rounds }) => rounds[roundId]);
  const cursor = useStore(pad.store, (state) => state.cursor);
  const { round, chosen } = useDeferredValue(useMemo(() => ({ round: latest, chosen: cursor }), [latest, cursor]));
  return round ? <Scorecard round={round} pad={pad} chosen={chosen} {...props} /> : null;
}
