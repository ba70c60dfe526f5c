import { createTestBook } from '@glosa/dev/test/recordFactories';
import { createDefaultSettings, type Book } from '@glosa/domain';
import { describe, expect, it } from 'vitest';
import { TEST_USER_ID } from '../../../test/testDependencies';
import { resolveBookLanguagePair, type BookLanguagePair } from './bookLanguagePair';

describe('resolveBookLanguagePair', () => {
  it.each<[string, Partial<Book>, BookLanguagePair]>([
    [
      'the languages chosen for the book',
      { language: 'ru', sourceLang: 'uk', targetLang: 'cs' },
      { source: 'uk', target: 'cs' },
    ],
    ["the book's own language", { language: 'de' }, { source: 'de', target: 'pl' }],
    ['the default for an unknown language', { language: '' }, { source: 'en', target: 'pl' }],
    ['no source for an unsupported language', { language: 'ru' }, { source: null, target: 'pl' }],
  ])('returns %s', (_description, fields, expected) => {
    const book = { ...createTestBook(TEST_USER_ID), ...fields };

    expect(resolveBookLanguagePair(book, createDefaultSettings(TEST_USER_ID))).toEqual(expected);
  });
});
