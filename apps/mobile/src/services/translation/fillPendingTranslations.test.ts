import { describe, expect, it, vi } from 'vitest';
import { createTestSession } from '../../../test/testDependencies';
import { ENTRIES, saveSelection } from '../../../test/translationFixtures';
import { createTranslationSession } from '../../../test/translationSession';
import { ApiError } from '../api/ApiError';
import { fillPendingTranslations } from './fillPendingTranslations';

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
