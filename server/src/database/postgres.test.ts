import { once } from 'node:events';
import pg from 'pg';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { postgresPrograms, startPostgres } from '../../../scripts/support/postgres.mjs';
import { serveCommand } from '../testing/command';
import { clusterUrl, emptyDatabase } from '../testing/database';
import { apiClient, befriend, signUp } from '../testing/golfer';
import { cell, startRound } from '../testing/rounds';
import { openChannel } from './channel';

const PATIENTLY = { timeout: 60_000, interval: 100 };

async function newDatabase() {
  const { settings, drop } = await emptyDatabase();
  onTestFinished(drop);
  return settings.DATABASE_URL;
}

/** Two servers started together on one database, and a round with a player on each. */
async function splitRound(DATABASE_URL: string) {
  const [north, south] = await Promise.all([serveCommand({ DATABASE_URL }), serveCommand({ DATABASE_URL })]);
  const [ana, ben] = [await signUp(north.url, 'Ana'), await signUp(south.url, 'Ben')];
  await befriend(ana, ben);
  const round = await startRound(ana, [ana, ben]);
  const batch = (seat: number, hole: number) => ({ cells: [cell(round.players[seat].id, hole, 4)] });
  return { north, south, ana, ben, batch, card: `/rounds/${round.id}`, scores: `/rounds/${round.id}/scores` };
}

describe.skipIf(!clusterUrl)('several servers on PostgreSQL', () => {
  test('the channel carries large messages in order, to the others only, and notices one leave', async () => {
    const url = await newDatabase();
    const [here, there] = [0, 1].map(() => ({ onMessage: vi.fn(), onGap: vi.fn(), onPeerLost: vi.fn() }));
    const [sender, receiver] = [await openChannel(url, here), await openChannel(url, there)];
    onTestFinished(receiver.close);
    const messages = ['⛳🏌'.repeat(9000), 'same', 'same', 'x'.repeat(60_000)];
    messages.forEach(sender.send);
    await vi.waitFor(() => expect(there.onMessage.mock.calls.flat()).toEqual(messages), PATIENTLY);
    await sender.close();
    await vi.waitFor(() => expect(there.onPeerLost).toHaveBeenCalledOnce(), PATIENTLY);
    expect(here.onMessage).not.toHaveBeenCalled();
  });

  test('migrate once, share a round, and lose nothing when one is killed mid-round', async () => {
    const url = await newDatabase();
    const { north, south, ana, ben, batch, card, scores } = await splitRound(url);
    const client = new pg.Client(url);
    await client.connect();
    const { rows } = await client.query('select hash from drizzle.__drizzle_migrations').finally(() => client.end());
    expect(new Set(rows.map(({ hash }) => hash)).size).toBe(rows.length);

    const [anaHears, benHears] = [await ana.listen(), await ben.listen()];
    await ben.put(scores, batch(1, 1));
    await Promise.all([anaHears.next('score.updated'), benHears.next('score.updated')]);

    const queued = [1, 2, 3, 4, 5].map((hole) => batch(0, hole));
    const sending = queued.map((body) => ana.put(scores, body));
    await Promise.any(sending);
    await Promise.allSettled([north.stop('SIGKILL'), ...sending]);
    const anaAgain = apiClient(south.url, ana.token);
    for (const body of queued) await anaAgain.put(scores, body);
    expect((await ben.get(card)).scores).toHaveLength(6);
    await anaAgain.post(`${card}/lock`, { incomplete: true });
    await benHears.next('round.locked');
  });

  test.skipIf(!postgresPrograms())('outlast a crash of PostgreSQL, and send phones to catch up', async () => {
    const cluster = await startPostgres();
    onTestFinished(cluster.remove);
    const { ana, ben, batch, card, scores } = await splitRound(cluster.url);
    const sentToCatchUp = Promise.all(
      [await ana.listen(), await ben.listen()].map(({ socket }) => once(socket, 'close')),
    );
    await ana.put(scores, batch(0, 1));

    cluster.stop();
    const queued = batch(0, 2);
    expect((await ana.send('PUT', scores, queued)).status).toBe(503);
    cluster.start();

    await sentToCatchUp;
    const benHears = await ben.listen();
    await ana.put(scores, queued);
    await benHears.next('score.updated');
    expect((await ben.get(card)).scores).toHaveLength(2);
  });
});
