import { expect, test } from 'vitest';
import { readCoordinates } from './coordinates';

test.each([
  '56.35, -2.8',
  '56.35,-2.8',
  ' (56.35 −2.8) ',
  '56,35; -2,8',
  '56,35, -2,8',
  '56,35 -2,8',
  '56.35° N, 2.8° W',
  '2.8W 56.35n',
  'N 56° 21.000 W 002° 48.000',
  `56°21'00.0"N 2°48'00.0"W`,
  '56°21′N 2°48′W',
  'Lat: 56.35, Long: -2.8',
  'geo:56.35,-2.8?z=17',
  'https://www.google.com/maps/place/Inn/@56.1,-2.1,17z/data=!3m1!8m2!3d56.35!4d-2.8',
  'Inn https://maps.google.com/?q=56.35%2C-2.8',
  'https://maps.apple.com/?ll=56.35,-2.8&q=Inn',
  'https://www.openstreetmap.org/#map=17/56.35/-2.8',
])('it reads %s', (pasted) => expect(readCoordinates(pasted).point).toEqual({ lat: 56.35, lng: -2.8 }));

test.each(['St. Andrews', '12 14', '56.35', '56,35', 'No. 2', '1.5 N 2.5 S'])('"%s" is ordinary text', (text) => {
  expect(readCoordinates(text)).toEqual({ point: null, problem: null });
});

test.each([
  ['-121.94, 36.57', /latitude comes first/],
  [`56°61'N 2°48'W`, /Minutes and seconds/],
  ['https://maps.app.goo.gl/abc', /holds no coordinates/],
])('it says what is wrong with %s', (text, problem) => expect(readCoordinates(text).problem).toMatch(problem));
