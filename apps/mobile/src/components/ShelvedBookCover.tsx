import type { Book } from '@glosa/domain';
import type { ReactNode } from 'react';
import { useSession } from '../hooks/contexts';
import { useLocalBook } from '../hooks/useRecords';
import { BookCover } from './BookCover';

/** The cover of one of the user's books: its local image, or else the catalog's. */
export function ShelvedBookCover({ book, width }: { book: Book; width: number }): ReactNode {
  const { dependencies, api } = useSession();
  const coverPath = useLocalBook(book.id)?.coverPath;
  const catalogUri = book.catalogId && api.resolveUrl(`/catalog/${encodeURIComponent(book.catalogId)}/cover`);
  const imageUri = coverPath ? dependencies.fileStorage.getUri(coverPath) : catalogUri;
  return <BookCover title={book.title} author={book.author} imageUri={imageUri} width={width} />;
}
