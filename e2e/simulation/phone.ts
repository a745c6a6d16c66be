import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand';
import { ApiError } from '../../app/src/services/api/ApiError';
import { createEngine, type Engine } from '../../app/src/services/sync/engine';
import { EMPTY_SYNC_STATE, type Device } from '../../app/src/services/sync/state';
import type { Request } from '../../app/src/services/sync/writes';
import type { Golfer } from '../../server/src/testing/golfer';

export const noSignal = () => new ApiError(0, 'offline', 'No connection');

/** A request to the real server, answered as the app's API client answers it. */
export async function callServer(golfer: Golfer, { method, url, data }: Request) {
  const { status, body } = await golfer.send(method, url, data);
  if (status >= 300) throw new ApiError(status, body.error.code, body.error.message, body.error.field);
  return body;
}

/** AsyncStorage in a map. While `full` is set it takes nothing. */
export function memoryStorage() {
  const values = new Map<string, string>();
  const storage = {
    values,
    full: false,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys: readonly string[]) => keys.map((key) => [key, values.get(key) ?? null] as const),
    multiRemove: async (keys: readonly string[]) => keys.forEach((key) => values.delete(key)),
    async setItem(key: string, value: string) {
      if (storage.full) throw new Error('database or disk is full');
      values.set(key, value);
    },
  };
  return storage;
}

/** The app's real sync engine, started on some storage. Its timers never fire unless `schedule` is given. */
export async function launchApp(golfer: Golfer, device: Partial<Device>): Promise<Engine> {
  const engine = createEngine({
    userId: golfer.id,
    store: createStore(() => EMPTY_SYNC_STATE),
    storage: memoryStorage(),
    request: (request) => callServer(golfer, request),
    now: Date.now,
    schedule: () => () => {},
    newId: randomUUID,
    ...device,
  });
  await engine.start();
  return engine;
}

export const stateOf = (engine: Engine) => engine.device.store.getState();
