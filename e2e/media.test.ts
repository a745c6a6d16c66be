import type { Page, Route } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { tripWith } from '../server/src/testing/media/albums';
import { picture, upload, video, videoLasting } from '../server/src/testing/media/files';
import { scenery } from '../server/src/testing/media/scenery';
import { befriend, cardOverPar, expect, playRound, score, screenshot, startRound, test } from './support';
import { scorecard } from './support/scorecard';
import { button, look } from './support/trip';

const jpeg = (buffer: Buffer, name = 'photo.jpg') => ({ name, mimeType: 'image/jpeg', buffer });
const mediaOf = async (golfer, roundId: string) => (await golfer.get(`/rounds/${roundId}/media`)).items;
const storedUploads = (page: Page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('upload:')));

/** Answers the open dialog's picker with these files. */
async function choose(page: Page, files: ReturnType<typeof jpeg>[], source = 'Choose from library') {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('dialog').getByRole('button', { name: source }).click();
  await (await chooser).setFiles(files);
}

/** A round of Ana's, open on her phone with hole 7 to play. */
async function onHoleSeven(ana) {
  const round = await startRound(ana);
  await score(ana, round, [[4, 4, 3, 5, 4, 4]]);
  await ana.page.goto(`/round/${round.id}`);
  await button(ana.page, 'Camera, hole 7').click();
  return round;
}

test('a photo taken on hole 7 is compressed upright, and the recap lists it there', async ({ golfer }) => {
  const ana = await golfer('Ana');
  const { page } = ana;
  const round = await onHoleSeven(ana);
  await look(page, 'add-to-hole');
  const exif = { IFD2: { DateTimeOriginal: '2026:06:01 09:41:07' } };
  const sideways = await picture(4000, 3000).withExif(exif).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  await choose(page, [jpeg(sideways)], 'Take a photo');
  await expect(button(page, 'Camera, hole 7, 1 added')).toBeVisible();
  await expect
    .poll(() => mediaOf(ana, round.id))
    .toMatchObject([{ hole: 7, width: 1536, height: 2048, cameraTime: '2026-06-01T09:41:07' }]);

  const card = scorecard(page);
  await card.openLockDialog();
  await card.confirmLock();
  await expect(page.getByRole('group', { name: 'Hole 7' }).getByRole('button', { name: 'Photo by Ana' })).toBeVisible();
});

test('a photo taken with no signal survives a reload, and is sent once', async ({ golfer }) => {
  const ana = await golfer('Ana', { serviceWorkers: 'allow' });
  const { page, context } = ana;
  const round = await onHoleSeven(ana);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  await choose(page, [jpeg(await scenery(1))], 'Take a photo');
  await expect(button(page, 'Camera, hole 7, 1 added')).toBeVisible();

  await page.reload();
  await button(page, 'Camera, hole 7, 1 added').click();
  const pending = button(page, 'Photo by you, hole 7, pending');
  await expect(pending.locator('img').last()).toHaveJSProperty('naturalWidth', 1600);
  await look(page, 'pending');

  await context.setOffline(false);
  await expect(button(page, 'Photo by Ana, hole 7')).toBeVisible();
  expect(await mediaOf(ana, round.id)).toHaveLength(1);
  expect(await storedUploads(page)).toEqual([]);
});

test('an upload that hangs holds up no score, and one that is refused offers Retry', async ({ golfer }) => {
  const ana = await golfer('Ana');
  const { page } = ana;
  const round = await onHoleSeven(ana);
  const held = new Promise<Route>((resolve) =>
    page.route('**/media', (route) => (route.request().method() === 'POST' ? resolve(route) : route.fallback())),
  );
  await choose(page, [jpeg(await scenery(2))]);
  const route = await held;
  const card = scorecard(page);
  await card.cell('Ana', 7).click();
  await card.enter(3);
  await expect.poll(async () => (await ana.get(`/rounds/${round.id}`)).scores).toHaveLength(7);

  await route.fulfill({ status: 413, body: 'Request Entity Too Large' });
  await page.unrouteAll();
  await button(page, /^Camera, .*an upload failed$/).click();
  await expect(page.getByText('1 upload failed. It is too large for this server.')).toBeVisible();
  await look(page, 'failed');
  await button(page, 'Retry').click();
  await expect.poll(() => mediaOf(ana, round.id)).toMatchObject([{ hole: 7 }]);
});

test('a photo whose round someone else deleted can be saved and removed from Home', async ({ golfer }) => {
  const [ana, ben] = [await golfer('Ana'), await golfer('Ben')];
  const { page, context } = ben;
  await befriend(ana, ben);
  const round = await startRound(ana, [ana, ben]);
  await page.goto(`/round/${round.id}`);
  await button(page, 'Camera, hole 1').click();
  await context.setOffline(true);
  await choose(page, [jpeg(await scenery(1))], 'Take a photo');
  await expect(button(page, 'Camera, hole 1, 1 added')).toBeVisible();
  await ana.delete(`/rounds/${round.id}`);
  await context.setOffline(false);
  await expect(page.getByText(/A photo was not sent/)).toBeVisible();

  await page.goto('/');
  await expect(page.getByText('1 upload failed.')).toBeVisible();
  await button(page, 'Review').click();
  await expect(page.getByText(/Its round or trip is gone/)).toBeVisible();
  await look(page, 'stranded');
  const download = page.waitForEvent('download');
  await button(page, 'Share or save').click();
  expect(await sharp(await readFile(await (await download).path())).metadata()).toMatchObject({ width: 1600 });

  await button(page, 'Delete').click();
  await button(page, 'Delete photo').click();
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
  await expect(page.getByText('1 upload failed.')).toHaveCount(0);
  await expect.poll(() => storedUploads(page)).toEqual([]);
});

