import { expect, it } from 'vitest';
import { users } from '../accounts/tables';
import { apiClient, request } from '../testing/golfer';
import { useServer } from '../testing/useServer';
import { seedDemo } from './seedDemo';

// An empty setting leaves the usual rate limits on, which the demo must stay within.
const server = useServer({ RATE_LIMIT_PER_MINUTE: '' });

it('opens the fixed user on a season, a live round and a trip, however often it runs', async () => {
  await seedDemo(server.app);
  const { body } = await request(`${server.url}/auth/session`, 'POST', undefined, { providerToken: 'local' });
  const ana = apiClient(server.url, body.token);
  async function look() {
    const trip = await ana.get(`/trips/${(await ana.get('/trips')).items[0].id}`);
    const count = async (path) => (await ana.get(path)).items.length;
    return {
      stats: await ana.get('/me/stats'),
      live: await ana.get(`/rounds/${(await ana.get('/rounds?status=in_progress')).items[0].id}`),
      groups: trip.teeSheets.map(({ groups }) => groups.map(({ status }) => status)),
      counts: [trip.members.length, await count(`/trips/${trip.id}/posts`), await count(`/trips/${trip.id}/media`)],
    };
  }

  const first = await look();
  expect(first.stats).toMatchObject({ rounds: 24, handicapIndex: expect.any(Number) });
  expect(first.live.results.games).toHaveLength(2);
  expect(first.groups).toEqual([
    ['locked', 'locked'],
    ['in_progress', 'in_progress'],
    ['draft', 'draft'],
  ]);
  expect(first.counts).toEqual([8, 4, 5]);

  await ana.patch('/me', { displayName: 'My own name' });
  await seedDemo(server.app);
  expect((await ana.get('/me')).displayName).toBe('My own name');

  // As if the first run had been cut short just before its end.
  await server.db.update(users).set({ country: null });
  await seedDemo(server.app);
  const again = await look();
  expect([again.stats, again.live.scores, again.counts]).toEqual([first.stats, first.live.scores, first.counts]);
}, 180_000);
