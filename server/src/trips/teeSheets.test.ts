import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { addCourse, cell, score } from '../testing/rounds';
import { useServer } from '../testing/useServer';
import { addItem, DAYS, namesIn, startTrip, teeSheetOn } from '../testing/trips';

const server = useServer();
const GROUPS = [
  ['Ben', 'Cara', 'Gus', 'Hal'],
  ['Ana', 'Dev', 'Ivy'],
];
const SWAPPED = [
  ['Dev', 'Cara', 'Ivy', 'Hal'],
  ['Ana', 'Ben', 'Gus'],
];
let ana, ben, cara, dev, course;

beforeAll(async () => {
  [ana, ben, cara, dev] = await Promise.all(['Ana', 'Ben', 'Cara', 'Dev'].map(server.signUp));
  course = await addCourse(ana);
});

async function plan(fields = {}) {
  const trip = await startTrip(ana, [ben, cara, dev, 'Gus', 'Hal', 'Ivy']);
  const sheet = teeSheetOn(trip, course, fields);
  return { trip, sheet, rounds: await sheet.save(GROUPS) };
}
const start = (golfer, round) => golfer.post(`/rounds/${round.id}/host`, { id: randomUUID(), userId: golfer.id });
const again = (round) => ana.get(`/rounds/${round.id}`);
const cardOf = ({ players, results }) => players.map(({ name }, at) => `${name} ${results.players[at].gross}`);

describe('saving groups', () => {
  it('gives each a slot and a draft, with the games that fit it', async () => {
    const games = ['skins', 'wolf', 'match'].map((type) => ({ type, stake: 2 }));
    const { trip, sheet, rounds } = await plan({ intervalMinutes: 9, games });
    expect(rounds.map(({ players }) => namesIn(players))).toEqual(GROUPS);
    expect(rounds.map(({ sideGames }) => sideGames.map(({ type }) => type).join())).toEqual([
      'skins,wolf,match',
      'skins,match,match,match',
    ]);
    const { items, members } = await ben.get(trip.path);
    expect(items).toMatchObject([
      { type: 'tee_time', time: '08:10', placeName: 'Harbour Links', roundId: rounds[0].id },
      { type: 'tee_time', time: '08:19', roundId: rounds[1].id },
    ]);
    expect(members.map(({ foursome }) => foursome)).toEqual([2, 1, 1, 2, 1, 1, 2]);
    expect(await sheet.save(GROUPS)).toEqual(rounds);
    expect((await ben.get('/rounds')).items).toEqual([]);
  });

  it('follows a new course, tee, index or cup team until the round starts', async () => {
    const { trip, sheet, rounds } = await plan({ games: [{ type: 'match', stake: 1 }] });
    const other = await addCourse(ana, { slope: 140 }, { name: 'Heath Park' });
    await sheet.save(GROUPS, other);
    await start(dev, rounds[1]);
    for (const name of ['Ben', 'Dev'])
      await ana.patch(`${trip.path}/members/${trip.ids[name]}`, { handicapIndex: 11.3 });
    const team = (name, ...names) => ({ name, memberIds: names.map((member) => trip.ids[member]) });
    await ana.put(`${trip.path}/cup`, { teams: [team('Reds', 'Ben', 'Hal'), team('Blues', 'Cara', 'Gus')] });

    const [draft, started] = await Promise.all(rounds.map(again));
    const seats = draft.players.map(({ id }) => id);
    expect([draft.courseName, draft.players[0].courseHandicap, started.players[1].courseHandicap]).toEqual([
      'Heath Park',
      14,
      null,
    ]);
    expect(draft.sideGames[0].config.teams).toEqual([
      [seats[0], seats[3]],
      [seats[1], seats[2]],
    ]);
  });

  it.each([
    [[['Ana'], ['Ana']], {}, 'groups.1.memberIds', /Ana is listed twice/],
    [[GROUPS.flat()], {}, 'groups.0.memberIds', /at most 5/],
    [GROUPS, { firstTime: '23:55' }, 'firstTime', /after midnight/],
    [GROUPS, { teeSetId: randomUUID() }, 'teeSetId', /no such tee/],
    [
      GROUPS,
      { games: [{ type: 'skins', stake: 1, useNet: true }] },
      'games',
      /needs a handicap for Ben, Cara, Gus and Hal/,
    ],
    [[], { holes: 'front', games: [{ type: 'nassau', stake: 1 }] }, 'games', /18 holes/],
  ])('refuses %j with %j, and changes nothing', async (groups, changes, field, message) => {
    const { trip, sheet } = await plan();
    const before = await ana.get(trip.path);
    const { status, body } = await ana.send('PUT', sheet.path, sheet.body(groups, changes));
    expect([status, body.error.field]).toEqual([400, field]);
    expect(body.error.message).toMatch(message);
    expect(await ana.get(trip.path)).toEqual(before);
  });

  it("keeps a tee time's notes, and its day with its round", async () => {
    const { trip, sheet } = await plan();
    const [item] = (await ana.get(trip.path)).items;
    await addItem(trip, { ...item, notes: 'Buggy booked' }, item.id);
    await sheet.save(SWAPPED);
    expect((await ana.get(trip.path)).items[0].notes).toBe('Buggy booked');
    await expect(addItem(trip, { ...item, day: DAYS[1] }, item.id)).rejects.toThrow(/400/);
  });
});

