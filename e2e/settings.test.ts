import { apiClient, request } from '../server/src/testing/golfer';
import { expect, expectAccessible, screenshot, test } from './support';

test('each setting saves itself', async ({ golfer }) => {
  const ana = await golfer('Ana');
  const { page } = ana;
  await page.goto('/settings');
  await expect(page.getByRole('radio', { name: 'Private' })).toBeChecked();
  await expectAccessible(page);
  await screenshot(page, 'settings');

  await page.getByRole('radio', { name: 'Friends' }).click();
  await page.getByRole('radio', { name: 'Metres and km' }).click();
  await page.getByRole('button', { name: 'Name Ana' }).click();
  await page.getByRole('textbox', { name: 'Display name' }).fill(' Ana López ');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: /Home country/ }).click();
  await page.getByLabel('Search countries').fill('ire');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Ireland', exact: true }).click();
  await page.getByRole('button', { name: /Starting index/ }).click();
  await page.getByLabel('Handicap index').fill('60');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Must be from +10.0 to 54.0', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'settings-index');
  await page.getByLabel('Handicap index').fill('+2,1');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /Starting index \+2\.1/ })).toBeVisible();
  expect(await ana.get('/me')).toMatchObject({
    displayName: 'Ana López',
    country: 'IE',
    defaultVisibility: 'friends',
    units: 'm',
    startingIndex: -2.1,
  });
});

test('a setting that cannot be saved says so, and stays as it was', async ({ golfer }) => {
  const { page, context } = await golfer('Ana');
  await page.goto('/settings');
  await expect(page.getByRole('radio', { name: 'Private' })).toBeChecked();
  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Public' }).click();
  await expect(page.getByText('No connection')).toBeVisible();
  await screenshot(page, 'settings-offline');
  await expect(page.getByRole('radio', { name: 'Private' })).toBeChecked();
});

test('the privacy page says that data is not sold', async ({ golfer }) => {
  const { page } = await golfer('Ana');
  await page.goto('/settings/privacy');
  await expect(page.getByRole('heading', { name: 'Your data is not sold' })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'privacy');
});

test('signing out ends the session on the server and in other tabs, and leaves nothing cached', async ({ golfer }) => {
  const ana = await golfer('Ana');
  const other = await ana.context.newPage();
  await other.goto('/');
  await expect(other.getByText('No rounds yet')).toBeVisible();
  await ana.page.goto('/settings');
  await ana.page.getByRole('button', { name: 'Sign out', exact: true }).click();

  for (const page of [ana.page, other])
    await expect(page.getByRole('button', { name: /^Sign in/ }).first()).toBeVisible();
  await expect(ana.page).toHaveURL('/');
  await expect.poll(async () => (await ana.send('GET', '/me')).status).toBe(401);
  expect(await other.evaluate(() => Object.keys(localStorage).filter((key) => /^(query|session)/.test(key)))).toEqual(
    [],
  );
});

test('signing out everywhere needs signal, and ends the session on another phone', async ({ golfer, server }) => {
  const ana = await golfer('Ana');
  const { body } = await request(`${server.url}/auth/session`, 'POST', undefined, { providerToken: ana.providerToken });
  const lost = await golfer({ ...ana, ...apiClient(server.url, body.token) });
  await lost.page.goto('/');
  await expect(lost.page.getByText('No rounds yet')).toBeVisible();
  await ana.page.goto('/settings');
  await ana.page.getByRole('button', { name: 'Sign out everywhere' }).click();
  await expectAccessible(ana.page);
  const confirm = ana.page.getByRole('dialog').getByRole('button', { name: 'Sign out everywhere' });
  await ana.context.setOffline(true);
  await confirm.click();
  await expect(ana.page.getByText('No connection')).toBeVisible();
  await ana.context.setOffline(false);
  await confirm.click();
  for (const { page } of [ana, lost]) await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
