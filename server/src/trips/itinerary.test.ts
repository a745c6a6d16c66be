import ICAL from 'ical.js';
import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { addCourse, PARS, score } from '../testing/rounds';
import { useServer } from '../testing/useServer';
import { addItem, DAYS, ST_ANDREWS, startTrip, teeSheetOn } from '../testing/trips';

const server = useServer();
const CRAIL = { placeName: 'Crail', lat: 56.26, lng: -2.63 };
const EDINBURGH = { placeName: 'Edinburgh', lat: 55.95, lng: -3.19 };
let ana, course;

beforeAll(async () => {
  ana = await server.signUp('Ana');
  course = await addCourse(ana);
});

const itemsOf = async (trip, field) => (await ana.get(trip.path)).items.map((item) => item[field]);

describe('a trip', () => {
  const body = (changes = {}) => ({
    id: randomUUID(),
    name: 'Fife',
    startDate: DAYS[0],
    endDate: DAYS[2],
    ...ST_ANDREWS,
    ...changes,
  });

  it('starts private, in the zone of its place, and is made once', async () => {
    const input = body();
    const trip = await ana.post('/trips', input);
    expect(trip).toMatchObject({
      visibility: 'private',
      timeZone: 'Europe/London',
      members: [{ userId: ana.id, role: 'organiser' }],
    });
    expect(await ana.post('/trips', { ...input, name: 'Again' })).toEqual(trip);
    expect((await (await server.signUp('Ben')).send('POST', '/trips', input)).status).toBe(409);
  });

  it.each([
    [{ endDate: '2099-04-30' }, 'endDate'],
    [{ endDate: '2099-08-01' }, 'endDate'],
    [{ startDate: '2099-02-30' }, 'startDate'],
    [{ timeZone: 'Fife/Crail' }, 'timeZone'],
    [{ name: '  ' }, 'name'],
  ])('refuses %o', async (changes, field) => {
    expect(await ana.send('POST', '/trips', body(changes))).toMatchObject({ status: 400, body: { error: { field } } });
  });

  it('is listed as upcoming or past, a page at a time', async () => {
    const cara = await server.signUp('Cara');
    await cara.post('/trips', body({ name: 'Over', startDate: '2020-05-01', endDate: '2020-05-02' }));
    for (let year = 2150; year >= 2100; year--) {
      await cara.post('/trips', body({ name: `${year}`, startDate: `${year}-05-01`, endDate: `${year}-05-01` }));
    }
    const first = await cara.get('/trips?when=upcoming');
    expect([first.items.length, first.items[0].name]).toEqual([50, '2100']);
    expect(await cara.get(`/trips?when=upcoming&cursor=${first.nextCursor}`)).toMatchObject({
      items: [{ name: '2150' }],
      nextCursor: null,
    });
    expect((await cara.get('/trips?when=past')).items).toMatchObject([{ name: 'Over' }]);
  });

  it('finds a time zone by name or position', async () => {
    expect((await ana.get('/time-zones?q=new%20york')).items).toEqual([{ id: 'America/New_York' }]);
    expect((await ana.get('/time-zones?lat=37.1&lng=-8.2')).items[0]).toEqual({ id: 'Europe/Lisbon' });
  });
});

