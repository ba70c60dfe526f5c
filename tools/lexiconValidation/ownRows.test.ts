import { LANGUAGES } from '@glosa/domain';
import { describe, expect, it } from 'vitest';
import { createSpellChecker } from '../lexicon/hunspell/spellChecker';
import { readOwnSenses } from '../lexicon/own/ownEntries';
import { readOwnForms } from '../lexicon/own/ownForms';
import { OWN_DIRECTORY } from '../lexicon/paths';
import { findScriptErrors, findSpellingErrors, listOwnWords, readSpellingExceptions } from './ownWords';
import { findDuplicateSenses, findMalformedCells, findSourceOnlyTranslations } from './senseErrors';

const senses = readOwnSenses(OWN_DIRECTORY);

describe('own entries', () => {
  it('have no duplicate', () => {
    expect(findDuplicateSenses(senses)).toEqual([]);
  });

  it('have 1 to 3 distinct translations in each cell', () => {
    expect(findMalformedCells(senses)).toEqual([]);
  });

  it('have no dialect or offensive word as a translation', () => {
    expect(findSourceOnlyTranslations(senses)).toEqual([]);
  });
});

describe.each(LANGUAGES)('own %s words', (language) => {
  const words = listOwnWords(language, senses, readOwnForms(OWN_DIRECTORY, language));

  it('use the script of the language', () => {
    expect(findScriptErrors(language, words)).toEqual([]);
  });

  it('pass Hunspell or are listed as exceptions', async () => {
    const checkSpelling = await createSpellChecker(language);
    expect(findSpellingErrors(words, checkSpelling, readSpellingExceptions(OWN_DIRECTORY, language))).toEqual(
      [],
    );
  });
});
