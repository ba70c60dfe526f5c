import { expect, it } from 'vitest';
import { lookUpText } from './test/lookUpText';

it.each([
  ['Tisch', 'masculine'],
  ['Tür', 'feminine'],
  ['Haus', 'neuter'],
])('gives the gender of German "%s"', (noun, gender) => {
  expect(lookUpText('de', noun)?.lexicalEntries[0]).toMatchObject({ partOfSpeech: 'noun', gender });
});

it('gives the pronunciation of an English word', () => {
  expect(lookUpText('en', 'light')?.lexicalEntries[0]?.pronunciation).toBe('laɪt');
});

it('lists the inflected forms of the lemma', () => {
  expect(lookUpText('en', 'gave')?.lexicalEntries[0]?.forms).toEqual(
    expect.arrayContaining(['give', 'gives', 'gave', 'given', 'giving']),
  );
});

it('leaves verb forms out of the forms of a noun', () => {
  expect(lookUpText('en', 'house')?.lexicalEntries[0]?.forms).toEqual(['house', 'houses']);
});
