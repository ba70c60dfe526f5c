import type { Attributes } from '../markup/parseMarkup';
import type { Stylesheet } from './stylesheet';

/** Resolves the references of one document, whose syntax differs between formats. */
export interface ReferenceResolver {
  getAnchorKey(id: string): string;
  /** Returns the anchor key that an `a` element refers to. */
  resolveLink(attributes: Attributes): string | undefined;
  /** Returns the image key that an `img` element refers to. */
  resolveImage(attributes: Attributes): string | undefined;
  resolveStylesheet?(href: string): Stylesheet | undefined;
}

/** Returns the URL of an HTML `img` or an SVG `image` element. */
export function getImageUrl(attributes: Attributes): string {
  return attributes.src ?? attributes['xlink:href'] ?? attributes.href ?? '';
}
