import { BookParseError, type BookParseErrorCode } from '@glosa/book-parser';

/** The usual cause of `write_failed` is a full disk. `file_missing` means that the book must be imported again. */
type BookFileErrorCode = 'write_failed' | 'file_missing';

export type BookErrorCode = BookParseErrorCode | BookFileErrorCode;

export class BookFileError extends Error {
  override readonly name = 'BookFileError';
  readonly code: BookFileErrorCode;

  constructor(code: BookFileErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export function isBookError(error: unknown): error is BookParseError | BookFileError {
  return error instanceof BookParseError || error instanceof BookFileError;
}

/** An untyped error comes from the platform, when it cannot read the file. */
export function getBookErrorCode(error: unknown): BookErrorCode {
  return isBookError(error) ? error.code : 'corrupt_book';
}
