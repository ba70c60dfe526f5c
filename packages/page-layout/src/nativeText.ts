import type { TextBlock } from '@glosa/book-parser';
import type { Font } from './font';
import type { LineRange, ParagraphStyle } from './lineBreaker';
import type { NativeTextElement, Rectangle } from './page';
import type { StyledText } from './styledText';

// The platform wraps right-to-left text and scripts that the fonts lack. Their lines are still broken here,
// with estimated widths, but only to decide how much of the text a page holds.

/** Arabic and the Indic scripts stack marks above and below their letters. */
const MIN_NATIVE_LINE_SPACING = 1.6;

export function getNativeParagraphStyle(style: ParagraphStyle, { baseFont }: StyledText): ParagraphStyle {
  const lineHeight = Math.max(style.lineHeight, MIN_NATIVE_LINE_SPACING * baseFont.size);
  return { ...style, lineHeight, hyphenateWord: null };
}

export function createNativeTextElement(
  block: TextBlock,
  line: LineRange,
  font: Font,
  rectangle: Rectangle,
): NativeTextElement {
  const isRightToLeft = block.isRightToLeft ?? false;
  const startAlign = isRightToLeft ? 'right' : 'left';
  return {
    type: 'nativeText',
    ...rectangle,
    paragraphs: [
      {
        block,
        start: block.offset + line.start,
        end: block.offset + line.end,
        font,
        lineHeight: rectangle.height,
        spaceBefore: 0,
        align: block.align ?? (block.type === 'heading' ? 'center' : startAlign),
        isRightToLeft,
      },
    ],
  };
}

/** Extends `target` by `next`, so that the space which the estimate leaves unused collects at its end. */
export function appendNativeText(target: NativeTextElement, next: NativeTextElement): void {
  for (const paragraph of next.paragraphs) {
    const lastParagraph = target.paragraphs.at(-1);
    if (lastParagraph?.block === paragraph.block) lastParagraph.end = paragraph.end;
    else target.paragraphs.push({ ...paragraph, spaceBefore: next.top - target.top - target.height });
  }
  target.height = next.top + next.height - target.top;
}
