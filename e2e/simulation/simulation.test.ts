import { afterEach, expect, test, vi } from 'vitest';
import { useServer } from '../../server/src/testing/useServer';
import { gatherGroup, simulate } from './simulate';

const broken = vi.hoisted(() => ({ phoneMerge: false, stamps: false }));

vi.mock('@golf/core/sync/cells', async (original) => {
  const cells = await original();
  const lastHeardWins = (scores, others) => [...cells.byCell([...scores, ...others]).values()];
  return { ...cells, mergeScores: (...lists) => (broken.phoneMerge ? lastHeardWins : cells.mergeScores)(...lists) };
});

vi.mock('@golf/core/sync/stamps', async (original) => {
  const stamps = await original();
  return { ...stamps, isLater: (stamp, other) => (broken.stamps ? Boolean(stamp) : stamps.isLater(stamp, other)) };
});

const server = useServer();
afterEach(() => void Object.assign(broken, { phoneMerge: false, stamps: false }));

async function playSeeds(count) {
  const group = await gatherGroup(server);
  const fates = [];
  for (let seed = 1; seed <= count; seed++) fates.push(await simulate(group, seed));
  return fates;
}

test('on a bad network every card ends equal, and no tap is lost', async () => {
  const fates = await playSeeds(20);
  for (const fate of ['onCard', 'superseded', 'refused'])
    expect(
      fates.some((counts) => counts[fate] > 0),
      fate,
    ).toBe(true);
});

test('the simulation fails when a phone keeps whatever it heard last', async () => {
  broken.phoneMerge = true;
  await expect(playSeeds(100)).rejects.toThrow("card differs from the server's");
});

test('the simulation fails when the last write to arrive wins', async () => {
  broken.stamps = true;
  await expect(playSeeds(100)).rejects.toThrow(/latest write|card differs/);
});
