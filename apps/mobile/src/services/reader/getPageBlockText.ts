import { OBJECT_REPLACEMENT_CHARACTER } from '@glosa/book-parser';
import type { PageBlock } from '@glosa/page-layout';

export function getPageBlockText({ block, start, end }: PageBlock): string {
  if (block.type === 'image') return block.description ?? '';
  return block.text.slice(start - block.offset, end - block.offset).replace(OBJECT_REPLACEMENT_CHARACTER, '');
}
