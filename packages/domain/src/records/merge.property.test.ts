import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BOOK, CREATED_AT, createUuid, USER_ID, WORD } from '../../test/sampleRecords';
import { LANGUAGE_PAIRS, UI_LANGUAGES } from '../languages';
import { markBookFinished, markBookUnread, moveBookPosition, updateBook } from './book';
import { createBookmark, updateBookmark } from './bookmark';
import { addPageTurn, addTranslatedWord, createReadingDay } from './readingDay';
import {
  mergePushedRecord,
  RECORD_DEFINITIONS,
  RECORD_TYPES,
  type RecordsByType,
  type RecordType,
} from './recordTypes';
import { reviewWord, undoWordReview, updateSavedWord } from './savedWord';
import { createDefaultSettings, updateSettings } from './settings';
import { createShelf, updateShelf } from './shelf';

const SERVER_TIME = 5000;
const SHARED_REVIEW_ID = createUuid(1);

/** The times are close together, so that equal timestamps and clocks that are behind are frequent. */
const editInputArbitrary = fc.record({
  now: fc.integer({ min: CREATED_AT - 2, max: CREATED_AT + 5 }),
  id: fc.noBias(fc.uuid({ version: 4 })),
  index: fc.nat(3),
  text: fc.constantFrom('a', 'b', 'ż'),
  pair: fc.constantFrom(...LANGUAGE_PAIRS),
  uiLanguage: fc.constantFrom(null, ...UI_LANGUAGES),
});
type EditInput = typeof editInputArbitrary extends fc.Arbitrary<infer Input> ? Input : never;

interface RecordModel<SyncedRecord> {
  initialRecord: SyncedRecord;
  edits: ((record: SyncedRecord, input: EditInput) => SyncedRecord)[];
}

const MODELS: { [Type in RecordType]: RecordModel<RecordsByType[Type]> } = {
  settings: {
    initialRecord: createDefaultSettings(USER_ID),
    edits: [
      (settings, { uiLanguage, now }) => updateSettings(settings, { uiLanguage }, now),
      (settings, { text, now }) => updateSettings(settings, { timezone: text }, now),
      (settings, { pair, now }) =>
        updateSettings(settings, { defaultSourceLang: pair.source, defaultTargetLang: pair.target }, now),
    ],
  },
  shelf: {
    initialRecord: createShelf(createUuid(1), 'Classics', CREATED_AT),
    edits: [
      (shelf, { text, now }) => updateShelf(shelf, { name: text }, now),
      (shelf, { now }) => updateShelf(shelf, { deletedAt: now }, now),
    ],
  },
  book: {
    initialRecord: BOOK,
    edits: [
      (book, { index, now }) =>
        moveBookPosition(book, { offset: index, charCount: 4, isLastPage: index === 3 }, now),
      (book, { id, now }) => updateBook(book, { shelfId: id }, now),
      (book, { text, now }) => updateBook(book, { title: text }, now),
      (book, { pair, now }) => updateBook(book, { sourceLang: pair.source, targetLang: pair.target }, now),
      (book, { now }) => updateBook(book, { lastOpenedAt: now }, now),
      (book, { index, now }) => updateBook(book, { deletedAt: index === 0 ? null : now }, now),
      (book, { now }) => markBookFinished(book, now),
      (book, { now }) => markBookUnread(book, now),
    ],
  },
  bookmark: {
    initialRecord: createBookmark(
      { id: createUuid(1), bookId: BOOK.id, positionLocator: '', excerpt: '' },
      CREATED_AT,
    ),
    edits: [(bookmark, { now }) => updateBookmark(bookmark, { deletedAt: now }, now)],
  },
  readingDay: {
    initialRecord: createReadingDay(USER_ID, '2026-03-01'),
    edits: [
      (day, { index }) => addPageTurn(day, createUuid(index)),
      (day, { text }) => addTranslatedWord(day, BOOK.id, text),
    ],
  },
  word: {
    initialRecord: reviewWord(WORD, { id: SHARED_REVIEW_ID, answer: 'knewIt' }, CREATED_AT),
    edits: [
      (word, { text, now }) => updateSavedWord(word, { note: text }, now),
      (word, { text, now }) => updateSavedWord(word, { editedTranslation: text }, now),
      (word, { text, now }) => updateSavedWord(word, { lookupStatus: 'found', translation: text }, now),
      (word, { now }) => updateSavedWord(word, { deletedAt: now }, now),
      (word, { id, index, now }) => reviewWord(word, { id, answer: index === 0 ? 'again' : 'knewIt' }, now),
      (word) => undoWordReview(word, SHARED_REVIEW_ID),
    ],
  },
};

describe.each(RECORD_TYPES)('merging a %s', <Type extends RecordType>(type: Type) => {
  const { merge, schema } = RECORD_DEFINITIONS[type];
  const { initialRecord, edits } = MODELS[type];
  const editArbitrary = fc.tuple(fc.constantFrom(...edits), editInputArbitrary).map(
    ([applyEdit, input]) =>
      (record: RecordsByType[Type]) =>
        applyEdit(record, input),
  );
  const replicaArbitrary = fc
    .array(editArbitrary)
    .map((history) => history.reduce((record, applyEdit) => applyEdit(record), initialRecord));

  it('is commutative', () => {
    fc.assert(
      fc.property(replicaArbitrary, replicaArbitrary, (first, second) => {
        expect(merge(first, second)).toEqual(merge(second, first));
      }),
    );
  });

  it('is associative', () => {
    fc.assert(
      fc.property(replicaArbitrary, replicaArbitrary, replicaArbitrary, (first, second, third) => {
        expect(merge(merge(first, second), third)).toEqual(merge(first, merge(second, third)));
      }),
    );
  });

  it('ignores a repeated push', () => {
    fc.assert(
      fc.property(replicaArbitrary, replicaArbitrary, (stored, pushed) => {
        const merged = mergePushedRecord(type, stored, pushed, SERVER_TIME);
        expect(mergePushedRecord(type, merged, pushed, SERVER_TIME + 1)).toEqual(merged);
      }),
    );
  });

  it('prefers an edit to the version that it was made on, whatever the clock says', () => {
    fc.assert(
      fc.property(replicaArbitrary, editArbitrary, (record, applyEdit) => {
        expect(merge(record, applyEdit(record))).toEqual(applyEdit(record));
      }),
    );
  });

  it('returns a valid record', () => {
    fc.assert(
      fc.property(replicaArbitrary, replicaArbitrary, (first, second) => {
        expect(schema.safeParse(merge(first, second)).error).toBeUndefined();
      }),
    );
  });
});
