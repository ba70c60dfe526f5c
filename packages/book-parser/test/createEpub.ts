import { escapeXml } from '../src/markup/escapeXml';
import { createZip } from './createZip';
import { createImage } from './sampleImage';

export interface EpubChapter {
  /** The title in the contents. It is not added to the text. */
  title: string;
  /** The content of `<body>`. Chapter N, from 1, is `OEBPS/chapterN.xhtml`. With null, the archive lacks that file. */
  html: string | null;
}

export interface EpubOptions {
  title?: string;
  author?: string;
  language?: string;
  /** Further elements of `<metadata>`. */
  metadataXml?: string;
  hasCover?: boolean;
  chapters?: EpubChapter[];
  css?: string;
  /** Entries to add or replace, by their path in the archive. */
  files?: Record<string, string | Uint8Array>;
}

const DEFAULT_CHAPTERS: EpubChapter[] = [
  { title: 'Chapter 1', html: '<h1>Chapter 1</h1><p>The old house stood by the river.</p>' },
];

function createXhtml(body: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops">
<head><title>Document</title><link rel="stylesheet" href="style.css"/></head><body>${body}</body></html>`;
}

export function createEpub({
  title = 'Test Book',
  author = 'Test Author',
  language = 'en',
  metadataXml = '',
  hasCover = true,
  chapters = DEFAULT_CHAPTERS,
  css = '',
  files = {},
}: EpubOptions = {}): Promise<Uint8Array> {
  const documents = chapters.map((chapter, index) => ({ ...chapter, id: `chapter${index + 1}` }));
  const tocItems = documents.map(
    (chapter) => `<li><a href="${chapter.id}.xhtml">${escapeXml(chapter.title)}</a></li>`,
  );
  return createZip({
    mimetype: 'application/epub+zip',
    'META-INF/container.xml': `<container version="1.0" xmlns="urn:oasis:names:tc:opendocument:xmlns:container">
<rootfiles><rootfile full-path="OEBPS/content.opf" media-type="application/oebps-package+xml"/></rootfiles>
</container>`,
    'OEBPS/content.opf': `<package version="3.0" xmlns="http://www.idpf.org/2007/opf">
<metadata xmlns:dc="http://purl.org/dc/elements/1.1/">
  <dc:title>${escapeXml(title)}</dc:title>
  <dc:creator>${escapeXml(author)}</dc:creator>
  <dc:language>${escapeXml(language)}</dc:language>${metadataXml}
</metadata>
<manifest>
  <item id="nav" href="nav.xhtml" media-type="application/xhtml+xml" properties="nav"/>
  <item id="style" href="style.css" media-type="text/css"/>
  ${hasCover ? '<item id="cover" href="cover.png" media-type="image/png" properties="cover-image"/>' : ''}
  ${documents.map(({ id }) => `<item id="${id}" href="${id}.xhtml" media-type="application/xhtml+xml"/>`).join('')}
</manifest>
<spine>${documents.map(({ id }) => `<itemref idref="${id}"/>`).join('')}</spine>
</package>`,
    'OEBPS/nav.xhtml': createXhtml(`<nav epub:type="toc"><ol>${tocItems.join('')}</ol></nav>`),
    'OEBPS/style.css': css,
    ...(hasCover && { 'OEBPS/cover.png': createImage() }),
    ...Object.fromEntries(
      documents.flatMap(({ id, html }) => (html === null ? [] : [[`OEBPS/${id}.xhtml`, createXhtml(html)]])),
    ),
    ...files,
  });
}
