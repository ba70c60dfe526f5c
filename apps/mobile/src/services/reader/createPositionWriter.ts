import { moveBookPosition, updateBook, type ReadingPosition } from '@glosa/domain';
import { changeRecord } from '../records/changeRecord';
import type { UserSession } from '../session/userSession';

export type MoveType = 'turn' | 'jump';

/**
 * Returns a function that stores the positions of one open book. A jump to the last page finishes the book, but
 * leaving that page reverts the finish: the user looked at the end or overshot with the slider.
 */
export function createPositionWriter(
  session: UserSession,
  bookId: string,
): (position: ReadingPosition, moveType: MoveType) => Promise<void> {
  let isFinishedByJump = false;

  return (position, moveType) =>
    changeRecord(session, 'book', bookId, (storedBook, now) => {
      const book = isFinishedByJump ? updateBook(storedBook, { finishedAt: null }, now) : storedBook;
      isFinishedByJump = moveType === 'jump' && position.isLastPage && book.finishedAt === null;
      return moveBookPosition(book, position, now);
    });
}
