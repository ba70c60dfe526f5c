import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import {
  type ArchiveBook,
  type BookContent,
  BookParseError,
  checkBookFile,
  isArchiveFileName,
  listArchiveBooks,
  parseBook,
} from '@glosa/book-parser';

export type BookResult = { fileName: string } & ({ book: BookContent } | { error: BookParseError });

async function listBookFiles(path: string): Promise<ArchiveBook[]> {
  const fileName = basename(path);
  checkBookFile(fileName, (await stat(path)).size);
  if (!isArchiveFileName(fileName)) return [{ fileName, readBytes: () => readFile(path) }];
  return listArchiveBooks({ fileName, bytes: await readFile(path) });
}

function createErrorResult(fileName: string, error: unknown): BookResult {
  if (error instanceof BookParseError) return { fileName, error };
  throw error;
}

/** Parses a book, or each book of an archive, as the app's import does. */
export async function readBooks(path: string): Promise<BookResult[]> {
  const results: BookResult[] = [];
  const bookFiles = await listBookFiles(path).catch((error: unknown) => {
    results.push(createErrorResult(basename(path), error));
    return [];
  });
  for (const { fileName, readBytes } of bookFiles) {
    try {
      results.push({ fileName, book: await parseBook({ fileName, bytes: await readBytes() }) });
    } catch (error) {
      results.push(createErrorResult(fileName, error));
    }
  }
  return results;
}
