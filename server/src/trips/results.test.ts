import { seededRandom } from '@golf/core/trips/random';
import { expect, it } from 'vitest';
import { pencilFigures } from '../testing/pencil';
import { addCourse, PARS, score } from '../testing/rounds';
import { DAYS, startTrip, teeSheetOn } from '../testing/trips';
import { useServer } from '../testing/useServer';

const server = useServer();

it.each([1, 2, 3])('agrees with a pencil on the boards, the cup and the settlement (seed %i)', async (seed) => {
  const random = seededRandom(seed);
  const ana = await server.signUp('Ana');
  const trip = await startTrip(ana, [...'bcdefghijklmnop']);
  const players = Object.entries(trip.ids).map(([name, id], at) => ({
    id,
    name,
    team: at % 2,
    index: Math.floor(random() * 30),
  }));
  for (const { id, index } of players) await ana.patch(`${trip.path}/members/${id}`, { handicapIndex: index });
  const teams = [0, 1].map((side) => ({
    name: `Team ${side}`,
    memberIds: players.filter(({ team }) => team === side).map(({ id }) => id),
  }));
  await ana.put(`${trip.path}/cup`, { teams });

  const course = await addCourse(ana);
  const games = [
    { type: 'match', stake: 5, useNet: true },
    { type: 'skins', stake: 1, carryover: true },
  ];
  const played = [];
  for (const [day, proposed] of (await ana.post(`${trip.path}/pairings`, { rounds: 3, seed })).rounds.entries()) {
    const groups = proposed.map((ids) =>
      ids.map((id) => ({
        ...players.find((player) => player.id === id),
        card: PARS.map((par) => par - 1 + Math.floor(random() * 6)),
      })),
    );
    const rounds = await teeSheetOn(trip, course, { day: DAYS[day], games }).save(
      groups.map((group) => group.map(({ name }) => name)),
    );
    for (const [at, round] of rounds.entries()) {
      await score(
        ana,
        round,
        groups[at].map(({ card }) => card),
      );
      await ana.post(`/rounds/${round.id}/lock`, {});
    }
    played.push(...groups);
  }

  const expected = pencilFigures(played, 5);
  for (const metric of ['gross', 'net']) {
    const { items } = await ana.get(`${trip.path}/leaderboard?metric=${metric}`);
    const figures = Object.values(expected.players).map((player) => player[metric]);
    expect(items).toHaveLength(16);
    for (const { name, toPar, rank, holesPlayed } of items) {
      const ahead = figures.filter((figure) => figure < toPar).length;
      expect([toPar, rank, holesPlayed]).toEqual([expected.players[name][metric], ahead + 1, 54]);
    }
  }

  const { cup, settlement } = await ana.get(`${trip.path}/results`);
  expect(cup.teams.map(({ points }) => points)).toEqual(expected.cup);
  expect(settlement.payments.length).toBeLessThan(16);
  for (const { name } of players) {
    const paid = (side) =>
      settlement.payments.filter((payment) => payment[side].name === name).reduce((sum, { points }) => sum + points, 0);
    expect(paid('to') - paid('from')).toBe(expected.players[name].points);
  }
});
