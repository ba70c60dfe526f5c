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
  descent: number;
  measureText: (text: string) => number;
}

/** A measurer's word widths do not depend on the size, so they outlive a layout. */
const measurers = new WeakMap<FontMetrics, TextMeasurer>();

function getTextMeasurer(metrics: FontMetrics): TextMeasurer {
  const measurer = measurers.get(metrics) ?? createTextMeasurer(metrics);
  measurers.set(metrics, measurer);
  return measurer;
}

export function createFont(style: FontStyle, options: LayoutOptions): Font {
  const weight = style.isBold ? '600SemiBold' : '400Regular';
  const face: FontFace = `${options.typeface}_${weight}${style.isItalic ? '_Italic' : ''}`;
  const metrics = options.loadFontMetrics(face);
  const measureEm = getTextMeasurer(metrics);
  const pixelSize = Math.round(style.size * options.pixelDensity);
  const size = pixelSize / options.pixelDensity;
  return {
    face,
    size,
    styleSize: (pixelSize - ROUNDING_GUARD_PIXELS) / options.pixelDensity,
    ascent: (metrics.ascent / metrics.unitsPerEm) * size,
    descent: (metrics.descent / metrics.unitsPerEm) * size,
    measureText: (text) => measureEm(text) * size,
  };
}
