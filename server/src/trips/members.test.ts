import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { befriend } from '../testing/golfer';
import { addCourse, cardOverPar, playRound, score } from '../testing/rounds';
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
