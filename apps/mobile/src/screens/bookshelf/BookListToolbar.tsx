import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { OptionSheet } from '../../components/sheet/OptionSheet';
import { Touchable } from '../../components/Touchable';
import { useLocalization } from '../../hooks/contexts';
import { usePreference } from '../../hooks/usePreference';
import { useSheet } from '../../hooks/useSheet';
import { joinDetails } from '../../locales/formatWord';
import { MIN_TOUCH_SIZE, SCREEN_PADDING, SPACING } from '../../theme/tokens';
import type { BookSort } from './bookQuery';

const SORTS: BookSort[] = ['lastOpened', 'title', 'progress'];

/** The number of listed books, the sort order and the grid or list switch. */
export function BookListToolbar({ bookCount }: { bookCount: number }): ReactNode {
  const { getText } = useLocalization();
  const [view, setView] = usePreference('bookshelfView');
  const [sort, setSort] = usePreference('bookshelfSort');
  const sortSheet = useSheet();
  const isGrid = view === 'grid';
  const sortLabel = getText(`bookshelf.sort.${sort}`);
  return (
    <View style={styles.toolbar}>
      <AppText variant="label" color="textMuted" style={styles.count}>
        {getText('bookshelf.bookCount', { count: bookCount })}
      </AppText>
      <Touchable
        aria-label={joinDetails([getText('bookshelf.sort.heading'), sortLabel])}
        onPress={sortSheet.openSheet}
        style={styles.sortButton}
      >
        <AppText variant="label" color="textMuted" numberOfLines={1} style={styles.sortLabel}>
          {sortLabel}
        </AppText>
        <Icon name="chevron-down" size={14} color="textMuted" />
      </Touchable>
      <IconButton
        icon={isGrid ? 'list-outline' : 'grid-outline'}
        iconSize={20}
        color="textMuted"
        label={getText(isGrid ? 'bookshelf.showList' : 'bookshelf.showGrid')}
        onPress={() => setView(isGrid ? 'list' : 'grid')}
      />
      <OptionSheet
        controller={sortSheet}
        title={getText('bookshelf.sort.heading')}
        options={SORTS.map((value) => ({ value, label: getText(`bookshelf.sort.${value}`) }))}
        value={sort}
        onChange={setSort}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_PADDING,
    paddingRight: SPACING.xs,
  },
  count: { flexGrow: 1 },
  sortButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
  sortLabel: { flexShrink: 1 },
});
