import type { Block, BookContent, StyledRun } from '@glosa/book-parser';

export function listBlocks(book: BookContent): Block[] {
  return book.sections.flatMap((section) => section.blocks);
}

function formatCounts(names: string[]): string {
  const counts = new Map<string, number>();
  for (const name of names) counts.set(name, (counts.get(name) ?? 0) + 1);
  return [...counts].map(([name, count]) => `${count} ${name}`).join(', ');
}

function getRuns(block: Block): StyledRun[] {
  return 'runs' in block ? (block.runs ?? []) : [];
}

export function describeSummary(book: BookContent): string[] {
  const { metadata, cover } = book;
  const blocks = listBlocks(book);
  const fields = {
    format: book.format,
    title: metadata.title,
    author: metadata.author,
    language: metadata.language,
    cover: cover ? `${cover.name}, ${cover.bytes.length} bytes` : '',
    characters: book.charCount,
    sections: book.sections.length,
    contents: book.toc.length,
    blocks: formatCounts(blocks.map((block) => block.type)),
    links: formatCounts(blocks.flatMap(getRuns).flatMap((run) => run.link?.type ?? [])),
  };
  return Object.entries(fields).map(([name, value]) => `  ${name}: ${value === '' ? 'none' : value}`);
}

export function describeToc(book: BookContent): string[] {
  return book.toc.map(({ depth, title, offset }) => `${'  '.repeat(depth + 2)}${title} (${offset})`);
}

function describeRun(text: string, { start, end, isItalic, isBold, script, link }: StyledRun): string {
  const styles = [isItalic && 'italic', isBold && 'bold', script, link?.type].filter(Boolean);
  return `${text.slice(0, start)}{${styles.join(' ')}: ${text.slice(start, end)}}${text.slice(end)}`;
}

export function describeBlock(block: Block): string {
  if (block.type === 'separator') return '[separator]';
  if (block.type === 'image') return `[image] ${block.imageName}, ${block.width}x${block.height}`;
  return `[${block.type}] ${getRuns(block).reduceRight(describeRun, block.text).replaceAll('\n', '\n    ')}`;
}
