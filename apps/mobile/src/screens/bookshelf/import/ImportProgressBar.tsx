import type { ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useLocalization } from '../../../hooks/contexts';
import type { ImportState } from '../../../stores/importStore';
import { TaskProgressBar } from '../TaskProgressBar';

/** Subscribes to the store itself, so that a progress update does not render the list. */
export function ImportProgressBar({ store }: { store: StoreApi<ImportState> }): ReactNode {
  const { getText } = useLocalization();
  const { progress, cancelImport } = useStore(store);
  if (!progress) return null;
  const { fileName, bookNumber, bookCount, percent } = progress;
  const title =
    bookCount === 1
      ? getText('bookshelf.importing.single')
      : getText('bookshelf.importing.batch', { number: bookNumber, total: bookCount });
  return <TaskProgressBar title={title} subject={fileName} percent={percent} onCancel={cancelImport} />;
}
