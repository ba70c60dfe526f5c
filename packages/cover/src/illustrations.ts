/** Motifs that show a subject, and so are drawn only on request. Each returns SVG elements. */

import type { Palette } from './palettes';
import {
  createCirclePath,
  drawDisc,
  drawSea,
  drawSilhouette,
  fillPath,
  repeatElement,
  strokePath,
  transformElements,
} from './shapes';

export const ILLUSTRATION_NAMES = [
  'cathedral',
  'cottage',
  'crescent',
  'grass',
  'magnifier',
  'onionDomes',
  'quill',
  'ship',
  'sunflower',
  'teacup',
  'umbrella',
  'whale',
  'wreath',
] as const;
export type IllustrationName = (typeof ILLUSTRATION_NAMES)[number];

/** Adds the mirror image of `elements` about the cover's vertical axis. */
function addReflection(elements: string): string {
  return elements + transformElements('translate(200 0) scale(-1 1)', elements);
}

function drawHalo({ accent }: Palette): string {
  return drawDisc(100, 222, 64, accent, 0.08) + drawDisc(100, 222, 52, accent, 0.08);
}

function drawCathedral(palette: Palette): string {
  const dome =
    'M0 290h44v-14h10v-22h4c0 -24 16 -38 35 -42v-14h5.5v-28h-7v-3h7v-8h3v8h7v3h-7v28h5.5v14c19 4 35 18 35 42h4v22h10v14h44V300H0Z';
  return (
    drawDisc(100, 190, 40, palette.accent) +
    drawSilhouette(dome, palette, 0.66) +
    drawSilhouette(createCirclePath(100, 189, 7), palette, 0.66) +
    repeatElement(7, (index) => strokePath(`M${64 + index * 12} 262v10`, palette.accent, 3, 0.7))
  );
}

function drawCottage(palette: Palette): string {
  return (
    drawDisc(62, 214, 32, palette.accent) +
    drawSilhouette('M0 232q50 -16 100 4t100 -10V300H0Z', palette, 0.25) +
    drawSilhouette(
      'M0 280q40 -14 88 -14v-34h-8l22 -28h38v-14h9v14h5l22 28h-8v38l32 6V300H0Z',
      palette,
      0.62,
    ) +
    fillPath('M98 240h12v12h-12ZM146 240h12v12h-12ZM121 266v-19a7 7 0 0 1 14 0v19Z', palette.accent) +
    strokePath('M145 183c-9 -8 9 -12 2 -22', palette.accent, 2, 0.5)
  );
}

function drawCrescent(palette: Palette): string {
  const star = fillPath(
    'M0 -10q1.5 8.5 10 10q-8.5 1.5 -10 10q-1.5 -8.5 -10 -10q8.5 -1.5 10 -10Z',
    palette.accent,
  );
  const stars = [
    [122, 208, 1.1],
    [166, 176, 0.6],
    [28, 190, 0.5],
    [176, 262, 0.45],
    [34, 272, 0.7],
  ].map(([x, y, scale]) => transformElements(`translate(${x} ${y}) scale(${scale})`, star));
  return (
    drawHalo(palette) +
    fillPath('M96 182a40 40 0 1 0 42 53a34 34 0 0 1 -42 -53Z', palette.accent) +
    stars.join('')
  );
}

function drawGrass(palette: Palette): string {
  const createBladePath = (x: number, height: number, lean: number): string =>
    `M${x - 4} 300q0 ${-height * 0.6} ${lean + 4} ${-height}q${-lean + 2} ${height * 0.45} ${4 - lean} ${height}Z`;
  const farBlades = repeatElement(15, (index) =>
    drawSilhouette(
      createBladePath(index * 14, 96 + ((index * 23) % 48), ((index * 17) % 44) - 16),
      palette,
      0.3,
    ),
  );
  const nearBlades = repeatElement(18, (index) =>
    drawSilhouette(
      createBladePath(index * 12, 48 + ((index * 29) % 40), ((index * 13) % 40) - 20),
      palette,
      0.66,
    ),
  );
  return drawDisc(100, 200, 42, palette.accent) + farBlades + nearBlades;
}

function drawMagnifier({ accent }: Palette): string {
  const fingerprint = repeatElement(4, (index) => {
    const radius = 4 + index * 6;
    return strokePath(
      `M${88 - radius} ${224 - index * 4}V205a${radius} ${radius} 0 0 1 ${radius * 2} 0v${22 - index * 5}`,
      accent,
      1.8,
      0.7,
    );
  });
  return (
    drawDisc(88, 206, 38, accent, 0.12) +
    strokePath(`${createCirclePath(88, 206, 38)}M116 234l12 12`, accent, 5) +
    strokePath('M128 246l26 26', accent, 11) +
    fingerprint
  );
}

function drawOnionDomes(palette: Palette): string {
  const tower = 'M-12 120V52c-18 -16 4 -26 11 -40V6h-4V4h4V0h2v4h4v2h-4v6c7 14 29 24 11 40v68Z';
  const drawTower = (x: number, y: number, scale: number, darkness: number): string =>
    transformElements(`translate(${x} ${y}) scale(${scale})`, drawSilhouette(tower, palette, darkness));
  return (
    drawDisc(100, 208, 54, palette.accent) +
    addReflection(drawTower(24, 218, 0.75, 0.36) + drawTower(60, 192, 0.95, 0.66)) +
    drawTower(100, 164, 1.3, 0.66) +
    drawSilhouette('M0 284h40v-26h120v26h40V300H0Z', palette, 0.66) +
    repeatElement(5, (index) => strokePath(`M${60 + index * 20} 272v8`, palette.accent, 4, 0.7))
  );
}

