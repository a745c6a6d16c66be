import type { Page } from '@playwright/test';
import { addItem, DAYS, startTrip, teeSheetOn } from '../server/src/testing/trips';
import { addCourse, cardOverPar, expect, expectAccessible, score, test } from './support';
import { HOTEL, openTab } from './support/trip';

const NAMES = ['Ana', 'Maximiliana Cole', 'Bartholomew Rao', 'Wilhelmina Stone'];

/** Those of these words that are on screen and broken across lines, or cut short. */
function mangled(page: Page, words: string[]) {
  return page.evaluate((wanted) => {
    const found: string[] = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let text = texts.nextNode(); text; text = texts.nextNode()) {
      for (const word of wanted) {
        const at = text.textContent.indexOf(word);
        if (at < 0 || !text.parentElement.checkVisibility({ visibilityProperty: true })) continue;
        const range = document.createRange();
        range.setStart(text, at);
        range.setEnd(text, at + word.length);
        const [line, ...more] = range.getClientRects();
        const box = text.parentElement.getBoundingClientRect();
        if (more.some(({ top }) => top !== line.top) || line.right > box.right + 1 || line.top >= box.bottom)
          found.push(word);
      }
    }
    return found;
  }, words);
}

// A browser enlarges text by zooming, which narrows the page: this is a 320 px phone at 130%.
test('large text on a small phone breaks no name, in the dark', async ({ golfer }) => {
  const ana = await golfer('Ana', { viewport: { width: 246, height: 1200 }, colorScheme: 'dark' });
  const { page } = ana;
  const trip = await startTrip(ana, NAMES.slice(1));
  const teams = ['Blues', 'Reds'].map((name, side) => ({
    name,
    memberIds: NAMES.filter((_, at) => at % 2 === side).map((player) => trip.ids[player]),
  }));
  await ana.put(`${trip.path}/cup`, { teams });
  await addItem(trip, { ...HOTEL, time: '07:00' });
  const course = await addCourse(ana, {}, { name: 'Championship Links' });
  const games = [{ type: 'match', stake: 2 }];
  const [round] = await teeSheetOn(trip, course, { games }).save([NAMES]);
  await score(ana, round, [4, 9, 12, 15].map(cardOverPar));
  await teeSheetOn(trip, course, { day: DAYS[1], games }).save([NAMES]);

  async function expectWhole(shown: string | RegExp) {
    await expect(page.getByText(shown).first()).toBeVisible();
    expect(await mangled(page, ['Championship', 'Maximiliana', 'Bartholomew', 'Wilhelmina'])).toEqual([]);
    await expectAccessible(page);
  }

  await page.goto(`/trip/${trip.id}`);
  await expectWhole('Round 1 · 1 group');
  await openTab(page, 'Group');
  await expectWhole('Reds · 2 players');
  await openTab(page, 'Rounds');
  await expectWhole('76 in 18 holes');
  await openTab(page, 'Cup');
  await expectWhole('To play');
  await openTab(page, 'Settlement');
  await expectWhole(/ pays /);
  await page.goto(`/trip/${trip.id}/foursomes`);
  await expectWhole(/meet twice/);
  await page.goto(`/trip/${trip.id}/cup`);
  await expectWhole('Second team');
});
