import { escapeUTF8 as escapeXml } from 'entities';
import type { BookDefinition } from '../bookDefinition';
import type { ContentDocument } from './contentDocuments';

/** A constant, because an edition's id is derived from its bytes. */
export const MODIFICATION_TIME = '2026-01-01T00:00:00Z';

export const CONTAINER_DOCUMENT = `<?xml version="1.0" encoding="UTF-8"?>
<container version="1.0" xmlns="urn:oasis:names:tc:opendocument:xmlns:container">
<rootfiles><rootfile full-path="EPUB/package.opf" media-type="application/oebps-package+xml"/></rootfiles>
</container>
`;

/** https://www.w3.org/TR/epub-33/#sec-package-doc */
export function renderPackageDocument(definition: BookDefinition, documents: ContentDocument[]): string {
  const { title, author, translator, publicationYear, description, subjects } = definition;
  const fields = {
    title: [title],
    creator: [author],
    contributor: translator ? [translator] : [],
    language: ['en'],
    date: [String(publicationYear)],
    description: [description],
    subject: subjects,
  };
  const fieldElements = Object.entries(fields).flatMap(([name, values]) =>
    values.map((value) => `<dc:${name}>${escapeXml(value)}</dc:${name}>`),
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<package version="3.0" unique-identifier="identifier" xmlns="http://www.idpf.org/2007/opf">
<metadata xmlns:dc="http://purl.org/dc/elements/1.1/">
<dc:identifier id="identifier">glosa:${encodeURIComponent(title)}</dc:identifier>
${fieldElements.join('\n')}
<meta property="dcterms:modified">${MODIFICATION_TIME}</meta>
</metadata>
<manifest>
<item id="navigation" href="navigation.xhtml" media-type="application/xhtml+xml" properties="nav"/>
<item id="cover" href="cover.jpg" media-type="image/jpeg" properties="cover-image"/>
<item id="style" href="style.css" media-type="text/css"/>
${documents.map(({ id }) => `<item id="${id}" href="${id}.xhtml" media-type="application/xhtml+xml"/>`).join('\n')}
</manifest>
<spine>
${documents.map(({ id }) => `<itemref idref="${id}"/>`).join('\n')}
</spine>
</package>
`;
}
