import type { TextRange } from '@glosa/text';
import { appendNativeText } from './nativeText';
import type { Page, PageBlock, PageElement } from './page';
import type { PositionedRow } from './row';

function centerLoneImage(rows: PositionedRow[], pageHeight: number): PositionedRow[] {
  const [firstRow] = rows;
  if (rows.length > 1 || firstRow?.row.block.type !== 'image') return rows;
  return [{ ...firstRow, top: (pageHeight - firstRow.height) / 2 }];
}

function createElements(rows: PositionedRow[]): PageElement[] {
  const elements: PageElement[] = [];
  for (const element of rows.flatMap(({ row, top, height }) => row.createElements(top, height))) {
    const lastElement = elements.at(-1);
    if (element.type === 'nativeText' && lastElement?.type === 'nativeText')
      appendNativeText(lastElement, element);
    else elements.push(element);
  }
  return elements;
}

function groupRowsByBlock(rows: PositionedRow[], pageEnd: number): PageBlock[] {
  const pageBlocks: PageBlock[] = [];
  for (const { row, top, height } of rows) {
    const { block, start } = row;
    const lastBlock = pageBlocks.at(-1);
    if (lastBlock?.block === block) lastBlock.height = top + height - lastBlock.top;
    else
      pageBlocks.push({
        block,
        start,
        end: Math.min(pageEnd, block.offset + block.text.length),
        top,
        height,
      });
  }
  return pageBlocks;
}

export function createPage(index: number, range: TextRange, rows: PositionedRow[], pageHeight: number): Page {
  const centeredRows = centerLoneImage(rows, pageHeight);
  return {
    index,
    start: range.start,
    end: range.end,
    elements: createElements(centeredRows),
    blocks: groupRowsByBlock(centeredRows, range.end),
  };
}
