import { findNearestOffset, findOffsetAt, type Point } from '@glosa/page-layout';
import type { TextRange } from '@glosa/text';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { extendSelection, selectWord, shiftRange, type BlockSelection } from '../services/reader/selectWords';
import type { ReaderStore } from './readerStore';

/** Points are relative to the text area of the current page. */
export interface SelectionState {
  /** What the Translation Sheet shows. A drag changes it only when it ends. */
  selection: BlockSelection | null;
  /** In book offsets. */
  highlightedRanges: TextRange[];
  /** Returns false, and changes nothing, when there is no word at `point`. */
  startSelection: (point: Point, language: string) => boolean;
  extendSelection: (point: Point) => void;
  commitSelection: () => void;
  clearSelection: () => void;
  /** `ranges` are relative to the selection's block. */
  highlightSelectionParts: (ranges: TextRange[]) => void;
  highlightRange: (range: TextRange) => void;
}

export function createSelectionStore(reader: ReaderStore): StoreApi<SelectionState> {
  let draft: { anchor: BlockSelection; current: BlockSelection } | null = null;

  return createStore((setState, getState) => {
    function updateDraft(anchor: BlockSelection, current: BlockSelection): void {
      draft = { anchor, current };
      setState({ highlightedRanges: [shiftRange(current.range, current.blockOffset)] });
    }

    function clearSelection(): void {
      draft = null;
      if (getState().highlightedRanges.length > 0) setState({ selection: null, highlightedRanges: [] });
    }

    reader.subscribe(({ page, isPastEnd }, previousState) => {
      if (page !== previousState.page || isPastEnd) clearSelection();
    });

    return {
      selection: null,
      highlightedRanges: [],
      clearSelection,
      startSelection(point, language) {
        const { page } = reader.getState();
        const offset = findOffsetAt(page, point);
        if (offset === null) return false;
        const pageBlock = page.blocks.findLast(({ start }) => start <= offset);
        const anchor = pageBlock && selectWord(pageBlock.block, offset, language);
        if (anchor) updateDraft(anchor, anchor);
        return Boolean(anchor);
      },
      extendSelection(point) {
        const offset = findNearestOffset(reader.getState().page, point);
        if (!draft || offset === null) return;
        const extended = extendSelection(draft.anchor, offset);
        const { start, end } = draft.current.range;
        if (extended.range.start !== start || extended.range.end !== end) updateDraft(draft.anchor, extended);
      },
      commitSelection() {
        if (draft) setState({ selection: draft.current });
        draft = null;
      },
      highlightSelectionParts(ranges) {
        const { selection } = getState();
        if (!selection || draft || ranges.length === 0) return;
        setState({ highlightedRanges: ranges.map((range) => shiftRange(range, selection.blockOffset)) });
      },
      highlightRange: (range) => setState({ selection: null, highlightedRanges: [range] }),
    };
  });
}
