import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { useLocalization } from '../../hooks/contexts';
import type { BookFilter } from './bookQuery';

const ICONS_BY_CAUSE = {
  search: 'search-outline',
  reading: 'book-outline',
  finished: 'checkmark-circle-outline',
  shelf: 'folder-open-outline',
} satisfies Record<string, IconName>;

interface NoMatchingBooksProps {
  filter: BookFilter;
  query: string | null;
  onShowAll: () => void;
}

export function NoMatchingBooks({ filter, query, onShowAll }: NoMatchingBooksProps): ReactNode {
  const { getText } = useLocalization();
  const cause = query || filter.type === 'all' ? 'search' : filter.type;
  return (
    <EmptyState
      icon={ICONS_BY_CAUSE[cause]}
      title={getText(cause === 'search' ? 'bookshelf.noMatch.searchTitle' : 'bookshelf.noMatch.filterTitle')}
      message={getText(`bookshelf.noMatch.${cause}Message`)}
    >
      <Button variant="secondary" label={getText('bookshelf.noMatch.showAll')} onPress={onShowAll} />
    </EmptyState>
  );
}
