export const TYPEFACES = ['Literata', 'Inter'] as const;
export type Typeface = (typeof TYPEFACES)[number];

export const FONT_VARIANTS = [
  '400Regular',
  '400Regular_Italic',
  '600SemiBold',
  '600SemiBold_Italic',
] as const;
export type FontVariant = (typeof FONT_VARIANTS)[number];

/** The `fontFamily` under which the app loads a face. */
export type FontFace = `${Typeface}_${FontVariant}`;

/** One face's table, as `npm run fonts:build` writes it. Lengths are in font units. */
export interface FontMetrics {
  unitsPerEm: number;
  ascent: number;
  /** The text of each glyph: one character, or several for a ligature. Glyphs with kerning come first. */
  glyphs: string[];
  advances: number[];
  /** For each glyph with kerning, its row in `kerning` when it is the first of a pair. */
  kerningRows: number[];
  /** For each glyph with kerning, its column in `kerning` when it is the second of a pair. */
  kerningColumns: number[];
  kerning: number[][];
}
