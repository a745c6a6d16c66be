import type { Page } from '@playwright/test';
import { DAYS, startTrip, teeSheetOn } from '../server/src/testing/trips';
import { addCourse, cardOverPar, expect, PARS, score, test } from './support';
import { button, GUESTS, look } from './support/trip';

const INDEXES = { Ana: 0, Ben: 4, Cara: 8, Dev: 12, Eli: 16, Fay: 20, Gus: 24, Hal: 28 };
const NAMES = Object.keys(INDEXES);
const [BETTER, WORSE] = [NAMES.slice(0, 4), NAMES.slice(4)];

async function eightPlayers(organiser) {
  const trip = await startTrip(organiser, NAMES.slice(1));
  for (const [name, handicapIndex] of Object.entries(INDEXES)) {
    await organiser.patch(`${trip.path}/members/${trip.ids[name]}`, { handicapIndex });
  }
  return trip;
}

/** Draws the last round one of the other ways and saves it. Gives its groups' names, as the server then has them. */
async function draw(page: Page, trip, way: string): Promise<string[][]> {
  await button(page, 'Other ways').click();
  await button(page, new RegExp(`^${way}`)).click();
  await button(page, 'Save groups').click();
  await expect(button(page, 'Done')).toBeVisible();
  const { groups } = (await trip.organiser.get(trip.path)).teeSheets.at(-1);
  return groups.map(({ memberIds }) => NAMES.filter((name) => memberIds.includes(trip.ids[name])));
}

test('balancing by handicap evens out the groups, and a player can be given another tee', async ({ golfer }) => {
  const ana = await golfer('Ana');
  const { page } = ana;
  const trip = await eightPlayers(ana);
  const course = await addCourse(ana);
  const red = { id: crypto.randomUUID(), name: 'Red', pars: PARS };
  await ana.put(`/courses/${course.courseId}/tee-sets/${red.id}`, red);
  await teeSheetOn(trip, course).save([BETTER, WORSE]);

  await page.goto(`/trip/${trip.id}/foursomes`);
  await button(page, 'Other ways').click();
  await look(page, 'other-ways');
  await button(page, 'Close').click();
  const groups = await draw(page, trip, 'Balance by handicap');
  expect(groups.map((names) => names.reduce((sum, name) => sum + INDEXES[name], 0))).toEqual([56, 56]);

  await button(page, 'Edit course, times and games').click();
  await button(page, /^Players on another tee/).click();
  await page.getByRole('group', { name: 'Hal' }).getByRole('radio', { name: /^Red/ }).click();
  await look(page, 'member-tees');
  await button(page, 'Done').click();
  await button(page, 'Save round').click();
  await expect.poll(async () => (await ana.get(trip.path)).teeSheets[0].memberTees).toEqual({ [trip.ids.Hal]: red.id });
});

test('drawing by the standings sends the leaders out last, gross or net', async ({ golfer }) => {
  const ana = await golfer('Ana');
  const { page } = ana;
  const trip = await eightPlayers(ana);
  const course = await addCourse(ana);
  const mixed = [0, 1].map((side) => NAMES.filter((_, at) => at % 2 === side));
  // Each is two strokes worse than the last, with four more in hand: the gross order is the net order upside down.
  for (const round of await teeSheetOn(trip, course).save(mixed)) {
    const cards = round.players.map(({ name }) => cardOverPar(INDEXES[name] / 2));
    await score(ana, round, cards);
  }
  await teeSheetOn(trip, course, { day: DAYS[1] }).save(mixed);

  await page.goto(`/trip/${trip.id}/foursomes`);
  expect(await draw(page, trip, 'By gross standings')).toEqual([WORSE, BETTER]);
  expect(await draw(page, trip, 'By net standings')).toEqual([BETTER, WORSE]);
  await expect(page.getByRole('group', { name: 'Group 1' })).toContainText(/(Ana and Cara|Cara and Ana) meet twice/);
});

test('a round on a course added there and then is redrawn for those who join later', async ({ golfer }) => {
  const ana = await golfer('Ana');
  const { page } = ana;
  const trip = await startTrip(ana);

  await page.goto(`/trip/${trip.id}`);
  await button(page, /^Set tee times/).click();
  await button(page, 'Course: Choose a course').click();
  await button(page, 'Add a course').click();
  await page.getByLabel('Course name').fill('Gorse Hollow');
  await page.getByLabel('Tee name').fill('Yellow');
  for (const [at, par] of PARS.entries()) {
    await page.getByRole('radio', { name: `Hole ${at + 1} par ${par}`, exact: true }).click();
  }
  await button(page, 'Save course').click();
  await button(page, 'Save and draw groups').click();
  await button(page, 'Done').click();

  const members = GUESTS.map((guestName) => ({ id: crypto.randomUUID(), guestName }));
  await ana.post(`${trip.path}/roster`, { members });
  await button(page, /^Redraw the groups.*6 players/).click();
  await button(page, 'Mix the groups').click();
  await button(page, 'Save groups').click();
  await button(page, 'Done').click();
  await expect(button(page, /Gorse Hollow.*2 groups/)).toBeVisible();
  await expect(page.getByText('Get the trip ready')).toHaveCount(0);

  for (const [title, town, time] of [
    ['Lunch', 'Dundee', '14:00'],
    ['Dinner', 'Kirkcaldy', '19:30'],
  ]) {
    await button(page, /^Add to/)
      .first()
      .click();
    await page.getByLabel('Title').fill(title);
    await page.getByLabel('Start time').fill(time);
    await button(page, 'Place: Choose a place').click();
    await page.getByRole('textbox', { name: 'Search places' }).fill(town);
    await button(page, new RegExp(`^${town}.*Scotland`))
      .first()
      .click();
    await button(page, 'Add item').click();
    await expect(button(page, new RegExp(`${title}.*${town}`))).toBeVisible();
  }
  await expect(page.getByText(/min drive \(estimate\)/).last()).toBeVisible();
});
