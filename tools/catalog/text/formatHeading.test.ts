import { expect, it } from 'vitest';
import { formatHeading } from './formatHeading';

it.each([
  ['CHAPTER XIV', ['Chapter XIV']],
  ["V\nTHE FROG'S TALE OF A POND.", ['V', 'The Frog’s Tale of a Pond']],
  ['BOOK ONE: 1805', ['Book One', '1805']],
  ['I Hear America Singing', ['I Hear America Singing']],
])('formats %j', (text, expectedLines) => {
  expect(formatHeading(text)).toEqual(expectedLines);
});
