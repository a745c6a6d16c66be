import { expect, type Page } from '@playwright/test';

/** The round form's parts, by the names that a screen reader gives them. */
export function roundForm(page: Page) {
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  const field = (name: string) => page.getByRole('textbox', { name, exact: true });
  return {
    button,
    field,
    game: (title: string) => page.getByRole('group', { name: title, exact: true }),
    index: (player: string) => field(`Handicap index for ${player}`),

    async chooseCourse(name: string) {
      await page.getByRole('button', { name: /^Course: / }).click();
      await field('Search courses').fill(name);
      await page.getByRole('dialog').getByRole('button', { name }).first().click();
    },

    async addGuests(...names: string[]) {
      for (const name of names) {
        await field("Player's name").fill(name);
        await button('Add guest').click();
      }
    },

    /** Starts the round, and gives its id. */
    async start() {
      await button('Start round').last().click();
      await expect(page).toHaveURL(/\/round\/[\da-f-]{36}$/);
      return page.url().slice(-36);
    },
  };
}
