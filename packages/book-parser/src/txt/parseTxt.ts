import type { BlockBuilder, BlockFormat, InlineStyle } from '../content/blockBuilder';
import { BookDraft } from '../content/bookDraft';
import type { ImportTask } from '../importTask';
import { endsWithHyphen, startsInLowerCase } from './lineFeatures';
import { markHeadings } from './markHeadings';
import { measureLayout, type TextLayout } from './measureLayout';
import { type Line, readLines } from './readLines';
import { type Paragraph, splitParagraphs } from './splitParagraphs';

/** An underscore that follows a letter, as in `file_name`, does not open emphasis. */
const EMPHASIS = /(?<![\p{L}\d_/])_([^_\s][^_]*)_(?!_)/u;
const ITALIC: InlineStyle = { isItalic: true };
const UNSPACED_DASH = /[^\s-](?:--|—)$/;
/** The share of the progress at which reading the lines ends, and at which writing the blocks starts. */
const READ_END_FRACTION = 0.3;
const WRITE_START_FRACTION = 0.5;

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

function writeBlock(builder: BlockBuilder, text: string, format: BlockFormat): void {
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

async function readParagraphs(
  bytes: Uint8Array,
  task: ImportTask,
): Promise<{ paragraphs: Paragraph[]; layout: TextLayout }> {
  const lines = await readLines(bytes, task, (fraction) => task.setProgress(fraction, 0, READ_END_FRACTION));
  const layout = measureLayout(lines);
  await task.yieldIfDue();
  const paragraphs = await splitParagraphs(lines, layout, task);
  await markHeadings(paragraphs, layout, task);
  return { paragraphs, layout };
}

export async function parseTxt(bytes: Uint8Array, task: ImportTask): Promise<BookDraft> {
  const { paragraphs, layout } = await readParagraphs(bytes, task);
  const draft = new BookDraft();
  await task.visitItems(paragraphs, (paragraph, index) => {
    const { type, level } = paragraph;
    writeBlock(draft.builder, getText(paragraph, layout), level === undefined ? { type } : { type, level });
    // Releases the source text, so that a large file is not in memory twice.
    paragraph.lines.length = 0;
    task.setProgress(index / paragraphs.length, WRITE_START_FRACTION);
  });
  return draft;
}
