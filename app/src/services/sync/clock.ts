import type { Device } from './state';

const KEY = 'clockOffset';
/** A reply this slow says too little about when the server read its clock. */
const SLOWEST_USEFUL_MS = 5000;

/** The server's time, as well as this phone can tell it. The correction is stored, so it holds with no signal. */
export interface Clock {
  load: () => Promise<void>;
  correct: () => Promise<void>;
  now: () => number;
}

export function createClock({ storage, request, now }: Device): Clock {
  let offset = 0;
  return {
    async load() {
      offset = Number((await storage.multiGet([KEY]))[0]?.[1]) || 0;
    },
    async correct() {
      const asked = now();
      const reply = (await request({ method: 'GET', url: '/time' })) as { now: string };
      const answered = now();
      if (answered - asked > SLOWEST_USEFUL_MS) return;
      offset = Math.round(Date.parse(reply.now) - (asked + answered) / 2);
      await storage.setItem(KEY, String(offset)).catch(() => undefined);
    },
    now: () => now() + offset,
  };
}
