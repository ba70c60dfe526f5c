/** Draws the launcher, splash and notification images into apps/mobile/assets. */
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { openFont } from '../fonts/fontFiles';

const ICON_PIXEL_SIZE = 1024;
const NOTIFICATION_PIXEL_SIZE = 96;
/** A launcher shows only the central 72 of an adaptive icon's 108 dp. */
const ADAPTIVE_ICON_SCALE = 72 / 108;
const NOTIFICATION_ICON_SCALE = 1.5;

/** The drawing has the geometry of the app's `AppLogo`, on a canvas of 72 units. */
const CANVAS_SIZE = 72;
const LETTER_FONT_SIZE = 44;
const LETTER_BASELINE = 48;
const WHITE = '#FFFFFF';
const AMBER = '#FBBF24';

function drawBackground(cornerRadius = 0): string {
  return (
    '<linearGradient id="blue" x2="1" y2="1"><stop stop-color="#4A90D9"/><stop offset="1" stop-color="#1F5AA6"/></linearGradient>' +
    `<rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" rx="${cornerRadius}" fill="url(#blue)"/>`
  );
}

function drawMark(underlineColor: string, scale = 1): string {
  const font = openFont('Literata', '600SemiBold');
  const glyph = font.glyphForCodePoint('G'.charCodeAt(0));
  const glyphScale = LETTER_FONT_SIZE / font.unitsPerEm;
  const letterLeft = (CANVAS_SIZE - glyph.advanceWidth * glyphScale) / 2;
  const inset = (CANVAS_SIZE * (1 - scale)) / 2;
  return (
    `<g transform="translate(${inset} ${inset}) scale(${scale})">` +
    `<path d="${glyph.path.toSVG()}" fill="${WHITE}" transform="translate(${letterLeft} ${LETTER_BASELINE}) scale(${glyphScale} ${-glyphScale})"/>` +
    `<rect x="21" y="53" width="30" height="4" rx="2" fill="${underlineColor}"/></g>`
  );
}

async function writeImage(fileName: string, elements: string, pixelSize = ICON_PIXEL_SIZE): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${elements}</svg>`;
  const outputPath = fileURLToPath(new URL(`../../apps/mobile/assets/${fileName}`, import.meta.url));
  const image = sharp(Buffer.from(svg));
  // The App Store rejects an icon that has an alpha channel, even a fully opaque one.
  if ((await image.stats()).isOpaque) image.removeAlpha();
  await image.png().toFile(outputPath);
}

await writeImage('icon.png', drawBackground() + drawMark(AMBER));
await writeImage('splash-icon.png', drawBackground(CANVAS_SIZE / 4) + drawMark(AMBER));
await writeImage('adaptive-background.png', drawBackground());
await writeImage('adaptive-foreground.png', drawMark(AMBER, ADAPTIVE_ICON_SCALE));
await writeImage('adaptive-monochrome.png', drawMark(WHITE, ADAPTIVE_ICON_SCALE));
await writeImage('notification-icon.png', drawMark(WHITE, NOTIFICATION_ICON_SCALE), NOTIFICATION_PIXEL_SIZE);
