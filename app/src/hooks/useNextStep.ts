import { cardGaps } from '@golf/core/scoring/gaps';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { create } from 'zustand';
import { useMe } from '@/stores/session';
import { useLocalRounds } from './useLocalRounds';

export interface NextStep {
  label: string;
  onPress: () => void;
}

const useOffer = create<{ step: NextStep | null }>(() => ({ step: null }));

/** Puts a step of the calling screen's own on the centre button, for as long as that screen is in front. */
export function useOfferNextStep(step: NextStep | null): void {
  const label = step?.label;
  const latest = useRef(step);
  useEffect(() => {
    latest.current = step;
  });
  useFocusEffect(
    useCallback(() => {
      if (!label) return;
      const offer = { label, onPress: () => latest.current?.onPress() };
      useOffer.setState({ step: offer });
      return () => useOffer.setState((state) => (state.step === offer ? { step: null } : state));
    }, [label]),
  );
}

/** What the centre button does now. */
export function useNextStep(): NextStep {
  const navigation = useNavigation();
  const offered = useOffer((offer) => offer.step);
  const me = useMe();
  const round = useLocalRounds().find(({ status }) => status === 'in_progress');
  if (offered) return offered;
  if (!round) return { label: 'Start round', onPress: () => navigation.navigate('NewRound') };
  const card = { roundId: round.id };
  return round.hostId === me.id && cardGaps(round).length === 0
    ? { label: 'Lock round', onPress: () => navigation.navigate('Scorecard', { ...card, lock: true }) }
    : { label: 'Enter scores', onPress: () => navigation.navigate('Scorecard', card) };
}
