import { isLanguage, updateBook, type Book, type Language, type Settings } from '@glosa/domain';
import { updateRecord } from '../records/updateRecord';
import type { UserSession } from '../session/userSession';

/** `source` is null in a book of an unsupported language. It can equal `target`. */
export interface BookLanguagePair {
  source: Language | null;
  target: Language;
}

export type BookLanguageChoice = Partial<Pick<Book, 'sourceLang' | 'targetLang'>>;

export function resolveBookLanguagePair(book: Book, settings: Settings): BookLanguagePair {
  const source = book.sourceLang ?? (book.language || settings.defaultSourceLang);
  return {
    source: isLanguage(source) ? source : null,
    target: book.targetLang ?? settings.defaultTargetLang,
  };
}

export async function saveBookLanguages(
  session: UserSession,
  bookId: string,
  choice: BookLanguageChoice,
): Promise<void> {
  const book = session.tables.book.getRecord(bookId);
  if (book)
    await updateRecord(session, 'book', updateBook(book, choice, session.dependencies.getCurrentTime()));
}
