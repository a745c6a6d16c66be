import type { Round } from '@golf/core/schemas/round';
import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useSync } from '@/stores/sync';

/** Under way, or locked here before the server has heard. */
const isAheadOfLists = ({ status, lockedAt, myVisibility }: Round): boolean =>
  myVisibility !== null && status !== 'draft' && lockedAt === null;

/**
 * The user's rounds that this phone knows better than any list from the server, newest first.
 * It sleeps while its screen is behind another, so that a tap on the scorecard redraws nothing there.
 */
export function useLocalRounds(): Round[] {
  const focused = useIsFocused();
  const rounds = useSync((sync) => (focused ? sync.rounds : null)) ?? useSync.getState().rounds;
  return useMemo(
    () =>
      Object.values(rounds)
        .filter(isAheadOfLists)
        .reverse()
        .sort((a, b) => b.date.localeCompare(a.date)),
    [rounds],
  );
}
