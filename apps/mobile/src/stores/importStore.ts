import { createStore, type StoreApi } from 'zustand/vanilla';
import { importPickedFile, type FileProgress, type ImportOutcome } from '../services/books/importPickedFile';
import type { PickedFile } from '../services/dependencies';
import { logError } from '../services/logError';
import type { UserSession } from '../services/session/userSession';

export interface ImportProgress {
  fileName: string;
  /** Starts at 1. */
  bookNumber: number;
  /** An archive counts as one book until it has been opened. */
  bookCount: number;
  /** The progress of the whole batch, from 0 to 100. */
  percent: number;
}

export interface ImportReport {
  outcomes: ImportOutcome[];
  isCanceled: boolean;
}

export interface ImportState {
  /** Null when no batch is running. */
  progress: ImportProgress | null;
  /** Resolves to null when `files` is empty or was appended to a running batch, whose report then covers it. */
  importFiles: (files: PickedFile[]) => Promise<ImportReport | null>;
  /** Keeps the books that are complete. */
  cancelImport: () => void;
}

interface Batch {
  files: PickedFile[];
  abortController: AbortController;
}

function deleteFileCopy(file: PickedFile): void {
  try {
    file.deleteCopy();
  } catch (error) {
    logError(error);
  }
}

/** Imports one file at a time, so that at most one is in memory. */
export function createImportStore(session: UserSession): StoreApi<ImportState> {
  return createStore((setState) => {
    let activeBatch: Batch | null = null;

    function clearActiveBatch(): void {
      activeBatch = null;
      setState({ progress: null });
    }

    async function runBatch(batch: Batch): Promise<ImportReport> {
      const { files } = batch;
      const signal = AbortSignal.any([batch.abortController.signal, session.signal]);
      const outcomes: ImportOutcome[] = [];
      for (const [fileIndex, file] of files.entries()) {
        const onProgress = ({ fileName, bookIndex, bookCount, bookFraction }: FileProgress): void => {
          const progress = {
            fileName,
            bookNumber: outcomes.length + bookIndex + 1,
            bookCount: outcomes.length + bookCount + (files.length - fileIndex - 1),
            percent: ((fileIndex + (bookIndex + bookFraction) / bookCount) / files.length) * 100,
          };
          if (activeBatch === batch) setState({ progress });
        };
        if (!signal.aborted)
          outcomes.push(...(await importPickedFile(session, file, { signal, onProgress })));
        deleteFileCopy(file);
      }
      if (activeBatch === batch) clearActiveBatch();
      return { outcomes, isCanceled: signal.aborted };
    }

    return {
      progress: null,

      importFiles(files) {
        if (activeBatch || files.length === 0) {
          activeBatch?.files.push(...files);
          return Promise.resolve(null);
        }
        activeBatch = { files: [...files], abortController: new AbortController() };
        return runBatch(activeBatch);
      },

      cancelImport() {
        activeBatch?.abortController.abort();
        clearActiveBatch();
      },
    };
  });
}
