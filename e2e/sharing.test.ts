import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { tripWith } from '../server/src/testing/media/albums';
import { upload } from '../server/src/testing/media/files';
import { scenery } from '../server/src/testing/media/scenery';
import { cardOverPar, expect, playRound, test } from './support';
import { button, look } from './support/trip';

const TEN = ['Ben', 'Cara', 'Dev', 'Maximiliana Featherstonehaugh-Cholmondely', 'Eli', 'Fay', 'Gus', 'Hana', 'Ivo'].map(
  (name) => name.slice(0, 40),
);

async function downloadPoster(page: Page, name: string) {
  await expect(button(page, 'Download image')).toBeEnabled();
  await look(page, `${name}-dialog`);
  const downloading = page.waitForEvent('download');
  await button(page, 'Download image').click();
  const download = await downloading;
  if (process.env.SCREENSHOTS) await download.saveAs(`${process.env.SCREENSHOTS}/${name}.jpg`);
  const image = sharp(await readFile(await download.path()));
  const [red, , blue] = await image.clone().extract({ left: 20, top: 20, width: 1, height: 1 }).raw().toBuffer();
  return { name: download.suggestedFilename(), ...(await image.metadata()), cornerIsRed: red - blue > 200 };
}

for (const guests of [[], TEN]) {
  test(`the recap of ${guests.length + 1} downloads as an image`, async ({ golfer }) => {
    const ana = await golfer('Ana', { deviceScaleFactor: guests.length ? 3 : 1 });
    const cards = [ana, ...guests].map((_, at) =>
      cardOverPar(at * 3 + 2).map((strokes, hole) => strokes - Number((hole + at) % 7 === 0)),
    );
    const games = (ids: string[]) =>
      guests.length ? [{ type: 'skins' }, { type: 'nassau', config: { playerIds: ids.slice(0, 2) } }] : [];
    const round = await playRound(ana, [ana, ...guests], cards, { games });
    if (guests.length) await upload(ana, { roundId: round.id, hole: 7 });
    await ana.page.goto(`/round/${round.id}/recap`);
    await button(ana.page, /^Share/)
      .first()
      .click();
    await expect(ana.page.getByTestId('poster')).toContainText(guests.length ? 'Ana wins on −1' : 'Ana71−1');
    expect(await downloadPoster(ana.page, `recap-${guests.length + 1}`)).toMatchObject({
      name: 'Harbour Links 2026-06-01.jpg',
      width: 1080,
      cornerIsRed: guests.length > 0,
    });
  });
}

test('a trip’s standings download as an image', async ({ golfer }) => {
  const ana = await golfer('Ana', { deviceScaleFactor: 2 });
  const { id: tripId } = await tripWith(ana);
  const seats = TEN.map((guestName) => ({ guestName, tripMemberId: crypto.randomUUID() }));
  for (const { guestName, tripMemberId: id } of seats) await ana.post(`/trips/${tripId}/members`, { id, guestName });
  await playRound(
    ana,
    [ana, ...seats],
    [ana, ...seats].map((_, at) => cardOverPar(at * 2)),
    { tripId },
  );
  await upload(ana, { tripId }, await scenery(0));
  await ana.page.goto(`/trip/${tripId}?tab=rounds`);
  await button(ana.page, /^Share.*standings/i).click();
  await expect(ana.page.getByTestId('poster')).toContainText(/Ana (wins|leads) on level par/);
  expect(await downloadPoster(ana.page, 'standings')).toMatchObject({ name: 'Fife standings.jpg', width: 1080 });
});
