import { addItem, startTrip } from '../server/src/testing/trips';
import { expect, expectAccessible, screenshot, test } from './support';

test('a suggestion goes into the itinerary and onto the route, and with no signal the planner says so', async ({
  golfer,
}) => {
  const ana = await golfer('Ana');
  const { page, context } = ana;
  const trip = await startTrip(ana, [], { locationName: 'St Andrews', lat: 56.34, lng: -2.8 });
  await addItem(trip, {
    type: 'lodging',
    title: 'Check in',
    placeName: 'Harbour Hotel',
    time: '06:00',
    lat: 56.37,
    lng: -2.89,
  });
  await page.goto(`/trip/${trip.id}?tab=planner`);
  await page.getByRole('button', { name: 'Somewhere for dinner' }).click();
  await expect(page.getByText(/No language model is set up/)).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'planner');

  await page.getByRole('button', { name: 'Add Eat out in Saint Andrews to the itinerary' }).click();
  await page.getByLabel('Start time').fill('19:30');
  await page.getByRole('button', { name: 'Add item', exact: true }).click();
  await expect
    .poll(async () => (await ana.get(trip.path)).items[1])
    .toMatchObject({
      type: 'meal',
      title: 'Eat out in Saint Andrews',
      placeName: 'Saint Andrews',
      driveMinutes: expect.any(Number),
    });

  await page.getByRole('tab', { name: 'Itinerary' }).click();
  await page.getByRole('button', { name: /^Route for/ }).click();
  await expect(page.getByRole('button', { name: /^Pin: / })).toHaveCount(2);
  await screenshot(page, 'route');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('tab', { name: 'Planner' }).click();
  await context.setOffline(true);
  await expect(page.getByText('Planner unavailable')).toBeVisible();
});
