import type { Section } from '@glosa/book-parser';
import { findFloorIndex, type TextRange } from '@glosa/text';
import type { LayoutOptions } from './layoutOptions';
import type { Page } from './page';
import { breakPages } from './pageBreaker';
import { createPage } from './pageGeometry';
import type { PositionedRow } from './row';

/** A section's pages. Their ranges partition the section's range. */
export interface SectionLayout extends TextRange {
  /** Returns the page that holds the book offset, or the nearest page. A page keeps its identity. */
  getPageAt: (offset: number) => Page;
  /** Breaks the remainder of the section into pages. */
  countPages: () => number;
}

interface PageEntry extends TextRange {
  rows: PositionedRow[];
  page?: Page;
}

/** Lines are broken only up to the requested page, and words are positioned only on that page. */
export function paginateSection(section: Section, options: LayoutOptions): SectionLayout {
  const lastBlock = section.blocks.at(-1);
  const end = lastBlock ? lastBlock.offset + lastBlock.text.length + 1 : section.offset;
  const remainingPages = breakPages(section.blocks, options);
  const entries: PageEntry[] = [];
  let paginatedEnd = section.offset;

  function paginateThrough(offset: number): void {
    while (paginatedEnd <= offset) {
      const { done, value } = remainingPages.next();
      if (done) return;
      const start = paginatedEnd;
      paginatedEnd = value.nextStart ?? end;
      entries.push({ start, end: paginatedEnd, rows: value.rows });
    }
  }

  return {
    start: section.offset,
    end,
    getPageAt(offset) {
      const clampedOffset = Math.max(offset, section.offset);
      paginateThrough(clampedOffset);
      const index = findFloorIndex(entries, clampedOffset, ({ start }) => start);
      const entry = entries[index];
      if (!entry) throw new RangeError(`offset must be a number, received ${offset}`);
      return (entry.page ??= createPage(index, entry, entry.rows, options.height));
    },
    countPages() {
      paginateThrough(end);
      return entries.length;
    },
  };
}
