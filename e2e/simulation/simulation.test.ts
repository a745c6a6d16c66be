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

const range = (count) => Array.from({ length: count }, (_, at) => at + 1);
/** `npm run simulate` plays 1,000 seeds. SEED=n plays that one alone. */
const SEEDS = process.env.SEED
  ? [Number(process.env.SEED)]
  : range(process.env.npm_lifecycle_event === 'simulate' ? 1000 : 20);

async function playSeeds(seeds, groupsAtOnce = 1) {
  const waiting = [...seeds];
  const fates = [];
  async function play() {
    const group = await gatherGroup(server);
    for (let seed = waiting.shift(); seed; seed = waiting.shift()) {
      try {
        fates.push(await simulate(group, seed));
      } catch (error) {
        waiting.length = 0;
        throw new Error(`Seed ${seed}: ${error.message}`, { cause: error });
      }
    }
  }
  await Promise.all(range(groupsAtOnce).map(play));
  return fates;
}

test(
  `on a bad network every card ends equal and no tap is lost, in ${SEEDS.length} rounds`,
  { timeout: 7_200_000 },
  async () => {
    const fates = await playSeeds(SEEDS, 4);
    if (process.env.SEED) return expect(fates).toHaveLength(1);
    for (const fate of ['onCard', 'superseded', 'refused'])
      expect(
        fates.some((counts) => counts[fate] > 0),
        fate,
      ).toBe(true);
  },
);

test('the simulation fails when a phone keeps whatever it heard last', async () => {
  broken.phoneMerge = true;
  await expect(playSeeds(range(100))).rejects.toThrow("card differs from the server's");
});

test('the simulation fails when the last write to arrive wins', async () => {
  broken.stamps = true;
  await expect(playSeeds(range(100))).rejects.toThrow(/latest write|card differs/);
});
