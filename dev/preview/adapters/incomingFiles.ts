import type { IncomingFileListener, Unsubscribe } from '@glosa/mobile/src/services/dependencies';
import { createPickedFile } from './documentPicker';

/** Dropping a file on the page stands in for "Open with Glosa". */
export function subscribeToIncomingFiles({ onFile }: IncomingFileListener): Unsubscribe {
  const abortController = new AbortController();
  const { signal } = abortController;

  function handleDrop(event: DragEvent): void {
    event.preventDefault();
    for (const file of event.dataTransfer?.files ?? []) onFile(createPickedFile(file));
  }

  addEventListener('dragover', (event) => event.preventDefault(), { signal });
  addEventListener('drop', handleDrop, { signal });
  return () => abortController.abort();
}
