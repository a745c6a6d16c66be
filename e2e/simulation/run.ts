/** npm run simulate -- [SEEDS] [FIRST SEED] */
import { startServer } from '../../server/src/testing/server';
import { gatherGroup, simulate } from './simulate';

const [count = 1000, first = 1] = process.argv.slice(2).map(Number);
const GROUPS_AT_ONCE = 4;
const server = await startServer();
const fates = { onCard: 0, superseded: 0, refused: 0 };
let next = first;
let failed = 0;

async function playSeeds() {
  const group = await gatherGroup(server);
  while (next < first + count) {
    const seed = next++;
    try {
      for (const [fate, taps] of Object.entries(await simulate(group, seed))) fates[fate] += taps;
    } catch (error) {
      failed++;
      console.error(`Seed ${seed} failed: ${error.message}`);
    }
    if (seed % 100 === 0) console.log(`Seed ${seed}`);
  }
}

await Promise.all(Array.from({ length: GROUPS_AT_ONCE }, playSeeds));
await server.close();
console.log(`Taps: ${fates.onCard} on the card, ${fates.superseded} superseded, ${fates.refused} reported as refused`);
console.log(`${count - failed} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
