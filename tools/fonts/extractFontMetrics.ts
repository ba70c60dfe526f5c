import type { FontMetrics } from '@glosa/page-layout';
import type { Font } from 'fontkit';

const PUNCTUATION_AND_DIGITS = `0123456789.,:;!?¡¿'"‘’‚“”„«»()[]-‐–—…/*&ʼ\u00A0`;
const LATIN_LETTERS = 'abcdefghijklmnopqrstuvwxyzàáâäæçèéêëìíîïñòóôöùúûüýÿąćčďęěłńňœřśšťůźżžß';
const CYRILLIC_LETTERS = 'абвгдеёжзийклмнопрстуфхцчшщъыьэюяєіїґ';
const LIGATURE_CANDIDATES = [
  'Th',
  ...['f', 'ff'].flatMap((prefix) => [...'bfhijklt'].map((letter) => prefix + letter)),
];
/** The Private Use Area starts here. Of the later characters, books use only the `ﬁ` and `ﬂ` ligatures. */
const PRIVATE_USE_START = 0xe000;
const ENCODED_LIGATURES = 'ﬁﬂ';

function measureText(font: Font, text: string): number {
  return font.layout(text).advanceWidth;
}

function createAlphabet(letters: string, ligatures: string[] = []): Set<string> {
  return new Set([...letters, ...letters.toUpperCase(), ...PUNCTUATION_AND_DIGITS, ...ligatures]);
}

/** Returns the distinct rows of `matrix`, and for each original row its index among them. */
function deduplicateRows(matrix: number[][]): { rows: number[][]; indexes: number[] } {
  const rowsByKey = new Map(matrix.map((row) => [row.join(), row]));
  const keys = [...rowsByKey.keys()];
  return { rows: [...rowsByKey.values()], indexes: matrix.map((row) => keys.indexOf(row.join())) };
}

function transposeMatrix(matrix: number[][]): number[][] {
  return (matrix[0] ?? []).map((_, columnIndex) => matrix.map((row) => row[columnIndex] ?? 0));
}

/** Kerning covers the pairs within each alphabet of the supported languages. Other glyphs get advances only. */
export function extractFontMetrics(font: Font): FontMetrics {
  const characters = font.characterSet
    .map((codePoint) => String.fromCodePoint(codePoint))
    .filter((character) => character.length === 1)
    .filter(
      (character) => character.charCodeAt(0) < PRIVATE_USE_START || ENCODED_LIGATURES.includes(character),
    );
  const ligatures = LIGATURE_CANDIDATES.filter((text) => font.layout(text).glyphs.length === 1);
  const alphabets = [createAlphabet(LATIN_LETTERS, ligatures), createAlphabet(CYRILLIC_LETTERS)];
  const kernedGlyphs = [...new Set(alphabets.flatMap((alphabet) => [...alphabet]))];
  const glyphs = [...new Set([...kernedGlyphs, ...characters])];
  const advances = glyphs.map((glyph) => measureText(font, glyph));

  const pairAdjustments = kernedGlyphs.map((first, firstIndex) =>
    kernedGlyphs.map((second, secondIndex) => {
      if (!alphabets.some((alphabet) => alphabet.has(first) && alphabet.has(second))) return 0;
      return measureText(font, first + second) - (advances[firstIndex] ?? 0) - (advances[secondIndex] ?? 0);
    }),
  );
  const distinctRows = deduplicateRows(pairAdjustments);
  const distinctColumns = deduplicateRows(transposeMatrix(distinctRows.rows));

  return {
    unitsPerEm: font.unitsPerEm,
    ascent: font.ascent,
    glyphs,
    advances,
    kerningRows: distinctRows.indexes,
    kerningColumns: distinctColumns.indexes,
    kerning: transposeMatrix(distinctColumns.rows),
  };
}
