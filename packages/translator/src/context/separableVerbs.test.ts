import { describe, expect, it } from 'vitest';
import { createEntry, tapMarkedWord, type TestLexicon } from '../../test/contextFixtures';
import { listGermanBaseVerbs } from './separableVerbs';

const LEXICON: TestLexicon = {
  language: 'de',
  listHeadWords: listGermanBaseVerbs,
  entries: [
    createEntry('laden', 'verb', 'lädt'),
    createEntry('gehen', 'verb', 'ging gehenden'),
    createEntry('machen', 'verb', 'machte gemachte'),
    createEntry('sehen', 'verb', 'sah sieht'),
  ],
  expressions: ['einladen', 'aufladen', 'aufgehen', 'aufmachen', 'aussehen'].map((lemma) =>
    createEntry(lemma, 'verb'),
  ),
};

describe('German separable verbs', () => {
  it.each([
    ['Er *lädt seine Freunde zum Essen ein.', 'lädt … ein = einladen'],
    ['Er lädt seine Freunde zum Essen *ein.', 'lädt … ein = einladen'],
    ['Lädt er Anna und Peter *ein?', 'Lädt … ein = einladen'],
    ['Er ging zur Tür und machte sie *auf.', 'machte … auf = aufmachen'],
    ['Sie *sieht aus wie ihre Mutter.', 'sieht aus = aussehen'],
  ])('finds the verb in "%s"', (text, expected) => {
    expect(tapMarkedWord(LEXICON, text)).toBe(expected);
  });

  it.each([
    'Er *lädt ein Gewehr.',
    'Er *ging auf den Berg.',
    'Er *ging zur Tür und machte sie auf.',
    'Er *ging auf und ab.',
    'Er hielt den *gehenden Mann auf.',
    'Er hob das *gemachte Bett auf.',
    'Man *sah es vom Fenster aus.',
    'Er lädt seine *Freunde ein.',
  ])('finds no verb in "%s"', (text) => {
    expect(tapMarkedWord(LEXICON, text)).toBeNull();
  });
});
