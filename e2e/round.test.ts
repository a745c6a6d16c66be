import cases from '../core/src/testing/outsideCases.json' with { type: 'json' };
import {
  addCourse,
  befriend,
  cardOverPar,
  expect,
  expectAccessible,
  PARS,
  playRound,
  screenshot,
  STROKE_INDEX,
  test,
} from './support';
import { roundForm } from './support/newRound';
import { scorecard } from './support/scorecard';

const LONG_NAME = 'Maximilian Featherstonehaugh-Cholmondely';
const NINE_GUESTS = ['Ben', 'Cara', 'Dev', 'Eli', 'Fay', 'Gus', 'Hal', 'Ivy', LONG_NAME];
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

async function openForm(golfer) {
  const { courseId } = await addCourse(golfer);
  await golfer.page.goto(`/round/new?courseId=${courseId}`);
  return roundForm(golfer.page);
}

test('acceptance check 2: with ten players the add button is disabled, and says why', async ({ golfer }) => {
  const ana = await golfer('Ana');
  const form = await openForm(ana);
  await form.addGuests(...NINE_GUESTS);
  await expect(form.button('Add guest')).toBeDisabled();
  await expect(ana.page.getByText('A round holds at most 10 players.')).toBeVisible();
  await screenshot(ana.page, 'ten-players');
  await form.button('Remove Ben').click();
  await expect(form.button('Add guest')).toBeEnabled();
});

test('acceptance check 3: a tied skin carries, and the first player holds two', async ({ golfer }) => {
  const ana = await golfer('Ana');
  const form = await openForm(ana);
  await form.addGuests('Ben', 'Cara');
  await form.button('Add Skins').click();
  await expect(ana.page.getByRole('checkbox', { name: 'Carryover' })).toBeChecked();
  await form.start();
  await scorecard(ana.page).enter(4, 4, 5, 3, 4, 4);
  await ana.page.getByRole('button', { name: /Skins.*Ana 2/ }).click();
  await expect(ana.page.getByText('Ana and Ben tie with 4: 1 skin carried')).toBeVisible();
  await expect(ana.page.getByText("Ana's 3 beats 4 for 2 skins")).toBeVisible();
  await expectAccessible(ana.page);
  await screenshot(ana.page, 'game-skins');
});

test("acceptance check 7: a new account's round is private until its recap says otherwise", async ({ golfer }) => {
  const [ana, ben] = [await golfer('Ana'), await golfer('Ben')];
  await befriend(ana, ben);
  const roundId = await (await openForm(ana)).start();
  const card = scorecard(ana.page);
  await card.enter(4);
  await card.openLockDialog();
  await card.confirmLock();
  await expect(ana.page.getByRole('radio', { name: 'Private' })).toBeChecked();
  await expect(ana.page.getByText('The round was locked incomplete.')).toBeVisible();
  await expect(ana.page.getByText('Provisional')).toBeHidden();
  await ben.page.goto(`/round/${roundId}/recap`);
  await expect(ben.page.getByText('Not found')).toBeVisible();

  await ana.page.getByRole('radio', { name: 'Friends' }).click();
  await expect.poll(async () => (await ben.send('GET', `/rounds/${roundId}`)).status).toBe(200);
  await ben.page.reload();
  await expect(ben.page.getByRole('group', { name: /Ana, gross 4/ })).toBeVisible();
  await expect(ben.page.getByRole('radio')).toHaveCount(0);
});

test('acceptance check 8: a lone wolf who wins has +3, and each opponent −1', async ({ golfer }) => {
  const ana = await golfer('Ana');
  const form = await openForm(ana);
  await form.addGuests('Ben', 'Cara');
  await form.button('Add Wolf').click();
  await form.button('Start round').click();
  await expect(ana.page.getByRole('alert')).toContainText('Wolf needs 4 players');
  await form.addGuests('Dev');
  await form.start();
  await form.button('Lone wolf').click();
  await scorecard(ana.page).enter(3, 4, 4, 5);
  await expect(shown(ana.page, 'Ana +3, Ben −1, Cara −1, Dev −1')).toBeVisible();
});

