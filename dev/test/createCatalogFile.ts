import type { BookFile } from '@glosa/book-parser';
import { createEpub, type EpubOptions } from '@glosa/book-parser/test';

interface CatalogFileOptions extends EpubOptions {
  subjects?: string[];
  date?: string;
  text?: string;
}

export async function createCatalogFile({
  subjects = [],
  date = '',
  text = 'The old house stood by the river.',
  ...epubOptions
}: CatalogFileOptions): Promise<BookFile> {
  const subjectElements = subjects.map((subject) => `<dc:subject>${subject}</dc:subject>`);
  const bytes = await createEpub({
    metadataXml: `<dc:description>A quiet summer.</dc:description><dc:date>${date}</dc:date>${subjectElements.join('')}`,
    chapters: [{ title: 'Chapter 1', html: `<p>${text}</p>` }],
    ...epubOptions,
  });
  return { fileName: 'book.epub', bytes };
}
