import { expect, it } from 'vitest';
import { createDictionaryWord, listTexts } from '../../../test/dictionaryFixtures';
import { buildPracticeDeck, buildReviewDeck, findNextDueTime } from './reviewDeck';

const NOW = Date.UTC(2026, 5, 1);
const NEW_WORD = createDictionaryWord({ text: 'new' });
const KNOWN_WORD = createDictionaryWord({ text: 'known', knownAt: NOW });
const UNTRANSLATED_WORD = createDictionaryWord({ text: 'pending', translation: '', lookupStatus: 'pending' });

it('puts scheduled words that are due before flagged ones', () => {
  const overdueWord = createDictionaryWord({ text: 'overdue', knownAt: 0 });
  expect(listTexts(buildReviewDeck([NEW_WORD, KNOWN_WORD, overdueWord], NOW))).toEqual(['overdue', 'new']);
});

it('omits a word without a translation from both decks', () => {
  expect(buildReviewDeck([UNTRANSLATED_WORD], NOW)).toEqual([]);
  expect(buildPracticeDeck([UNTRANSLATED_WORD])).toEqual([]);
});

it('includes a word that only the user has translated', () => {
  expect(buildReviewDeck([{ ...UNTRANSLATED_WORD, editedTranslation: 'dom' }], NOW)).toHaveLength(1);
});

it('practices the 20 least recently reviewed words', () => {
  const olderWords = Array.from({ length: 20 }, (_, index) =>
    createDictionaryWord({ text: `word${index}`, knownAt: NOW - 1 - index }),
  );
  expect(buildPracticeDeck([KNOWN_WORD, ...olderWords])).toEqual(olderWords);
});

it('finds the earliest due time', () => {
  expect(findNextDueTime([NEW_WORD, { ...KNOWN_WORD, dueAt: 9 }, { ...KNOWN_WORD, dueAt: 5 }])).toBe(5);
});

it('finds no due time when no word is scheduled', () => {
  expect(findNextDueTime([NEW_WORD])).toBeNull();
});
