import type { Page } from '@playwright/test';
import {
  addCourse,
  cardOverPar,
  expect,
  expectAccessible,
  PARS,
  playRound,
  screenshot,
  STROKE_INDEX,
  test,
} from './support';

const ST_ANDREWS = { geolocation: { latitude: 56.34, longitude: -2.8 }, permissions: ['geolocation'] };
const courseNames = (page: Page) => page.getByRole('button').getByRole('heading');

async function tapPars(page: Page, pars: number[]) {
  for (const [at, par] of pars.entries())
    await page.getByRole('radio', { name: `Hole ${at + 1} par ${par}`, exact: true }).click();
}

test('acceptance check 10: with location denied, courses sort by name under a permission hint', async ({ golfer }) => {
  const { page } = await golfer('Ana', { permissions: [] });
  await page.goto('/course');
  await expect(page.getByText(/Sorted by name. Turn on location permission/)).toBeVisible();
  await expect(courseNames(page).first()).toHaveText('Abama Golf');
  await expectAccessible(page);
  await screenshot(page, 'courses-denied');

  await page.getByRole('textbox', { name: 'Search by name or town' }).fill('royal');
  await expect(courseNames(page).first()).toContainText('Royal');
  const names = await courseNames(page).allTextContents();
  expect(names.length).toBeGreaterThan(5);
  expect(names).toEqual(names.toSorted((a, b) => a.localeCompare(b, 'en')));
});

test('with location allowed the nearest come first, a typo is forgiven, and a heart saves a favourite', async ({
  golfer,
}) => {
  const ana = await golfer('Ana', ST_ANDREWS);
  const { page } = ana;
  await page.goto('/course');
  await expect(courseNames(page).first()).toHaveText('St Andrews Old Course');
  await expect(page.getByText('St Andrews, Scotland · 0.8 mi')).toBeVisible();
  await expect(page.getByText(/Sorted by name/)).toHaveCount(0);
  await screenshot(page, 'courses-near');

  await page.getByRole('textbox', { name: 'Search by name or town' }).fill('kingsbrans');
  await expect(courseNames(page)).toHaveText(['Kingsbarns Golf Links']);
  await page.getByRole('button', { name: 'Save Kingsbarns Golf Links as a favourite' }).click();
  await page.getByRole('tab', { name: 'Favourites' }).click();
  await expect(page.getByRole('button', { name: 'Remove Kingsbarns Golf Links from favourites' })).toBeVisible();
  await expect
    .poll(async () => (await ana.get('/courses/favourites')).items)
    .toMatchObject([{ name: 'Kingsbarns Golf Links' }]);
});

