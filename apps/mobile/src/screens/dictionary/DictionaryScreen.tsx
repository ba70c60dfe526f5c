import type { SavedWord } from '@glosa/domain';
import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type FlatList } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { TabHeader } from '../../components/TabHeader';
import { useLocalization } from '../../hooks/contexts';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import { useSignedInNavigation } from '../../navigation/routes';
import { EMPTY_WORD_FILTER, filterWords, type WordFilter } from '../../services/dictionary/wordFilter';
import { SCREEN_PADDING, SPACING } from '../../theme/tokens';
import { DictionarySkeleton } from './DictionarySkeleton';
import { ExportButton } from './ExportButton';
import { ReviewBanner } from './ReviewBanner';
import { useSavedWords } from './useSavedWords';
import { WordFilterChips } from './WordFilterChips';
import { WordList } from './WordList';

function EmptyDictionary(): ReactNode {
  const { getText } = useLocalization();
  const navigation = useSignedInNavigation();
  const refreshControl = useSyncRefreshControl();
  return (
    <EmptyState
      icon="albums-outline"
      title={getText('dictionary.empty.title')}
      message={getText('dictionary.empty.message')}
      refreshControl={refreshControl}
    >
      <Button
        label={getText('dictionary.empty.action')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Bookshelf' })}
      />
    </EmptyState>
  );
}

export function DictionaryScreen(): ReactNode {
  const { getText } = useLocalization();
  const navigation = useSignedInNavigation();
  const now = useCurrentTime();
  const { words, isLoading } = useSavedWords();
  const [filter, setFilter] = useState(EMPTY_WORD_FILTER);
  const matchingWords = useMemo(() => filterWords(words, filter, now), [filter, now, words]);
  const listRef = useRef<FlatList<SavedWord>>(null);
  useScrollToTop(listRef);

  function changeFilter(changes: Partial<WordFilter>): void {
    setFilter((currentFilter) => ({ ...currentFilter, ...changes }));
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function startReview(): void {
    Keyboard.dismiss();
    navigation.navigate('Review', { filter });
  }

  if (words.length === 0) {
    return (
      <Screen>
        <TabHeader title={getText('common.tabs.dictionary')} />
        {isLoading ? <DictionarySkeleton /> : <EmptyDictionary />}
      </Screen>
    );
  }

  return (
    <Screen>
      <TabHeader title={getText('common.tabs.dictionary')}>
        <ExportButton words={matchingWords} />
      </TabHeader>
      <View style={styles.search}>
        <SearchField
          label={getText('dictionary.search')}
          placeholder={getText('dictionary.searchPlaceholder', { count: words.length })}
          value={filter.query}
          onChangeText={(query) => changeFilter({ query })}
        />
      </View>
      <WordFilterChips words={words} filter={filter} onChange={changeFilter} />
      {matchingWords.length > 0 ? (
        <WordList
          listRef={listRef}
          words={matchingWords}
          now={now}
          header={<ReviewBanner words={matchingWords} now={now} onStart={startReview} />}
        />
      ) : (
        <EmptyState
          icon="search-outline"
          title={getText('dictionary.noMatch.title')}
          message={getText('dictionary.noMatch.message')}
        >
          <Button
            variant="secondary"
            label={getText('dictionary.noMatch.action')}
            onPress={() => setFilter(EMPTY_WORD_FILTER)}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.sm },
});
