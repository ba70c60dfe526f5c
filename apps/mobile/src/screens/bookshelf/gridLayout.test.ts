import { expect, it } from 'vitest';
import { calculateGridLayout, splitIntoRows } from './gridLayout';

it.each([
  [320, 1, 2],
  [360, 1, 3],
  [430, 1, 3],
  [390, 1.3, 2],
  [600, 1, 4],
  [820, 1, 6],
  [1180, 1, 8],
])('gives a width of %d at font scale %d %d columns', (width, fontScale, expectedColumnCount) => {
  expect(calculateGridLayout(width, fontScale).columnCount).toBe(expectedColumnCount);
});

it('divides the width between the padding and the gaps', () => {
  expect(calculateGridLayout(389, 1).cellWidth).toBe(111);
});

it('leaves the last row incomplete', () => {
  expect(splitIntoRows([1, 2, 3, 4], 3)).toEqual([[1, 2, 3], [4]]);
});
