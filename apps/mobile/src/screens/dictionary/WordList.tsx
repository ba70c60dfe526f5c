import type { SavedWord } from '@glosa/domain';
import { useCallback, useRef, useState, type ReactNode, type RefObject } from 'react';
import { FlatList, Keyboard, View } from 'react-native';
import { SwipeListView } from 'react-native-swipe-list-view';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useDependencies, useLocalization } from '../../hooks/contexts';
import { useDeleteWord } from '../../hooks/useDeleteWord';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import { useSignedInNavigation } from '../../navigation/routes';
import { createStylesHook } from '../../theme/useTheme';
import { useWordRowHeight, WordRow } from './WordRow';

const DELETE_BUTTON_WIDTH = 88;
/** The library's default of 2 points turns an imprecise tap into a swipe. */
const SWIPE_ACTIVATION_DISTANCE = 10;
/** Damps the row's spring enough that it does not bounce. */
const SWIPE_FRICTION = 12;
/** The mounted area, in viewport heights. */
const WINDOW_SIZE = 5;

/** Hidden from screen readers, which use the row's action instead. */
function DeleteButton({ onPress }: { onPress: () => void }): ReactNode {
  const styles = useStyles();
  const { getText } = useLocalization();
  return (
    <Touchable
      testID="dictionary-delete"
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      style={styles.deleteButton}
    >
      <Icon name="trash-outline" size={22} color="onAccent" />
      <AppText variant="caption" color="onAccent" numberOfLines={1} adjustsFontSizeToFit>
        {getText('common.delete')}
      </AppText>
    </Touchable>
  );
}

interface WordListProps {
  words: SavedWord[];
  now: number;
  header: ReactNode;
  listRef: RefObject<FlatList<SavedWord> | null>;
}

export function WordList({ words, now, header, listRef }: WordListProps): ReactNode {
  const navigation = useSignedInNavigation();
  const { hasNativeAnimationDriver } = useDependencies();
  const refreshControl = useSyncRefreshControl();
  const deleteWord = useDeleteWord();
  const rowHeight = useWordRowHeight();
  const [headerHeight, setHeaderHeight] = useState(0);
  const swipeListRef = useRef<SwipeListView<SavedWord>>(null);

  const openWord = useCallback(
    (word: SavedWord) => {
      Keyboard.dismiss();
      swipeListRef.current?.closeAllOpenRows();
      navigation.navigate('WordDetail', { wordId: word.id });
    },
    [navigation],
  );

  return (
    <SwipeListView<SavedWord>
      ref={swipeListRef}
      // The library passes its FlatList here, although its types declare a SwipeListView.
      listViewRef={(list: unknown) => {
        listRef.current = list instanceof FlatList ? list : null;
      }}
      testID="dictionary-list"
      data={words}
      keyExtractor={(word) => word.id}
      getItemLayout={(_words: unknown, index: number) => ({
        index,
        length: rowHeight,
        offset: headerHeight + index * rowHeight,
      })}
      renderItem={({ item }) => (
        <WordRow word={item} now={now} height={rowHeight} onOpen={openWord} onDelete={deleteWord} />
      )}
      renderHiddenItem={({ item }) => <DeleteButton onPress={() => deleteWord(item)} />}
      ListHeaderComponent={
        <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>{header}</View>
      }
      refreshControl={refreshControl}
      windowSize={WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      rightOpenValue={-DELETE_BUTTON_WIDTH}
      stopRightSwipe={-DELETE_BUTTON_WIDTH}
      directionalDistanceChangeThreshold={SWIPE_ACTIVATION_DISTANCE}
      friction={SWIPE_FRICTION}
      useNativeDriver={hasNativeAnimationDriver}
      disableRightSwipe
      disableHiddenLayoutCalculation
      closeOnRowBeginSwipe
      closeOnRowPress={false}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  deleteButton: {
    flex: 1,
    width: DELETE_BUTTON_WIDTH,
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: colors.danger,
  },
}));
