import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { users } from '../accounts/tables';
import { befriend } from '../testing/golfer';
import { useServer } from '../testing/useServer';
import { MAX_FRIENDS } from './friendships';
import { friendships } from './tables';

const server = useServer();
const pair = () => Promise.all([server.signUp('Ana'), server.signUp('Ben')]);
const relations = async (golfer) => (await golfer.get('/friends')).items.map((one) => [one.displayName, one.relation]);
const search = async (golfer, q) =>
  (await golfer.get(`/users?q=${encodeURIComponent(q)}`)).items.map((one) => one.displayName);
const addUsers = (count, name) =>
  server.db
    .insert(users)
    .values(Array.from({ length: count }, (_, at) => ({ subject: randomUUID(), displayName: `${name} ${at}` })))
    .returning();

describe('searching users', () => {
  it('forgives case, accents, spaces and word order, and puts the closest name first', async () => {
    const [viewer] = await Promise.all(['Viewer', 'Anne-Zoë Müller', 'Zoe', 'Zoe Ash'].map(server.signUp));
    expect(await search(viewer, '  MULLER   zoe ')).toEqual(['Anne-Zoë Müller']);
    expect(await search(viewer, 'zoë')).toEqual(['Zoe', 'Zoe Ash', 'Anne-Zoë Müller']);
  });

  it('lists nobody for a blank query or a wildcard', async () => {
    const [ana] = await pair();
    for (const q of ['', '  ', '%', '_', '\\', "'"]) expect(await search(ana, q)).toEqual([]);
  });

  it('pages', async () => {
    const [ana] = await pair();
    await addUsers(60, 'Caddie');
    const first = await ana.get('/users?q=caddie');
    const second = await ana.get(`/users?q=caddie&cursor=${first.nextCursor}`);
    expect([first.items.length, second.nextCursor]).toEqual([50, null]);
    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(60);
  });
});

describe('friend requests', () => {
  it('tells the addressee once, and gives the playing index only to a friend', async () => {
    const [ana, ben] = await pair();
    await ben.patch('/me', { startingIndex: 12.4 });
    const listener = await ben.listen();
    const sent = await ana.post('/friendships', { addresseeId: ben.id });
    expect(await ana.post('/friendships', { addresseeId: ben.id })).toEqual({ ...sent, status: 'pending' });
    await listener.flush();
    expect(listener.events.filter(({ type }) => type === 'friendship.requested')).toMatchObject([
      { displayName: 'Ana' },
    ]);
    expect((await ana.get('/friends')).items).toMatchObject([{ relation: 'sent', handicapIndex: null }]);
    expect(await relations(ben)).toEqual([['Ana', 'received']]);

    await ben.post(`/friendships/${sent.id}/accept`);
    expect(await ben.post(`/friendships/${sent.id}/accept`)).toMatchObject({ status: 'accepted' });
    expect((await ana.get('/friends')).items).toMatchObject([{ relation: 'friends', handicapIndex: 12.4 }]);
    listener.socket.close();
  });

  it('can be answered only by the addressee', async () => {
    const [[ana, ben], cara] = await Promise.all([pair(), server.signUp('Cara')]);
    const { id } = await ana.post('/friendships', { addresseeId: ben.id });
    expect((await ana.send('POST', `/friendships/${id}/accept`)).status).toBe(403);
    expect((await cara.send('POST', `/friendships/${id}/accept`)).status).toBe(404);
    expect((await cara.send('DELETE', `/friendships/${id}`)).status).toBe(404);
  });

  it('refuses oneself and an unknown user', async () => {
    const [ana] = await pair();
    expect((await ana.send('POST', '/friendships', { addresseeId: ana.id })).body.error.field).toBe('addresseeId');
    expect((await ana.send('POST', '/friendships', { addresseeId: randomUUID() })).status).toBe(404);
  });

  it('makes friends of two who ask each other at once', async () => {
    const [ana, ben] = await pair();
    await Promise.all([
      ana.post('/friendships', { addresseeId: ben.id }),
      ben.post('/friendships', { addresseeId: ana.id }),
    ]);
    expect(await relations(ana)).toEqual([['Ben', 'friends']]);
  });

  it('can be declined, asked again and ended', async () => {
    const [ana, ben] = await pair();
    const { id } = await ana.post('/friendships', { addresseeId: ben.id });
    await ben.post(`/friendships/${id}/decline`);
    expect([await relations(ana), await relations(ben)]).toEqual([[], []]);
    expect((await ben.send('POST', `/friendships/${id}/accept`)).status).toBe(409);
    await befriend(ana, ben);
    await ben.delete(`/friendships/${(await ben.get('/friends')).items[0].friendshipId}`);
    expect(await relations(ana)).toEqual([]);
  });

  it('stops at the limit', async () => {
    const [ana, ben] = await pair();
    const crowd = await addUsers(MAX_FRIENDS, 'Crowd');
    await server.db.insert(friendships).values(crowd.map(({ id }) => ({ requesterId: ana.id, addresseeId: id })));
    expect((await ana.send('POST', '/friendships', { addresseeId: ben.id })).body.error.code).toBe('too_many_friends');
  });
});

it('a block unfriends and hides each from the other until it is lifted', async () => {
  const [ana, ben] = await Promise.all([server.signUp('Blocker'), server.signUp('Nuisance')]);
  await befriend(ana, ben);
  await ana.put(`/blocks/${ben.id}`);
  await ben.delete(`/blocks/${ana.id}`);
  expect([await relations(ana), await search(ben, 'blocker'), await search(ana, 'nuisance')]).toEqual([[], [], []]);
  expect((await ben.send('POST', '/friendships', { addresseeId: ana.id })).status).toBe(404);
  expect((await ana.get('/blocks')).items).toEqual([{ id: ben.id, displayName: 'Nuisance' }]);
  expect((await ben.get('/blocks')).items).toEqual([]);
  await ana.delete(`/blocks/${ben.id}`);
  expect(await search(ben, 'blocker')).toEqual(['Blocker']);
});
