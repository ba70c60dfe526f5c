import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import type { StoreApi } from 'zustand';
import { useAppStores, useLocalization, useSession } from '../../../hooks/contexts';
import { useShowBookError } from '../../../hooks/useShowBookError';
import { useSignedInNavigation } from '../../../navigation/routes';
import { deleteOrphanedBookFiles } from '../../../services/books/bookFiles';
import type { PickedFile } from '../../../services/dependencies';
import { logError } from '../../../services/logError';
import { createImportStore, type ImportReport, type ImportState } from '../../../stores/importStore';
import { consumeIncomingFiles } from '../../../stores/incomingFilesStore';
import { getImportFeedback } from './getImportFeedback';

export interface BookImport {
  store: StoreApi<ImportState>;
  /** The last report that one toast could not describe. */
  summary: ImportReport | null;
  dismissSummary: () => void;
  /** `expectedBookId` is a book whose file is on another device. It opens if the user picks that file. */
  openPicker: (expectedBookId?: string) => void;
}

/** Imports the files that the user picks or opens with Glosa, and reports the result. */
export function useBookImport(onStart: () => void): BookImport {
  const session = useSession();
  const navigation = useSignedInNavigation();
  const stores = useAppStores();
  const { getText } = useLocalization();
  const showBookError = useShowBookError();
  const store = useMemo(() => createImportStore(session), [session]);
  const [summary, setSummary] = useState<ImportReport | null>(null);
  const isPickerOpenRef = useRef(false);

  function showReport(report: ImportReport, expectedBookId?: string): void {
    const { toast, bookIdToOpen, showsSummary } = getImportFeedback(report, getText, expectedBookId);
    if (showsSummary) setSummary(report);
    if (toast) stores.toast.getState().showToast(toast);
    // A user who has left the Bookshelf during the import is not interrupted.
    if (bookIdToOpen && navigation.isFocused()) navigation.navigate('Reader', { bookId: bookIdToOpen });
  }

  async function importFiles(files: PickedFile[], expectedBookId?: string): Promise<void> {
    if (files.length === 0) return;
    stores.toast.getState().hideToast();
    setSummary(null);
    onStart();
    const report = await store.getState().importFiles(files);
    if (report && !session.signal.aborted) showReport(report, expectedBookId);
  }

  function openPicker(expectedBookId?: string): void {
    // The system picker rejects a second call while it is open, which a double tap would make.
    if (isPickerOpenRef.current) return;
    isPickerOpenRef.current = true;
    session.dependencies.documentPicker
      .pickFiles()
      .finally(() => (isPickerOpenRef.current = false))
      .then((files) => importFiles(files, expectedBookId))
      .catch(showBookError);
  }

  const importIncomingFile = useEffectEvent((file: PickedFile) => {
    if (!navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Bookshelf' });
    importFiles([file]).catch(showBookError);
  });
  useEffect(() => consumeIncomingFiles(stores.incomingFiles, (file) => importIncomingFile(file)), [stores]);

  useEffect(() => void deleteOrphanedBookFiles(session).catch(logError), [session]);

  return { store, summary, dismissSummary: () => setSummary(null), openPicker };
}
