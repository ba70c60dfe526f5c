import { calculateProgressPercent } from '@glosa/domain';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppSlider } from '../../../components/AppSlider';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/sheet/Sheet';
import { useLocalization } from '../../../hooks/contexts';
import { findChapterTitle } from '../../../services/reader/bookSource';
import { getPagePosition } from '../../../stores/readerStore';
import { SPACING } from '../../../theme/tokens';
import { useReader, useReaderState } from '../readerContext';
import type { ReaderSheetProps } from './sheetRequest';

const SLIDER_STEP_PERCENT = 0.1;

function PositionControls(): ReactNode {
  const { getText, formatPercent } = useLocalization();
  const { source, readerStore } = useReader();
  const { jumpTo } = readerStore.actions;
  const page = useReaderState((state) => state.page);
  const [draggedPercent, setDraggedPercent] = useState<number | null>(null);
  // A screen reader changes the value without the sliding events.
  const isSlidingRef = useRef(false);
  const pagePercent = calculateProgressPercent(getPagePosition(page, source.charCount));
  const previousChapter = source.toc.findLast(({ offset }) => offset < page.start);
  const nextChapter = source.toc.find(({ offset }) => offset >= page.end);

  function convertToOffset(percent: number): number {
    return Math.min(Math.round((percent / 100) * source.charCount), source.charCount - 1);
  }

  function jumpToPercent(percent: number): void {
    isSlidingRef.current = false;
    void jumpTo(convertToOffset(percent)).then(() => setDraggedPercent(null));
  }

  return (
    <>
      <View style={styles.header}>
        <IconButton
          icon="play-skip-back"
          iconSize={18}
          background="surface"
          label={getText('reader.position.previousChapter')}
          isDisabled={!previousChapter}
          onPress={() => previousChapter && void jumpTo(previousChapter.offset)}
        />
        <View style={styles.labels}>
          <AppText variant="title" isCentered>
            {formatPercent(draggedPercent ?? pagePercent)}
          </AppText>
          <AppText variant="label" color="textMuted" numberOfLines={1} isCentered>
            {findChapterTitle(
              source,
              draggedPercent === null ? page.start : convertToOffset(draggedPercent),
            ) ?? getText('reader.position.slider')}
          </AppText>
        </View>
        <IconButton
          icon="play-skip-forward"
          iconSize={18}
          background="surface"
          label={getText('reader.position.nextChapter')}
          isDisabled={!nextChapter}
          onPress={() => nextChapter && void jumpTo(nextChapter.offset)}
        />
      </View>
      <AppSlider
        accessibilityLabel={getText('reader.position.slider')}
        maximumValue={100}
        step={SLIDER_STEP_PERCENT}
        value={pagePercent}
        onSlidingStart={() => (isSlidingRef.current = true)}
        onValueChange={(percent) =>
          isSlidingRef.current ? setDraggedPercent(percent) : jumpToPercent(percent)
        }
        onSlidingComplete={jumpToPercent}
      />
    </>
  );
}

export function PositionSheet({ controller }: ReaderSheetProps): ReactNode {
  return (
    <Sheet controller={controller} isBackdropClear>
      <PositionControls />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1 },
});
