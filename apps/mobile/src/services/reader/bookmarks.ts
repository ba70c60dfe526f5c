import { createBookmark, formatLocator, updateBookmark } from '@glosa/domain';
import type { Page } from '@glosa/page-layout';
import { changeRecord } from '../records/changeRecord';
import { updateRecord } from '../records/updateRecord';
import type { UserSession } from '../session/userSession';
import { getPageBlockText } from './getPageBlockText';

/** Omits headings where there is other text, because the list shows the chapter's title above the excerpt. */
function createExcerpt({ blocks }: Page): string {
  const bodyBlocks = blocks.filter(({ block }) => block.type !== 'heading');
  return (bodyBlocks.length > 0 ? bodyBlocks : blocks)
    .map(getPageBlockText)
    .join(' ')
    .replace(/\s+/g, ' ')
    .trim();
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
    excerpt: createExcerpt(page),
  };
  return updateRecord(session, 'bookmark', createBookmark(details, getCurrentTime()));
}

export function deleteBookmark(session: UserSession, bookmarkId: string): Promise<void> {
  return changeRecord(session, 'bookmark', bookmarkId, (bookmark, now) =>
    updateBookmark(bookmark, { deletedAt: now }, now),
  );
}
