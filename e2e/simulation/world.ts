import { once } from 'node:events';
import type { Engine } from '../../app/src/services/sync/engine';
import type { Golfer } from '../../server/src/testing/golfer';
import { callServer, launchApp, memoryStorage, noSignal } from './phone';

export interface Dice {
  chance: (probability: number) => boolean;
  below: (limit: number) => number;
  pick: <Item>(items: Item[]) => Item;
}

export interface Phone {
  golfer: Golfer;
  engine: Engine;
  signal: boolean;
  /** Goes up whenever the socket drops, which loses the events on their way to it. */
  socket: number;
  restart: () => Promise<void>;
}

const HOUR = 3_600_000;
const settle = () => new Promise(setImmediate);

/**
 * Phones on a bad network. Every request, reply, event and timer waits in one pool, and the dice say which happens
 * next, so anything can be delayed or overtaken. Requests also get dropped and repeated, and replies lost.
 */
export async function createWorld(golfers: Golfer[], dice: Dice) {
  const pool: (() => unknown)[] = [];
  const world = { phones: [] as Phone[], faulty: true };
  // Every player gets the same events, so one real socket serves to hear them.
  const listener = await golfers[0].listen();
  const goesWrong = (probability: number) => world.faulty && dice.chance(probability);

  async function reachServer(phone: Phone, request) {
    const answer = await callServer(phone.golfer, request).then(
      (body) => ({ body }),
      (error) => ({ error }),
    );
    if (request.method === 'GET') return answer;
    // The pong comes after every event that the request caused.
    listener.socket.ping();
    await once(listener.socket, 'pong');
    for (const event of listener.events.splice(0).filter(({ roundId }) => roundId)) {
      for (const other of world.phones.filter(({ signal }) => signal)) {
        const { socket } = other;
        pool.push(() => other.socket === socket && void other.engine.receive(event).catch(() => dropSocket(other)));
      }
    }
    return answer;
  }

  function send(phone: Phone, request) {
    return new Promise((resolve, reject) => {
      const fail = () => {
        reject(noSignal());
        dropSocket(phone);
      };
      pool.push(async () => {
        if (!phone.signal || goesWrong(0.05)) return fail();
        if (goesWrong(0.1)) pool.push(() => reachServer(phone, request));
        const answer = await reachServer(phone, request);
        const lost = goesWrong(0.05);
        pool.push(() =>
          lost || !phone.signal ? fail() : 'body' in answer ? resolve(answer.body) : reject(answer.error),
        );
      });
    });
  }

  /** As in the app, a phone whose connection has failed catches up when it has one again. */
  function dropSocket(phone: Phone) {
    const socket = ++phone.socket;
    if (phone.signal) pool.push(() => phone.socket === socket && void phone.engine.catchUp().catch(() => {}));
  }

  function schedule(work: () => void) {
    let cancelled = false;
    pool.push(() => cancelled || work());
    return () => void (cancelled = true);
  }

  for (const golfer of golfers) {
    const storage = memoryStorage();
    const clockError = dice.pick([0, 0, HOUR, -HOUR, 600_000]);
    const phone = { golfer, signal: dice.chance(0.7), socket: 0 } as Phone;
    phone.restart = async () => {
      phone.engine?.stop();
      phone.engine = await launchApp(golfer, {
        storage,
        schedule,
        now: () => Date.now() + clockError,
        request: (request) => send(phone, request),
      });
      dropSocket(phone);
    };
    await phone.restart();
    world.phones.push(phone);
  }

  async function step() {
    if (pool.length > 0) await pool.splice(dice.below(pool.length), 1)[0]();
    await settle();
  }

  function setSignal(phone: Phone, signal: boolean) {
    phone.signal = signal;
    dropSocket(phone);
  }

  /** Gives every phone its signal back, and lets all that is under way finish. */
  async function heal() {
    world.faulty = false;
    for (const phone of world.phones.filter(({ signal }) => !signal)) setSignal(phone, true);
    await settle();
    for (let steps = 0; pool.length > 0; steps++) {
      if (steps > 20_000) throw new Error('The phones never went quiet');
      await step();
    }
  }

  return { phones: world.phones, step, setSignal, heal, settle, close: () => listener.socket.close() };
}
