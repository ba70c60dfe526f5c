import { type BookFile, checkBookFile, getBaseName, getBookFormat } from '../bookFile';
import { BookParseError } from '../bookParseError';
import { type ParseOptions, ImportTask } from '../importTask';
import { openZipArchive, type ZipArchive } from './zipArchive';

export interface ArchiveBook {
  /** The entry's name without its directory. */
  fileName: string;
  readBytes: () => Promise<Uint8Array>;
}

const HIDDEN_PATH = /(?:^|\/)(?:\.|__MACOSX\/)/;
const ZIP_EXTENSION = /\.zip$/i;
const EPUB_CONTAINER_PATH = 'META-INF/container.xml';

/** Includes the books that are zipped on their own, such as `name.fb2.zip`. */
function listBookPaths(archive: ZipArchive): string[] {
  return archive.paths.filter(
    (path) => getBookFormat(path.replace(ZIP_EXTENSION, '')) && !HIDDEN_PATH.test(path),
  );
}

/** Browsers and mail programs rename an EPUB to .zip, and macOS zips an EPUB that is a directory. */
function isSingleEpub(archive: ZipArchive, bookPaths: readonly string[]): boolean {
  const [containerPath, ...otherPaths] = archive.paths.filter((path) => path.endsWith(EPUB_CONTAINER_PATH));
  if (containerPath === undefined || otherPaths.length > 0) return false;
  const rootDirectory = containerPath.slice(0, -EPUB_CONTAINER_PATH.length);
  return bookPaths.every((path) => path.startsWith(rootDirectory) && getBookFormat(path) === 'txt');
}

async function readBook(archive: ZipArchive, path: string): Promise<Uint8Array> {
  if (!ZIP_EXTENSION.test(path)) return archive.readBytes(path);
  const format = getBookFormat(path.replace(ZIP_EXTENSION, ''));
  const nestedArchive = await archive.openNestedArchive(path);
  const nestedPath = listBookPaths(nestedArchive).find((bookPath) => getBookFormat(bookPath) === format);
  if (nestedPath === undefined) throw new BookParseError('corrupt_book', `"${path}" has no .${format} entry`);
  return nestedArchive.readBytes(nestedPath);
}

/** Lists the books at any depth of a ZIP archive. A book is inflated only by its `readBytes`. */
export async function listArchiveBooks(
  { fileName, bytes }: BookFile,
  { signal }: ParseOptions = {},
): Promise<ArchiveBook[]> {
  checkBookFile(fileName, bytes.length);
  const archive = await openZipArchive(bytes, new ImportTask({ signal }));
  const bookPaths = listBookPaths(archive);
  if (isSingleEpub(archive, bookPaths)) {
    return [
      { fileName: fileName.replace(/(?:\.epub)?\.zip$/i, '.epub'), readBytes: () => Promise.resolve(bytes) },
    ];
  }
  if (bookPaths.length === 0) {
    throw new BookParseError('no_book_in_archive', `"${fileName}" has no .epub, .fb2, .mobi or .txt entry`);
  }
  return bookPaths.map((path) => ({
    fileName: getBaseName(path).replace(ZIP_EXTENSION, '').normalize('NFC'),
    readBytes: () => readBook(archive, path),
  }));
}
