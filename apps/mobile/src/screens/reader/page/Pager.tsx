import type { Book } from '@glosa/domain';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useBookLanguagePair } from '../../../hooks/useBookLanguagePair';
import { getContainerIndex } from '../../../stores/readerStore';
import { useReader } from '../readerContext';
import type { ShowSheet } from '../sheets/sheetRequest';
import { usePageFrame } from '../usePageFrame';
import { AccessibleParagraphs } from './AccessibleParagraphs';
import { FinishedPage } from './FinishedPage';
import { PageContent } from './PageContent';
import { PageHighlights, SavedWordUnderlines } from './PageMarks';
import { usePageShift } from './usePageShift';
import { SLIDE_TIMING, usePageSwipe } from './usePageSwipe';
import { usePageTouch } from './usePageTouch';
import { useSavedWordIndex } from './useSavedWordIndex';

const RIGHT_TO_LEFT_LANGUAGES = ['ar', 'fa', 'he', 'ur', 'yi'];

interface SlideProps extends PropsWithChildren {
  slot: number;
  slotWidth: number;
  position: SharedValue<number>;
  shift: SharedValue<number>;
  isCurrent: boolean;
}

/** Each page has its own container, because Android sends no native touch to a child outside its parent's bounds. */
function Slide({ slot, slotWidth, position, shift, isCurrent, children }: SlideProps): ReactNode {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (slot - position.get()) * slotWidth }, { translateY: -shift.get() }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, slideStyle]}>
      <View
        testID={isCurrent ? 'reader-page' : undefined}
        aria-hidden={!isCurrent}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Animated.View>
  );
}

interface PagerProps {
  book: Book;
  translationSheetHeight: number;
  onShowSheet: ShowSheet;
}

export function Pager({ book, translationSheetHeight, onShowSheet }: PagerProps): ReactNode {
  const { source, readerStore } = useReader();
  const { page, slot, neighbors, isPastEnd } = useStore(readerStore);
  const { width, height, textArea } = usePageFrame();
  const sourceLanguage = useBookLanguagePair(book).source;
  const savedWordIndex = useSavedWordIndex(sourceLanguage);

  const pageShift = usePageShift(translationSheetHeight);
  const shift = useSharedValue(0);
  useEffect(() => shift.set(withTiming(pageShift, SLIDE_TIMING)), [pageShift, shift]);

  const isRightToLeft = RIGHT_TO_LEFT_LANGUAGES.includes(book.language);
  const slotWidth = isRightToLeft ? -width : width;
  const { position, swipeGesture } = usePageSwipe(slotWidth);
  const touchGestures = usePageTouch(sourceLanguage ?? book.language, pageShift, onShowSheet, isRightToLeft);
  const gesture = useMemo(() => Gesture.Race(swipeGesture, ...touchGestures), [swipeGesture, touchGestures]);

  const pageSlots = [{ page, slot }, ...neighbors].sort(
    (first, second) => getContainerIndex(first.slot) - getContainerIndex(second.slot),
  );
  const slideProps = { slotWidth, position, shift };
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.viewport, { height }]}>
        {pageSlots.map((pageSlot) => (
          <Slide
            key={getContainerIndex(pageSlot.slot)}
            {...slideProps}
            slot={pageSlot.slot}
            isCurrent={pageSlot.slot === slot && !isPastEnd}
          >
            <View style={[styles.textArea, textArea]}>
              {pageSlot.slot === slot && <PageHighlights page={page} />}
              {pageSlot.slot === slot && <AccessibleParagraphs page={page} />}
              {savedWordIndex && <SavedWordUnderlines page={pageSlot.page} index={savedWordIndex} />}
              <PageContent page={pageSlot.page} />
            </View>
          </Slide>
        ))}
        {page.end >= source.charCount && (
          <Slide {...slideProps} slot={slot + 1} isCurrent={isPastEnd}>
            <FinishedPage book={book} />
          </Slide>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { overflow: 'hidden' }, textArea: { position: 'absolute' } });
