import type { Block, TocEntry } from '../bookContent';
import type { ImportTask } from '../importTask';
import { parseHeadingLabel } from '../txt/headingLabels';
import type { PendingTocEntry } from './bookDraft';
import { findAnchorBlockIndex } from './findBlockIndex';
import { normalizeLabel } from './normalizeText';

const MAX_TITLE_LENGTH = 300;
const MAX_LABELED_PARAGRAPH_LENGTH = 80;
/** Later entries are left out. */
const MAX_ENTRY_COUNT = 20_000;

/** Joins "Chapter 1" and a title on the next line with a period, and other lines with a space. */
function getHeadingTitle(text: string): string {
  const [firstLine = '', ...otherLines] = text.split('\n');
  const needsPeriod =
    otherLines.length > 0 &&
    /[\p{L}\d]$/u.test(firstLine) &&
    parseHeadingLabel(firstLine)?.hasTitle === false;
  return [needsPeriod ? `${firstLine}.` : firstLine, ...otherLines].join(' ');
}

function removeNoteMarkers(block: Block): string {
  const markers = ('runs' in block ? (block.runs ?? []) : []).filter((run) => run.link?.type === 'note');
  return markers.reduceRight((text, { start, end }) => text.slice(0, start) + text.slice(end), block.text);
}

function getHeadingDepth(block: Block): number | undefined {
  return block.type === 'heading' ? block.level : undefined;
}

function getLabeledParagraphDepth({ type, text }: Block): number | undefined {
  const isCandidate = type === 'paragraph' && text.length <= MAX_LABELED_PARAGRAPH_LENGTH;
  const label = isCandidate ? parseHeadingLabel(text) : undefined;
  return label?.type === 'keyword' ? label.rank : undefined;
}

async function deriveEntries(
  blocks: readonly Block[],
  getDepth: (block: Block) => number | undefined,
  task: ImportTask,
): Promise<TocEntry[]> {
  const entries: TocEntry[] = [];
  await task.visitItems(blocks, (block) => {
    const depth = entries.length < MAX_ENTRY_COUNT ? getDepth(block) : undefined;
    const title = depth === undefined ? '' : getHeadingTitle(removeNoteMarkers(block)).trim();
    if (depth !== undefined && title !== '') entries.push({ title, offset: block.offset, depth });
  });
  return entries;
}

async function locateEntries(
  pendingEntries: readonly PendingTocEntry[],
  blocks: readonly Block[],
  task: ImportTask,
): Promise<TocEntry[]> {
  const reversedEntries: TocEntry[] = [];
  await task.visitItems(pendingEntries.slice(0, MAX_ENTRY_COUNT).reverse(), (entry) => {
    const nextEntry = reversedEntries.at(-1);
    const offset =
      entry.offset ?? (nextEntry && nextEntry.depth > entry.depth ? nextEntry.offset : undefined);
    const block = offset === undefined ? undefined : blocks[findAnchorBlockIndex(blocks, offset)];
    const title = normalizeLabel(entry.title);
    if (block && title !== '') reversedEntries.push({ title, offset: block.offset, depth: entry.depth });
  });
  return reversedEntries.reverse().sort((first, second) => first.offset - second.offset);
}

/** Converters and page-layout programs export chapter titles as styled paragraphs. */
function convertTitleToHeading(block: Block | undefined, { title, depth }: TocEntry): void {
  if (block?.type !== 'paragraph' || block.text.length > title.length) return;
  const text = block.text.replace(/\s/g, ' ').toLowerCase();
  if (!title.replace(/\s/g, ' ').toLowerCase().startsWith(text)) return;
  block.type = 'heading';
  block.level = depth + 1;
}

/**
 * Uses the declared entries. A book with none, or with a converter's single "Start" entry, gets its headings, or
 * else its paragraphs such as "Chapter 2".
 */
export async function resolveToc(
  declaredEntries: readonly PendingTocEntry[],
  blocks: readonly Block[],
  task: ImportTask,
): Promise<TocEntry[]> {
  let entries = await locateEntries(declaredEntries, blocks, task);
  for (const getDepth of [getHeadingDepth, getLabeledParagraphDepth]) {
    if (entries.length > 1) break;
    const derivedEntries = await deriveEntries(blocks, getDepth, task);
    if (derivedEntries.length > entries.length) entries = derivedEntries;
  }

  const ancestorDepths: number[] = [];
  await task.visitItems(entries, (entry) => {
    // Renumbers the depths so that they start at 0 and increase by at most 1.
    while ((ancestorDepths.at(-1) ?? -Infinity) >= entry.depth) ancestorDepths.pop();
    entry.depth = ancestorDepths.push(entry.depth) - 1;
    entry.title = entry.title.slice(0, MAX_TITLE_LENGTH);
    convertTitleToHeading(blocks[findAnchorBlockIndex(blocks, entry.offset)], entry);
  });
  return entries;
}
