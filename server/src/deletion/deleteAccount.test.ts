import { eq, sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { users } from '../accounts/tables';
import { rowsOf } from '../database/database';
import { holdRound } from '../rounds/editing';
import { createRound } from '../rounds/setup';
import { holdHandicaps } from '../statistics/handicaps';
import { clusterUrl } from '../testing/database';
import { befriend } from '../testing/golfer';
import { cardOverPar, playRound, roundBody, startRound } from '../testing/rounds';
import { startTrip } from '../testing/trips';
import { useServer } from '../testing/useServer';
import { roundInput } from '@golf/core/schemas/roundInput';

const server = useServer();
let ana, zed;

beforeEach(async () => {
  [ana, zed] = await Promise.all(['Ana', 'Zed'].map(server.signUp));
  await befriend(ana, zed);
});

it('passes a round back to an earlier host who is not playing', async () => {
  const { id } = await startRound(ana, [zed, 'Gus']);
  await ana.post(`/rounds/${id}/host`, { userId: zed.id });
  await zed.delete('/me');
  expect(await ana.get(`/rounds/${id}`)).toMatchObject({ hostId: ana.id, formerHostIds: [] });
});

it("takes the name off a trip's card that the user had left", async () => {
  const trip = await startTrip(ana, [zed]);
  const { id } = await playRound(ana, [zed], [cardOverPar(5)], { tripId: trip.id });
  await zed.post(`/rounds/${id}/leave`);
  await zed.delete('/me');
  expect((await ana.get(`/rounds/${id}`)).players[0].name).toBe('Former player');
});

// PGlite runs one transaction at a time.
describe.runIf(clusterUrl)('beside another transaction', () => {
  const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  const deletionWaits = () =>
    vi.waitUntil(async () => (await rowsOf(server.db, waiting)).length > 0, { timeout: 20_000, interval: 10 });

  it('names the seat of a round that is being made', async () => {
    const body = roundInput.parse(await roundBody(ana, [ana, zed]));
    let deletion;
    await server.db.transaction(async (tx) => {
      await createRound(tx, ana.id, body);
      deletion = zed.delete('/me');
      await deletionWaits();
    });
    await deletion;
    expect((await ana.get(`/rounds/${body.id}`)).players[1].name).toBe('Former player');
  });

  it('starts again after a deadlock', async () => {
    const round = await startRound(ana, [ana, zed]);
    let deletion;
    await server.db
      .transaction(async (tx) => {
        await holdHandicaps(tx, [zed.id]);
        deletion = zed.send('DELETE', '/me');
        await deletionWaits();
        await holdRound(tx, round.id);
      })
      // PostgreSQL undoes whichever has waited for a second, which on a slow machine may be this one.
      .catch(() => undefined);
    expect((await deletion).status).toBe(204);
    expect(await server.db.$count(users, eq(users.id, zed.id))).toBe(0);
  });
});
