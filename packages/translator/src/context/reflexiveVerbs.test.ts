import { describe, expect, it } from 'vitest';
import { createEntry, tapMarkedWord, type TestLexicon } from '../../test/contextFixtures';

const POLISH: TestLexicon = {
  language: 'pl',
  listHeadWords: (key) => key.split(' ', 1),
  entries: [
    createEntry('uczyć', 'verb', 'uczy'),
    createEntry('starać', 'verb', 'stara'),
    createEntry('chcieć', 'verb', 'chce'),
    createEntry('zdawać', 'verb', 'zdaje'),
  ],
  expressions: ['uczyć się', 'starać się', 'chcieć się', 'zdawać się'].map((lemma) =>
    createEntry(lemma, 'verb'),
  ),
};

const CZECH: TestLexicon = {
  ...POLISH,
  language: 'cs',
  entries: [createEntry('vrátit', 'verb', 'vrátil'), createEntry('hrát', 'verb', 'hraje')],
  expressions: ['vrátit se', 'hrát si'].map((lemma) => createEntry(lemma, 'verb')),
};

describe('Polish reflexive verbs', () => {
  it.each([
    ['Anna *uczy się polskiego.', 'uczy się = uczyć się'],
    ['Anna uczy *się polskiego.', 'uczy się = uczyć się'],
    ['Anna *się teraz pilnie uczy.', 'się … uczy = uczyć się'],
    ['*Zdaje mi się, że pada.', 'Zdaje … się = zdawać się'],
    ['Anna chce *się uczyć.', 'się uczyć = uczyć się'],
  ])('finds the verb in "%s"', (text, expected) => {
    expect(tapMarkedWord(POLISH, text)).toBe(expected);
  });

  it.each(['Anna *uczy dzieci.', 'Anna stara się *uczyć dzieci.', 'Śmieje się i *uczy dzieci.'])(
    'finds no verb in "%s"',
    (text) => {
      expect(tapMarkedWord(POLISH, text)).toBeNull();
    },
  );

  it('finds no verb when the look-up of a likelier one has failed', () => {
    expect(tapMarkedWord(POLISH, 'Anna stara się *uczyć dzieci.', 'stara')).toBeNull();
  });
});

describe('Czech reflexive verbs', () => {
  it.each([
    ['*Vrátil jsem se domů.', 'Vrátil … se = vrátit se'],
    ['Petr *se včera večer vrátil.', 'se … vrátil = vrátit se'],
    ['Dítě si venku *hraje.', 'si … hraje = hrát si'],
  ])('finds the verb in "%s"', (text, expected) => {
    expect(tapMarkedWord(CZECH, text)).toBe(expected);
  });

  it('does not take the preposition "se" for the particle', () => {
    expect(tapMarkedWord(CZECH, 'Knihu *vrátil se zpožděním.')).toBeNull();
  });
});
