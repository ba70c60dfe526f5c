import { type BookFile, checkBookFile, getBaseName, getBookFormat } from '../bookFile';
import { BookParseError } from '../bookParseError';
import { type ParseOptions, ParseTask } from '../parseTask';
import { openZipArchive } from './zipArchive';

export interface ArchiveBook {
  /** The entry's name without its directory. */
  fileName: string;
  readBytes: () => Promise<Uint8Array>;
}

const HIDDEN_PATH = /(?:^|\/)(?:\.|__MACOSX\/)/;

/** Lists the books at any depth of a ZIP archive. A book is inflated only by its `readBytes`. */
export async function listArchiveBooks(file: BookFile, options: ParseOptions = {}): Promise<ArchiveBook[]> {
  checkBookFile(file.fileName, file.bytes.length);
  const archive = await openZipArchive(file.bytes, new ParseTask({ signal: options.signal }));
  const books = archive.paths
    .filter((path) => getBookFormat(path) && !HIDDEN_PATH.test(path))
    .map((path) => ({
      fileName: getBaseName(path).normalize('NFC'),
      readBytes: () => archive.readBytes(path),
    }));
  if (books.length === 0) {
    throw new BookParseError(
      'no_book_in_archive',
      `"${file.fileName}" has no .epub, .fb2, .mobi or .txt entry`,
    );
  }
  return books;
}
