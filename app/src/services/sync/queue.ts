import { append, readStored, update, type Device } from './state';
import { QUEUE_FORMAT, roundIdOf, type Entry, type Write } from './writes';

export interface Queue {
  /** Reads the stored entries: at the start, and whenever another tab has changed them. */
  load: () => Promise<void>;
  /** Shows a write at once, then stores it. */
  add: (write: Write, label: string) => void;
  /** Marks entries as refused, or with no refusal as waiting again. */
  mark: (entries: Entry[], refusal: Entry['refusal']) => void;
  remove: (entries: Entry[]) => void;
  /** Resolves once storage has answered for every change so far. */
  stored: () => Promise<void>;
}

export const queuePrefix = (userId: string): string => `queue:${userId}:`;

const inOrder = (a: Entry, b: Entry): number => a.order - b.order || (a.id < b.id ? -1 : 1);
const roundsIn = (entries: Entry[]): (string | null)[] => entries.map(({ write }) => roundIdOf(write));

/**
 * One user's stored queue. Each entry has its own key, so a tap stores a few hundred bytes and two tabs never write
 * over each other. `makeRoom` frees what can be fetched again when storage is full.
 */
export function createQueue(device: Device, makeRoom: () => Promise<void>): Queue {
  const { store, storage } = device;
  const prefix = queuePrefix(device.userId);
  const isQueued = (id: string): boolean => store.getState().entries.some((entry) => entry.id === id);
  let lastOperation = Promise.resolve();
  /** Entries that this tab has changed and storage has yet to hear of, with how many times. */
  const unsettled = new Map<string, number>();

  function inTurn(entries: Entry[], operation: () => Promise<void>): Promise<void> {
    const count = (step: number): void =>
      entries.forEach(({ id }) => unsettled.set(id, (unsettled.get(id) ?? 0) + step));
    count(1);
    const done = lastOperation.then(operation).finally(() => count(-1));
    lastOperation = done.catch(() => undefined);
    return done;
  }

  function setUnstored(ids: string[]): void {
    if (ids.join() !== store.getState().unstoredIds.join()) store.setState({ unstoredIds: ids });
  }

  /** Stores the entries, and tries again any that storage refused before. */
  function save(changed: Entry[]): void {
    void inTurn(changed, async () => {
      const { entries, unstoredIds } = store.getState();
      const failed: string[] = [];
      for (const entry of entries.filter(
        ({ id }) => unstoredIds.includes(id) || changed.some((other) => other.id === id),
      )) {
        const put = (): Promise<void> => storage.setItem(prefix + entry.id, JSON.stringify(entry));
        await put()
          .catch(() => makeRoom().then(put))
          .catch(() => failed.push(entry.id));
      }
      setUnstored(failed.filter(isQueued));
    });
  }

  return {
    load: () =>
      inTurn([], async () => {
        const found = (await readStored<Entry>(storage, prefix)).filter((entry) => entry?.format === QUEUE_FORMAT);
        const { entries: before, unstoredIds } = store.getState();
        const isOurs = ({ id }: Entry): boolean => Boolean(unsettled.get(id)) || unstoredIds.includes(id);
        const entries = [...found.filter((entry) => !isOurs(entry)), ...before.filter(isOurs)].sort(inOrder);
        update(device, { entries }, roundsIn([...before, ...entries]));
      }),

    add(write, label) {
      const { entries } = store.getState();
      const order = Math.max(device.now(), (entries.at(-1)?.order ?? 0) + 1);
      const entry: Entry = { format: QUEUE_FORMAT, id: device.newId(), order, write, label };
      append(device, entry);
      save([entry]);
    },

    mark(marked, refusal) {
      const ids = new Set(marked.map(({ id }) => id));
      const entries = store.getState().entries.map((entry) => (ids.has(entry.id) ? { ...entry, refusal } : entry));
      update(device, { entries }, roundsIn(marked));
      save(marked);
    },

    remove(removed) {
      const ids = new Set(removed.map(({ id }) => id));
      update(device, { entries: store.getState().entries.filter(({ id }) => !ids.has(id)) }, roundsIn(removed));
      setUnstored(store.getState().unstoredIds.filter(isQueued));
      // An entry that outlives its removal is sent again, which does nothing.
      inTurn(removed, () => storage.multiRemove([...ids].map((id) => prefix + id))).catch(() => undefined);
    },

    stored: () => lastOperation,
  };
}
