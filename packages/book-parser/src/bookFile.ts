import type { BookFormat } from './bookContent';
import { BookParseError } from './bookParseError';
import { MAX_FILE_BYTE_COUNT } from './limits';

export interface BookFile {
  fileName: string;
  bytes: Uint8Array;
}

const BOOK_FORMATS: readonly BookFormat[] = ['epub', 'fb2', 'mobi', 'txt'];

export function hasExtension(fileName: string, extension: string): boolean {
  return fileName.toLowerCase().endsWith(`.${extension}`);
}

export function getBookFormat(fileName: string): BookFormat | undefined {
  return BOOK_FORMATS.find((format) => hasExtension(fileName, format));
}

export function isArchiveFileName(fileName: string): boolean {
  return hasExtension(fileName, 'zip');
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Throws a `BookParseError` for a file that can be refused without reading it. */
export function checkBookFile(fileName: string, byteCount: number): void {
  if (hasExtension(fileName, 'pdf')) {
    throw new BookParseError('pdf_not_supported', `fileName must not end in .pdf, received "${fileName}"`);
  }
  if (!getBookFormat(fileName) && !isArchiveFileName(fileName)) {
    throw new BookParseError(
      'unsupported_format',
      `fileName must end in .epub, .fb2, .mobi, .txt or .zip, received "${fileName}"`,
    );
  }
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    throw new BookParseError(
      'file_too_large',
      `byteCount must be at most ${MAX_FILE_BYTE_COUNT}, received ${byteCount}`,
    );
  }
}
