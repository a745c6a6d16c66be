import { expect, expectAccessible, screenshot, test } from './support';

test('acceptance check 1: a new account opens on the empty state, with no rounds', async ({ golfer }) => {
  const { page } = await golfer('Ana');
  await page.goto('/');
  await screenshot(page, 'home-empty');
  await expect(page.getByText('No rounds yet — start your first')).toBeVisible();
  await expect(page.getByRole('button', { name: /holes/ })).toHaveCount(0);
  await expectAccessible(page);
});
