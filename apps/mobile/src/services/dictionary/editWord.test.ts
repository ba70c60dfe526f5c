import { expect, it } from 'vitest';
import { createDictionarySession, createDictionaryWord } from '../../../test/dictionaryFixtures';
import { setWordNote, setWordTranslation } from './editWord';

const WORD = createDictionaryWord({ text: 'house', translation: 'dom', editedTranslation: 'chata' });

it('keeps both of two concurrent edits', async () => {
  const session = await createDictionarySession([WORD]);
  await Promise.all([
    setWordTranslation(session, WORD.id, ' budynek '),
    setWordNote(session, WORD.id, 'old'),
  ]);
  expect(session.tables.word.getRecord(WORD.id)).toMatchObject({ editedTranslation: 'budynek', note: 'old' });
});

it('restores the fetched translation when the edited one is blank', async () => {
  const session = await createDictionarySession([WORD]);
  await setWordTranslation(session, WORD.id, ' ');
  expect(session.tables.word.getRecord(WORD.id)).toMatchObject({
    translation: 'dom',
    editedTranslation: null,
  });
});

it('queues nothing for unchanged text', async () => {
  const session = await createDictionarySession([WORD]);
  await setWordTranslation(session, WORD.id, 'chata');
  await setWordNote(session, WORD.id, '');
  expect(session.syncQueue.countEntries()).toBe(0);
});
