/**
 * The model that every format parses into. It is plain JSON, apart from the image bytes.
 *
 * The book's text is the `text` of all blocks, each followed by one line feed. A "book offset" is a UTF-16
 * offset into that text.
 */

export type BookFormat = 'epub' | 'fb2' | 'mobi' | 'txt';

/** The `text` of an image or a separator, which gives the block a position of its own. */
export const OBJECT_REPLACEMENT_CHARACTER = '\uFFFC';

export type Link =
  | { type: 'internal'; offset: number }
  /** The note's content is the book's text from `offset` up to `endOffset`. */
  | { type: 'note'; offset: number; endOffset: number }
  | { type: 'external'; url: string };

/** A styled range of its block's text. Runs are sorted and disjoint, and plain text has none. */
export interface StyledRun {
  start: number;
  end: number;
  isItalic?: boolean;
  isBold?: boolean;
  script?: 'super' | 'sub';
  link?: Link;
}

interface BaseBlock {
  /** The book offset of the first character of `text`. */
  offset: number;
  /** Never empty. A line feed in it is a forced line break. */
  text: string;
}

export interface TextBlock extends BaseBlock {
  /** A `verse` block is one stanza. */
  type: 'heading' | 'paragraph' | 'verse' | 'quote' | 'listItem';
  runs?: StyledRun[];
  /** From 1: the rank of a heading, or the nesting depth of a list item. */
  level?: number;
  /** The bullet or number of a list item. It is not part of `text`. */
  marker?: string;
  align?: 'center' | 'right';
  isRightToLeft?: boolean;
}

/** In `text`, a tab separates cells and a line feed separates rows. */
export interface TableBlock extends BaseBlock {
  type: 'table';
  runs?: StyledRun[];
}

export interface ImageBlock extends BaseBlock {
  type: 'image';
  /** The `name` of a `BookImage`. */
  imageName: string;
  /** The intrinsic size in pixels. */
  width: number;
  height: number;
  description?: string;
}

export interface SeparatorBlock extends BaseBlock {
  type: 'separator';
}

export type Block = TextBlock | TableBlock | ImageBlock | SeparatorBlock;

/** The unit of storage and pagination. It starts on a new page and has at least one block. */
export interface Section {
  offset: number;
  blocks: Block[];
}

/** Entries are listed in reading order; `depth` starts at 0. */
export interface TocEntry {
  title: string;
  offset: number;
  depth: number;
}

export interface BookImage {
  /** A generated file name with the extension of the image's format, such as `3.jpg`. */
  name: string;
  bytes: Uint8Array;
}

export interface BookMetadata {
  title: string;
  /** Empty when unknown. */
  author: string;
  /** An ISO 639-1 code, or empty when unknown. */
  language: string;
  description: string;
  subjects: string[];
  /** The year in which the work, not the e-book, was published. */
  publicationYear?: number;
}

export interface BookContent {
  format: BookFormat;
  metadata: BookMetadata;
  cover: BookImage | null;
  toc: TocEntry[];
  sections: Section[];
  images: BookImage[];
  /** The length of the book's text. */
  charCount: number;
  /** The number of spine items, usually chapters, that an EPUB lacks. It is 1 for a truncated FB2. */
  missingPartCount: number;
}
