import type { Block, ImageBlock, SeparatorBlock, TableBlock } from '@glosa/book-parser';
import type { LayoutOptions } from './layoutOptions';
import type { Row } from './row';

export const RULE_HEIGHT = 1;
const SEPARATOR_WIDTH_SHARE = 0.2;
const COLLAPSED_TABLE_HEIGHT = 72;
/** An image at least this wide is an illustration and fills the width. A smaller one keeps its size. */
const MIN_ILLUSTRATION_WIDTH_SHARE = 0.6;
/** An image shrinks this far to stay on the current page, rather than leave a gap there. */
const MIN_IMAGE_SCALE = 0.6;

function createObjectRow(block: Block, height: number, createElements: Row['createElements']): Row {
  return { block, start: block.offset, height, minHeight: height, keepsWithNext: false, createElements };
}

export function createImageRow(block: ImageBlock, options: LayoutOptions): Row {
  const aspectRatio = Math.max(1, block.width) / Math.max(1, block.height);
  const isIllustration = block.width >= MIN_ILLUSTRATION_WIDTH_SHARE * options.width;
  const fullHeight = Math.min(options.height, isIllustration ? options.width / aspectRatio : block.height);
  const row = createObjectRow(block, fullHeight, (top, height) => {
    const width = height * aspectRatio;
    return [{ type: 'image', block, left: (options.width - width) / 2, top, width, height }];
  });
  return { ...row, minHeight: fullHeight * MIN_IMAGE_SCALE };
}

export function createSeparatorRow(block: SeparatorBlock, options: LayoutOptions): Row {
  const width = options.width * SEPARATOR_WIDTH_SHARE;
  return createObjectRow(block, options.fontSize * options.lineSpacing, (top, height) => [
    { type: 'rule', left: (options.width - width) / 2, top: top + height / 2, width, height: RULE_HEIGHT },
  ]);
}

export function createCollapsedTableRow(block: TableBlock, { width }: LayoutOptions): Row {
  return createObjectRow(block, COLLAPSED_TABLE_HEIGHT, (top, height) => [
    { type: 'collapsedTable', block, left: 0, top, width, height },
  ]);
}
