import {
  addCourse,
  befriend,
  cardOverPar,
  expect,
  expectAccessible,
  playRound,
  score,
  screenshot,
  startRound,
  test,
} from './support';
import { scorecard } from './support/scorecard';

const LONG_NAME = 'Maximilian Featherstonehaugh-Cholmondely';

test('acceptance check 1: a new account opens on the empty state, with no rounds', async ({ golfer }) => {
  const { page } = await golfer('Ana');
  await page.goto('/');
  await expect(page.getByText('No rounds yet — start your first')).toBeVisible();
  await expect(page.getByRole('button', { name: /holes/ })).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'New round' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'New trip' })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'home-empty');
});

test('Home shows the round in progress and recent recaps, and the centre button follows the card', async ({
  golfer,
}) => {
  const ana = await golfer('Ana');
  const { page } = ana;
  const course = await addCourse(
    ana,
    {},
    { name: 'The Honourable Company of Harbourside Golfers, Championship Links' },
  );
  await playRound(ana, [ana, 'Ben', LONG_NAME], [12, 9, 20].map(cardOverPar), course);
  await playRound(ana, [ana, 'Ben', 'Cara', 'Dev'], [10, 15, 17, 24].map(cardOverPar), { date: '2026-06-08' });
  await page.goto('/');
  await expect(page.getByRole('button', { name: /Ana 84, Ben 81 leader, Maximilian/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start round' })).toBeVisible();

  const round = await startRound(ana, [ana, 'Ben'], { date: '2026-06-15' });
  await score(ana, round, [
    [3, 4, 3],
    [5, 5, 3],
  ]);
  await expect(page.getByRole('button', { name: /In progress.*3 of 18 holes.*Ana −1.*Ben \+2/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Enter scores' })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'home');

  await score(ana, round, [cardOverPar(1), cardOverPar(2)]);
  await page.getByRole('button', { name: 'Lock round' }).click();
  await expect(page).toHaveURL(new RegExp(`/round/${round.id}`));
});

test('Home catches up with scores that were entered in front of it, with no signal', async ({ golfer }) => {
  const ana = await golfer('Ana');
  const { page } = ana;
  await startRound(ana, [ana, 'Ben']);
  await page.goto('/');
  await page.getByRole('button', { name: 'Enter scores' }).click();
  const card = scorecard(page);
  await page.context().setOffline(true);
  await card.enter(3, 6);
  await expect(card.status('Offline · 2 waiting')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /In progress.*1 of 18 holes.*Ana −1.*Ben \+2/ })).toBeVisible();
});

test('the round list draws ahead and loads page after page, though the browser is never idle', async ({ golfer }) => {
  const ana = await golfer('Ana');
  await playRound(ana, [ana, 'The oldest'], [[4], [5]], { date: '2025-01-01' });
  const course = await addCourse(ana);
  await Promise.all(
    Array.from({ length: 55 }, (_, over) => playRound(ana, [ana, 'Ben'], [over % 30, 14].map(cardOverPar), course)),
  );
  await ana.page.addInitScript(() => (window.requestIdleCallback = () => 1));
  await ana.page.goto('/');
  await ana.page.getByRole('button', { name: 'All rounds' }).click();
  await expect(ana.page).toHaveURL('/round');
  const last = ana.page.getByRole('button', { name: /18 holes/ }).last();
  await expect.poll(async () => (await last.boundingBox()).y).toBeGreaterThan(2 * ana.page.viewportSize().height);
  await expectAccessible(ana.page);
  await screenshot(ana.page, 'rounds');

  await ana.page.mouse.move(195, 400);
  await expect(async () => {
    await ana.page.mouse.wheel(0, 2000);
    await expect(ana.page.getByText('The oldest')).toBeVisible({ timeout: 200 });
  }).toPass();
});

test("addresses, the back arrow and the browser's back button agree", async ({ golfer }) => {
  const { page } = await golfer('Ana');
  await page.goto('/settings/privacy');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();

  await page.getByRole('tab', { name: 'Courses' }).click();
  await expect(page).toHaveURL('/course');
  await page.goBack();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /Privacy/ }).click();
  await expect(page).toHaveURL('/settings/privacy');
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await page.goForward();
  await expect(page.getByRole('heading', { name: 'Privacy' })).toBeVisible();

  await page.goto('/no/such/place');
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
});

test('the app reopens on the card that was open, and on Home once that was left', async ({ golfer }) => {
  const ana = await golfer('Ana');
  const round = await startRound(ana);
  await ana.page.goto('/');
  await ana.page.getByRole('button', { name: 'Enter scores' }).click();
  await expect(ana.page).toHaveURL(`/round/${round.id}`);
  await ana.page.close();

  const reopened = await ana.context.newPage();
  await reopened.goto('/');
  await expect(reopened).toHaveURL(`/round/${round.id}`);
  await reopened.getByRole('button', { name: 'Back' }).click();
  await expect(reopened).toHaveURL('/');
  await reopened.close();

  const again = await ana.context.newPage();
  await again.goto('/');
  await expect(again.getByRole('heading', { name: 'Home' })).toBeVisible();
});

test("a friend's lock is announced, and a tap on it opens the recap", async ({ golfer, server }) => {
  const [ana, ben] = [await golfer('Ana'), await server.signUp('Ben')];
  await befriend(ana, ben);
  const round = await startRound(ben, [ben, ana]);
  await score(ben, round, [[4], [4]]);
  const connected = ana.page.waitForEvent('websocket').then((socket) => socket.waitForEvent('framereceived'));
  await ana.page.goto('/');
  await connected;
  await expect(ana.page.getByRole('button', { name: 'Enter scores' })).toBeVisible();

  await ben.post(`/rounds/${round.id}/lock`, { incomplete: true });
  await ana.page.getByText('Your recap is ready').click();
  await expect(ana.page).toHaveURL(`/round/${round.id}/recap`);
});

test('a wide browser shows the app in a centred frame', async ({ golfer }) => {
  const { page } = await golfer('Ana', { viewport: { width: 1280, height: 800 } });
  await page.goto('/');
  await expect(page.getByText('No rounds yet')).toBeVisible();
  expect(await page.getByRole('main').boundingBox()).toMatchObject({ x: 425, width: 430 });
  await screenshot(page, 'wide');
});
