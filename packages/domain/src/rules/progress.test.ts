import { expect, it } from 'vitest';
import { calculateProgressPercent, locatorSchema, resolveLocator } from './progress';

it.each([
  [0, 0],
  [10_000, 33.3],
  [20_000, 66.7],
  [29_999, 99.9],
])('reports offset %d of 30,000 before the last page as %d percent', (offset, expectedPercent) => {
  expect(calculateProgressPercent({ offset, charCount: 30_000, isLastPage: false })).toBe(expectedPercent);
});

it('reports the last page as 100 percent', () => {
  expect(calculateProgressPercent({ offset: 800, charCount: 1000, isLastPage: true })).toBe(100);
});

it.each([
  ['', 1000, 0],
  ['0/1000', 1000, 0],
  ['1234567/3210987', 3_210_987, 1_234_567],
  ['600/1000', 2000, 1200],
  ['1200/1000', 1000, 999],
])('resolves %j in a text of %d characters to offset %d', (locator, charCount, expectedOffset) => {
  expect(resolveLocator(locator, charCount)).toBe(expectedOffset);
});

it.each(['5/0', '-1/10', '1.5/10', '5'])('refuses the locator %j', (locator) => {
  expect(locatorSchema.safeParse(locator).success).toBe(false);
});
