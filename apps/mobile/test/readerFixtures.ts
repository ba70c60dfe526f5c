import type { ReadingPosition } from '@glosa/domain';
import {
  createLayoutOptions,
  createParagraph,
  createSection,
} from '../../../packages/page-layout/test/sections';
import { createBookSource, type BookSource } from '../src/services/reader/bookSource';
import { getPageBlockText } from '../src/services/reader/getPageBlockText';
import { createReaderStore, type ReaderStore } from '../src/stores/readerStore';

const TWO_LINE_HEIGHT = 60;

export { createLayoutOptions };

/** Each section is a list of paragraphs. */
export function createTestSource(sectionTexts: string[][]): BookSource {
  let charCount = 0;
  const sections = sectionTexts.map((paragraphs) => {
    const section = createSection(paragraphs.map(createParagraph), charCount);
    charCount += paragraphs.join('\n').length + 1;
    return section;
  });
  const manifest = { charCount, toc: [], sectionOffsets: sections.map(({ offset }) => offset) };
  return createBookSource(manifest, async (sectionIndex) => sections[sectionIndex]);
}

export interface TestReader extends ReaderStore {
  savedPositions: ReadingPosition[];
  errors: unknown[];
  getPageText: () => string;
  getTurnCount: () => number;
}

/** Opens `source` on pages of two lines. */
export async function openTestReader(
  source: BookSource,
  offset = 0,
  storedOffset = offset,
): Promise<TestReader> {
  const savedPositions: ReadingPosition[] = [];
  const errors: unknown[] = [];
  let turnCount = 0;
  const store = createReaderStore({
    openedBook: { source, offset, section: await source.loadSectionAt(offset) },
    layoutOptions: createLayoutOptions({ height: TWO_LINE_HEIGHT }),
    storedOffset,
    onPositionChange: (position) => savedPositions.push(position),
    onPageTurn: () => (turnCount += 1),
    onError: (error) => errors.push(error),
  });
  return {
    ...store,
    savedPositions,
    errors,
    getPageText: () => store.getState().page.blocks.map(getPageBlockText).join(' '),
    getTurnCount: () => turnCount,
  };
}
