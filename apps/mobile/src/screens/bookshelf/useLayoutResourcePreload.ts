import type { Book } from '@glosa/domain';
import { useEffect } from 'react';
import { usePreference } from '../../hooks/usePreference';
import { PAGE_TYPEFACES, preloadLayoutResources } from '../../services/reader/layoutResources';

/** After the Bookshelf has been drawn, and before the user can have chosen a book. */
const PRELOAD_DELAY_MS = 300;

/** Loads the font tables and hyphenation patterns for `book`, so that the first page does not wait for them. */
export function useLayoutResourcePreload(book: Book | undefined): void {
  const [typeface] = usePreference('typeface');
  const language = book?.sourceLang ?? book?.language;
  useEffect(() => {
    if (language === undefined) return;
    const timeoutId = setTimeout(
      () => preloadLayoutResources(PAGE_TYPEFACES[typeface], language),
      PRELOAD_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [language, typeface]);
}
