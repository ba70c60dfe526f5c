import type { Palette } from './palettes';

const SHADOW_COLOR = '#04101C';
/** The background gradient's position at the horizon, from 0 at its top to 1 at its bottom. */
const HORIZON_FRACTION = 0.75;
const CHANNEL_OFFSETS = [1, 3, 5];

/** The colors are `#RRGGBB`. */
function mixColors(startColor: string, endColor: string, fraction: number): string {
  const channels = CHANNEL_OFFSETS.map((offset) => {
    const readChannel = (color: string): number => Number.parseInt(color.slice(offset, offset + 2), 16);
    const value = readChannel(startColor) * (1 - fraction) + readChannel(endColor) * fraction;
    return Math.round(value).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

export function repeatElement(count: number, createElement: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => createElement(index)).join('');
}

export function transformElements(transform: string, elements: string): string {
  return `<g transform="${transform}">${elements}</g>`;
}

export function drawDisc(x: number, y: number, radius: number, color: string, opacity = 1): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}" opacity="${opacity}"/>`;
}

export function fillPath(path: string, color: string, opacity = 1): string {
  return `<path d="${path}" fill="${color}" opacity="${opacity}"/>`;
}

export function strokePath(path: string, color: string, width: number, opacity = 1): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" opacity="${opacity}"/>`;
}

export function createCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${radius * 2} 0${arc} ${-radius * 2} 0Z`;
}

/** `darkness` ranges from 0 to 1. The shape is opaque, so that it hides a sun behind it. */
export function drawSilhouette(path: string, { top, bottom }: Palette, darkness: number): string {
  return fillPath(path, mixColors(mixColors(top, bottom, HORIZON_FRACTION), SHADOW_COLOR, darkness));
}

export function drawSea(surfaceY: number, palette: Palette): string {
  return repeatElement(4, (index) =>
    drawSilhouette(
      `M${-index * 22} ${surfaceY + index * 22}q25 -16 50 0t50 0t50 0t50 0t50 0t50 0V400H0Z`,
      palette,
      (index + 1) * 0.18,
    ),
  );
}
