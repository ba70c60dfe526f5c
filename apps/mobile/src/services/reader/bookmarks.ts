import { createBookmark, formatLocator, updateBookmark } from '@glosa/domain';
import type { Page } from '@glosa/page-layout';
import { changeRecord } from '../records/changeRecord';
import { updateRecord } from '../records/updateRecord';
import type { UserSession } from '../session/userSession';
import { getPageBlockText } from './getPageBlockText';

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

export function deleteBookmark(session: UserSession, bookmarkId: string): Promise<void> {
  return changeRecord(session, 'bookmark', bookmarkId, (bookmark, now) =>
    updateBookmark(bookmark, { deletedAt: now }, now),
  );
}
