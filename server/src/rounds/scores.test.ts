import { takeBatch } from '@golf/core/sync/cells';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { clusterUrl } from '../testing/database';
import { befriend } from '../testing/golfer';
import { cell, score, startRound } from '../testing/rounds';
import { useServer } from '../testing/useServer';
import { prepareSave } from './scoreStatements';
import { rounds } from './tables';

const server = useServer();
const minutesFromNow = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString();

async function twoBall(options = {}) {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  await befriend(ana, ben);
  const round = await startRound(ana, [ana, ben], options);
  const path = `/rounds/${round.id}`;
  return {
    ana,
    ben,
    round,
    path,
    seats: round.players.map(({ id }) => id),
    write: (golfer, ...cells) => golfer.send('PUT', `${path}/scores`, { cells }),
    scores: async () => (await ana.get(path)).scores,
  };
}

test('a score reaches the other player by socket, and not a stranger', async () => {
  const { ana, ben, round, seats, write } = await twoBall();
  const [bens, strangers] = [await ben.listen(), await (await server.signUp('Sam')).listen()];
  const first = cell(seats[0], 1, 4);
  expect((await write(ana, first)).body.cells).toEqual([{ id: first.id, outcome: 'applied' }]);
  expect(await bens.next('score.updated')).toMatchObject({
    roundId: round.id,
    scores: [{ hole: 1, strokes: 4, updatedBy: ana.id }],
  });
  await strangers.flush();
  expect(strangers.events.map(({ type }) => type)).toEqual(['ready', 'pong']);
});

test("a player writes their own cells and nobody else's, and a refused batch stores nothing", async () => {
  const { ben, seats, write, scores } = await twoBall();
  expect((await write(ben, cell(seats[1], 3, 4), cell(seats[0], 3, 9))).status).toBe(403);
  expect((await write(await server.signUp('Sam'), cell(seats[0], 3, 9))).status).toBe(404);
  expect(await scores()).toEqual([]);
  expect((await write(ben, cell(seats[1], 3, 4))).status).toBe(200);
});

test('strokes and putts each keep their latest write, and a repeat gets its first answer', async () => {
  const { ana, ben, seats, write, scores } = await twoBall();
  const early = cell(seats[1], 1, 6, { updatedAt: minutesFromNow(-3) });
  const earlyPutts = cell(seats[1], 1, 7, { putts: 2, updatedAt: minutesFromNow(-2) });
  await write(ana, cell(seats[1], 1, 5, { updatedAt: minutesFromNow(-1) }));
  const outcomes = async () => (await write(ben, early, earlyPutts)).body.cells.map(({ outcome }) => outcome);
  expect(await outcomes()).toEqual(['superseded', 'applied']);
  expect(await outcomes()).toEqual(['superseded', 'applied']);
  expect(await scores()).toMatchObject([{ strokes: 5, putts: 2, updatedBy: ana.id }]);
});

test('a cleared cell stays clear when an older write arrives late', async () => {
  const { ana, seats, write, scores } = await twoBall();
  await write(ana, cell(seats[0], 1, null));
  await write(ana, cell(seats[0], 1, 4, { updatedAt: minutesFromNow(-1) }));
  expect(await scores()).toMatchObject([{ strokes: null, pickedUp: false }]);
});

test('a fast clock cannot beat a later correction, and keeps its own order', async () => {
  const { ana, ben, seats, write, scores } = await twoBall();
  await write(
    ben,
    cell(seats[1], 1, 6, { updatedAt: minutesFromNow(11) }),
    cell(seats[1], 1, 7, { updatedAt: minutesFromNow(10) }),
  );
  expect(await scores()).toMatchObject([{ strokes: 6 }]);
  await write(ana, cell(seats[1], 1, 5));
  expect(await scores()).toMatchObject([{ strokes: 5 }]);
});

test('batches that race each other all land', async () => {
  const { ana, seats, write, scores } = await twoBall();
  const replies = await Promise.all(Array.from({ length: 18 }, (_, at) => write(ana, cell(seats[0], at + 1, 4))));
  expect(replies.map(({ status }) => status)).toEqual(Array(18).fill(200));
  expect(await scores()).toHaveLength(18);
});

test('batches that arrive together each get their own answer', async () => {
  const groups = [await twoBall(), await twoBall(), await twoBall()];
  await groups[1].ana.post(`${groups[1].path}/lock`, { incomplete: true });
  await groups[2].ben.delete('/auth/session');
  const replies = await Promise.all(
    groups.flatMap(({ ana, ben, seats, write }, at) => [
      write(ana, cell(seats[0], 1, 3 + at)),
      write(ben, cell(seats[1], 1, 6 + at)),
    ]),
  );
  expect(replies.map(({ status, body }) => body.scores?.[0].strokes ?? status)).toEqual([3, 6, 409, 409, 5, 401]);
});

function saveOf({ ana, round, seats }, strokes) {
  const batch = takeBatch([], [cell(seats[0], 1, strokes)], ana.id, Date.now());
  return { ...batch, roundId: round.id, userId: ana.id, version: round.version };
}

