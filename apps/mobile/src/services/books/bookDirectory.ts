import { ImportTask, type BookContent, type ParseOptions } from '@glosa/book-parser';
import { z } from 'zod';
import type { UserSession } from '../session/userSession';
import { getUserDirectory } from '../storageKeys';

export const MANIFEST_PATH = 'manifest.json';

export const bookManifestSchema = z.object({
  charCount: z.number(),
  toc: z.array(z.object({ title: z.string(), offset: z.number(), depth: z.number() })),
  sectionOffsets: z.array(z.number()).min(1),
});
/** What the Reader needs of the whole book. Sections are read one at a time. */
export type BookManifest = z.infer<typeof bookManifestSchema>;

/** Written after all of a book's files, so its presence means that they are complete. `id` is the book's id. */
export interface LocalBook {
  id: string;
  localFilePath: string;
  coverPath: string | null;
}

export interface PendingFile {
  /** Relative to the book's directory. */
  relativePath: string;
  /** Deferred, so that serializing a section counts toward the time slice of its write. */
  getContent: () => string | Uint8Array;
}

export function getBooksDirectory({ user }: UserSession): string {
  return `${getUserDirectory(user.id)}/books`;
}

export function resolveBookPath(session: UserSession, bookId: string, relativePath: string): string {
  return `${getBooksDirectory(session)}/${bookId}/${relativePath}`;
}

export function getSectionPath(sectionIndex: number): string {
  return `sections/${sectionIndex}.json`;
}

export function getImagePath(imageName: string): string {
  return `images/${imageName}`;
}

function getCoverPath(imageName: string): string {
  return `cover-${imageName}`;
}

/** Lists the files that can be rebuilt from the original. */
export function listContentFiles({ cover, toc, sections, images, charCount }: BookContent): PendingFile[] {
  const manifest: BookManifest = { charCount, toc, sectionOffsets: sections.map(({ offset }) => offset) };
  return [
    ...(cover ? [{ relativePath: getCoverPath(cover.name), getContent: () => cover.bytes }] : []),
    ...images.map(({ name, bytes }) => ({ relativePath: getImagePath(name), getContent: () => bytes })),
    ...sections.map((section, index) => ({
      relativePath: getSectionPath(index),
      getContent: () => JSON.stringify(section),
    })),
    { relativePath: MANIFEST_PATH, getContent: () => JSON.stringify(manifest) },
  ];
}

/** Yields between the writes, which are synchronous on a phone. The caller must hold `userDirectoryMutex`. */
export async function writePendingFiles(
  session: UserSession,
  bookId: string,
  files: PendingFile[],
  options: ParseOptions,
): Promise<void> {
  const task = new ImportTask(options);
  for (const [index, { relativePath, getContent }] of files.entries()) {
    task.setProgress(index / files.length);
    await task.yieldIfDue();
    task.checkCancellation();
    await session.dependencies.fileStorage.writeFile(
      resolveBookPath(session, bookId, relativePath),
      getContent(),
    );
  }
  task.checkCancellation();
}

/** Writes the original, the parsed content and the `LocalBook`. The caller must hold `userDirectoryMutex`. */
export async function writeBookDirectory(
  session: UserSession,
  bookId: string,
  { originalBytes, content }: { originalBytes: Uint8Array; content: BookContent },
  options: ParseOptions,
): Promise<void> {
  const original: PendingFile = {
    relativePath: `original.${content.format}`,
    getContent: () => originalBytes,
  };
  await writePendingFiles(session, bookId, [original, ...listContentFiles(content)], options);
  const localFilePath = resolveBookPath(session, bookId, original.relativePath);
  const coverPath = content.cover && resolveBookPath(session, bookId, getCoverPath(content.cover.name));
  await session.localBooks.putRecords([{ id: bookId, localFilePath, coverPath }]);
}

/** The caller must hold `userDirectoryMutex`. */
export async function deleteBookDirectory(session: UserSession, bookId: string): Promise<void> {
  // The files go first: on a full disk, deleting a database row needs the space that they free.
  await session.dependencies.fileStorage.deleteDirectory(`${getBooksDirectory(session)}/${bookId}`);
  if (session.localBooks.getRecord(bookId)) await session.localBooks.removeRecord(bookId);
}
