import type { FontFace, FontMetrics } from './fontMetrics';
import type { LayoutOptions } from './layoutOptions';
import { createTextMeasurer, type TextMeasurer } from './textMeasurer';

/** Android rounds a font size up to whole pixels (`TextAttributeProps.kt`), so stay just below one. */
const ROUNDING_GUARD_PIXELS = 0.01;

export interface FontStyle {
  size: number;
  isBold?: boolean;
  isItalic?: boolean;
}

/** A face at one size. Lengths are in points. */
export interface Font {
  face: FontFace;
  /** One em, which is a whole number of device pixels. */
  size: number;
  /** The `fontSize` style that draws at `size` on both platforms. */
  styleSize: number;
  ascent: number;
  measureText: (text: string) => number;
  hasExactWidth: TextMeasurer['hasExactWidth'];
}

/** A measurer's word widths do not depend on the size, so they outlive a layout. */
const measurers = new WeakMap<FontMetrics, TextMeasurer>();

export function getTextMeasurer(metrics: FontMetrics): TextMeasurer {
  const measurer = measurers.get(metrics) ?? createTextMeasurer(metrics);
  measurers.set(metrics, measurer);
  return measurer;
}

/** Returns the face of the same typeface that adds the given emphasis to that of `face`. */
export function applyEmphasis(face: FontFace, { isBold, isItalic }: Omit<FontStyle, 'size'>): FontFace {
  const typeface = face.startsWith('Inter') ? 'Inter' : 'Literata';
  const weight = isBold || face.includes('600SemiBold') ? '600SemiBold' : '400Regular';
  return `${typeface}_${weight}${isItalic || face.endsWith('_Italic') ? '_Italic' : ''}`;
}

export function createFont(style: FontStyle, options: LayoutOptions): Font {
  const face = applyEmphasis(`${options.typeface}_400Regular`, style);
  const metrics = options.loadFontMetrics(face);
  const { measureWidth, hasExactWidth } = getTextMeasurer(metrics);
  const pixelSize = Math.round(style.size * options.pixelDensity);
  const size = pixelSize / options.pixelDensity;
  return {
    face,
    size,
    styleSize: (pixelSize - ROUNDING_GUARD_PIXELS) / options.pixelDensity,
    ascent: (metrics.ascent / metrics.unitsPerEm) * size,
    measureText: (text) => measureWidth(text) * size,
    hasExactWidth,
  };
}
