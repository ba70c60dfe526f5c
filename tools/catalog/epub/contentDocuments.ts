import { escapeUTF8 as escapeXml } from 'entities';
import type { BookDefinition } from '../bookDefinition';
import { renderHeading, type Chapter } from '../text/typesetChapters';

export const STYLESHEET = `h1, h2, h3, .centered { text-align: center; }
p { margin: 0; text-indent: 1.2em; }
.centered { margin: 1em 0; text-indent: 0; }
.stanza { margin: 1em 0 1em 1em; text-indent: 0; }
`;

/** A document of the spine, with its entry in the contents. */
export interface ContentDocument {
  /** The file is `<id>.xhtml`. */
  id: string;
  title: string;
  depth: number;
  xhtml: string;
}

function renderDocument(title: string, elements: string[]): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops" lang="en" xml:lang="en">
<head><title>${escapeXml(title)}</title><link rel="stylesheet" href="style.css"/></head>
<body>
${elements.join('\n')}
</body>
</html>
`;
}

export function createTitlePage({
  title,
  author,
  translator,
  publicationYear,
}: BookDefinition): ContentDocument {
  const lines = [
    escapeXml(author),
    ...(translator ? [`<em>Translated by ${escapeXml(translator)}</em>`] : []),
    `<em>First published in ${publicationYear}</em>`,
  ];
  const elements = [renderHeading([title], 1), ...lines.map((line) => `<p class="centered">${line}</p>`)];
  return { id: 'title-page', title: 'Title Page', depth: 0, xhtml: renderDocument(title, elements) };
}

export function createChapterDocument(
  { headingLines, depth, elements }: Chapter,
  index: number,
): ContentDocument {
  const title = headingLines.join('. ');
  const xhtml = renderDocument(title, [
    renderHeading(headingLines, elements.length > 0 ? 2 : 1),
    ...elements,
  ]);
  return { id: `section-${index + 1}`, title, depth, xhtml };
}

/** Renders the documents at `depth`, each with the deeper documents that follow it. */
function renderTocList(documents: ContentDocument[], depth: number): string {
  const items = documents.flatMap((document, index) => {
    if (document.depth !== depth) return [];
    const endIndex = documents.findIndex((next, nextIndex) => nextIndex > index && next.depth <= depth);
    const children = documents.slice(index + 1, endIndex === -1 ? undefined : endIndex);
    return `<li><a href="${document.id}.xhtml">${escapeXml(document.title)}</a>${renderTocList(children, depth + 1)}</li>`;
  });
  return items.length > 0 ? `<ol>\n${items.join('\n')}\n</ol>` : '';
}

export function renderNavigationDocument(documents: ContentDocument[]): string {
  return renderDocument('Contents', [`<nav epub:type="toc">${renderTocList(documents, 0)}</nav>`]);
}
