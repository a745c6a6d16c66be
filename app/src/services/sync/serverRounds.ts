import type { Round, RoundWithResults } from '@golf/core/schemas/round';
import { mergeScores } from '@golf/core/sync/cells';
import { mergeChoices } from '@golf/core/sync/wolfChoices';
import { replaceEqualDeep } from '@tanstack/react-query';
import { hasStatus } from '../api/ApiError';
import { overridesBetween } from './overrides';
import { readStored, update, type Device } from './state';
import { roundIdOf } from './writes';

/** Copies can be fetched again, so one in another format is simply not read. */
const COPY_FORMAT = 1;
/** A full card of ten is about 50 KB, and Android's AsyncStorage holds 6 MB. */
const KEPT_OPEN = 30;
const KEPT_OTHERS = 10;

export const roundsPrefix = (userId: string): string => `round:${userId}:`;

/** The phone's copies of the server's rounds, each under its own key. */
export interface ServerRounds {
  /** Reads stored copies: all at the start, and one when another tab has changed it. */
  load: (roundId?: string) => Promise<void>;
  /** Takes a round from a reply. It may be older than what has come over the socket meanwhile. */
  take: (round: RoundWithResults) => Promise<void>;
  takeCells: (roundId: string, cells: Partial<Pick<Round, 'scores' | 'wolfChoices'>>) => Promise<void>;
  /** Fetches a whole round. Catching up by time would miss a late write from a phone that was offline. */
  refresh: (roundId: string) => Promise<void>;
  isFetching: (roundId: string) => boolean;
  forget: (roundId: string) => Promise<void>;
  /** Removes the stored copies that play does not need. */
  makeRoom: () => Promise<void>;
}

function merged(held: Round | undefined, other: Round): Round {
  if (!held) return other;
  return {
    ...(other.version >= held.version ? other : held),
    scores: mergeScores(held.scores, other.scores),
    wolfChoices: mergeChoices(held.wolfChoices, other.wolfChoices),
  };
}

export function createServerRounds(device: Device): ServerRounds {
  const { store, storage, userId } = device;
  const prefix = roundsPrefix(userId);
  const held = (roundId: string): Round | undefined => store.getState().serverRounds[roundId];
  const fetching = new Map<string, { done: Promise<void>; again: boolean }>();
  const usedAt = new Map<string, number>();
  const storedIds = new Set<string>();

  function isInPlay(roundId: string): boolean {
    const round = held(roundId);
    return round !== undefined && round.status !== 'locked' && round.myVisibility !== null;
  }

  async function unstore(roundIds: string[]): Promise<void> {
    roundIds.forEach((roundId) => storedIds.delete(roundId));
    if (roundIds.length > 0) await storage.multiRemove(roundIds.map((roundId) => prefix + roundId));
  }

  function trim(keptOthers: number): Promise<void> {
    const queued = new Set(store.getState().entries.map(({ write }) => roundIdOf(write)));
    const latestFirst = [...storedIds]
      .filter((id) => !queued.has(id))
      .sort((a, b) => (usedAt.get(b) ?? 0) - (usedAt.get(a) ?? 0));
    const others = latestFirst.filter((roundId) => !isInPlay(roundId));
    return unstore([...latestFirst.filter(isInPlay).slice(KEPT_OPEN), ...others.slice(keptOthers)]);
  }

  /** Puts a round in the state, keeping each part that is unchanged so that the screen redraws only the rest. */
  function show(next: Round): boolean {
    const before = held(next.id);
    const round = replaceEqualDeep(before, next);
    if (round === before) return false;
    const { serverRounds, overrides, entries } = store.getState();
    const lost = before ? overridesBetween(before, round, entries, userId) : [];
    const change = { serverRounds: { ...serverRounds, [round.id]: round } };
    update(device, lost.length > 0 ? { ...change, overrides: [...overrides, ...lost] } : change, [round.id]);
    return true;
  }

  async function keep(round: Round): Promise<void> {
    usedAt.set(round.id, device.now());
    if (!show(round)) return;
    try {
      await storage.setItem(prefix + round.id, JSON.stringify({ format: COPY_FORMAT, usedAt: device.now(), round }));
      if (storedIds.has(round.id)) return;
      storedIds.add(round.id);
      await trim(KEPT_OTHERS);
    } catch {
      // The server has all that a copy holds. It is the queue that reports full storage.
    }
  }

  async function forget(roundId: string): Promise<void> {
    const { [roundId]: gone, ...serverRounds } = store.getState().serverRounds;
    if (gone) update(device, { serverRounds }, [roundId]);
    await unstore([roundId]).catch(() => undefined);
  }

  async function fetchRound(roundId: string): Promise<void> {
    const before = held(roundId);
    try {
      const { results, ...round } = (await device.request({
        method: 'GET',
        url: `/rounds/${roundId}`,
      })) as RoundWithResults;
      // With nothing heard since the request left, the reply is the whole truth, even after a restore from backup.
      await keep(held(roundId) === before ? round : merged(held(roundId), round));
    } catch (error) {
      if (hasStatus(error, 404) && held(roundId) === before) await forget(roundId);
      throw error;
    }
  }

  function refresh(roundId: string): Promise<void> {
    const running = fetching.get(roundId);
    if (running) {
      running.again = true;
      return running.done;
    }
    const job = { again: false, done: Promise.resolve() };
    async function fetchUntilCurrent(): Promise<void> {
      do {
        job.again = false;
        await fetchRound(roundId).catch((error: unknown) => {
          if (!job.again) throw error;
        });
      } while (job.again);
    }
    fetching.set(roundId, job);
    return (job.done = fetchUntilCurrent().finally(() => fetching.delete(roundId)));
  }

  return {
    async load(roundId = '') {
      for (const copy of await readStored<{ format: number; usedAt: number; round: Round }>(
        storage,
        prefix + roundId,
      )) {
        if (copy?.format !== COPY_FORMAT) continue;
        storedIds.add(copy.round.id);
        usedAt.set(copy.round.id, copy.usedAt);
        show(merged(held(copy.round.id), copy.round));
      }
    },
    take: ({ results, ...round }) => keep(merged(held(round.id), round)),
    async takeCells(roundId, { scores = [], wolfChoices = [] }) {
      const round = held(roundId);
      const firstFetch = fetching.get(roundId);
      if (round) await keep(merged(round, { ...round, scores, wolfChoices }));
      else if (firstFetch) firstFetch.again = true;
    },
    refresh,
    isFetching: (roundId) => fetching.has(roundId),
    forget,
    makeRoom: () => trim(0),
  };
}
