export type BookParseErrorCode =
  | 'unsupported_format'
  | 'pdf_not_supported'
  | 'file_too_large'
  | 'no_book_in_archive'
  | 'drm_protected'
  | 'corrupt_book'
  | 'limit_exceeded'
  | 'canceled';

export class BookParseError extends Error {
  readonly code: BookParseErrorCode;

  constructor(code: BookParseErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'BookParseError';
    this.code = code;
  }
}
