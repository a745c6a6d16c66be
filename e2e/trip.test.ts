import { dayAfter, tripClock } from '@golf/core/trips/localTime';
import { readFile } from 'node:fs/promises';
import { addItem, DAYS, startTrip, teeSheetOn } from '../server/src/testing/trips';
import { addCourse, befriend, cardOverPar, expect, PARS, playRound, score, screenshot, test } from './support';
import { button, GUESTS, HOTEL, look, openTab } from './support/trip';

test('an organiser plans a trip from nothing', async ({ golfer }) => {
  test.slow();
  const [ana, ben] = [await golfer('Ana'), await golfer('Ben')];
  const { page } = ana;
  await befriend(ana, ben);
  await addCourse(ana, {}, { name: 'Quarry Dunes' });

  await page.goto('/trip');
  await expect(page.getByText('No trips coming up')).toBeVisible();
  await button(page, 'New trip').click();
  await page.getByLabel('Trip name').fill('Fife Week');
  await button(page, 'Create trip').click();
  await expect(page.getByText('Choose where the trip is').first()).toBeVisible();
  await button(page, 'Where: Choose a place').click();
  await page.getByRole('textbox', { name: 'Search places' }).fill('Saint Andrews');
  await button(page, /^Saint Andrews.*Scotland/)
    .first()
    .click();
  await page.getByLabel('First day').fill(DAYS[0]);
  await expect(page.getByLabel('Last day')).toHaveValue(DAYS[2]);
  await expect(page.getByText(/Europe\/London/)).toBeVisible();
  await look(page, 'new');
  await button(page, 'Create trip').click();

  await expect(page.getByText('Get the trip ready')).toBeVisible();
  await look(page, 'empty');
  await button(page, /^Add players/).click();
  await button(page, 'Invite Ben').click();
  await expect(page.getByText('Invited', { exact: true })).toBeVisible();
  for (const [at, name] of GUESTS.entries()) {
    await page.getByLabel('Guest’s name').fill(name);
    await page.getByLabel('Handicap index (optional)').fill(`${4 + at * 3},5`);
    await button(page, 'Add guest').click();
    await expect(page.getByLabel('Guest’s name')).toHaveValue('');
  }
  await look(page, 'add-players');

  await ben.page.goto('/trip');
  await expect(ben.page.getByText('Ana invited you').first()).toBeVisible();
  await look(ben.page, 'invitation');
  await button(ben.page, 'Accept Fife Week').click();
  await expect(page.getByText('On the trip', { exact: true })).toBeVisible();
  await button(page, 'Back').click();

  await openTab(page, 'Group');
  await button(page, 'Cup teams').click();
  await expect(page.getByLabel('First team')).toHaveValue('Blues');
  await look(page, 'cup-teams');
  await button(page, 'Start the cup').click();
  await expect(page.getByText('Reds · 4 players')).toBeVisible();
  await look(page, 'players');

  await openTab(page, 'Foursomes');
  for (const round of [1, 2]) {
    await button(page, 'Add a round').click();
    await button(page, 'Course: Choose a course').click();
    await page.getByRole('textbox', { name: 'Search courses' }).fill('Quarry Dunes');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^Quarry Dunes/ })
      .click();
    if (round === 1) {
      await page.getByLabel('First tee time').fill('08:10');
      await button(page, /^Add Match/).click();
      await look(page, 'tee-times');
    }
    await expect(page.getByText('Groups go out at 08:10, 08:20')).toBeVisible();
    await button(page, 'Save and draw groups').click();
    if (round === 1) await button(page, 'Done').click();
  }

  await button(page, 'Mix both rounds').click();
  await expect(page.getByText(/repeat pairings over 2 rounds/)).toBeVisible();
  await expect(button(page, 'Mix both rounds')).toBeEnabled();
  const players = (group: string) => page.getByRole('group', { name: group }).getByRole('checkbox');
  const [first, second] = [
    await players('Group 1').first().textContent(),
    await players('Group 2').first().textContent(),
  ];
  await players('Group 1').first().click();
  await look(page, 'foursomes');
  await players('Group 2').first().click();
  await expect(players('Group 1').first()).toHaveText(second!);
  await expect(players('Group 2').first()).toHaveText(first!);
  await page.getByRole('checkbox', { name: /^Ben/ }).click();
  await button(page, 'Sit out').click();
  await button(page, 'Save groups').click();
  await button(page, 'Done').click();
  await expect(page.getByText('Sitting out: Ben')).toBeVisible();
  await look(page, 'rounds-list');
  await expect(ben.page.getByRole('region', { name: 'Your next tee time' })).toContainText('Quarry Dunes');

  await button(page, 'Trip options').click();
  const download = page.waitForEvent('download');
  await button(page, /^Add to calendar/).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('BEGIN:VEVENT');

  await button(page, 'Trip options').click();
  await button(page, /^Delete trip/).click();
  await look(page, 'delete');
  await button(page, 'Delete trip').click();
  await expect(page.getByText('No trips coming up')).toBeVisible();
  await expect(ben.page.getByText('Not found')).toBeVisible();
});

