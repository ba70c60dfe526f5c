import { reviewWord, savedWordSchema, updateSavedWord, type SavedWord } from '@glosa/domain';
import { describe, expect, it } from 'vitest';
import { createTestSession } from '../../../test/testDependencies';
import { ENTRIES, saveSelection } from '../../../test/translationFixtures';
import type { UserSession } from '../session/userSession';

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
