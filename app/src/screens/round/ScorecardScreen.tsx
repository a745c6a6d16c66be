import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import QueryView from '@/components/common/QueryView';
import ScreenLayout from '@/components/common/ScreenLayout';
import ScrollBody from '@/components/common/ScrollBody';
import LiveScorecard from '@/components/Scorecard/LiveScorecard';
import RefusedWrites from '@/components/Sync/RefusedWrites';
import { useHoleBests } from '@/hooks/useHoleBests';
import { useQueued, useRoundPart } from '@/hooks/useRound';
import type { ScreenProps } from '@/navigation/types';

export default function ScorecardScreen({ route, navigation }: ScreenProps<'Scorecard'>): ReactElement {
  const { roundId, lock } = route.params;
  const query = useRoundPart(roundId, ({ status, courseId }) => ({ status, courseId }));
  const bests = useHoleBests(query.data);
  const status = query.data?.status;

  // A round that locks in front of you moves on to its recap. One opened locked stays to be read.
  const focused = useIsFocused();
  const seenOpen = useRef(false);
  useEffect(() => {
    if (status !== 'locked') seenOpen.current ||= status !== undefined;
    else if (seenOpen.current && focused) navigation.replace('Recap', { roundId });
  }, [status, focused, navigation, roundId]);

  const [locking, setLocking] = useState(false);
  const askingAgain = useQueued('round.lock').some(
    ({ write, refusal }) => write.roundId === roundId && refusal?.code === 'card_changed',
  );
  useEffect(() => {
    if (lock || askingAgain) setLocking(true);
    if (lock) navigation.setParams({ lock: undefined });
  }, [lock, askingAgain, navigation]);

  if (!query.data) {
    return (
      <ScreenLayout title="Scorecard">
        <ScrollBody>
          <QueryView query={query}>{() => null}</QueryView>
          <RefusedWrites roundId={roundId} />
        </ScrollBody>
      </ScreenLayout>
    );
  }
  return (
    <LiveScorecard
      roundId={roundId}
      bests={bests}
      locking={locking && focused}
      askingAgain={askingAgain}
      onLocking={setLocking}
      onRecap={() => navigation.navigate('Recap', { roundId }, { pop: true })}
    />
  );
}