test('a member in another time zone sees where to be, follows the scores and leaves', async ({ golfer }) => {
  test.slow();
  const [ana, ben] = [await golfer('Ana'), await golfer('Ben', { timezoneId: 'America/New_York' })];
  const { page } = ben;
  const today = tripClock(Date.now(), 'Europe/London').day;
  const tomorrow = dayAfter(today, 1);
  const trip = await startTrip(ana, [ben, ...GUESTS], { startDate: today, endDate: dayAfter(today, 2) });
  const [blues, reds] = [0, 1].map((side) => Object.values(trip.ids).filter((_, at) => at % 2 === side));
  await ana.put(`${trip.path}/cup`, {
    teams: [
      { name: 'Blues', memberIds: blues },
      { name: 'Reds', memberIds: reds },
    ],
  });
  await addItem(trip, { ...HOTEL, day: today, time: '16:00' });
  const games = [{ type: 'match', stake: 2, singles: true }];
  const sheet = teeSheetOn(trip, await addCourse(ana), { day: tomorrow, games });
  const [, anasRound] = await sheet.save([
    ['Ben', ...GUESTS.slice(0, 3)],
    ['Ana', ...GUESTS.slice(3)],
  ]);

  await page.goto('/');
  await expect(button(page, /^Fife Week.*Tomorrow 08:10/)).toBeVisible();
  await look(page, 'home');
  await button(page, /^Fife Week/).click();
  const next = page.getByRole('region', { name: 'Your next tee time' });
  await expect(next).toContainText('08:10 Tomorrow');
  await expect(next).toContainText(`With ${GUESTS[0]}, Dev Rao and Eli Stone`);
  await expect(next).toContainText(/Leave by 07:\d\d.* from Harbour Hotel/);
  await expect(page.getByText(/Times are London time/)).toBeVisible();
  await expect(button(page, /^Add to/)).toHaveCount(0);
  await look(page, 'member');
  await expect(page.getByText('Check in')).toBeInViewport();
  await page.mouse.wheel(0, 600);
  await screenshot(page, 'trip-member-days');

  await openTab(page, 'Rounds');
  await expect(page.getByText('No scores yet')).toBeVisible();
  await ana.post(`/rounds/${anasRound.id}/host`, { userId: ana.id });
  await score(ana, anasRound, [cardOverPar(9), [3, 3, 3, 3, ...PARS.slice(4)], cardOverPar(14), cardOverPar(4)]);
  await ana.post(`/rounds/${anasRound.id}/lock`, {});
  await expect(page.getByRole('list', { name: 'Overall, gross' }).getByRole('button').first()).toHaveAccessibleName(
    /^1, Fay Wu/,
  );
  await look(page, 'leaderboard');
  await openTab(page, 'Cup');
  await expect(page.getByRole('region', { name: 'Cup score' })).toContainText('2½ of 4 points wins the cup');
  await look(page, 'cup');
  await page.getByRole('tab', { name: 'Cards' }).press('Space');
  await expect(button(page, /^Harbour Links.*Fay Wu/)).toBeVisible();
  await look(page, 'cards');
  await openTab(page, 'Settlement');
  await expect(page.getByRole('list', { name: 'Payments' })).toContainText('pays Fay Wu');
  await look(page, 'settlement');
  await ana.post(`${trip.path}/posts`, { id: crypto.randomUUID(), text: 'Wind is up on the back nine.' });
  await openTab(page, 'Feed');
  await expect(page.getByText('Wind is up on the back nine.')).toBeVisible();
  await expect(button(page, /^Delete post/)).toHaveCount(0);
  await look(page, 'feed');

  await button(page, 'Trip options').click();
  await button(page, 'Leave trip').click();
  await page.getByRole('dialog', { name: 'Leave Fife Week?' }).getByRole('button', { name: 'Leave trip' }).click();
  await expect(page.getByText('No trips coming up')).toBeVisible();

  await ana.patch(trip.path, { visibility: 'public' });
  await page.goto(`/trip/${trip.id}`);
  await expect(page.getByText('Organised by Ana')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Itinerary' })).toHaveCount(0);
  await look(page, 'outsider');
});

test('an organiser moves the dates, takes a suggestion, links a round and corrects the board', async ({ golfer }) => {
  test.slow();
  const [ana, ben] = [await golfer('Ana'), await golfer('Ben')];
  const { page } = ana;
  await befriend(ana, ben);
  const trip = await startTrip(ana, ['Cara']);
  await addItem(trip, HOTEL);
  await ana.post(`${trip.path}/members`, { id: crypto.randomUUID(), userId: ben.id });
  await playRound(ana, [ana, 'Cara'], [cardOverPar(8), cardOverPar(9)]);

  await ben.page.goto(`/trip/${trip.id}`);
  await button(ben.page, 'Decline Fife Week').click();
  await button(ben.page, 'Decline invitation').click();
  await expect(ben.page.getByRole('heading', { name: 'Home' })).toBeVisible();

  await page.goto(`/trip/${trip.id}`);
  await button(page, 'Trip options').click();
  await look(page, 'menu');
  await button(page, /^Edit trip/).click();
  await page.getByLabel('First day').fill('2099-05-08');
  await expect(page.getByRole('checkbox', { name: 'Move the itinerary 7 days later' })).toBeChecked();
  await button(page, 'Change time zone').click();
  await page.getByLabel('Search time zones').fill('lisbon');
  await expect(button(page, /^Lisbon/)).toBeVisible();
  await look(page, 'time-zone');
  await button(page, /^Lisbon/).click();
  await page.getByRole('radio', { name: 'Friends' }).click();
  await look(page, 'edit');
  await button(page, 'Save trip').click();
  await expect(page.getByText('Harbour Hotel')).toBeVisible();
  expect(await ana.get(trip.path)).toMatchObject({
    endDate: '2099-05-10',
    timeZone: 'Europe/Lisbon',
    visibility: 'friends',
    items: [{ day: '2099-05-08', time: '12:00' }],
    members: [{ name: 'Ana' }, { name: 'Cara' }],
  });

  await openTab(page, 'Planner');
  await page.getByRole('textbox').fill('dinner');
  await button(page, /^Suggest/).click();
  await expect(button(page, /^Add .* itinerary/).first()).toBeVisible();
  await look(page, 'planner');
  await button(page, /^Add .* itinerary/)
    .first()
    .click();
  await button(page, 'Add item').click();
  await expect.poll(async () => (await ana.get(trip.path)).items).toHaveLength(2);

  await openTab(page, 'Rounds');
  await openTab(page, 'Cards');
  await button(page, 'Link a round').click();
  await button(page, /^Link Harbour Links/).click();
  await expect(button(page, /^Unlink Harbour Links/)).toBeVisible();
  await look(page, 'link');
  await button(page, 'Back').click();
  await expect(button(page, /^Harbour Links.*Ana 80/)).toBeVisible();

  await openTab(page, 'Leaderboard');
  await button(page, /^1, Ana, \+8/).click();
  await look(page, 'player');
  await button(page, 'Adjust strokes').click();
  await button(page, 'Add a stroke').click({ clickCount: 2 });
  await page.getByLabel('Reason').fill('Late on the tee');
  await page.getByLabel('Trip index').fill('-3');
  await button(page, 'Save').click();
  await expect(page.getByText(/Leave out the minus/)).toBeVisible();
  await look(page, 'adjust');
  await page.getByLabel('Trip index').fill('+3');
  await button(page, 'Save').click();
  await expect(button(page, /^2, Ana, \+10, 82 strokes.*\+2 adjusted/)).toBeVisible();

  const download = page.waitForEvent('download');
  await button(page, 'Export results as CSV').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('Cara');
  await button(page, 'Share the standings').click();
  await expect(button(page, 'Download image')).toBeEnabled();
  await look(page, 'share');
  await button(page, 'Close').click();

  await page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').last().click();
  await page.getByRole('checkbox', { name: 'This day counts' }).click();
  await page.getByRole('radio', { name: 'Overall' }).click();
  await expect(page.getByText(/^Not counting:/)).toBeVisible();

  await button(page, 'Share a join link').click();
  await expect(page.getByText(`/join/${trip.joinToken}`)).toBeVisible();
  await look(page, 'join-link');
  await button(page, 'Turn the link off').click();
  await button(page, 'Turn off').click();
  await expect(page.getByText('The join link no longer works')).toBeVisible();
  expect((await ana.get(trip.path)).joinToken).toBeNull();
});

test('an organiser undoes a wrong claim, removes a guest and hands the trip over', async ({ golfer }) => {
  const [ana, ben] = [await golfer('Ana'), await golfer('Ben')];
  const { page } = ana;
  const trip = await startTrip(ana, ['Cara']);
  await ben.post(`/trip-links/${trip.joinToken}`, { guestId: trip.ids.Cara });

  await page.goto(`/trip/${trip.id}?tab=group`);
  await button(page, /^Ben/).click();
  await look(page, 'member-options');
  await button(page, 'Give the place back to Cara').click();
  await button(page, 'Give back').click();
  await expect(page.getByRole('heading', { name: '3 players' })).toBeVisible();

  await button(page, /^Cara/).click();
  await button(page, 'Remove from the trip').click();
  await button(page, 'Remove').click();
  await expect(page.getByRole('heading', { name: '2 players' })).toBeVisible();

  await button(page, /^Ben/).click();
  await button(page, 'Make organiser').click();
  await button(page, 'Hand over').click();
  await expect(button(page, /^Ben.*Organiser/)).toBeVisible();
  await expect(button(page, 'Add players')).toHaveCount(0);
});
