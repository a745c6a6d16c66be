import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { befriend } from '../testing/golfer';
import { useServer } from '../testing/useServer';

const server = useServer();

const times = { startedAt: '2026-06-01T08:00:00.000Z', endedAt: '2026-06-01T08:30:00.000Z' };
const path = {
  type: 'LineString',
  coordinates: [
    [-2.8, 56.34],
    [-2.81, 56.35],
  ],
};
const run = (rest = {}) => ({ id: randomUUID(), type: 'running', ...times, distanceM: 5012.5, path, ...rest });
const shoot = (rest = {}) => ({
  id: randomUUID(),
  type: 'shooting',
  ...times,
  shots: 25,
  hits: 21,
  discipline: ' Skeet ',
  ...rest,
});

test("an activity takes its owner's default visibility, and repeating it does nothing", async () => {
  const ana = await server.signUp('Ana');
  const body = run();
  expect(await ana.post('/activities', body)).toMatchObject({ ...body, visibility: 'private', shots: null });
  expect(await ana.post('/activities', { ...body, distanceM: 1 })).toMatchObject({ distanceM: 5012.5 });

  await ana.patch('/me', { defaultVisibility: 'friends' });
  expect(await ana.post('/activities', shoot())).toMatchObject({
    visibility: 'friends',
    discipline: 'Skeet',
    hits: 21,
  });
  expect((await ana.get('/activities')).items).toHaveLength(2);
});

test('others see what is shared with them, never with its path, and cannot change it', async () => {
  const [ana, friend, stranger] = await Promise.all(['Ana', 'Ben', 'Cara'].map(server.signUp));
  await befriend(ana, friend);
  const [hidden, forFriends, open] = await Promise.all(
    ['private', 'friends', 'public'].map((visibility) => ana.post('/activities', run({ visibility }))),
  );
  const seenBy = async (viewer) =>
    (await viewer.get(`/activities?userId=${ana.id}`)).items.map((item) => item.visibility).sort();

  expect(await seenBy(friend)).toEqual(['friends', 'public']);
  expect(await seenBy(stranger)).toEqual(['public']);
  expect((await friend.get(`/activities/${forFriends.id}`)).path).toBeNull();
  expect((await ana.get(`/activities/${forFriends.id}`)).path).toEqual(path);
  expect((await friend.send('GET', `/activities/${hidden.id}`)).status).toBe(404);
  expect((await friend.send('DELETE', `/activities/${hidden.id}`)).status).toBe(404);
  expect((await friend.send('DELETE', `/activities/${open.id}`)).status).toBe(403);
  expect((await friend.send('PATCH', `/activities/${open.id}`, { visibility: 'private' })).status).toBe(403);
  expect((await friend.send('POST', '/activities', run({ id: open.id }))).status).toBe(409);

  await ana.patch(`/activities/${open.id}`, { visibility: 'private' });
  await ana.delete(`/activities/${forFriends.id}`);
  expect(await seenBy(friend)).toEqual([]);
});

test('the list pages newest first, also through activities that start together', async () => {
  const ana = await server.signUp('Ana');
  await Promise.all(Array.from({ length: 52 }, () => ana.post('/activities', shoot())));
  const newest = await ana.post('/activities', run({ startedAt: '2026-06-01T09:10:00+01:00' }));

  const first = await ana.get('/activities');
  const second = await ana.get(`/activities?cursor=${first.nextCursor}`);
  expect(first.items[0]).toMatchObject({ id: newest.id, startedAt: '2026-06-01T08:10:00.000Z' });
  expect(first.items[0]).not.toHaveProperty('path');
  expect(new Set([...first.items, ...second.items].map((item) => item.id)).size).toBe(53);
  expect(second.nextCursor).toBeNull();
});

test.each([
  ['hits', shoot({ hits: 26 })],
  ['shots', shoot({ shots: 2.5 })],
  ['endedAt', run({ endedAt: '2026-06-01T07:00:00Z' })],
  ['type', run({ type: 'sailing' })],
  ['distanceM', run({ distanceM: -1 })],
  ['path.coordinates', run({ path: { ...path, coordinates: Array(2001).fill([0, 0]) } })],
])('a bad %s is refused by name', async (field, body) => {
  const reply = await (await server.signUp('Ana')).send('POST', '/activities', body);
  expect([reply.status, reply.body.error.field]).toEqual([400, field]);
});
