import type { Block } from '@glosa/book-parser';
import type { PageElement } from './page';

/** The unit of pagination, which no page break splits: a line of text, a table row or an image. */
export interface Row {
  block: Block;
  /** The book offset of the row's first character. */
  start: number;
  height: number;
  /** The height that the row may shrink to, to fit the remainder of a page. */
  minHeight: number;
  keepsWithNext: boolean;
  /** Computes the geometry. It runs only for the pages that are requested. */
  createElements: (top: number, height: number) => PageElement[];
}

export interface PositionedRow {
  row: Row;
  top: number;
  height: number;
}
