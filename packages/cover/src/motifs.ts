/** Geometric drawings for the lower half of a 200 x 300 cover, which suit any book. Each returns SVG elements. */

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

export const MOTIF_NAMES = [
  'waves',
  'flower',
  'rings',
  'mountains',
  'arches',
  'sunburst',
  'diamonds',
  'forest',
  'skyline',
] as const;
export type MotifName = (typeof MOTIF_NAMES)[number];

function drawWaves(palette: Palette): string {
  return drawDisc(136, 184, 26, palette.accent) + drawSea(204, palette);
}

function drawFlower({ accent }: Palette): string {
  const petal = `<ellipse cx="100" cy="187" rx="12" ry="29" fill="${accent}" opacity="0.34"/>`;
  const petals = repeatElement(12, (index) => transformElements(`rotate(${index * 30} 100 216)`, petal));
  return petals + drawDisc(100, 216, 9, accent);
}

function drawRings({ accent }: Palette): string {
  const rings = repeatElement(4, (index) =>
    strokePath(createCirclePath(100, 216, 18 + index * 14), accent, 1.8, (5 - index) / 5),
  );
  return rings + drawDisc(100, 216, 8, accent);
}

function drawMountains(palette: Palette): string {
  return (
    drawDisc(60, 182, 18, palette.accent) +
    drawSilhouette('M0 262L52 206L82 236L130 174L200 258V300H0Z', palette, 0.32) +
    drawSilhouette('M0 290L70 240L112 272L152 238L200 280V300H0Z', palette, 0.66)
  );
}

function drawArches({ accent }: Palette): string {
  return repeatElement(4, (index) => {
    const radius = 62 - index * 15;
    return fillPath(
      `M${100 - radius} 300V224a${radius} ${radius} 0 0 1 ${radius * 2} 0V300Z`,
      accent,
      (index + 1) / 6,
    );
  });
}

function drawSunburst({ accent }: Palette): string {
  const ray = strokePath('M100 300V162', accent, 1.2, 0.8);
  const rays = repeatElement(15, (index) => transformElements(`rotate(${index * 12 - 84} 100 300)`, ray));
  return rays + drawDisc(100, 300, 38, accent);
}

function drawDiamonds({ accent }: Palette): string {
  return repeatElement(4, (index) => {
    const size = 62 - index * 16;
    return fillPath(
      `M100 ${220 - size}l${size} ${size}l${-size} ${size}l${-size} ${-size}Z`,
      accent,
      (index + 1) / 6,
    );
  });
}

function drawForest(palette: Palette): string {
  const farTrees = repeatElement(5, (index) =>
    drawSilhouette(`M${index * 50} ${196 + (index % 2) * 18}l34 110h-68Z`, palette, 0.3),
  );
  const nearTrees = repeatElement(4, (index) =>
    drawSilhouette(`M${25 + index * 50} ${240 - (index % 2) * 14}l26 80h-52Z`, palette, 0.64),
  );
  return drawDisc(128, 184, 17, palette.accent) + farTrees + nearTrees;
}

function drawSkyline(palette: Palette): string {
  return (
    drawDisc(128, 202, 32, palette.accent) +
    drawSilhouette(
      'M0 240h22v-18h24v-26l10 -26l10 26v40h26v-22h28v14h30v-20h26v24h24V300H0Z',
      palette,
      0.42,
    ) +
    drawSilhouette('M0 272l20 -16l20 16v-8h30v10l22 -22l22 22v-14h34v12l26 -18l26 18V300H0Z', palette, 0.74)
  );
}

export const MOTIFS: Record<MotifName, (palette: Palette) => string> = {
  waves: drawWaves,
  flower: drawFlower,
  rings: drawRings,
  mountains: drawMountains,
  arches: drawArches,
  sunburst: drawSunburst,
  diamonds: drawDiamonds,
  forest: drawForest,
  skyline: drawSkyline,
};
