import type { Round } from '@golf/core/schemas/round';
import { useQuery } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import type { Loadable } from '@/components/common/QueryView';
import { refreshRound } from '@/services/rounds/roundActions';
import { entriesOf, type Entry, type Write, type WriteOf } from '@/services/sync/writes';
import { useSync } from '@/stores/sync';

/** A part of a round from the store, which is fetched afresh while a screen shows it. */
export function useRoundPart<Part>(roundId: string, select: (round: Round) => Part): Loadable<Part> {
  const data = useSync(useShallow(({ rounds }) => rounds[roundId] && select(rounds[roundId])));
  const queryFn = (): Promise<boolean> => refreshRound(roundId).then(() => true);
  const { error, isPaused, refetch } = useQuery({ queryKey: ['round', roundId], queryFn, staleTime: 0 });
  // The server has not heard of a round that was started offline.
  return { data, error: data === undefined ? error : null, isPaused, refetch };
}

/** A round with this phone's unsent writes on top. It needs no signal once the phone has it. */
export function useRound(roundId: string): Loadable<Round> {
  return useRoundPart(roundId, (round) => round);
}

/** The rounds that the user plays in or hosts and that are under way, newest first. They need no signal. */
export function useOpenRounds(): Round[] {
  const isUnderWay = (round: Round): boolean => round.status === 'in_progress' && round.myVisibility !== null;
  return useSync(
    useShallow(({ rounds }) =>
      Object.values(rounds)
        .filter(isUnderWay)
        .reverse()
        .sort((a, b) => b.date.localeCompare(a.date)),
    ),
  );
}

/** The queued writes of one kind, waiting or refused, in order. */
export function useQueued<Kind extends Write['kind']>(kind: Kind): Entry<WriteOf<Kind>>[] {
  return useSync(useShallow(({ entries }) => entriesOf(entries, kind)));
}
