import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PickedFile } from '../services/dependencies';

/** The files that other apps opened with Glosa. They wait here until a signed-in user's Bookshelf takes them. */
export interface IncomingFilesState {
  files: PickedFile[];
  addFile: (file: PickedFile) => void;
  dequeueFiles: () => PickedFile[];
}

export function createIncomingFilesStore(): StoreApi<IncomingFilesState> {
  return createStore((setState, getState) => ({
    files: [],
    addFile: (file) => setState(({ files }) => ({ files: [...files, file] })),
    dequeueFiles() {
      const { files } = getState();
      setState({ files: [] });
      return files;
    },
  }));
}
