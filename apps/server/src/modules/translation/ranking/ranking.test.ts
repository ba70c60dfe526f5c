import { LANGUAGE_PAIRS, translateResponseSchema, type Language } from '@glosa/domain';
import { expect, it } from 'vitest';
import { lexicon, listLemmas, lookUpText } from '../test/lookUpText';

const WATER = {
  en: 'water',
  pl: 'woda',
  uk: 'вода',
  cs: 'voda',
  de: 'Wasser',
  es: 'agua',
  it: 'acqua',
  fr: 'eau',
};

it.each(LANGUAGE_PAIRS)('translates "water" from $source to $target', ({ source, target }) => {
  const response = translateResponseSchema.parse(lookUpText(source, WATER[source], target));
  expect(response.translation).toBe(WATER[target]);
});

it.each<[Language, Language, string, string]>([
  ['en', 'pl', 'house', 'dom'],
  ['en', 'pl', 'covered', 'pokrywać'],
  ['en', 'pl', "ship's", 'statek'],
  ['en', 'cs', 'house', 'dům'],
  ['en', 'uk', 'light', 'світло'],
  ['en', 'uk', 'our', 'наш'],
  ['pl', 'en', 'dom', 'house'],
  ['fr', 'en', 'dire', 'say'],
])('puts the common %s-%s translation of "%s" first', (source, target, text, translation) => {
  expect(lookUpText(source, text, target)?.translation).toBe(translation);
});

it('offers every lexical entry of a homograph, the more frequent first', () => {
  expect(listLemmas('en', 'saw')?.slice(0, 2)).toEqual(['see', 'saw']);
});

it('puts the lemma of a listed homograph first, and keeps the other reading', () => {
  expect(listLemmas('cs', 'let')?.slice(0, 2)).toEqual(['rok', 'let']);
});

it('puts a lemma before its inflected form that an open dictionary lists as a headword', () => {
  expect(lookUpText('cs', 'týdny')?.translation).toBe('week');
});

it('translates a dialect word', () => {
  expect(lookUpText('pl', 'zawżdy')?.translation).toBe('always');
});

it('does not offer a dialect word as a translation', () => {
  expect(JSON.stringify(lookUpText('en', 'always'))).not.toContain('zawżdy');
});

it('carries the entries of both letter cases', () => {
  expect(listLemmas('de', 'essen')).toEqual(expect.arrayContaining(['essen', 'Essen']));
});

it('ignores letter case and punctuation', () => {
  expect(lookUpText('de', '„ESSEN!“')).toEqual(lookUpText('de', 'essen'));
});

it('gives a grammar note for an article without an equivalent', () => {
  expect(lookUpText('en', 'the')?.translation).toBe('(rodzajnik określony)');
});

it('never inverts a grammar note', () => {
  expect(lexicon.createStore({ source: 'pl', target: 'en' }).getEntries('(rodzajnik określony)')).toEqual([]);
});
