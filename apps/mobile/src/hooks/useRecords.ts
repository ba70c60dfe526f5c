import { createDefaultSettings, type RecordsByType, type RecordType, type Settings } from '@glosa/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { LocalBook } from '../services/books/bookFiles';
import type { RecordTable, RecordTableState } from '../services/records/recordTable';
import { useSession } from './contexts';
import { useThrowToBoundary } from './useThrowToBoundary';

export interface RecordList<StoredRecord> {
  /** Includes tombstones: filter by `deletedAt`. */
  records: StoredRecord[];
  isLoaded: boolean;
}

function useLoadedTable<Type extends RecordType>(type: Type): RecordTable<RecordsByType[Type]> {
  const table = useSession().tables[type];
  const throwToBoundary = useThrowToBoundary();
  useEffect(() => void table.loadRecords().catch(throwToBoundary), [table, throwToBoundary]);
  return table;
}

/** The record can be a tombstone. */
export function useRecord<Type extends RecordType>(
  type: Type,
  id: string | null,
): RecordsByType[Type] | undefined {
  return useStore(useLoadedTable(type).store, (state) =>
    id === null ? undefined : state.recordsById.get(id),
  );
}

/**
 * Follows changes only while the screen is focused, so that a page turn does not render the screens below it.
 * `useIsFocused` would render the whole screen as it loses the focus, which delays the next one.
 */
export function useTableState<Type extends RecordType>(type: Type): RecordTableState<RecordsByType[Type]> {
  const { store } = useLoadedTable(type);
  const navigation = useNavigation();
  const subscribeWhileFocused = useCallback(
    (onChange: () => void) => {
      const removeStoreListener = store.subscribe(() => {
        if (navigation.isFocused()) onChange();
      });
      const removeFocusListener = navigation.addListener('focus', onChange);
      return () => {
        removeStoreListener();
        removeFocusListener();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribeWhileFocused, store.getState);
}

export function useRecordList<Type extends RecordType>(type: Type): RecordList<RecordsByType[Type]> {
  const state = useTableState(type);
  return useMemo(() => ({ records: [...state.recordsById.values()], isLoaded: state.isLoaded }), [state]);
}

/** Undefined when the book's file is not on this device. */
export function useLocalBook(bookId: string): LocalBook | undefined {
  return useStore(useSession().localBooks.store, (state) => state.recordsById.get(bookId));
}

export function useSettings(): Settings {
  const { user } = useSession();
  return useRecord('settings', user.id) ?? createDefaultSettings(user.id);
}
