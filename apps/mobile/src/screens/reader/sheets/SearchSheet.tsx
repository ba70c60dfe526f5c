import type { ReactNode } from 'react';
import { FlatList, Text, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/sheet/Sheet';
import { useLocalization } from '../../../hooks/contexts';
import { MAX_SEARCH_RESULT_COUNT, type SearchResult } from '../../../services/reader/searchBook';
import { FONTS, SCREEN_PADDING, SPACING } from '../../../theme/tokens';
import { createStylesHook } from '../../../theme/useTheme';
import { useReader } from '../readerContext';
import { ExcerptRow } from './ExcerptRow';
import type { ReaderSheetProps } from './sheetRequest';
import type { BookSearch } from './useBookSearch';

const MAX_QUERY_LENGTH = 100;

interface SearchResultsProps {
  search: BookSearch;
  onSelect: (result: SearchResult) => void;
}

function SearchResults({ search: { status, results }, onSelect }: SearchResultsProps): ReactNode {
  const styles = useStyles();
  const { getText } = useLocalization();

  if (status !== 'searching' && results.length === 0) {
    const state = status === 'idle' ? 'prompt' : 'noMatch';
    return (
      <EmptyState
        icon="search-outline"
        title={getText(`reader.search.${state}Title`)}
        message={getText(`reader.search.${state}Message`)}
      />
    );
  }

  function getSummary(): string {
    if (status === 'searching') return getText('reader.search.searching');
    if (results.length < MAX_SEARCH_RESULT_COUNT)
      return getText('reader.search.resultCount', { count: results.length });
    return getText('reader.search.firstResults', { limit: MAX_SEARCH_RESULT_COUNT });
  }

  return (
    <>
      <AppText variant="label" color="textMuted" accessibilityLiveRegion="polite" style={styles.padded}>
        {getSummary()}
      </AppText>
      <FlatList
        data={results}
        keyExtractor={({ start }) => String(start)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => (
          <ExcerptRow offset={item.start} onPress={() => onSelect(item)}>
            {item.textBefore}
            <Text style={styles.match}>{item.matchedText}</Text>
            {item.textAfter}
          </ExcerptRow>
        )}
      />
    </>
  );
}

interface SearchSheetProps extends ReaderSheetProps {
  query: string;
  search: BookSearch;
  onChangeQuery: (query: string) => void;
}

export function SearchSheet({ controller, query, search, onChangeQuery }: SearchSheetProps): ReactNode {
  const styles = useStyles();
  const { getText } = useLocalization();
  const { readerStore, selectionStore } = useReader();

  function showResult(result: SearchResult): void {
    controller.closeSheet();
    void readerStore.actions
      .visitReference(result.start)
      .then(() => selectionStore.getState().highlightRange(result));
  }

  return (
    <Sheet controller={controller} isFullHeight>
      <View style={styles.padded}>
        <SearchField
          label={getText('reader.search.title')}
          autoFocus={query === ''}
          maxLength={MAX_QUERY_LENGTH}
          value={query}
          onChangeText={onChangeQuery}
        />
      </View>
      <SearchResults search={search} onSelect={showResult} />
    </Sheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  padded: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.sm },
  match: { fontFamily: FONTS.serifSemiBold, backgroundColor: colors.selection },
}));
