import type { Language } from '@glosa/domain';
import { memo, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { getContainerIndex, type PageSlot } from '../../../stores/readerStore';
import type { SavedWordIndex } from '../../../services/reader/savedWordIndex';
import { MOTION_DURATION_MS } from '../../../theme/tokens';
import { useReader, useReaderState } from '../readerContext';
import { usePageFrame } from '../usePageFrame';
import { AccessibleParagraphs } from './AccessibleParagraphs';
import { FinishedPage } from './FinishedPage';
import { PageContent } from './PageContent';
import { PageHighlights, SavedWordUnderlines } from './PageMarks';
import { useSavedWordIndex } from './useSavedWordIndex';

interface SlideMotion {
  slotWidth: number;
  position: SharedValue<number>;
  shift: SharedValue<number>;
}

interface SlideProps extends SlideMotion, PropsWithChildren {
  slot: number;
  isCurrent: boolean;
}

/** Each page has its own container, because Android sends no native touch to a child outside its parent's bounds. */
function Slide({ slot, slotWidth, position, shift, isCurrent, children }: SlideProps): ReactNode {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (slot - position.get()) * slotWidth }, { translateY: -shift.get() }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.slide, slideStyle]}>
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

interface PageSlideProps extends SlideMotion, PageSlot {
  isCurrent: boolean;
  savedWordIndex: SavedWordIndex | null;
}

const PageSlide = memo(function PageSlide({ page, savedWordIndex, ...slideProps }: PageSlideProps) {
  const { textArea } = usePageFrame();
  return (
    <Slide {...slideProps}>
      <View style={[styles.textArea, textArea]}>
        {slideProps.isCurrent && <PageHighlights page={page} />}
        {slideProps.isCurrent && <AccessibleParagraphs page={page} />}
        {savedWordIndex && <SavedWordUnderlines page={page} index={savedWordIndex} />}
        <PageContent page={page} />
      </View>
    </Slide>
  );
});

/** Mounting a page during the slide would drop frames. */
function useDeferredNeighbors(): PageSlot[] {
  const { actions } = useReader().readerStore;
  const pageWithoutNeighbors = useReaderState((state) => (state.hasLoadedNeighbors ? null : state.page));
  useEffect(() => {
    if (!pageWithoutNeighbors) return;
    const timeoutId = setTimeout(() => void actions.loadNeighbors(), MOTION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [actions, pageWithoutNeighbors]);
  return useReaderState((state) => state.neighbors);
}

interface PageSlidesProps extends SlideMotion {
  sourceLanguage: Language | null;
}

export const PageSlides = memo(function PageSlides({ sourceLanguage, ...motion }: PageSlidesProps) {
  const { source } = useReader();
  const page = useReaderState((state) => state.page);
  const slot = useReaderState((state) => state.slot);
  const isPastEnd = useReaderState((state) => state.isPastEnd);
  const neighbors = useDeferredNeighbors();
  const savedWordIndex = useSavedWordIndex(sourceLanguage);

  const pageSlots = [{ page, slot }, ...neighbors].sort(
    (first, second) => getContainerIndex(first.slot) - getContainerIndex(second.slot),
  );
  return (
    <>
      {pageSlots.map((pageSlot) => (
        <PageSlide
          key={getContainerIndex(pageSlot.slot)}
          {...motion}
          {...pageSlot}
          isCurrent={pageSlot.slot === slot && !isPastEnd}
          savedWordIndex={savedWordIndex}
        />
      ))}
      {page.end >= source.charCount && (
        <Slide {...motion} slot={slot + 1} isCurrent={isPastEnd}>
          <FinishedPage />
        </Slide>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  // After a rotation, a neighbor keeps its wider layout until it is loaded again.
  slide: { overflow: 'hidden' },
  textArea: { position: 'absolute' },
});
