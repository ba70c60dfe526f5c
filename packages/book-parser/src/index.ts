export { type ArchiveBook, listArchiveBooks } from './archive/listArchiveBooks';
export * from './bookContent';
export { type BookFile, checkBookFile, isArchiveFileName } from './bookFile';
export { BookParseError, type BookParseErrorCode } from './bookParseError';
export { concatenateBytes } from './bytes';
export { MAX_FILE_BYTE_COUNT } from './limits';
export { parseBook } from './parseBook';
export type { ParseOptions } from './parseTask';
