import type { Block, TextBlock } from '@glosa/book-parser';
import type { FontStyle } from './font';
import type { LayoutOptions } from './layoutOptions';
import type { ParagraphStyle } from './lineBreaker';

/** From this size a line has too few gaps to justify evenly. */
const MIN_LEFT_ALIGNED_FONT_SIZE = 24;
/** By heading level, the points added to the body size. A ratio would make headings too wide at 32 pt. */
const HEADING_SIZE_INCREMENTS = [8, 6, 3, 1];
const HEADING_LINE_SPACING = 1.3;
const INDENT_EM = 1.25;
const MAX_INDENT_WIDTH_SHARE = 0.08;
const MAX_LIST_DEPTH = 4;
const CHAPTER_OPENING_HEIGHT_SHARE = 0.1;

/** In lines. Adjacent margins collapse to the larger one. */
const BLOCK_MARGINS: Record<Block['type'], { before: number; after: number }> = {
  heading: { before: 1.25, after: 0.9 },
  paragraph: { before: 0, after: 0 },
  verse: { before: 0.6, after: 0.6 },
  quote: { before: 0.5, after: 0.5 },
  listItem: { before: 0.25, after: 0.25 },
  table: { before: 0.6, after: 0.6 },
  image: { before: 0.6, after: 0.6 },
  separator: { before: 0.25, after: 0.25 },
};
const SUBHEADING_MARGIN_LINES = 0.3;
const UNINDENTED_PARAGRAPH_MARGIN_LINES = 0.4;

/** The scripts that neither typeface covers: Armenian to the Indic scripts, CJK, and presentation forms. */
const FALLBACK_LETTERS = /[\u0530-\u1CFF\u2E80-\uD7FF\uF900-\uFAFF\uFB1D-\uFDFF\uFE70-\uFFDC]+/g;

/** A block that only quotes such a script is laid out like any other, so that its other words can be tapped. */
export function needsNativeLayout(block: Block): boolean {
  if ('isRightToLeft' in block && block.isRightToLeft) return true;
  return block.text.replace(FALLBACK_LETTERS, '').length < block.text.length / 2;
}

function isBodyParagraph(block: Block): boolean {
  return block.type === 'paragraph' && !block.align && !block.isRightToLeft;
}

/** Returns the space above `block`. Without a `previousBlock`, the block opens its section. */
export function calculateSpaceBefore(
  block: Block,
  previousBlock: Block | undefined,
  options: LayoutOptions,
): number {
  if (!previousBlock) return block.type === 'heading' ? options.height * CHAPTER_OPENING_HEIGHT_SHARE : 0;
  if (isBodyParagraph(previousBlock) && isBodyParagraph(block)) return 0;
  const lineHeight = options.fontSize * options.lineSpacing;
  if (block.type === 'heading' && previousBlock.type === 'heading')
    return SUBHEADING_MARGIN_LINES * lineHeight;
  const lineCount = Math.max(BLOCK_MARGINS[previousBlock.type].after, BLOCK_MARGINS[block.type].before);
  return (lineCount || UNINDENTED_PARAGRAPH_MARGIN_LINES) * lineHeight;
}

export function getFontStyle(block: TextBlock, { fontSize }: LayoutOptions): FontStyle {
  if (block.type !== 'heading') return { size: fontSize };
  return { size: fontSize + (HEADING_SIZE_INCREMENTS[(block.level ?? 1) - 1] ?? 0), isBold: true };
}

export function getParagraphStyle(
  block: TextBlock,
  previousBlock: Block | undefined,
  options: LayoutOptions,
): ParagraphStyle {
  const { width, fontSize, hyphenateWord } = options;
  const indent = Math.min(INDENT_EM * fontSize, MAX_INDENT_WIDTH_SHARE * width);
  const canJustify = options.isJustified && hyphenateWord !== null && fontSize < MIN_LEFT_ALIGNED_FONT_SIZE;
  const style: ParagraphStyle = {
    left: 0,
    width,
    firstLineIndent: 0,
    hangingIndent: 0,
    align: block.align ?? (canJustify ? 'justify' : 'left'),
    lineHeight: fontSize * options.lineSpacing,
    hyphenateWord,
  };
  switch (block.type) {
    case 'heading': {
      const lineHeight = getFontStyle(block, options).size * HEADING_LINE_SPACING;
      return { ...style, align: block.align ?? 'center', lineHeight };
    }
    case 'paragraph': {
      const isIndented = previousBlock && isBodyParagraph(previousBlock) && isBodyParagraph(block);
      return isIndented ? { ...style, firstLineIndent: indent } : style;
    }
    case 'verse':
      if (block.align) return style;
      return { ...style, align: 'left', left: indent / 2, width: width - indent / 2, hangingIndent: indent };
    case 'quote':
      // A quotation with forced line breaks is usually verse.
      if (block.text.includes('\n'))
        return getParagraphStyle({ ...block, type: 'verse' }, previousBlock, options);
      return { ...style, left: indent, width: width - 2 * indent };
    case 'listItem': {
      const left = (Math.min(block.level ?? 1, MAX_LIST_DEPTH) + 0.25) * indent;
      return { ...style, align: block.align ?? 'left', left, width: width - left };
    }
  }
}
