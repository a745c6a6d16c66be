import { wolfTurn } from '@golf/core/games/wolf';
import { mayWriteFor } from '@golf/core/rounds/roles';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { askForLock, writeScore, writeWolfChoice } from '../../app/src/services/rounds/cardWrites';
import { roundToCreate } from '../../app/src/services/rounds/localSetup';
import { befriend } from '../../server/src/testing/golfer';
import { addCourse } from '../../server/src/testing/rounds';
import type { TestServer } from '../../server/src/testing/server';
import { stateOf } from './phone';
import { judge, type Tap } from './verdict';
import { createWorld, type Dice, type Phone } from './world';

const STEPS = 400;
/** Few, so that phones often write the same cell. */
const HOLES = 3;

function diceFrom(seed: number): Dice {
  const rolls = fc.sample(fc.noBias(fc.nat(999_999)), { seed, numRuns: 10_000 });
  let next = 0;
  const below = (limit: number) => rolls[next++ % rolls.length] % limit;
  return {
    below,
    chance: (probability) => below(1000) < probability * 1000,
    pick: (items) => items[below(items.length)],
  };
}

/** Ten friends and a course, for any number of simulated rounds, one after another. */
export async function gatherGroup(server: TestServer) {
  const golfers = await Promise.all(Array.from({ length: 10 }, (_, at) => server.signUp(`Golfer ${at + 1}`)));
  await befriend(golfers[0], ...golfers.slice(1));
  const course = await golfers[0].get(`/courses/${(await addCourse(golfers[0])).courseId}`);
  return { server, golfers, course, host: await golfers[0].get('/me') };
}

/** Plays one round on two to ten phones over a bad network, and throws unless it ends as it must. */
export async function simulate(
  { server, golfers, course, host }: Awaited<ReturnType<typeof gatherGroup>>,
  seed: number,
) {
  const dice = diceFrom(seed);
  const group = golfers.slice(0, 2 + dice.below(9));
  const world = await createWorld(group, dice);
  const [hostPhone] = world.phones;
  const roundId = randomUUID();
  const roundOn = (phone: Phone) => stateOf(phone.engine).rounds[roundId];
  const taps: Tap[] = [];

  const players = group.map(({ id, name }, at) => ({
    id: randomUUID(),
    seat: at + 1,
    userId: id,
    guestName: name,
    handicapIndex: null,
  }));
  const wolfOrder = players.slice(0, 4).map(({ id }) => id);
  const sideGames =
    wolfOrder.length < 4 ? [] : [{ id: randomUUID(), type: 'wolf' as const, stake: 1, config: { wolfOrder } }];
  const setup = {
    date: '2026-06-01',
    holes: 'all' as const,
    teeSetId: course.teeSets[0].id,
    tees: course.teeSets,
    players,
    sideGames,
  };
  hostPhone.engine.enqueue(roundToCreate(roundId, host, course, setup), 'The round');

  function tap(phone: Phone) {
    const round = roundOn(phone);
    if (!round || round.status === 'locked') return;
    const hole = 1 + dice.below(HOLES);
    const seats = round.players.filter((seat) => mayWriteFor(round, seat, phone.golfer.id));
    const turn = sideGames[0] && wolfTurn(round, sideGames[0], hole);
    const lastEntry = () => stateOf(phone.engine).entries.at(-1);

    if (turn && seats.some(({ id }) => id === turn.wolfId) && dice.chance(0.2)) {
      const partnerId = dice.pick([...turn.partnerIds, null]);
      writeWolfChoice(phone.engine, round, { sideGameId: sideGames[0].id, hole, wolfPlayerId: turn.wolfId, partnerId });
      taps.push({ phone, entryId: lastEntry().id, writeId: lastEntry().write.choice.id });
      return;
    }
    const place = { roundPlayerId: dice.pick(seats).id, hole };
    const shown = () =>
      roundOn(phone).scores.find((cell) => cell.hole === hole && cell.roundPlayerId === place.roundPlayerId);
    const strokes = 1 + dice.below(15);
    const value = dice.pick([
      { strokes },
      { strokes },
      { strokes, putts: 2 },
      { putts: dice.below(4) },
      { pickedUp: true },
      { strokes: null },
    ]);
    const replaced = 'strokes' in value || 'pickedUp' in value ? shown()?.strokesStamp?.split('/')[1] : undefined;
    writeScore(phone.engine, round, place, value);
    assert.deepEqual(shown(), { ...shown(), ...value }, 'A tap did not show at once');
    taps.push({ phone, entryId: lastEntry().id, writeId: lastEntry().write.cell.id, replaced });
  }

  try {
    const locksFrom = dice.chance(0.7) ? STEPS * 0.6 : Infinity;
    for (let step = 0; step < STEPS; step++) {
      const phone = dice.chance(0.3) ? hostPhone : dice.pick(world.phones);
      if (dice.chance(0.2)) tap(phone);
      await world.settle();
      if (dice.chance(phone.signal ? 0.01 : 0.1)) world.setSignal(phone, !phone.signal);
      if (dice.chance(0.01)) await phone.restart();
      if (step >= locksFrom && roundOn(hostPhone).status !== 'locked' && dice.chance(0.1))
        askForLock(hostPhone.engine, roundOn(hostPhone));
      await world.step();
    }
    await world.heal();
    return await judge(server, roundId, world.phones, taps);
  } finally {
    world.phones.forEach(({ engine }) => engine.stop());
    world.close();
    await golfers[0].send('POST', `/rounds/${roundId}/lock`, { incomplete: true });
  }
}
