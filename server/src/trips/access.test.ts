import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { befriend, request } from '../testing/golfer';
import { addCourse, score } from '../testing/rounds';
import { useServer } from '../testing/useServer';
import { addItem, DAYS, namesIn, startTrip, teeSheetOn } from '../testing/trips';

const server = useServer();
const ROLES = ['stranger', 'friend', 'removed', 'invitee', 'member', 'organiser'];
const people = {};
let course;

beforeAll(async () => {
  for (const role of ROLES) people[role] = await server.signUp(role);
  await befriend(people.organiser, people.friend, people.invitee);
  course = await addCourse(people.organiser);
});

async function aTrip(visibility = 'private') {
  const { organiser, member, removed, invitee } = people;
  const trip = await startTrip(organiser, [member, removed, 'Gus'], { visibility });
  await organiser.delete(`${trip.path}/members/${trip.ids.removed}`);
  await organiser.post(`${trip.path}/members`, { id: randomUUID(), userId: invitee.id });
  const sheet = teeSheetOn(trip, course);
  const [round] = await sheet.save([['organiser', 'member', 'Gus']]);
  const item = await addItem(trip);
  const post = await organiser.post(`${trip.path}/posts`, { id: randomUUID(), text: 'Welcome' });
  return {
    ...trip,
    sheet,
    round,
    params: {
      id: trip.id,
      day: DAYS[0],
      memberId: trip.ids.Gus,
      itemId: item.id,
      sheetId: sheet.id,
      postId: post.id,
      token: trip.joinToken,
    },
  };
}

const guest = () => ({ id: randomUUID(), guestName: 'Hal' });
const team = (name) => ({ name, memberIds: [] });

/** Each route, who it is for, and a good body. */
const ROUTES = [
  ['GET /trips/{id}', 'viewer'],
  ['GET /trips/{id}/results', 'results'],
  ['GET /trips/{id}/results.csv', 'results'],
  ['GET /trips/{id}/leaderboard', 'results'],
  ['GET /trips/{id}/rounds', 'member'],
  ['GET /trips/{id}/calendar.ics', 'member'],
  ['GET /trips/{id}/feed', 'member'],
  ['GET /trips/{id}/media', 'member'],
  ['GET /trips/{id}/posts', 'member'],
  ['POST /trips/{id}/posts', 'member', () => ({ id: randomUUID(), text: 'Fore' })],
  ['DELETE /trips/{id}/posts/{postId}', 'author'],
  ['POST /trips/{id}/accept', 'invited'],
  ['POST /trips/{id}/leave', 'leaver'],
  ['GET /trip-links/{token}', 'link'],
  ['POST /trip-links/{token}', 'link'],
  ['PATCH /trips/{id}', 'organiser', () => ({ name: 'Mine now' })],
  ['DELETE /trips/{id}', 'organiser'],
  ['PUT /trips/{id}/days/{day}', 'organiser', () => ({ counted: false })],
  ['PUT /trips/{id}/days/{day}/order', 'organiser', () => ({ itemIds: [] })],
  ['POST /trips/{id}/members', 'organiser', guest],
  ['POST /trips/{id}/roster', 'organiser', () => ({ members: [guest()] })],
  ['PATCH /trips/{id}/members/{memberId}', 'organiser', () => ({ adjustment: 2 })],
  ['DELETE /trips/{id}/members/{memberId}', 'organiser'],
  ['DELETE /trips/{id}/members/{memberId}/claim', 'organiser'],
  ['PUT /trips/{id}/cup', 'organiser', () => ({ teams: [team('Reds'), team('Blues')] })],
  ['DELETE /trips/{id}/cup', 'organiser'],
  ['POST /trips/{id}/join-link', 'organiser'],
  ['DELETE /trips/{id}/join-link', 'organiser'],
  ['PUT /trips/{id}/items/{itemId}', 'organiser', () => ({ day: DAYS[0], time: '13:00', type: 'meal', title: 'Tea' })],
  ['DELETE /trips/{id}/items/{itemId}', 'organiser'],
  ['PUT /trips/{id}/tee-sheets/{sheetId}', 'organiser', (trip) => trip.sheet.body([['Gus']])],
  ['DELETE /trips/{id}/tee-sheets/{sheetId}', 'organiser'],
  ['POST /trips/{id}/pairings', 'organiser', () => ({ rounds: 1 })],
];

