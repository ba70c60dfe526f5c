import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PickedFile, Unsubscribe } from '../services/dependencies';

/** The files that other apps opened with Glosa, queued until a signed-in user's Bookshelf consumes them. */
export interface IncomingFilesState {
  files: PickedFile[];
  addFile: (file: PickedFile) => void;
}

export function createIncomingFilesStore(): StoreApi<IncomingFilesState> {
  return createStore((setState) => ({
    files: [],
    addFile: (file) => setState(({ files }) => ({ files: [...files, file] })),
  }));
}

/** Passes each queued file and each later one to `onFile`, and removes it from the queue. */
export function consumeIncomingFiles(
  store: StoreApi<IncomingFilesState>,
  onFile: (file: PickedFile) => void,
): Unsubscribe {
  function drainQueue({ files }: IncomingFilesState): void {
    if (files.length === 0) return;
    store.setState({ files: [] });
    for (const file of files) onFile(file);
  }

  drainQueue(store.getState());
  return store.subscribe(drainQueue);
}
