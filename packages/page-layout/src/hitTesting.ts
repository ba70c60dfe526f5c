import type { Link } from '@glosa/book-parser';
import type { TextRange } from '@glosa/text';
import type { Fragment, LineElement, Page, PageElement, Point, Rectangle } from './page';

/** Half of the widest justified gap, so that a point between two words resolves to the nearer one. */
const WORD_HIT_SLOP_EM = 0.5;
/** A note reference is a few points wide, so its touch target extends over the adjacent text. */
const MIN_LINK_TARGET_WIDTH = 28;
const HIGHLIGHT_ASCENT_EM = 0.95;
const HIGHLIGHT_DESCENT_EM = 0.33;

function getLines(page: Page): LineElement[] {
  return page.elements.filter((element) => element.type === 'line');
}

function getFragmentsAtHeight(page: Page, y: number): Fragment[] {
  return getLines(page)
    .filter(({ top, height }) => top <= y && y < top + height)
    .flatMap((line) => line.fragments)
    .filter(({ start, end }) => start < end);
}

function calculateDistance(start: number, length: number, coordinate: number): number {
  return Math.max(0, start - coordinate, coordinate - start - length);
}

function findNearest<Item>(items: Item[], getDistance: (item: Item) => number): Item | undefined {
  return items.reduce<Item | undefined>(
    (nearest, item) => (nearest && getDistance(nearest) <= getDistance(item) ? nearest : item),
    undefined,
  );
}

function findNearestFragment(page: Page, { x, y }: Point): Fragment | undefined {
  return findNearest(getFragmentsAtHeight(page, y), ({ left, width }) => calculateDistance(left, width, x));
}

/** Returns the x coordinate of the boundary before the character at `offset`. */
function getBoundaryX(fragment: Fragment, offset: number): number {
  if (offset >= fragment.end) return fragment.left + fragment.width;
  return (
    fragment.left + fragment.font.measureText(fragment.text.slice(0, Math.max(0, offset - fragment.start)))
  );
}

function findOffsetInFragment(fragment: Fragment, x: number): number {
  let offset = fragment.start;
  while (offset + 1 < fragment.end && getBoundaryX(fragment, offset + 1) <= x) offset += 1;
  return offset;
}

/** Returns the book offset of the character at `point`, or null for blank space. */
export function findOffsetAt(page: Page, point: Point): number | null {
  const fragment = findNearestFragment(page, point);
  if (!fragment) return null;
  const distance = calculateDistance(fragment.left, fragment.width, point.x);
  return distance <= WORD_HIT_SLOP_EM * fragment.font.size ? findOffsetInFragment(fragment, point.x) : null;
}

/** Returns the book offset of the character nearest to `point`, or null for a page without words. */
export function findNearestOffset(page: Page, point: Point): number | null {
  const lines = getLines(page).filter(({ fragments }) => fragments.length > 0);
  const line = findNearest(lines, ({ top, height }) => calculateDistance(top, height, point.y));
  const fragment = line && findNearestFragment(page, { x: point.x, y: line.top + line.height / 2 });
  return fragment ? findOffsetInFragment(fragment, point.x) : null;
}

export function findLinkAt(page: Page, { x, y }: Point): Link | null {
  const fragment = getFragmentsAtHeight(page, y).find(
    ({ link, left, width }) =>
      link && calculateDistance(left, width, x) <= Math.max(0, MIN_LINK_TARGET_WIDTH - width) / 2,
  );
  return fragment?.link ?? null;
}

export function findElementAt(page: Page, { x, y }: Point): PageElement | null {
  const element = page.elements.find(
    ({ left, top, width, height }) => left <= x && x < left + width && top <= y && y < top + height,
  );
  return element ?? null;
}

/** Returns one rectangle for each line of `page` that `range` overlaps. */
export function getRangeRectangles(page: Page, range: TextRange): Rectangle[] {
  return getLines(page).flatMap(({ fragments, baseline, fontSize }) => {
    const overlapping = fragments.filter(({ start, end }) => start < range.end && range.start < end);
    const firstFragment = overlapping[0];
    const lastFragment = overlapping.at(-1);
    if (!firstFragment || !lastFragment) return [];
    const left = getBoundaryX(firstFragment, range.start);
    return {
      left,
      top: baseline - HIGHLIGHT_ASCENT_EM * fontSize,
      width: getBoundaryX(lastFragment, range.end) - left,
      height: (HIGHLIGHT_ASCENT_EM + HIGHLIGHT_DESCENT_EM) * fontSize,
    };
  });
}
