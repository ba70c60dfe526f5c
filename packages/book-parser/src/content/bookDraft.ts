import type { BookMetadata } from '../bookContent';
import { BlockBuilder, type PendingLink } from './blockBuilder';

/** The position of an element that a link or a contents entry can refer to. */
export interface Anchor {
  offset: number;
  /** Set for a block-level element. */
  endOffset?: number;
  /** The markup declares the element to be a note. */
  isNote?: boolean;
}

interface PendingImage {
  /** The index of the separator that stands in for the image until it is read. */
  blockIndex: number;
  /** A `data:` URL, or an argument of `readImage`. */
  imageKey: string;
  description: string;
}

export interface PendingTocEntry {
  title: string;
  depth: number;
  /** Undefined for a group label, which takes the position of its first child. */
  offset: number | undefined;
}

/** What a format's parser collects, for `assembleBook` to turn into `BookContent`. */
export class BookDraft {
  readonly builder = new BlockBuilder();
  readonly anchors = new Map<string, Anchor>();
  readonly links: PendingLink[] = [];
  readonly images: PendingImage[] = [];
  readonly pageBreakOffsets: number[] = [];
  toc: PendingTocEntry[] = [];
  metadata: Partial<BookMetadata> = {};
  missingPartCount = 0;
  /** Candidates in order of preference: the first decodable image is the cover. */
  coverImageKeys: string[] = [];
  readImage?: (imageKey: string) => Promise<Uint8Array | undefined>;

  addPageBreak(): void {
    this.builder.endBlock();
    this.pageBreakOffsets.push(this.builder.offset);
  }

  addImage(imageKey: string, description: string): void {
    this.images.push({ blockIndex: this.builder.addPlaceholder(), imageKey, description });
  }

  /** The first element with a duplicated id keeps it, as in a browser. */
  addAnchor(key: string): Anchor {
    const anchor: Anchor = { offset: this.builder.offset };
    if (!this.anchors.has(key)) this.anchors.set(key, anchor);
    return anchor;
  }
}
