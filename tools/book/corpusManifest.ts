import { OBJECT_REPLACEMENT_CHARACTER } from '@glosa/book-parser';
import { z } from 'zod';
import { getPlainText } from './describeBook';
import type { BookResult } from './readBooks';

/** A null value is not checked. */
const entrySchema = z.object({
  path: z.string(),
  title: z.string().nullable(),
  author: z.string().nullable(),
  hasCover: z.boolean().nullable(),
  textCharCount: z.number().nullable(),
  snippet: z.string().nullable(),
  isEncrypted: z.boolean().optional(),
  /** For an archive: each book's entry, and the `path` of the manifest entry that describes it. */
  books: z.array(z.object({ entryName: z.string(), sameAs: z.string() })).optional(),
});

export const manifestSchema = z.array(entrySchema).nonempty();
export type ManifestEntry = z.infer<typeof entrySchema>;

const MAX_LENGTH_DEVIATION = 0.05;

function collapseText(text: string): string {
  return text
    .replaceAll(OBJECT_REPLACEMENT_CHARACTER, '')
    .replace(/[\u00AD\u2060]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

function compareField(name: string, actual: unknown, expected: unknown): string[] {
  if (expected === null || actual === expected) return [];
  return [`${name} must be ${JSON.stringify(expected)}, received ${JSON.stringify(actual)}`];
}

function getErrorCode(result: BookResult | undefined): string | undefined {
  return result && 'error' in result ? result.error.code : undefined;
}

function compareBook(entry: ManifestEntry, result: BookResult | undefined): string[] {
  if (!result) return [`"${entry.path}" is missing`];
  if (entry.isEncrypted) return compareField('error', getErrorCode(result), 'drm_protected');
  if ('error' in result) return [`${result.error.code}: ${result.error.message}`];

  const { book } = result;
  const text = collapseText(getPlainText(book));
  const mismatches = [
    ...compareField('title', book.metadata.title, entry.title),
    ...compareField('author', book.metadata.author, entry.author),
    ...compareField('hasCover', book.cover !== null, entry.hasCover),
  ];
  if (entry.snippet !== null && !text.includes(collapseText(entry.snippet))) {
    mismatches.push(`text must contain "${entry.snippet}"`);
  }
  const expectedLength = entry.textCharCount ?? text.length;
  if (Math.abs(text.length - expectedLength) > expectedLength * MAX_LENGTH_DEVIATION) {
    mismatches.push(`textCharCount must be within 5% of ${expectedLength}, received ${text.length}`);
  }
  return mismatches;
}

/** Describes each difference between what `entry` expects and the `results` of reading its file. */
export function listMismatches(
  entry: ManifestEntry,
  results: BookResult[],
  manifest: ManifestEntry[],
): string[] {
  if (!entry.books) return compareBook(entry, results[0]);
  if (entry.books.length === 0) return compareField('error', getErrorCode(results[0]), 'no_book_in_archive');
  return [
    ...compareField('bookCount', results.length, entry.books.length),
    ...entry.books.flatMap(({ entryName, sameAs }) => {
      const bookEntry = manifest.find(({ path }) => path === sameAs);
      if (!bookEntry) return [`sameAs must be the path of an entry, received "${sameAs}"`];
      const result = results.find(({ fileName }) => `/${entryName}`.endsWith(`/${fileName}`));
      // The title of a text file is its name, which can differ inside the archive.
      return compareBook(sameAs.endsWith('.txt') ? { ...bookEntry, title: null } : bookEntry, result);
    }),
  ];
}
