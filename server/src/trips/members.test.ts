import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { befriend } from '../testing/golfer';
import { addCourse, cardOverPar, playRound, score, startRound } from '../testing/rounds';
import { useServer } from '../testing/useServer';
import { DAYS, namesIn, startTrip, teeSheetOn } from '../testing/trips';

const server = useServer();
let ana, ben, course;

beforeEach(async () => {
  [ana, ben] = await Promise.all(['Ana', 'Ben'].map(server.signUp));
  course = await addCourse(ana);
});

const guests = (count) => Array.from({ length: count }, (_, at) => ({ id: randomUUID(), guestName: `Guest ${at}` }));

describe('invitations', () => {
  it("go only to friends, and fix the friend's index when they accept", async () => {
    const { path } = await startTrip(ana);
    const invitation = { id: randomUUID(), userId: ben.id };
    expect((await ana.send('POST', `${path}/members`, invitation)).status).toBe(403);
    await befriend(ana, ben);
    expect(await ana.post(`${path}/members`, invitation)).toMatchObject({ id: invitation.id, status: 'invited' });
    await ben.patch('/me', { startingIndex: 14.2 });
    await ben.post(`${path}/accept`);
    await ben.patch('/me', { startingIndex: 20 });
    expect(await ana.post(`${path}/members`, invitation)).toMatchObject({ status: 'joined', handicapIndex: 14.2 });
  });

  it('can be declined and sent again', async () => {
    const { path } = await startTrip(ana);
    await befriend(ana, ben);
    await ana.post(`${path}/members`, { id: randomUUID(), userId: ben.id });
    await ben.post(`${path}/leave`);
    expect((await ben.send('POST', `${path}/accept`)).status).toBe(404);
    await ana.post(`${path}/members`, { id: randomUUID(), userId: ben.id, handicapIndex: -1.5 });
    expect((await ben.post(`${path}/accept`)).members[1]).toMatchObject({ name: 'Ben', handicapIndex: -1.5 });
  });
});

it('takes a roster whole and in order, once, up to 64 members', async () => {
  const { path, joinToken } = await startTrip(ana);
  expect((await ana.send('POST', `${path}/roster`, { members: guests(64) })).body.error.code).toBe('trip_full');
  const members = guests(63);
  await ana.post(`${path}/roster`, { members });
  const trip = await ana.post(`${path}/roster`, { members });
  expect(trip.members.slice(1).map(({ id }) => id)).toEqual(members.map(({ id }) => id));
  expect((await ben.send('POST', `/trip-links/${joinToken}`)).status).toBe(409);

  const { items, nextCursor } = await ana.get(`${path}/leaderboard`);
  expect([items.length, (await ana.get(`${path}/leaderboard?cursor=${nextCursor}`)).items.length]).toEqual([50, 14]);
  expect((await ben.post(`/trip-links/${joinToken}`, { guestId: members[0].id })).memberCount).toBe(64);
});

it('lets only one of two racing joins take the last place', async () => {
  const { path, joinToken } = await startTrip(ana);
  await ana.post(`${path}/roster`, { members: guests(62) });
  const joins = [ben, await server.signUp('Cara')].map((golfer) => golfer.send('POST', `/trip-links/${joinToken}`));
  expect((await Promise.all(joins)).map(({ status }) => status).sort()).toEqual([200, 409]);
});

it('closes a join link that is replaced or revoked', async () => {
  const { path, joinToken: first } = await startTrip(ana, ['Gus']);
  const { joinToken } = await ana.post(`${path}/join-link`);
  expect(joinToken).toMatch(/^[\w-]{22}$/);
  expect((await ben.send('POST', `/trip-links/${first}`)).status).toBe(404);
  expect(await ben.get(`/trip-links/${joinToken}`)).toMatchObject({
    organiserName: 'Ana',
    joined: false,
    guests: [{ name: 'Gus' }],
  });
  await ana.delete(`${path}/join-link`);
  expect((await ben.send('POST', `/trip-links/${joinToken}`)).status).toBe(404);
});

