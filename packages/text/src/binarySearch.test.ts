import { expect, it } from 'vitest';
import { findFloorIndex } from './binarySearch';

it.each([
  [4, -1],
  [5, 0],
  [10, 2],
  [99, 3],
])('finds the floor of %d at index %d', (target, expected) => {
  expect(findFloorIndex([5, 10, 10, 20], target, (offset) => offset)).toBe(expected);
});
