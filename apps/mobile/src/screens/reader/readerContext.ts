import { createContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useRequiredContext } from '../../hooks/contexts';
import type { BookSource } from '../../services/reader/bookSource';
import type { ReadAloudState } from '../../stores/readAloudStore';
import type { ReaderState, ReaderStore } from '../../stores/readerStore';
import type { SelectionState } from '../../stores/selectionStore';

/** The state of one open book. The object keeps its identity until the book is closed. */
export interface ReaderModel {
  bookId: string;
  source: BookSource;
  readerStore: ReaderStore;
  selectionStore: StoreApi<SelectionState>;
  readAloudStore: StoreApi<ReadAloudState>;
  /** The locators that this Reader opened with or stored. Any other one came from another device. */
  localLocators: ReadonlySet<string>;
  /** Replaces the pages with the error state. */
  onReadError: (error: unknown) => void;
}

export const ReaderContext = createContext<ReaderModel | null>(null);

export function useReader(): ReaderModel {
  return useRequiredContext(ReaderContext, 'ReaderContext');
}

export function useReaderState<Slice>(selectSlice: (state: ReaderState) => Slice): Slice {
  return useStore(useReader().readerStore, selectSlice);
}
