import { HYPHEN, type LineRange, type ParagraphStyle } from './lineBreaker';
import type { Fragment, LineElement } from './page';
import { splitWords, type StyledText } from './styledText';

/** A line whose justified gaps would be wider is aligned left. */
const MAX_JUSTIFIED_GAP_EM = 1;
/** The distance from the middle of a line down to its baseline, which centers lower-case text optically. */
const BASELINE_OFFSET_EM = 0.32;
const FREE_WIDTH_SHARES_BEFORE_LINE = { left: 0, justify: 0, center: 0.5, right: 1 };

function createWordFragments(styledText: StyledText, line: LineRange, baseline: number): Fragment[][] {
  return splitWords(styledText.text, line).map((word) =>
    styledText.getSpans(word.start, word.end).map(({ start, end, font, baselineShift, link }) => {
      const text = styledText.text.slice(start, end) + (line.addsHyphen && end === line.end ? HYPHEN : '');
      return {
        start: styledText.offset + start,
        end: styledText.offset + end,
        text,
        left: 0,
        width: font.measureText(text),
        baseline: baseline + baselineShift,
        font,
        link,
      };
    }),
  );
}

export function createLineElement(
  styledText: StyledText,
  line: LineRange,
  style: ParagraphStyle,
  top: number,
): LineElement {
  const { baseFont, spaceWidth } = styledText;
  const baseline = top + style.lineHeight / 2 + BASELINE_OFFSET_EM * baseFont.size;
  const words = createWordFragments(styledText, line, baseline);
  const fragments = words.flat();
  const gapCount = Math.max(0, words.length - 1);
  const textWidth = fragments.reduce((sum, fragment) => sum + fragment.width, 0);
  const freeWidth = style.width - line.indent - textWidth - gapCount * spaceWidth;

  const justifiedGap = spaceWidth + freeWidth / Math.max(1, gapCount);
  const isJustified =
    style.align === 'justify' && !line.isLast && justifiedGap <= MAX_JUSTIFIED_GAP_EM * baseFont.size;
  const gap = isJustified ? justifiedGap : spaceWidth;

  const left = style.left + line.indent + freeWidth * FREE_WIDTH_SHARES_BEFORE_LINE[style.align];
  let fragmentLeft = left;
  for (const word of words) {
    for (const fragment of word) {
      fragment.left = fragmentLeft;
      fragmentLeft += fragment.width;
    }
    fragmentLeft += gap;
  }
  const width = textWidth + gapCount * gap;
  return {
    type: 'line',
    left,
    top,
    width,
    height: style.lineHeight,
    baseline,
    fontSize: baseFont.size,
    fragments,
  };
}
