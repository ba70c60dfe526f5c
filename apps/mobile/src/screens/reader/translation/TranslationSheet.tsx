import { formatLocator, type Book } from '@glosa/domain';
import type { TextRange } from '@glosa/text';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/Button';
import { InlineSheet } from '../../../components/sheet/InlineSheet';
import { useLocalization } from '../../../hooks/contexts';
import { useBookLanguagePair } from '../../../hooks/useBookLanguagePair';
import { useFontScale } from '../../../hooks/useFontScale';
import { useSheet } from '../../../hooks/useSheet';
import type { TextSelection } from '../../../services/translation/interpretation';
import { SCREEN_PADDING, SPACING } from '../../../theme/tokens';
import { DictionaryOffer } from './DictionaryOffer';
import { LanguagePairSheet } from './LanguagePairSheet';
import { MeaningsSheet } from './MeaningsSheet';
import { SaveButton } from './SaveButton';
import { SheetNotice } from './SheetNotice';
import { TranslationResult } from './TranslationResult';
import { useDictionaryOffer } from './useDictionaryOffer';
import { useLookup } from './useLookup';
import { useTranslationChoice } from './useTranslationChoice';
import { WordHeader } from './WordHeader';

/** Every state fills this height, so that the sheet does not move when a result arrives. */
const RESULT_HEIGHT = 94;
/** In a window that is lower and wider than this, such as a phone's in landscape, the button is beside the word. */
const COMPACT_LAYOUT_BREAKPOINT = 480;

interface WordSelection extends TextSelection {
  /** The book offset of `blockText`. */
  blockOffset: number;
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

interface SelectionSheetProps extends TranslationSheetProps {
  selection: WordSelection;
  isVisible: boolean;
}

function SelectionSheet({
  book,
  charCount,
  selection,
  isVisible,
  onClose,
  onHeightChange,
  onHighlightChange,
}: SelectionSheetProps): ReactNode {
  const { getText } = useLocalization();
  const { width, height } = useWindowDimensions();
  const isCompact = height < COMPACT_LAYOUT_BREAKPOINT && width > COMPACT_LAYOUT_BREAKPOINT;
  const fontScale = useFontScale();
  const pairSheet = useSheet();
  const meaningsSheet = useSheet();

  const bookPair = useBookLanguagePair(book);
  const { source, target } = bookPair;
  const pair = useMemo(
    () => (source === null || source === target ? null : { source, target }),
    [source, target],
  );
  const positionLocator = formatLocator({ offset: selection.blockOffset + selection.range.start, charCount });
  const lookup = useLookup(book.id, pair, selection, isVisible);
  const choice = useTranslationChoice(pair, selection, positionLocator, lookup.interpretations);
  // A successful look-up suggests a connection, so that the one offer can be accepted.
  const hasOffer = useDictionaryOffer(pair, isVisible, lookup.status === 'found' && !isCompact);

  const { ranges } = choice.interpretation;
  useEffect(() => {
    if (isVisible) onHighlightChange(ranges);
  }, [isVisible, onHighlightChange, ranges]);

  const pairProblem = source === null ? 'unsupported' : 'sameLanguage';
  const button = pair ? (
    <SaveButton
      pair={pair}
      bookId={book.id}
      blockText={selection.blockText}
      positionLocator={positionLocator}
      choice={choice}
      isCompact={isCompact}
    />
  ) : (
    <Button
      label={getText('translation.chooseLanguage')}
      isCompact={isCompact}
      onPress={pairSheet.openSheet}
    />
  );
  return (
    <>
      <InlineSheet isVisible={isVisible} onClose={onClose} onHeightChange={onHeightChange}>
        <View testID="translation-sheet" style={styles.content}>
          {pair && hasOffer && !isCompact && <DictionaryOffer pair={pair} />}
          <WordHeader
            interpretation={choice.interpretation}
            bookPair={bookPair}
            onPairPress={pairSheet.openSheet}
            accessory={isCompact && button}
          />
          <View style={{ height: RESULT_HEIGHT * fontScale }}>
            {pair ? (
              <TranslationResult lookup={lookup} choice={choice} onMeaningsPress={meaningsSheet.openSheet} />
            ) : (
              <SheetNotice
                icon="language"
                title={getText(`translation.${pairProblem}`)}
                message={getText(`translation.${pairProblem}Hint`)}
              />
            )}
          </View>
          {!isCompact && <View style={styles.footer}>{button}</View>}
        </View>
      </InlineSheet>
      <LanguagePairSheet controller={pairSheet} bookId={book.id} bookPair={bookPair} />
      {pair && (
        <MeaningsSheet
          controller={meaningsSheet}
          language={pair.source}
          interpretations={lookup.interpretations}
          choice={choice}
        />
      )}
    </>
  );
}

export function TranslationSheet({ selection, ...sheetProps }: TranslationSheetProps): ReactNode {
  // The closing animation still shows the last selection.
  const [lastSelection, setLastSelection] = useState(selection);
  if (selection && selection !== lastSelection) setLastSelection(selection);
  return (
    lastSelection && (
      <SelectionSheet {...sheetProps} selection={lastSelection} isVisible={selection !== null} />
    )
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.sm },
  footer: { paddingHorizontal: SCREEN_PADDING, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
