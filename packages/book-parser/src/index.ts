export { type ArchiveBook, listArchiveBooks } from './archive/listArchiveBooks';
export * from './bookContent';
export { type BookFile, checkBookFile, isArchiveFileName } from './bookFile';
export { BookParseError, type BookParseErrorCode } from './bookParseError';
export { concatenateBytes } from './bytes';
export { ImportTask, type ParseOptions } from './importTask';
export { MAX_FILE_BYTE_COUNT } from './limits';
export { parseBook } from './parseBook';
export { yieldThread } from './yieldThread';
