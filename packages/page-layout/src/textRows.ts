import type { Block, TextBlock } from '@glosa/book-parser';
import { getFontStyle, getParagraphStyle, needsNativeLayout } from './blockStyles';
import type { LayoutOptions } from './layoutOptions';
import { breakLines, type LineRange, type ParagraphStyle } from './lineBreaker';
import { createLineElement } from './lineGeometry';
import { createNativeTextElement, getNativeParagraphStyle } from './nativeText';
import type { Fragment, PageElement } from './page';
import type { Row } from './row';
import { createStyledText, splitRange, type StyledText } from './styledText';

const MARKER_GAP_EM = 0.45;

export function createLineRow(
  block: Block,
  line: LineRange,
  { lineHeight }: ParagraphStyle,
  createElement: (line: LineRange, top: number) => PageElement,
): Row {
  return {
    block,
    start: block.offset + line.start,
    height: lineHeight,
    minHeight: lineHeight,
    keepsWithNext: block.type === 'heading',
    createElements: (top) => [createElement(line, top)],
  };
}

/** A marker hangs in the item's indent. One that is wider pushes the first line to the right. */
function layOutMarker(
  text: string,
  { baseFont: font, offset }: StyledText,
  style: ParagraphStyle,
): { fragment: Omit<Fragment, 'baseline'>; firstLineIndent: number } {
  const width = font.measureText(text);
  const left = style.left - width - MARKER_GAP_EM * font.size;
  return {
    fragment: { start: offset, end: offset, text, left: Math.max(0, left), width, font, link: undefined },
    firstLineIndent: Math.min(Math.max(0, -left), style.width / 2),
  };
}

export function* createTextRows(
  block: TextBlock,
  previousBlock: Block | undefined,
  options: LayoutOptions,
): Generator<Row, void> {
  const styledText = createStyledText(block, getFontStyle(block, options), options);
  const isNative = needsNativeLayout(block);
  let style = getParagraphStyle(block, previousBlock, options);
  const marker = block.marker ? layOutMarker(block.marker, styledText, style) : null;
  if (marker) style = { ...style, firstLineIndent: marker.firstLineIndent };
  if (isNative) style = getNativeParagraphStyle(style, styledText);

  function createElement(line: LineRange, top: number): PageElement {
    if (isNative) {
      const rectangle = { left: 0, top, width: options.width, height: style.lineHeight };
      return createNativeTextElement(block, line, styledText.baseFont, rectangle);
    }
    const element = createLineElement(styledText, line, style, top);
    if (marker && line.start === 0)
      element.fragments.unshift({ ...marker.fragment, baseline: element.baseline });
    return element;
  }

  const continuationStyle = { ...style, firstLineIndent: 0 };
  for (const range of splitRange(block.text, { start: 0, end: block.text.length }, '\n')) {
    for (const line of breakLines(styledText, range, range.start === 0 ? style : continuationStyle)) {
      yield createLineRow(block, line, style, createElement);
    }
  }
}
