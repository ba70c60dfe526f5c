import {
  addPageTurn,
  addTranslatedWord,
  createReadingDay,
  formatLocalDate,
  type ReadingDay,
} from '@glosa/domain';
import { updateRecord } from '../records/updateRecord';
import type { UserSession } from '../session/userSession';

function getCurrentReadingDay({ user, tables, dependencies }: UserSession): ReadingDay {
  const emptyDay = createReadingDay(user.id, formatLocalDate(dependencies.getCurrentTime()));
  return tables.readingDay.getRecord(emptyDay.id) ?? emptyDay;
}

export function recordPageTurn(session: UserSession): Promise<void> {
  return updateRecord(session, 'readingDay', addPageTurn(getCurrentReadingDay(session), session.deviceId));
}

/** Counts a translation that was shown, at most once per word, book and day. */
export async function recordTranslatedWord(
  session: UserSession,
  bookId: string,
  text: string,
): Promise<void> {
  const day = getCurrentReadingDay(session);
  const updatedDay = addTranslatedWord(day, bookId, text);
  if (updatedDay !== day) await updateRecord(session, 'readingDay', updatedDay);
}