describe('no score is lost', () => {
  it('when two of a group both start it', async () => {
    const [round] = (await plan()).rounds;
    await Promise.all([start(ben, round), start(cara, round)]);
    const [first, second] = round.players.slice(2).map(({ id }) => id);
    await ben.put(`/rounds/${round.id}/scores`, { cells: [cell(first, 1, 4)] });
    await cara.put(`/rounds/${round.id}/scores`, { cells: [cell(second, 1, 6)] });
    expect(cardOf(await again(round))).toEqual(['Ben null', 'Cara null', 'Gus 4', 'Hal 6']);
  });

  it('when the organiser regroups a round that has started, or deletes its tee sheet', async () => {
    const { trip, sheet, rounds } = await plan();
    await score(ana, rounds[0], [[4]]);
    for (const body of [sheet.body(SWAPPED), sheet.body([]), sheet.body(GROUPS, { day: DAYS[1] })]) {
      expect((await ana.send('PUT', sheet.path, body)).body.error.code).toBe('group_started');
    }
    await sheet.save([GROUPS[0], ['Ana', 'Dev']]);
    expect((await ana.delete(sheet.path)).items).toEqual([]);
    expect((await dev.get(`${trip.path}/rounds`)).items).toMatchObject([{ id: rounds[0].id }]);
    expect((await dev.get('/rounds?status=draft')).items.map(({ id }) => id)).not.toContain(rounds[1].id);
  });

  it('when a group that is scoring with no signal is regrouped, and the swap is undone', async () => {
    const { sheet, rounds } = await plan({ games: [{ type: 'skins', stake: 1 }] });
    await sheet.save(SWAPPED);
    await start(ben, rounds[0]);
    await score(ben, rounds[0], [[3], [4], [5], [6]]);
    const [played, other] = await Promise.all(rounds.map(again));
    expect(cardOf(played)).toEqual(['Ben 3', 'Cara 4', 'Gus 5', 'Hal 6']);
    expect(played.results.games[0].points[played.players[0].id]).toBe(3);
    expect(namesIn(other.players)).toEqual(GROUPS[1]);
  });

  it('when the scorer stayed in the group and others were swapped', async () => {
    const { sheet, rounds } = await plan();
    const [swapped] = await sheet.save(SWAPPED);
    await score(dev, swapped, [[7]]);
    await start(cara, rounds[0]);
    await score(cara, rounds[0], [[3], [4], [5], [6]]);
    expect(cardOf(await again(rounds[0]))).toEqual(['Dev 7', 'Cara 4', 'Ivy null', 'Hal 6', 'Ben 3', 'Gus 5']);
    await sheet.save([['Dev', 'Cara', 'Ivy', 'Hal', 'Ben', 'Gus'], ['Ana']], { intervalMinutes: 12 });
  });

  it('when its tee sheet was deleted meanwhile', async () => {
    const { trip, sheet, rounds } = await plan();
    await ana.delete(sheet.path);
    await score(ben, rounds[0], [[3]]);
    expect((await ana.get(`${trip.path}/leaderboard`)).items[0]).toMatchObject({ name: 'Ben', toPar: -1 });
  });

  it('but someone who was never in the group cannot undo a regrouping', async () => {
    const { sheet, rounds } = await plan();
    await sheet.save([['Cara'], GROUPS[1]]);
    await expect(score(dev, rounds[0], [[3]])).rejects.toThrow(/400/);
    await expect(start(dev, rounds[0])).rejects.toThrow(/400/);
    expect(await again(rounds[0])).toMatchObject({ status: 'draft', players: [{ name: 'Cara' }] });
  });
});

describe('proposals', () => {
  const named = (trip, groups) =>
    groups.map((group) => group.map((id) => Object.keys(trip.ids).find((name) => trip.ids[name] === id)));

  it('pair sixteen players with each other once over five rounds, and save nothing', async () => {
    const trip = await startTrip(ana, [...'bcdefghijklmnop']);
    const { rounds } = await ana.post(`${trip.path}/pairings`, { rounds: 5 });
    const pairs = rounds.flat().flatMap((group) => group.flatMap((a) => group.filter((b) => a < b).map((b) => a + b)));
    expect([pairs.length, new Set(pairs).size]).toEqual([120, 120]);
    expect((await ana.get(trip.path)).items).toEqual([]);
  });

  it('follow the standings, without whoever sits out', async () => {
    const { trip, rounds } = await plan();
    await score(ana, rounds[0], [[9], [3], [8], [4]]);
    await score(ana, rounds[1], [[7], [5], [6]]);
    const proposal = await ana.post(`${trip.path}/pairings`, {
      rounds: 1,
      method: 'standings',
      sitOut: [[trip.ids.Hal]],
    });
    expect(named(trip, proposal.rounds[0])).toEqual([
      ['Ana', 'Gus', 'Ben'],
      ['Cara', 'Dev', 'Ivy'],
    ]);
  });

  it('take account of the rounds that stay as they are', async () => {
    const trip = await startTrip(ana, [...'bcdefghi']);
    const sheet = teeSheetOn(trip, course);
    const met = named(trip, (await ana.post(`${trip.path}/pairings`, { rounds: 1 })).rounds[0]);
    await sheet.save(met);
    const { rounds } = await ana.post(`${trip.path}/pairings`, { rounds: 1, afterSheetIds: [sheet.id] });
    for (const group of named(trip, rounds[0])) {
      expect(met.map((earlier) => earlier.filter((name) => group.includes(name)).length)).toEqual([1, 1, 1]);
    }
  });
});
