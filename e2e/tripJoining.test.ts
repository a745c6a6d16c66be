import { namesIn, startTrip, teeSheetOn } from '../server/src/testing/trips';
import { addCourse, expect, expectAccessible, score, screenshot, test } from './support';
import { scorecard } from './support/scorecard';

/** Never later than today on the trip, whose zone is London's. */
const today = () => new Date().toISOString().slice(0, 10);

test('a pasted roster is previewed, and a line that cannot be read stays to be put right', async ({ golfer }) => {
  const ana = await golfer('Ana');
  const { page } = ana;
  const trip = await startTrip(ana);
  await page.goto(`/trip/${trip.id}/roster`);
  const roster = page.getByRole('textbox', { name: 'Roster' });
  await roster.fill(
    'Coming to Fife:\n1. Ana 9\n2. Ben Cole, 12,4\n3. Cara Featherstonehaugh-Cholmondeley +1.2\n4. Dev 72\n5. Eli',
  );

  await expect(page.getByRole('checkbox', { name: 'Ana', exact: true })).not.toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Ben Cole' })).toContainText('Index 12.4');
  await expect(page.getByText(/Dev 72.*Must be from \+10.0 to 54.0/s)).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'roster');
  await page.getByRole('checkbox', { name: 'Eli' }).click();
  await page.getByRole('button', { name: 'Add 2 players' }).click();

  await expect(roster).toHaveValue('4. Dev 72');
  await roster.fill('Dev 7.2');
  await page.getByRole('button', { name: 'Add 1 player' }).click();
  await expect(page.getByRole('tab', { name: 'Group' })).toHaveAttribute('aria-selected', 'true');
  expect((await ana.get(trip.path)).members.map(({ handicapIndex }) => handicapIndex)).toEqual([null, 12.4, -1.2, 7.2]);
});

test("a guest claims their place and scores by the link, until it's revoked", async ({ golfer }) => {
  const [ana, ben, cara] = await Promise.all(['Ana', 'Ben', 'Cara'].map((name) => golfer(name)));
  const trip = await startTrip(ana, ['Benny', 'Dev', 'Eli Featherstonehaugh-Cholmondeley III']);
  const [round] = await teeSheetOn(trip, await addCourse(ana)).save([['Ana', 'Benny']]);
  await score(ana, round, [[5], [3]]);

  await ben.page.goto(`/join/${trip.joinToken}`);
  await ben.page.getByRole('radio', { name: 'Benny' }).click();
  await expectAccessible(ben.page);
  await screenshot(ben.page, 'join');
  await ben.page.getByRole('button', { name: 'Join as Benny' }).click();
  await ben.page
    .getByRole('region', { name: 'Your next tee time' })
    .getByRole('button', { name: 'Enter scores' })
    .click();
  await expect(scorecard(ben.page).cell('Ben', 1)).toHaveText('3');

  await ana.delete(`${trip.path}/join-link`);
  await cara.page.goto(`/join/${trip.joinToken}`);
  await expect(cara.page.getByText('This link no longer works')).toBeVisible();
});

test('08:10 in Scotland is 08:10 on a phone in New York', async ({ golfer }) => {
  const ana = await golfer('Ana', { timezoneId: 'America/New_York' });
  const trip = await startTrip(ana);
  await teeSheetOn(trip, await addCourse(ana)).save([['Ana']]);
  await ana.page.goto(`/trip/${trip.id}`);
  await expect(ana.page.getByRole('region', { name: 'Your next tee time' })).toContainText('08:10');
  await expect(ana.page.getByText('03:10')).toHaveCount(0);
});

test('two members start their group with no signal while it is regrouped, and no score is lost', async ({
  golfer,
  server,
}) => {
  const ana = await server.signUp('Ana');
  const phones = await Promise.all(['Ben', 'Cara'].map((name) => golfer(name)));
  const trip = await startTrip(ana, [...phones, 'Dev'], { startDate: today(), endDate: today() });
  const sheet = teeSheetOn(trip, await addCourse(ana), { day: today(), firstTime: '23:00' });
  const [round, other] = await sheet.save([
    ['Ben', 'Cara'],
    ['Ana', 'Dev'],
  ]);

  for (const [at, { page, context, name }] of phones.entries()) {
    await page.goto(`/trip/${trip.id}`);
    await page.waitForFunction((id) => Object.keys(localStorage).some((key) => key.includes(id)), round.id);
    const start = page
      .getByRole('region', { name: 'Your next tee time' })
      .getByRole('button', { name: 'Start my group' });
    await start.waitFor();
    await context.setOffline(true);
    await start.click();
    await scorecard(page).cell(name, 1).click();
    await scorecard(page).enter(5 + at);
  }
  await sheet.save([
    ['Ben', 'Dev'],
    ['Ana', 'Cara'],
  ]);
  for (const { context } of phones) await context.setOffline(false);

  for (const { page } of phones) {
    await expect(scorecard(page).cell('Ben', 1)).toHaveText('5');
    await expect(scorecard(page).cell('Cara', 1)).toHaveText('6');
  }
  expect(namesIn((await ana.get(`/rounds/${other.id}`)).players)).toEqual(['Ana', 'Dev']);
});
