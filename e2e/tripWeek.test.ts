import type { Page } from '@playwright/test';
import { pencilFigures } from '../server/src/testing/pencil';
import { DAYS, startTrip, teeSheetOn } from '../server/src/testing/trips';
import { addCourse, expect, expectAccessible, PARS, screenshot, test } from './support';
import { scorecard } from './support/scorecard';
import { button } from './support/trip';

const INDEXES = {
  Ana: 4,
  Ben: 7,
  Cara: 9,
  Dev: 12,
  Eli: 13,
  Fay: 15,
  Gus: 16,
  Hal: 18,
  Ivy: 20,
  Jon: 22,
  Kim: 25,
  Lou: 28,
};
const TEAMS = ['Home', 'Away'];
const PLAYERS = Object.entries(INDEXES).map(([name, index], at) => ({ name, index, team: at % 2 }));
const MATCH_STAKE = 5;
const GAMES = [
  { type: 'match', stake: MATCH_STAKE, useNet: true },
  { type: 'skins', stake: 1, carryover: true },
];

/** A card near the player's handicap, with a birdie or two and now and then more than a net double bogey. */
function cardFor(index: number, day: number) {
  const swings = [0, 1, -1, 0, 0, 1, 0, -1, 3, 0, 1];
  return PARS.map((par, hole) => par + Math.floor(index / 12) + swings[(hole * (day + 2) + index * 3) % swings.length]);
}

const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });
const signed = (figure: number, zero: string) => (figure === 0 ? zero : figure > 0 ? `+${figure}` : `−${-figure}`);
const halves = (points: number) => `${points}`.replace(/^0\.5|\.5/, '½');

/** Every line of the overall board, as a screen reader says it, against the pencil's figures. */
async function expectBoard(page: Page, metric: 'Gross' | 'Net', players, holes: number) {
  await page.getByRole('radio', { name: metric }).click();
  const figures = PLAYERS.map(({ name }) => players[name][metric.toLowerCase()]);
  const lines = PLAYERS.map(({ name }, at) => {
    const tied = figures.filter((figure) => figure === figures[at]).length > 1;
    const rank = 1 + figures.filter((figure) => figure < figures[at]).length;
    return `${tied ? 'T' : ''}${rank}, ${name}, ${signed(figures[at], 'E')}, ${holes * 4 + figures[at]} strokes, ${holes} holes`;
  });
  const board = page.getByRole('list', { name: `Overall, ${metric.toLowerCase()}` }).getByRole('button');
  const shown = () => board.evaluateAll((rows) => rows.map((row) => row.getAttribute('aria-label')).sort());
  await expect.poll(shown).toEqual(lines.sort());
}

async function startGroup(page: Page, tripId: string, partners: string[]) {
  await page.goto(`/trip/${tripId}`);
  const teeTime = page.getByRole('region', { name: 'Your next tee time' });
  for (const name of partners) await expect(teeTime).toContainText(name);
  await teeTime.getByRole('button', { name: 'Start my group' }).click();
  await button(page, 'Start now').click();
}

