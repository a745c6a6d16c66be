import { befriend, expect, expectAccessible, score, screenshot, startRound, test } from './support';
import { roundForm } from './support/newRound';
import { scorecard } from './support/scorecard';

async function fromMenu(page, item: string) {
  await page.getByRole('button', { name: 'Round menu' }).click();
  await page.getByRole('dialog').getByRole('button', { name: item }).click();
}

test("the host changes players, handicaps and games mid-round, and a friend's phone follows", async ({ golfer }) => {
  const [ana, ben] = [await golfer('Ana'), await golfer('Ben')];
  await befriend(ana, ben);
  const round = await startRound(ana, [ana, ben, 'Cara', 'Dev'], { games: () => [{ type: 'skins' }] });
  await score(ana, round, [[5], [4], [3], [6]]);
  await ben.page.goto(`/round/${round.id}`);
  await expect(ben.page.getByRole('button', { name: /Skins.*Cara 1/ })).toBeVisible();

  const { page } = ana;
  const form = roundForm(page);
  await page.goto(`/round/${round.id}`);
  await fromMenu(page, 'Edit round');
  await form.button('Remove Cara').click();
  await expect(page.getByText('Saving will delete their 1 score.')).toBeVisible();
  await expectAccessible(page);
  await form.button('Remove with scores').click();
  await form.addGuests('Eli');
  await page.getByRole('button', { name: /^Dev Guest/ }).click();
  await form.field('Course handicap').fill('+2');
  await page.getByRole('checkbox', { name: 'Withdrawn' }).click();
  await expectAccessible(page);
  await screenshot(page, 'edit-player');
  await form.button('Done').click();
  await expect(form.game('Skins')).toContainText('Ana, Ben, Dev');
  await expectAccessible(page);
  await screenshot(page, 'edit');
  await form.button('Save changes').click();

  await expect(page).toHaveURL(`/round/${round.id}`);
  await expect(ben.page.getByRole('button', { name: /Skins.*Ben 1/ })).toBeVisible();
  expect((await ana.get(`/rounds/${round.id}`)).players).toMatchObject([
    { name: 'Ana' },
    { name: 'Ben', userId: ben.id },
    { name: 'Dev', courseHandicap: -2, withdrawn: true },
    { name: 'Eli' },
  ]);
});

test("a link gives a guest's seat to whoever opens it, until it is revoked or used", async ({ golfer }) => {
  const [ana, cara] = [await golfer('Ana'), await golfer('Cara Lindqvist')];
  const round = await startRound(ana, [ana, 'Cara']);
  await score(ana, round, [[5], [3]]);
  const { button } = roundForm(ana.page);
  const invite = async () => {
    await ana.page.getByRole('button', { name: 'Invite Cara' }).click();
    return ana.page.getByText(/\/seat\//).innerText();
  };
  await ana.page.goto(`/round/${round.id}`);
  await fromMenu(ana.page, 'Round options');
  const revoked = await invite();
  await expectAccessible(ana.page);
  await screenshot(ana.page, 'seat-link');
  await button('Revoke link').click();
  await expect(ana.page.getByText('The link no longer works')).toBeVisible();
  await cara.page.goto(revoked);
  await expect(cara.page.getByText('This link no longer works')).toBeVisible();

  await cara.page.goto(await invite());
  await expect(cara.page.getByText('Are you Cara?')).toBeVisible();
  await screenshot(cara.page, 'seat-claim');
  await cara.page.getByRole('button', { name: 'Take this seat' }).click();
  await expect(scorecard(cara.page).total('Cara Lindqvist', 3)).toBeVisible();
  await expect(ana.page.getByRole('dialog')).toBeHidden();
});

test('the host hands over and leaves, and the new host discards the round', async ({ golfer }) => {
  const [ana, ben] = [await golfer('Ana'), await golfer('Ben')];
  await befriend(ana, ben);
  const round = await startRound(ana, [ana, ben, 'Cara']);
  const [anas, bens] = [roundForm(ana.page), roundForm(ben.page)];
  for (const { page } of [ana, ben]) await page.goto(`/round/${round.id}/options`);
  await expect(ben.page.getByText('You can take over once they have been away for 15 minutes.')).toBeVisible();
  await expectAccessible(ana.page);
  await screenshot(ana.page, 'options');

  await anas.button('Make Ben the host').click();
  await anas.button('Change host').click();
  await expect(ben.page.getByText('You are the host')).toBeVisible();
  await anas.button('Leave round').click();
  await anas.button('Leave').click();
  await expect(ana.page.getByText('No rounds yet')).toBeVisible();

  await expect(bens.button('Invite Ana')).toBeVisible();
  await bens.button('Discard round').click();
  await bens.button('Discard').click();
  await expect(ben.page.getByText('No rounds yet')).toBeVisible();
  await expect.poll(async () => (await ben.send('GET', `/rounds/${round.id}`)).status).toBe(404);
});

test("in a trip's round a player takes over as host, and seats another member", async ({ golfer, server }) => {
  const [ana, ben] = [await server.signUp('Ana'), await golfer('Ben')];
  await befriend(ana, ben);
  const [tripId, memberId] = [crypto.randomUUID(), crypto.randomUUID()];
  const place = { locationName: 'St Andrews', lat: 56.34, lng: -2.8 };
  await ana.post('/trips', { id: tripId, name: 'Fife', startDate: '2026-06-01', endDate: '2026-06-03', ...place });
  await ana.post(`/trips/${tripId}/members`, { id: crypto.randomUUID(), userId: ben.id });
  await ana.post(`/trips/${tripId}/members`, { id: memberId, guestName: 'Cara', handicapIndex: 14 });
  await ben.post(`/trips/${tripId}/accept`);
  const round = await startRound(ana, [ana, ben], { tripId });

  const { button } = roundForm(ben.page);
  await ben.page.goto(`/round/${round.id}`);
  await fromMenu(ben.page, 'Round options');
  await button('Take over as host').click();
  await button('Change host').click();
  await button('Back').click();
  await fromMenu(ben.page, 'Edit round');
  await button('Add Cara as a guest').click();
  await button('Save changes').click();
  await expect
    .poll(() => ana.get(`/rounds/${round.id}`))
    .toMatchObject({ hostId: ben.id, players: [{}, {}, { tripMemberId: memberId, courseHandicap: 14 }] });
});

test('a seat link opened while signed out carries on after a first sign-in', async ({ page, server }) => {
  const ana = await server.signUp('Ana');
  const round = await startRound(ana, [ana, 'Cara']);
  await score(ana, round, [[5], [3]]);
  const { token } = await ana.post(`/rounds/${round.id}/players/${round.players[1].id}/link`);
  const { button, field } = roundForm(page);
  await page.goto(`/seat/${token}`);
  await button('Be someone else').click();
  await field('Who are you?').fill('seated');
  await button('Sign in').click();
  await field('Your name').fill('Cara Moss');
  await button('Continue').click();
  await expect(page.getByText('Are you Cara?')).toBeVisible();
  await expectAccessible(page);
  await button('Take this seat').click();
  await expect(scorecard(page).total('Cara Moss', 3)).toBeVisible();
});
