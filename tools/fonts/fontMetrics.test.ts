import { FONT_VARIANTS, TYPEFACES } from '@glosa/page-layout';
import { expect, it } from 'vitest';
import { createTextMeasurer } from '../../packages/page-layout/src/textMeasurer';
import { openFont } from './fontFiles';
import { createLayoutOptions } from './layoutOptions';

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
    const measureText = createTextMeasurer(createLayoutOptions().loadFontMetrics(`${typeface}_${variant}`));

    const errors = WORDS.map((word) =>
      Math.abs(measureText(word) - font.layout(word).advanceWidth / font.unitsPerEm),
    );

    expect(Math.max(...errors)).toBeLessThan(0.1);
  },
);
