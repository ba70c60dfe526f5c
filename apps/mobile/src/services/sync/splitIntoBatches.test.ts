import { expect, it } from 'vitest';
import { splitIntoBatches } from './splitIntoBatches';

it.each([
  ['no records', [], []],
  ['1,001 small records', Array.from({ length: 1001 }, () => 'a'), [500, 500, 1]],
  ['records of 1.5 MB in two-byte letters', Array.from({ length: 3 }, () => 'ж'.repeat(750_000)), [2, 1]],
  ['a record above the byte limit', ['a', 'a'.repeat(5_000_000), 'a'], [1, 1, 1]],
])('splits %s', (_description, records, expectedSizes) => {
  expect([...splitIntoBatches(records)].map((batch) => batch.length)).toEqual(expectedSizes);
});