describe('items', () => {
  it('keep their local time, also when the zone is corrected', async () => {
    const trip = await startTrip(ana, [], { startDate: '2027-05-01', endDate: '2027-05-02' });
    expect(await addItem(trip, { day: '2027-05-01', time: '8:10' })).toMatchObject({
      time: '08:10',
      startAt: '2027-05-01T07:10:00.000Z',
    });
    const { items } = await ana.patch(trip.path, { timeZone: 'America/New_York' });
    expect(items).toMatchObject([{ time: '08:10', startAt: '2027-05-01T12:10:00.000Z' }]);
  });

  it('show the drive from the previous place, and whether it fits', async () => {
    const trip = await startTrip(ana);
    await addItem(trip, { time: '12:30', ...EDINBURGH });
    await addItem(trip, { time: '12:00', ...CRAIL });
    await addItem(trip, { time: '12:10', placeName: 'Somewhere' });
    const { minutes } = await ana.get('/route?from=56.26,-2.63&to=55.95,-3.19');
    expect(minutes).toBeGreaterThan(30);
    expect(await itemsOf(trip, 'driveMinutes')).toEqual([null, null, minutes]);
    expect(await itemsOf(trip, 'lateMinutes')).toEqual([0, 0, minutes - 30]);
  });

  it("allow two hours for each nine of a group's round", async () => {
    const trip = await startTrip(ana);
    const nine = await addCourse(ana, { pars: PARS.slice(0, 9), rating: 36, strokeIndex: null });
    await teeSheetOn(trip, nine, { firstTime: '08:00' }).save([['Ana']]);
    await addItem(trip, { time: '11:00', ...CRAIL });
    await teeSheetOn(trip, course, { firstTime: '13:00' }).save([['Ana']]);
    expect(await itemsOf(trip, 'minutes')).toEqual([120, 0, 240]);
    expect(await itemsOf(trip, 'lateMinutes')).toEqual([0, 0, 0]);
  });

  it('go by time unless moved, until their time changes', async () => {
    const trip = await startTrip(ana);
    const [a, b, c] = await Promise.all(
      ['09:00', '12:00', '19:00'].map((time, at) => addItem(trip, { time, title: 'abc'[at] })),
    );
    await ana.put(`${trip.path}/days/${DAYS[0]}/order`, { itemIds: [c.id, a.id, b.id] });
    await addItem(trip, { time: '19:00', title: 'c', notes: 'Booked' }, c.id);
    expect(await itemsOf(trip, 'title')).toEqual([...'cab']);
    await addItem(trip, { time: '20:00', title: 'c' }, c.id);
    expect(await itemsOf(trip, 'title')).toEqual([...'abc']);
    await ana.put(`${trip.path}/days/${DAYS[0]}/order`, { itemIds: [b.id, a.id, c.id] });
    await ana.put(`${trip.path}/days/${DAYS[0]}/order`, { itemIds: [] });
    expect(await itemsOf(trip, 'title')).toEqual([...'abc']);
  });

  it.each([
    [{ time: '24:00' }, 'time'],
    [{ day: '2098-05-01' }, 'day'],
    [{ lat: 56 }, 'lat'],
    [{ type: 'nap' }, 'type'],
  ])('refuse %o', async (fields, field) => {
    await expect(addItem(await startTrip(ana), fields)).rejects.toThrow(new RegExp(`400.*"field":"${field}"`));
  });

  it('stay, and can still be edited, when the dates move from under them', async () => {
    const trip = await startTrip(ana);
    const item = await addItem(trip);
    await ana.patch(trip.path, { startDate: '2099-09-01', endDate: '2099-09-02' });
    expect(await addItem(trip, { title: 'Brunch' }, item.id)).toMatchObject({ day: DAYS[0], title: 'Brunch' });
  });

  it('move with the dates if asked, but for a round that has started', async () => {
    const trip = await startTrip(ana);
    const [played] = await teeSheetOn(trip, course).save([['Ana']]);
    const [draft] = await teeSheetOn(trip, course, { day: DAYS[1] }).save([['Ana']]);
    await addItem(trip);
    await score(ana, played, [[4]]);
    await ana.patch(trip.path, { startDate: '2099-05-08', endDate: '2099-05-10', moveItems: true });
    expect(await itemsOf(trip, 'day')).toEqual([DAYS[0], '2099-05-08', '2099-05-09']);
    expect((await ana.get(`/rounds/${draft.id}`)).date).toBe('2099-05-09');
  });
});

it('tells a member their tee times, their group and when to leave', async () => {
  const trip = await startTrip(ana, ['Gus', 'Hal']);
  await addItem(trip, { type: 'lodging', time: '15:00', ...CRAIL });
  await addItem(trip, { time: '19:00', ...EDINBURGH });
  await teeSheetOn(trip, course, { day: DAYS[1], firstTime: '09:50' }).save([['Hal'], ['Ana', 'Gus']]);
  const { minutes } = await ana.get('/route?from=56.26,-2.63&to=56.34,-2.8');
  const leave = { from: 'Crail', driveMinutes: minutes, time: `09:${String(30 - minutes).padStart(2, '0')}` };
  const expected = [{ time: '10:00', courseName: 'Harbour Links', partnerNames: ['Gus'], leave }];
  expect((await ana.get(trip.path)).myTeeTimes).toMatchObject(expected);
  expect((await ana.get('/trips')).items.find(({ id }) => id === trip.id).myTeeTimes).toMatchObject(expected);
});

describe('the calendar file', () => {
  async function calendarOf(trip) {
    const { body, headers } = await ana.send('GET', `${trip.path}/calendar.ics`);
    expect(headers.get('content-type')).toContain('text/calendar');
    expect(Math.max(...body.split('\r\n').map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
    return new ICAL.Component(ICAL.parse(body)).getAllSubcomponents('vevent').map((event) => new ICAL.Event(event));
  }

  it('has the right instants on both sides of a clock change', async () => {
    const trip = await startTrip(ana, ['Gus'], { startDate: '2027-03-27', endDate: '2027-03-28' });
    await addItem(trip, { day: '2027-03-27', time: '08:10' });
    await teeSheetOn(trip, course, { day: '2027-03-28' }).save([['Ana', 'Gus']]);
    const events = await calendarOf(trip);
    expect(events.map(({ startDate }) => startDate.toJSDate().toISOString())).toEqual([
      '2027-03-27T08:10:00.000Z',
      '2027-03-28T07:10:00.000Z',
    ]);
    expect([events[1].summary, events[1].description]).toEqual(['Your tee time, Harbour Links', 'Ana and Gus']);
  });

  it("keeps users' text as text", async () => {
    const sly = 'Tea; scones, \\jam\nEND:VEVENT\nBEGIN:VEVENT';
    const trip = await startTrip(ana, [], { name: sly });
    await addItem(trip, { title: sly, placeName: sly, notes: `a\rb\u0007 ${'⛳🏌'.repeat(60)}` });
    const events = await calendarOf(trip);
    expect(events.map(({ summary, location, description }) => [summary, location, description])).toEqual([
      [sly, sly, `a\nb ${'⛳🏌'.repeat(60)}`],
    ]);
  });
});
