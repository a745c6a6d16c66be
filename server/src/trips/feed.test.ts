import { parse } from 'csv-parse/sync';
import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { photo, upload } from '../testing/media/files';
import { addCourse, cardOverPar, cell, PARS, playRound, score } from '../testing/rounds';
import { useServer } from '../testing/useServer';
import { DAYS, startTrip, teeSheetOn } from '../testing/trips';

const server = useServer();
let ana, ben, course;

beforeAll(async () => {
  [ana, ben] = await Promise.all(['Ana', 'Ben'].map(server.signUp));
  course = await addCourse(ana);
});

async function everyPage(path) {
  const items = [];
  for (let query = ''; ;) {
    const page = await ben.get(path + query);
    expect(page.items.length).toBeLessThanOrEqual(50);
    items.push(...page.items);
    if (!page.nextCursor) return items;
    query = `?cursor=${encodeURIComponent(page.nextCursor)}`;
  }
}

describe('posts', () => {
  it('arrive once however often they are sent, and stay deleted', async () => {
    const { path } = await startTrip(ana, [ben]);
    const post = { id: randomUUID(), text: ' <b>Fore!</b> ' };
    const saved = await ben.post(`${path}/posts`, post);
    expect(saved).toMatchObject({ authorName: 'Ben', text: '<b>Fore!</b>' });
    expect(await ben.post(`${path}/posts`, post)).toEqual(saved);
    expect((await ana.get(`${path}/posts`)).items).toEqual([saved]);
    await ben.delete(`${path}/posts/${post.id}`);
    await ben.post(`${path}/posts`, post);
    expect(await everyPage(`${path}/feed`)).toEqual([]);
  });

  it('hold 1 to 1,000 characters, and can be deleted by the organiser', async () => {
    const { path } = await startTrip(ana, [ben]);
    const send = (length) => ben.send('POST', `${path}/posts`, { id: randomUUID(), text: 'x'.repeat(length) });
    const replies = await Promise.all([0, 1000, 1001].map(send));
    expect(replies.map(({ status }) => status)).toEqual([400, 200, 400]);
    await ana.delete(`${path}/posts/${replies[1].body.id}`);
    expect(await everyPage(`${path}/posts`)).toEqual([]);
  });
});

describe('the feed', () => {
  it('has a card for a birdie until the score is corrected, and one for a locked round', async () => {
    const trip = await startTrip(ana, [ben]);
    const [round] = await teeSheetOn(trip, course, { games: [{ type: 'skins', stake: 1 }] }).save([['Ana', 'Ben']]);
    await score(ana, round, [
      [3, 4],
      [4, 2],
    ]);
    expect(await everyPage(`${trip.path}/feed`)).toMatchObject([
      { kind: 'birdie', name: 'Ben', hole: 2, par: 4, strokes: 2 },
      { kind: 'birdie', name: 'Ana', hole: 1, courseName: 'Harbour Links' },
    ]);
    await ana.put(`/rounds/${round.id}/scores`, { cells: [cell(round.players[1].id, 2, 5)] });
    await expect.poll(async () => (await everyPage(`${trip.path}/feed`)).length).toBe(1);
    await ana.post(`/rounds/${round.id}/lock`, { incomplete: true });
    expect((await everyPage(`${trip.path}/feed`)).find(({ kind }) => kind === 'round')).toMatchObject({
      players: [
        { name: 'Ana', gross: 7, leader: true },
        { name: 'Ben', gross: 9, leader: false },
      ],
      games: [{ title: 'Skins' }],
    });
    expect(await everyPage(`${trip.path}/posts`)).toEqual([]);
  });

  it("gathers one person's photos on one card", async () => {
    const trip = await startTrip(ana, [ben]);
    const bytes = await photo();
    for (const golfer of [ana, ben, ana]) await upload(golfer, { tripId: trip.id }, bytes);
    const cards = await everyPage(`${trip.path}/feed`);
    expect(cards.map(({ authorName, media }) => [authorName, media.length])).toEqual([
      ['Ben', 1],
      ['Ana', 2],
    ]);
  });

  it('pages through posts and cards, each once and newest first', async () => {
    const trip = await startTrip(ana, [ben]);
    const post = () => ana.post(`${trip.path}/posts`, { id: randomUUID(), text: 'Hi' });
    const birdies = PARS.map((par) => par - 1);
    await Promise.all(Array.from({ length: 60 }, post));
    await playRound(ana, ['Gus', 'Hal', 'Ivy'], [birdies, birdies, birdies], { tripId: trip.id });
    await Promise.all(Array.from({ length: 20 }, post));
    const entries = await everyPage(`${trip.path}/feed`);
    expect([entries.length, new Set(entries.map(({ id }) => id)).size]).toEqual([135, 135]);
    expect(entries.map(({ createdAt }) => createdAt)).toEqual(
      entries
        .map(({ createdAt }) => createdAt)
        .sort()
        .reverse(),
    );
    expect(await everyPage(`${trip.path}/posts`)).toHaveLength(80);
    expect((await ana.send('GET', `${trip.path}/feed?cursor=x_y`)).status).toBe(400);
  });
});

describe('results', () => {
  it('take in a linked round, leave out an uncounted day and show an adjustment', async () => {
    const trip = await startTrip(ana, [ben]);
    const board = async (query = '') =>
      (await ben.get(`${trip.path}/leaderboard?metric=gross${query}`)).items.map(
        ({ name, rank, toPar, holesPlayed }) => [name, rank, toPar, holesPlayed],
      );
    await playRound(ana, [ana, ben], [cardOverPar(10), cardOverPar(4)], { tripId: trip.id, date: DAYS[0] });
    const earlier = await playRound(ana, [ana], [cardOverPar(7)], { date: DAYS[1] });
    await ana.patch(`/rounds/${earlier.id}`, { tripId: trip.id });
    expect(await board()).toEqual([
      ['Ana', 1, 17, 36],
      ['Ben', 2, 4, 18],
    ]);
    expect(await board(`&day=${DAYS[1]}`)).toEqual([
      ['Ana', 1, 7, 18],
      ['Ben', null, null, 0],
    ]);
    await ana.put(`${trip.path}/days/${DAYS[1]}`, { counted: false });
    await ana.patch(`${trip.path}/members/${trip.ids.Ben}`, { adjustment: 2, adjustmentReason: 'Late' });
    expect(await board()).toEqual([
      ['Ben', 1, 6, 18],
      ['Ana', 2, 10, 18],
    ]);
  });

  it('export with names as text and scores as numbers', async () => {
    const sly = '=HYPERLINK("x"),1';
    const trip = await startTrip(ana, [sly]);
    await ana.patch(`${trip.path}/members/${trip.ids.Ana}`, { handicapIndex: 18 });
    const [round] = await teeSheetOn(trip, course, { games: [{ type: 'skins', stake: 3 }] }).save([['Ana', sly]]);
    await score(ana, round, [[5], [2]]);
    expect(parse(await ana.get(`${trip.path}/results.csv`), { columns: true, bom: true })).toMatchObject([
      { Name: `'${sly}`, 'Gross rank': '1', 'Gross to par': '-2', Net: '', 'Side game points': '3' },
      {
        Name: 'Ana',
        [`${DAYS[0]} gross`]: '5',
        [`${DAYS[0]} net`]: '4',
        'Side game points': '-3',
        Pays: `3 to ${sly}`,
      },
    ]);
  });
});
