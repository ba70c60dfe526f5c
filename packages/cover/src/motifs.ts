/** Geometric drawings for the lower half of a 200 x 300 cover. Each returns SVG elements. */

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

function repeatElement(count: number, createElement: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => createElement(index)).join('');
}

function drawDisc(x: number, y: number, radius: number, color: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
}

function drawSilhouette(path: string, opacity: number): string {
  return `<path d="${path}" fill="#04101C" opacity="${opacity}"/>`;
}

function drawWaves(accent: string): string {
  const waves = repeatElement(4, (index) =>
    drawSilhouette(`M${-index * 22} ${200 + index * 24}q25 -16 50 0t50 0t50 0t50 0t50 0t50 0V300H0Z`, 0.24),
  );
  return drawDisc(136, 184, 26, accent) + waves;
}

function drawFlower(accent: string): string {
  const petals = repeatElement(
    12,
    (index) =>
      `<ellipse cx="100" cy="187" rx="12" ry="29" fill="${accent}" opacity="0.34" transform="rotate(${index * 30} 100 216)"/>`,
  );
  return petals + drawDisc(100, 216, 9, accent);
}

function drawRings(accent: string): string {
  const rings = repeatElement(
    4,
    (index) =>
      `<circle cx="100" cy="216" r="${18 + index * 14}" fill="none" stroke="${accent}" stroke-width="1.8" opacity="${(5 - index) / 5}"/>`,
  );
  return rings + drawDisc(100, 216, 8, accent);
}

function drawMountains(accent: string): string {
  return (
    drawDisc(60, 182, 18, accent) +
    drawSilhouette('M0 262L52 206L82 236L130 174L200 258V300H0Z', 0.32) +
    drawSilhouette('M0 290L70 240L112 272L152 238L200 280V300H0Z', 0.5)
  );
}

function drawArches(accent: string): string {
  return repeatElement(4, (index) => {
    const radius = 62 - index * 15;
    return `<path d="M${100 - radius} 300V224a${radius} ${radius} 0 0 1 ${radius * 2} 0V300Z" fill="${accent}" opacity="${(index + 1) / 6}"/>`;
  });
}

function drawSunburst(accent: string): string {
  const rays = repeatElement(
    15,
    (index) =>
      `<path d="M100 300V162" stroke="${accent}" stroke-width="1.2" opacity="0.8" transform="rotate(${index * 12 - 84} 100 300)"/>`,
  );
  return rays + drawDisc(100, 300, 38, accent);
}

function drawDiamonds(accent: string): string {
  return repeatElement(4, (index) => {
    const size = 62 - index * 16;
    return `<path d="M100 ${220 - size}l${size} ${size}l${-size} ${size}l${-size} ${-size}Z" fill="${accent}" opacity="${(index + 1) / 6}"/>`;
  });
}

function drawForest(accent: string): string {
  const farTrees = repeatElement(5, (index) =>
    drawSilhouette(`M${index * 50} ${196 + (index % 2) * 18}l34 110h-68Z`, 0.28),
  );
  const nearTrees = repeatElement(4, (index) =>
    drawSilhouette(`M${25 + index * 50} ${240 - (index % 2) * 14}l26 80h-52Z`, 0.5),
  );
  return drawDisc(144, 180, 17, accent) + farTrees + nearTrees;
}

function drawSkyline(accent: string): string {
  return (
    drawDisc(128, 198, 32, accent) +
    drawSilhouette('M0 240h22v-18h24v-26l10 -26l10 26v40h26v-22h28v14h30v-20h26v24h24V300H0Z', 0.45) +
    drawSilhouette('M0 272l20 -16l20 16v-8h30v10l22 -22l22 22v-14h34v12l26 -18l26 18V300H0Z', 0.55)
  );
}

export const MOTIFS: Record<MotifName, (accent: string) => string> = {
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
