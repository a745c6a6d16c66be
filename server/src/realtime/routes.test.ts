import { UNAUTHORISED_CLOSE } from '@golf/core/schemas/events';
import { once } from 'node:events';
import { expect, test, vi } from 'vitest';
import WebSocket from 'ws';
import * as sessions from '../accounts/sessions';
import { useServer } from '../testing/useServer';
import { presenceOf } from './presence';
import { MAX_SOCKETS_PER_USER } from './routes';

const server = useServer();

async function closeCodeAfter(message) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/realtime`);
  await once(socket, 'open');
  socket.send(message);
  return (await once(socket, 'close'))[0];
}

test('a socket is closed on a bad token, a bad message or an oversized one', async () => {
  expect(await closeCodeAfter('{"type":"auth","token":"wrong"}')).toBe(UNAUTHORISED_CLOSE);
  expect(await closeCodeAfter('hello')).toBe(1008);
  expect([1006, 1009]).toContain(await closeCodeAfter('x'.repeat(5000)));
});

test('a socket is closed when its session ends while it signs in', async () => {
  const ana = await server.signUp('Ana');
  const { sessionUser, revokeSession } = sessions;
  vi.spyOn(sessions, 'sessionUser').mockImplementationOnce(async (db, token) => {
    const userId = await sessionUser(db, token);
    await revokeSession(db, token);
    server.app.hub.disconnect(userId);
    return userId;
  });
  expect(await closeCodeAfter(JSON.stringify({ type: 'auth', token: ana.token }))).toBe(UNAUTHORISED_CLOSE);
});

test('an event reaches only the users it is for', async () => {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  const [anas, bens] = [await ana.listen(), await ben.listen()];
  server.app.hub.publish([ana.id], { type: 'friendship.updated' });
  await Promise.all([anas.flush(), bens.flush()]);
  expect(anas.events.map(({ type }) => type)).toEqual(['ready', 'friendship.updated', 'pong']);
  expect(bens.events.map(({ type }) => type)).toEqual(['ready', 'pong']);
});

test('presence follows a socket opening and closing', async () => {
  const ana = await server.signUp('Ana');
  const connected = async () => (await presenceOf(server.db, [ana.id])).get(ana.id)?.connected;
  const { socket } = await ana.listen();
  await expect.poll(connected, { timeout: 20_000 }).toBe(true);
  socket.close();
  await expect.poll(connected, { timeout: 20_000 }).toBe(false);
});

test('the oldest socket gives way past the limit', async () => {
  const ana = await server.signUp('Ana');
  const closed = once((await ana.listen()).socket, 'close');
  for (let count = 0; count < MAX_SOCKETS_PER_USER; count++) await ana.listen();
  await closed;
  await expect.poll(() => server.app.hub.sockets.get(ana.id).size).toBe(MAX_SOCKETS_PER_USER);
});

test('a client that stops reading is dropped', async () => {
  const ana = await server.signUp('Ana');
  const { socket } = await ana.listen();
  socket.pause();
  const event = { type: 'trip.invited', tripId: ana.id, tripName: 'x'.repeat(100_000) };
  for (let count = 0; count < 400; count++) server.app.hub.publish([ana.id], event);
  await expect.poll(() => server.app.hub.sockets.has(ana.id), { timeout: 20_000 }).toBe(false);
  socket.terminate();
});

test('a connection that answers no ping is dropped', async () => {
  const ana = await server.signUp('Ana');
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const { socket } = await ana.listen();
  vi.advanceTimersByTime(50_000);
  vi.useRealTimers();
  expect((await once(socket, 'close'))[0]).toBe(1006);
});