test('a recorded round is played from adding its course to the recap, on two phones', async ({ golfer }) => {
  test.slow();
  const [{ input, expected }] = cases.find(({ id }) => id === 'real-round-18').rows;
  const [ana, ben] = [await golfer('Ana'), await golfer('Ben')];
  await befriend(ana, ben);
  const form = roundForm(ana.page);
  await ana.page.goto('/');
  await form.button('New round').click();
  await expect(form.index('Ana')).toBeVisible();
  await screenshot(ana.page, 'new-blank');
  await form.button('Course: Choose a course').click();
  await expectAccessible(ana.page);
  await form.button('Add a course').click();
  await form.field('Course name').fill('Tapiola Golf');
  await form.field('Tee name').fill('Yellow');
  for (const [at, par] of input.pars.entries()) {
    await ana.page.getByRole('radio', { name: `Hole ${at + 1} par ${par}`, exact: true }).click();
  }
  await form.field('Course rating').fill(String(input.rating));
  await form.field('Slope').fill(String(input.slope));
  await form.field('Stroke indexes').fill(input.strokeIndex.join(' '));
  await form.button('Save course').click();
  await form.index('Ana').fill('15,7');
  await form.button('Add Ben').click();
  await form.button('Add Skins').click();
  await expect(ana.page.getByText(`Plays off ${expected.courseHandicap}`)).toBeVisible();
  await expectAccessible(ana.page);
  await form.start();

  await ben.page.goto('/');
  await ben.page.getByRole('button', { name: 'Enter scores' }).click();
  const [anas, bens] = [scorecard(ana.page), scorecard(ben.page)];
  for (const [at, strokes] of input.scores.entries()) {
    await anas.cell('Ana', at + 1).click();
    await anas.enter(strokes);
    await expect(bens.cell('Ana', at + 1)).toHaveAccessibleName(new RegExp(`, ${strokes}\\b`));
    await bens.enter(5);
  }
  await expect(anas.total('Ben', 90)).toBeVisible();
  await anas.openLockDialog();
  await anas.confirmLock();

  const { gross, net, courseHandicap } = expected;
  for (const { page } of [ana, ben]) {
    const name = `1. Ana, gross ${gross}, +14, net ${net}, Played off ${courseHandicap}`;
    await expect(page.getByRole('group', { name })).toBeVisible();
    await expect(page.getByText('Birdie by Ana: 4 on hole 1, a par 5')).toBeVisible();
    await expect(page.getByText('Ben pays Ana')).toBeVisible();
  }
  await expect(ana.page.getByText('Differential 14.2')).toBeVisible();
  await expectAccessible(ana.page);
  await screenshot(ana.page, 'recap');
  await form.button('Full scorecard').click();
  await expect(anas.total('Ana', gross)).toBeVisible();
});

test('ten players play all five games through eighteen holes', async ({ golfer }) => {
  test.setTimeout(300_000);
  const ana = await golfer('Ana');
  const { page } = ana;
  const form = await openForm(ana);
  await form.addGuests(...NINE_GUESTS);
  for (const [at, name] of ['Ana', 'Ben', 'Cara', 'Dev'].entries())
    await form.index(name).fill(['+1', '4', '11', '20'][at]);
  await form.button('Add Skins').click();
  await form.button('Add Nassau').click();
  await page.getByRole('checkbox', { name: 'Presses' }).click();
  await page.getByRole('checkbox', { name: 'Net' }).click();
  await expect(page.getByText('Dev gets 21 strokes, 1 a hole, and another on 2, 4 and 13')).toBeVisible();
  await form.field('Stake in points').fill('2');
  await expectAccessible(page);
  await screenshot(page, 'new-nassau');
  await form.button('Add Match play').click();
  for (const name of ['Ben', 'Cara']) await page.getByRole('checkbox', { name }).click();
  await form.button('Add Best ball').click();
  await form.button('Shuffle').click();
  await form.button('Add Wolf').click();
  await expect(form.game('Match play')).toContainText('Ana v Dev');
  await form.button('Shuffle').scrollIntoViewIfNeeded();
  await screenshot(page, 'new-wolf');
  const roundId = await form.start();

  const card = scorecard(page);
  for (let hole = 1; hole <= 18; hole++) {
    const choices = page.getByRole('group', { name: `Wolf on hole ${hole}` }).getByRole('button');
    await choices.nth(hole % 4).click();
    await card.enter(
      ...Array.from({ length: 10 }, (_, seat) => (seat === hole % 13 ? 3 : 4 + ((((seat + 1) * (hole + 3)) % 23) % 4))),
    );
  }
  await card.openLockDialog();
  await card.confirmLock();
  await expect(page.getByRole('heading', { name: 'Who pays whom' })).toBeVisible();
  await expect(page.getByText('Provisional')).toBeHidden();

  const { results, scores, wolfChoices } = await ana.get(`/rounds/${roundId}`);
  expect([scores.length, wolfChoices.length, results.games.length]).toEqual([180, 18, 5]);
  for (const { summary } of results.games) await expect(shown(page, summary.replaceAll(' · ', ' '))).toBeVisible();
  await expect(page.getByText('Biggest skin')).toBeVisible();
  await expect(page.getByText('Unfinished')).toHaveCount(0);
  for (const section of ['Final scores', 'Side games', 'Highlights', 'Who sees your round']) {
    await page.getByRole('heading', { name: section }).evaluate((heading) => heading.scrollIntoView());
    await screenshot(page, `recap-${section.split(' ')[0]}`);
  }
  await page.getByRole('button', { name: /Net Nassau/ }).click();
  await expect(shown(page, /^Press from/)).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'game-nassau');
});

