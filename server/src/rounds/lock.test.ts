import { cardFingerprint } from '@golf/core/sync/fingerprint';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { rowsOf, sqlState } from '../database/database';
import { clusterUrl } from '../testing/database';
import { befriend } from '../testing/golfer';
import { addCourse, cardOverPar, cell, PARS, playRound, score, startRound } from '../testing/rounds';
import { useServer } from '../testing/useServer';

const server = useServer();

async function friends() {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  await befriend(ana, ben);
  return [ana, ben];
}

const stateOf = (statement) => server.db.execute(sql.raw(statement)).then(() => 'allowed', sqlState);

test('only the host locks, and gaps need confirming', async () => {
  const [ana, ben] = await friends();
  const round = await startRound(ana, [ana, ben]);
  const lock = (golfer, body?) => golfer.send('POST', `/rounds/${round.id}/lock`, body);
  await score(ana, round, [PARS, PARS.slice(0, 16)]);
  const bens = await ben.listen();

  expect((await lock(ben, { incomplete: true })).status).toBe(403);
  expect(await lock(ana)).toMatchObject({
    status: 409,
    body: { error: { message: 'The card has gaps: Ben on 17, 18' } },
  });
  expect((await lock(ana, { incomplete: true })).body).toMatchObject({ status: 'locked', incomplete: true });
  expect((await lock(ana, {})).status).toBe(200);
  expect(await bens.next('round.locked')).toMatchObject({ roundId: round.id });
});

test('a lock is refused when the card is not the one that the host confirmed', async () => {
  const [ana, ben] = await friends();
  const round = await startRound(ana, [ana, ben]);
  const path = `/rounds/${round.id}`;
  await score(ana, round, [PARS, PARS]);
  const card = cardFingerprint(await ana.get(path));
  await ben.put(`${path}/scores`, { cells: [cell(round.players[1].id, 18, 7)] });
  expect((await ana.send('POST', `${path}/lock`, { card })).body.error.code).toBe('card_changed');
  expect((await ana.post(`${path}/lock`, { card: cardFingerprint(await ana.get(path)) })).status).toBe('locked');
});

test('after the lock a repeated write is answered and a new one is refused', async () => {
  const ana = await server.signUp('Ana');
  const round = await startRound(ana);
  const write = (...cells) => ana.send('PUT', `/rounds/${round.id}/scores`, { cells });
  const first = cell(round.players[0].id, 1, 4);
  await write(first);
  await ana.post(`/rounds/${round.id}/lock`, { incomplete: true });
  expect((await write(first)).body.cells).toEqual([{ id: first.id, outcome: 'applied' }]);
  expect(await write(first, cell(round.players[0].id, 2, 4))).toMatchObject({
    status: 409,
    body: { error: { code: 'round_locked' } },
  });
});

test('the database itself refuses every change to a locked card', async () => {
  const [ana, ben] = await friends();
  const games = (wolfOrder) => [{ type: 'wolf', config: { wolfOrder } }];
  const { id, players, sideGames } = await playRound(ana, [ana, ben, 'Cara', 'Dev'], [PARS, PARS], { games });
  const inRound = `where round_id = '${id}'`;
  const statements = [
    `update hole_scores set strokes = 1 ${inRound}`,
    `delete from hole_scores ${inRound}`,
    `insert into hole_scores (round_id, round_player_id, hole, strokes, updated_at) values ('${id}', '${players[2].id}', 1, 3, now())`,
    `truncate hole_scores`,
    `truncate side_games cascade`,
    `update side_games set stake = 50 ${inRound}`,
    `delete from side_games ${inRound}`,
    `insert into wolf_choices values ('${id}', '${sideGames[0].id}', 1, '${players[0].id}', null, true, 'z')`,
    `update round_players set course_handicap = 30 ${inRound}`,
    `delete from round_players ${inRound}`,
    `update rounds set status = 'in_progress' where id = '${id}'`,
    `update rounds set tees = jsonb_set(tees, '{0,pars,0}', '5') where id = '${id}'`,
    `update rounds set tees = jsonb_set(tees, '{0,rating}', '70') where id = '${id}'`,
    `delete from rounds where id = '${id}'`,
  ];
  for (const statement of statements) expect([statement, await stateOf(statement)]).toEqual([statement, 'GL001']);
  expect(await stateOf(`update rounds set visibility = 'public' where id = '${id}'`)).toBe('allowed');
});

test('a missing rating can be supplied after the lock, and then feeds the index', async () => {
  const ana = await server.signUp('Ana');
  const course = await addCourse(ana, { rating: null, slope: null });
  const rate = (round, rating) =>
    ana.send('PATCH', `/rounds/${round.id}`, { rating: { teeSetId: course.teeSetId, rating, slope: 113 } });
  const played = [];
  for (const over of [12, 15, 18]) played.push(await playRound(ana, [ana], [cardOverPar(over)], course));
  expect((await ana.get('/me/stats')).handicapIndex).toBeNull();

  expect((await rate(played[0], 36)).body.error.field).toBe('rating.rating');
  for (const round of played) expect((await rate(round, 72)).body.results).toEqual(round.results);
  expect((await ana.get('/me/stats')).handicapIndex).toBe(10);
  expect((await rate(played[0], 70)).status).toBe(409);
});

test('a locked round is deleted only when no other account is in it', async () => {
  const [ana, ben] = await friends();
  const { id } = await playRound(ana, [ana, ben], [PARS, PARS]);
  expect((await ana.send('DELETE', `/rounds/${id}`)).status).toBe(409);
  await ben.post(`/rounds/${id}/leave`);
  await ana.delete(`/rounds/${id}`);
  expect((await ana.send('GET', `/rounds/${id}`)).status).toBe(404);
});

// PGlite runs one statement at a time, so only PostgreSQL can race.
test.runIf(clusterUrl)('in 300 rounds, no write that races the lock lands after it', { timeout: 600_000 }, async () => {
  const ana = await server.signUp('Ana');
  const course = await addCourse(ana);
  const answers = new Set();

  async function race(delay) {
    const round = await startRound(ana, [ana], course);
    const seat = round.players[0].id;
    await score(ana, round, [PARS]);
    let open = true;
    async function writer(write) {
      for (let count = 0; open && count < 200; count++) answers.add(await write(1 + (count % 15)));
    }
    const writers = Promise.all([
      writer(
        async (strokes) =>
          (await ana.send('PUT', `/rounds/${round.id}/scores`, { cells: [cell(seat, 1, strokes)] })).status,
      ),
      writer((strokes) =>
        stateOf(`update hole_scores set strokes = ${strokes} where round_id = '${round.id}' and hole = 2`),
      ),
    ]);
    await new Promise((resolve) => setTimeout(resolve, delay));
    await ana.post(`/rounds/${round.id}/lock`).finally(() => (open = false));
    await writers;
  }
  for (let done = 0; done < 300; done += 3) await Promise.all([0, 2, 5].map(race));

  // A seat's result is what the card held at the lock.
  const totals = await rowsOf(
    server.db,
    sql`select (result ->> 'gross')::int = (select sum(strokes) from hole_scores where round_player_id = p.id) unchanged
      from round_players p where user_id = ${ana.id}`,
  );
  expect(totals).toEqual(Array(300).fill({ unchanged: true }));
  expect([200, 'allowed', 'GL001', 409]).toEqual(expect.arrayContaining([...answers]));
  expect(answers).toContain('GL001');
});
