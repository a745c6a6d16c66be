import fc from 'fast-check';
import { expect, test } from 'vitest';
import { activityPath } from '../schemas/activity';
import { EMPTY_TRACK, pathOf, withFixes } from './track';

const METRES_PER_DEGREE = 111_195;
const fix = (north: number, second: number, accuracy: number | null = 5) => ({
  lat: 56 + north / METRES_PER_DEGREE,
  lng: -3,
  accuracy,
  at: second * 1000,
});
const run = (fixes) => withFixes(EMPTY_TRACK, fixes, 'running');
const steadyKilometre = Array.from({ length: 251 }, (_, second) => fix(second * 4, second));

test('a steady kilometre measures a kilometre, to within the last step', () => {
  expect(Math.abs(run(steadyKilometre).distanceM - 1000)).toBeLessThan(10);
});

test('standing still goes nowhere, however the fixes drift', () => {
  const drift = fc.array(fc.double({ min: -7, max: 7, noNaN: true }), { maxLength: 300 });
  fc.assert(
    fc.property(drift, (offsets) => run(offsets.map((north, second) => fix(north, second, 8))).distanceM === 0),
    { seed: 1 },
  );
});

test.each([
  ['vague', fix(440, 100.5, 80)],
  ['unrated', fix(420, 100.5, null)],
  ['invalid', fix(420, 100.5, -1)],
  ['stale', fix(0, 3)],
  ['impossible', fix(900, 100.5)],
])('a fix that is %s adds nothing', (_, poor) => {
  expect(run(steadyKilometre.toSpliced(101, 0, poor)).distanceM).toBe(run(steadyKilometre).distanceM);
});

test('a long rest does not excuse a jump', () => {
  const rest = Array.from({ length: 600 }, (_, second) => fix(0, second));
  expect(run([...rest, fix(500, 600), fix(0, 601)]).distanceM).toBe(0);
});

test('a wrong first fix is dropped, and its distance is never counted', () => {
  const track = run([fix(-3000, -1), ...steadyKilometre]);
  expect(Math.abs(track.distanceM - 1000)).toBeLessThan(30);
  expect(track.points[0].lat).toBeGreaterThan(56);
});

test('what is a jump on foot is a descent on skis', () => {
  const descent = [fix(0, 0), fix(60, 2), fix(120, 4)];
  expect(run(descent).distanceM).toBe(0);
  expect(withFixes(EMPTY_TRACK, descent, 'skiing').distanceM).toBeCloseTo(120, 0);
});

test('a gap in the signal is bridged by a straight line', () => {
  expect(run([fix(0, 0), fix(600, 200)]).distanceM).toBeCloseTo(600, 0);
});

test.each([2, 2000, 2001, 3999, 4000, 25_000])(
  'a path of %i points is stored within the limit, with both ends',
  (count) => {
    const points = Array.from({ length: count }, (_, at) => ({ lat: at / 1000, lng: 1 }));
    const { coordinates } = activityPath.parse(pathOf({ ...EMPTY_TRACK, points }));
    expect([coordinates[0], coordinates.at(-1)]).toEqual([
      [1, 0],
      [1, (count - 1) / 1000],
    ]);
  },
);
