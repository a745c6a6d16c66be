import { MAX_WRITES_PER_BATCH } from '@golf/core/limits';
import { ApiError, hasStatus } from '../api/ApiError';
import { createBackOff } from './backOff';
import type { Queue } from './queue';
import type { Device } from './state';
import { requestFor, roundIdOf, type Entry } from './writes';

export type Batch = [Entry, ...Entry[]];

export interface Sender {
  /** Sends what is waiting, unless a failure is being waited out. */
  send: () => Promise<void>;
  /** Sends at once. `abandon` also gives up a request in flight, which after an outage would only time out. */
  sendNow: (abandon?: boolean) => Promise<void>;
  stop: () => void;
}

/** Our server's own final word on a write. A 401 pauses the queue, and a proxy's or a hotspot's page is an outage. */
function isRefusal(error: unknown): error is ApiError {
  const final = error instanceof ApiError && error.status >= 400 && error.status < 500;
  return final && error.code !== 'unavailable' && ![401, 408, 429].includes(error.status);
}

const isOnCard = ({ write }: Entry): boolean => write.kind === 'score' || write.kind === 'wolf';
const subjectOf = ({ write }: Entry): string | null => (write.kind === 'post.create' ? write.tripId : roundIdOf(write));

/** The first entry, with those of its kind up to the next change to the round. Scores and wolf choices commute. */
function nextBatch(first: Entry, rest: Entry[]): Batch {
  if (!isOnCard(first)) return [first];
  const sameRound = rest.filter((entry) => subjectOf(entry) === subjectOf(first));
  const end = sameRound.findIndex((entry) => !isOnCard(entry));
  const alike = sameRound.slice(0, end < 0 ? undefined : end).filter(({ write }) => write.kind === first.write.kind);
  return [first, ...alike.slice(0, MAX_WRITES_PER_BATCH - 1)];
}

/** Sends the queue in order, one request at a time. `taken` records a reply before its entries leave the queue. */
export function createSender(
  device: Device,
  queue: Queue,
  taken: (batch: Batch, reply: unknown) => Promise<void>,
): Sender {
  const backOff = createBackOff(device.schedule);
  let inFlight = new AbortController();
  let draining: Promise<void> | null = null;
  let hurry = false;
  let stopped = false;

  async function deliver(batch: Batch): Promise<void> {
    inFlight = new AbortController();
    try {
      await taken(batch, await device.request({ ...requestFor(batch), signal: inFlight.signal }));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      // A batch is refused whole, so only sending each alone shows which count.
      if (batch.length > 1) {
        for (const entry of batch) await deliver([entry]);
        return;
      }
      const alreadyGone = batch[0].write.kind === 'round.discard' && error.status === 404;
      if (!alreadyGone) return queue.mark(batch, { code: error.code, message: error.fieldMessage });
      await taken(batch, null);
    }
    queue.remove(batch);
  }

  /** Whether it sent everything. A round or trip on which the server fails holds up no other. */
  async function drain(): Promise<boolean> {
    const failing = new Set<string | null>();
    for (;;) {
      await queue.stored();
      const [first, ...rest] = device.store
        .getState()
        .entries.filter((entry) => !entry.refusal && !failing.has(subjectOf(entry)));
      if (!first || stopped) return failing.size === 0;
      try {
        await deliver(nextBatch(first, rest));
      } catch (error) {
        if (!hasStatus(error, 500) || subjectOf(first) === null) return false;
        failing.add(subjectOf(first));
      }
    }
  }

  async function run(): Promise<void> {
    let sentAll: boolean;
    do {
      hurry = false;
      sentAll = await drain();
    } while (hurry);
    draining = null;
    if (sentAll || stopped) backOff.reset();
    else backOff.later(send);
  }

  function send(): Promise<void> {
    if (backOff.isWaiting()) return Promise.resolve();
    return (draining ??= run());
  }

  return {
    send,
    sendNow(abandon = false) {
      backOff.reset();
      hurry = true;
      if (abandon) inFlight.abort();
      return send();
    },
    stop() {
      stopped = true;
      backOff.reset();
      inFlight.abort();
    },
  };
}
