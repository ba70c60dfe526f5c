import { createSvgDataUrl } from '../encoding/dataUrl';
import { escapeXml } from '../markup/escapeXml';
import { type Attributes, type MarkupHandler, removeNamespacePrefix } from '../markup/parseMarkup';

/** The HTML parser lowers the case of attribute names, but SVG is case-sensitive. Filters and animation are omitted. */
const ATTRIBUTE_NAMES = new Map(
  `clipPathUnits gradientTransform gradientUnits lengthAdjust markerHeight markerUnits markerWidth
  maskContentUnits maskUnits pathLength patternContentUnits patternTransform patternUnits preserveAspectRatio
  refX refY spreadMethod startOffset textLength viewBox`
    .split(/\s+/)
    .map((name) => [name.toLowerCase(), name]),
);
/** Leaves out namespace declarations, event handlers and the prefixes that `NAMESPACES` does not declare. */
const KEPT_ATTRIBUTE = /^(?!xmlns|on)(?:xlink:)?[a-z][\w-]*$/;
const NAMESPACES = ' xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink"';
/** The size that a browser gives a drawing that declares none. */
const DEFAULT_SIZE = { width: '300', height: '150' };
const SHAPE_NAMES = new Set(['circle', 'ellipse', 'line', 'path', 'polygon', 'polyline', 'rect', 'use']);
const DEFINITION_NAMES = new Set(['defs', 'symbol']);

function serializeAttributes(attributes: Attributes): string {
  return Object.entries(attributes)
    .filter(([name]) => KEPT_ATTRIBUTE.test(name))
    .map(([name, value = '']) => ` ${ATTRIBUTE_NAMES.get(name) ?? name}="${escapeXml(value)}"`)
    .join('');
}

/** Turns the events of one inline `<svg>` element into an SVG file. */
export class SvgSerializer implements MarkupHandler {
  private readonly openNames: string[] = [];
  private markup = '';
  private description = '';
  private hasShape = false;
  private hasRasterImage = false;

  openElement(qualifiedName: string, attributes: Attributes): void {
    const name = removeNamespacePrefix(qualifiedName);
    if (this.openNames.length === 0) {
      const sizedAttributes = attributes.viewbox ? attributes : { ...DEFAULT_SIZE, ...attributes };
      this.markup = `<${name}${NAMESPACES}${serializeAttributes(sizedAttributes)}>`;
      this.description = attributes['aria-label'] ?? '';
    } else {
      this.markup += `<${name}${serializeAttributes(attributes)}>`;
    }
    this.hasShape ||=
      SHAPE_NAMES.has(name) && !this.openNames.some((openName) => DEFINITION_NAMES.has(openName));
    this.hasRasterImage ||= name === 'image';
    this.openNames.push(name);
  }

  closeElement(): void {
    this.markup += `</${this.openNames.pop()}>`;
  }

  appendText(text: string): void {
    const name = this.openNames.at(-1);
    if (name === 'title' || name === 'desc') this.description ||= text;
    this.markup += escapeXml(text);
  }

  /** Returns the attributes of an equivalent `img`, unless the element draws no shape or wraps a raster image. */
  getImageAttributes(): Attributes | undefined {
    if (!this.hasShape || this.hasRasterImage) return undefined;
    return { src: createSvgDataUrl(this.markup), alt: this.description };
  }
}
