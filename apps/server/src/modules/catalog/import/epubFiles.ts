import { BookParseError, checkBookFile, type BookFile } from '@glosa/book-parser';
import { readdir, readFile, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';

const EPUB_EXTENSION = /\.epub$/i;

/** Returns `path` itself for a file. In a directory it skips hidden files, such as macOS's `._name.epub`. */
export async function listEpubPaths(path: string): Promise<string[]> {
  if (!(await stat(path)).isDirectory()) return [path];
  const relativePaths = await readdir(path, { recursive: true });
  return relativePaths
    .filter((relativePath) => EPUB_EXTENSION.test(relativePath) && !basename(relativePath).startsWith('.'))
    .sort()
    .map((relativePath) => join(path, relativePath));
}

export async function readEpubFile(path: string): Promise<BookFile> {
  const fileName = basename(path);
  if (!EPUB_EXTENSION.test(fileName)) {
    throw new BookParseError('unsupported_format', `fileName must end in .epub, received "${fileName}"`);
  }
  checkBookFile(fileName, (await stat(path)).size);
  return { fileName, bytes: await readFile(path) };
}
