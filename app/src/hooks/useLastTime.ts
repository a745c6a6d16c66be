import type { Page } from '@golf/core/schemas/common';
import type { Round, RoundSummary } from '@golf/core/schemas/round';
import { FORMER_PLAYER } from '@golf/core/limits';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/services/api/client';
import { queryClient } from '@/services/api/queryClient';
import type { Candidate, PastRound } from '@/utils/roundDraft';

interface LastTime {
  round: PastRound | null;
  /** The most recent first. */
  guests: Candidate[];
}

const KEY = ['lastTime'];
const GUESTS_KEPT = 30;

queryClient.setQueryDefaults(KEY, { meta: { offline: true } });

function lastTimeOf(past: PastRound, earlierGuests: Candidate[]): LastTime {
  const { courseId, courseName, date, teeSetId, tees, holes, startHole, players, sideGames } = past;
  const latest = players.filter(({ userId }) => !userId).map(({ name, handicapIndex }) => ({ name, handicapIndex }));
  const guests = [...latest, ...earlierGuests]
    .filter(({ name }, at, all) => name !== FORMER_PLAYER && all.findIndex((other) => other.name === name) === at)
    .slice(0, GUESTS_KEPT);
  return { round: { courseId, courseName, date, teeSetId, tees, holes, startHole, players, sideGames }, guests };
}

async function fetchLastTime(): Promise<LastTime> {
  const { items } = (await api.get<Page<RoundSummary>>('/rounds')).data;
  const rounds = items.filter(({ tripId }) => !tripId);
  if (!rounds[0]) return { round: null, guests: [] };
  const guests = rounds.flatMap(({ players }) => players.filter(({ userId }) => !userId).map(({ name }) => ({ name })));
  return lastTimeOf((await api.get<Round>(`/rounds/${rounds[0].id}`)).data, guests);
}

/** The last round set up on this phone, which needs no signal. A phone that has none asks the server. */
export function useLastTime(): UseQueryResult<LastTime> {
  return useQuery({
    queryKey: KEY,
    queryFn: fetchLastTime,
    staleTime: ({ state }) => (state.data?.round ? 'static' : 0),
    retry: false,
  });
}

export function rememberSetup(round: PastRound): void {
  queryClient.setQueryData<LastTime>(KEY, (before) => lastTimeOf(round, before?.guests ?? []));
}
