import type { SavedWord } from '@glosa/domain';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useSyncEngine } from '../../hooks/contexts';
import { useTableState } from '../../hooks/useRecords';
import { listSavedWords } from '../../services/dictionary/listSavedWords';
import { warmSearchCache } from '../../services/dictionary/searchWords';

/** The user's words, newest first, prepared for searching. */
export function useSavedWords(): { words: SavedWord[]; isLoading: boolean } {
  const tableState = useTableState('word');
  const words = useMemo(() => (tableState.isLoaded ? listSavedWords(tableState) : []), [tableState]);
  useEffect(() => void warmSearchCache(words), [words]);
  // The first sync of a new device can still bring words.
  const isFirstSyncRunning = useStore(
    useSyncEngine().store,
    ({ isSyncing, lastSyncedAt, failure }) => isSyncing && lastSyncedAt === null && failure === null,
  );
  return { words, isLoading: !tableState.isLoaded || (words.length === 0 && isFirstSyncRunning) };
}
