import type { Book } from '@glosa/domain';
import type { TextRange } from '@glosa/text';
import type { ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { InlineSheet } from '../../../components/sheet/InlineSheet';

export interface WordSelection {
  /** The text of the block that contains the selection. */
  blockText: string;
  /** The book offset of `blockText`. */
  blockOffset: number;
  /** The selected word or phrase, as offsets into `blockText`. */
  range: TextRange;
  /** The tapped character, as an offset into `blockText`. It chooses the part of a hyphenated compound. */
  tappedOffset: number;
}

interface TranslationSheetProps {
  book: Book;
  /** The length of the book's text. */
  charCount: number;
  /** Null closes the sheet. */
  selection: WordSelection | null;
  onClose: () => void;
  onHeightChange: (height: number) => void;
  /** Reports the ranges of `blockText` that the sheet shows: the selection, or all parts of its expression. */
  onHighlightChange: (ranges: TextRange[]) => void;
}

export function TranslationSheet({ selection, onClose, onHeightChange }: TranslationSheetProps): ReactNode {
  return (
    <InlineSheet isVisible={selection !== null} onClose={onClose} onHeightChange={onHeightChange}>
      <AppText variant="serifHeadline">
        {selection?.blockText.slice(selection.range.start, selection.range.end)}
      </AppText>
    </InlineSheet>
  );
}
