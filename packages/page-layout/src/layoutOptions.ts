import type { FontFace, FontMetrics, Typeface } from './fontMetrics';

/** Returns `word` with a soft hyphen (U+00AD) at each hyphenation point. */
export type Hyphenator = (word: string) => string;

/** Lengths are in points. */
export interface LayoutOptions {
  /** The size of the text area, without the page's margins. */
  width: number;
  height: number;
  typeface: Typeface;
  fontSize: number;
  /** The line height as a multiple of `fontSize`. */
  lineSpacing: number;
  /** Applies only with a `hyphenateWord`, and to a `fontSize` below 24. */
  isJustified: boolean;
  /** Device pixels per point. */
  pixelDensity: number;
  /** Called only for the faces that the text uses. It must return the same object for the same face. */
  loadFontMetrics: (face: FontFace) => FontMetrics;
  /** Null for a language without hyphenation patterns. */
  hyphenateWord: Hyphenator | null;
}
