import type { Section } from '@glosa/book-parser';
import { resolveLocator } from '@glosa/domain';
import { readBookManifest, readBookSection } from '../books/bookFiles';
import type { UserSession } from '../session/userSession';
import { createBookSource, type BookSource } from './bookSource';

export interface OpenedBook {
  source: BookSource;
  /** The book offset to show first, and its section. */
  offset: number;
  section: Section;
}

export async function openBook(session: UserSession, bookId: string, locator: string): Promise<OpenedBook> {
  const manifest = await readBookManifest(session, bookId);
  const source = createBookSource(manifest, (sectionIndex) => readBookSection(session, bookId, sectionIndex));
  const offset = resolveLocator(locator, manifest.charCount);
  return { source, offset, section: await source.loadSectionAt(offset) };
}
