import fc from 'fast-check';
import { expect, test } from 'vitest';
import { byCell, mergeScores, takeBatch } from './cells';

const NOW = Date.parse('2026-06-01T12:00:00Z');

const writes = (earliest, latest) =>
  fc
    .array(
      fc.record({
        hole: fc.integer({ min: 1, max: 2 }),
        value: fc.constantFrom(
          { strokes: 4 },
          { strokes: 5, putts: 2 },
          { strokes: null },
          { pickedUp: true },
          { putts: 1 },
        ),
        offset: fc.integer({ min: earliest, max: latest }),
      }),
      { minLength: 1, maxLength: 12 },
    )
    .map((drawn) =>
      drawn.map(({ hole, value, offset }, at) => ({
        id: `write-${at}`,
        roundPlayerId: 'ana',
        hole,
        ...value,
        updatedAt: new Date(NOW + offset).toISOString(),
      })),
    );

const shuffled = (list) =>
  fc.tuple(fc.constant(list), fc.shuffledSubarray([...list, ...list], { minLength: list.length * 2 }));
const take = (scores, batch, now = NOW) => mergeScores(scores, takeBatch(scores, batch, 'user', now).changed);
const values = (scores) =>
  new Map([...byCell(scores)].map(([key, { strokes, pickedUp, putts }]) => [key, [strokes, pickedUp, putts]]));

test('the card is the same whatever order writes arrive in, and however often', () => {
  fc.assert(
    fc.property(writes(-3, 0).chain(shuffled), ([batch, repeated]) => {
      const oneByOne = repeated.reduce((scores, write) => take(scores, [write]), []);
      expect(byCell(oneByOne)).toEqual(byCell(take([], batch)));
    }),
    { seed: 7 },
  );
});

test('pulling future stamps back keeps their order', () => {
  fc.assert(
    fc.property(writes(-5, 20), (batch) => {
      expect(values(take([], batch))).toEqual(values(take([], batch, NOW + 1000)));
    }),
    { seed: 7 },
  );
});
