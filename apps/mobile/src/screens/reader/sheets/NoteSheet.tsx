import type { Block } from '@glosa/book-parser';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/sheet/Sheet';
import { useLocalization } from '../../../hooks/contexts';
import { loadBlocksInRange } from '../../../services/reader/bookSource';
import { FONTS } from '../../../theme/tokens';
import { useReader } from '../readerContext';
import { StyledRuns } from '../StyledRuns';
import type { ReaderSheetProps } from './sheetRequest';

interface NoteSheetProps extends ReaderSheetProps {
  /** The note's range in book offsets. */
  start: number;
  end: number;
}

export function NoteSheet({ controller, start, end }: NoteSheetProps): ReactNode {
  const { getText } = useLocalization();
  const { source, readerStore, onReadError } = useReader();
  const [blocks, setBlocks] = useState<Block[] | null>(null);
  useEffect(
    () => void loadBlocksInRange(source, { start, end }).then(setBlocks, onReadError),
    [end, onReadError, source, start],
  );

  function visitNote(): void {
    controller.closeSheet();
    void readerStore.actions.visitReference(start);
  }

  // The sheet waits for the text, so that it opens at its final height.
  if (!blocks) return null;
  return (
    <Sheet controller={controller} title={getText('reader.note.title')}>
      {blocks.map((block) => (
        <AppText key={block.offset} style={styles.paragraph}>
          <StyledRuns block={block} range={{ start, end }} baseFace={FONTS.serif} />
        </AppText>
      ))}
      <Button variant="secondary" label={getText('reader.note.open')} onPress={visitNote} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ paragraph: { fontFamily: FONTS.serif, fontSize: 17, lineHeight: 26 } });