test('a course is added from its card, with mistakes shown in place and nothing typed lost', async ({ golfer }) => {
  const ana = await golfer('Ana');
  const { page } = ana;
  await page.goto('/course');
  await page.getByRole('textbox', { name: 'Search by name or town' }).fill('Quarry Wood');
  await expect(page.getByText('No course matches')).toBeVisible();
  await page.getByRole('button', { name: 'Add a course' }).last().click();
  await expect(page.getByRole('textbox', { name: 'Course name' })).toHaveValue('Quarry Wood');

  await page.getByRole('button', { name: /^Where it is/ }).click();
  await page.getByRole('textbox', { name: /town, coordinates/ }).fill('crieff');
  await expect(page.getByRole('button', { name: /^Crieff/ })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'place-search');
  await page.getByRole('button', { name: /^Crieff/ }).click();

  await tapPars(page, PARS.slice(0, 17));
  await page.getByRole('button', { name: 'Save course' }).click();
  await expect(page.getByText('Tap a par for hole 18', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'course-form');
  await page.getByRole('radio', { name: 'Hole 18 par 5' }).click();
  await page.getByRole('textbox', { name: 'Course rating' }).fill('35,6');
  await page.getByRole('textbox', { name: 'Slope' }).fill('128');
  await page.getByRole('textbox', { name: 'Stroke indexes' }).fill(STROKE_INDEX.join(','));
  await page
    .getByRole('textbox', { name: 'Hole lengths' })
    .fill(`${'300\t'.repeat(9)}2,700\t${'300\t'.repeat(9)}2,700\t5,400`);
  await page.getByRole('radio', { name: 'Metres' }).click();
  await page.getByRole('button', { name: 'Save course' }).click();
  await expect(page.getByText('A rating of 35.6 is too far from par 72', { exact: true })).toBeVisible();
  await screenshot(page, 'course-form-end');
  await page.getByRole('textbox', { name: 'Course rating' }).fill('71,3');
  await page.getByRole('button', { name: 'Save course' }).click();

  await expect(page.getByText('Par 72 · 71.3 / 128 · 5,904 yd')).toBeVisible();
  await expect(page.getByText('You have not played here yet.')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'course-detail');
  await expect
    .poll(async () => (await ana.get('/courses?q=quarry')).items)
    .toMatchObject([
      { town: 'Crieff', country: 'GB', teeSets: [{ pars: PARS, rating: 71.3, strokeIndex: STROKE_INDEX }] },
    ]);
});

test('with no signal a favourite keeps its tees, and a new tee and course are sent later', async ({ golfer }) => {
  const ana = await golfer('Ana');
  const { page, context } = ana;
  const { courseId } = await addCourse(ana);
  await ana.put(`/courses/${courseId}/favourite`);
  await page.goto('/course');
  await page.getByRole('tab', { name: 'Favourites' }).click();
  await expect(courseNames(page)).toHaveText(['Harbour Links']);

  await context.setOffline(true);
  await courseNames(page).click();
  await page.getByRole('button', { name: 'Add a tee' }).click();
  await page.getByRole('textbox', { name: 'Tee name' }).fill('Red');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save tee' }).click();
  await expect(page.getByRole('button', { name: /^Edit the (White|Red) tee$/ })).toHaveCount(2);

  await page.goBack();
  await page.getByRole('tab', { name: 'Search' }).click();
  await expect(page.getByText(/Search needs signal/)).toBeVisible();
  await screenshot(page, 'courses-offline');
  await page.getByRole('button', { name: 'Add a course' }).first().click();
  await page.getByRole('textbox', { name: 'Course name' }).fill('Moor Nine');
  await page.getByRole('radio', { name: '9 holes' }).click();
  await tapPars(page, PARS.slice(0, 9));
  await page.getByRole('button', { name: 'Save course' }).click();
  await expect(page.getByText('9 holes · Par 36 · No rating')).toBeVisible();

  await context.setOffline(false);
  await expect.poll(async () => (await ana.get('/courses?q=moor nine')).items).toMatchObject([{ holes: 9 }]);
  expect((await ana.get(`/courses/${courseId}`)).teeSets).toMatchObject([
    { name: 'White' },
    { name: 'Red', strokeIndex: STROKE_INDEX },
  ]);
});

test('the map is empty until a round is played, and a pin then opens its rounds', async ({ golfer }) => {
  const ana = await golfer('Ana');
  const { page } = ana;
  const outlines: string[] = [];
  page.on('request', (request) => request.url().includes('countries-50m') && outlines.push(request.url()));
  await page.goto('/course');
  await page.getByRole('button', { name: 'Map of played courses' }).click();
  await expect(page.getByText('Play a round to drop your first pin')).toBeVisible();
  expect(outlines).toEqual([]);

  for (const [course, over] of [
    [{ name: 'Cliff Top', lat: 52.5, lng: -9.68 }, 10],
    [{ name: 'Harbour Links' }, 12],
    [{ name: 'Estuary Sands', lat: 56.5, lng: -2.72 }, 14],
    [{ name: 'Nowhere Common', lat: null, lng: null }, 16],
  ] as const) {
    await playRound(ana, [ana], [cardOverPar(over)], await addCourse(ana, {}, course));
  }
  await page.reload();
  await expect(page.getByTestId('outline-map').locator('svg path').first()).toBeVisible();
  await expect(page.getByText('Not on the map')).toBeVisible();
  await page.getByRole('button', { name: 'Pin: Cliff Top' }).click();
  await expect(page.getByRole('button', { name: /Cliff Top.*Ana 82/ })).toBeVisible();
  expect(outlines).not.toEqual([]);
  await expectAccessible(page);
  await screenshot(page, 'map');

  await page.getByRole('button', { name: /^Pin: .* and 1 more$/ }).click();
  await page.getByRole('button', { name: 'Pin: Estuary Sands' }).click();
  await screenshot(page, 'map-close');
  await page.getByRole('button', { name: /Estuary Sands.*Ana 86/ }).click();
  await expect(page).toHaveURL(/\/recap$/);
});
