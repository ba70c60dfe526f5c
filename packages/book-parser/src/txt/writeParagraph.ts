import type { BlockBuilder, BlockFormat, InlineStyle } from '../content/blockBuilder';
import { endsWithHyphen, startsInLowerCase } from './lineFeatures';
import type { TextLayout } from './measureLayout';
import type { Line } from './readLines';
import type { Paragraph } from './splitParagraphs';

/** An underscore that follows a letter, as in `file_name`, does not open emphasis. */
const EMPHASIS = /(?<![\p{L}\d_/])_([^_\s][^_]*)_(?!_)/u;
const ITALIC: InlineStyle = { isItalic: true };
const UNSPACED_DASH = /[^\s-](?:--|—)$/;

function unwrapLines(lines: readonly Line[], layout: TextLayout): string {
  const parts = lines.map(({ text }, index) => {
    const nextLine = lines[index + 1];
    if (!nextLine || UNSPACED_DASH.test(text.slice(-3))) return text;
    if (!endsWithHyphen(text)) return `${text} `;
    return layout.isHyphenated && startsInLowerCase(nextLine.text) ? text.slice(0, -1) : text;
  });
  return parts.join('');
}

function getText({ type, lines }: Paragraph, layout: TextLayout): string {
  const keepsLineBreaks = type === 'verse' || type === 'heading';
  return keepsLineBreaks ? lines.map((line) => line.text).join('\n') : unwrapLines(lines, layout);
}

export function writeParagraph(builder: BlockBuilder, paragraph: Paragraph, layout: TextLayout): void {
  const { type, rank } = paragraph;
  const format: BlockFormat = rank === undefined ? { type } : { type, level: rank };
  const text = getText(paragraph, layout);
  // Splitting at a pattern with one group puts the emphasized segments at the odd indexes.
  const segments = text.includes('_') ? text.split(EMPHASIS) : [text];
  segments.forEach((segment, segmentIndex) => {
    segment.split('\n').forEach((line, lineIndex) => {
      if (lineIndex > 0) builder.endLine();
      builder.appendText(line, format, segmentIndex % 2 === 1 ? ITALIC : undefined);
    });
  });
  builder.endBlock();
}
