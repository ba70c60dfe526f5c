import { typesetCoverImage } from '@glosa/server/modules/catalog/import/coverImage';
import JSZip from 'jszip';
import type { BookDefinition } from '../bookDefinition';
import { readSourceText } from '../text/readSourceText';
import { typesetChapters } from '../text/typesetChapters';
import {
  createChapterDocument,
  createTitlePage,
  renderNavigationDocument,
  STYLESHEET,
} from './contentDocuments';
import { CONTAINER_DOCUMENT, MODIFICATION_TIME, renderPackageDocument } from './packageDocument';

/** jszip would give implicit directory entries the current time. */
const ENTRY_OPTIONS = { date: new Date(MODIFICATION_TIME), createFolders: false };

/** Equal definitions give equal bytes. */
export async function buildEpub(definition: BookDefinition): Promise<Buffer> {
  const { title, author, cover, source, textRules } = definition;
  const chapters = await typesetChapters(readSourceText(source), textRules);
  const documents = [createTitlePage(definition), ...chapters.map(createChapterDocument)];
  const entries = {
    'META-INF/container.xml': CONTAINER_DOCUMENT,
    'EPUB/package.opf': renderPackageDocument(definition, documents),
    'EPUB/navigation.xhtml': renderNavigationDocument(documents),
    'EPUB/style.css': STYLESHEET,
    'EPUB/cover.jpg': await typesetCoverImage({ title, author, ...cover }),
    ...Object.fromEntries(documents.map(({ id, xhtml }) => [`EPUB/${id}.xhtml`, xhtml])),
  };

  // EPUB requires this entry to be the first one, and uncompressed.
  const archive = new JSZip().file('mimetype', 'application/epub+zip', {
    ...ENTRY_OPTIONS,
    compression: 'STORE',
  });
  for (const [path, content] of Object.entries(entries)) archive.file(path, content, ENTRY_OPTIONS);
  return archive.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });
}
