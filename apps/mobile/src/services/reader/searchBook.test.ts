import { expect, it } from 'vitest';
import { createTestSource } from '../../../test/readerFixtures';
import { searchBook } from './searchBook';

function searchSections(sections: string[][], query: string, signal = new AbortController().signal) {
  return searchBook(createTestSource(sections), query, signal, () => undefined);
}

it.each([
  ['zolw', 'Stary Żółw śpi.', 'Żółw'],
  ["don't", 'I don’t know.', 'don’t'],
  ['haus', 'Die große Straße zum Haus.', 'Haus'],
  ['дорога', 'Ця доро́га довга.', 'доро́га'],
  ['out  the', 'The tide goes out\nThe lamp is lit', 'out The'],
  ['(a', 'He (a sailor) left.', '(a'],
])('finds "%s" in "%s" as "%s"', async (query, text, matchedText) => {
  expect(await searchSections([[text]], query)).toMatchObject([{ matchedText }]);
});

it('returns book offsets across sections', async () => {
  expect(await searchSections([['a house'], ['the house']], 'house')).toMatchObject([
    { start: 2, end: 7 },
    { start: 12, end: 17 },
  ]);
});

it('stops at 200 results', async () => {
  expect(await searchSections([['on '.repeat(150)], ['on '.repeat(150)]], 'on')).toHaveLength(200);
});

it('ignores a query of one letter', async () => {
  expect(await searchSections([['a house']], ' a ')).toEqual([]);
});

it('stops when its signal is aborted', async () => {
  expect(await searchSections([['a house']], 'house', AbortSignal.abort())).toEqual([]);
});
