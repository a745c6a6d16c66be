import type { Page } from '@golf/core/schemas/common';
import type { RealtimeEvent } from '@golf/core/schemas/events';
import type { RoundSummary, RoundWithResults } from '@golf/core/schemas/round';
import type { ScoreReceipt, WolfReceipt } from '@golf/core/schemas/score';
import { ApiError } from '../api/ApiError';
import { createClock, type Clock } from './clock';
import { overridesOf } from './overrides';
import { createQueue, queuePrefix, type Queue } from './queue';
import { createSender, type Batch, type Sender } from './sender';
import { createServerRounds, roundsPrefix, type ServerRounds } from './serverRounds';
import type { Device } from './state';
import { roundIdOf, type Request, type Write } from './writes';

/** Long enough for the tap to paint first, and for quick taps to share a request. */
const SEND_DELAY_MS = 100;
const OPEN_ROUNDS_FETCHED = 15;

/** One signed-in user's syncing on one phone or tab. It knows nothing of React, sockets or the platform. */
export interface Engine {
  device: Device;
  clock: Clock;
  queue: Queue;
  sender: Sender;
  rounds: ServerRounds;
  start: () => Promise<void>;
  enqueue: (write: Write, label: string) => void;
  /** After a reconnection or a return to the app: sends what waits, and fetches every open round whole. */
  catchUp: () => Promise<void>;
  receive: (event: RealtimeEvent) => Promise<void>;
  /** Another tab changed this key. */
  storageChanged: (key: string) => Promise<void>;
  stop: () => void;
}

export function createEngine(phone: Device, onSent?: (write: Write, reply: unknown) => void): Engine {
  let stopped = false;
  let cancelSend: (() => void) | null = null;

  function setOnline(online: boolean): void {
    if (online !== store.getState().online) store.setState({ online });
  }

  async function request(sent: Request): Promise<unknown> {
    if (stopped) throw new ApiError(0, 'signed_out', 'Sign in again');
    try {
      const reply = await phone.request(sent);
      // A Wi-Fi login page answers 200 to anything.
      if (sent.method !== 'DELETE' && typeof reply !== 'object') throw new ApiError(0, 'offline', 'No connection');
      setOnline(true);
      return reply;
    } catch (error) {
      if (error instanceof ApiError) setOnline(error.status !== 0 && error.code !== 'unavailable');
      throw error;
    }
  }

  // A stopped engine sees its last state and changes only that, since the store now belongs to the next account.
  let lastState = phone.store.getState();
  const store: Device['store'] = {
    getState: () => (stopped ? lastState : phone.store.getState()),
    setState: (change) => (stopped ? void (lastState = { ...lastState, ...change }) : phone.store.setState(change)),
  };
  const device: Device = { ...phone, store, request };
  const clock = createClock(device);
  const rounds = createServerRounds(device);
  const queue = createQueue(device, rounds.makeRoom);
  const sender = createSender(device, queue, record);

  async function record(batch: Batch, reply: unknown): Promise<void> {
    const { write } = batch[0];
    if (write.kind === 'score') {
      await rounds.takeCells(write.roundId, reply as ScoreReceipt);
      const cells = store.getState().serverRounds[write.roundId]?.scores ?? [];
      const lost = overridesOf(batch, cells, device.userId);
      if (lost.length > 0) store.setState({ overrides: [...store.getState().overrides, ...lost] });
    } else if (write.kind === 'wolf') await rounds.takeCells(write.roundId, reply as WolfReceipt);
    else if (write.kind === 'round.discard') await rounds.forget(write.roundId);
    else if (roundIdOf(write)) await rounds.take(reply as RoundWithResults);
    if (!stopped) onSent?.(write, reply);
  }

  async function openRoundIds(): Promise<string[]> {
    const lists = ['in_progress', 'draft'].map((status) => request({ method: 'GET', url: `/rounds?status=${status}` }));
    const pages = (await Promise.all(lists)) as Page<RoundSummary>[];
    return pages.flatMap(({ items }) => items.slice(0, OPEN_ROUNDS_FETCHED).map(({ id }) => id));
  }

  async function refreshAll(roundIds: string[]): Promise<void> {
    await Promise.allSettled(roundIds.map(rounds.refresh));
  }

  let discovering: Promise<void> | null = null;
  let discoverAgain = false;
  /** Fetches the user's open rounds that the phone lacks. Calls made meanwhile share one more look. */
  function discoverRounds(): Promise<void> {
    discoverAgain = true;
    async function look(): Promise<void> {
      while (discoverAgain) {
        discoverAgain = false;
        const roundIds = await openRoundIds();
        await refreshAll(roundIds.filter((roundId) => !store.getState().serverRounds[roundId]));
      }
    }
    return (discovering ??= look().finally(() => (discovering = null)));
  }

  return {
    device,
    clock,
    queue,
    sender,
    rounds,

    async start() {
      await Promise.allSettled([clock.load(), rounds.load(), queue.load()]);
    },

    enqueue(write, label) {
      queue.add(write, label);
      cancelSend ??= device.schedule(() => {
        cancelSend = null;
        void sender.send();
      }, SEND_DELAY_MS);
    },

    async catchUp() {
      const wasOffline = !store.getState().online;
      await clock.correct();
      const open = Object.values(store.getState().serverRounds).filter(({ status }) => status !== 'locked');
      await Promise.all([sender.sendNow(wasOffline), refreshAll(open.map(({ id }) => id)), discoverRounds()]);
    },

    async receive(event) {
      if (event.type === 'score.updated' || event.type === 'wolf.updated') await rounds.takeCells(event.roundId, event);
      else if (event.type === 'round.updated' || event.type === 'round.locked' || event.type === 'round.removed') {
        if (store.getState().rounds[event.roundId] || rounds.isFetching(event.roundId))
          await rounds.refresh(event.roundId);
        else if (event.type === 'round.updated') await discoverRounds();
      }
    },

    async storageChanged(key) {
      const [copies, entries] = [roundsPrefix(device.userId), queuePrefix(device.userId)];
      if (key.startsWith(copies)) await rounds.load(key.slice(copies.length));
      if (key.startsWith(entries)) await queue.load().then(sender.send);
    },

    stop() {
      lastState = store.getState();
      stopped = true;
      cancelSend?.();
      sender.stop();
    },
  };
}
