import { OBJECT_REPLACEMENT_CHARACTER, type Block, type Section } from '@glosa/book-parser';
import { paginateSection, type Fragment, type LayoutOptions, type LineElement, type Page } from '../src';
import { createLayoutOptions } from './createLayoutOptions';

type WithoutOffset<Member> = Member extends Block ? Omit<Member, 'offset'> : never;
export type BlockContent = WithoutOffset<Block>;

export const SECTION_OFFSET = 1000;
export { createLayoutOptions };

export function createParagraph(text: string): BlockContent {
  return { type: 'paragraph', text };
}

export function createImage(width: number, height: number): BlockContent {
  return { type: 'image', text: OBJECT_REPLACEMENT_CHARACTER, imageName: '1.png', width, height };
}

export function createSection(contents: BlockContent[], sectionOffset = SECTION_OFFSET): Section {
  let offset = sectionOffset;
  const blocks = contents.map((content) => {
    const block = { ...content, offset };
    offset += content.text.length + 1;
    return block;
  });
  return { offset: sectionOffset, blocks };
}

export function layOutPages(contents: BlockContent[], overrides: Partial<LayoutOptions> = {}): Page[] {
  const layout = paginateSection(createSection(contents), createLayoutOptions(overrides));
  const pages = [layout.getPageAt(layout.start)];
  while (pages.length < layout.countPages()) pages.push(layout.getPageAt(pages[pages.length - 1].end));
  return pages;
}

export function getLines(page: Page): LineElement[] {
  return page.elements.filter((element) => element.type === 'line');
}

export function getFragments(page: Page): Fragment[] {
  return getLines(page).flatMap((line) => line.fragments);
}

export function getLineTexts(page: Page): string[] {
  return getLines(page).map((line) => line.fragments.map((fragment) => fragment.text).join(' '));
}
