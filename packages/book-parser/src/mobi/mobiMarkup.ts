import type { ReferenceResolver } from '../html/references';
import type { Attributes } from '../markup/parseMarkup';
import type { IndexEntry } from './mobiIndex';

export interface MobiDocument {
  /** The byte position of the document in the book's markup. */
  position: number;
  bytes: Uint8Array;
}

/** What differs between MOBI 6 and KF8: the documents, and the syntax of their references. */
export interface MobiMarkup extends Pick<ReferenceResolver, 'resolveImage' | 'resolveStylesheet'> {
  documents: MobiDocument[];
  /** Finds the byte positions that the links in a piece of markup refer to. */
  findLinkPositions(html: string): number[];
  getLinkPosition(attributes: Attributes): number | undefined;
  getTocPosition(entry: IndexEntry): number | undefined;
  repairHtml?(html: string): string;
}

export function getPositionKey(position: number): string {
  return `position:${position}`;
}
