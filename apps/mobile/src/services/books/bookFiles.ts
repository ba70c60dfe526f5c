import type { Block, Section } from '@glosa/book-parser';
import { z } from 'zod';
import { logError } from '../logError';
import type { UserSession } from '../session/userSession';
import { userDirectoryMutex } from '../userDirectoryMutex';
import {
  bookManifestSchema,
  deleteBookDirectory,
  getBooksDirectory,
  getImagePath,
  getSectionPath,
  MANIFEST_PATH,
  resolveBookPath,
  type BookManifest,
} from './bookDirectory';
import { BookFileError } from './BookFileError';
import { rebuildBookContent } from './rebuildBookContent';

export type { BookManifest, LocalBook } from './bookDirectory';

/** Checks only the outer shape: validating every block would delay each page turn into a new section. */
const sectionSchema = z.object({ offset: z.number(), blocks: z.custom<Block[]>(Array.isArray) });

async function readBookJson(session: UserSession, bookId: string, relativePath: string): Promise<unknown> {
  const { fileStorage } = session.dependencies;
  return JSON.parse(await fileStorage.readText(resolveBookPath(session, bookId, relativePath)));
}

async function readOrRebuildContent<Content>(
  session: UserSession,
  bookId: string,
  readContent: () => Promise<Content>,
): Promise<Content> {
  if (!session.localBooks.getRecord(bookId)) {
    throw new BookFileError('file_missing', `book ${bookId} has no files on this device`);
  }

  async function rebuildAndRead(error: unknown): Promise<Content> {
    logError(error);
    await rebuildBookContent(session, bookId);
    return readContent();
  }

  // The read is repeated under the mutex, because a concurrent read can have rebuilt the content meanwhile.
  return readContent().catch(() =>
    userDirectoryMutex.runExclusive(() => readContent().catch(rebuildAndRead)),
  );
}

/** Rebuilds a missing or corrupt manifest. Rejects with `file_missing` when the original is not on this device. */
export function readBookManifest(session: UserSession, bookId: string): Promise<BookManifest> {
  return readOrRebuildContent(session, bookId, async () =>
    bookManifestSchema.parse(await readBookJson(session, bookId, MANIFEST_PATH)),
  );
}

/** Rebuilds a section that is missing, corrupt or without its first image. Rejects like `readBookManifest`. */
export function readBookSection(
  session: UserSession,
  bookId: string,
  sectionIndex: number,
): Promise<Section> {
  return readOrRebuildContent(session, bookId, async () => {
    const section = sectionSchema.parse(await readBookJson(session, bookId, getSectionPath(sectionIndex)));
    const image = section.blocks.find((block) => block.type === 'image');
    const imagePath = image && resolveBookPath(session, bookId, getImagePath(image.imageName));
    if (imagePath && !(await session.dependencies.fileStorage.hasFile(imagePath))) {
      throw new BookFileError('file_missing', `image ${imagePath} does not exist`);
    }
    return section;
  });
}

export function getBookImageUri(session: UserSession, bookId: string, imageName: string): string {
  return session.dependencies.fileStorage.getUri(resolveBookPath(session, bookId, getImagePath(imageName)));
}

/** Deletes what a process that was killed during an import or a deletion has left. */
export function deleteOrphanedBookFiles(session: UserSession): Promise<void> {
  const { dependencies, localBooks, tables, signal } = session;
  return userDirectoryMutex.runExclusive(async () => {
    const directoryNames = new Set(await dependencies.fileStorage.listDirectory(getBooksDirectory(session)));
    const bookIds = new Set([...directoryNames, ...localBooks.listRecords().map(({ id }) => id)]);
    for (const bookId of bookIds) {
      const hasFiles = directoryNames.has(bookId) && localBooks.getRecord(bookId) !== undefined;
      const isShelved = tables.book.getRecord(bookId)?.deletedAt === null;
      // The tables of a disposed session can be stale.
      if (!(hasFiles && isShelved) && !signal.aborted) await deleteBookDirectory(session, bookId);
    }
  });
}
