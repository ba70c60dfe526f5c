import type { ImageBlock, Link, TableBlock } from '@glosa/book-parser';
import type { SheetController } from '../../../hooks/useSheet';

export type SheetRequest =
  | { type: 'contents' | 'appearance' | 'menu' | 'position' | 'search' }
  | { type: 'image'; block: ImageBlock }
  | { type: 'table'; block: TableBlock }
  | Exclude<Link, { type: 'internal' }>;

export type ShowSheet = (request: SheetRequest) => void;

export interface ReaderSheetProps {
  controller: SheetController;
}
