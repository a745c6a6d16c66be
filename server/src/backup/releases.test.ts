import { readdirSync } from 'node:fs';
import { extract } from 'tar';
import { describe, expect, onTestFinished, test } from 'vitest';
import { readConfig } from '../config';
import { packageFile } from '../packageFiles';
import { scratchFolder } from '../testing/command';
import { clusterUrl, emptyDatabase } from '../testing/database';
import { apiClient, request } from '../testing/golfer';
import { startRound } from '../testing/rounds';
import { startServer } from '../testing/server';
import { restore } from './restore';

const FIXTURES = packageFile('server/fixtures');

/** What testing/makeReleaseFixture.ts saved must all be there, and the tables must take new rounds. */
async function expectWhole(settings: Record<string, string>) {
  const server = await startServer(settings);
  onTestFinished(server.close);
  const { body } = await request(`${server.url}/auth/session`, 'POST', undefined, { providerToken: 'local' });
  const ana = apiClient(server.url, body.token);
  const first = async (list: string) => (await ana.get(list)).items[0].id;

  const round = await ana.get(`/rounds/${await first('/rounds')}`);
  expect(round).toMatchObject({ status: 'locked', results: { players: [{ gross: 84 }, { gross: 87 }], games: [{}] } });
  expect((await ana.send('GET', `/media/${await first(`/rounds/${round.id}/media`)}`)).status).toBe(200);
  expect(await ana.get(`/trips/${await first('/trips')}`)).toMatchObject({
    name: 'Fife Week',
    items: [{ title: 'Lunch' }],
  });
  expect(await ana.get('/me/stats')).toMatchObject({ rounds: 1, bestScore: 84, par3Average: 3.8 });
  expect((await ana.patch(`/rounds/${round.id}`, { visibility: 'friends' })).visibility).toBe('friends');
  expect((await startRound(ana, ['Cara'])).players).toHaveLength(1);
}

describe.each(readdirSync(FIXTURES))('the data of release %s', (release) => {
  test.skipIf(clusterUrl)('opens from its data folder', async () => {
    const DATA_DIR = scratchFolder();
    await extract({ file: `${FIXTURES}/${release}/folder.tar.br`, cwd: DATA_DIR, brotli: true });
    await expectWhole({ DATA_DIR });
  });

  test('restores from its backup', async () => {
    const database = await emptyDatabase();
    onTestFinished(database.drop);
    const settings = { ...database.settings, DATA_DIR: scratchFolder() };
    await restore(readConfig(settings), `${FIXTURES}/${release}/backup.tar.gz`);
    await expectWhole(settings);
  });
});
