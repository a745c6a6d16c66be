import { readFileSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import { addCourse, befriend, cardOverPar, expect, expectAccessible, playRound, screenshot, test } from './support';

const LONG_NAME = 'Maximilian Featherstonehaugh-Cholmondely';
const YEAR = new Date().getFullYear();

async function playAll(golfer, overs: number[]) {
  const course = await addCourse(golfer);
  for (const [at, over] of overs.entries()) {
    await playRound(golfer, [golfer], [cardOverPar(over)], { ...course, date: `${YEAR}-01-0${at + 1}` });
  }
}

test('acceptance check 6: differentials of 12, 15 and 18 give an index of 10.0', async ({ golfer }) => {
  const ana = await golfer('Ana');
  const { page } = ana;
  await page.goto('/');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('It appears after 3 more full rounds')).toBeVisible();
  await screenshot(page, 'profile-empty');

  await playAll(ana, [12, 15, 18]);
  await expect(page.getByRole('group', { name: 'Unofficial handicap index: 10.0' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Average: 87.0' })).toBeVisible();
  await page.getByRole('button', { name: 'Which rounds count' }).click();
  await expect(page.getByRole('button', { name: /, counts$/ })).toHaveAccessibleName(/differential 12.0/);
  await expectAccessible(page);
  await screenshot(page, 'handicap-record');
});

test('Profile shows the trend, and a history of rounds and activities, also with no signal', async ({ golfer }) => {
  const ana = await golfer(LONG_NAME);
  const { page } = ana;
  await playAll(ana, [20, 18, 22, 15, 16, 12]);
  const when = { startedAt: `${YEAR}-01-05T12:00:00Z`, endedAt: `${YEAR}-01-05T12:30:00Z` };
  await ana.post('/activities', { id: crypto.randomUUID(), type: 'running', distanceM: 5000, ...when });
  await page.goto('/');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('img', { name: 'Trend over 4 rounds, from 16.0 to 12.5' })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'profile');

  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByRole('button', { name: /Running/ })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'history');
  await ana.context.setOffline(true);
  await page.getByRole('tab', { name: 'Stats' }).click();
  await expect(page.getByRole('group', { name: 'Best: 84' })).toBeVisible();
});

test('two golfers become friends, compare seasons, and one blocks the other', async ({ golfer, server }) => {
  const [ana, zoe, max] = [await golfer('Ana'), await golfer('Zoë Quill'), await server.signUp(LONG_NAME)];
  await zoe.patch('/me', { defaultVisibility: 'friends' });
  await playAll(zoe, [9]);
  await playAll(ana, [14]);
  await max.post('/friendships', { addresseeId: zoe.id });
  await zoe.page.goto('/friend');
  await ana.page.goto('/friend');
  await expect(ana.page.getByText('No friends yet')).toBeVisible();
  await ana.page.getByLabel('Search by name').fill('quill zoe');
  await ana.page.getByRole('button', { name: 'Add Zoë Quill as a friend' }).click();
  await expect(ana.page.getByText('Request sent')).toBeVisible();
  await screenshot(ana.page, 'friend-search');

  await zoe.page.getByRole('button', { name: 'Accept Ana' }).click();
  await expect(zoe.page.getByRole('button', { name: /^Ana Friend/ })).toBeVisible();
  await expectAccessible(zoe.page);
  await screenshot(zoe.page, 'friends');
  await zoe.page.getByRole('button', { name: `Decline ${LONG_NAME}` }).click();
  await expect(zoe.page.getByText('Wants to be your friend')).toHaveCount(0);
  await zoe.page.getByRole('tab', { name: 'Leaderboard' }).click();
  // Ana's round is private.
  await expect(zoe.page.getByRole('button', { name: /^\d+, / })).toHaveAccessibleName('1, Zoë Quill (you), 81.0');

  await ana.page.getByRole('tab', { name: 'Leaderboard' }).click();
  await expect(ana.page.getByRole('button', { name: '2, Ana (you), 86.0' })).toBeVisible();
  await expectAccessible(ana.page);
  await screenshot(ana.page, 'leaderboard');
  await ana.page.getByRole('button', { name: '1, Zoë Quill, 81.0' }).click();
  await expect(ana.page.getByRole('button', { name: /Harbour Links.*Zoë Quill 81/ })).toBeVisible();
  await expectAccessible(ana.page);
  await screenshot(ana.page, 'player');

  await ana.page.getByRole('button', { name: 'Block', exact: true }).click();
  await ana.page.getByRole('dialog').getByRole('button', { name: 'Block', exact: true }).click();
  await expect(ana.page.getByRole('button', { name: '1, Ana (you), 86.0' })).toBeVisible();
  await ana.page.getByRole('tab', { name: 'Friends' }).click();
  await ana.page.getByLabel('Search by name').clear();
  await ana.page.getByRole('button', { name: 'Unblock Zoë Quill' }).click();
  await expect(ana.page.getByRole('heading', { name: 'Blocked' })).toBeHidden();
});

test('acceptance check 12: deleting the account signs out, and the profile cannot be found', async ({ golfer }) => {
  const [leaver, ben] = [await golfer('Wilhelmina'), await golfer('Ben')];
  const { page } = leaver;
  await befriend(leaver, ben);
  await playRound(leaver, [leaver, ben], [10, 12].map(cardOverPar));
  await page.goto('/settings');
  await page.getByRole('button', { name: /Delete account/ }).click();

  const download = page.waitForEvent('download');
  await page
    .getByRole('button', { name: /Download my data/ })
    .last()
    .click();
  expect(strFromU8(unzipSync(readFileSync(await (await download).path()))['profile.json'])).toContain('Wilhelmina');

  const confirm = page.getByRole('button', { name: 'Delete my account' });
  await page.getByLabel('Type DELETE to confirm').fill('DELET');
  await expect(confirm).toBeDisabled();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await expectAccessible(page);
  await screenshot(page, 'delete-account');
  await confirm.click();
  await expect(page.getByText(/Sign in/).first()).toBeVisible();
  await expect
    .poll(() => page.evaluate('JSON.stringify(localStorage)'))
    .not.toMatch(new RegExp(`${leaver.id}|Wilhelmina`));

  await ben.page.goto('/');
  await expect(ben.page.getByRole('button', { name: /Former player 82/ })).toBeVisible();
  await ben.page.goto('/friend');
  await ben.page.getByLabel('Search by name').fill('Wilhelmina');
  await expect(ben.page.getByText('Nobody by that name')).toBeVisible();
});
