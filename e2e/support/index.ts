import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';
import type { Golfer } from '../../server/src/testing/golfer';
import { launchServer, type LaunchedServer } from './server';
import { signedIn } from './session';

export { befriend } from '../../server/src/testing/golfer';
export * from '../../server/src/testing/rounds';
export { expect };

/** A golfer's API client, with a browser of their own in which they are signed in. Its page starts blank. */
export type GolferWithPhone = Golfer & { page: Page; context: BrowserContext };

interface Fixtures {
  /** Takes a new golfer's name, or a golfer who is to have another phone. */
  golfer: (who: string | Golfer, options?: BrowserContextOptions) => Promise<GolferWithPhone>;
  /** Uncaught errors and requests to outside hosts. Any left here fail the test. */
  faults: string[];
}

interface WorkerFixtures {
  /** Set with `test.use` at the top of a file. */
  serverSettings: Record<string, string>;
  server: LaunchedServer;
}

function watch(context: BrowserContext, faults: string[]) {
  context.on('weberror', (error) => faults.push(error.error().stack || error.error().message));
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) faults.push(message.text());
  });
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && !['127.0.0.1', 'localhost'].includes(hostname))
      faults.push(`Called ${request.url()}`);
  });
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  serverSettings: [{}, { scope: 'worker', option: true }],

  server: [
    async ({ serverSettings }, use) => {
      const server = await launchServer(serverSettings);
      await use(server);
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ server }, use) => use(server.url),

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  faults: async ({}, use) => {
    const faults: string[] = [];
    await use(faults);
    expect(faults).toEqual([]);
  },

  context: async ({ context, faults }, use) => {
    watch(context, faults);
    await use(context);
  },

  golfer: async ({ browser, server, faults }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (who, options) => {
      const golfer = typeof who === 'string' ? await server.signUp(who) : who;
      const context = await browser.newContext({ storageState: await signedIn(server.url, golfer), ...options });
      contexts.push(context);
      watch(context, faults);
      return { ...golfer, context, page: await context.newPage() };
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** Fails on anything that axe rates serious or critical on the screen as it is now. */
export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`))).toEqual([]);
}

/** Where SCREENSHOTS names a folder, saves the screen there in light and dark, and at 320 px. */
export async function screenshot(page: Page, name: string) {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  const size = page.viewportSize()!;
  for (const [suffix, colorScheme, viewport] of [
    ['-dark', 'dark', size],
    ['-320', 'light', { width: 320, height: 640 }],
    ['', 'light', size],
  ] as const) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await page.waitForTimeout(300);
    await page.screenshot({ path: `${folder}/${name}${suffix}.png` });
  }
}