describe("claiming a guest's place", () => {
  it('takes their locked rounds into the handicap index, and their tee times to come', async () => {
    const trip = await startTrip(ana, ['Benny']);
    for (const [at, over] of [12, 15, 18].entries()) {
      await playRound(ana, ['Benny'], [cardOverPar(over)], { ...course, tripId: trip.id, date: DAYS[at] });
    }
    await teeSheetOn(trip, course).save([['Benny']]);
    const claim = () => ben.post(`/trip-links/${trip.joinToken}`, { guestId: trip.ids.Benny });
    await claim();
    expect(await claim()).toMatchObject({
      myMemberId: trip.ids.Benny,
      memberCount: 2,
      myTeeTimes: [{ time: '08:10' }],
    });
    expect((await ben.get('/me/stats')).handicapIndex).toBe(10);
    const { items } = await ben.get('/rounds');
    expect((await ben.get(`/rounds/${items[0].id}`)).myVisibility).toBe('private');
    expect((await ana.get(`${trip.path}/leaderboard`)).items[0]).toMatchObject({ name: 'Ben', toPar: 45 });

    const late = await (
      await server.signUp('Cara')
    ).send('POST', `/trip-links/${trip.joinToken}`, { guestId: trip.ids.Benny });
    expect(late.body.error.code).toBe('guest_claimed');
  });

  it('is undone by the organiser, who gets back the guest, the cards and the role of host', async () => {
    const trip = await startTrip(ana, ['Gus']);
    for (const date of DAYS) await playRound(ana, ['Gus'], [cardOverPar(9)], { ...course, tripId: trip.id, date });
    const [open] = await teeSheetOn(trip, course).save([['Ana', 'Gus']]);
    await ben.post(`/trip-links/${trip.joinToken}`, { guestId: trip.ids.Gus });
    await ben.post(`/rounds/${open.id}/host`, { userId: ben.id });

    const undo = () => ana.delete(`${trip.path}/members/${trip.ids.Gus}/claim`);
    await undo();
    expect((await undo()).members).toMatchObject([
      { name: 'Ana' },
      { id: trip.ids.Gus, name: 'Gus', userId: null },
      { name: 'Ben', guestName: null, status: 'joined', handicapIndex: null },
    ]);
    expect(await ben.get('/me/stats')).toMatchObject({ rounds: 0, handicapIndex: null });
    expect((await ben.get('/rounds')).items).toEqual([]);
    expect(await ana.get(`/rounds/${open.id}`)).toMatchObject({ hostId: ana.id, formerHostIds: [] });
    expect((await ana.get(`${trip.path}/leaderboard`)).items[0]).toMatchObject({ name: 'Gus', toPar: 27 });
  });

  it('frees the first guest when someone picks the wrong name and then the right one', async () => {
    const trip = await startTrip(ana, ['Gus', 'Benny']);
    await ben.post(`/trip-links/${trip.joinToken}`, { guestId: trip.ids.Gus });
    const { members } = await ben.post(`/trip-links/${trip.joinToken}`, { guestId: trip.ids.Benny });
    expect(namesIn(members)).toEqual(['Ana', 'Gus', 'Ben']);
  });

  it('merges a member who was on the roster too, unless they have rounds of their own', async () => {
    const trip = await startTrip(ana, [ben, 'Benny', 'Annie']);
    await teeSheetOn(trip, course).save([['Ana', 'Benny']]);
    const { members } = await ben.post(`/trip-links/${trip.joinToken}`, { guestId: trip.ids.Benny });
    expect(namesIn(members)).toEqual(['Ana', 'Ben', 'Annie']);
    expect((await ana.send('POST', `/trip-links/${trip.joinToken}`, { guestId: trip.ids.Annie })).status).toBe(409);
  });
});

it('renames a guest on their cards', async () => {
  const trip = await startTrip(ana, ['Gsu']);
  const round = await playRound(ana, [{ tripMemberId: trip.ids.Gsu }], [[4]], { tripId: trip.id });
  await ana.patch(`${trip.path}/members/${trip.ids.Gsu}`, { guestName: 'Gus' });
  expect(namesIn((await ana.get(`/rounds/${round.id}`)).players)).toEqual(['Gus']);
});

