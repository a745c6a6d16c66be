import type { Round } from '@golf/core/schemas/round';
import type { HoleScore } from '@golf/core/schemas/score';
import { withUnsentScores } from '@golf/core/sync/cells';
import { replaceEqualDeep } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';
import type { Schedule } from './backOff';
import { roundView } from './roundView';
import { roundIdOf, type Entry, type Request } from './writes';

/** A score of this user's that another phone replaced. */
export interface Override {
  roundId: string;
  mine: Pick<HoleScore, 'strokes' | 'pickedUp'>;
  theirs: HoleScore;
}

export interface SyncState {
  /** Whether the last attempt to reach the server did. */
  online: boolean;
  /** The queue, in order: waiting and refused writes. */
  entries: Entry[];
  /** Entries that storage would not take. They are still sent, but would not outlive the app. */
  unstoredIds: string[];
  /** Each round as the server last had it. */
  serverRounds: Record<string, Round>;
  /** Each round as the screen shows it: the server's, with unsent writes on top. */
  rounds: Record<string, Round>;
  overrides: Override[];
}

export const EMPTY_SYNC_STATE: SyncState = {
  online: true,
  entries: [],
  unstoredIds: [],
  serverRounds: {},
  rounds: {},
  overrides: [],
};

/** The part of AsyncStorage that syncing uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** All that syncing knows of the world, so that a simulation can run ten phones in one process. */
export interface Device {
  userId: string;
  store: Pick<StoreApi<SyncState>, 'getState' | 'setState'>;
  storage: KeyValueStorage;
  /** Gives the reply's body, or rejects with an `ApiError`. */
  request: (request: Request) => Promise<unknown>;
  /** The phone's own clock, in epoch milliseconds. */
  now: () => number;
  schedule: Schedule;
  newId: () => string;
}

/** Changes the state, and redraws the named rounds from it. */
export function update({ store, userId }: Device, change: Partial<SyncState>, roundIds: (string | null)[]): void {
  const state = { ...store.getState(), ...change };
  const rounds = { ...state.rounds };
  for (const roundId of new Set(roundIds)) {
    if (roundId === null) continue;
    const view = roundView(roundId, state.serverRounds[roundId], state.entries, userId);
    // The server's reply to a score usually changes nothing on the card, and then nothing is redrawn.
    if (view) rounds[roundId] = replaceEqualDeep(rounds[roundId], view);
    else delete rounds[roundId];
  }
  store.setState({ ...change, rounds });
}

/** Puts an entry last in the queue. A score goes on top of the round as shown, so a long queue does not slow a tap. */
export function append(device: Device, entry: Entry): void {
  const { store, userId } = device;
  const { write } = entry;
  const { rounds } = store.getState();
  const entries = [...store.getState().entries, entry];
  const shown = write.kind === 'score' && rounds[write.roundId];
  if (!shown || shown.status === 'locked') return update(device, { entries }, [roundIdOf(write)]);
  const scores = withUnsentScores(shown.scores, [write.cell], userId);
  store.setState({ entries, rounds: { ...rounds, [shown.id]: { ...shown, scores } } });
}

/** The stored values under a prefix. One that cannot be read is left where it is. */
export async function readStored<Value>(storage: KeyValueStorage, prefix: string): Promise<Value[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  return (await storage.multiGet(keys)).flatMap(([, text]) => {
    try {
      return text ? [JSON.parse(text) as Value] : [];
    } catch {
      return [];
    }
  });
}
