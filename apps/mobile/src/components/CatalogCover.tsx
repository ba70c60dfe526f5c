import type { CatalogEntry } from '@glosa/domain';
import type { ReactNode } from 'react';
import { useSession } from '../hooks/contexts';
import { BookCover } from './BookCover';

export function CatalogCover({ entry, width }: { entry: CatalogEntry; width: number }): ReactNode {
  const imageUri = useSession().api.resolveUrl(entry.coverUrl);
  return <BookCover title={entry.title} author={entry.author} imageUri={imageUri} width={width} />;
}
