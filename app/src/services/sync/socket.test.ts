import { LONGEST_DELAY_MS } from './backOff';
import { ANSWER_MS, createSocket, QUIET_MS } from './socket';

let opened;
class FakeSocket {
  sent = [];
  closed = false;
  constructor() {
    opened.push(this);
  }
  send = (text) => this.sent.push(JSON.parse(text));
  close = () => (this.closed = true);
  hear = (message) => this.onmessage({ data: JSON.stringify(message) });
}

function connect() {
  const listener = { onReady: jest.fn(), onEvent: jest.fn(), onDown: jest.fn() };
  const socket = createSocket('ws://server/realtime', 'secret', listener);
  socket.reconnect();
  opened[0].onopen();
  opened[0].hear({ type: 'ready' });
  return { socket, listener };
}

beforeEach(() => {
  opened = [];
  jest.useFakeTimers();
  global.WebSocket = FakeSocket;
});
afterEach(() => jest.useRealTimers());

test('signs in, and passes on events but not heartbeats', () => {
  const { listener } = connect();
  opened[0].hear({ type: 'pong' });
  opened[0].hear({ type: 'friendship.updated' });
  expect(opened[0].sent).toEqual([{ type: 'auth', token: 'secret' }]);
  expect(listener.onReady).toHaveBeenCalledTimes(1);
  expect(listener.onEvent.mock.calls).toEqual([[{ type: 'friendship.updated' }]]);
});

test('pings a quiet connection, and replaces one that does not answer', () => {
  const { listener } = connect();
  jest.advanceTimersByTime(QUIET_MS);
  expect(opened[0].sent.at(-1)).toEqual({ type: 'ping' });
  opened[0].hear({ type: 'pong' });
  jest.advanceTimersByTime(QUIET_MS + ANSWER_MS - 1);
  expect(listener.onDown).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1 + LONGEST_DELAY_MS);
  expect([opened[0].closed, opened.length, listener.onDown.mock.calls.length]).toEqual([true, 2, 1]);
});

test('waits longer after each failure, up to a limit and never twice the same, until it is closed', () => {
  const { socket } = connect();
  const waits = Array.from({ length: 12 }, () => {
    const failedAt = jest.now();
    opened.at(-1).onclose();
    jest.advanceTimersToNextTimer();
    return jest.now() - failedAt;
  });
  expect(waits[0]).toBeLessThan(waits[3]);
  expect(Math.max(...waits)).toBeLessThanOrEqual(LONGEST_DELAY_MS);
  expect(new Set(waits.slice(5)).size).toBeGreaterThan(1);
  socket.close();
  jest.runAllTimers();
  expect(opened).toHaveLength(13);
});
