import type { Round } from '@golf/core/schemas/round';
import { useQuery } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import type { Loadable } from '@/components/common/QueryView';
import { refreshRound } from '@/services/rounds/roundActions';
import { entriesOf, type Entry, type Write, type WriteOf } from '@/services/sync/writes';
import { useSync } from '@/stores/sync';

/** A few fields of a round, for a screen that should not be redrawn at every score. */
export function useRoundPart<Part>(roundId: string, select: (round: Round) => Part): Loadable<Part> {
  const data = useSync(useShallow(({ rounds }) => rounds[roundId] && select(rounds[roundId])));
  const queryFn = (): Promise<boolean> => refreshRound(roundId).then(() => true);
  const { error, isPaused, refetch } = useQuery({ queryKey: ['round', roundId], queryFn, staleTime: 0 });
  // A round that was started offline is no less there for the server's 404.
  return { data, error: data ? null : error, isPaused, refetch };
}

/** A round with this phone's unsent writes on top. It is fetched afresh, but needs no signal once the phone has it. */
export function useRound(roundId: string): Loadable<Round> {
  return useRoundPart(roundId, (round) => round);
}

/** The queued writes of one kind, waiting or refused, in order. */
export function useQueued<Kind extends Write['kind']>(kind: Kind): Entry<WriteOf<Kind>>[] {
  return useSync(useShallow(({ entries }) => entriesOf(entries, kind)));
}
