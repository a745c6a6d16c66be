/** Our mark, in a 64 × 64 box: the dotted way of a trip that ends at a flag. */
export const MARK = {
  green: 'M20 51a19 7 0 1 0 38 0a19 7 0 1 0 -38 0Z',
  stick: 'M36.5 7.5a1.75 1.75 0 0 1 3.5 0V51a1.75 1.75 0 0 1 -3.5 0Z',
  pennant: 'M40 7L59 15.2a1 1 0 0 1 0 1.8L40 25.5Z',
  /** Centre x, centre y and radius of each dot. */
  way: [
    [7, 46, 1.6],
    [8.5, 37.5, 1.9],
    [13, 29.8, 2.2],
    [20.8, 26.6, 2.6],
    [28, 33.5, 3.8],
  ],
} as const;
