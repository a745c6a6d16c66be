import { befriend, cell, expect, PARS, score, screenshot, startRound, test } from './support';
import { scorecard } from './support/scorecard';

async function twoPhones(golfer, seats = [], options = {}) {
  const [ana, ben] = [await golfer('Ana', options), await golfer('Ben', options)];
  await befriend(ana, ben);
  const round = await startRound(ana, [ana, ben, ...seats]);
  for (const { page } of [ana, ben]) {
    await page.goto(`/round/${round.id}`);
    await expect(scorecard(page).pad).toBeVisible();
  }
  return { ana, ben, round, host: scorecard(ana.page), player: scorecard(ben.page) };
}

test('five scores entered in airplane mode reach the second phone', async ({ golfer }) => {
  const { ana, host, player } = await twoPhones(golfer, ['Cara', 'Dev', 'Eli']);
  await ana.context.setOffline(true);
  await host.enter(3, 4, 5, 6, 7);
  await expect(host.status('Offline · 5 waiting')).toBeVisible();
  await screenshot(ana.page, 'scorecard-offline');
  await expect(player.cell('Ana', 1, 'no score')).toBeVisible();

  await ana.context.setOffline(false);
  for (const [seat, name] of ['Ana', 'Ben', 'Cara', 'Dev', 'Eli'].entries())
    await expect(player.cell(name, 1, seat + 3)).toBeVisible();
  await expect(host.status('Saved')).toBeVisible();
});

test('scores go through when the signal returns unannounced, on a network that blocks sockets', async ({ golfer }) => {
  const { ana, round, host } = await twoPhones(golfer);
  await ana.page.routeWebSocket(/realtime/, (socket) => socket.close());
  await ana.page.reload();
  await expect(host.pad).toBeVisible();
  await ana.page.route(/\/(rounds|time)/, (route) => route.abort());
  await host.enter(4);
  await expect(host.status('Offline · 1 waiting')).toBeVisible();
  await ana.put(`/rounds/${round.id}/scores`, { cells: [cell(round.players[1].id, 2, 7)] });

  await ana.page.unrouteAll();
  await expect(host.status('Saved')).toBeVisible();
  await expect(host.cell('Ben', 2, 7)).toBeVisible();
});

test('two tabs with no signal keep both their writes', async ({ golfer }) => {
  const { ana, round, host, player } = await twoPhones(golfer, ['Cara', 'Dev']);
  const secondTab = await ana.context.newPage();
  await secondTab.goto(`/round/${round.id}`);
  const second = scorecard(secondTab);
  await expect(second.pad).toBeVisible();
  await ana.context.setOffline(true);
  await host.enter(4, 5, 6, 7);
  await second.cell('Ana', 1, 4).click();
  await second.enter(3);
  await expect(host.cell('Ana', 1, 3)).toBeVisible();
  await ana.page.close();

  await ana.context.setOffline(false);
  for (const [name, strokes] of Object.entries({ Ana: 3, Ben: 5, Cara: 6, Dev: 7 }))
    await expect(player.cell(name, 1, strokes)).toBeVisible();
});

test('the host is warned of a player who is offline, who later sees which scores did not count', async ({ golfer }) => {
  const { ana, ben, host, player } = await twoPhones(golfer);
  await player.enter(4);
  await expect(host.cell('Ben', 1, 4)).toBeVisible();
  await ben.context.setOffline(true);
  await player.enter(5, 6);
  await host.openLockDialog();
  // The server takes up to two heartbeats to give up on a silent socket.
  await expect(ana.page.getByText('Ben is not connected')).toBeVisible({ timeout: 70_000 });
  await host.confirmLock();
  await expect.poll(async () => (await ana.get('/rounds')).items[0].status).toBe('locked');

  await ben.context.setOffline(false);
  await expect(ben.page).toHaveURL(/recap/);
  for (const text of ['2 scores did not count', 'Ben, hole 2: 5', 'Ben, hole 3: 6']) {
    await expect(ben.page.getByText(text).filter({ visible: true })).toBeVisible();
  }
  await screenshot(ben.page, 'did-not-count');
});

test('a lock asked for offline is asked again when another phone changed the card', async ({ golfer }) => {
  const { ana, ben, round, host } = await twoPhones(golfer);
  await score(ana, round, [PARS, PARS]);
  await expect(host.total('Ben', 72)).toBeVisible();
  await ana.context.setOffline(true);
  await expect(host.status('Offline')).toBeVisible();
  await host.openLockDialog();
  await host.confirmLock();
  await expect(ana.page).toHaveURL(/recap/);
  await ben.put(`/rounds/${round.id}/scores`, { cells: [cell(round.players[1].id, 18, 7)] });

  await ana.context.setOffline(false);
  await expect(ana.page.getByText('The card changed after you confirmed it. Check it, then lock again.')).toBeVisible();
  await host.confirmLock();
  await expect
    .poll(async () => (await ana.get('/rounds')).items[0])
    .toMatchObject({ status: 'locked', players: [{ gross: 72 }, { gross: 74 }] });
});

test('full storage is reported, and the score still goes out', async ({ golfer }) => {
  const { ana, host, player } = await twoPhones(golfer);
  await ana.context.setOffline(true);
  await ana.page.evaluate(() => {
    for (let size = 1 << 22; size >= 1; size >>= 1) {
      try {
        localStorage.setItem(`filler${size}`, 'x'.repeat(size));
      } catch {
        // The next, half as long, may fit.
      }
    }
  });
  await host.enter(4, 5, 6, 7, 8, 9);
  await expect(host.status('Storage full')).toBeVisible();
  await ana.context.setOffline(false);
  await expect(player.cell('Ben', 3, 9)).toBeVisible();
  await expect(host.status('Saved')).toBeVisible();
});