describe('going', () => {
  async function underWay() {
    const trip = await startTrip(ana, [ben, 'Gus']);
    const games = [{ type: 'skins', stake: 1 }];
    const [played] = await teeSheetOn(trip, course, { games }).save([['Ana', 'Ben', 'Gus']]);
    const [draft] = await teeSheetOn(trip, course, { games, day: DAYS[1] }).save([['Ana', 'Ben', 'Gus']]);
    await score(ana, played, [[3], [4], [4]]);
    return { ...trip, played, draft };
  }
  const balances = async (golfer, trip) =>
    (await golfer.get(`${trip.path}/results`)).settlement.balances.map(({ name, points }) => `${name} ${points}`);

  it("keeps a removed member's results and debts, and frees their tee times", async () => {
    const trip = await underWay();
    expect(namesIn((await ana.delete(`${trip.path}/members/${trip.ids.Ben}`)).members)).toEqual(['Ana', 'Gus']);
    expect(await balances(ana, trip)).toEqual(['Ana 2', 'Ben -1', 'Gus -1']);
    expect((await ben.send('GET', `/rounds/${trip.draft.id}`)).status).toBe(404);
    expect(await ben.get(`/rounds/${trip.played.id}`)).toMatchObject({ status: 'in_progress' });
  });

  it('passes the trip and its drafts on when the organiser leaves', async () => {
    const trip = await underWay();
    await ana.post(`${trip.path}/leave`);
    expect(await ben.get(trip.path)).toMatchObject({
      access: 'organiser',
      members: [{ name: 'Ben', role: 'organiser' }, { name: 'Gus' }],
    });
    expect((await ana.send('GET', `/rounds/${trip.draft.id}`)).status).toBe(404);
    expect((await ben.get(`/rounds/${trip.draft.id}`)).hostId).toBe(ben.id);
  });

  it('hands the trip only to a member with an account', async () => {
    const trip = await underWay();
    expect((await ana.send('PATCH', trip.path, { organiserId: randomUUID() })).status).toBe(400);
    expect((await ana.patch(trip.path, { organiserId: ben.id })).access).toBe('member');
  });

  it('leaves a deleted account as a former player, and deletes a trip with no account left', async () => {
    const trip = await underWay();
    const alone = await startTrip(ana, ['Gus'], { visibility: 'public' });
    await ana.post(`${trip.path}/posts`, { id: randomUUID(), text: 'Bye' });
    await ana.delete('/me');
    await expect.poll(async () => (await ben.get(`${trip.path}/posts`)).items).toEqual([]);
    expect(await balances(ben, trip)).toEqual(['Former player 2', 'Ben -1', 'Gus -1']);
    expect((await ben.get(trip.path)).access).toBe('organiser');
    expect(JSON.stringify([await ben.get(trip.path), await ben.get(`${trip.path}/feed`)])).not.toContain('Ana');
    expect((await ben.send('GET', alone.path)).status).toBe(404);
  });

  it("keeps a deleted trip's rounds for their players", async () => {
    const trip = await underWay();
    await ana.post(`/rounds/${trip.played.id}/lock`, { incomplete: true });
    await ana.delete(trip.path);
    expect(await ben.get(`/rounds/${trip.played.id}`)).toMatchObject({ tripId: null, status: 'locked' });
    expect((await ben.send('GET', `/rounds/${trip.draft.id}`)).status).toBe(404);
  });
});

it('seats a friend who has yet to accept, off the index in their invitation', async () => {
  await befriend(ana, ben);
  const trip = await startTrip(ana);
  const member = await ana.post(`${trip.path}/members`, { id: randomUUID(), userId: ben.id, handicapIndex: 18 });
  const round = await startRound(ana, [{ tripMemberId: member.id }], { ...course, tripId: trip.id });
  expect(round.players).toMatchObject([{ userId: ben.id, name: 'Ben', courseHandicap: 18 }]);
});

it('lets a blocked member seat the other on their trip, and neither seat nor invite them elsewhere', async () => {
  const trip = await startTrip(ana, [ben]);
  await ana.put(`/blocks/${ben.id}`);
  expect((await startRound(ben, [ana], { tripId: trip.id })).players[0].userId).toBe(ana.id);
  expect((await startRound(ben, [ana])).players[0].userId).toBeNull();
  const other = await startTrip(ben);
  expect((await ben.send('POST', `${other.path}/members`, { id: randomUUID(), userId: ana.id })).status).toBe(403);
});

it('lets a member leave a net game in which a handicap was typed on the card', async () => {
  const trip = await startTrip(ana, [ben, 'Gus', 'Hal']);
  for (const name of ['Ana', 'Ben', 'Gus'])
    await ana.patch(`${trip.path}/members/${trip.ids[name]}`, { handicapIndex: 9 });
  const games = [{ type: 'skins', stake: 1, useNet: true }];
  const [draft] = await teeSheetOn(trip, course, { games }).save([['Ana', 'Ben', 'Gus']]);
  const hal = { id: randomUUID(), seat: 4, tripMemberId: trip.ids.Hal, courseHandicap: 20 };
  await ana.put(`/rounds/${draft.id}/setup`, { ...draft, id: randomUUID(), players: [...draft.players, hal] });

  await ben.post(`${trip.path}/leave`);
  expect(await ana.get(`/rounds/${draft.id}`)).toMatchObject({
    players: [{ name: 'Ana' }, { name: 'Gus' }, { name: 'Hal', seat: 3, courseHandicap: 20 }],
    sideGames: [{ type: 'skins' }],
  });
});
