import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test, vi } from 'vitest';
import { scratchFolder, serveCommand, startCommand } from '../testing/command';
import { clusterUrl } from '../testing/database';
import { apiClient, signUp } from '../testing/golfer';
import { cell, startRound } from '../testing/rounds';

const KILLS = 20;

describe.skipIf(clusterUrl)('the embedded database', () => {
  test(
    `keeps every confirmed batch, and no half of one, over ${KILLS} kills mid-write`,
    { timeout: 900_000 },
    async () => {
      const DATA_DIR = scratchFolder();
      let server = await serveCommand({ DATA_DIR });
      const { token } = await signUp(server.url, 'Ana');

      for (let kill = 0; kill < KILLS; kill++) {
        const ana = apiClient(server.url, token);
        const round = await startRound(ana, ['Ben', 'Cara', 'Dev', 'Eli']);
        const confirmed: number[] = [];
        const { stop } = server;
        const holes = Array.from({ length: 18 }, (_, at) => at + 1);
        const lanes = [0, 1, 2].map(async (lane) => {
          for (const hole of holes.filter((hole) => hole % 3 === lane)) {
            await ana.put(`/rounds/${round.id}/scores`, { cells: round.players.map(({ id }) => cell(id, hole, 4)) });
            if (confirmed.push(hole) === 1 + (kill % 12)) setTimeout(() => stop('SIGKILL'), kill % 4);
          }
        });
        await Promise.allSettled([...lanes, server.ended]);

        server = await serveCommand({ DATA_DIR });
        const { scores } = await apiClient(server.url, token).get(`/rounds/${round.id}`);
        for (const hole of holes) {
          const kept = scores.filter((score) => score.hole === hole).length;
          expect(confirmed.includes(hole) ? [4] : [0, 4]).toContain(kept);
        }
      }
    },
  );

  test('opens after a kill while it was first being made', async () => {
    const DATA_DIR = scratchFolder();
    const first = startCommand([], { DATA_DIR });
    const begun = () => ['database.new', 'database'].some((name) => existsSync(join(DATA_DIR, name, 'base')));
    await vi.waitUntil(begun, { timeout: 60_000, interval: 2 });
    await first.stop('SIGKILL');
    const ana = await signUp((await serveCommand({ DATA_DIR })).url, 'Ana');
    expect((await ana.get('/me')).displayName).toBe('Ana');
  });

  test.skipIf(spawnSync('strace', ['true']).status !== 0)('syncs its log to the disk for each commit', async () => {
    const DATA_DIR = scratchFolder();
    const server = await serveCommand({ DATA_DIR });
    const ana = await signUp(server.url, 'Ana');
    const trace = join(DATA_DIR, 'trace');
    const strace = spawn('strace', ['-y', '-e', 'trace=fsync', '-o', trace, '-p', String(server.child.pid)]);
    await once(strace.stderr, 'data');
    for (let commit = 0; commit < 10; commit++) await ana.patch('/me', { displayName: `Ana ${commit}` });
    strace.kill();
    await once(strace, 'exit');
    expect(readFileSync(trace, 'utf8').match(/pg_wal/g)?.length).toBeGreaterThanOrEqual(10);
  });
});
