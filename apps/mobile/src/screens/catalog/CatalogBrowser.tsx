import { MAX_CATALOG_QUERY_LENGTH } from '@glosa/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/SearchField';
import { useLocalization } from '../../hooks/contexts';
import { SCREEN_PADDING, SPACING } from '../../theme/tokens';
import { useCatalogEntries } from './catalogQueries';
import { EntryList } from './EntryList';
import { SubjectChips } from './SubjectChips';

const SEARCH_DEBOUNCE_MS = 200;

export function CatalogBrowser({ initialSubject }: { initialSubject: string | undefined }): ReactNode {
  const { getText } = useLocalization();
  const [searchText, setSearchText] = useState('');
  const [subject, setSubject] = useState(initialSubject);
  const [debouncedSearchText] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const filter = { q: searchText === '' ? '' : debouncedSearchText, subject };
  const query = useCatalogEntries(filter);

  function clearFilter(): void {
    setSearchText('');
    setSubject(undefined);
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={getText('catalog.search')}
          value={searchText}
          onChangeText={setSearchText}
          maxLength={MAX_CATALOG_QUERY_LENGTH}
        />
      </View>
      {query.isError && !query.isFetchNextPageError ? (
        <EmptyState
          icon="cloud-offline-outline"
          title={getText('catalog.offline.title')}
          message={getText('catalog.offline.message')}
        >
          <Button
            variant="secondary"
            icon="refresh"
            label={getText('common.retry')}
            isBusy={query.isFetching}
            onPress={() => void query.refetch()}
          />
        </EmptyState>
      ) : (
        <>
          <SubjectChips selectedSubject={subject} pinnedSubject={initialSubject} onSelect={setSubject} />
          {/* The key resets the scroll position. */}
          <EntryList
            key={JSON.stringify(filter)}
            query={query}
            isFiltered={filter.q !== '' || subject !== undefined}
            onClearFilter={clearFilter}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.sm },
});
