import type { Book } from '@glosa/domain';
import { useEffect, useState, type ReactNode } from 'react';
import type { OpenedBook } from '../../services/reader/openBook';
import { StaticPage } from './page/StaticPage';
import { ReaderContext } from './readerContext';
import { ReaderView } from './ReaderView';
import { useReaderModel } from './useReaderModel';

interface OpenedReaderProps {
  book: Book;
  openedBook: OpenedBook;
  onReadError: (error: unknown) => void;
}

function useIsFirstFrame(): boolean {
  const [isFirstFrame, setIsFirstFrame] = useState(true);
  useEffect(() => {
    const requestId = requestAnimationFrame(() => setIsFirstFrame(false));
    return () => cancelAnimationFrame(requestId);
  }, []);
  return isFirstFrame;
}

/** The bars and gestures take longer to mount than the text, so the first frame shows the text alone. */
export function OpenedReader({ book, openedBook, onReadError }: OpenedReaderProps): ReactNode {
  const model = useReaderModel(book, openedBook, onReadError);
  const isFirstFrame = useIsFirstFrame();
  return (
    <ReaderContext value={model}>{isFirstFrame ? <StaticPage /> : <ReaderView book={book} />}</ReaderContext>
  );
}
