import type { Link } from '@glosa/book-parser';
import { findElementAt, findLinkAt, type Point } from '@glosa/page-layout';
import { useMemo } from 'react';
import { Gesture, type GestureType } from 'react-native-gesture-handler';
import { useDependencies, useLocalization } from '../../../hooks/contexts';
import { useShowToast } from '../../../hooks/useToast';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';
import { useReader, useReaderState } from '../readerContext';
import type { ShowSheet } from '../sheets/sheetRequest';
import { usePageFrame } from '../usePageFrame';
import { SWIPE_ACTIVATION_DISTANCE } from './usePageSwipe';

const LONG_PRESS_DURATION_MS = 350;

/** Returns the tap and the long-press-and-drag gestures. `pageShift` is how far the page is drawn above its position. */
export function usePageTouch(
  language: string,
  pageShift: number,
  showSheet: ShowSheet,
  isRightToLeft: boolean,
): GestureType[] {
  const { playHaptic } = useDependencies();
  const { getText } = useLocalization();
  const showToast = useShowToast();
  const { readerStore, selectionStore, readAloudStore } = useReader();
  const { width, textArea } = usePageFrame();
  // An active gesture would cancel the press of the button that follows the last page.
  const isEnabled = useReaderState((state) => !state.isPastEnd);

  return useMemo(() => {
    const { startSelection, extendSelection, commitSelection, clearSelection } = selectionStore.getState();

    function convertToPagePoint({ x, y }: Point): Point {
      return { x: x - textArea.left, y: y - textArea.top + pageShift };
    }

    function selectWordAt(point: Point): boolean {
      const isSelected = startSelection(point, language);
      if (isSelected) readAloudStore.getState().pauseReading();
      return isSelected;
    }

    function followLink(link: Link): void {
      if (link.type === 'internal') void readerStore.actions.visitReference(link.offset);
      else showSheet(link);
    }

    /** Returns false for blank space. */
    function activateContentAt(point: Point): boolean {
      if (point.x < 0 || point.x > textArea.width) return false;
      const { page } = readerStore.getState();
      const link = findLinkAt(page, point);
      const element = findElementAt(page, point);
      if (link) followLink(link);
      else if (element?.type === 'image') showSheet({ type: 'image', block: element.block });
      else if (element?.type === 'collapsedTable') showSheet({ type: 'table', block: element.block });
      else if (selectWordAt(point)) commitSelection();
      else return false;
      return true;
    }

    function handleTap(touch: Point): void {
      const point = convertToPagePoint(touch);
      if (activateContentAt(point)) return;
      const isInMargin = Math.min(touch.x, width - touch.x) < Math.max(textArea.left, MIN_TOUCH_SIZE);
      if (isInMargin && !selectionStore.getState().selection) {
        const isRightSide = touch.x > width / 2;
        return void readerStore.actions.turnPage(isRightSide === isRightToLeft ? -1 : 1);
      }
      clearSelection();
      // The positions of natively wrapped words are unknown, and none of their scripts can be translated.
      if (findElementAt(readerStore.getState().page, point)?.type === 'nativeText')
        showToast({ message: getText('translation.unsupported') });
    }

    const dragGesture = Gesture.Pan()
      .enabled(isEnabled)
      .runOnJS(true)
      .activateAfterLongPress(LONG_PRESS_DURATION_MS)
      .onStart((touch) => {
        if (selectWordAt(convertToPagePoint(touch))) playHaptic();
      })
      .onUpdate((touch) => extendSelection(convertToPagePoint(touch)))
      .onEnd((_touch, isCompleted) => (isCompleted ? commitSelection() : clearSelection()));
    const tapGesture = Gesture.Tap()
      .withTestId('reader-tap')
      .enabled(isEnabled)
      .runOnJS(true)
      .maxDistance(SWIPE_ACTIVATION_DISTANCE)
      .onStart((touch) => handleTap(touch));
    return [dragGesture, tapGesture];
  }, [
    getText,
    isEnabled,
    isRightToLeft,
    language,
    pageShift,
    playHaptic,
    readAloudStore,
    readerStore,
    selectionStore,
    showSheet,
    showToast,
    textArea,
    width,
  ]);
}