function drawQuill(palette: Palette): string {
  const vane =
    'M78 250c-2 -40 30 -78 76 -88c-2 14 -6 26 -12 36l-16 4l11 5c-5 8 -11 15 -17 20l-17 1l10 6c-11 8 -23 14 -35 16Z';
  return (
    drawHalo(palette) +
    fillPath(vane, palette.accent) +
    strokePath('M80 247q22 -42 56 -70', palette.bottom, 1.2) +
    strokePath('M80 247l-14 28c14 8 22 -10 36 -4s22 4 34 -2', palette.accent, 2)
  );
}

function drawShip(palette: Palette): string {
  const { accent } = palette;
  return (
    drawDisc(100, 206, 62, accent, 0.1) +
    fillPath('M104 160q36 26 38 66h-38q10 -32 0 -66Z', accent) +
    fillPath('M96 170q-10 34 -38 56h38Z', accent, 0.7) +
    fillPath('M99 234v-90l18 5l-16 5v80Z', accent) +
    drawSilhouette('M48 232h104l-18 28h-68Z', palette, 0.8) +
    drawSea(252, palette)
  );
}

function drawSunflower(palette: Palette): string {
  const { accent } = palette;
  const petals = repeatElement(20, (index) =>
    transformElements(
      `rotate(${index * 18} 100 208)`,
      fillPath('M100 192q-11 -14 0 -32q11 18 0 32Z', accent, index % 2 === 0 ? 1 : 0.55),
    ),
  );
  return (
    drawSilhouette('M98 220h4v80h-4Z', palette, 0.6) +
    addReflection(drawSilhouette('M100 294q-8 -32 -48 -28q12 32 48 28Z', palette, 0.6)) +
    petals +
    drawSilhouette(createCirclePath(100, 208, 20), palette, 0.6)
  );
}

function drawTeacup(palette: Palette): string {
  const { accent, top } = palette;
  const cup =
    fillPath(
      'M60 214h76c0 28 -12 40 -26 45h-24c-14 -5 -26 -17 -26 -45ZM50 263h96q-10 9 -30 9h-36q-20 0 -30 -9Z',
      accent,
    ) +
    strokePath('M134 222c22 -4 20 24 -10 24', accent, 4.5) +
    fillPath('M98 246c-20 -12 -8 -26 0 -16c8 -10 20 4 0 16Z', top);
  const steam = repeatElement(3, (index) =>
    strokePath(`M${80 + index * 16} ${205 - index * 2}c-9 -10 9 -16 0 -28`, accent, 2.2, 0.6),
  );
  return drawHalo(palette) + transformElements('rotate(-8 100 240)', cup) + steam;
}

function drawUmbrella({ accent, bottom }: Palette): string {
  const rain = repeatElement(12, (index) => {
    const x = 14 + (index % 3) * 13 + (index < 6 ? 0 : 150);
    return strokePath(`M${x} ${164 + ((index * 43) % 112)}l-3 12`, accent, 1.4, 0.4);
  });
  return (
    rain +
    strokePath('M100 163v103a10 10 0 0 1 -20 0', accent, 3.5) +
    fillPath('M44 222a56 52 0 0 1 112 0q-14 -12 -28 0q-14 -12 -28 0q-14 -12 -28 0q-14 -12 -28 0Z', accent) +
    strokePath('M72 222q2 -38 28 -51q26 13 28 51M100 171v50', bottom, 1.2, 0.6)
  );
}

function drawWhale(palette: Palette): string {
  const tail =
    'M78 262c10 -18 14 -34 12 -50c-24 0 -44 -14 -48 -40c18 12 44 2 58 22c14 -20 40 -10 58 -22c-4 26 -24 40 -48 40c0 16 6 32 18 50Z';
  return drawDisc(100, 200, 52, palette.accent) + drawSilhouette(tail, palette, 0.6) + drawSea(242, palette);
}

function drawWreath({ accent }: Palette): string {
  const leafPair =
    fillPath('M100 274q-6 14 -22 10q8 -13 22 -10Z', accent, 0.9) +
    fillPath('M100 274q-2 -16 -17 -17q2 15 17 17Z', accent, 0.55);
  const leaves = repeatElement(7, (index) =>
    transformElements(`rotate(${10 + index * 22} 100 222)`, leafPair),
  );
  return (
    addReflection(strokePath('M100 274a52 52 0 0 1 -30 -94.5', accent, 1.4) + leaves) +
    fillPath('M100 240c-34 -20 -14 -44 0 -27c14 -17 34 7 0 27Z', accent)
  );
}

export const ILLUSTRATIONS: Record<IllustrationName, (palette: Palette) => string> = {
  cathedral: drawCathedral,
  cottage: drawCottage,
  crescent: drawCrescent,
  grass: drawGrass,
  magnifier: drawMagnifier,
  onionDomes: drawOnionDomes,
  quill: drawQuill,
  ship: drawShip,
  sunflower: drawSunflower,
  teacup: drawTeacup,
  umbrella: drawUmbrella,
  whale: drawWhale,
  wreath: drawWreath,
};
