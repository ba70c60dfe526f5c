import type { TableBlock } from '@glosa/book-parser';
import { splitTableCells } from '@glosa/page-layout';
import type { TextRange } from '@glosa/text';
import { useMemo, type ReactNode } from 'react';
import { FlatList, ScrollView, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Sheet } from '../../../components/sheet/Sheet';
import { useLocalization } from '../../../hooks/contexts';
import { shiftRange } from '../../../services/reader/selectWords';
import { FONTS, SPACING } from '../../../theme/tokens';
import { createStylesHook } from '../../../theme/useTheme';
import { StyledRuns } from '../StyledRuns';
import type { ReaderSheetProps } from './sheetRequest';

const CHARACTER_WIDTH = 10;
const MAX_COLUMN_CHARACTER_COUNT = 22;
const CELL_PADDING = SPACING.md;

/** Returns the length of each column's longest cell, up to the length from which cells wrap. */
function countColumnCharacters(rows: TextRange[][]): number[] {
  const counts: number[] = [];
  for (const cells of rows) {
    cells.forEach(({ start, end }, index) => {
      counts[index] = Math.max(counts[index] ?? 0, Math.min(end - start + 1, MAX_COLUMN_CHARACTER_COUNT));
    });
  }
  return counts;
}

export function TableSheet({ controller, block }: ReaderSheetProps & { block: TableBlock }): ReactNode {
  const styles = useStyles();
  const { getText } = useLocalization();
  const { fontScale } = useWindowDimensions();
  const rows = useMemo(() => splitTableCells(block), [block]);
  const columnWidths = useMemo(
    () => countColumnCharacters(rows).map((count) => count * CHARACTER_WIDTH * fontScale + 2 * CELL_PADDING),
    [fontScale, rows],
  );
  return (
    <Sheet controller={controller} title={getText('reader.table.title')} isFullHeight>
      <ScrollView horizontal persistentScrollbar style={styles.scroller}>
        <FlatList
          data={rows}
          keyExtractor={(_cells, rowIndex) => String(rowIndex)}
          renderItem={({ item: cells, index: rowIndex }) => (
            <View style={[styles.row, rowIndex % 2 === 0 && styles.shadedRow]}>
              {cells.map((cell, columnIndex) => (
                <AppText key={cell.start} style={[styles.cell, { width: columnWidths[columnIndex] }]}>
                  <StyledRuns block={block} range={shiftRange(cell, block.offset)} baseFace={FONTS.serif} />
                </AppText>
              ))}
            </View>
          )}
        />
      </ScrollView>
    </Sheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scroller: { flex: 1 },
  row: { flexDirection: 'row', paddingHorizontal: SPACING.xs },
  shadedRow: { backgroundColor: colors.surface },
  cell: { padding: CELL_PADDING, fontFamily: FONTS.serif },
}));
