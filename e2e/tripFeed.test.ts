import { addItem, startTrip } from '../server/src/testing/trips';
import { expect, test } from './support';
import { button, HOTEL, look, openTab } from './support/trip';

test('an opened trip reads offline, and a post made there arrives later', async ({ golfer }) => {
  const [ana, ben] = [await golfer('Ana'), await golfer('Ben', { serviceWorkers: 'allow' })];
  const { page } = ben;
  const trip = await startTrip(ana, [ben]);
  await addItem(trip, HOTEL);
  await ana.post(`${trip.path}/posts`, { id: crypto.randomUUID(), text: 'Bring waterproofs' });
  await ana.page.goto(`/trip/${trip.id}?tab=feed`);

  await page.goto(`/trip/${trip.id}`);
  await expect(page.getByText('Harbour Hotel')).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Bring waterproofs');
  await ben.context.setOffline(true);
  await page.reload();

  await expect(page.getByText('Harbour Hotel')).toBeVisible();
  await openTab(page, 'Feed');
  await expect(page.getByText('Bring waterproofs')).toBeVisible();
  await page.getByLabel('Post to the trip').fill('No signal on the ferry');
  await openTab(page, 'Group');
  await openTab(page, 'Feed');
  await button(page, 'Post').click();
  await expect(page.getByText('Waiting for signal')).toBeVisible();
  await look(page, 'offline');

  await ben.context.setOffline(false);
  await expect(ana.page.getByText('No signal on the ferry')).toBeVisible();
  await expect(button(page, 'Delete post by Ben')).toBeVisible();
  await expect(page.getByText('No signal on the ferry')).toHaveCount(1);

  await button(ana.page, 'Delete post by Ben').click();
  await button(ana.page, 'Delete post').click();
  await expect(page.getByText('No signal on the ferry')).toHaveCount(0);
});

test('a post that the server refuses says why, and goes back into the box to be edited', async ({ golfer }) => {
  const ana = await golfer('Ana');
  const { page } = ana;
  const trip = await startTrip(ana);
  const box = page.getByLabel('Post to the trip');
  await page.goto(`/trip/${trip.id}?tab=feed`);

  // The app sends nothing that its own server would refuse, so the post is spoilt on its way there.
  await page.route('**/posts', (route) =>
    route.continue({ postData: { ...route.request().postDataJSON(), text: 'x'.repeat(1001) } }),
  );
  await box.fill('Dinner at eight');
  await button(page, 'Post').click();
  const post = page.getByRole('article').filter({ hasText: 'Dinner at eight' });
  await expect(post).toContainText(/Not posted.*1,?000/);
  await page.unrouteAll();
  await page.reload();
  await expect(post).toContainText('Not posted');
  await look(page, 'refused-post');

  await box.fill('Bring a jacket');
  await button(page, 'Edit').click();
  await expect(box).toHaveValue('Dinner at eight\nBring a jacket');
  await expect(post).toHaveCount(0);
  await button(page, 'Post').click();
  await expect(button(page, 'Delete post by Ana')).toBeVisible();
  expect((await ana.get(`${trip.path}/posts`)).items).toMatchObject([{ text: 'Dinner at eight\nBring a jacket' }]);
});
