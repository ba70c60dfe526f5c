import type { Block, StyledRun, TextBlock } from '../bookContent';
import { type BlockBuilder, MAX_BLOCK_LENGTH } from '../content/blockBuilder';

/** A table with a longer cell is taken to lay out running text. */
const MAX_CELL_LENGTH = 600;

function isCellContent(block: Block): block is TextBlock {
  return !['image', 'separator', 'table', 'heading'].includes(block.type);
}

function isDataCell(blocks: readonly Block[]): boolean {
  const length = blocks.reduce((sum, block) => sum + block.text.length, 0);
  return length <= MAX_CELL_LENGTH && blocks.every(isCellContent);
}

/**
 * Records which blocks belong to which cell. At the table's end, the blocks of a data table are merged into a
 * table block, and those of a layout table remain as they are.
 */
export class TableCollector {
  private readonly builder: BlockBuilder;
  private readonly cells: { startIndex: number; isRowStart: boolean }[] = [];
  private isRowStart = true;

  constructor(builder: BlockBuilder) {
    this.builder = builder;
  }

  startRow(): void {
    this.isRowStart = true;
  }

  startCell(): void {
    this.builder.endBlock();
    this.cells.push({ startIndex: this.builder.blocks.length, isRowStart: this.isRowStart });
    this.isRowStart = false;
  }

  endTable(): void {
    this.builder.endBlock();
    const [firstCell] = this.cells;
    const rows = this.listRows().filter((row) => row.some((cell) => cell.length > 0));
    const hasColumns = rows.some((row) => row.filter((cell) => cell.length > 0).length > 1);
    if (!firstCell || !hasColumns || !rows.every((row) => row.every(isDataCell))) return;
    this.builder.removeBlocksFrom(firstCell.startIndex);
    this.addTableBlocks(rows);
  }

  private listRows(): Block[][][] {
    const rows: Block[][][] = [];
    this.cells.forEach(({ startIndex, isRowStart }, index) => {
      if (isRowStart) rows.push([]);
      rows.at(-1)?.push(this.builder.blocks.slice(startIndex, this.cells[index + 1]?.startIndex));
    });
    return rows;
  }

  private addTableBlocks(rows: readonly Block[][][]): void {
    let text = '';
    let runs: StyledRun[] = [];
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
      if (text !== '') text += '\n';
      row.forEach((cell, columnIndex) => {
        if (columnIndex > 0) text += '\t';
        cell.filter(isCellContent).forEach(appendBlock);
      });
      if (text.length < MAX_BLOCK_LENGTH && rowIndex < rows.length - 1) return;
      this.builder.addBlock({
        type: 'table',
        offset: this.builder.offset,
        text,
        ...(runs.length > 0 && { runs }),
      });
      text = '';
      runs = [];
    });
  }
}
