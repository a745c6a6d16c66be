// Saves this release's data for later releases to open: `npx tsx server/src/testing/makeReleaseFixture.ts`
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { constants } from 'node:zlib';
import { create } from 'tar';
import { backUp } from '../backup/backup';
import { packageFile, version } from '../packageFiles';
import { apiClient, request } from './golfer';
import { photo, upload } from './media/files';
import { cardOverPar, playRound } from './rounds';
import { startServer } from './server';
import { addItem, startTrip } from './trips';

const DATA_DIR = mkdtempSync(join(tmpdir(), 'golf-fixture-'));
const server = await startServer({ DATA_DIR, DATABASE_URL: '' });
const { body } = await request(`${server.url}/auth/session`, 'POST', undefined, { providerToken: 'local' });
const ana = { ...apiClient(server.url, body.token), id: body.user.id };
await ana.patch('/me', { displayName: 'Ana', country: 'GB' });
const round = await playRound(ana, [ana, 'Ben'], [cardOverPar(12), cardOverPar(15)], {
  games: () => [{ type: 'skins' }],
});
await upload(ana, { roundId: round.id, hole: 7 }, await photo(64, 48));
await addItem(await startTrip(ana, ['Ben']));
await server.close();

const output = packageFile(`server/fixtures/${version}`);
rmSync(output, { recursive: true, force: true });
mkdirSync(output, { recursive: true });
await backUp(server.app.config, join(output, 'backup.tar.gz'));
// A cluster holds three near copies of its catalogue, which only a wide window finds.
const brotli = { params: { [constants.BROTLI_PARAM_LGWIN]: 24, [constants.BROTLI_PARAM_QUALITY]: 9 } };
await create({ file: join(output, 'folder.tar.br'), cwd: DATA_DIR, brotli, portable: true }, ['database', 'media']);
rmSync(DATA_DIR, { recursive: true });
