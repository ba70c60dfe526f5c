import { describe, expect, it } from 'vitest';
import { BOOK, BOOK_DETAILS, createUuid, USER_ID } from '../../test/sampleRecords';
import {
  createBook,
  getBookStatus,
  markBookFinished,
  markBookUnread,
  mergeBook,
  moveBookPosition,
  updateBook,
} from './book';
import { mergePushedRecord } from './recordTypes';

const MIDDLE_PAGE = { offset: 600, charCount: 1000, isLastPage: false };
const LAST_PAGE = { offset: 990, charCount: 1000, isLastPage: true };

describe('createBook', () => {
  it('gives the same file the same id under another title', () => {
    expect(createBook(USER_ID, { ...BOOK_DETAILS, title: 'Copy' }, 2000).id).toBe(BOOK.id);
  });

  it('gives another user’s copy another id', () => {
    expect(createBook(createUuid(2), BOOK_DETAILS, 2000).id).not.toBe(BOOK.id);
  });
});

describe('status', () => {
  it.each([
    ['a new book', BOOK, 'unread'],
    ['an opened book', updateBook(BOOK, { lastOpenedAt: 2000 }, 2000), 'reading'],
    ['a book marked finished', markBookFinished(BOOK, 2000), 'finished'],
    ['a book on its last page', moveBookPosition(BOOK, LAST_PAGE, 2000), 'finished'],
    [
      'a finished book after a page turn',
      moveBookPosition(markBookFinished(BOOK, 2000), MIDDLE_PAGE, 3000),
      'finished',
    ],
    ['a finished book marked unread', markBookUnread(markBookFinished(BOOK, 2000), 3000), 'unread'],
  ])('of %s', (_description, book, expectedStatus) => {
    expect(getBookStatus(book)).toBe(expectedStatus);
  });
});

describe('markBookUnread', () => {
  it('keeps the position of a partly read book', () => {
    expect(markBookUnread(moveBookPosition(BOOK, MIDDLE_PAGE, 2000), 3000).progressPercent).toBe(60);
  });

  it('returns from the last page to the start', () => {
    expect(markBookUnread(moveBookPosition(BOOK, LAST_PAGE, 2000), 3000).progressPercent).toBe(0);
  });
});

describe('mergeBook', () => {
  const readBook = moveBookPosition(BOOK, MIDDLE_PAGE, 3000);

  it('takes the later position, even if it is nearer the start', () => {
    const rewoundBook = moveBookPosition(BOOK, { ...MIDDLE_PAGE, offset: 100 }, 4000);
    expect(mergeBook(readBook, rewoundBook).progressPercent).toBe(10);
  });

  it('keeps a shelf move and a later page turn from another device', () => {
    const movedBook = updateBook(BOOK, { shelfId: createUuid(1) }, 2000);
    expect(mergeBook(movedBook, readBook)).toMatchObject({ shelfId: createUuid(1), progressPercent: 60 });
  });

  it('does not restore a deleted book for a later page turn', () => {
    expect(mergeBook(updateBook(BOOK, { deletedAt: 2000 }, 2000), readBook).deletedAt).toBe(2000);
  });

  it('restores a deleted book at its position when it is imported again', () => {
    const deletedBook = updateBook(readBook, { deletedAt: 4000 }, 4000);
    expect(mergeBook(deletedBook, createBook(USER_ID, BOOK_DETAILS, 5000))).toMatchObject({
      deletedAt: null,
      progressPercent: 60,
    });
  });

  it('lets a later write replace one that was pushed with a future timestamp', () => {
    const storedBook = mergePushedRecord('book', BOOK, moveBookPosition(BOOK, LAST_PAGE, 9_000_000), 2000);
    expect(mergePushedRecord('book', storedBook, readBook, 3000).progressPercent).toBe(60);
  });
});
