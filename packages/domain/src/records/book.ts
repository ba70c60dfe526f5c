import { v5 as createUuidV5 } from 'uuid';
import { z } from 'zod';
import { languageSchema } from '../languages';
import {
  calculateProgressPercent,
  formatLocator,
  locatorSchema,
  type ReadingPosition,
} from '../rules/progress';
import { defineFieldGroups, timestampSchema } from './fieldGroups';

const MAX_BOOK_TITLE_LENGTH = 500;
const MAX_BOOK_AUTHOR_LENGTH = 500;

const GROUPS = [
  'metadata',
  'position',
  'shelf',
  'opening',
  'completion',
  'languagePair',
  'deletion',
] as const;

export const bookSchema = z.object({
  id: z.uuid(),
  title: z.string().min(1).max(MAX_BOOK_TITLE_LENGTH),
  author: z.string().max(MAX_BOOK_AUTHOR_LENGTH),
  /** An ISO 639-1 code, or empty when unknown. It need not be a supported language. */
  language: z.string().max(8),
  format: z.enum(['fb2', 'epub', 'mobi', 'txt']),
  source: z.enum(['import', 'catalog']),
  catalogId: z.string().min(1).max(200).nullable(),
  /** The file's SHA-256 digest in hexadecimal. */
  fileHash: z.string().min(1).max(64),
  addedAt: timestampSchema,
  progressPercent: z.number().min(0).max(100),
  positionLocator: locatorSchema,
  shelfId: z.uuid().nullable(),
  lastOpenedAt: timestampSchema.nullable(),
  finishedAt: timestampSchema.nullable(),
  /** The languages chosen for this book in the Translation Sheet. */
  sourceLang: languageSchema.nullable(),
  targetLang: languageSchema.nullable(),
  deletedAt: timestampSchema.nullable(),
  updatedAt: z.record(z.enum(GROUPS), timestampSchema),
});
export type Book = z.infer<typeof bookSchema>;
export type BookStatus = 'unread' | 'reading' | 'finished';
export type BookDetails = Pick<Book, 'title' | 'author' | 'language' | 'format' | 'catalogId' | 'fileHash'>;

export const {
  update: updateBook,
  merge: mergeBook,
  clamp: clampBook,
} = defineFieldGroups<(typeof GROUPS)[number], Book>(GROUPS, {
  metadata: ['title', 'author', 'language', 'format', 'source', 'catalogId', 'fileHash', 'addedAt'],
  position: ['progressPercent', 'positionLocator'],
  shelf: ['shelfId'],
  opening: ['lastOpenedAt'],
  completion: ['finishedAt'],
  languagePair: ['sourceLang', 'targetLang'],
  deletion: ['deletedAt'],
});

function createImportedBookId(userId: string, fileHash: string): string {
  return createUuidV5(`book:file:${fileHash}`, userId);
}

export function createCatalogBookId(userId: string, catalogId: string): string {
  return createUuidV5(`book:catalog:${catalogId}`, userId);
}

export function createBook(userId: string, details: BookDetails, now: number): Book {
  const { catalogId, fileHash } = details;
  return {
    id: catalogId === null ? createImportedBookId(userId, fileHash) : createCatalogBookId(userId, catalogId),
    title: details.title.slice(0, MAX_BOOK_TITLE_LENGTH),
    author: details.author.slice(0, MAX_BOOK_AUTHOR_LENGTH),
    language: details.language,
    format: details.format,
    source: catalogId === null ? 'import' : 'catalog',
    catalogId,
    fileHash,
    addedAt: now,
    progressPercent: 0,
    positionLocator: '',
    shelfId: null,
    lastOpenedAt: null,
    finishedAt: null,
    sourceLang: null,
    targetLang: null,
    deletedAt: null,
    updatedAt: {
      metadata: now,
      deletion: now,
      position: 0,
      shelf: 0,
      opening: 0,
      completion: 0,
      languagePair: 0,
    },
  };
}

export function getBookStatus(book: Book): BookStatus {
  if (book.finishedAt !== null) return 'finished';
  return book.lastOpenedAt === null ? 'unread' : 'reading';
}

export function markBookFinished(book: Book, now: number): Book {
  return book.finishedAt === null ? updateBook(book, { finishedAt: now }, now) : book;
}

/** Keeps the position of a partly read book. A book on its last page returns to its start. */
export function markBookUnread(book: Book, now: number): Book {
  const position = book.progressPercent === 100 ? { progressPercent: 0, positionLocator: '' } : {};
  return updateBook(book, { finishedAt: null, lastOpenedAt: null, ...position }, now);
}

/** Stores a position that the user navigated to. The last page finishes the book. */
export function moveBookPosition(book: Book, position: ReadingPosition, now: number): Book {
  const changes = {
    progressPercent: calculateProgressPercent(position),
    positionLocator: formatLocator(position),
  };
  const movedBook = updateBook(book, changes, now);
  return position.isLastPage ? markBookFinished(movedBook, now) : movedBook;
}
