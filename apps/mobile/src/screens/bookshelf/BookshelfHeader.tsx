import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { SearchField } from '../../components/SearchField';
import { TabHeader } from '../../components/TabHeader';
import { useLocalization } from '../../hooks/contexts';
import { SCREEN_PADDING } from '../../theme/tokens';

/** On a narrower screen the label of the Import button would truncate the title. */
const MIN_LABELED_IMPORT_WIDTH = 350;

interface BookshelfHeaderProps {
  /** False for an empty shelf, whose own buttons replace the actions. */
  hasActions: boolean;
  /** Null while the search field is closed. */
  query: string | null;
  onChangeQuery: (query: string | null) => void;
  onImport: () => void;
}

export function BookshelfHeader({
  hasActions,
  query,
  onChangeQuery,
  onImport,
}: BookshelfHeaderProps): ReactNode {
  const { getText } = useLocalization();
  const { width, fontScale } = useWindowDimensions();
  const title = getText('common.tabs.bookshelf');

  if (!hasActions) return <TabHeader title={title} />;

  if (query !== null) {
    return (
      <View style={styles.searchBar}>
        <View style={styles.searchField}>
          <SearchField
            autoFocus
            label={getText('bookshelf.search')}
            placeholder={getText('bookshelf.searchPlaceholder')}
            value={query}
            onChangeText={onChangeQuery}
          />
        </View>
        <Button
          isCompact
          variant="text"
          label={getText('common.cancel')}
          onPress={() => onChangeQuery(null)}
        />
      </View>
    );
  }

  const importLabel = getText('bookshelf.import');
  return (
    <TabHeader title={title}>
      <IconButton
        icon="search-outline"
        label={getText('bookshelf.search')}
        onPress={() => onChangeQuery('')}
      />
      {width / fontScale >= MIN_LABELED_IMPORT_WIDTH ? (
        <Button isCompact variant="secondary" icon="add" label={importLabel} onPress={onImport} />
      ) : (
        <IconButton
          icon="add"
          color="accent"
          background="accentContainer"
          label={importLabel}
          onPress={onImport}
        />
      )}
    </TabHeader>
  );
}

const styles = StyleSheet.create({
  searchBar: { minHeight: 60, flexDirection: 'row', alignItems: 'center', paddingLeft: SCREEN_PADDING },
  searchField: { flex: 1 },
});
