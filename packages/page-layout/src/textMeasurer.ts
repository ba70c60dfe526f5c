import type { FontMetrics } from './fontMetrics';

export interface TextMeasurer {
  /** Returns the width of `text` in em. */
  measureWidth: (text: string) => number;
  /** False if the tables lack the advance or the kerning of a character of `text`. */
  hasExactWidth: (text: string) => boolean;
}

const MAX_CACHED_WIDTH_COUNT = 20_000;

/** Upper estimates, in em per UTF-16 code unit, for characters that a system font draws. */
const FALLBACK_ADVANCES: [RegExp, number][] = [
  [/[\p{Mn}\p{Cf}]/u, 0],
  [/[\u0590-\u06FF]/, 0.56],
  [/[\u0530-\u1CFF]/, 0.8],
  [/[\uD800-\uDFFF]/, 0.7],
];
const DEFAULT_FALLBACK_ADVANCE = 1.05;

function estimateAdvance(character: string): number {
  return FALLBACK_ADVANCES.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_FALLBACK_ADVANCE;
}

export function createTextMeasurer(metrics: FontMetrics): TextMeasurer {
  const { unitsPerEm, glyphs, advances, kerningRows, kerningColumns, kerning } = metrics;
  const glyphIndexes = new Map<string, number>();
  /** By first character, longest first. */
  const ligatures = new Map<string, string[]>();
  glyphs.forEach((glyph, index) => {
    glyphIndexes.set(glyph, index);
    if (glyph.length === 1) return;
    const candidates = [glyph, ...(ligatures.get(glyph.charAt(0)) ?? [])];
    candidates.sort((first, second) => second.length - first.length);
    ligatures.set(glyph.charAt(0), candidates);
  });

  function calculateWidth(text: string): number {
    let width = 0;
    let kerningRow: number[] | undefined;
    for (let offset = 0; offset < text.length;) {
      const character = text.charAt(offset);
      const candidates = ligatures.get(character);
      const glyph = (candidates && findLigature(candidates, text, offset)) ?? character;
      const index = glyphIndexes.get(glyph) ?? glyphs.length;
      width += advances[index] ?? estimateAdvance(glyph) * unitsPerEm;
      const column = kerningColumns[index];
      if (kerningRow && column !== undefined) width += kerningRow[column] ?? 0;
      kerningRow = kerning[kerningRows[index] ?? kerning.length];
      offset += glyph.length;
    }
    return width / unitsPerEm;
  }

  const cachedWidths = new Map<string, number>();
  function measureWidth(text: string): number {
    let width = cachedWidths.get(text);
    if (width === undefined) {
      width = calculateWidth(text);
      if (cachedWidths.size >= MAX_CACHED_WIDTH_COUNT) cachedWidths.clear();
      cachedWidths.set(text, width);
    }
    return width;
  }

  function hasExactWidth(text: string): boolean {
    for (const character of text) {
      if ((glyphIndexes.get(character) ?? Infinity) >= kerningRows.length) return false;
    }
    return true;
  }

  return { measureWidth, hasExactWidth };
}

function findLigature(candidates: string[], text: string, offset: number): string | undefined {
  return candidates.find((ligature) => text.startsWith(ligature, offset));
}
