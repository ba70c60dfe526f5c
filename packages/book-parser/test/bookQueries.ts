import type { Block, BookContent, StyledRun } from '../src';

export function listBlocks(book: BookContent): Block[] {
  return book.sections.flatMap((section) => section.blocks);
}

/** Returns `type: text` for each text block, and the type alone for an image or a separator. */
export function describeBlocks(book: BookContent): string[] {
  return listBlocks(book).map(({ type, text }) =>
    type === 'image' || type === 'separator' ? type : `${type}: ${text}`,
  );
}

export function getBookText(book: BookContent): string {
  return listBlocks(book)
    .map((block) => `${block.text}\n`)
    .join('');
}

export function listRuns(book: BookContent): (StyledRun & { text: string })[] {
  return listBlocks(book).flatMap((block) =>
    ('runs' in block ? (block.runs ?? []) : []).map((run) => ({
      ...run,
      text: block.text.slice(run.start, run.end),
    })),
  );
}

export function listNoteTexts(book: BookContent): string[] {
  return listRuns(book).flatMap(({ link }) =>
    link?.type === 'note' ? getBookText(book).slice(link.offset, link.endOffset) : [],
  );
}

export function listTocTitles(book: BookContent): string[] {
  return book.toc.map(({ depth, title }) => `${'  '.repeat(depth)}${title}`);
}
