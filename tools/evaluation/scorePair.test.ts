import { expect, it } from 'vitest';
import { scorePair } from './scorePair';
import { listRegressions } from './thresholds';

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

it('reports a pair below its threshold', () => {
  expect(listRegressions([{ source: 'en', target: 'de', coverage: 98, top1: 90, top5: 95 }])).toEqual([
    'en-de coverage must be at least 98.5, received 98.0',
  ]);
});
