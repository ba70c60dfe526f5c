import type { Book } from '@glosa/domain';
import { useMemo } from 'react';
import { resolveBookLanguagePair, type BookLanguagePair } from '../services/translation/bookLanguagePair';
import { useSettings } from './useRecords';

/** The result keeps its identity until a language changes. */
export function useBookLanguagePair(book: Book): BookLanguagePair {
  const { source, target } = resolveBookLanguagePair(book, useSettings());
  return useMemo(() => ({ source, target }), [source, target]);
}
