import { setupOf } from '@golf/core/rounds/arrangement';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ApiError } from '../../app/src/services/api/ApiError';
import { askForLock, writeScore } from '../../app/src/services/rounds/cardWrites';
import { roundToCreate } from '../../app/src/services/rounds/localSetup';
import { createPad } from '../../app/src/stores/pad';
import { befriend } from '../../server/src/testing/golfer';
import { cell, PARS, score, startRound } from '../../server/src/testing/rounds';
import { useServer } from '../../server/src/testing/useServer';
import { callServer, launchApp, memoryStorage, noSignal, stateOf } from './phone';

const server = useServer();

/** Ana hosts Ben and two guests. */
async function fourBall() {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  await befriend(ana, ben);
  const round = await startRound(ana, [ana, ben, 'Cara', 'Dev']);
  const place = (seat, hole) => ({ roundPlayerId: round.players[seat].id, hole });
  const strokesIn = ({ scores }, hole) =>
    round.players.map(({ id }) => scores.find((one) => one.roundPlayerId === id && one.hole === hole)?.strokes ?? null);

  /** An open app that has the round. While `network.fault` is set, it answers in the server's place. */
  async function open(golfer, device = {}, network = { fault: null }) {
    const request = async (sent) => (network.fault ? network.fault(sent) : callServer(golfer, sent));
    const engine = await launchApp(golfer, { request, ...device });
    await engine.catchUp().catch(() => {});
    const shown = () => stateOf(engine).rounds[round.id];
    return {
      engine,
      network,
      shown,
      state: () => stateOf(engine),
      tap: (seat, hole, strokes) => writeScore(engine, shown(), place(seat, hole), { strokes }),
      send: () => engine.sender.sendNow(),
      hole: (hole) => strokesIn(shown(), hole),
    };
  }
  return {
    ana,
    ben,
    round,
    place,
    open,
    onServer: async (hole) => strokesIn(await ana.get(`/rounds/${round.id}`), hole),
  };
}

const offline = () => Promise.reject(noSignal());

test('a refresh does not erase an unsent score', async () => {
  const { ana, round, open, onServer } = await fourBall();
  const phone = await open(ana);
  phone.tap(0, 7, 5);
  await phone.engine.rounds.refresh(round.id);
  expect(phone.hole(7)[0]).toBe(5);
  await phone.send();
  expect((await onServer(7))[0]).toBe(5);
});

test('a phone ten minutes fast is corrected a minute later, and is told who did it', async () => {
  const { ana, ben, round, open } = await fourBall();
  const fast = await open(ben, { now: () => Date.now() + 600_000 });
  const host = await open(ana);
  fast.tap(1, 1, 6);
  await fast.send();
  await host.engine.rounds.refresh(round.id);
  host.tap(1, 1, 5);
  await host.send();
  await fast.engine.catchUp();
  expect([fast.hole(1)[1], host.hole(1)[1]]).toEqual([5, 5]);
  expect(fast.state().overrides).toMatchObject([{ mine: { strokes: 6 }, theirs: { strokes: 5, updatedBy: ana.id } }]);
});

test('a score that arrives after a later one is reported as overridden', async () => {
  const { ana, ben, round, open } = await fourBall();
  const phone = await open(ben);
  phone.tap(1, 1, 6);
  await ana.put(`/rounds/${round.id}/scores`, {
    cells: [cell(round.players[1].id, 1, 5, { updatedAt: new Date(Date.now() + 60_000).toISOString() })],
  });
  await phone.send();
  expect(phone.state().overrides).toMatchObject([{ mine: { strokes: 6 }, theirs: { strokes: 5 } }]);
});

test('two tabs keep both their writes', async () => {
  const { ana, open, onServer } = await fourBall();
  const storage = memoryStorage();
  const [first, second] = [await open(ana, { storage }), await open(ana, { storage })];
  first.network.fault = second.network.fault = offline;
  [4, 5, 6, 7].forEach((strokes, seat) => first.tap(seat, 1, strokes));
  await first.engine.queue.stored();
  for (const key of storage.values.keys()) await second.engine.storageChanged(key);
  second.tap(0, 1, 3);
  await second.engine.queue.stored();
  await open(ana, { storage });
  expect(await onServer(1)).toEqual([3, 5, 6, 7]);
});

test('the queue outlives an expired session, and waits out another account', async () => {
  const { ana, ben, open, onServer } = await fourBall();
  const storage = memoryStorage();
  const before = await open(ana, { storage });
  before.network.fault = () => Promise.reject(new ApiError(401, 'unauthorised', 'Sign in again'));
  before.tap(0, 1, 4);
  await before.send();
  before.engine.stop();

  const other = await open(ben, { storage });
  expect([other.state().entries, other.hole(1)[0], (await onServer(1))[0]]).toEqual([[], null, null]);
  await open(ana, { storage });
  expect((await onServer(1))[0]).toBe(4);
});

test('full storage is reported, and the score is still sent', async () => {
  const { ana, open, onServer } = await fourBall();
  const storage = memoryStorage();
  const phone = await open(ana, { storage });
  storage.full = true;
  phone.tap(0, 1, 4);
  await phone.engine.queue.stored();
  expect(phone.state().unstoredIds).toHaveLength(1);
  await phone.send();
  expect([phone.state().unstoredIds, (await onServer(1))[0]]).toEqual([[], 4]);
});

