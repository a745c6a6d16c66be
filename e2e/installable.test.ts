import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { gzipSync } from 'node:zlib';
import type { Page } from '@playwright/test';
import { cardOverPar, expect, playRound, screenshot, startRound, test } from './support';
import { signedIn } from './support/session';

const installed = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

test('the front door is drawn before any script runs', async ({ page }) => {
  await page.route('**/*.js', (route) => route.abort());
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Golf Scorecard Trips' })).toBeVisible();
  await screenshot(page, 'door-static');
});

test('the browser accepts the manifest, and its icons exist', async ({ page, context }) => {
  await page.goto('/');
  const { errors, data } = await (await context.newCDPSession(page)).send('Page.getAppManifest');
  const manifest = JSON.parse(data);
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ display: 'standalone', start_url: '/' });
  for (const { src } of manifest.icons)
    expect((await page.request.get(src)).headers()['content-type']).toBe('image/png');
});

test('the entry script stays within 450 KB gzipped, and all scripts within 1.5 MB', () => {
  const folder = 'dist/web/_expo/static/js/web';
  const html = readFileSync('dist/web/index.html', 'utf8');
  const scripts = readdirSync(folder).filter((file) => file.endsWith('.js'));
  const weight = (files: string[]) =>
    files.reduce((sum, file) => sum + gzipSync(readFileSync(`${folder}/${file}`)).length, 0);
  expect(weight(scripts.filter((file) => html.includes(file)))).toBeLessThan(450_000);
  expect(weight(scripts)).toBeLessThan(1_500_000);
});

test('with no signal it opens from cold at any address, with what it last knew', async ({ golfer }) => {
  const ana = await golfer('Ana', { serviceWorkers: 'allow' });
  await playRound(ana, [ana], [cardOverPar(12)]);
  await startRound(ana, [ana, 'Ben']);
  await ana.page.goto('/');
  await expect(ana.page.getByRole('button', { name: /Ana 84/ })).toBeVisible();
  await expect(ana.page.getByRole('button', { name: 'Enter scores' })).toBeVisible();
  await installed(ana.page);
  await ana.page.close();

  await ana.context.setOffline(true);
  const page = await ana.context.newPage();
  await page.goto('/');
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /Ana 84/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Enter scores' })).toBeVisible();
  await screenshot(page, 'home-offline');
  await page.goto('/settings/privacy');
  await expect(page.getByRole('heading', { name: 'Privacy' })).toBeVisible();
  await page.goto('/activity');
  await expect(page.getByText('You are offline')).toBeVisible();
});

test("the service worker holds the app's files only, and leaves the API's addresses alone", async ({ golfer }) => {
  const { page } = await golfer('Ana', { serviceWorkers: 'allow' });
  await page.goto('/');
  await installed(page);
  await page.reload();
  await expect(page.getByText('No rounds yet')).toBeVisible();
  const cached = await page.evaluate(async () => {
    const held = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return held.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(cached).toContain('/index.html');
  expect(cached.filter((path) => !/\.(html|js|css|svg|png|webmanifest)$/.test(path))).toEqual([]);
  for (const path of ['/health', '/openapi.json', '/rounds', '/me'])
    expect((await page.goto(path)).fromServiceWorker(), path).toBe(false);
});

test('a new version waits until it is asked for, and keeps the session', async ({ server, browser }) => {
  // Stands before the server, so that a release can be made while the page is open.
  let released = false;
  const front = createServer(async ({ url, headers: { accept = '*/*', authorization = '' } }, response) => {
    const reply = await fetch(server.url + url, { headers: { accept, authorization } });
    let body = await reply.text();
    if (released && url === '/sw.js') body = body.replace(/(index\.html",revision:")/, '$1next');
    if (released) body = body.replace('<body>', '<body data-release="next">');
    response
      .writeHead(reply.status, { 'content-type': reply.headers.get('content-type'), 'cache-control': 'no-store' })
      .end(body);
  }).listen(0, '127.0.0.1');
  await once(front, 'listening');
  const url = `http://127.0.0.1:${(front.address() as AddressInfo).port}`;
  const context = await browser.newContext({
    serviceWorkers: 'allow',
    storageState: await signedIn(url, await server.signUp('Ana')),
  });

  try {
    const page = await context.newPage();
    await page.goto(url);
    await installed(page);
    await page.reload();
    released = true;
    await expect(async () => {
      await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
      await expect(page.getByText('A new version is ready')).toBeVisible({ timeout: 1000 });
    }).toPass();
    await expect(page.locator('body')).not.toHaveAttribute('data-release');

    await page.getByRole('button', { name: 'Update' }).click();
    await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
    await expect(page.getByText('No rounds yet')).toBeVisible();
    await expect(page.getByText('A new version is ready')).toBeHidden();
  } finally {
    await context.close();
    front.closeAllConnections();
    front.close();
  }
});
