import { setupOf } from '@golf/core/rounds/arrangement';
import { sql } from 'drizzle-orm';
import { strFromU8, unzipSync } from 'fflate';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { describe, expect, it } from 'vitest';
import { rowsOf } from '../database/database';
import { mediaStorage } from '../media/store';
import { sweepMediaFiles } from '../media/sweep';
import { befriend, request } from '../testing/golfer';
import { upload } from '../testing/media/files';
import { addCourse, cardOverPar, playRound, score, startRound } from '../testing/rounds';
import { useServer } from '../testing/useServer';

const server = useServer();

/** The tables in which any row, read as text, holds any of the needles. It knows nothing of the schema. */
async function tablesHolding(...needles: string[]) {
  const tables = await rowsOf<{ name: string }>(
    server.db,
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const holding = [];
  for (const { name } of tables) {
    const rows = await rowsOf<{ row: string }>(server.db, sql`select t::text as row from ${sql.identifier(name)} t`);
    if (rows.some(({ row }) => needles.some((needle) => row.includes(needle)))) holding.push(name);
  }
  return holding.sort();
}

async function storedFiles() {
  const keys = [];
  for await (const key of (await mediaStorage(server.app.config)).store.list()) keys.push(key);
  return keys;
}

async function organise(organiser, ...members) {
  const place = { locationName: 'Fife', lat: 56.3, lng: -2.8 };
  const { id } = await organiser.post('/trips', {
    id: randomUUID(),
    name: 'Outing',
    startDate: '2026-06-01',
    endDate: '2026-06-03',
    ...place,
  });
  for (const member of members) {
    await organiser.post(`/trips/${id}/members`, { id: randomUUID(), userId: member.id });
    await member.post(`/trips/${id}/accept`);
  }
  return organiser.get(`/trips/${id}`);
}

/** A golfer with something in every table, and a friend who shares much of it. `secret` is in all that they typed. */
async function fullLife() {
  const secret = randomUUID().slice(0, 8);
  const [zed, ben, pest] = await Promise.all([`Zed ${secret}`, 'Ben', 'Pest'].map(server.signUp));
  await befriend(zed, ben);
  await zed.put(`/blocks/${pest.id}`);
  const course = await addCourse(zed);
  const ownCourse = await addCourse(zed, { name: secret }, { name: `Garden ${secret}` });
  const trip = await organise(zed, ben);
  const soloTrip = await organise(zed);

  const cards = [10, 14].map(cardOverPar);
  const games = () => [{ type: 'skins' }, { type: 'match' }];
  const locked = [
    await playRound(zed, [zed, ben], cards, { ...course, games, tripId: trip.id }),
    await playRound(zed, [ben], [cards[1]], course),
    await playRound(ben, [zed, ben], cards, { games }),
  ];
  const alone = await playRound(zed, [zed, `Guest ${secret}`], cards, ownCourse);
  await zed.patch(`/rounds/${locked[0].id}`, { note: secret });
  const open = await startRound(zed, [zed, ben], course);
  await score(zed, open, [[4], [5]]);
  await zed.post(`/rounds/${open.id}/host`, { userId: ben.id });

  const left = await playRound(ben, [zed, ben], cards);
  await zed.post(`/rounds/${left.id}/leave`);

  const sheet = { day: '2026-06-02', ...course, firstTime: '08:00' };
  const [groupId, sheetPath] = [randomUUID(), `/trips/${trip.id}/tee-sheets/${randomUUID()}`];
  for (const members of [trip.members, trip.members.slice(1), trip.members]) {
    await zed.put(sheetPath, { ...sheet, groups: [{ id: groupId, memberIds: members.map(({ id }) => id) }] });
  }
  await zed.post(`/trips/${trip.id}/posts`, { id: randomUUID(), text: secret });
  const outing = { startedAt: '2026-06-01T08:00:00Z', endedAt: '2026-06-01T09:00:00Z' };
  await zed.post('/activities', {
    id: randomUUID(),
    type: 'shooting',
    ...outing,
    shots: 25,
    hits: 20,
    discipline: secret,
  });
  const photos = [];
  for (const album of [
    { roundId: locked[0].id },
    { roundId: alone.id },
    { tripId: trip.id },
    { tripId: soloTrip.id },
  ]) {
    photos.push(await upload(zed, album));
  }
  const bensPhoto = await upload(ben, { roundId: locked[0].id });
  return { zed, ben, secret, course, trip, soloTrip, locked, alone, open, photos, bensPhoto };
}

describe('deleting an account', () => {
  it('leaves no row or file with their identity or media, and changes no result of a friend', async () => {
    const { zed, ben, secret, course, trip, soloTrip, locked, alone, open, photos, bensPhoto } = await fullLife();
    const bensResults = async () => ({
      rounds: await Promise.all([...locked, open].map(async ({ id }) => (await ben.get(`/rounds/${id}`)).results)),
      stats: await ben.get('/me/stats'),
      board: (await ben.get(`/trips/${trip.id}/leaderboard?metric=gross`)).items.map(({ rank, toPar }) => [
        rank,
        toPar,
      ]),
    });
    const before = await bensResults();
    const traces = [
      zed.id,
      secret,
      zed.providerToken.split(':')[1],
      alone.id,
      soloTrip.id,
      ...photos.flatMap(({ id, storageKey }) => [id, storageKey]),
    ];
    expect((await tablesHolding(...traces)).length).toBeGreaterThan(15);
    const filesBefore = await storedFiles();

    await zed.delete('/me');
    await sweepMediaFiles(server.app);

    expect(await tablesHolding(...traces)).toEqual([]);
    const filesAfter = await storedFiles();
    expect(filesAfter).toContain(bensPhoto.storageKey);
    // Each photo had a thumbnail.
    expect(filesBefore.length - filesAfter.length).toBe(2 * photos.length);
    // A game's summary names its players.
    expect(await bensResults()).toEqual(JSON.parse(JSON.stringify(before).replace(/Zed( \w{8})?/g, 'Former player')));
    expect(await ben.get(`/rounds/${locked[0].id}`)).toMatchObject({
      hostId: ben.id,
      players: [{ userId: null, guestName: 'Former player' }, { userId: ben.id }],
    });
    expect((await ben.get(`/trips/${trip.id}`)).organiserId).toBe(ben.id);
    expect((await startRound(ben, [ben], course)).status).toBe('in_progress');
  });

  it('takes their name off the seats that they gave up, but not off one that has a new name', async () => {
    const [zed, ben] = await Promise.all(['Zed', 'Ben'].map(server.signUp));
    await befriend(zed, ben);
    const [locked, renamed] = [await playRound(ben, [ben, zed], [[4], [5]]), await startRound(ben, [ben, zed])];
    for (const { id } of [locked, renamed]) await zed.post(`/rounds/${id}/leave`);
    const setup = setupOf(await ben.get(`/rounds/${renamed.id}`));
    setup.players[1].guestName = 'Cara';
    await ben.put(`/rounds/${renamed.id}/setup`, { id: randomUUID(), ...setup });

    await zed.delete('/me');
    const guestIn = async ({ id }) => (await ben.get(`/rounds/${id}`)).players[1].guestName;
    expect([await guestIn(locked), await guestIn(renamed)]).toEqual(['Former player', 'Cara']);
  });

  it('ends sessions and sockets at once, tells friends, and lets the person start afresh', async () => {
    const [zed, ben] = await Promise.all(['Vanishing', 'Ben'].map(server.signUp));
    await befriend(zed, ben);
    const round = await startRound(ben, [ben, zed]);
    const [zeds, bens] = await Promise.all([zed.listen(), ben.listen()]);
    await Promise.all([once(zeds.socket, 'close'), zed.delete('/me')]);
    expect((await bens.next('round.updated')).roundId).toBe(round.id);
    await bens.next('friendship.updated');
    bens.socket.close();
    expect((await zed.send('GET', '/me')).status).toBe(401);
    expect((await ben.get('/users?q=Vanishing')).items).toEqual([]);
    const { body } = await request(`${server.url}/auth/session`, 'POST', undefined, {
      providerToken: zed.providerToken,
    });
    expect(body.user.id).not.toBe(zed.id);
  });
});

it("the export holds every table that names the user, their media, and nobody's keys", async () => {
  const { zed, ben, secret, photos, bensPhoto, trip } = await fullLife();
  const { joinToken } = await zed.post(`/trips/${trip.id}/join-link`);
  const bensOwn = await playRound(ben, [ben], [cardOverPar(3)]);
  const reply = await fetch(`${server.url}/me/export`, { headers: { authorization: `Bearer ${zed.token}` } });
  const files = unzipSync(new Uint8Array(await reply.arrayBuffer()));
  const records = (name) => JSON.parse(strFromU8(files[`${name}.json`]));

  // A former line-up is only a passing copy of a round's seats.
  for (const table of (await tablesHolding(zed.id)).filter((name) => name !== 'former_line_ups')) {
    const name = table === 'users' ? 'profile' : table.replace(/_(.)/g, (_, letter) => letter.toUpperCase());
    expect(records(name), name).not.toEqual([]);
  }
  expect(records('friendships')).toMatchObject([{ requesterName: zed.name, addresseeName: 'Ben' }]);
  expect(records('roundPlayers').map(({ name }) => name)).toContain(`Guest ${secret}`);
  expect(
    Object.keys(files)
      .filter((name) => name.startsWith('media/'))
      .sort(),
  ).toEqual(photos.map(({ storageKey }) => `media/${storageKey}`).sort());
  const served = await fetch(server.url + photos[0].url);
  expect(files[`media/${photos[0].storageKey}`]).toEqual(new Uint8Array(await served.arrayBuffer()));
  const text = Object.entries(files)
    .flatMap(([name, bytes]) => (name.endsWith('.json') ? strFromU8(bytes) : []))
    .join('');
  for (const withheld of [joinToken, 'tokenHash', 'signingSecret', 'claimToken', bensOwn.id, bensPhoto.id])
    expect(text).not.toContain(withheld);
});
