import { FONT_VARIANTS, getTextMeasurer, TYPEFACES } from '@glosa/page-layout';
import { createLayoutOptions } from '@glosa/page-layout/test';
import { expect, it } from 'vitest';
import { openFont } from './fontFiles';

const WORDS = [
  'The',
  'office,',
  'AVATAR',
  '“Yes,”',
  'Zażółć',
  'příliš',
  'ґанок',
  'п’ять',
  'Straße',
  '¿Dónde',
];
const FACES = TYPEFACES.flatMap((typeface) => FONT_VARIANTS.map((variant) => ({ typeface, variant })));

// The tables omit Inter's contextual alternates, which shift some punctuation by up to 0.09 em.
it.each(FACES)(
  'measures words within 0.1 em of the $typeface $variant font file',
  ({ typeface, variant }) => {
    const font = openFont(typeface, variant);
    const { measureWidth } = getTextMeasurer(createLayoutOptions().loadFontMetrics(`${typeface}_${variant}`));

    const errors = WORDS.map((word) =>
      Math.abs(measureWidth(word) - font.layout(word).advanceWidth / font.unitsPerEm),
    );

    expect(Math.max(...errors)).toBeLessThan(0.1);
  },
);

it.each(FACES)(
  'finds the hair space that justifies lines in the $typeface $variant font file',
  ({ typeface, variant }) => {
    expect(openFont(typeface, variant).hasGlyphForCodePoint(0x200a)).toBe(true);
  },
);
