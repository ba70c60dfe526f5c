import {
  createBook,
  formatLocalDate,
  reviewWord,
  updateBook,
  updateBookmark,
  updateSavedWord,
  updateSettings,
  updateShelf,
  type RecordsByType,
  type RecordType,
} from '@glosa/domain';
import { updateRecord } from '@glosa/mobile/src/services/records/updateRecord';
import type { UserSession } from '@glosa/mobile/src/services/session/userSession';
import { recordPageTurn, recordTranslatedWord } from '@glosa/mobile/src/services/stats/recordActivity';
import { randomUUID } from 'node:crypto';
import { createTestBook, RECORD_FACTORIES } from '../../test/recordFactories';
import type { ChangeLog } from './changeLog';
import type { Random } from './createRandom';
import { createTranslatedWord } from './testDevice';

/** Few enough that two devices often add the same book or word. */
const FILE_HASHES = ['a1', 'b2', 'c3'];
const WORDS = ['house', 'river', 'sea', 'window'];
const LOOKUP_BOOK_ID = randomUUID();
const CHAR_COUNT = 4_000_000_000;

type UserAction = (session: UserSession, log: ChangeLog, random: Random) => Promise<void>;

function pickRecord<Type extends RecordType>(
  session: UserSession,
  type: Type,
  random: Random,
): RecordsByType[Type] | null {
  const records = session.tables[type].listRecords();
  return records.length > 0 ? random.pickItem(records) : null;
}

function defineCreation<Type extends RecordType>(
  type: Type,
  createRecord: (userId: string, random: Random, now: number) => RecordsByType[Type],
): UserAction {
  return async (session, log, random) => {
    const record = createRecord(session.user.id, random, session.dependencies.getCurrentTime());
    if (session.tables[type].getRecord(record.id)) return;
    await updateRecord(session, type, record);
    log.createdIds.add(record.id);
  };
}

/** `createChanges` must return values that differ on every call. */
function defineEdit<Type extends RecordType>(
  type: Type,
  applyChanges: (
    record: RecordsByType[Type],
    changes: Partial<RecordsByType[Type]>,
    now: number,
  ) => RecordsByType[Type],
  createChanges: (now: number) => Partial<RecordsByType[Type]>,
): UserAction {
  return async (session, log, random) => {
    const record = pickRecord(session, type, random);
    if (!record) return;
    const now = session.dependencies.getCurrentTime();
    const changes = createChanges(now);
    await updateRecord(session, type, applyChanges(record, changes, now));
    for (const [field, value] of Object.entries(changes)) {
      log.addFieldWrite(record.id, field, Reflect.get(record, field), value);
    }
  };
}

const turnPage: UserAction = async (session, log) => {
  await recordPageTurn(session);
  log.pageTurnCount += 1;
};

const translateWord: UserAction = async (session, log, random) => {
  const text = random.pickItem(WORDS);
  await recordTranslatedWord(session, LOOKUP_BOOK_ID, text);
  log.translatedWords.add(`${formatLocalDate(session.dependencies.getCurrentTime())} ${text}`);
};

const answerFlashcard: UserAction = async (session, log, random) => {
  const word = pickRecord(session, 'word', random);
  if (!word) return;
  const review = { id: randomUUID(), answer: random.pickItem(['again', 'knewIt'] as const) };
  await updateRecord(session, 'word', reviewWord(word, review, session.dependencies.getCurrentTime()));
  if (review.answer === 'knewIt') log.knewItCount += 1;
};

export const USER_ACTIONS: UserAction[] = [
  defineCreation('book', (userId, random, now) =>
    createBook(userId, { ...createTestBook(userId), fileHash: random.pickItem(FILE_HASHES) }, now),
  ),
  defineCreation('word', (userId, random) => createTranslatedWord(userId, random.pickItem(WORDS))),
  defineCreation('shelf', RECORD_FACTORIES.shelf),
  defineCreation('bookmark', RECORD_FACTORIES.bookmark),
  defineEdit('book', updateBook, (now) => ({ positionLocator: `${now % CHAR_COUNT}/${CHAR_COUNT}` })),
  defineEdit('book', updateBook, () => ({ shelfId: randomUUID() })),
  defineEdit('book', updateBook, (now) => ({ lastOpenedAt: now })),
  defineEdit('book', updateBook, (now) => ({ finishedAt: now })),
  defineEdit('shelf', updateShelf, () => ({ name: randomUUID() })),
  defineEdit('bookmark', updateBookmark, (now) => ({ deletedAt: now })),
  defineEdit('word', updateSavedWord, () => ({ note: randomUUID() })),
  defineEdit('word', updateSavedWord, () => ({ editedTranslation: randomUUID() })),
  defineEdit('settings', updateSettings, () => ({ timezone: randomUUID() })),
  turnPage,
  translateWord,
  answerFlashcard,
];
