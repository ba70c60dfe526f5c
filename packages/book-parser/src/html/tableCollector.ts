import type { Block, StyledRun, TableBlock, TextBlock } from '../bookContent';
import { type BlockBuilder, MAX_BLOCK_LENGTH } from '../content/blockBuilder';

/** The blocks of each cell. */
type Row = Block[][];

/** A table with a longer cell is taken to lay out running text. */
const MAX_CELL_LENGTH = 600;
/** A long table is merged into several blocks, so that no step is long. */
const MAX_BLOCK_CELL_COUNT = 2_000;

function isCellContent(block: Block): block is TextBlock {
  return !['image', 'separator', 'table', 'heading'].includes(block.type);
}

function isDataCell(blocks: readonly Block[]): boolean {
  const length = blocks.reduce((sum, block) => sum + block.text.length, 0);
  return length <= MAX_CELL_LENGTH && blocks.every(isCellContent);
}

function mergeRows(rows: readonly Row[], offset: number): TableBlock {
  let text = '';
  const runs: StyledRun[] = [];
  const appendBlock = (block: TextBlock, blockIndex: number): void => {
    if (blockIndex > 0) text += ' ';
    // Pending links refer to these run objects, so they are moved, not copied.
    for (const run of block.runs ?? []) {
      run.start += text.length;
      run.end += text.length;
      runs.push(run);
    }
    text += block.text.replaceAll('\n', ' ');
  };
  rows.forEach((row, rowIndex) => {
    if (rowIndex > 0) text += '\n';
    row.forEach((cell, columnIndex) => {
      if (columnIndex > 0) text += '\t';
      cell.filter(isCellContent).forEach(appendBlock);
    });
  });
  return { type: 'table', offset, text, ...(runs.length > 0 && { runs }) };
}

/**
 * Records which blocks belong to which cell. The blocks of a data table are merged into table blocks, and those of
 * a layout table remain as they are.
 */
export class TableCollector {
  private readonly builder: BlockBuilder;
  /** The cells that are not merged yet. */
  private cells: { startIndex: number; offset: number; isRowStart: boolean }[] = [];
  private isRowStart = true;

  constructor(builder: BlockBuilder) {
    this.builder = builder;
  }

  startRow(): void {
    this.isRowStart = true;
  }

  startCell(): void {
    this.builder.endBlock();
    if (this.isBlockFull()) this.mergeCells();
    const { blocks, offset } = this.builder;
    this.cells.push({ startIndex: blocks.length, offset, isRowStart: this.isRowStart });
    this.isRowStart = false;
  }

  endTable(): void {
    this.builder.endBlock();
    this.mergeCells();
  }

  private isBlockFull(): boolean {
    const [firstCell] = this.cells;
    if (!firstCell) return false;
    // A block ends between rows, unless one row has more cells than a whole block.
    if (!this.isRowStart) return this.cells.length >= 2 * MAX_BLOCK_CELL_COUNT;
    return (
      this.cells.length >= MAX_BLOCK_CELL_COUNT || this.builder.offset - firstCell.offset >= MAX_BLOCK_LENGTH
    );
  }

  private mergeCells(): void {
    const [firstCell] = this.cells;
    const rows = this.listRows().filter((row) => row.some((cell) => cell.length > 0));
    this.cells = [];
    this.isRowStart = true;
    const hasColumns = rows.some((row) => row.filter((cell) => cell.length > 0).length > 1);
    if (!firstCell || !hasColumns || !rows.every((row) => row.every(isDataCell))) return;
    this.builder.removeBlocksFrom(firstCell.startIndex);
    this.builder.addBlock(mergeRows(rows, firstCell.offset));
  }

  private listRows(): Row[] {
    const rows: Row[] = [];
    this.cells.forEach(({ startIndex, isRowStart }, index) => {
      if (isRowStart) rows.push([]);
      rows.at(-1)?.push(this.builder.blocks.slice(startIndex, this.cells[index + 1]?.startIndex));
    });
    return rows;
  }
}
