import { isLanguage, updateBook, type Book, type Language, type Settings } from '@glosa/domain';
import { changeRecord } from '../records/changeRecord';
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

export function saveBookLanguages(
  session: UserSession,
  bookId: string,
  choice: BookLanguageChoice,
): Promise<void> {
  return changeRecord(session, 'book', bookId, (book, now) => updateBook(book, choice, now));
}
