import { describe, expect, it } from 'vitest';
import {
  createSelection,
  ENGLISH_TO_POLISH,
  ENTRIES,
  saveSelection,
} from '../../../test/translationFixtures';
import { createTranslationSession } from '../../../test/translationSession';
import { findDefaultInterpretation, findSavedWords } from './findSavedWords';
import { interpretSelection } from './interpretSelection';

describe('findDefaultInterpretation', () => {
  it.each([
    ['Tom [saw] it.', '50/100', 'saw'],
    ['She [saw] it.', '50/100', 'see'],
    ['She [saw] it.', '4/100', 'saw'],
  ])('with the noun saved at 4/100, opens "%s" at %s as "%s"', async (markedText, locator, expectedLemma) => {
    const { session } = await createTranslationSession();
    await saveSelection(session, 'The [saw].', ENTRIES.saw);
    const interpretations = await interpretSelection(session, ENGLISH_TO_POLISH, createSelection(markedText));
    const savedWords = findSavedWords(
      session.tables.word.listRecords(),
      session.user.id,
      ENGLISH_TO_POLISH,
      interpretations,
    );

    expect(findDefaultInterpretation(interpretations, savedWords, locator)?.grammar?.lemma).toBe(
      expectedLemma,
    );
  });
});
