import { expect, it } from 'vitest';
import { createParagraph, getFragments, layOutPages } from '../test/sections';
import { findLinkAt, findNearestOffset, findOffsetAt, getRangeRectangles } from './hitTesting';

it('resolves a point to its character within a word', () => {
  const [page] = layOutPages([createParagraph('waited—nobody')]);
  const [rectangle] = getRangeRectangles(page, { start: 1007, end: 1008 });
  expect(findOffsetAt(page, { x: rectangle.left + 2, y: 10 })).toBe(1007);
});

it.each([
  ['after the end of a line', { x: 200, y: 10 }],
  ['below the text', { x: 10, y: 200 }],
])('finds no character %s', (_location, point) => {
  expect(findOffsetAt(layOutPages([createParagraph('house')])[0], point)).toBeNull();
});

it('finds the last character as the nearest one to a point past the text', () => {
  expect(findNearestOffset(layOutPages([createParagraph('a\nhouse')])[0], { x: 300, y: 500 })).toBe(1006);
});

it('returns a rectangle on each line of a hyphenated word', () => {
  const [page] = layOutPages([createParagraph('It was a very long and most incomprehensible day.')]);
  expect(getRangeRectangles(page, { start: 1028, end: 1044 })).toHaveLength(2);
});

it('widens the touch target of a note reference', () => {
  const link = { type: 'note' as const, offset: 5, endOffset: 9 };
  const [page] = layOutPages([
    { type: 'paragraph', text: 'house1', runs: [{ start: 5, end: 6, script: 'super', link }] },
  ]);
  const reference = getFragments(page)[1];
  expect(findLinkAt(page, { x: reference.left + reference.width + 8, y: 10 })).toEqual(link);
});
