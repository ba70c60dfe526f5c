import type { Language } from '@glosa/domain';
import { expect, it } from 'vitest';
import { lookUpText } from './test/lookUpText';

it.each<[Language, string, string]>([
  ['en', 'in spite of', 'in spite of'],
  ['en', 'gave up', 'give up'],
  ['en', 'gave it up', 'give up'],
  ['en', 'made up her mind', "make up one's mind"],
  ['pl', 'się bała', 'bać się'],
])('finds the %s expression in "%s"', (language, text, lemma) => {
  const response = lookUpText(language, text);
  expect([response?.lexicalEntries[0]?.lemma, response?.isWordByWord]).toEqual([lemma, false]);
});

it('glosses any other phrase word by word, without grammar notes', () => {
  expect(lookUpText('en', 'the old house')).toMatchObject({ translation: 'stary dom', isWordByWord: true });
});

it('marks an unknown word of a gloss instead of echoing it', () => {
  expect(lookUpText('en', 'old qzxwv house')?.translation).toBe('stary … dom');
});