test('a batch that the database refuses fails no other in its commit', async () => {
  const [sound, faulty] = [await twoBall(), await twoBall()];
  const save = prepareSave(server.db);
  const results = await Promise.allSettled([save(saveOf(sound, 4)), save(saveOf(faulty, 99))]);
  expect(results).toMatchObject([{ value: true }, { status: 'rejected' }]);
  expect([await sound.scores(), await faulty.scores()]).toMatchObject([[{ strokes: 4 }], []]);
});

test.runIf(clusterUrl)('a round that is held keeps only its own batch waiting', async () => {
  const [held, free] = [await twoBall(), await twoBall()];
  const save = prepareSave(server.db);
  let waiting;
  await server.db.transaction(async (tx) => {
    await tx.select().from(rounds).where(eq(rounds.id, held.round.id)).for('no key update');
    waiting = save(saveOf(held, 5));
    expect(await save(saveOf(free, 4))).toBe(true);
    expect(await held.scores()).toEqual([]);
  });
  expect(await waiting).toBe(true);
  expect(await held.scores()).toMatchObject([{ strokes: 5 }]);
});

test.each([
  [{ strokes: 16 }, 'cells.0.strokes'],
  [{ strokes: undefined }, 'cells.0.strokes'],
  [{ pickedUp: true }, 'cells.0.strokes'],
  [{ hole: 3 }, 'cells.0.hole'],
  [{ roundPlayerId: randomUUID() }, 'cells.0.roundPlayerId'],
  [{ updatedAt: 'yesterday' }, 'cells.0.updatedAt'],
])('a write with %j is refused, naming %s', async (fault, field) => {
  const { ana, seats, write } = await twoBall({ holes: 'back' });
  const { status, body } = await write(ana, cell(seats[0], 10, 4, fault));
  expect([status, body.error.field]).toEqual([400, field]);
});

test("a cell's history says who wrote what", async () => {
  const { ana, ben, path, seats, write } = await twoBall();
  await write(ben, cell(seats[1], 2, 6));
  await write(ana, cell(seats[1], 2, 5), cell(seats[0], 2, 3));
  const { items } = await ben.get(`${path}/history?roundPlayerId=${seats[1]}&hole=2`);
  expect(items).toMatchObject([
    { authorName: 'Ana', strokes: 5 },
    { authorName: 'Ben', strokes: 6 },
  ]);
});

test('a write stamped with any offset from UTC shows in the history', async () => {
  const { ana, path, seats, write } = await twoBall();
  await write(ana, cell(seats[0], 1, 4, { updatedAt: '2026-06-01T23:30:00+23:00' }), cell(seats[0], 1, 5));
  const { items } = await ana.get(`${path}/history?roundPlayerId=${seats[0]}&hole=1`);
  expect(items).toMatchObject([{ strokes: 5 }, { strokes: 4, updatedAt: '2026-06-01T00:30:00.000Z' }]);
});

test('a tied skin carries to the next hole', async () => {
  const ana = await server.signUp('Ana');
  const round = await startRound(ana, [ana, 'Ben', 'Cara'], {
    games: () => [{ type: 'skins', config: { carryover: true } }],
  });
  await score(ana, round, [
    [4, 3],
    [4, 4],
    [5, 4],
  ]);
  const [skins] = (await ana.get(`/rounds/${round.id}`)).results.games;
  expect(round.players.map(({ id }) => skins.points[id])).toEqual([4, -2, -2]);
});

test('the wolf or the host chooses, and the latest choice stands', async () => {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  await befriend(ana, ben);
  const round = await startRound(ana, [ana, ben, 'Cara', 'Dev'], {
    games: (wolfOrder) => [{ type: 'wolf', config: { wolfOrder } }],
  });
  const seats = round.players.map(({ id }) => id);
  const choose = (golfer, hole, choice) =>
    golfer.send('PUT', `/rounds/${round.id}/wolf-choices`, {
      choices: [
        {
          id: randomUUID(),
          sideGameId: round.sideGames[0].id,
          hole,
          lone: false,
          updatedAt: minutesFromNow(0),
          ...choice,
        },
      ],
    });
  expect((await choose(ben, 1, { lone: true })).status).toBe(403);
  expect((await choose(ben, 2, { partnerId: seats[1] })).status).toBe(400);
  expect((await choose(ben, 2, { partnerId: seats[2] })).status).toBe(200);
  expect((await choose(ana, 1, { lone: true })).status).toBe(200);
  expect((await choose(ana, 1, { partnerId: seats[1], updatedAt: minutesFromNow(-1) })).body.choices[0].outcome).toBe(
    'superseded',
  );
  await score(ana, round, [[3], [4], [4], [5]]);
  const [wolf] = (await ana.get(`/rounds/${round.id}`)).results.games;
  expect(seats.map((id) => wolf.points[id])).toEqual([3, -1, -1, -1]);
});
