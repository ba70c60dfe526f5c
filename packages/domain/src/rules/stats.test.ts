import { afterEach, describe, expect, it, vi } from 'vitest';
import { BOOK, createUuid, USER_ID } from '../../test/sampleRecords';
import { markBookFinished, markBookUnread, updateBook } from '../records/book';
import { addTranslatedWord, createReadingDay } from '../records/readingDay';
import { formatLocalDate } from './localDate';
import { calculateStats, calculateStreak } from './stats';

const TODAY = '2026-03-02';

afterEach(() => vi.unstubAllEnvs());

describe('calculateStreak', () => {
  it.each([
    ['no reading', [], 0, 0],
    ['a run that ends today', ['2026-02-28', '2026-03-01', TODAY], 3, 3],
    ['a run that ends yesterday', ['2026-02-28', '2026-03-01'], 2, 2],
    ['a run that ends before yesterday', ['2026-02-27', '2026-02-28'], 0, 2],
    ['a day after a missed day', ['2026-02-27', '2026-02-28', TODAY], 1, 2],
    ['unordered and repeated dates', [TODAY, '2026-03-01', TODAY], 2, 2],
    ['a run that ends tomorrow, after travel westward', [TODAY, '2026-03-03'], 2, 2],
    ['a run and a date from a wrong clock', ['2026-03-01', TODAY, '2031-01-01'], 2, 2],
  ])('counts %s', (_description, readDates, currentStreak, longestStreak) => {
    expect(calculateStreak(readDates, TODAY)).toMatchObject({ currentStreak, longestStreak });
  });

  it.each([
    [
      'the 23-hour day',
      'Europe/Warsaw',
      ['2026-03-28T23:30+01:00', '2026-03-29T23:30+02:00', '2026-03-30T00:30+02:00'],
    ],
    [
      'the 25-hour day',
      'Europe/Warsaw',
      ['2026-10-24T00:30+02:00', '2026-10-25T00:30+02:00', '2026-10-26T23:30+01:00'],
    ],
    [
      'a day without a midnight',
      'America/Santiago',
      ['2026-09-05T23:30-04:00', '2026-09-06T01:30-03:00', '2026-09-07T00:30-03:00'],
    ],
  ] as const)('holds across %s in %s', (_description, timeZone, times) => {
    vi.stubEnv('TZ', timeZone);
    const readDates = times.map((time) => formatLocalDate(Date.parse(time)));
    expect(calculateStreak(readDates, formatLocalDate(Date.parse(times[2]))).currentStreak).toBe(3);
  });

  it('counts reading at 00:30 local time for the new day', () => {
    vi.stubEnv('TZ', 'Europe/Kyiv');
    const date = formatLocalDate(Date.parse('2026-03-01T22:30Z'));
    expect(calculateStreak(['2026-03-01', date], date)).toMatchObject({
      currentStreak: 2,
      lastReadDate: TODAY,
    });
  });
});

describe('calculateStats', () => {
  const finishedBook = markBookFinished(BOOK, 2000);
  const day = addTranslatedWord(createReadingDay(USER_ID, TODAY), BOOK.id, 'house');

  it.each([
    ['a finished book', finishedBook, 1],
    ['a deleted finished book', updateBook(finishedBook, { deletedAt: 3000 }, 3000), 1],
    ['a book marked unread', markBookUnread(finishedBook, 3000), 0],
  ])('counts %s', (_description, book, expectedCount) => {
    expect(calculateStats([book], [], TODAY).booksFinished).toBe(expectedCount);
  });

  it.each([
    ['the same word in the same book', [addTranslatedWord(day, BOOK.id, 'House,')], 1],
    ['the same word in another book', [addTranslatedWord(day, createUuid(1), 'house')], 2],
    [
      'the same word on another day',
      [day, addTranslatedWord(createReadingDay(USER_ID, '2026-03-01'), BOOK.id, 'house')],
      2,
    ],
  ])('counts the translation of %s', (_description, days, expectedCount) => {
    expect(calculateStats([], days, TODAY).wordsTranslated).toBe(expectedCount);
  });

  it('starts no streak on a day without a page turn', () => {
    expect(calculateStats([], [day], TODAY).currentStreak).toBe(0);
  });
});
