import { describe, expect, it } from 'vitest';
import { departurePoint, inItineraryOrder, itineraryDays, lateMinutes, nextTeeTime } from './itinerary';
import { isTimeZone, slotTime, tripClock, tripInstant } from './localTime';

describe('local time', () => {
  it.each([
    ['2027-03-27', '08:10', 'Europe/London', '2027-03-27T08:10'],
    ['2027-03-28', '08:10', 'Europe/London', '2027-03-28T07:10'],
    ['2027-03-28', '00:30', 'Europe/London', '2027-03-28T00:30'],
    ['2027-10-31', '08:10', 'Europe/London', '2027-10-31T08:10'],
    ['2027-05-01', '19:00', 'America/Chicago', '2027-05-02T00:00'],
    ['2027-04-04', '07:00', 'Pacific/Auckland', '2027-04-03T19:00'],
    ['2027-05-01', '06:00', 'Asia/Kathmandu', '2027-05-01T00:15'],
  ])('%s %s in %s, and back', (day, time, zone, utc) => {
    expect(tripInstant(day, time, zone)).toBe(`${utc}:00.000Z`);
    expect(tripClock(`${utc}:00Z`, zone)).toEqual({ day, time });
  });

  it('reads skipped and repeated times as RFC 5545 does', () => {
    expect(tripInstant('2007-03-11', '02:30', 'America/New_York')).toBe('2007-03-11T07:30:00.000Z');
    expect(tripInstant('2007-11-04', '01:30', 'America/New_York')).toBe('2007-11-04T05:30:00.000Z');
  });

  it('knows a zone from an offset', () => {
    expect(['Europe/London', 'UTC', '+01:00', 'Fife'].map(isTimeZone)).toEqual([true, true, false, false]);
  });

  it('deals out tee times until midnight', () => {
    expect([0, 1, 6].map((at) => slotTime('08:10', 9, at))).toEqual(['08:10', '08:19', '09:04']);
    expect(slotTime('23:55', 10, 1)).toBeNull();
  });
});

it('orders by time unless moved, and lets a new item fall in by its time', () => {
  const item = (day, time, position = null) => ({ day, time, position });
  const items = [
    item('2', '09:00'),
    item('1', '12:00'),
    item('1', '19:00', 2),
    item('1', '08:00', 1),
    item('1', '07:00', 3),
    item('2', '06:00'),
  ];
  expect(inItineraryOrder(items).map(({ day, time }) => `${day} ${time}`)).toEqual([
    ...['1 08:00', '1 19:00', '1 07:00', '1 12:00'],
    ...['2 06:00', '2 09:00'],
  ]);
});

it('shows every day of the trip, and any other that has items', () => {
  const days = itineraryDays({ startDate: '2027-02-28', endDate: '2027-03-01', items: [{ day: '2027-02-20' }] });
  expect(days.map(({ day, outside, items }) => [day, outside, items.length])).toEqual([
    ['2027-02-20', true, 1],
    ['2027-02-28', false, 0],
    ['2027-03-01', false, 0],
  ]);
});

it('says by how much a drive overruns its gap', () => {
  const [eight, nine] = ['2027-05-01T08:00Z', '2027-05-01T09:00Z'];
  expect(lateMinutes(eight, 0, 60, nine)).toBe(0);
  expect(lateMinutes(eight, 0, 75, nine)).toBe(15);
  expect(lateMinutes(eight, 120, 5, nine)).toBe(65);
  expect(lateMinutes(eight, 240, 0, nine)).toBe(0);
});

it("sets off from the hotel, not from last night's dinner or the group in front", () => {
  const stop = (day, type, teeSheetId = null) => ({ day, type, lat: 1, teeSheetId });
  const [hotel, dinner, breakfast] = [stop('1', 'lodging'), stop('1', 'meal'), stop('2', 'meal')];
  const [ahead, mine] = [stop('2', 'tee_time', 's'), stop('2', 'tee_time', 's')];
  expect(departurePoint([hotel, dinner, ahead, mine], mine)).toBe(hotel);
  expect(departurePoint([hotel, dinner, breakfast, ahead, mine], mine)).toBe(breakfast);
  expect(departurePoint([dinner, mine], mine)).toBeUndefined();
});

it('shows the round under way until the next is due', () => {
  const teeTimes = [{ startAt: '2027-05-01T08:00:00Z' }, { startAt: '2027-05-01T13:30:00Z' }];
  const at = (time) => teeTimes.indexOf(nextTeeTime(teeTimes, Date.parse(`2027-05-01T${time}Z`)));
  expect(['05:00', '11:00', '13:05', '19:00', '20:00'].map(at)).toEqual([0, 0, 1, 1, -1]);
});
