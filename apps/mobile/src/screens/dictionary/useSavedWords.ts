import type { SavedWord } from '@glosa/domain';
import { useEffect, useMemo } from 'react';
import { useTableState } from '../../hooks/useRecords';
import { listSavedWords } from '../../services/dictionary/listSavedWords';
import { warmSearchCache } from '../../services/dictionary/searchWords';

/** The user's words, newest first, prepared for searching. */
export function useSavedWords(): { words: SavedWord[]; isLoading: boolean } {
  const tableState = useTableState('word');
  const words = useMemo(() => (tableState.isLoaded ? listSavedWords(tableState) : []), [tableState]);
  useEffect(() => void warmSearchCache(words), [words]);
  return { words, isLoading: !tableState.isLoaded };
}
