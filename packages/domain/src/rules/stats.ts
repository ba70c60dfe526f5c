import type { Book } from '../records/book';
import { countPagesTurned, type ReadingDay } from '../records/readingDay';
import { shiftLocalDate } from './localDate';

export interface Streak {
  currentStreak: number;
  longestStreak: number;
  lastReadDate: string | null;
}

export interface Stats extends Streak {
  booksFinished: number;
  wordsTranslated: number;
}

export function calculateStreak(readDates: string[], today: string): Streak {
  let lastReadDate: string | null = null;
  let latestStreak = 0;
  let longestStreak = 0;
  // After travel westward, tomorrow can be a read day. A later date comes from a wrong clock and would end the streak.
  const tomorrow = shiftLocalDate(today, 1);
  for (const date of [...new Set(readDates)].filter((readDate) => readDate <= tomorrow).sort()) {
    latestStreak = lastReadDate === shiftLocalDate(date, -1) ? latestStreak + 1 : 1;
    longestStreak = Math.max(longestStreak, latestStreak);
    lastReadDate = date;
  }
  const isStreakActive = lastReadDate !== null && lastReadDate >= shiftLocalDate(today, -1);
  return { currentStreak: isStreakActive ? latestStreak : 0, longestStreak, lastReadDate };
}

/** `books` must include deleted books, because deleting a finished book keeps its count. */
export function calculateStats(books: Book[], readingDays: ReadingDay[], today: string): Stats {
  const readDates = readingDays.filter((day) => countPagesTurned(day) > 0).map((day) => day.date);
  return {
    booksFinished: books.filter((book) => book.finishedAt !== null).length,
    wordsTranslated: readingDays.reduce((sum, day) => sum + day.translatedWordKeys.length, 0),
    ...calculateStreak(readDates, today),
  };
}