const OK = 'ok';
/** The answers to stranger, friend, removed member, invitee, member and organiser. The invitee is a friend too. */
const ANSWERS = {
  viewer: {
    private: [404, 404, 404, OK, OK, OK],
    friends: [404, OK, 404, OK, OK, OK],
    public: [OK, OK, OK, OK, OK, OK],
  },
  results: {
    private: [404, 404, 404, 404, OK, OK],
    friends: [404, OK, 404, OK, OK, OK],
    public: [OK, OK, OK, OK, OK, OK],
  },
  organiser: {
    private: [404, 404, 404, 403, 403, OK],
    friends: [404, 403, 404, 403, 403, OK],
    public: [403, 403, 403, 403, 403, OK],
  },
  member: [404, 404, 404, 404, OK, OK],
  author: [404, 404, 404, 404, 403, OK],
  invited: [404, 404, 404, OK, OK, OK],
  leaver: [404, 404, 404, OK, OK, 409],
  link: [OK, OK, 404, OK, OK, OK],
};

it('lists every trip route here', async () => {
  const { paths } = (await request(`${server.url}/openapi.json`, 'GET')).body;
  const served = Object.keys(paths)
    .filter((path) => /^\/trip(s|-links)\/./.test(path))
    .flatMap((path) => Object.keys(paths[path]).map((method) => `${method.toUpperCase()} ${path}`));
  expect(served.sort()).toEqual(ROUTES.map(([route]) => route).sort());
});

describe.each(['private', 'friends', 'public'])('on a %s trip', (visibility) => {
  it.for(ROUTES)('%s is for: %s', async ([route, rule, bodyFor]) => {
    const trip = await aTrip(visibility);
    const [method, template] = route.split(' ');
    const path = template.replace(/{(\w+)}/g, (_, name) => trip.params[name]);
    expect((await request(server.url + path, method, undefined, bodyFor?.(trip))).status).toBe(401);

    const answers = [];
    for (const role of ROLES) {
      const { status } = await people[role].send(method, path, bodyFor?.(trip));
      answers.push(status < 300 ? OK : status);
    }
    expect(answers).toEqual(ANSWERS[rule][visibility] ?? ANSWERS[rule]);
  });
});

describe('what is shown', () => {
  it('keeps the itinerary, the members and the link from invitees and outsiders', async () => {
    const trip = await aTrip('public');
    for (const role of ['stranger', 'removed', 'invitee']) {
      const seen = await people[role].get(trip.path);
      expect(seen).toMatchObject({
        name: 'Fife Week',
        items: [],
        members: [],
        teeSheets: [],
        myTeeTimes: [],
        joinToken: null,
      });
      expect((await people[role].send('GET', `/rounds/${trip.round.id}`)).status).toBe(404);
    }
    expect((await people.member.get(trip.path)).joinToken).toBeNull();
  });

  it("shows an outsider a player's results only where the round and the player both allow it", async () => {
    const { organiser, member, stranger } = people;
    const trip = await aTrip('public');
    await score(organiser, trip.round, [[3], [4], [5]]);
    const seen = async () => namesIn((await stranger.get(`${trip.path}/leaderboard`)).items);
    expect(await seen()).toEqual([]);
    await organiser.patch(`/rounds/${trip.round.id}`, { visibility: 'public' });
    expect(await seen()).toEqual(['organiser', 'Gus']);
    expect(await stranger.get(`${trip.path}/results.csv`)).not.toContain('member');
    await member.patch(`/rounds/${trip.round.id}`, { visibility: 'public' });
    expect(await seen()).toEqual(['organiser', 'member', 'Gus']);
    expect((await stranger.get(`${trip.path}/results`)).settlement).toBeNull();
  });

  it("lists a trip for its people, and under its organiser for those whom it's shared with", async () => {
    const trip = await aTrip('friends');
    const lists = async (role, query = '') => {
      const { items } = await people[role].get(`/trips?when=upcoming${query}`);
      return items.find(({ id }) => id === trip.id)?.access;
    };
    await people.organiser.patch(trip.path, { startDate: '2098-01-01', endDate: '2098-01-02' });
    expect(await Promise.all(ROLES.map((role) => lists(role)))).toEqual([
      undefined,
      undefined,
      undefined,
      'invitee',
      'member',
      'organiser',
    ]);
    expect(await lists('friend', `&userId=${people.organiser.id}`)).toBe('outsider');
    expect(await lists('stranger', `&userId=${people.organiser.id}`)).toBeUndefined();
    expect(await lists('friend', `&userId=${people.member.id}`)).toBeUndefined();
  });

  it("cannot reach another trip's rows by their ids", async () => {
    const { params } = await aTrip();
    const { stranger } = people;
    const own = await startTrip(stranger);
    const item = { day: DAYS[0], time: '09:00', type: 'meal', title: 'Taken' };
    const sheet = teeSheetOn(own, await addCourse(stranger)).body([]);
    expect((await stranger.send('PUT', `${own.path}/items/${params.itemId}`, item)).status).toBe(409);
    expect((await stranger.send('PUT', `${own.path}/tee-sheets/${params.sheetId}`, sheet)).status).toBe(409);
    expect((await stranger.send('POST', `${own.path}/posts`, { id: params.postId, text: 'Taken' })).status).toBe(409);
    expect((await stranger.send('PATCH', `${own.path}/members/${params.memberId}`, { adjustment: 1 })).status).toBe(
      404,
    );
    expect((await stranger.send('DELETE', `${own.path}/posts/${params.postId}`)).status).toBe(404);
    await stranger.delete(`${own.path}/items/${params.itemId}`);
    await stranger.delete(`${own.path}/tee-sheets/${params.sheetId}`);
    expect((await people.organiser.get(`/trips/${params.id}`)).items.map(({ title }) => title)).toEqual([
      'Group 1',
      'Lunch',
    ]);
  });
});

