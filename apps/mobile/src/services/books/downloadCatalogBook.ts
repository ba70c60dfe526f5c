import { MAX_FILE_BYTE_COUNT, type ParseOptions } from '@glosa/book-parser';
import { createCatalogBookId, type Book } from '@glosa/domain';
import { downloadBytes } from '../api/downloadBytes';
import type { UserSession } from '../session/userSession';
import { importBook } from './importBook';
import { scaleProgress } from './scaleProgress';

/** The progress at which the transfer ends and the import starts. */
const TRANSFER_END_FRACTION = 0.6;

/**
 * Puts a catalog entry's book on the shelf and its file on this device. It sends no request if both are there.
 * When it rejects, it leaves no record and no files.
 */
export async function downloadCatalogBook(
  session: UserSession,
  catalogId: string,
  { signal, onProgress }: ParseOptions = {},
): Promise<Book> {
  const knownBook = session.tables.book.getRecord(createCatalogBookId(session.user.id, catalogId));
  if (knownBook?.deletedAt === null && session.localBooks.getRecord(knownBook.id)) return knownBook;

  const bytes = await downloadBytes(session.api, `/catalog/${encodeURIComponent(catalogId)}/epub`, {
    maxByteCount: MAX_FILE_BYTE_COUNT,
    signal,
    onProgress: scaleProgress(onProgress, 0, TRANSFER_END_FRACTION),
  });
  const { book } = await importBook(
    session,
    { fileName: `${catalogId}.epub`, bytes },
    { catalogId, signal, onProgress: scaleProgress(onProgress, TRANSFER_END_FRACTION, 1) },
  );
  return book;
}
