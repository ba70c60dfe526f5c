import { describe, expect, it } from 'vitest';
import { createDictionaryWord, listTexts } from '../../../test/dictionaryFixtures';
import { EMPTY_WORD_FILTER, filterWords, listFilterValues, type WordFilter } from './wordFilter';

const NOW = Date.UTC(2026, 5, 1);
const WORDS = [
  createDictionaryWord({ text: 'turtle', translation: 'Żółw', bookId: 'book-1' }),
  createDictionaryWord({
    text: 'Straße',
    sourceLang: 'de',
    translation: 'ulica',
    note: 'Seen in Köln',
    knownAt: NOW,
  }),
  createDictionaryWord({
    text: 'hedgehog',
    targetLang: 'uk',
    translation: 'дикобраз',
    editedTranslation: 'їжак',
    bookId: 'book-1',
    knownAt: 0,
  }),
  createDictionaryWord({
    text: 'gave up',
    bookId: 'book-2',
    grammar: { lemma: 'give up', partOfSpeech: 'verb', gender: null, pronunciation: null, forms: [] },
  }),
];

function findTexts(filter: Partial<WordFilter>, words = WORDS): string[] {
  return listTexts(filterWords(words, { ...EMPTY_WORD_FILTER, ...filter }, NOW));
}

describe('search', () => {
  it.each([
    ['zolw', ['turtle']],
    ['STRASSE', ['Straße']],
    ['koln', ['Straße']],
    ['Їжак', ['hedgehog']],
    ['дикобраз', []],
    [' give  up ', ['gave up']],
    ['turtle zolw', []],
    ['.*', []],
  ])('matches %j to %j', (query, expectedTexts) => {
    expect(findTexts({ query })).toEqual(expectedTexts);
  });

  it('ranks an exact match before a prefix, and a prefix before a substring', () => {
    const words = ['heart', 'early', 'ear'].map((text) => createDictionaryWord({ text }));
    expect(findTexts({ query: 'ear' }, words)).toEqual(['ear', 'early', 'heart']);
  });
});

it.each<[Partial<WordFilter>, string[]]>([
  [{ pair: { source: 'en', target: 'pl' } }, ['turtle', 'gave up']],
  [{ bookId: 'book-1' }, ['turtle', 'hedgehog']],
  [{ isDueOnly: true }, ['turtle', 'hedgehog', 'gave up']],
  [{ bookId: 'book-1', query: 'g' }, ['hedgehog']],
])('applies the filter %j', (filter, expectedTexts) => {
  expect(findTexts(filter)).toEqual(expectedTexts);
});

it('lists each language pair and book once', () => {
  expect(listFilterValues(WORDS)).toEqual({
    pairs: [
      { source: 'en', target: 'pl' },
      { source: 'en', target: 'uk' },
      { source: 'de', target: 'pl' },
    ],
    bookIds: ['book-1', 'book-2'],
  });
});
