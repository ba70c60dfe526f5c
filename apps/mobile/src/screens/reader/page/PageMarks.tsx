import { MAX_LOOKUP_LENGTH } from '@glosa/domain';
import { getRangeRectangles, type Page } from '@glosa/page-layout';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { findSavedRanges, type SavedWordIndex } from '../../../services/reader/savedWordIndex';
import { shiftRange } from '../../../services/reader/selectWords';
import { createStylesHook } from '../../../theme/useTheme';
import { useReader } from '../readerContext';

// These layers lie under the words, so that a change to them renders no word again.

const HIGHLIGHT_PADDING_X = 3;
const HIGHLIGHT_PADDING_Y = 2;

export function PageHighlights({ page }: { page: Page }): ReactNode {
  const styles = useStyles();
  const { selectionStore, readAloudStore } = useReader();
  const highlightedRanges = useStore(selectionStore, (state) => state.highlightedRanges);
  const spokenSentence = useStore(readAloudStore, (state) => state.sentence);
  const ranges = highlightedRanges.length === 0 && spokenSentence ? [spokenSentence] : highlightedRanges;
  return ranges
    .flatMap((range) => getRangeRectangles(page, range))
    .map(({ left, top, width, height }, index) => (
      <View
        key={index}
        testID="reader-highlight"
        style={[
          styles.highlight,
          {
            left: left - HIGHLIGHT_PADDING_X,
            top: top - HIGHLIGHT_PADDING_Y,
            width: width + 2 * HIGHLIGHT_PADDING_X,
            height: height + 2 * HIGHLIGHT_PADDING_Y,
          },
        ]}
      />
    ));
}

interface SavedWordUnderlinesProps {
  page: Page;
  index: SavedWordIndex;
}

export const SavedWordUnderlines = memo(function SavedWordUnderlines({
  page,
  index,
}: SavedWordUnderlinesProps) {
  const styles = useStyles();
  const ranges = page.blocks.flatMap(({ block, start, end }) => {
    // The text around the page completes a word or phrase that the page break splits.
    const textStart = Math.max(0, start - block.offset - MAX_LOOKUP_LENGTH);
    const text = block.text.slice(textStart, end - block.offset + MAX_LOOKUP_LENGTH);
    return findSavedRanges(text, index).map((range) => shiftRange(range, block.offset + textStart));
  });
  return ranges
    .flatMap((range) => getRangeRectangles(page, range))
    .map(({ left, top, width, height }, rectangleIndex) => (
      <View
        key={rectangleIndex}
        testID="reader-underline"
        style={[styles.underline, { left, top: top + height, width }]}
      />
    ));
});

const useStyles = createStylesHook(({ colors }) => ({
  highlight: { position: 'absolute', borderRadius: 5, backgroundColor: colors.selection },
  underline: {
    position: 'absolute',
    height: 2,
    marginTop: -1,
    borderRadius: 1,
    backgroundColor: colors.highlight,
  },
}));
