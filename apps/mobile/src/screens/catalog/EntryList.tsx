import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useLocalization } from '../../hooks/contexts';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { BrowseHeader } from './BrowseHeader';
import type { EntriesQuery } from './catalogQueries';
import { EntryRow, EntryRowSkeleton, EntrySeparator } from './EntryRow';
import { PagingFooter } from './PagingFooter';

const SKELETON_ROW_COUNT = 6;

interface EntryListProps {
  query: EntriesQuery;
  isFiltered: boolean;
  onClearFilter: () => void;
}

function EntryListSkeleton(): ReactNode {
  const { getText } = useLocalization();
  return (
    <View accessible aria-busy aria-label={getText('common.loading')}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <EntryRowSkeleton key={index} />
      ))}
    </View>
  );
}

export function EntryList({ query, isFiltered, onClearFilter }: EntryListProps): ReactNode {
  const { getText } = useLocalization();
  const queryClient = useQueryClient();
  const refreshControl = useRefreshControl(() => queryClient.invalidateQueries());

  function fetchNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) void query.fetchNextPage();
  }

  if (query.data?.length === 0 && !query.isPlaceholderData) {
    return isFiltered ? (
      <EmptyState
        icon="search-outline"
        title={getText('catalog.noMatch.title')}
        message={getText('catalog.noMatch.message')}
      >
        <Button variant="secondary" label={getText('catalog.noMatch.showAll')} onPress={onClearFilter} />
      </EmptyState>
    ) : (
      <EmptyState
        icon="library-outline"
        title={getText('catalog.empty.title')}
        message={getText('catalog.empty.message')}
        refreshControl={refreshControl}
      />
    );
  }
  return (
    <FlatList
      testID="catalog-list"
      data={query.data}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item }) => <EntryRow entry={item} />}
      ItemSeparatorComponent={EntrySeparator}
      ListHeaderComponent={isFiltered ? null : BrowseHeader}
      ListEmptyComponent={EntryListSkeleton}
      ListFooterComponent={<PagingFooter query={query} />}
      onEndReached={fetchNextPage}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
