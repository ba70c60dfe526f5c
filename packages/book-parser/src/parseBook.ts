import type { BookContent, BookFormat } from './bookContent';
import { type BookFile, checkBookFile, getBookFormat } from './bookFile';
import { BookParseError } from './bookParseError';
import { assembleBook } from './content/assembleBook';
import type { BookDraft } from './content/bookDraft';
import { parseEpub } from './epub/parseEpub';
import { parseFb2 } from './fb2/parseFb2';
import { parseMobi } from './mobi/parseMobi';
import { type ParseOptions, ImportTask } from './importTask';
import { parseTxt } from './txt/parseTxt';

const PARSERS: Record<BookFormat, (bytes: Uint8Array, task: ImportTask) => Promise<BookDraft>> = {
  epub: parseEpub,
  fb2: parseFb2,
  mobi: parseMobi,
  txt: parseTxt,
};

/** Parses one .epub, .fb2, .mobi or .txt file. Rejects with a `BookParseError`. */
export async function parseBook(
  { fileName, bytes }: BookFile,
  options: ParseOptions = {},
): Promise<BookContent> {
  checkBookFile(fileName, bytes.length);
  const format = getBookFormat(fileName);
  if (!format) {
    throw new BookParseError('unsupported_format', `fileName must name one book, received "${fileName}"`);
  }
  const task = new ImportTask(options);
  task.checkCancellation();
  const book = await assembleBook(await PARSERS[format](bytes, task), format, fileName, task);
  task.checkCancellation();
  options.onProgress?.(1);
  return book;
}
