import type { Block, ImageBlock, Link, TableBlock } from '@glosa/book-parser';
import type { TextRange } from '@glosa/text';
import type { Font } from './font';

// Coordinates are points from the top left corner of the text area. Ranges are book offsets.

export interface Point {
  x: number;
  y: number;
}

export interface Rectangle {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** A word with its punctuation, or the part of one that has one style and lies on one line. */
export interface Fragment extends TextRange {
  /** Longer than the range for a list marker, and where a hyphen was added. */
  text: string;
  left: number;
  width: number;
  baseline: number;
  font: Font;
  link: Link | undefined;
}

export interface LineElement extends Rectangle {
  type: 'line';
  baseline: number;
  fontSize: number;
  fragments: Fragment[];
}

export interface NativeParagraph extends TextRange {
  block: Block;
  font: Font;
  lineHeight: number;
  spaceBefore: number;
  align: 'left' | 'center' | 'right';
  isRightToLeft: boolean;
}

/** Consecutive paragraphs that the platform wraps. The rectangle is an upper estimate of their size. */
export interface NativeTextElement extends Rectangle {
  type: 'nativeText';
  paragraphs: NativeParagraph[];
}

export interface ImageElement extends Rectangle {
  type: 'image';
  block: ImageBlock;
}

/** Stands for a table that does not fit the page. */
export interface CollapsedTableElement extends Rectangle {
  type: 'collapsedTable';
  block: TableBlock;
}

/** A horizontal line: a separator, or the border of a table row. */
export interface RuleElement extends Rectangle {
  type: 'rule';
}

export type PageElement =
  LineElement | NativeTextElement | ImageElement | CollapsedTableElement | RuleElement;

/** The part of a block that lies on one page. */
export interface PageBlock extends TextRange {
  block: Block;
  top: number;
  height: number;
}

export interface Page extends TextRange {
  /** From 0, within the section. */
  index: number;
  elements: PageElement[];
  blocks: PageBlock[];
}
