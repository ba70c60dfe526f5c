import type { Block, Link } from '../bookContent';
import type { ParseTask } from '../parseTask';
import type { PendingLink } from './blockBuilder';
import type { Anchor, BookDraft } from './bookDraft';
import { findBlockIndex } from './findBlockIndex';

const NOTE_MARKER = /^(?:[[({][\p{L}\d*]{1,4}[\])}]|[*†‡]+\)?)$/u;
const MAX_SUPERSCRIPT_MARKER_LENGTH = 5;
/** How far a note without an enclosing element may extend towards the next note. */
const MAX_NOTE_BLOCK_COUNT = 12;

function getEndOffset(block: Block | undefined): number {
  return block ? block.offset + block.text.length : 0;
}

/** Books without semantic markup mark a note by its label. A link that points backwards is a backlink. */
function isNoteLink(link: PendingLink, anchor: Anchor): boolean {
  if (link.type === 'note' || anchor.isNote) return true;
  if (anchor.offset <= link.offset) return false;
  const isSuperscript = link.runs.some((run) => run.script === 'super');
  return (
    (isSuperscript && link.label.length <= MAX_SUPERSCRIPT_MARKER_LENGTH) || NOTE_MARKER.test(link.label)
  );
}

/** A note that is marked only by its start runs up to the next note, or else is one block. */
function findLastNoteBlockIndex(
  blocks: readonly Block[],
  startIndex: number,
  noteIndexes: Set<number>,
): number {
  for (let index = startIndex + 1; index <= startIndex + MAX_NOTE_BLOCK_COUNT; index++) {
    if (noteIndexes.has(index)) return index - 1;
    if (blocks[index]?.type === 'heading' || blocks[index]?.type === 'separator') break;
  }
  return startIndex;
}

function createNoteLink(anchor: Anchor, blocks: readonly Block[], noteIndexes: Set<number>): Link {
  const startIndex = findBlockIndex(blocks, anchor.offset);
  const lastIndex =
    anchor.endOffset !== undefined && anchor.endOffset > anchor.offset
      ? findBlockIndex(blocks, anchor.endOffset - 1)
      : findLastNoteBlockIndex(blocks, startIndex, noteIndexes);
  return {
    type: 'note',
    offset: blocks[startIndex]?.offset ?? 0,
    endOffset: getEndOffset(blocks[lastIndex]),
  };
}

/** Sets `link` on the runs of every link whose target exists. */
export async function resolveLinks(draft: BookDraft, task: ParseTask): Promise<void> {
  const { blocks } = draft.builder;
  const lastOffset = getEndOffset(blocks.at(-1)) - 1;
  const noteAnchors = new Map<PendingLink, Anchor>();
  const noteIndexes = new Set<number>();
  const setLink = ({ runs }: PendingLink, link: Link): void => runs.forEach((run) => (run.link = link));

  for (const link of draft.links) {
    const anchor = draft.anchors.get(link.target);
    if (link.type === 'external') {
      setLink(link, { type: 'external', url: link.target });
    } else if (anchor && isNoteLink(link, anchor)) {
      noteAnchors.set(link, anchor);
      noteIndexes.add(findBlockIndex(blocks, anchor.offset));
    } else if (anchor) {
      setLink(link, { type: 'internal', offset: Math.min(anchor.offset, lastOffset) });
    }
    if (task.isYieldDue) await task.yieldThread();
  }
  for (const [link, anchor] of noteAnchors) {
    setLink(link, createNoteLink(anchor, blocks, noteIndexes));
    if (task.isYieldDue) await task.yieldThread();
  }
}
