import type { BookContent } from '@glosa/book-parser';
import {
  addTranslatedWord,
  createBook,
  createReadingDay,
  createSavedWord,
  createShelf,
  formatLocalDate,
  formatLocator,
  MAX_CONTEXT_LENGTH,
  moveBookPosition,
  reviewWord,
  updateBook,
  updateSavedWord,
  wordGrammarSchema,
  type Book,
  type ReadingDay,
  type SavedWord,
  type Shelf,
  type WordOrigin,
} from '@glosa/domain';
import { findSentence, tokenizeText } from '@glosa/text';
import { randomUUID } from 'node:crypto';
import { DEMO_LANGUAGE_PAIR, downloadBook, translateText, type DemoSession } from './demoApi';
import { DAILY_PAGE_COUNTS, DEMO_BOOKS, type DemoBook, type DemoWord } from './demoLibrary';

const ACCOUNT_AGE_DAYS = DAILY_PAGE_COUNTS.length;

function getPastTime(daysAgo: number): number {
  const date = new Date();
  return date.setDate(date.getDate() - daysAgo);
}

function findWordOrigin(text: string, bookId: string, { sections, charCount }: BookContent): WordOrigin {
  for (const block of sections.flatMap(({ blocks }) => blocks)) {
    const token = tokenizeText(block.text).find((candidate) => candidate.text === text);
    if (!token) continue;
    const sentence = findSentence(block.text, token, MAX_CONTEXT_LENGTH);
    return {
      text,
      sourceLang: DEMO_LANGUAGE_PAIR.source,
      targetLang: DEMO_LANGUAGE_PAIR.target,
      context: block.text.slice(sentence.start, sentence.end),
      contextRanges: [{ start: token.start - sentence.start, end: token.end - sentence.start }],
      bookId,
      positionLocator: formatLocator({ offset: block.offset + token.start, charCount }),
    };
  }
  throw new Error(`Book ${bookId} does not contain text "${text}"`);
}

async function createDemoWord(
  session: DemoSession,
  { typedTranslation, savedDaysAgo, answers = [], note = '' }: DemoWord,
  origin: WordOrigin,
): Promise<SavedWord> {
  const savedAt = getPastTime(savedDaysAgo);
  const response = await translateText(session, origin.text);
  const changes: Partial<SavedWord> = response
    ? {
        lookupStatus: 'found',
        translation: response.translation,
        grammar: wordGrammarSchema.parse(response.lexicalEntries[0]),
      }
    : { lookupStatus: 'notFound', editedTranslation: typedTranslation };
  return answers.reduce(
    (word, answer, index) =>
      reviewWord(word, { id: randomUUID(), answer }, getPastTime(savedDaysAgo - index - 1)),
    updateSavedWord(createSavedWord(session.userId, origin, savedAt), { ...changes, note }, savedAt),
  );
}

export function createDemoShelves(): Shelf[] {
  const names = new Set(DEMO_BOOKS.flatMap(({ shelfName }) => shelfName ?? []));
  return [...names].map((name) => createShelf(randomUUID(), name, getPastTime(ACCOUNT_AGE_DAYS)));
}

export async function createDemoBook(
  session: DemoSession,
  { query, shelfName, reading, words = [] }: DemoBook,
  shelves: Shelf[],
): Promise<{ book: Book; savedWords: SavedWord[] }> {
  const { details, content } = await downloadBook(session.api, query);
  const addedAt = getPastTime(ACCOUNT_AGE_DAYS);
  const shelfId = shelves.find(({ name }) => name === shelfName)?.id ?? null;
  let book = updateBook(createBook(session.userId, details, addedAt), { shelfId }, addedAt);
  if (reading) {
    const { charCount } = content;
    const lastOpenedAt = getPastTime(reading.openedDaysAgo);
    const offset = Math.round(((charCount - 1) * reading.percent) / 100);
    book = updateBook(book, { lastOpenedAt }, lastOpenedAt);
    book = moveBookPosition(book, { offset, charCount, isLastPage: reading.percent === 100 }, lastOpenedAt);
  }
  const savedWords = await Promise.all(
    words.map((word) => createDemoWord(session, word, findWordOrigin(word.text, book.id, content))),
  );
  return { book, savedWords };
}

export function createDemoReadingDays(userId: string, savedWords: SavedWord[]): ReadingDay[] {
  const deviceId = randomUUID();
  return DAILY_PAGE_COUNTS.map((pageCount, index) => {
    const date = formatLocalDate(getPastTime(DAILY_PAGE_COUNTS.length - 1 - index));
    let day: ReadingDay = {
      ...createReadingDay(userId, date),
      pagesTurnedByDevice: { [deviceId]: pageCount },
    };
    for (const { bookId, text, createdAt } of savedWords) {
      if (bookId && formatLocalDate(createdAt) === date) day = addTranslatedWord(day, bookId, text);
    }
    return day;
  });
}
