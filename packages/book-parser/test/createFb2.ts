import iconv from 'iconv-lite';
import { escapeXml } from '../src/markup/escapeXml';
import { SAMPLE_IMAGE_BASE64 } from './sampleImage';

export interface Fb2Options {
  title?: string;
  author?: string;
  language?: string;
  hasCover?: boolean;
  encoding?: string;
  /** The content of the main `<body>`. It can refer to the image `#image.png`. */
  body?: string;
  /** The content of the notes `<body>`. */
  notes?: string;
}

export function createFb2({
  title = 'Test Book',
  author = 'Test Author',
  language = 'en',
  hasCover = true,
  encoding = 'utf-8',
  body = '<section><title><p>Chapter 1</p></title><p>The old house stood by the river.</p></section>',
  notes,
}: Fb2Options = {}): Uint8Array {
  const [firstName = '', ...lastNames] = escapeXml(author).split(' ');
  const xml = `<?xml version="1.0" encoding="${encoding}"?>
<FictionBook xmlns="http://www.gribuser.ru/xml/fictionbook/2.0" xmlns:l="http://www.w3.org/1999/xlink">
<description><title-info>
  <author><first-name>${firstName}</first-name><last-name>${lastNames.join(' ')}</last-name></author>
  <book-title>${escapeXml(title)}</book-title>
  ${hasCover ? '<coverpage><image l:href="#image.png"/></coverpage>' : ''}
  <lang>${escapeXml(language)}</lang>
</title-info></description>
<body>${body}</body>
${notes === undefined ? '' : `<body name="notes">${notes}</body>`}
<binary id="image.png" content-type="image/png">${SAMPLE_IMAGE_BASE64.replace(/.{70}/g, '$&\n')}</binary>
</FictionBook>`;
  return Uint8Array.from(iconv.encode(xml, encoding));
}
