import { expect, it } from 'vitest';
import { calculateVocabularyScore } from './difficulty';

it.each([1, 1000, 10_000])(
  'counts the distinct words of a paragraph that occurs %i times',
  (paragraphCount) => {
    const paragraphs = Array.from({ length: paragraphCount }, () => 'The cat saw the dog.');

    expect(calculateVocabularyScore(paragraphs)).toBe(4);
  },
);

it('scores a book without words as 0', () => {
  expect(calculateVocabularyScore([])).toBe(0);
});
