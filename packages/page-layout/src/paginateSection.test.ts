import { describe, expect, it } from 'vitest';
import {
  createImage,
  createLayoutOptions,
  createParagraph,
  getFragments,
  getLines,
  getLineTexts,
  layOutPages,
} from '../test/sections';
import type { FontFace } from './fontMetrics';

const PROSE =
  'The ferry left us at the end of the pier a little after six, and by then the rain had thinned.';
const LINE_HEIGHT = 18 * 1.55;

describe('paragraphs', () => {
  it('indents a paragraph only after another paragraph', () => {
    const [page] = layOutPages([
      { type: 'heading', text: 'I' },
      createParagraph('One'),
      createParagraph('Two'),
    ]);
    expect(
      getLines(page)
        .slice(1)
        .map((line) => line.left),
    ).toEqual([0, 22.5]);
  });

  it('justifies every line but the last', () => {
    const [page] = layOutPages([createParagraph(PROSE)]);
    expect(getLines(page).map((line) => Math.round(line.width) === 338)).toEqual([true, true, false]);
  });

  it.each([
    ['the reader chose left alignment', { isJustified: false }],
    ['the language has no hyphenation patterns', { hyphenateWord: null }],
    ['the font size is 24', { fontSize: 24 }],
  ])('aligns left when %s', (_condition, options) => {
    const [page] = layOutPages([createParagraph(PROSE)], { ...options, width: 330 });
    expect(getLines(page)[0].width).toBeLessThan(329);
  });

  it('hyphenates a word to avoid wide gaps', () => {
    const [page] = layOutPages([createParagraph('It was a very long and most incomprehensible day.')]);
    expect(getLineTexts(page)).toEqual(['It was a very long and most incompre-', 'hensible day.']);
  });

  it('aligns a line left when its gaps would exceed 1 em', () => {
    const [page] = layOutPages([createParagraph(`a b ${'0'.repeat(40)}`)]);
    expect(getLines(page)[0].width).toBeLessThan(30);
  });

  it('adds no hyphen to a web address', () => {
    const [page] = layOutPages([createParagraph('It was a very long day at standardebooks.org')]);
    expect(getLineTexts(page)).toEqual(['It was a very long day at', 'standardebooks.org']);
  });

  it('breaks after a dash without adding a hyphen', () => {
    const [page] = layOutPages([createParagraph('She waited—nobody')], { width: 130, isJustified: false });
    expect(getLineTexts(page)).toEqual(['She waited—', 'nobody']);
  });

  it('indents the continuation of a verse line', () => {
    const [page] = layOutPages([{ type: 'verse', text: `${PROSE.slice(0, 56)}\nShort` }]);
    expect(getLines(page).map((line) => line.left)).toEqual([11.25, 33.75, 11.25]);
  });

  it('moves a heading at the foot of a page to the next page', () => {
    const blocks = [
      createParagraph('a\nb\nc'),
      { type: 'heading' as const, text: 'II' },
      createParagraph('d'),
    ];
    const pages = layOutPages(blocks, { height: 6 * LINE_HEIGHT });
    expect(pages.map(getLineTexts)).toEqual([
      ['a', 'b', 'c'],
      ['II', 'd'],
    ]);
  });
});

describe('fonts', () => {
  it('lays out at a whole pixel size and draws just below it', () => {
    const [page] = layOutPages([createParagraph('a')], { pixelDensity: 2.625 });
    expect(getFragments(page)[0].font).toMatchObject({ size: 47 / 2.625, styleSize: 46.99 / 2.625 });
  });

  it('raises a superscript', () => {
    const [page] = layOutPages([
      { type: 'paragraph', text: 'x2', runs: [{ start: 1, end: 2, script: 'super' }] },
    ]);
    const [base, superscript] = getFragments(page);
    expect(base.baseline - superscript.baseline).toBeCloseTo(6.3);
  });

  it('loads only the faces that the text uses', () => {
    const loadedFaces = new Set<FontFace>();
    layOutPages([{ type: 'paragraph', text: 'a b', runs: [{ start: 2, end: 3, isItalic: true }] }], {
      loadFontMetrics(face) {
        loadedFaces.add(face);
        return createLayoutOptions().loadFontMetrics(face);
      },
    });
    expect([...loadedFaces]).toEqual(['Literata_400Regular', 'Literata_400Regular_Italic']);
  });
});

describe('images', () => {
  it.each([
    ['a wide image to the width', createImage(1352, 676), { width: 338, height: 169 }],
    ['a tall image to the height', createImage(1000, 3000), { width: 220, height: 660 }],
    ['no small ornament', createImage(40, 20), { width: 40, height: 20 }],
  ])('scales %s', (_name, image, expectedSize) => {
    expect(layOutPages([image])[0].elements).toMatchObject([expectedSize]);
  });

  it('shrinks a full-page image to share the page with its heading', () => {
    expect(layOutPages([{ type: 'heading', text: 'Plate' }, createImage(1000, 3000)])).toHaveLength(1);
  });
});

describe('tables', () => {
  it('aligns the cells of a column', () => {
    const [page] = layOutPages([{ type: 'table', text: 'a\tone\nlonger\ttwo' }]);
    const [, firstCell, , secondCell] = getFragments(page);
    expect(firstCell.left).toBe(secondCell.left);
  });

  it('keeps the first row on the page of the second', () => {
    const pages = layOutPages([createParagraph('Tides'), { type: 'table', text: 'Day\nMonday' }], {
      height: 90,
    });
    expect(pages.map((page) => getFragments(page).map(({ text }) => text))).toEqual([
      ['Tides'],
      ['Day', 'Monday'],
    ]);
  });

  it('collapses a table that is too wide for the page', () => {
    const [page] = layOutPages([{ type: 'table', text: Array(8).fill('column').join('\t') }]);
    expect(page.elements.map(({ type }) => type)).toEqual(['collapsedTable']);
  });

  it('continues a row that is taller than a page on the next page', () => {
    expect(layOutPages([{ type: 'table', text: `Ahab\t${`${PROSE} `.repeat(20)}` }])).toHaveLength(2);
  });
});

describe('scripts that the fonts lack', () => {
  it('joins consecutive right-to-left paragraphs into one natively wrapped element', () => {
    const paragraph = { type: 'paragraph' as const, text: 'مرحبا بالعالم', isRightToLeft: true };
    expect(layOutPages([paragraph, paragraph])[0].elements).toMatchObject([
      { type: 'nativeText', paragraphs: [{ start: 1000, end: 1013, align: 'right' }, { start: 1014 }] },
    ]);
  });

  it.each([
    ['He said שלום עולם twice.', 'line'],
    ['The novel starts with 吾輩は猫である名前はまだ無い', 'line'],
    ['吾輩は猫である名前はまだ無い', 'nativeText'],
  ])('lays out "%s" as %s', (text, expectedType) => {
    expect(layOutPages([createParagraph(text)])[0].elements[0].type).toBe(expectedType);
  });
});
