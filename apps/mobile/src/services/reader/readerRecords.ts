import { OBJECT_REPLACEMENT_CHARACTER } from '@glosa/book-parser';
import { createBookmark, formatLocator, updateBookmark, type Book } from '@glosa/domain';
import type { Page, PageBlock } from '@glosa/page-layout';
import { updateRecord } from '../records/updateRecord';
import type { UserSession } from '../session/userSession';

export async function changeBook(
  session: UserSession,
  bookId: string,
  applyChange: (book: Book, now: number) => Book,
): Promise<void> {
  const book = session.tables.book.getRecord(bookId);
  if (book) await updateRecord(session, 'book', applyChange(book, session.dependencies.getCurrentTime()));
}

export function getPageBlockText({ block, start, end }: PageBlock): string {
  if (block.type === 'image') return block.description ?? '';
  return block.text.slice(start - block.offset, end - block.offset).replace(OBJECT_REPLACEMENT_CHARACTER, '');
}

export function addBookmark(
  session: UserSession,
  bookId: string,
  page: Page,
  charCount: number,
): Promise<void> {
  const { createId, getCurrentTime } = session.dependencies;
  const details = {
    id: createId(),
    bookId,
    positionLocator: formatLocator({ offset: page.start, charCount }),
    excerpt: page.blocks.map(getPageBlockText).join(' ').replace(/\s+/g, ' ').trim(),
  };
  return updateRecord(session, 'bookmark', createBookmark(details, getCurrentTime()));
}

export async function deleteBookmark(session: UserSession, bookmarkId: string): Promise<void> {
  const bookmark = session.tables.bookmark.getRecord(bookmarkId);
  const now = session.dependencies.getCurrentTime();
  if (bookmark) await updateRecord(session, 'bookmark', updateBookmark(bookmark, { deletedAt: now }, now));
}
