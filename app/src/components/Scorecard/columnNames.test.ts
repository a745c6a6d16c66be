import { columnNames } from './columnNames';

test('a name is shortened only as far as its column needs', () => {
  expect(columnNames(['Ana Lind', 'Benedict Okafor', 'Maximiliana Roth'], 84)).toEqual(['Ana Lind', 'Benedict', 'MR']);
});

test('players whose short names match can still be told apart', () => {
  expect(columnNames(['Sam Whitaker', 'Sam Brightwell', 'Susan Wellington', '🏌 Bo'], 34)).toEqual([
    'SW1',
    'SB',
    'SW2',
    '🏌 Bo',
  ]);
});
