import { describe, expect, it } from 'vitest';
import { findWordAt, tokenizeText } from './words';

describe('tokenizeText', () => {
  it('returns each word with its offsets', () => {
    expect(tokenizeText('„Dom”, sad')).toEqual([
      { text: 'Dom', start: 1, end: 4 },
      { text: 'sad', start: 7, end: 10 },
    ]);
  });
});

describe('findWordAt', () => {
  it.each([
    ['I don’t know', 'don', 'en', 'don’t'],
    ['aujourd’hui', 'hui', 'fr', 'aujourd’hui'],
    ['d’abord', 'abord', 'fr', 'd’abord'],
    ['l’homme', 'l', 'fr', 'homme'],
    ['dell’acqua', 'acqua', 'it', 'acqua'],
    ['She waited—nobody came.', 'waited', 'en', 'waited'],
    ['She waited--nobody came.', 'nobody', 'en', 'nobody'],
    ['«maison»', 'maison', 'fr', 'maison'],
    ['¿Dónde…', 'nde', 'es', 'Dónde'],
    ['my mother-in-law', 'law', 'en', 'mother-in-law'],
    ['пʼять', 'ять', 'uk', 'пʼять'],
  ])('in %s at %s (%s) finds %s', (text, tappedText, language, expected) => {
    expect(findWordAt(text, text.indexOf(tappedText), language)?.text).toBe(expected);
  });

  it('returns null on punctuation', () => {
    expect(findWordAt('yes, no', 3, 'en')).toBeNull();
  });
});