test('twelve players, three days, three groups at once, the cup and the settlement', async ({ golfer, server }) => {
  test.setTimeout(360_000);
  const accounts = await Promise.all(PLAYERS.map(({ name }) => server.signUp(name)));
  const organiser = await golfer(accounts[0]);
  const { page } = organiser;
  for (const account of accounts) await account.patch('/me', { startingIndex: INDEXES[account.name] });
  const trip = await startTrip(organiser, accounts.slice(1));
  const teams = TEAMS.map((name, side) => ({
    name,
    memberIds: PLAYERS.filter(({ team }) => team === side).map((player) => trip.ids[player.name]),
  }));
  await organiser.put(`${trip.path}/cup`, { teams });
  const course = await addCourse(organiser);
  for (const day of DAYS) await teeSheetOn(trip, course, { day, games: GAMES }).save([]);

  await test.step('the organiser draws every round in one tap', async () => {
    await page.goto(`/trip/${trip.id}/foursomes`);
    await button(page, 'Mix all 3 rounds').click();
    await button(page, 'Save groups').click();
    await expect(button(page, 'Done')).toBeVisible();
    await page.goto(`/trip/${trip.id}?tab=rounds`);
    await tab(page, 'Cup').click();
    await expect(page.getByRole('region', { name: 'Cup score' })).toContainText('5 of 9 points wins the cup');
    await tab(page, 'Leaderboard').click();
  });

  const played = [];
  let member: Page;
  for (const [day, sheet] of (await organiser.get(trip.path)).teeSheets.entries()) {
    const groups = sheet.groups.map(({ memberIds }) =>
      memberIds
        .map((id) => PLAYERS.find(({ name }) => trip.ids[name] === id))
        .map((player) => ({ ...player, card: cardFor(player.index, day) })),
    );
    expect(groups.map((group) => group.map(({ team }) => team).join(''))).toEqual(['0011', '0011', '0011']);
    played.push(...groups);

    await test.step(`day ${day + 1}: a member of each group keeps its card, and the organiser watches`, async () => {
      const scorers = await Promise.all(
        groups.map((group) => golfer(accounts.find(({ name }) => name === group[3].name))),
      );
      await Promise.all(
        groups.map(async (group, at) => {
          await startGroup(
            scorers[at].page,
            trip.id,
            group.slice(0, 3).map(({ name }) => name),
          );
          const card = scorecard(scorers[at].page);
          await card.cell(group[0].name, 1).click();
          await card.enter(...PARS.flatMap((_, hole) => group.map((player) => player.card[hole])));
        }),
      );
      await expectBoard(page, 'Gross', pencilFigures(played, MATCH_STAKE).players, 18 * (day + 1));

      for (const scorer of scorers) {
        await scorecard(scorer.page).openLockDialog();
        await scorecard(scorer.page).confirmLock();
      }
      const statuses = async () => (await organiser.get(trip.path)).teeSheets[day].groups.map(({ status }) => status);
      await expect.poll(statuses).toEqual(['locked', 'locked', 'locked']);
      member = scorers[0].page;
      if (day < 2) await Promise.all(scorers.map(({ context }) => context.close()));
    });
  }

  const { cup, players } = pencilFigures(played, MATCH_STAKE);
  await member.goto(`/trip/${trip.id}?tab=rounds`);
  for (const [role, viewer] of Object.entries({ organiser: page, member })) {
    await test.step(`the ${role} sees the final figures`, async () => {
      await expectBoard(viewer, 'Gross', players, 54);
      await expectBoard(viewer, 'Net', players, 54);
      await expectAccessible(viewer);
      await screenshot(viewer, `week-board-${role}`);

      await tab(viewer, 'Cup').click();
      const verdict = cup[0] === cup[1] ? 'The cup is tied' : `${TEAMS[Number(cup[1] > cup[0])]} win the cup`;
      await expect(viewer.getByRole('region', { name: 'Cup score' })).toHaveText(
        `Home${halves(cup[0])}Away${halves(cup[1])}${verdict}`,
      );
      await screenshot(viewer, `week-cup-${role}`);

      await tab(viewer, 'Settlement').click();
      await expect(viewer.getByText('Final: every round is locked.')).toBeVisible();
      const listed = (name: string) => viewer.getByRole('list', { name }).getByRole('listitem').allTextContents();
      const balances = PLAYERS.map(({ name }) => `${name}${signed(players[name].points, '0')}`);
      expect((await listed('Balances')).sort()).toEqual(balances);

      const payments = await listed('Payments');
      const left = Object.fromEntries(PLAYERS.map(({ name }) => [name, players[name].points]));
      for (const [, from, to, points] of payments.map((line) => /^(\D+) pays (\D+)(\d+) point/.exec(line))) {
        left[from] += Number(points);
        left[to] -= Number(points);
      }
      expect(Object.values(left)).toEqual(PLAYERS.map(() => 0));
      expect(payments.length).toBeLessThan(12);
      await screenshot(viewer, `week-settlement-${role}`);
    });
  }
});
