import { eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { activities } from '../activities/tables';
import { clusterUrl } from '../testing/database';
import { filesOn } from '../testing/media/albums';
import { photo, uploadForm } from '../testing/media/files';
import { roundBody, startRound } from '../testing/rounds';
import { DAYS, ST_ANDREWS } from '../testing/trips';
import { useServer } from '../testing/useServer';
import { rowsOf } from './database';

const server = useServer();
const outing = { startedAt: '2026-06-01T08:00:00Z', endedAt: '2026-06-01T09:00:00Z' };

const BODIES = {
  '/rounds': (ana, id) => roundBody(ana, [ana], { id }),
  '/trips': (_ana, id) => ({ id, name: 'Fife', startDate: DAYS[0], endDate: DAYS[2], ...ST_ANDREWS }),
  '/activities': (_ana, id) => ({ id, type: 'shooting', ...outing, shots: 25, hits: 20, discipline: 'Trap' }),
  '/media': async (ana, id) => uploadForm({ id, roundId: (await startRound(ana)).id }, await photo()),
};

test.each(Object.keys(BODIES))('POST %s, sent again after a delete, makes nothing', async (path) => {
  const [ana, id] = [await server.signUp('Ana'), randomUUID()];
  const body = await BODIES[path](ana, id);
  await ana.post(path, body);
  await ana.delete(`${path}/${id}`);
  expect(await ana.send('POST', path, body)).toMatchObject({ status: 409, body: { error: { code: 'deleted' } } });
  expect((await ana.send('GET', `${path}/${id}`)).status).toBe(404);
  expect(await filesOn(server)).toEqual([]);
});

test.runIf(clusterUrl)('a repeat that arrives during the delete makes nothing', async () => {
  const [ana, id] = [await server.signUp('Ana'), randomUUID()];
  const body = BODIES['/activities'](ana, id);
  await ana.post('/activities', body);
  const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  let repeat;
  await server.db.transaction(async (tx) => {
    await tx.delete(activities).where(eq(activities.id, id));
    repeat = ana.send('POST', '/activities', body);
    await vi.waitUntil(async () => (await rowsOf(server.db, waiting)).length > 0, { timeout: 30_000 });
  });
  expect((await repeat).body.error.code).toBe('deleted');
});
