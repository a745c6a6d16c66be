import type { Round } from '@golf/core/schemas/round';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useSync } from '@/stores/sync';

/** Under way, or locked here before the server has heard. */
const isAheadOfLists = ({ status, lockedAt, myVisibility }: Round): boolean =>
  myVisibility !== null && status !== 'draft' && lockedAt === null;

/**
 * The user's rounds that this phone knows better than any list from the server, newest first.
 * It sleeps while its screen is behind another, so that a tap on the scorecard redraws nothing there.
 */
export function useLocalRounds(): Round[] {
  const navigation = useNavigation();
  const whileInFront = useCallback(
    (changed: () => void) => {
      const stops = [
        useSync.subscribe(() => navigation.isFocused() && changed()),
        navigation.addListener('focus', changed),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [navigation],
  );
  const rounds = useSyncExternalStore(whileInFront, () => useSync.getState().rounds);
  return useMemo(
    () =>
      Object.values(rounds)
        .filter(isAheadOfLists)
        .reverse()
        .sort((a, b) => b.date.localeCompare(a.date)),
    [rounds],
  );
}
