import fc from 'fast-check';
import { expect, it } from 'vitest';
import { blocksArbitrary, optionsArbitrary } from '../test/arbitraries';
import {
  createLayoutOptions,
  createSection,
  getFragments,
  getLines,
  layOutPages,
  SECTION_OFFSET,
  type BlockContent,
} from '../test/sections';
import { findOffsetAt, getRangeRectangles } from './hitTesting';
import type { LayoutOptions } from './layoutOptions';
import type { Page } from './page';
import { paginateSection } from './paginateSection';
import { createTextBoxes, type TextBox } from './textBoxes';

const RUN_PARAMETERS = { seed: 20270108, numRuns: 150 };
const TOLERANCE = 1e-6;

function assertForAnyLayout(
  assertPages: (pages: Page[], options: LayoutOptions, text: string) => void,
): void {
  const property = fc.property(blocksArbitrary, optionsArbitrary, (blocks, options) => {
    assertPages(layOutPages(blocks, options), createLayoutOptions(options), joinText(blocks));
  });
  fc.assert(property, RUN_PARAMETERS);
}

function joinText(blocks: BlockContent[]): string {
  return blocks.map((block) => `${block.text}\n`).join('');
}

function removeInvisibleCharacters(text: string): string {
  return text.replace(/[ \t\n\uFFFC]/g, '');
}

function getDrawnText(page: Page): string {
  const texts = page.elements.flatMap((element) => {
    if (element.type === 'collapsedTable') return element.block.text;
    if (element.type !== 'line') return [];
    return element.fragments.map(({ text, start, end }) => text.slice(0, end - start));
  });
  return removeInvisibleCharacters(texts.join(''));
}

/** The app centers a box's text in the box. */
function listDrawnWordLefts({ text, left, width, font }: TextBox): number[] {
  const textLeft = left + (width - font.measureText(text)) / 2;
  return Array.from(
    text.matchAll(/[^ \u200A]+/g),
    ({ index }) => textLeft + font.measureText(text.slice(0, index)),
  );
}

it('draws each character on exactly one page, in order', () => {
  assertForAnyLayout((pages, _options, text) => {
    expect(pages.map(getDrawnText).join('')).toBe(removeInvisibleCharacters(text));
  });
});

it('draws exactly the characters of its range on each page', () => {
  assertForAnyLayout((pages, _options, text) => {
    const rangeTexts = pages.map(({ start, end }) =>
      text.slice(start - SECTION_OFFSET, end - SECTION_OFFSET),
    );
    expect(pages.map(getDrawnText)).toEqual(rangeTexts.map(removeInvisibleCharacters));
  });
});

it('keeps every word and element between the side margins', () => {
  assertForAnyLayout((pages, options) => {
    const boxes = pages.flatMap((page) => [...page.elements, ...getFragments(page)]);
    expect(
      boxes.filter(({ left, width }) => left < -TOLERANCE || left + width > options.width + TOLERANCE),
    ).toEqual([]);
  });
});

it('keeps every element between the top and bottom margins', () => {
  assertForAnyLayout((pages, options) => {
    const elements = pages.flatMap((page) => page.elements);
    expect(
      elements.filter(({ top, height }) => top < 0 || top + height > options.height + TOLERANCE),
    ).toEqual([]);
  });
});

it('overlaps no two words of a line', () => {
  assertForAnyLayout((pages) => {
    const overlappingLines = pages
      .flatMap(getLines)
      .filter(({ fragments }) =>
        fragments
          .slice(1)
          .some(({ left }, index) => left < fragments[index].left + fragments[index].width - TOLERANCE),
      );
    expect(overlappingLines).toEqual([]);
  });
});

it('draws every word within 0.1 em of its position in the layout', () => {
  assertForAnyLayout((pages) => {
    const drawnLefts = pages.flatMap(createTextBoxes).flatMap(listDrawnWordLefts);
    const movedFragments = pages
      .flatMap(getFragments)
      .filter(({ left, font }, index) => !(Math.abs(drawnLefts[index] - left) < 0.1 * font.size));
    expect(movedFragments).toEqual([]);
  });
});

it('resolves a point inside the box of a word to that word', () => {
  assertForAnyLayout(([page]) => {
    const missedFragments = getLines(page).flatMap(({ fragments, top, height }) =>
      fragments.filter(({ start, end, left, width }) =>
        [0.02, 0.5, 0.98].some((ratio) => {
          const offset = findOffsetAt(page, { x: left + ratio * width, y: top + ratio * height });
          return start < end && width > 0 && (offset === null || offset < start || offset >= end);
        }),
      ),
    );
    expect(missedFragments).toEqual([]);
  });
});

it('keeps the position visible after a layout with other options', () => {
  const property = fc.property(
    blocksArbitrary,
    optionsArbitrary,
    optionsArbitrary,
    (blocks, before, after) => {
      const layout = paginateSection(createSection(blocks), createLayoutOptions(after));
      const positions = layOutPages(blocks, before).flatMap((page) => getFragments(page)[0]?.start ?? []);

      const hiddenPositions = positions.filter((start) => {
        const page = layout.getPageAt(start);
        const hasCollapsedTable = page.elements.some(({ type }) => type === 'collapsedTable');
        return !hasCollapsedTable && getRangeRectangles(page, { start, end: start + 1 }).length === 0;
      });

      expect(hiddenPositions).toEqual([]);
    },
  );
  fc.assert(property, RUN_PARAMETERS);
});
