import { expect, test } from 'vitest';
import { readLengths } from './cardFigures';
import { draftOf, teeDraftSchema } from './teeDraft';

const PARS = [4, 4, 3, 5, 4, 4, 3, 4, 5];
const LENGTHS = [380, 402, 165, 510, 355, 420, 98, 390, 525];
const nine = { ...draftOf('yd'), holes: 9, pars: PARS };
const problems = (change: object) =>
  Object.fromEntries(
    teeDraftSchema()
      .safeParse({ ...nine, ...change })
      .error!.issues.map(({ path, message }) => [path[0], message]),
  );

test('pars alone make a tee, and nothing else is invented', () => {
  expect(teeDraftSchema().parse(nine)).toEqual({
    name: 'Standard',
    pars: PARS,
    rating: null,
    slope: null,
    strokeIndex: null,
    yardages: null,
  });
});

test('it reads a decimal comma, any separator, and metres', () => {
  const typed = {
    rating: ' 35,6',
    slope: '121 ',
    strokeIndex: '7.3,15 1;11\t5\n17-9/13',
    yardages: '100 '.repeat(9),
    units: 'm',
  };
  expect(teeDraftSchema().parse({ ...nine, ...typed })).toMatchObject({
    rating: 35.6,
    slope: 121,
    strokeIndex: [7, 3, 15, 1, 11, 5, 17, 9, 13],
    yardages: Array(9).fill(109),
  });
});

test.each([
  `Yards\t${LENGTHS.join('\t')}\t3,245`,
  `${LENGTHS.join(' ')} 3 245`,
  `${LENGTHS.join(',')},3245`,
  '380402165510355420098390525',
])('lengths are read from %j', (text) => expect(readLengths(text)).toEqual(LENGTHS));

test('each problem is named by its field', () => {
  expect(problems({ pars: [4, null, 3, 5, null, 4, 3, 4, 5], strokeIndex: '1 2 3', yardages: '380 4' })).toEqual({
    pars: 'Tap a par for holes 2 and 5',
    strokeIndex: 'Needs 9 numbers, or none. There are 3.',
    yardages: '4 cannot be right for hole 2',
  });
  expect(problems({ strokeIndex: '1 2 3 4 5 6 7 8 8' })).toEqual({ strokeIndex: 'Stroke index 8 is used twice' });
  expect(problems({ rating: '71.3/128' })).toEqual({ rating: 'Must be a number such as 71.3' });
});

test('editing a tee in metres leaves untouched yardages as they were', () => {
  const tee = {
    id: '',
    name: 'White',
    pars: PARS,
    rating: null,
    slope: null,
    strokeIndex: null,
    yardages: [...Array(9).keys()].map((at) => 400 + at),
  };
  expect(teeDraftSchema(tee).parse(draftOf('m', undefined, tee)).yardages).toEqual(tee.yardages);
});
