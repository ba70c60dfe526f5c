import { getRangeRectangles } from '@glosa/page-layout';
import { useStore } from 'zustand';
import { shiftRange } from '../../../services/reader/selectWords';
import { SPACING } from '../../../theme/tokens';
import { useReader, useReaderState } from '../readerContext';
import { usePageFrame } from '../usePageFrame';

const SELECTION_CLEARANCE = SPACING.xl;

/** Returns how far the page must move up to show the selection above a sheet of `sheetHeight`. */
export function usePageShift(sheetHeight: number): number {
  const selection = useStore(useReader().selectionStore, (state) => state.selection);
  const { height, footerHeight, textArea } = usePageFrame();
  return useReaderState(({ page }) => {
    const rectangles = selection
      ? getRangeRectangles(page, shiftRange(selection.range, selection.blockOffset))
      : [];
    const firstRectangle = rectangles[0];
    const lastRectangle = rectangles.at(-1);
    if (!firstRectangle || !lastRectangle) return 0;
    const sheetTop = height + footerHeight - sheetHeight - textArea.top;
    const overlap = lastRectangle.top + lastRectangle.height + SELECTION_CLEARANCE - sheetTop;
    return Math.max(0, Math.min(overlap, firstRectangle.top));
  });
}
