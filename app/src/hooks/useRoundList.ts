import type { RoundSummary } from '@golf/core/schemas/round';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { usePagedQuery } from './usePagedQuery';

/** The user's rounds, newest first. */
export function useRoundList(): UseInfiniteQueryResult<RoundSummary[]> {
  return usePagedQuery<RoundSummary>(['rounds', 'mine'], '/rounds', { offline: true });
}
