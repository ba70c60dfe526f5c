import type { Block, TextBlock } from '../bookContent';
import type { BlockBuilder } from '../content/blockBuilder';
import { BookDraft } from '../content/bookDraft';
import type { ImportTask } from '../importTask';
import { HEADING_RANK } from './headingLabels';
import { markHeadings } from './markHeadings';
import { measureLayout } from './measureLayout';
import { type Line, readLines } from './readLines';
import { splitParagraphs } from './splitParagraphs';
import { writeParagraph } from './writeParagraph';

/** The lines from `startFraction` to `endFraction` of the file. */
interface Batch {
  lines: Line[];
  startFraction: number;
  endFraction: number;
}

/** Lines and paragraphs take several times the memory of their text, so a larger file is converted in batches. */
const MAX_BATCH_BYTE_COUNT = 2 * 1024 * 1024;
/** A heading is recognized by what follows it, so this many paragraphs at the end of a batch join the next one. */
const LOOKAHEAD_PARAGRAPH_COUNT = 16;
/** The share of a batch's progress at which reading the lines ends, and at which writing the blocks starts. */
const READ_END_FRACTION = 0.3;
const WRITE_START_FRACTION = 0.5;

/** Returns the lines that are left for the next batch. */
async function convertBatch(
  builder: BlockBuilder,
  { lines, startFraction, endFraction }: Batch,
  task: ImportTask,
): Promise<Line[]> {
  const layout = measureLayout(lines);
  await task.yieldIfDue();
  const paragraphs = await splitParagraphs(lines, layout, task);
  const paragraphCount = Math.max(paragraphs.length - (endFraction < 1 ? LOOKAHEAD_PARAGRAPH_COUNT : 0), 0);
  await markHeadings(paragraphs, paragraphCount, layout, task);
  const writeStartFraction = startFraction + (endFraction - startFraction) * WRITE_START_FRACTION;
  for (const [index, paragraph] of paragraphs.slice(0, paragraphCount).entries()) {
    writeParagraph(builder, paragraph, layout);
    if (!task.isYieldDue) continue;
    task.setProgress(index / paragraphCount, writeStartFraction, endFraction);
    await task.yieldThread();
  }
  return paragraphs.slice(paragraphCount).flatMap((paragraph) => paragraph.lines);
}

/** Replaces the rank in each heading's `level` with its position, from 1, among the ranks that the book uses. */
function renumberHeadingLevels(blocks: readonly Block[]): void {
  const headings = blocks.filter((block): block is TextBlock => block.type === 'heading');
  const usedRanks = new Set(headings.map((heading) => heading.level));
  const ranks = Object.values(HEADING_RANK).filter(
    (rank) => rank !== HEADING_RANK.named && usedRanks.has(rank),
  );
  for (const heading of headings) heading.level = Math.max(ranks.indexOf(heading.level ?? 0), 0) + 1;
}

export async function parseTxt(bytes: Uint8Array, task: ImportTask): Promise<BookDraft> {
  const draft = new BookDraft();
  // Equal sizes give the last batch enough lines for `measureLayout`.
  const batchCount = Math.ceil(bytes.length / MAX_BATCH_BYTE_COUNT);
  let lines: Line[] = [];
  let batchIndex = 0;
  for (const chunk of readLines(bytes)) {
    const startFraction = batchIndex / batchCount;
    lines.push(...chunk.lines);
    task.setProgress(READ_END_FRACTION, startFraction, chunk.fraction);
    await task.yieldIfDue();
    if (chunk.fraction < (batchIndex + 1) / batchCount) continue;
    lines = await convertBatch(draft.builder, { lines, startFraction, endFraction: chunk.fraction }, task);
    batchIndex++;
  }
  renumberHeadingLevels(draft.builder.blocks);
  await task.yieldIfDue();
  return draft;
}
