import { dayAfter, tripClock } from '@golf/core/trips/localTime';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { rounds } from '../rounds/tables';
import { upload } from '../testing/media/files';
import { addCourse, score } from '../testing/rounds';
import { startTrip, teeSheetOn } from '../testing/trips';
import { useServer } from '../testing/useServer';
import { clearStrayDrafts } from './strayDrafts';

const server = useServer();
const inDays = (days: number) => dayAfter(tripClock(Date.now(), 'Europe/London').day, days);

it("keeps a deleted trip's drafts of the past week and those with photos, and clears the rest", async () => {
  const ana = await server.signUp('Ana');
  const course = await addCourse(ana);
  const trip = await startTrip(ana, [], { startDate: inDays(-10), endDate: inDays(3) });
  const drafts = [];
  for (const days of [-10, -1, 0, 2, 3]) {
    drafts.push(...(await teeSheetOn(trip, course, { day: inDays(days) }).save([['Ana']])));
  }
  const [, yesterdays, todays, , pictured] = drafts;
  const photo = await upload(ana, { roundId: pictured.id });
  const statuses = () =>
    Promise.all(drafts.map(async ({ id }) => (await ana.send('GET', `/rounds/${id}`)).body.status));

  await ana.delete(trip.path);
  await clearStrayDrafts(server.db);
  expect(await statuses()).toEqual([undefined, 'draft', 'draft', undefined, 'in_progress']);
  expect((await ana.send('GET', `/media/${photo.id}`)).status).toBe(200);

  await score(ana, yesterdays, [[4]]);
  for (const { id } of [yesterdays, todays])
    await server.db
      .update(rounds)
      .set({ date: inDays(-9) })
      .where(eq(rounds.id, id));
  await clearStrayDrafts(server.db);
  expect(await statuses()).toEqual([undefined, 'in_progress', undefined, undefined, 'in_progress']);
});
