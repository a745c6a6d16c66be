import { expect, expectAccessible, screenshot, test } from './support';

const START = { latitude: 56.34, longitude: -2.8, accuracy: 4 };
const METRES_PER_DEGREE = 111_195;

test('a run is tracked through a reload, without its poor fixes, and saved', async ({ golfer }) => {
  const ana = await golfer('Ana', { permissions: ['geolocation'], geolocation: { ...START, accuracy: 500 } });
  const { page, context } = ana;
  await ana.patch('/me', { units: 'm' });
  /** Each step is within a fix's doubt of a standstill, so it is believed however soon it comes. */
  async function reach(north: number, kilometres: string) {
    await expect(async () => {
      await context.setGeolocation({ ...START, accuracy: 20, latitude: START.latitude + north / METRES_PER_DEGREE });
      await expect(page.getByText(`${kilometres} km`, { exact: true })).toBeVisible({ timeout: 500 });
    }).toPass();
  }

  await page.goto('/activity');
  await expect(page.getByText('No activities yet')).toBeVisible();
  await screenshot(page, 'activities-empty');
  await page.getByRole('button', { name: 'Start tracking' }).click();
  await expect(page.getByText('Waiting for a good GPS signal')).toBeVisible();
  await context.setGeolocation({ ...START, accuracy: 20 });
  await expect(page.getByText('Waiting for a good GPS signal')).toBeHidden();
  await reach(40.01, '0.04');
  await context.setGeolocation({ latitude: 57, longitude: -2.8, accuracy: 300 });
  await reach(80.02, '0.08');

  await page.reload();
  await expect(page.getByText('0.08 km')).toBeVisible();
  await reach(120.03, '0.12');
  await expectAccessible(page);
  await screenshot(page, 'tracking');
  await page.getByRole('button', { name: 'Stop and save' }).click();

  await page.getByRole('button', { name: /Running.*0\.12 km/ }).click();
  await expect(page.getByRole('img', { name: 'The path travelled' })).toBeVisible();
  await page.getByRole('radio', { name: 'Friends' }).click();
  await expect(page.getByRole('radio', { name: 'Friends' })).toBeChecked();
  await expectAccessible(page);
  await screenshot(page, 'activity');
  expect((await ana.get('/activities')).items).toMatchObject([
    { type: 'running', distanceM: 120, visibility: 'friends' },
  ]);
});

test('with location denied, tracking is disabled and the way to settings is offered', async ({ golfer }) => {
  const { page, context } = await golfer('Ana');
  await context.grantPermissions([]);
  await page.goto('/activity');
  await expect(page.getByText('Location is off for this app')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start tracking' })).toBeDisabled();
  await screenshot(page, 'activities-denied');
  await page.getByRole('button', { name: 'Open settings' }).click();
  await expect(page.getByRole('dialog', { name: 'Allow location' })).toBeVisible();
});

test('a shoot keeps what was typed through a mistake, is logged with no signal, and can be deleted', async ({
  golfer,
}) => {
  const ana = await golfer('Ana');
  const { page, context } = ana;
  await page.goto('/activity');
  await page.getByRole('button', { name: 'Log sport shooting' }).click();
  await page.getByLabel('Rounds fired').fill('25');
  await page.getByLabel('Hits').fill('26');
  await page.getByLabel('Discipline').fill('Skeet');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Must not be more than the rounds fired', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'shooting');

  await page.goBack();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page).toHaveURL('/activity/shooting');
  await page.getByLabel('Hits').fill(' 21 ');
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText(/Skeet · Not sent yet/)).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'activities');

  await context.setOffline(false);
  await page.getByRole('button', { name: /Skeet.*21 of 25.*84%/ }).click();
  await page.getByRole('button', { name: 'Delete activity' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No activities yet')).toBeVisible();
  expect((await ana.get('/activities')).items).toEqual([]);
});
