import type { Block, Link } from '../bookContent';
import type { ImportTask } from '../importTask';
import type { PendingLink } from './blockBuilder';
import type { Anchor, BookDraft } from './bookDraft';
import { findAnchorBlockIndex, findBlockIndex } from './findBlockIndex';

const NOTE_MARKER = /^(?:[[({][\p{L}\d*]{1,4}[\])}]|[*†‡]+\)?)$/u;
const MAX_MARKER_LENGTH = 5;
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
  return (isSuperscript && link.label.length <= MAX_MARKER_LENGTH) || NOTE_MARKER.test(link.label);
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
  const startIndex = findAnchorBlockIndex(blocks, anchor.offset);
  const offset = blocks[startIndex]?.offset ?? 0;
  const lastIndex =
    anchor.endOffset !== undefined && anchor.endOffset > Math.max(anchor.offset, offset)
      ? findBlockIndex(blocks, anchor.endOffset - 1)
      : findLastNoteBlockIndex(blocks, startIndex, noteIndexes);
  const isMarkerOnly =
    getEndOffset(blocks[lastIndex]) - offset <= MAX_MARKER_LENGTH && !noteIndexes.has(lastIndex + 1);
  const lastBlock = (isMarkerOnly ? blocks[lastIndex + 1] : undefined) ?? blocks[lastIndex];
  return { type: 'note', offset, endOffset: getEndOffset(lastBlock) };
}

/** Sets `link` on the runs of every link whose target exists. */
export async function resolveLinks(draft: BookDraft, task: ImportTask): Promise<void> {
  const { blocks } = draft.builder;
  const lastOffset = getEndOffset(blocks.at(-1)) - 1;
  const notes: { link: PendingLink; anchor: Anchor }[] = [];
  const noteIndexes = new Set<number>();
  const setLink = ({ runs }: PendingLink, link: Link): void => runs.forEach((run) => (run.link = link));

  await task.visitItems(draft.links, (link) => {
    if (link.type === 'external') return setLink(link, { type: 'external', url: link.target });
    const anchor = draft.anchors.get(link.target);
    if (!anchor) return;
    const blockIndex = findAnchorBlockIndex(blocks, anchor.offset);
    if (isNoteLink(link, anchor)) {
      notes.push({ link, anchor });
      noteIndexes.add(blockIndex);
    } else {
      const offset = Math.max(anchor.offset, blocks[blockIndex]?.offset ?? 0);
      setLink(link, { type: 'internal', offset: Math.min(offset, lastOffset) });
    }
  });
  await task.visitItems(notes, ({ link, anchor }) =>
    setLink(link, createNoteLink(anchor, blocks, noteIndexes)),
  );
}
