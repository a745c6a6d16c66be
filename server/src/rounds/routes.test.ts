import { setupOf } from '@golf/core/rounds/arrangement';
import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { befriend } from '../testing/golfer';
import { addCourse, cardOverPar, cell, PARS, playRound, roundBody, score, startRound } from '../testing/rounds';
import { useServer } from '../testing/useServer';

const server = useServer();

/** The first is a friend of all the others. */
async function group(...names) {
  const golfers = await Promise.all(names.map((name) => server.signUp(name)));
  await befriend(...golfers);
  return golfers;
}

const names = (round) => round.players.map(({ name }) => name);

describe('starting a round', () => {
  test('works out handicaps, and a repeat does nothing', async () => {
    const [ana, ben] = await group('Ana', 'Ben');
    await ben.patch('/me', { startingIndex: 11.8 });
    const course = await addCourse(ana, { rating: 68.3, slope: 122 });
    const body = await roundBody(ana, [ana, ben, { guestName: 'Cara', courseHandicap: 20 }], course);
    const round = await ana.post('/rounds', body);
    expect(round.players.map(({ courseHandicap }) => courseHandicap)).toEqual([null, 9, 20]);
    expect(await ana.post('/rounds', { ...body, date: '2026-01-01' })).toEqual(round);
    expect((await (await server.signUp('Sam')).send('POST', '/rounds', body)).status).toBe(404);
  });

  test('seats someone who may not be added as a guest', async () => {
    const [ana, sam] = [await server.signUp('Ana'), await server.signUp('Sam')];
    const round = await startRound(ana, [ana, { userId: sam.id, guestName: 'Sam' }]);
    expect(round.players[1]).toMatchObject({ userId: null, guestName: 'Sam' });
    expect((await sam.get('/rounds')).items).toEqual([]);
  });

  test("takes a round played offline on a course that is no longer the host's to see", async () => {
    const [ana, sam] = [await server.signUp('Ana'), await server.signUp('Sam')];
    const body = await roundBody(ana, [ana], await addCourse(sam));
    expect((await ana.send('POST', '/rounds', body)).status).toBe(404);
    const round = await ana.post('/rounds', {
      ...body,
      courseName: 'Far Dunes',
      tees: [{ id: body.teeSetId, name: 'Red', pars: PARS }],
    });
    expect(round.courseName).toBe('Far Dunes');
    expect(round.courseId).not.toBe(body.courseId);
  });

  test.each([
    [Array(11).fill('Guest'), {}, 'players'],
    [[], {}, 'players'],
    [['Ana', { guestName: 'Ben', seat: 1 }], {}, 'players.1.seat'],
    [['Ana'], { holes: 'front', startHole: 12 }, 'startHole'],
    [['Ana'], { teeSetId: randomUUID() }, 'teeSetId'],
    [['Ana'], { date: '2026-02-30' }, 'date'],
  ])('refuses %j with %j, naming %s', async (seats, options, field) => {
    const ana = await server.signUp('Ana');
    const { status, body } = await ana.send('POST', '/rounds', await roundBody(ana, seats, options));
    expect([status, body.error.field]).toEqual([400, field]);
  });

  test('refuses a game in the words of New Round', async () => {
    const ana = await server.signUp('Ana');
    const { body } = await ana.send(
      'POST',
      '/rounds',
      await roundBody(ana, [ana, 'Ben'], { games: () => [{ type: 'wolf' }] }),
    );
    expect(body.error.message).toBe('Wolf needs 4 players');
  });
});

describe('changing the setup', () => {
  const change = (golfer, round, edit) =>
    golfer.send('PUT', `/rounds/${round.id}/setup`, { id: randomUUID(), ...setupOf(round), ...edit });

  test('keeps the seats in order and the scores in place', async () => {
    const [ana, ben] = await group('Ana', 'Ben');
    const round = await startRound(ana, [ana, ben, 'Cara', 'Dev']);
    await score(ana, round, [[4], [5], [6], [7]]);
    const players = setupOf(round).players.map((player) =>
      player.seat === 3 ? { ...player, handicapIndex: 18 } : player,
    );
    expect((await change(ben, round, { players })).status).toBe(403);
    const { body } = await change(ana, round, { players: players.reverse() });
    expect(names(body)).toEqual(['Ana', 'Ben', 'Cara', 'Dev']);
    expect(body.results.players.map(({ gross, net }) => [gross, net])).toEqual([
      [4, null],
      [5, null],
      [6, 5],
      [7, null],
    ]);
  });

  test('removes a seat with scores only when told to, and a late repeat undoes nothing', async () => {
    const [ana, ben] = await group('Ana', 'Ben');
    const round = await startRound(ana, [ana, ben]);
    await score(ana, round, [[4], [5]]);
    const bens = await ben.listen();
    const alone = { id: randomUUID(), players: setupOf(round).players.slice(0, 1) };
    expect((await change(ana, round, alone)).body.error.code).toBe('seat_has_scores');
    expect((await change(ana, round, { ...alone, removePlayerIds: [round.players[1].id] })).body.scores).toHaveLength(
      1,
    );
    expect(await bens.next('round.removed')).toMatchObject({ roundId: round.id });
    await change(ana, round, {});
    expect(names((await change(ana, round, alone)).body)).toEqual(['Ana', 'Ben']);
  });

  test('an older copy of the setup does not bring back a player who left', async () => {
    const [ana, ben] = await group('Ana', 'Ben');
    const round = await startRound(ana, [ana, ben]);
    await ben.post(`/rounds/${round.id}/leave`);
    expect((await change(ana, round, {})).body.players[1]).toMatchObject({ userId: null, guestName: 'Ben' });
  });
});

