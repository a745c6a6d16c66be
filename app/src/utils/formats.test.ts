import { formatDay, formatDayRange, formatDuration, localDay } from './dates';
import { formatDistance, formatLength } from './units';

test("an evening belongs to the device's own day", () => {
  expect(localDay(new Date(2027, 4, 1, 23, 59))).toBe('2027-05-01');
  expect(localDay(new Date(2027, 4, 1, 0, 1))).toBe('2027-05-01');
});

test('a day is shown as written, and a range names each year once', () => {
  expect(formatDay('2019-05-01')).toMatch(/Wed.*\b1\b.*2019/);
  expect(formatDayRange('2019-05-01', '2019-05-04').match(/20\d\d/g)).toEqual(['2019']);
  expect(formatDayRange('2019-12-30', '2020-01-02').match(/20\d\d/g)).toEqual(['2019', '2020']);
});

test('a duration gains hours only when it has some', () => {
  expect([-3, 7, 2527.9, 3727].map(formatDuration)).toEqual(['0:00', '0:07', '42:07', '1:02:07']);
});

test("lengths and distances follow the user's units", () => {
  expect([formatLength(412, 'yd'), formatLength(412, 'm')]).toEqual(['412 yd', '377 m']);
  expect([formatDistance(5000, 'yd'), formatDistance(5000, 'm', 2), formatDistance(250_400, 'm')]).toEqual([
    '3.1 mi',
    '5.00 km',
    '250 km',
  ]);
});
