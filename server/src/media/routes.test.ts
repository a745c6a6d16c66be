import { eq, sql } from 'drizzle-orm';
import { afterEach, beforeAll, expect, it, vi } from 'vitest';
import { rounds } from '../rounds/tables';
import { befriend } from '../testing/golfer';
import { cardOverPar, playRound, startRound } from '../testing/rounds';
import { startTrip } from '../testing/trips';
import { useServer } from '../testing/useServer';
import { trips } from '../trips/tables';
import { roundCoverUrl, tripCoverUrl } from './queries';
import { mediaStorage } from './store';
import { sweepMediaFiles } from './sweep';
import { mediaFiles } from './tables';
import { download, filesOn, tripWith } from '../testing/media/albums';
import { photo, upload, uploadForm, video } from '../testing/media/files';

const server = useServer();
let ana, ben, cara, stranger;
beforeAll(async () => {
  [ana, ben, cara, stranger] = await Promise.all(['Ana', 'Ben', 'Cara', 'Sam'].map(server.signUp));
  await befriend(ana, ben, cara);
});
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

const statusOf = async (golfer, path) => (await golfer.send('GET', path)).status;
const idsOf = (items) => items.map(({ id }) => id);

async function everyPage(golfer, path) {
  const items: { id: string; day: string }[] = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await golfer.get(path + (cursor && `?cursor=${cursor}`));
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

it('adds to a locked round, and lets only the owner move and delete, telling the players each time', async () => {
  const round = await playRound(ana, [ana, ben], [cardOverPar(9), cardOverPar(12)]);
  const { next, socket } = await ana.listen();
  const before = await filesOn(server);
  const item = await upload(ben, { roundId: round.id, hole: 7 });
  const path = `/media/${item.id}`;
  expect(await next('media.updated')).toEqual({ type: 'media.updated', roundId: round.id, tripId: null });

  for (const [golfer, status] of [
    [ana, 403],
    [stranger, 404],
  ]) {
    expect((await golfer.send('PATCH', path, { hole: 8 })).status).toBe(status);
    expect((await golfer.send('DELETE', path)).status).toBe(status);
  }
  await ben.patch(path, { hole: 8 });
  await next('media.updated');
  expect((await ana.get(`/rounds/${round.id}/media`)).items).toMatchObject([{ id: item.id, hole: 8 }]);

  await ben.delete(path);
  await next('media.updated');
  expect((await download(server, item.url)).status).toBe(404);
  expect(await filesOn(server)).toEqual(before);
  socket.close();
});

it('refuses a hole that the round does not play', async () => {
  const { id: roundId } = await startRound(ana, [ana], { holes: 'back' });
  const refused = await ana.send('POST', '/media', uploadForm({ roundId, hole: 7 }, await photo()));
  expect(refused.body.error).toMatchObject({ field: 'hole' });
  const { id } = await upload(ana, { roundId, hole: 10 });
  expect((await ana.send('PATCH', `/media/${id}`, { hole: 7 })).status).toBe(400);
});

it('follows its round’s visibility, and its owner’s own', async () => {
  const { id: roundId } = await playRound(ana, [ana, ben], [cardOverPar(9), cardOverPar(12)]);
  const [bens, anas] = [await upload(ben, { roundId, hole: 1 }), await upload(ana, { roundId, hole: 2 })];
  const coverFor = async ({ id }) =>
    (
      await server.db
        .select({ url: roundCoverUrl(id) })
        .from(rounds)
        .where(eq(rounds.id, roundId))
    )[0].url;
  for (const path of [`/media/${anas.id}`, `/media/${anas.id}/thumbnail`, `/rounds/${roundId}/media`]) {
    expect([await statusOf(ben, path), await statusOf(cara, path)]).toEqual([200, 404]);
    expect((await download(server, path)).status).toBe(401);
  }

  await ana.patch(`/rounds/${roundId}`, { visibility: 'friends' });
  const { items } = await cara.get(`/rounds/${roundId}/media`);
  expect(idsOf(items)).toEqual([anas.id]);
  expect([await statusOf(cara, `/media/${bens.id}`), await statusOf(stranger, `/media/${anas.id}`)]).toEqual([
    404, 404,
  ]);
  expect([await coverFor(ana), await coverFor(cara)]).toEqual(
    [bens.id, anas.id].map((id) => expect.stringContaining(id)),
  );
  expect((await cara.send('POST', '/media', uploadForm({ roundId }, await photo()))).status).toBe(403);
  expect((await download(server, (await coverFor(cara))!)).status).toBe(200);

  await ana.patch(`/rounds/${roundId}`, { visibility: 'private' });
  expect((await download(server, items[0].url)).status).toBe(404);
});

it('signs addresses that hold for the hour, then expire, and fit one viewer and one photo', async () => {
  const { id: roundId } = await startRound(ana, [ana, ben]);
  const [first, second] = [await upload(ana, { roundId, hole: 1 }), await upload(ana, { roundId, hole: 2 })];
  const urlAt = async (time: string) => {
    vi.setSystemTime(`${first.createdAt.slice(0, 10)}T${time}Z`);
    return (await ana.get(`/rounds/${roundId}/media`)).items[0].url;
  };
  const url = await urlAt('09:01:00');
  expect(await urlAt('09:59:00')).toBe(url);
  expect(await urlAt('10:59:00')).not.toBe(url);
  expect((await download(server, url)).status).toBe(200);
  for (const changed of [url.replace(first.id, second.id), url.replace(ana.id, ben.id), url.slice(0, -1)]) {
    expect((await download(server, changed)).status).toBe(404);
  }
  await urlAt('11:01:00');
  expect((await download(server, url)).status).toBe(404);
});

it('gathers a trip’s media by day, for members alone', async () => {
  const { id: tripId } = await tripWith(ana, [ben]);
  await server.db.update(trips).set({ visibility: 'public' }).where(eq(trips.id, tripId));
  const { id: roundId } = await startRound(ana, [ana], { tripId, date: '2026-06-02' });
  const dinner = await upload(ben, { tripId, cameraTime: '2026-06-01T23:30:00' });
  const drive = await upload(ana, { roundId, hole: 1 });
  const clip = await upload(ben, { tripId, cameraTime: '2026-06-03T09:00:00' }, video('mp4'));

  expect((await ben.get(`/trips/${tripId}/media`)).items).toMatchObject([
    { id: clip.id, day: '2026-06-03' },
    { id: drive.id, day: '2026-06-02', tripId, courseName: 'Harbour Links' },
    { id: dinner.id, day: '2026-06-01' },
  ]);
  const coverFor = async ({ id }) =>
    (
      await server.db
        .select({ url: tripCoverUrl(id) })
        .from(trips)
        .where(eq(trips.id, tripId))
    )[0].url;
  expect([await coverFor(ben), await coverFor(cara)]).toEqual([expect.stringContaining(drive.id), null]);
  for (const path of [`/trips/${tripId}/media`, `/media/${dinner.id}`, `/media/${drive.id}`]) {
    expect(await statusOf(cara, path)).toBe(404);
  }
  expect((await cara.send('POST', '/media', uploadForm({ tripId }, await photo()))).status).toBe(404);
});

it('pages both galleries with nothing missed or repeated', async () => {
  const { id: tripId } = await tripWith(ana);
  const { id: roundId } = await startRound(ana, [ana], { tripId });
  const [file, cameraTime] = [await photo(8, 8), '2026-06-01T08:00:00'];
  const added: { id: string; hole: number | null }[] = [];
  for (let at = 0; at < 56; at++) added.push(await upload(ana, { roundId, cameraTime, hole: at % 4 || '' }, file));

  const byHole = added.toSorted((a, b) => (a.hole ?? 19) - (b.hole ?? 19) || (a.id < b.id ? -1 : 1));
  expect(idsOf(await everyPage(ana, `/rounds/${roundId}/media`))).toEqual(idsOf(byHole));
  expect(idsOf(await everyPage(ana, `/trips/${tripId}/media`))).toEqual(idsOf(added).sort().reverse());
  expect(await statusOf(ana, `/trips/${tripId}/media?cursor=later`)).toBe(400);
});

it('removes files when their rows go by cascade, and keeps a deleted trip’s rounds’', async () => {
  const before = await filesOn(server);
  const { id: tripId } = await tripWith(ana);
  const { id: roundId } = await startRound(ana, [ana], { tripId });
  const [ofTrip, ofRound] = [await upload(ana, { tripId }), await upload(ana, { roundId })];

  await server.db.delete(trips).where(eq(trips.id, tripId));
  await sweepMediaFiles(server.app);
  expect(await filesOn(server)).not.toContain(ofTrip.storageKey);
  expect((await download(server, ofRound.url)).status).toBe(200);

  await server.db.delete(rounds).where(eq(rounds.id, roundId));
  const remove = vi.spyOn((await mediaStorage(server.app.config)).store, 'remove');
  await Promise.all([sweepMediaFiles(server.app), sweepMediaFiles(server.app)]);
  expect(remove).toHaveBeenCalledTimes(2);
  expect(await filesOn(server)).toEqual(before);
});

it('takes up a sweep that was cut short', async () => {
  const before = await filesOn(server);
  const { id: roundId } = await startRound(ana);
  await upload(ana, { roundId });
  await server.db.delete(rounds).where(eq(rounds.id, roundId));
  vi.spyOn((await mediaStorage(server.app.config)).store, 'remove').mockRejectedValueOnce(new Error('Store down'));
  await expect(sweepMediaFiles(server.app)).rejects.toThrow('Store down');

  await server.db.update(mediaFiles).set({ busyUntil: sql`${mediaFiles.busyUntil} - interval '10 minutes'` });
  await sweepMediaFiles(server.app);
  expect(await filesOn(server)).toEqual(before);
});

it("keeps a public round's trip from an outsider", async () => {
  const { id: tripId } = await startTrip(ana);
  const round = await startRound(ana, [ana], { tripId });
  await ana.patch(`/rounds/${round.id}`, { visibility: 'public' });
  expect(await upload(ana, { roundId: round.id })).toMatchObject({ tripId });
  expect((await stranger.get(`/rounds/${round.id}/media`)).items).toMatchObject([{ tripId: null }]);
});

it("takes a hole with a trip's photo", async () => {
  const { id: tripId } = await startTrip(ana);
  expect(await upload(ana, { tripId, hole: 3 })).toMatchObject({ tripId, roundId: null, hole: 3 });
});