test('the last group plays again in three taps, with no signal', async ({ golfer }) => {
  const ana = await golfer('Ana', { serviceWorkers: 'allow' });
  const { page } = ana;
  const games = ([first, second]) => [{ type: 'match', config: { teams: [[first], [second]] } }];
  await playRound(ana, [ana, { guestName: 'Ben', handicapIndex: 9.4 }], [8, 12].map(cardOverPar), { games });
  const form = roundForm(page);
  await page.goto('/round/new');
  await expect(form.index('Ben')).toHaveValue('9.4');
  await screenshot(page, 'new-again');
  await form.button('Remove Ben').click();
  await expect(form.button('Add Ben as a guest')).toBeVisible();
  await page.goto('/');
  await page.evaluate(() => navigator.serviceWorker.ready);
  await ana.context.setOffline(true);
  await page.reload();

  await form.button('Start round').click();
  await expect(form.game('Match play')).toContainText('Ana v Ben');
  const roundId = await form.start();
  const card = scorecard(page);
  await card.enter(4);
  await expect(card.total('Ana', 4)).toBeVisible();

  await card.openLockDialog();
  await card.confirmLock();
  await expect(page.getByText('Provisional')).toBeVisible();
  await screenshot(page, 'recap-offline');
  await ana.context.setOffline(false);
  await expect(page.getByText('Provisional')).toBeHidden();
  expect((await ana.get(`/rounds/${roundId}`)).status).toBe('locked');
});

test('an evening round is dated where it is played', async ({ golfer }) => {
  const ana = await golfer('Ana', { timezoneId: 'America/Chicago' });
  await ana.page.clock.setFixedTime('2026-05-01T19:00:00-05:00');
  await openForm(ana);
  await expect(ana.page.getByLabel('Date', { exact: true })).toHaveValue('2026-05-01');
});

test('a net game asks for what it lacks, and bad input is kept beside its message', async ({ golfer }) => {
  const ana = await golfer('Ana');
  const { page } = ana;
  const { courseId } = await addCourse(ana, { strokeIndex: null });
  await page.goto(`/round/new?courseId=${courseId}`);
  const form = roundForm(page);
  await form.addGuests('Ben', 'ben');
  await expect(page.getByText('ben is on the card.')).toBeVisible();
  await form.field("Player's name").clear();
  await form.button('Add Match play').click();
  await page.getByRole('checkbox', { name: 'Net' }).click();
  await form.index('Ana').fill('61');
  await form.button('Start round').click();
  await expect(page.getByText('Must be from +10.0 to 54.0', { exact: true })).toBeVisible();
  await expect(page.getByText('A net game needs a handicap for Ana and Ben')).toBeVisible();
  await screenshot(page, 'new-errors');
  await form.index('Ana').fill('6');
  await form.index('Ben').fill('10');
  await form.button('Add stroke indexes').click();
  await form.field('Stroke indexes').fill(Array.from({ length: 18 }, (_, at) => 18 - at).join(' '));
  await form.button('Save tee').click();
  await expect(page.getByText('Ben gets 4 strokes, on 15, 16, 17 and 18')).toBeVisible();
  await page.getByRole('radio', { name: 'Back nine' }).click();
  await form.button('Start on hole 10').click();
  await page.getByRole('radio', { name: 'Hole 14' }).click();
  await expect(page.getByText('Ben gets 2 strokes, on 17 and 18')).toBeVisible();
  const roundId = await form.start();
  await expect
    .poll(async () => (await ana.send('GET', `/rounds/${roundId}`)).body)
    .toMatchObject({ holes: 'back', startHole: 14 });
});

