import { formatLocator, resolveLocator, type Book } from '@glosa/domain';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useLocalization, useSession } from '../../hooks/contexts';
import { useShowError, useShowToast } from '../../hooks/useToast';
import { createPositionWriter } from '../../services/reader/createPositionWriter';
import type { OpenedBook } from '../../services/reader/openBook';
import { recordPageTurn } from '../../services/stats/recordActivity';
import { createReadAloudStore } from '../../stores/readAloudStore';
import { createReaderStore } from '../../stores/readerStore';
import { createSelectionStore } from '../../stores/selectionStore';
import type { ReaderModel } from './readerContext';
import { useLayoutOptions } from './useLayoutOptions';

/** Creates the stores of an open book, and connects them to the user's records and to toasts. */
export function useReaderModel(
  book: Book,
  openedBook: OpenedBook,
  onReadError: (error: unknown) => void,
): ReaderModel {
  const session = useSession();
  const { getText } = useLocalization();
  const showToast = useShowToast();
  const showSpeechError = useShowError('common.errors.speechFailed');
  const showError = useShowError();
  const layoutOptions = useLayoutOptions(book);

  function createModel(): ReaderModel {
    const { source } = openedBook;
    const localLocators = new Set([book.positionLocator]);
    const writePosition = createPositionWriter(session, book.id);
    const readerStore = createReaderStore({
      openedBook,
      layoutOptions,
      storedOffset: resolveLocator(book.positionLocator, source.charCount),
      onPositionChange(position, moveType) {
        localLocators.add(formatLocator(position));
        writePosition(position, moveType).catch(showError);
      },
      onPageTurn: () => void recordPageTurn(session).catch(showError),
      onError: onReadError,
    });
    const readAloudStore = createReadAloudStore({
      source,
      reader: readerStore,
      speech: session.dependencies.speech,
      onVoiceMissing: () => showToast({ message: getText('common.voiceMissing'), isError: true }),
      onError: showSpeechError,
    });
    const selectionStore = createSelectionStore(readerStore);
    return {
      bookId: book.id,
      source,
      readerStore,
      selectionStore,
      readAloudStore,
      localLocators,
      onReadError,
    };
  }

  const [model] = useState(createModel);
  useLayoutEffect(() => model.readerStore.actions.setLayoutOptions(layoutOptions), [layoutOptions, model]);
  useEffect(() => model.readAloudStore.getState().stopReading, [model]);
  return model;
}
