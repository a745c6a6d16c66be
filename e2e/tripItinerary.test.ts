import { addItem, startTrip, teeSheetOn } from '../server/src/testing/trips';
import { addCourse, expect, PARS, test } from './support';
import { button, HOTEL, look } from './support/trip';

const INN = { type: 'meal', title: 'Welcome dinner', placeName: 'The Ship Inn', lat: 56.19, lng: -2.82 };

test('the itinerary shows driving minutes between two places, and can be reordered', async ({ golfer }) => {
  const ana = await golfer('Ana');
  const { page } = ana;
  const trip = await startTrip(ana);
  await addItem(trip, { ...HOTEL, time: '16:00', notes: 'Booking 4471, under Ana' });
  const { driveMinutes } = await addItem(trip, { ...INN, time: '19:30' });
  const titles = async () => (await ana.get(trip.path)).items.map(({ title }: { title: string }) => title);

  await page.goto(`/trip/${trip.id}`);
  expect(driveMinutes).toBeGreaterThan(15);
  await expect(page.getByText(`${driveMinutes} min drive (estimate)`)).toBeVisible();

  await button(page, /Welcome dinner/).click();
  await page.getByLabel('Start time').fill('16:10');
  await expect(page.getByText(`from Harbour Hotel. You would be ${driveMinutes - 10} min late.`)).toBeVisible();
  await look(page, 'item');
  // Saving does not wait for the tabs that are out of view.
  await page.route('**/trips/*/feed', () => {});
  await button(page, 'Save item').click();
  await expect(page.getByText(`(estimate). You would be ${driveMinutes - 10} min late.`)).toBeVisible();

  await button(page, /^Route for/).click();
  await expect(page.getByText('2. Welcome dinner')).toBeVisible();
  await look(page, 'route');
  await button(page, 'Back').click();

  await button(page, /^Reorder/).click();
  await button(page, 'Move Welcome dinner up').click();
  await expect.poll(titles).toEqual(['Welcome dinner', 'Check in']);
  await expect(button(page, 'Put back in time order')).toBeVisible();
  await look(page, 'reorder');

  const handle = (await page.getByTestId('drag Welcome dinner').boundingBox())!;
  await page.mouse.move(handle.x + 20, handle.y + 20);
  await page.mouse.down();
  await page.mouse.move(handle.x + 20, handle.y + 111, { steps: 40 });
  await page.mouse.up();
  await expect.poll(titles).toEqual(['Check in', 'Welcome dinner']);
});

test('the editor allows two hours for a round on a nine-hole course', async ({ golfer }) => {
  const ana = await golfer('Ana');
  const { page } = ana;
  const trip = await startTrip(ana);
  const nine = await addCourse(ana, { pars: PARS.slice(0, 9), rating: 36, strokeIndex: undefined });
  await teeSheetOn(trip, nine, { firstTime: '08:00' }).save([['Ana']]);
  const { id, driveMinutes } = await addItem(trip, { ...INN, time: '10:00' });

  await page.goto(`/trip/${trip.id}/item?itemId=${id}`);
  await expect(page.getByText(`from Harbour Links. You would be ${driveMinutes} min late.`)).toBeVisible();
  await page.getByLabel('Start time').fill('11:00');
  await expect(page.getByText(/from Harbour Links\.$/)).toBeVisible();
});
