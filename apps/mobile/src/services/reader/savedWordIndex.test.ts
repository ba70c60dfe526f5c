import { createTestWord } from '@glosa/dev/test/recordFactories';
import type { SavedWord } from '@glosa/domain';
import { expect, it } from 'vitest';
import { TEST_USER_ID } from '../../../test/testDependencies';
import { createSavedWordIndex, findSavedRanges } from './savedWordIndex';

function createWord(text: string, overrides: Partial<SavedWord> = {}): SavedWord {
  return { ...createTestWord(TEST_USER_ID, text), ...overrides };
}

function findUnderlinedTexts(text: string, words: SavedWord[], language = words[0].sourceLang): string[] {
  return findSavedRanges(text, createSavedWordIndex(words, language)).map(({ start, end }) =>
    text.slice(start, end),
  );
}

it('matches whole words in any letter case', () => {
  expect(findUnderlinedTexts('“House,” said the household.', [createWord('house')])).toEqual(['House']);
});

it('matches inflected forms', () => {
  const grammar = {
    lemma: 'go',
    partOfSpeech: null,
    gender: null,
    pronunciation: null,
    forms: ['go', 'went'],
  };
  expect(findUnderlinedTexts('She went home.', [createWord('going', { grammar })])).toEqual(['went']);
});

it('prefers a saved phrase to its words', () => {
  const words = [createWord('spite'), createWord('in spite of')];
  expect(findUnderlinedTexts('In spite of it', words)).toEqual(['In spite of']);
});

it('matches a part of a compound', () => {
  expect(findUnderlinedTexts('a moss-covered wall', [createWord('covered')])).toEqual(['covered']);
});

it('matches a word after an elided article', () => {
  expect(findUnderlinedTexts('voici l’homme', [createWord('homme', { sourceLang: 'fr' })])).toEqual([
    'homme',
  ]);
});

it('ignores a word of another language', () => {
  expect(findUnderlinedTexts('a gift', [createWord('Gift', { sourceLang: 'de' })], 'en')).toEqual([]);
});

it('ignores a deleted word', () => {
  expect(findUnderlinedTexts('a house', [createWord('house', { deletedAt: 1 })])).toEqual([]);
});