describe("the host's role", () => {
  test('is handed over, and the earlier host still keeps score but cannot lock', async () => {
    const [ana, ben] = await group('Ana', 'Ben');
    const round = await startRound(ana, [ana, ben]);
    expect(await ana.post(`/rounds/${round.id}/host`, { userId: ben.id })).toMatchObject({
      hostId: ben.id,
      formerHostIds: [ana.id],
    });
    await ana.put(`/rounds/${round.id}/scores`, { cells: [cell(round.players[1].id, 1, 4)] });
    expect((await ana.send('POST', `/rounds/${round.id}/lock`, { incomplete: true })).status).toBe(403);
  });

  test('is taken only once the host has been away for 15 minutes', async () => {
    const [ana, ben] = await group('Ana', 'Ben');
    const { id } = await startRound(ana, [ana, ben]);
    const take = async () => (await ben.send('POST', `/rounds/${id}/host`, { userId: ben.id })).status;
    expect(await take()).toBe(403);
    expect(await ben.get(`/rounds/${id}/presence`)).toEqual({ disconnectedUserIds: [ana.id], canTakeHost: false });
    await server.db.execute(sql`update rounds set created_at = now() - interval '16 minutes' where id = ${id}`);
    expect(await take()).toBe(200);
  });
});

test("a link hands over a guest's seat once, and can be revoked", async () => {
  const [ana, sam] = [await server.signUp('Ana'), await server.signUp('Sam')];
  const round = await playRound(ana, [ana, 'Sammy'], [PARS, cardOverPar(9)]);
  const link = `/rounds/${round.id}/players/${round.players[1].id}/link`;
  const revoked = await ana.post(link);
  await ana.delete(link);
  expect((await sam.send('POST', `/seats/${revoked.token}/claim`)).status).toBe(404);

  const { token } = await ana.post(link);
  expect((await ana.send('POST', `/seats/${token}/claim`)).status).toBe(409);
  expect(await sam.post(`/seats/${token}/claim`)).toMatchObject({ roundId: round.id, guestName: 'Sammy' });
  expect((await sam.get('/rounds')).items[0].players[1]).toMatchObject({ name: 'Sam', gross: 81 });
  expect((await sam.send('GET', `/seats/${token}`)).status).toBe(404);
});

describe('who sees a round', () => {
  test('it is private by default, and a friend cannot see it', async () => {
    const [ana, fay] = await group('Ana', 'Fay');
    const round = await playRound(ana, [ana], [PARS]);
    expect(round.visibility).toBe('private');
    expect((await fay.send('GET', `/rounds/${round.id}`)).status).toBe(404);
    expect((await fay.get(`/rounds?userId=${ana.id}`)).items).toEqual([]);
  });

  test('an outsider sees a player only where both settings allow, also after the player leaves', async () => {
    const [ana, ben, fay] = await group('Ana', 'Ben', 'Fay');
    const round = await playRound(ana, [ana, ben, 'Cara'], [PARS, PARS, PARS], { games: () => [{ type: 'skins' }] });
    const path = `/rounds/${round.id}`;
    await ana.patch(path, { visibility: 'friends' });
    const seen = await fay.get(path);
    expect(names(seen)).toEqual(['Ana', 'Cara']);
    expect(JSON.stringify(seen)).not.toMatch(new RegExp(`Ben|${ben.id}|${round.players[1].id}`));
    expect(names((await fay.get(`/rounds?userId=${ana.id}`)).items[0])).toEqual(['Ana', 'Cara']);
    expect((await fay.get(`/rounds?userId=${ben.id}`)).items).toEqual([]);
    expect((await fay.send('PATCH', path, { visibility: 'public' })).status).toBe(403);

    expect(await ben.patch(path, { visibility: 'public' })).toMatchObject({
      visibility: 'friends',
      myVisibility: 'public',
    });
    expect(names(await fay.get(path))).toEqual(['Ana', 'Ben', 'Cara']);
    await ben.patch(path, { visibility: 'private' });
    await ben.post(`${path}/leave`);
    expect(names(await fay.get(path))).toEqual(['Ana', 'Cara']);
  });
});

test('the list pages newest first, with live totals for an open round', async () => {
  const ana = await server.signUp('Ana');
  const course = await addCourse(ana);
  const started = [];
  for (let count = 0; count < 52; count++) started.unshift(await startRound(ana, [ana], course));
  await score(ana, started[0], [[5, 5]]);
  const first = await ana.get('/rounds');
  const second = await ana.get(`/rounds?cursor=${encodeURIComponent(first.nextCursor)}`);
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(started.map(({ id }) => id));
  expect(first.items[0]).toMatchObject({ holeCount: 18, players: [{ gross: 10, toPar: 2, holesPlayed: 2 }] });
  expect(second.nextCursor).toBeNull();
  expect((await ana.send('GET', '/rounds?cursor=nonsense')).status).toBe(400);
});
