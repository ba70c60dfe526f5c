import type { BookContent, Section, TocEntry } from '@glosa/book-parser';
import type { UserSession } from '../session/userSession';
import { getUserDirectory } from '../storageKeys';

/** Written after all of a book's files, so its presence means that they are complete. `id` is the book's id. */
export interface LocalBook {
  id: string;
  localFilePath: string;
  coverPath: string | null;
}

/** What the Reader needs of the whole book. Sections are read one at a time. */
export interface BookManifest {
  charCount: number;
  toc: TocEntry[];
  sectionOffsets: number[];
}

function getBookDirectory({ user }: UserSession, bookId: string): string {
  return `${getUserDirectory(user.id)}/books/${bookId}`;
}

async function readBookJson<Content>(
  session: UserSession,
  bookId: string,
  relativePath: string,
): Promise<Content> {
  const path = `${getBookDirectory(session, bookId)}/${relativePath}`;
  return JSON.parse(await session.dependencies.fileStorage.readText(path)) as Content;
}

export function readBookManifest(session: UserSession, bookId: string): Promise<BookManifest> {
  return readBookJson(session, bookId, 'manifest.json');
}

export function readBookSection(
  session: UserSession,
  bookId: string,
  sectionIndex: number,
): Promise<Section> {
  return readBookJson(session, bookId, `sections/${sectionIndex}.json`);
}

export function getBookImageUri(session: UserSession, bookId: string, imageName: string): string {
  return session.dependencies.fileStorage.getUri(`${getBookDirectory(session, bookId)}/images/${imageName}`);
}

export async function writeBookFiles(
  session: UserSession,
  bookId: string,
  originalBytes: Uint8Array,
  { format, cover, toc, sections, images, charCount }: BookContent,
): Promise<void> {
  const { writeFile } = session.dependencies.fileStorage;
  const directory = getBookDirectory(session, bookId);
  const manifest: BookManifest = {
    charCount,
    toc,
    sectionOffsets: sections.map((section) => section.offset),
  };
  const localFilePath = `${directory}/original.${format}`;
  const coverPath = cover && `${directory}/cover-${cover.name}`;

  await writeFile(localFilePath, originalBytes);
  await writeFile(`${directory}/manifest.json`, JSON.stringify(manifest));
  for (const [index, section] of sections.entries()) {
    await writeFile(`${directory}/sections/${index}.json`, JSON.stringify(section));
  }
  for (const image of images) await writeFile(`${directory}/images/${image.name}`, image.bytes);
  if (cover && coverPath) await writeFile(coverPath, cover.bytes);
  await session.localBooks.putRecords([{ id: bookId, localFilePath, coverPath }]);
}

export async function deleteBookFiles(session: UserSession, bookId: string): Promise<void> {
  if (session.localBooks.getRecord(bookId)) await session.localBooks.removeRecord(bookId);
  await session.dependencies.fileStorage.deleteDirectory(getBookDirectory(session, bookId));
}
