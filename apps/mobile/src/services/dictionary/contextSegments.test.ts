import { expect, it } from 'vitest';
import { createDictionaryWord } from '../../../test/dictionaryFixtures';
import { splitClozeContext, splitContext, type ContextSegment } from './contextSegments';

function formatSegments(segments: ContextSegment[]): string {
  return segments.map(({ text, isMarked }) => (isMarked ? `[${text}]` : text)).join('');
}

it.each([
  [
    'each part of a split expression',
    [
      { start: 2, end: 6 },
      { start: 10, end: 12 },
    ],
    'I [gave] it [up].',
  ],
  [
    'overlapping ranges once',
    [
      { start: 4, end: 9 },
      { start: 2, end: 6 },
    ],
    'I [gave][ it] up.',
  ],
  ['nothing for a range past the end', [{ start: 40, end: 50 }], 'I gave it up.'],
])('marks %s', (_title, contextRanges, expectedText) => {
  const word = createDictionaryWord({ text: 'gave up', context: 'I gave it up.', contextRanges });
  expect(formatSegments(splitContext(word))).toBe(expectedText);
});

it.each([
  ['saw', 'Saw it? She saw the sawmill.', '[Saw] it? She [saw] the sawmill.'],
  ['homme', 'Un homme suit l’homme.', 'Un [homme] suit l’[homme].'],
  ['give up', 'Give up? I give way, but never give up.', '[Give up]? I give way, but never [give up].'],
])('masks every occurrence of %j in a cloze', (text, context, expectedText) => {
  expect(formatSegments(splitClozeContext(createDictionaryWord({ text, context })))).toBe(expectedText);
});
