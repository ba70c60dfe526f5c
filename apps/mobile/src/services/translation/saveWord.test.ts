import { reviewWord, savedWordSchema, updateSavedWord, type SavedWord } from '@glosa/domain';
import { describe, expect, it, vi } from 'vitest';
import { createTestSession } from '../../../test/testDependencies';
import {
  createSelection,
  ENGLISH_TO_POLISH,
  ENTRIES,
  saveSelection,
} from '../../../test/translationFixtures';
import { createTranslationSession } from '../../../test/translationSession';
import { ApiError } from '../api/ApiError';
import type { UserSession } from '../session/userSession';
import { fillPendingTranslations } from './fillPendingTranslations';
import { findDefaultInterpretation, findSavedWords } from './findSavedWords';
import { interpretSelection } from './interpretSelection';

function editWords({ tables }: UserSession, editWord: (word: SavedWord) => SavedWord): Promise<void> {
  return tables.word.putRecords(tables.word.listRecords().map(editWord));
}

describe('saveWord', () => {
  it('stores the sentence, the position and the grammar', async () => {
    const session = await createTestSession();

    await saveSelection(session, 'It rained. [Houses] stood there. We left.', ENTRIES.house);

    expect(session.tables.word.listRecords()).toMatchObject([
      {
        text: 'houses',
        translation: 'dom',
        lookupStatus: 'found',
        context: 'Houses stood there.',
        contextRanges: [{ start: 0, end: 6 }],
        positionLocator: '4/100',
        grammar: { lemma: 'house', forms: ['house', 'houses'] },
      },
    ]);
  });

  it('updates the entry of a word that is saved again after a restart', async () => {
    const firstSession = await createTestSession();
    await saveSelection(firstSession, 'A [house].', ENTRIES.house);
    const session = await createTestSession(firstSession.dependencies);

    await saveSelection(session, 'The [HOUSE].', ENTRIES.house, 'budynek');

    expect(session.tables.word.listRecords()).toMatchObject([
      { translation: 'budynek', context: 'The HOUSE.' },
    ]);
  });

  it('updates the entry of another inflected form', async () => {
    const session = await createTestSession();
    await saveSelection(session, 'A [house].', ENTRIES.house);

    await saveSelection(session, 'Two [houses].', ENTRIES.house, 'budynek');

    expect(session.tables.word.listRecords()).toMatchObject([
      { text: 'house', translation: 'budynek', context: 'A house.' },
    ]);
  });

  it('keeps the note, the edited translation and the reviews of a deleted word', async () => {
    const session = await createTestSession();
    await saveSelection(session, 'A [house].', ENTRIES.house);
    await editWords(session, (word) => reviewWord(word, { id: word.id, answer: 'again' }, 1));
    await editWords(session, (word) =>
      updateSavedWord(word, { note: 'old', editedTranslation: 'chata', deletedAt: 1 }, 1),
    );

    await saveSelection(session, 'A [house].', ENTRIES.house);

    expect(session.tables.word.listRecords()).toMatchObject([
      { note: 'old', editedTranslation: 'chata', reviewEvents: [{ answer: 'again' }], deletedAt: null },
    ]);
  });

  it('keeps a found translation when the word is saved again without one', async () => {
    const session = await createTestSession();
    await saveSelection(session, 'A [house].', ENTRIES.house);

    await saveSelection(session, 'The [house].');

    expect(session.tables.word.listRecords()).toMatchObject([{ translation: 'dom', lookupStatus: 'found' }]);
  });

  it('cuts a word of 400 characters to a valid record', async () => {
    const session = await createTestSession();

    await saveSelection(session, `It went [${'z'.repeat(400)}] all night.`);

    expect(savedWordSchema.parse(session.tables.word.listRecords()[0]).text).toHaveLength(100);
  });
});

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

describe('fillPendingTranslations', () => {
  it.each([
    ['Take the [saw].', { lookupStatus: 'found', translation: 'piła' }],
    ['She [saw] it.', { lookupStatus: 'found', translation: 'widzieć' }],
    ['It was [Zyxwq].', { lookupStatus: 'notFound', translation: '' }],
  ])('fills in the word saved from "%s"', async (markedText, expected) => {
    const { session } = await createTranslationSession();
    await saveSelection(session, markedText);

    await fillPendingTranslations(session);

    expect(session.tables.word.listRecords()).toMatchObject([expected]);
  });

  it('leaves the word pending when the look-up fails', async () => {
    const session = await createTestSession();
    await saveSelection(session, 'A [house].');

    await expect(fillPendingTranslations(session)).rejects.toMatchObject({ code: 'unreachable' });

    expect(session.tables.word.listRecords()).toMatchObject([{ lookupStatus: 'pending' }]);
  });

  it('continues after a server error for one word', async () => {
    const { session } = await createTranslationSession();
    await saveSelection(session, 'Green [moss].');
    await saveSelection(session, 'A [house].');
    vi.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    vi.spyOn(session.api, 'requestJson').mockRejectedValueOnce(
      new ApiError('internal_error', 'look-up failed'),
    );

    await fillPendingTranslations(session);

    expect(session.tables.word.listRecords()).toMatchObject([
      { lookupStatus: 'pending' },
      { translation: 'dom' },
    ]);
  });

  it('keeps a translation that the user saves during the look-up', async () => {
    const { session } = await createTranslationSession();
    await saveSelection(session, 'A [house].');

    await Promise.all([
      fillPendingTranslations(session),
      saveSelection(session, 'A [house].', ENTRIES.house, 'budynek'),
    ]);

    expect(session.tables.word.listRecords()).toMatchObject([{ translation: 'budynek' }]);
  });
});
