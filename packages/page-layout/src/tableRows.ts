import type { TableBlock } from '@glosa/book-parser';
import type { TextRange } from '@glosa/text';
import { needsNativeLayout } from './blockStyles';
import type { LayoutOptions } from './layoutOptions';
import { breakLines, type ParagraphStyle } from './lineBreaker';
import { createLineElement } from './lineGeometry';
import { createCollapsedTableRow, RULE_HEIGHT } from './objectRows';
import type { Row } from './row';
import { createStyledText, splitRange, splitWords, type StyledText } from './styledText';
import { createLineRow } from './textRows';

const TABLE_FONT_SCALE = 0.9;
const TABLE_LINE_SPACING = 1.35;
const COLUMN_GAP_EM = 0.9;
const ROW_PADDING_EM = 0.35;

interface ColumnExtent {
  /** The width of the column's widest word. */
  minWidth: number;
  /** The width of its widest cell without wrapping. */
  maxWidth: number;
}

/** Returns the cells of each row, as ranges of the block's `text`. */
export function splitTableCells({ text }: TableBlock): TextRange[][] {
  return splitRange(text, { start: 0, end: text.length }, '\n').map((row) => splitRange(text, row, '\t'));
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function measureColumns(styledText: StyledText, cellRows: TextRange[][]): ColumnExtent[] {
  const extents: ColumnExtent[] = [];
  for (const cells of cellRows) {
    cells.forEach((cell, columnIndex) => {
      const extent = (extents[columnIndex] ??= { minWidth: 0, maxWidth: 0 });
      let cellWidth = 0;
      for (const word of splitWords(styledText.text, cell)) {
        const wordWidth = styledText.measureRange(word.start, word.end) + styledText.spaceWidth;
        extent.minWidth = Math.max(extent.minWidth, wordWidth);
        cellWidth += wordWidth;
      }
      extent.maxWidth = Math.max(extent.maxWidth, cellWidth);
    });
  }
  return extents;
}

/** Shares the width as CSS's automatic table layout does. Returns null if the widest words do not fit. */
function layOutColumns(extents: ColumnExtent[], gap: number, style: ParagraphStyle): ParagraphStyle[] | null {
  const minWidth = sumValues(extents.map((extent) => extent.minWidth));
  const freeWidth = style.width - gap * (extents.length - 1) - minWidth;
  if (freeWidth < 0) return null;
  const flexibleWidth = sumValues(extents.map((extent) => extent.maxWidth)) - minWidth;
  const growthRatio = flexibleWidth > freeWidth ? freeWidth / flexibleWidth : 1;
  const surplusPerColumn = Math.max(0, freeWidth - flexibleWidth) / extents.length;
  let left = 0;
  return extents.map((extent) => {
    const width = extent.minWidth + (extent.maxWidth - extent.minWidth) * growthRatio + surplusPerColumn;
    const columnStyle = { ...style, left, width };
    left += width + gap;
    return columnStyle;
  });
}

function createGridRow(
  block: TableBlock,
  styledText: StyledText,
  cells: TextRange[],
  columnStyles: ParagraphStyle[],
  width: number,
): Omit<Row, 'keepsWithNext'> {
  const padding = ROW_PADDING_EM * styledText.baseFont.size;
  const cellLines = columnStyles.flatMap((style, columnIndex) => {
    const cell = cells[columnIndex];
    const lines = cell ? [...breakLines(styledText, cell, style)] : [];
    return lines.map((line, lineIndex) => ({ line, style, top: padding + lineIndex * style.lineHeight }));
  });
  const height =
    cellLines.reduce((bottom, { top, style }) => Math.max(bottom, top + style.lineHeight), 0) + padding;
  return {
    block,
    start: block.offset + (cells[0]?.start ?? 0),
    height,
    minHeight: height,
    createElements: (rowTop) => [
      ...cellLines.map(({ line, style, top }) => createLineElement(styledText, line, style, rowTop + top)),
      { type: 'rule', left: 0, top: rowTop + height - RULE_HEIGHT, width, height: RULE_HEIGHT },
    ],
  };
}

export function* createTableRows(block: TableBlock, options: LayoutOptions): Generator<Row, void> {
  const styledText = createStyledText(block, { size: options.fontSize * TABLE_FONT_SCALE }, options);
  const fontSize = styledText.baseFont.size;
  const style: ParagraphStyle = {
    left: 0,
    width: options.width,
    firstLineIndent: 0,
    hangingIndent: 0,
    align: 'left',
    lineHeight: fontSize * TABLE_LINE_SPACING,
    hyphenateWord: null,
  };
  const cellRows = splitTableCells(block);
  const columnStyles = needsNativeLayout(block)
    ? null
    : layOutColumns(measureColumns(styledText, cellRows), COLUMN_GAP_EM * fontSize, style);
  if (!columnStyles) {
    yield createCollapsedTableRow(block, options);
    return;
  }
  for (const cells of cellRows) {
    const gridRow = createGridRow(block, styledText, cells, columnStyles, options.width);
    if (gridRow.height <= options.height) {
      // The first row usually holds the column headers.
      yield { ...gridRow, keepsWithNext: cells === cellRows[0] && cellRows.length > 1 };
      continue;
    }
    // A page holds one contiguous range, so the cells of a row that spans pages follow one another.
    for (const cellLine of cells.flatMap((cell) => [...breakLines(styledText, cell, style)])) {
      yield createLineRow(block, cellLine, style, (line, top) =>
        createLineElement(styledText, line, style, top),
      );
    }
  }
}
