import { expect, it } from 'vitest';
import { scorePair } from './scorePair';

function translateWord(text: string) {
  return text === 'known' ? { translation: 'A', alternatives: ['b', 'c', 'd', 'e', 'f'] } : null;
}

it('counts a token without an answer against coverage', () => {
  const goldRows = [{ text: 'known', acceptedTranslations: ['a'] }];
  expect(scorePair(translateWord, ['known', 'known', 'unknown'], goldRows).coverage).toBe(66.7);
});

it.each([
  ['a', 100, 100],
  ['e', 0, 100],
  ['f', 0, 0],
])('scores the accepted answer "%s" as top-1 %d and top-5 %d', (accepted, top1, top5) => {
  const goldRows = [{ text: 'known', acceptedTranslations: [accepted] }];
  expect(scorePair(translateWord, ['known'], goldRows)).toMatchObject({ top1, top5 });
});
