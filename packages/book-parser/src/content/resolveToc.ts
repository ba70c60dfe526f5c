import type { Block, TocEntry } from '../bookContent';
import type { PendingTocEntry } from './bookDraft';
import { findBlockIndex } from './findBlockIndex';
import { normalizeLabel } from './normalizeText';

const MAX_TITLE_LENGTH = 300;

function listHeadings(blocks: readonly Block[]): PendingTocEntry[] {
  const entries: PendingTocEntry[] = [];
  for (const block of blocks) {
    if (block.type === 'heading')
      entries.push({ title: block.text, offset: block.offset, depth: block.level ?? 1 });
  }
  return entries;
}

function locateEntries(entries: readonly PendingTocEntry[], blocks: readonly Block[]): TocEntry[] {
  const reversedEntries: TocEntry[] = [];
  for (const entry of [...entries].reverse()) {
    const nextEntry = reversedEntries.at(-1);
    const offset =
      entry.offset ?? (nextEntry && nextEntry.depth > entry.depth ? nextEntry.offset : undefined);
    const block = offset === undefined ? undefined : blocks[findBlockIndex(blocks, offset)];
    const title = normalizeLabel(entry.title).slice(0, MAX_TITLE_LENGTH);
    if (block && title !== '') reversedEntries.push({ title, offset: block.offset, depth: entry.depth });
  }
  return reversedEntries.reverse().sort((first, second) => first.offset - second.offset);
}

/** Renumbers depths so that they start at 0 and increase by at most 1. */
function normalizeDepths(entries: readonly TocEntry[]): TocEntry[] {
  const ancestorDepths: number[] = [];
  return entries.map((entry) => {
    while ((ancestorDepths.at(-1) ?? -Infinity) >= entry.depth) ancestorDepths.pop();
    return { ...entry, depth: ancestorDepths.push(entry.depth) - 1 };
  });
}

/** Uses the headings when the book declares no contents, or only a converter's single "Start" entry. */
export function resolveToc(
  declaredEntries: readonly PendingTocEntry[],
  blocks: readonly Block[],
): TocEntry[] {
  const entries = locateEntries(declaredEntries, blocks);
  const headings = entries.length > 1 ? [] : locateEntries(listHeadings(blocks), blocks);
  return normalizeDepths(headings.length > entries.length ? headings : entries);
}
