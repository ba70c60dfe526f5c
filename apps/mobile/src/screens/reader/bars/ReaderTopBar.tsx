import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { TYPE_SAMPLE } from '../../../components/ReaderAppearanceControls';
import { Touchable } from '../../../components/Touchable';
import { useLocalization } from '../../../hooks/contexts';
import { useSignedInNavigation } from '../../../navigation/routes';
import { findChapterTitle } from '../../../services/reader/bookSource';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';
import { useReader, useReaderState } from '../readerContext';
import type { ShowSheet } from '../sheets/sheetRequest';
import { useBookmarks } from '../useBookmarks';
import { MAX_BAR_FONT_SCALE, ReaderBar } from './ReaderBar';

const ICON_SIZE = 22;
const ICON_OVERHANG = 19;

function ChapterTitle({ bookTitle }: { bookTitle: string }): ReactNode {
  const { source } = useReader();
  const chapterTitle = useReaderState(({ page }) => findChapterTitle(source, page.start));
  return (
    <AppText
      testID="reader-chapter"
      role="heading"
      variant="label"
      color="textMuted"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={styles.title}
    >
      {chapterTitle ?? bookTitle}
    </AppText>
  );
}

function BookmarkIndicator(): ReactNode {
  const { getText } = useLocalization();
  const { isPageBookmarked, togglePageBookmark } = useBookmarks();
  if (!isPageBookmarked) return null;
  return (
    <IconButton
      icon="bookmark"
      iconSize={18}
      color="accent"
      label={getText('reader.bookmarks.remove')}
      onPress={togglePageBookmark}
    />
  );
}

interface ReaderTopBarProps {
  bookTitle: string;
  onShowSheet: ShowSheet;
}

export const ReaderTopBar = memo(function ReaderTopBar({ bookTitle, onShowSheet }: ReaderTopBarProps) {
  const navigation = useSignedInNavigation();
  const { getText } = useLocalization();
  const iconProps = { iconSize: ICON_SIZE, color: 'textMuted' } as const;
  return (
    <ReaderBar edge="top" overhang={ICON_OVERHANG}>
      <IconButton
        {...iconProps}
        icon="chevron-back"
        label={getText('common.back')}
        onPress={() => navigation.goBack()}
      />
      <ChapterTitle bookTitle={bookTitle} />
      <BookmarkIndicator />
      <IconButton
        {...iconProps}
        icon="list-outline"
        label={getText('reader.contents.title')}
        onPress={() => onShowSheet({ type: 'contents' })}
      />
      <Touchable
        aria-label={getText('reader.appearance.title')}
        onPress={() => onShowSheet({ type: 'appearance' })}
        style={styles.appearanceButton}
      >
        <AppText color="textMuted" allowFontScaling={false} style={styles.typeSample}>
          {TYPE_SAMPLE}
        </AppText>
      </Touchable>
      <IconButton
        {...iconProps}
        icon="ellipsis-horizontal"
        label={getText('reader.more')}
        onPress={() => onShowSheet({ type: 'menu' })}
      />
    </ReaderBar>
  );
});

const styles = StyleSheet.create({
  title: { flex: 1 },
  appearanceButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  typeSample: { fontSize: 18, textAlign: 'center' },
});
