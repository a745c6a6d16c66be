import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { befriend, type Golfer } from '../testing/golfer';
import { addCourse, PARS, startRound } from '../testing/rounds';
import { useServer } from '../testing/useServer';
import { starterRecords } from './starter';
import { teeSets } from './tables';

const server = useServer();
const names = async (golfer: Golfer, path: string) => (await golfer.get(path)).items.map(({ name }) => name);

async function everyPage(golfer: Golfer, path: string) {
  const all = [];
  for (let cursor = ''; ;) {
    const { items, nextCursor } = await golfer.get(path + cursor);
    expect(items.length).toBeLessThanOrEqual(50);
    all.push(...items);
    if (!nextCursor) return all;
    cursor = `&cursor=${nextCursor}`;
  }
}

test('the starter list pages by name, or by distance with unplaced courses last', async () => {
  const ana = await server.signUp('Ana');
  await addCourse(ana, {}, { name: 'Moor Nine', lat: null, lng: null });
  const byName = (await everyPage(ana, '/courses?lat=&lng=')).map(({ name }) => name);
  expect(starterRecords().length).toBeGreaterThanOrEqual(150);
  expect(byName).toEqual(
    [...starterRecords().map(({ name }) => name), 'Moor Nine'].sort((a, b) => a.localeCompare(b, 'en')),
  );

  const near = await everyPage(ana, '/courses?lat=36.57&lng=-121.94');
  expect(near.map(({ name }) => name).sort()).toEqual(byName.toSorted());
  expect([near[0], near.pop()]).toMatchObject([
    { name: 'Pebble Beach Golf Links', distanceKm: 0, teeSets: [] },
    { distanceKm: null },
  ]);
  expect(near).toEqual(near.toSorted((a, b) => a.distanceKm - b.distanceKm));
});

test.each([
  ['lat=56', 'lng'],
  ['lat=north&lng=1', 'lat'],
  ['cursor=-1', 'cursor'],
  ['q=%00', 'q'],
])('%s is refused by its field', async (query, field) => {
  const ana = await server.signUp('Ana');
  expect(await ana.send('GET', `/courses?${query}`)).toMatchObject({ status: 400, body: { error: { field } } });
});

test("a friend finds a golfer's course but cannot change it, and a stranger can do neither", async () => {
  const [ana, ben, sam] = await Promise.all(['Ana', 'Ben', 'Sam'].map(server.signUp));
  await befriend(ana, ben);
  const { courseId } = await addCourse(ana, {}, { name: 'Quarry Wood' });
  expect(await names(ben, '/courses?q=quary')).toEqual(['Quarry Wood']);
  expect(await names(sam, '/courses?q=quarry')).toEqual([]);
  expect(await names(sam, '/places?q=quarry wood')).not.toContain('Quarry Wood');

  const change = { name: 'Quarry Hill', country: 'GB' };
  expect((await ben.send('PUT', `/courses/${courseId}`, change)).status).toBe(403);
  expect((await sam.send('PUT', `/courses/${courseId}`, change)).status).toBe(404);
  expect((await sam.send('PUT', `/courses/${courseId}/favourite`)).status).toBe(404);
  expect(
    (await sam.send('PUT', `/courses/${courseId}/tee-sets/${randomUUID()}`, { name: 'Red', pars: PARS })).status,
  ).toBe(404);
  expect(await ana.put(`/courses/${courseId}`, change)).toMatchObject({ name: 'Quarry Hill', lat: null });
});

test('editing a catalogue tee makes one copy, which changes nothing for strangers or past rounds', async () => {
  const [ana, sam] = await Promise.all(['Ana', 'Sam'].map(server.signUp));
  const [{ id: courseId }] = (await ana.get('/courses?q=brora')).items;
  const teeSetId = randomUUID();
  await server.db.insert(teeSets).values({ id: teeSetId, courseId, name: 'Standard', pars: PARS, source: 'import' });
  const round = await startRound(ana, [ana], { courseId, teeSetId });

  const edit = (rating: number) =>
    ana.put(`/courses/${courseId}/tee-sets/${teeSetId}`, { name: 'White', pars: PARS, rating });
  const copy = await edit(70);
  await edit(71);
  expect((await ana.get(`/courses/${courseId}`)).teeSets).toMatchObject([{ id: copy.id, rating: 71, mine: true }]);
  expect((await sam.get(`/courses/${courseId}`)).teeSets).toMatchObject([{ id: teeSetId, rating: null, mine: false }]);
  expect((await ana.get(`/rounds/${round.id}`)).tees).toMatchObject([{ name: 'Standard', rating: null }]);
  expect((await sam.send('PUT', `/courses/${courseId}/tee-sets/${copy.id}`, { name: 'Mine', pars: PARS })).status).toBe(
    404,
  );
});

test('favourites page, repeat harmlessly, and belong to one golfer', async () => {
  const [ana, ben] = await Promise.all(['Ana', 'Ben'].map(server.signUp));
  const ids = (await everyPage(ana, '/courses?')).slice(0, 53).map(({ id }) => id);
  for (const id of [...ids, ids[1]]) await ana.put(`/courses/${id}/favourite`);
  await ana.delete(`/courses/${ids[0]}/favourite`);
  expect((await everyPage(ana, '/courses/favourites?')).map(({ id }) => id).sort()).toEqual(ids.slice(1).sort());
  expect(await names(ben, '/courses/favourites')).toEqual([]);
  expect((await ben.get(`/courses/${ids[1]}`)).favourite).toBe(false);
});

test('played courses count the rounds with a seat, the latest first', async () => {
  const ana = await server.signUp('Ana');
  const [often, once] = [await addCourse(ana, {}, { name: 'Often' }), await addCourse(ana, {}, { name: 'Once' })];
  for (const date of ['2026-05-01', '2026-05-09']) await startRound(ana, [ana], { ...often, date });
  await startRound(ana, [ana], { ...once, date: '2026-06-01' });
  await startRound(ana, ['Only a guest']);
  expect((await ana.get('/courses/played')).items).toMatchObject([
    { name: 'Once', roundCount: 1 },
    { name: 'Often', roundCount: 2, lastPlayed: '2026-05-09', teeSets: [{ id: often.teeSetId }] },
  ]);
  expect(await names(ana, `/courses/played?cursor=2026-06-01_${once.courseId}`)).toEqual(['Often']);
});
