import type { BookErrorCode } from '../services/books/BookFileError';
import type { MessageKey } from './messages';

const MESSAGE_KEYS_BY_CODE: Record<BookErrorCode, MessageKey> = {
  unsupported_format: 'bookshelf.errors.unsupportedFormat',
  pdf_not_supported: 'bookshelf.errors.pdfNotSupported',
  file_too_large: 'bookshelf.errors.fileTooLarge',
  no_book_in_archive: 'bookshelf.errors.noBookInArchive',
  drm_protected: 'bookshelf.errors.drmProtected',
  corrupt_book: 'bookshelf.errors.corruptBook',
  limit_exceeded: 'bookshelf.errors.limitExceeded',
  canceled: 'bookshelf.importing.canceled',
  write_failed: 'common.errors.saveFailed',
  file_missing: 'bookshelf.missingFile.label',
};

export function getBookErrorMessageKey(code: BookErrorCode): MessageKey {
  return MESSAGE_KEYS_BY_CODE[code];
}