test.each([
  ['a login page', async () => '<html>Sign in to the clubhouse Wi-Fi</html>'],
  ["a proxy's refusal", () => Promise.reject(new ApiError(403, 'unavailable', 'The server is not answering'))],
  ['a rate limit', () => Promise.reject(new ApiError(429, 'rate_limited', 'Too many requests'))],
  ['a server error', () => Promise.reject(new ApiError(500, 'server_error', 'The server failed'))],
])('%s leaves a score waiting', async (_, fault) => {
  const { ana, open } = await fourBall();
  const phone = await open(ana);
  phone.network.fault = fault;
  phone.tap(0, 1, 4);
  await phone.send();
  expect(phone.state().entries.map(({ refusal }) => refusal)).toEqual([undefined]);
});

test('a write for a removed seat is refused alone, and is still listed after a restart', async () => {
  const { ana, round, open, onServer } = await fourBall();
  const storage = memoryStorage();
  const phone = await open(ana, { storage });
  [4, 5, 6, 7].forEach((strokes, seat) => phone.tap(seat, 1, strokes));
  const setup = setupOf(round);
  await ana.put(`/rounds/${round.id}/setup`, { ...setup, id: randomUUID(), players: setup.players.toSpliced(2, 1) });
  await phone.send();
  expect(await onServer(1)).toEqual([4, 5, null, 7]);
  expect((await open(ana, { storage })).state().entries).toMatchObject([
    { label: 'Cara, hole 1: 6', refusal: { message: 'That player is not in the round' } },
  ]);
});

test('a round that was discarded elsewhere is not made again by a resent create, and its scores stay listed', async () => {
  const { ana, round, open } = await fourBall();
  const phone = await open(ana);
  const course = { id: round.courseId, name: round.courseName };
  phone.engine.enqueue(roundToCreate(round.id, ana, course, { ...setupOf(round), tees: round.tees }), 'The round');
  phone.tap(0, 1, 4);
  await ana.send('DELETE', `/rounds/${round.id}`);
  await phone.send();
  expect((await ana.get('/rounds')).items).toEqual([]);
  expect(phone.state().entries).toMatchObject([
    { label: 'The round', refusal: { code: 'deleted' } },
    { label: 'Ana, hole 1: 4', refusal: {} },
  ]);
});

test('a lock waits behind unsent scores, and is asked again if the card has changed', async () => {
  const { ana, ben, round, open } = await fourBall();
  const phone = await open(ana);
  phone.tap(0, 1, 4);
  askForLock(phone.engine, phone.shown());
  expect(phone.shown()).toMatchObject({ status: 'locked', lockedAt: null });
  await ben.put(`/rounds/${round.id}/scores`, { cells: [cell(round.players[1].id, 1, 5)] });
  await phone.engine.catchUp();
  expect(phone.shown().status).toBe('in_progress');
  expect(phone.state().entries).toMatchObject([{ refusal: { code: 'card_changed' } }]);

  askForLock(phone.engine, phone.shown());
  await phone.send();
  expect([phone.state().entries, phone.hole(1), typeof phone.shown().lockedAt]).toEqual([
    [],
    [4, 5, null, null],
    'string',
  ]);
});

test('a queue stored by the first release is read and sent', async () => {
  const { ana, round, open, onServer } = await fourBall();
  const storage = memoryStorage();
  const id = '0d9f2a52-5c0e-4a0b-9d1e-3f6b7c8d9e01';
  storage.values.set(
    `queue:${ana.id}:${id}`,
    `{"format":1,"id":"${id}","order":1780300800000,"label":"Ana, hole 1: 4","write":{"kind":"score","roundId":"${round.id}",
      "cell":{"id":"${id}","roundPlayerId":"${round.players[0].id}","hole":1,"strokes":4,"updatedAt":"2026-06-01T08:00:00.000Z"}}}`,
  );
  storage.values.set(`queue:${ana.id}:later`, '{"format":2}');
  await open(ana, { storage });
  expect((await onServer(1))[0]).toBe(4);
  expect([...storage.values.keys()].filter((key) => key.startsWith('queue'))).toEqual([`queue:${ana.id}:later`]);
});

test('the pad reopens on the next empty cell, and returns there after a correction', async () => {
  const { ana, round, place, open } = await fourBall();
  await score(
    ana,
    round,
    [12, 12, 11, 11].map((holes) => PARS.slice(0, holes)),
  );
  const phone = await open(ana);
  const pad = createPad(() => phone.engine, round.id, ana.id);
  pad.resume();
  expect(pad.store.getState().cursor).toEqual(place(2, 12));
  pad.choose(place(0, 4));
  pad.enter(4);
  expect([phone.hole(4)[0], pad.store.getState().cursor]).toEqual([4, place(2, 12)]);
  [6, 7, 8].forEach(pad.enter);
  expect([phone.hole(12), phone.hole(13)[0]]).toEqual([[3, 3, 6, 7], 8]);
});
