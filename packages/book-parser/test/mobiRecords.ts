/** Encoders for the records of a MOBI file, as arrays of bytes. */

export function encodeUtf8(text: string): number[] {
  return [...new TextEncoder().encode(text)];
}

export function encodeUint16(value: number): number[] {
  return [(value >>> 8) & 0xff, value & 0xff];
}

export function encodeUint32(...values: number[]): number[] {
  return values.flatMap((value) => [...encodeUint16(value >>> 16), ...encodeUint16(value)]);
}

export function encodeVarint(value: number): number[] {
  const bytes = [(value & 0x7f) | 0x80];
  for (let remainder = value >>> 7; remainder > 0; remainder >>>= 7) bytes.unshift(remainder & 0x7f);
  return bytes;
}

/** Creates `length` zero bytes, and writes each of `fields` at its offset. */
export function createStruct(length: number, fields: Record<number, number[]>): number[] {
  const bytes = new Uint8Array(length);
  for (const [offset, field] of Object.entries(fields)) bytes.set(field, Number(offset));
  return [...bytes];
}

export function listOffsets(items: number[][], startOffset: number): number[] {
  let offset = startOffset;
  return items.map((item) => (offset += item.length) - item.length);
}

export function createPalmDatabase(records: number[][]): Uint8Array {
  const header = createStruct(78, {
    0: encodeUtf8('Name'),
    60: encodeUtf8('BOOKMOBI'),
    76: encodeUint16(records.length),
  });
  const recordList = listOffsets(records, header.length + records.length * 8).map((offset) =>
    encodeUint32(offset, 0),
  );
  return Uint8Array.from([header, ...recordList, ...records].flat());
}

interface IndexRow {
  label: string;
  /** Values by tag. All rows of an index have the same tags. */
  tags: Record<number, number[]>;
}

/** Returns the header record and the entry record of an index. */
export function createIndexRecords(rows: IndexRow[]): number[][] {
  const definitions = Object.entries(rows[0]?.tags ?? {}).flatMap(([tag, values], index) => [
    Number(tag),
    values.length,
    1 << index,
    0,
  ]);
  const tagTable = [...encodeUtf8('TAGX'), ...encodeUint32(12 + definitions.length, 1), ...definitions];
  const entries = rows.map(({ label, tags }) => [
    label.length,
    ...encodeUtf8(label),
    0xff,
    ...Object.values(tags).flat().flatMap(encodeVarint),
  ]);
  const headerLength = 192;
  const createHeader = (count: number): number[] =>
    createStruct(headerLength, {
      0: encodeUtf8('INDX'),
      4: encodeUint32(headerLength),
      20: encodeUint32(headerLength + entries.flat().length, count),
    });
  return [
    [...createHeader(1), ...tagTable],
    [
      ...createHeader(rows.length),
      ...entries.flat(),
      ...encodeUtf8('IDXT'),
      ...listOffsets(entries, headerLength).flatMap(encodeUint16),
    ],
  ];
}

/** Returns HUFF and CDIC records in which the 8-bit code `255 - index` selects `phrases[index]`. */
export function createHuffmanRecords(phrases: { bytes: number[]; isLiteral: boolean }[]): number[][] {
  const prefixTable = Array.from({ length: 256 }, () => encodeUint32((255 << 8) | 0x80 | 8)).flat();
  const entries = phrases.map(({ bytes, isLiteral }) => [
    ...encodeUint16(bytes.length | (isLiteral ? 0x8000 : 0)),
    ...bytes,
  ]);
  return [
    [
      ...encodeUtf8('HUFF'),
      ...encodeUint32(16, 16, 16 + prefixTable.length),
      ...prefixTable,
      ...createStruct(256, {}),
    ],
    [
      ...encodeUtf8('CDIC'),
      ...encodeUint32(16, phrases.length, 8),
      ...listOffsets(entries, entries.length * 2).flatMap(encodeUint16),
      ...entries.flat(),
    ],
  ];
}