test('a photo that arrived unbeknown to the phone, and was then deleted, is dropped quietly', async ({ golfer }) => {
  const ana = await golfer('Ana');
  const { page } = ana;
  const round = await onHoleSeven(ana);
  await page.route(
    (url) => url.pathname === '/media',
    async (route) => {
      const [id] = (await storedUploads(page))[0].split(':').slice(-1);
      await upload(ana, { id, roundId: round.id });
      await ana.delete(`/media/${id}`);
      await route.continue();
    },
  );
  const reply = page.waitForResponse((response) => response.request().method() === 'POST' && response.status() === 409);
  await choose(page, [jpeg(await scenery(1))]);
  await reply;
  await expect.poll(() => storedUploads(page)).toEqual([]);
  await expect(button(page, 'Camera, hole 7')).toBeVisible();
});

test('a long video is refused before upload, and a short one gets a poster and plays', async ({ golfer }) => {
  const ana = await golfer('Ana');
  const { page } = ana;
  const round = await onHoleSeven(ana);
  await choose(page, [
    { name: 'long.mp4', mimeType: 'video/mp4', buffer: await videoLasting(75) },
    { name: 'swing.mov', mimeType: 'video/quicktime', buffer: video('mov') },
  ]);
  await expect(page.getByText('long.mp4: This video is 75 seconds long. Trim it to 60 seconds or less.')).toBeVisible();
  await button(page, 'Video by Ana, hole 7').click();
  expect(await mediaOf(ana, round.id)).toMatchObject([{ kind: 'video', thumbnailUrl: expect.any(String) }]);

  await look(page, 'viewer-video');
  await button(page, 'Play').click();
  await page.waitForFunction(() => (document.querySelector('video')?.currentTime ?? 0) > 0);
});

test('the viewer swipes, zooms, moves and deletes', async ({ golfer }) => {
  const [ana, ben] = [await golfer('Ana'), await golfer('Ben')];
  const { page } = ana;
  await befriend(ana, ben);
  const { id: roundId } = await playRound(ana, [ana, ben], [cardOverPar(9), cardOverPar(12)]);
  await upload(ben, { roundId, hole: 2 }, await scenery(1));
  await upload(ana, { roundId, hole: 5 }, await scenery(2, 1200, 1600));
  await upload(ana, { roundId }, await scenery(3));
  await page.goto(`/round/${roundId}/recap`);
  await expect(button(page, 'Cover: Photo by Ben, hole 2')).toBeVisible();
  await screenshot(page, 'recap-hero');
  await button(page, 'Add photos').scrollIntoViewIfNeeded();
  await screenshot(page, 'recap-gallery');
  await button(page, 'Photo by Ben, hole 2').click();
  await expect(page.getByText('1 of 3')).toBeVisible();
  await expect(button(page, 'Delete')).toBeHidden();

  const pictureOf = (name: string) => page.getByRole('img', { name });
  await expect(pictureOf('Photo by Ben')).toBeInViewport();
  await page.mouse.move(340, 400);
  await page.mouse.down();
  await page.mouse.move(40, 400, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: 'Hole 5 · Harbour Links' })).toBeVisible();
  await expect.poll(async () => (await pictureOf('hole 5').boundingBox())!.x).toBe(0);
  await look(page, 'viewer');
  await page.mouse.dblclick(200, 400, { delay: 30 });
  await expect.poll(async () => (await pictureOf('hole 5').boundingBox())!.width).toBeGreaterThan(780);

  await button(page, 'Move to another hole').click();
  await look(page, 'move');
  await page.getByRole('radio', { name: 'Hole 1', exact: true }).click();
  await expect(page.getByText('1 of 3')).toBeVisible();
  await expect(pictureOf('Photo by Ana, hole 1')).toBeInViewport({ ratio: 0.9 });
  await button(page, 'Delete').click();
  await button(page, 'Delete photo').click();
  await expect(page.getByText('1 of 2')).toBeVisible();
  await expect(pictureOf('Photo by Ben')).toBeInViewport({ ratio: 0.9 });
  expect(await mediaOf(ben, roundId)).toMatchObject([{ hole: 2 }, { hole: null }]);
});

test('a trip takes several at once, gathers them by day and shows them live in the feed', async ({ golfer }) => {
  const [ana, ben] = [await golfer('Ana'), await golfer('Ben')];
  const { page } = ana;
  await befriend(ana, ben);
  const { id: tripId } = await tripWith(ana, [ben]);
  const { id: roundId } = await startRound(ben, [ben], { tripId, date: '2026-06-01' });
  await ben.page.goto(`/trip/${tripId}?tab=feed`);
  await page.goto(`/trip/${tripId}?tab=feed`);
  await page.getByRole('tab', { name: 'Photos' }).click();
  await expect(page.getByText('No photos yet')).toBeVisible();
  await look(page, 'no-photos');
  for (const hole of [3, 7]) await upload(ben, { roundId, hole }, await scenery(hole));

  const dinner = async (number: number) =>
    sharp(await scenery(number))
      .withExif({ IFD2: { DateTimeOriginal: `2026:06:02 23:5${number}:00` } })
      .toBuffer();
  await button(page, 'Add photos').click();
  await choose(
    page,
    await Promise.all([1, 2, 4, 5].map(async (number) => jpeg(await dinner(number), `${number}.jpg`))),
  );
  await expect(button(page, 'Photo by Ana')).toHaveCount(4);
  await expect(page.getByRole('heading', { name: /June? 2026/ })).toHaveText([/Tue,? 2 Jun/, /Mon,? 1 Jun/]);
  await expect(button(ben.page, /^Photo by Ana.* more$/)).toBeVisible();
  await look(page, 'gallery');
  await look(ben.page, 'photo-feed');
});
