import { OAuth2Server } from 'oauth2-mock-server';
import { expect, expectAccessible, screenshot, test } from './support';
import { launchServer } from './support/server';

const EMPTY_HOME = 'No rounds yet — start your first';

test('a newcomer signs in, gives a name and country, and stays signed in', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Be someone else' }).click();
  await screenshot(page, 'sign-in');
  await expectAccessible(page);
  await page.getByLabel('Who are you?').fill('Newcomer');
  await page.getByRole('button', { name: 'Sign in' }).click();

  await page.getByLabel('Your name').fill('N');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Must be at least 2 characters', { exact: true })).toBeVisible();
  await page.getByLabel('Your name').fill('Niamh');
  await screenshot(page, 'welcome');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Home country: United Kingdom' }).click();
  await page.getByLabel('Search countries').fill('ire');
  await screenshot(page, 'country');
  await page.getByRole('button', { name: 'Ireland' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText(EMPTY_HOME)).toBeVisible();
  await page.reload();
  await expect(page.getByText(EMPTY_HOME)).toBeVisible();
});

test('with no signal, the one button offers to try again', async ({ page, context }) => {
  await page.goto('/');
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('alert')).toContainText('Could not sign you in. No connection.');
  await screenshot(page, 'sign-in-failed');
  await context.setOffline(false);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByLabel('Your name').or(page.getByText(EMPTY_HOME))).toBeVisible();
});

test('on a network, the stand-in needs the key that the link carries', async ({ page }) => {
  const STAND_IN_KEY = 'a-key-for-this-test-alone';
  const server = await launchServer({ STAND_IN_KEY });
  try {
    await page.goto(server.url);
    await page.getByLabel('Server key').fill('a guess');
    await page.getByRole('button', { name: 'Sign in' }).click();
    await expect(page.getByRole('alert')).toContainText('not this server’s key');

    await page.goto('about:blank');
    await page.goto(`${server.url}/#key=${STAND_IN_KEY}`);
    await page.getByRole('button', { name: 'Sign in' }).click();
    await expect(page.getByLabel('Your name')).toBeVisible();
    expect(page.url()).not.toContain(STAND_IN_KEY);
  } finally {
    await server.close();
  }
});

test('a provider refuses, then accepts, and the link first followed opens', async ({ page }) => {
  const provider = new OAuth2Server();
  await provider.issuer.keys.generate('RS256');
  await provider.start(0, '127.0.0.1');
  const client = { OIDC_CLIENT_ID: 'golf', OIDC_CLIENT_SECRET: 'secret', OIDC_NAME: 'Clubhouse' };
  const server = await launchServer({ OIDC_ISSUER: provider.issuer.url!, ...client });
  try {
    let asked: Record<string, unknown> = {};
    provider.service.once('beforeAuthorizeRedirect', ({ url }, { query }) => {
      asked = query;
      url.searchParams.delete('code');
      url.searchParams.set('error', 'access_denied');
    });
    await page.goto(`${server.url}/settings`);
    const button = page.getByRole('button', { name: 'Sign in with Clubhouse' });
    await expect(button).toBeVisible();
    await expect(page.getByRole('button')).toHaveCount(1);
    await button.click();
    await expect(page.getByRole('alert')).toContainText('Could not sign you in. The provider refused it.');
    expect(asked).toMatchObject({ response_type: 'code', code_challenge_method: 'S256', nonce: expect.any(String) });

    await page.getByRole('button', { name: 'Try again' }).click();
    await page.getByRole('button', { name: 'Continue' }).click();
    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  } finally {
    await Promise.all([server.close(), provider.stop()]);
  }
});
