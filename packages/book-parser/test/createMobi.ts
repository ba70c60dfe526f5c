import iconv from 'iconv-lite';
import {
  createHuffmanRecords,
  createIndexRecords,
  createPalmDatabase,
  createStruct,
  encodeUint16,
  encodeUint32,
  encodeUtf8,
  encodeVarint,
  listOffsets,
} from './mobiRecords';
import { createImage } from './sampleImage';

export interface MobiOptions {
  title?: string;
  author?: string;
  language?: string;
  /** The content of `<body>`. Image 1 is the cover. */
  html?: string;
  /** Each entry points at the first occurrence of its `markup` in `html`. */
  toc?: { title: string; markup: string }[];
  version?: 6 | 8;
  compression?: 'none' | 'palmDoc' | 'huffCdic';
  encoding?: 'utf-8' | 'windows-1252';
  isEncrypted?: boolean;
}

/** The markup before `html`, which a MOBI 6 `filepos` includes. */
export const MOBI_HTML_PREFIX = '<html><body>';
const MOBI_HTML_SUFFIX = '</body></html>';
const TEXT_RECORD_LENGTH = 4096;
/** An empty multibyte overlap, and an entry of 3 bytes. */
const TRAILING_ENTRIES = [0x00, 0x01, 0x02, 0x83];

const COMPRESSORS = {
  none: { type: 1, encodeByte: (byte: number) => [byte] },
  palmDoc: { type: 2, encodeByte: (byte: number) => [1, byte] },
  huffCdic: { type: 17480, encodeByte: (byte: number) => [255 - byte] },
};

function createExth(fields: Record<number, number[]>): number[] {
  const records = Object.entries(fields).map(([type, data]) => [
    ...encodeUint32(Number(type), data.length + 8),
    ...data,
  ]);
  return [
    ...encodeUtf8('EXTH'),
    ...encodeUint32(records.flat().length + 12, records.length),
    ...records.flat(),
  ];
}

export function createMobi({
  title = 'Test Book',
  author = 'Test Author',
  language = 'en',
  html = '<h1>Chapter 1</h1><p>The old house stood by the river.</p>',
  toc = [],
  version = 6,
  compression = 'none',
  encoding = 'utf-8',
  isEncrypted = false,
}: MobiOptions = {}): Uint8Array {
  const encodeText = (text: string): number[] => [...iconv.encode(text, encoding)];
  const records: number[][] = [];
  /** Returns the index that the first of `newRecords` has behind the header record. */
  const addRecords = (...newRecords: number[][]): number =>
    records.push(...newRecords) - newRecords.length + 1;

  const skeleton = MOBI_HTML_PREFIX + MOBI_HTML_SUFFIX;
  const text = encodeText(version === 8 ? skeleton + html : MOBI_HTML_PREFIX + html + MOBI_HTML_SUFFIX);
  const { type: compressionType, encodeByte } = COMPRESSORS[compression];
  for (let offset = 0; offset < text.length; offset += TEXT_RECORD_LENGTH) {
    addRecords([...text.slice(offset, offset + TEXT_RECORD_LENGTH).flatMap(encodeByte), ...TRAILING_ENTRIES]);
  }
  const textRecordCount = records.length;

  const tocTitles = toc
    .map((entry) => encodeText(entry.title))
    .map((bytes) => [...encodeVarint(bytes.length), ...bytes]);
  const tocRows = toc.map(({ markup }, index) => {
    const offset = encodeText(html.slice(0, html.indexOf(markup))).length;
    const tags = {
      1: [MOBI_HTML_PREFIX.length + offset],
      3: [listOffsets(tocTitles, 0)[index] ?? 0],
      6: [0, offset],
    };
    return { label: String(index), tags };
  });
  const fragmentRow = { label: String(MOBI_HTML_PREFIX.length), tags: { 6: [0, encodeText(html).length] } };
  const skeletonRow = { label: 'SKEL0', tags: { 1: [1], 6: [0, skeleton.length] } };
  const phrases = Array.from({ length: 256 }, (_, byte) => ({ bytes: [byte], isLiteral: true }));

  const header = createStruct(280, {
    0: encodeUint16(compressionType),
    8: encodeUint16(textRecordCount),
    12: encodeUint16(isEncrypted ? 2 : 0),
    16: [...encodeUtf8('MOBI'), ...encodeUint32(264, 2, encoding === 'utf-8' ? 65001 : 1252, 0, version)],
    108: encodeUint32(addRecords([...createImage()])),
    112: compression === 'huffCdic' ? encodeUint32(addRecords(...createHuffmanRecords(phrases)), 2) : [],
    240: encodeUint32(0b11),
    244: encodeUint32(addRecords(...createIndexRecords(tocRows), tocTitles.flat())),
    248: version === 8 ? encodeUint32(addRecords(...createIndexRecords([fragmentRow]))) : [],
    252: version === 8 ? encodeUint32(addRecords(...createIndexRecords([skeletonRow]))) : [],
  });
  const exth = createExth({
    100: encodeText(author),
    201: encodeUint32(0),
    503: encodeText(title),
    524: encodeText(language),
  });
  return createPalmDatabase([[...header, ...exth], ...records]);
}
