import type { Block, Section } from '@glosa/book-parser';
import { findFloorIndex, type TextRange } from '@glosa/text';
import type { BookManifest } from '../books/bookFiles';

/** The current section, its neighbors, and those of a note or the spoken sentence. */
const MAX_CACHED_SECTION_COUNT = 6;

/** Read access to one stored book. */
export interface BookSource extends BookManifest {
  /** Reads a section without caching it. */
  readSection: (sectionIndex: number) => Promise<Section>;
  /** Returns the section that holds the book offset. A recently used section keeps its identity. */
  loadSectionAt: (offset: number) => Promise<Section>;
}

export function createBookSource(manifest: BookManifest, readSection: BookSource['readSection']): BookSource {
  /** In order of last use. */
  const cachedSections = new Map<number, Section>();

  async function loadSectionAt(offset: number): Promise<Section> {
    const index = Math.max(
      0,
      findFloorIndex(manifest.sectionOffsets, offset, (sectionOffset) => sectionOffset),
    );
    const section = cachedSections.get(index) ?? (await readSection(index));
    cachedSections.delete(index);
    cachedSections.set(index, section);
    for (const staleIndex of [...cachedSections.keys()].slice(0, -MAX_CACHED_SECTION_COUNT)) {
      cachedSections.delete(staleIndex);
    }
    return section;
  }

  return { ...manifest, readSection, loadSectionAt };
}

/** Returns -1 for an offset before the first contents entry. */
export function findChapterIndex({ toc }: BookManifest, offset: number): number {
  return findFloorIndex(toc, offset, (entry) => entry.offset);
}

export function findChapterTitle(manifest: BookManifest, offset: number): string | undefined {
  return manifest.toc[findChapterIndex(manifest, offset)]?.title;
}

/** Returns the blocks that `range` overlaps, within the section in which it starts. */
export async function loadBlocksInRange(source: BookSource, { start, end }: TextRange): Promise<Block[]> {
  const { blocks } = await source.loadSectionAt(start);
  return blocks.filter(({ offset, text }) => offset < end && start < offset + text.length);
}
