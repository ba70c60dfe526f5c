import { expect, it } from 'vitest';
import { createDictionarySession, createDictionaryWord, listTexts } from '../../../test/dictionaryFixtures';
import { deleteWord, restoreWord, setWordNote } from './editWord';
import { listSavedWords } from './listSavedWords';

const MIST = createDictionaryWord({ text: 'mist', createdAt: 20 });
const WORDS = [
  MIST,
  createDictionaryWord({ text: 'bolt', createdAt: 10 }),
  createDictionaryWord({ text: 'tide', createdAt: 30 }),
];

/** Lists once, so that the next call starts from a previous order. */
async function createListedTable() {
  const session = await createDictionarySession(WORDS);
  const listWords = () => listSavedWords(session.tables.word.store.getState());
  listWords();
  return { session, listWords };
}

it('lists the newest word first', async () => {
  const { listWords } = await createListedTable();
  expect(listTexts(listWords())).toEqual(['tide', 'mist', 'bolt']);
});

it.each([
  ['a new word', { text: 'quay', createdAt: 40 }, ['quay', 'tide', 'mist', 'bolt']],
  ['an older word from another device', { text: 'quay', createdAt: 15 }, ['tide', 'mist', 'quay', 'bolt']],
  ['a word whose createdAt changed', { text: 'bolt', createdAt: 40 }, ['bolt', 'tide', 'mist']],
])('orders %s', async (_title, fields, expectedTexts) => {
  const { session, listWords } = await createListedTable();
  await session.tables.word.putRecords([createDictionaryWord(fields)]);
  expect(listTexts(listWords())).toEqual(expectedTexts);
});

it('returns the current version of an edited word', async () => {
  const { session, listWords } = await createListedTable();
  await setWordNote(session, MIST.id, 'fog');
  expect(listWords()[1]?.note).toBe('fog');
});

it('omits a deleted word', async () => {
  const { session, listWords } = await createListedTable();
  await deleteWord(session, MIST.id);
  expect(listTexts(listWords())).toEqual(['tide', 'bolt']);
});

it('returns a restored word to its index', async () => {
  const { session, listWords } = await createListedTable();
  await deleteWord(session, MIST.id);
  listWords();
  await restoreWord(session, MIST.id);
  expect(listTexts(listWords())).toEqual(['tide', 'mist', 'bolt']);
});
