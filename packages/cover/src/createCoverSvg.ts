import { COVER_HEIGHT, COVER_WIDTH, layOutCoverText, type CoverTextLine } from './coverText';
import { ILLUSTRATIONS, type IllustrationName } from './illustrations';
import { MOTIF_NAMES, MOTIFS, type MotifName } from './motifs';
import { PALETTE_NAMES, PALETTES, type PaletteName } from './palettes';

const DRAWINGS = { ...MOTIFS, ...ILLUSTRATIONS };
const HASH_MULTIPLIERS = { palette: 31, motif: 131 };
const TITLE_COLOR = '#FFFAF0';
const FONT_FAMILIES = { title: 'Literata_600SemiBold', author: 'Inter_500Medium' };

/**
 * react-native-svg's XML parser does not decode entities, and it ends a CDATA section at its first `]]>`, so text is
 * written as CDATA with that sequence split across two sections.
 */
function createCdata(text: string): string {
  return `<![CDATA[${text.replaceAll(']]>', ']]]]><![CDATA[>')}]]>`;
}

export interface CoverOptions {
  title: string;
  author: string;
  /** This option and `motif` default to a choice derived from the title. */
  palette?: PaletteName;
  motif?: MotifName | IllustrationName;
  /** Must differ between covers that are drawn in one document. */
  gradientId?: string;
  /** Replaces the default `<text>` element, for a renderer that does not have the app's fonts. */
  drawText?: (line: CoverTextLine, color: string) => string;
}

function drawTextElement(
  { role, text, baseline, fontSize, letterSpacing }: CoverTextLine,
  color: string,
): string {
  return (
    `<text x="${COVER_WIDTH / 2}" y="${baseline}" text-anchor="middle" fill="${color}" ` +
    `font-family="${FONT_FAMILIES[role]}" font-size="${fontSize}" letter-spacing="${letterSpacing}">${createCdata(text)}</text>`
  );
}

/** Chooses by a polynomial hash of `text`. Different multipliers give independent choices. */
function chooseByHash<Item>(items: readonly [Item, ...Item[]], text: string, multiplier: number): Item {
  const hash = [...text].reduce(
    (sum, character) => (Math.imul(sum, multiplier) + character.charCodeAt(0)) >>> 0,
    0,
  );
  return items[hash % items.length] ?? items[0];
}

export function createCoverSvg({
  title,
  author,
  palette = chooseByHash(PALETTE_NAMES, title, HASH_MULTIPLIERS.palette),
  motif = chooseByHash(MOTIF_NAMES, title, HASH_MULTIPLIERS.motif),
  gradientId = 'background',
  drawText = drawTextElement,
}: CoverOptions): string {
  const { top, bottom, accent } = PALETTES[palette];
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${COVER_WIDTH} ${COVER_HEIGHT}">`,
    `<defs><linearGradient id="${gradientId}" x1="0" y1="0" x2="0.3" y2="1">`,
    `<stop offset="0" stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient></defs>`,
    `<rect width="${COVER_WIDTH}" height="${COVER_HEIGHT}" fill="url(#${gradientId})"/>`,
    DRAWINGS[motif](PALETTES[palette]),
    ...layOutCoverText(title, author).map((line) =>
      drawText(line, line.role === 'title' ? TITLE_COLOR : accent),
    ),
    '</svg>',
  ].join('');
}