test('the host rates a tee, sets the conditions and writes a note after the lock', async ({ golfer }) => {
  const ana = await golfer('Ana');
  const { page } = ana;
  const games = () => ['skins', 'nassau', 'match', 'best_ball', 'wolf'].map((type) => ({ type }));
  const course = await addCourse(ana, { rating: null, slope: null });
  const round = await playRound(ana, [ana, 'Ben', 'Cara', 'Dev'], [10, 12, 3, 20].map(cardOverPar), {
    ...course,
    games,
  });
  await page.goto(`/round/${round.id}/recap`);
  const { button, field } = roundForm(page);
  await expect(page.getByText('Unfinished from hole 1. Only what was decided pays.')).toBeVisible();
  await expect(page.getByText('The tee has no course rating and slope.')).toBeVisible();
  await button('Rate the White tee').click();
  await field('Course rating').fill('35,5');
  await field('Slope').fill('113');
  await button('Save rating').click();
  await expect(page.getByText('A rating of 35.5 is too far from par 72', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await field('Course rating').fill('71,5');
  await button('Save rating').click();
  await expect(page.getByText('Differential 10.5')).toBeVisible();
  await page.getByRole('radio', { name: '+2' }).click();
  await expect(page.getByText('Differential 8.5')).toBeVisible();
  await button('Add a note').click();
  await field('Note on this round').fill('Wind from the 4th.');
  await button('Save note').click();
  await expect.poll(() => ana.get(`/rounds/${round.id}`)).toMatchObject({ pcc: 2, note: 'Wind from the 4th.' });
});

test('a player takes their own tee, a typed name seats a friend, and the space bar ticks a box', async ({
  golfer,
  server,
}) => {
  const [ana, ben] = [await golfer('Ana'), await server.signUp('Ben')];
  const { page } = ana;
  await befriend(ana, ben);
  const { courseId } = await addCourse(ana);
  const redId = crypto.randomUUID();
  await ana.put(`/courses/${courseId}/tee-sets/${redId}`, {
    name: 'Red',
    pars: PARS,
    rating: 68,
    slope: 113,
    strokeIndex: STROKE_INDEX,
    yardages: null,
  });
  await page.goto(`/round/new?courseId=${courseId}`);
  const form = roundForm(page);
  await page.getByRole('radiogroup', { name: 'Tee' }).getByRole('radio', { name: 'White' }).click();
  await expect(form.button('Add Ben')).toBeVisible();
  await form.field("Player's name").fill('ben');
  await page.keyboard.press('Enter');
  for (const name of ['Ana', 'Ben']) await form.index(name).fill('10');
  await page.getByRole('button', { name: /^Ben/ }).click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Red' }).click();
  await form.button('Done').click();
  await expect(page.getByText('Red tee · Plays off 6')).toBeVisible();
  await form.button('Add Match play').click();
  await page.getByRole('checkbox', { name: 'Net' }).press('Space');
  await expect(page.getByText('Ana gets 4 strokes')).toBeVisible();
  await form.button('Start on hole 1').click();
  await expectAccessible(page);
  await form.button('Close').click();
  const roundId = await form.start();
  await expect
    .poll(async () => (await ana.send('GET', `/rounds/${roundId}`)).body.players)
    .toMatchObject([{ courseHandicap: 10 }, { userId: ben.id, teeSetId: redId, courseHandicap: 6 }]);
});

test('the recap gives no place to a card that stopped early', async ({ golfer }) => {
  const ana = await golfer('Ana');
  const round = await playRound(ana, [ana, 'Ben'], [cardOverPar(10), PARS.slice(0, 3)]);
  await ana.page.goto(`/round/${round.id}/recap`);
  await expect(ana.page.getByRole('group', { name: '1. Ana, gross 82' })).toBeVisible();
  await expect(ana.page.getByRole('group', { name: 'Unranked. Ben, gross 11, E, 3 holes' })).toBeVisible();
  await ana.page.getByRole('button', { name: 'Add a note' }).click();
  await expectAccessible(ana.page);
});
