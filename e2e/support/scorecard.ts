import type { Page } from '@playwright/test';

/** The Scorecard screen's parts, by the names that a screen reader gives them. */
export function scorecard(page: Page) {
  const pad = page.getByRole('group', { name: 'Score pad' });
  const key = (name: string | number) => pad.getByRole('button', { name: String(name), exact: true });
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  return {
    pad,
    key,
    /** With no score given, the cell whatever it holds. */
    cell: (player: string, hole: number, score?: string | number) =>
      page.getByRole('button', { name: `${player}, hole ${hole}, ${score ?? ''}`, exact: score !== undefined }),
    total: (player: string, gross: number) => page.getByRole('group', { name: `${player}, total ${gross},` }),
    status: (words: string) => page.getByText(words, { exact: true }).filter({ visible: true }),

    /** Taps one key for each score, from wherever the pad is. */
    async enter(...scores: number[]) {
      for (const strokes of scores) {
        if (strokes > 9) await key('10+').click();
        await key(strokes).click();
      }
    },

    async openLockDialog() {
      await button('Round menu').click();
      await page.getByRole('dialog').getByRole('button', { name: 'Lock round' }).click();
    },

    confirmLock: () =>
      page
        .getByRole('dialog')
        .getByRole('button', { name: /^Lock (round|as incomplete)$/ })
        .click(),
  };
}
