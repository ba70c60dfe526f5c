import {
  COVER_HEIGHT,
  COVER_WIDTH,
  createCoverSvg,
  type CoverOptions,
  type CoverTextLine,
} from '@glosa/cover';
import { openSync, type Font } from 'fontkit';
import { createRequire } from 'node:module';
import sharp from 'sharp';

/** Book Detail's cover at three pixels to a point. */
const IMAGE_SIZE = { width: COVER_WIDTH * 3, height: COVER_HEIGHT * 3 };
const JPEG_QUALITY = 86;

function loadFont(moduleName: string): Font {
  const font = openSync(createRequire(import.meta.url).resolve(moduleName));
  if ('fonts' in font)
    throw new TypeError(`moduleName must not be a font collection, received ${moduleName}`);
  return font;
}

const FONTS: Record<CoverTextLine['role'], Font> = {
  title: loadFont('@expo-google-fonts/literata/600SemiBold/Literata_600SemiBold.ttf'),
  author: loadFont('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
};

/** sharp draws `<text>` with the system's fonts, which differ between computers. */
function drawTextOutline(
  { role, text, baseline, fontSize, letterSpacing }: CoverTextLine,
  color: string,
): string {
  const font = FONTS[role];
  const scale = fontSize / font.unitsPerEm;
  const { glyphs, positions, advanceWidth } = font.layout(text);
  let x = (COVER_WIDTH - advanceWidth * scale - letterSpacing * (glyphs.length - 1)) / 2;
  const outlines = glyphs.map((glyph, index) => {
    const outline = glyph.path.scale(scale, -scale).translate(x, baseline).toSVG();
    x += (positions[index]?.xAdvance ?? 0) * scale + letterSpacing;
    return outline;
  });
  return `<path d="${outlines.join('')}" fill="${color}"/>`;
}

/** Converts an image to a JPEG that fits `IMAGE_SIZE`. */
export function convertCoverImage(image: Uint8Array): Promise<Buffer> {
  return sharp(image, { autoOrient: true, failOn: 'none' })
    .resize({ ...IMAGE_SIZE, fit: 'inside' })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY, chromaSubsampling: '4:4:4' })
    .toBuffer();
}

export function typesetCoverImage(options: CoverOptions): Promise<Buffer> {
  return convertCoverImage(Buffer.from(createCoverSvg({ ...options, drawText: drawTextOutline })));
}