describe('events', () => {
  const both = (...types) => ({ member: types, organiser: types });
  it.each([
    [
      'a post',
      (trip) => people.member.post(`${trip.path}/posts`, { id: randomUUID(), text: 'Hi' }),
      both('post.created'),
    ],
    [
      'a deleted post',
      (trip) => trip.organiser.delete(`${trip.path}/posts/${trip.params.postId}`),
      both('post.deleted'),
    ],
    ['an item', (trip) => addItem(trip), both('trip.updated')],
    ['regrouping', (trip) => trip.sheet.save([['Gus']]), both('round.updated', 'trip.updated')],
    ['a score', (trip) => score(trip.organiser, trip.round, [[4]]), both('score.updated', 'round.updated')],
    [
      'a new name',
      (trip) => trip.organiser.patch(trip.path, { name: 'Fife' }),
      { ...both('trip.updated'), invitee: ['trip.updated'] },
    ],
    [
      'an invitation',
      (trip) => trip.organiser.post(`${trip.path}/members`, { id: randomUUID(), userId: people.friend.id }),
      { ...both('trip.updated'), friend: ['trip.invited'] },
    ],
    [
      'a removal',
      (trip) => trip.organiser.delete(`${trip.path}/members/${trip.ids.member}`),
      { member: ['trip.removed'], organiser: ['round.updated', 'trip.updated'] },
    ],
    [
      'deleting the trip',
      (trip) => trip.organiser.delete(trip.path),
      { ...both('trip.removed'), invitee: ['trip.removed'] },
    ],
  ])('of %s go to exactly the right people, even on a public trip', async (_, act, expected) => {
    const trip = await aTrip('public');
    const sockets = await Promise.all(ROLES.map((role) => people[role].listen()));
    await act(trip);
    const heard = {};
    for (const [at, { events, flush, socket }] of sockets.entries()) {
      await flush();
      socket.close();
      for (const { type, tripId } of events) if (tripId === trip.id) (heard[ROLES[at]] ??= []).push(type);
    }
    expect(heard).toEqual(expected);
  });

  it('of a lock reach members who are not in the group', async () => {
    const trip = await aTrip();
    const [round] = await trip.sheet.save([['Gus']]);
    await score(trip.organiser, round, [[4]]);
    const sockets = await Promise.all(ROLES.map((role) => people[role].listen()));
    await trip.organiser.post(`/rounds/${round.id}/lock`, { incomplete: true });
    for (const { flush, socket } of sockets) await flush().then(() => socket.close());
    const told = ROLES.filter((_, at) => sockets[at].events.some(({ type }) => type === 'round.locked'));
    expect(told).toEqual(['member', 'organiser']);
  });
});
