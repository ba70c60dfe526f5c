import { BookParseError } from '../bookParseError';
import { createSvgDataUrl } from '../encoding/dataUrl';
import { getImageUrl } from '../html/references';
import { parseStylesheet, type Stylesheet } from '../html/stylesheet';
import type { ImportTask } from '../importTask';
import { BinaryRecord } from './binaryRecord';
import type { MobiHeader } from './mobiHeader';
import { type IndexEntry, readMobiIndex } from './mobiIndex';
import type { MobiDocument, MobiMarkup } from './mobiMarkup';
import type { PalmDatabase } from './palmDatabase';

// https://wiki.mobileread.com/wiki/KF8
const FRAGMENT_COUNT_TAG = 1;
/** A position and a length in the skeleton and fragment indexes; a fragment index and an offset in the contents. */
const LOCATION_TAG = 6;
const FDST_OFFSETS = { count: 8, ranges: 12 };
const FLOW_RANGE_LENGTH = 8;

const URI_RADIX = 32;
const POSITION_URI = /kindle:pos:fid:([\dA-V]{4}):off:([\dA-V]{10})/g;
const IMAGE_URI = /kindle:embed:([\dA-V]{4})/;
const FLOW_URI = /kindle:flow:([\dA-V]{4})/;

interface Fragment {
  insertPosition: number;
  length: number;
}

function parseUriNumber(pattern: RegExp, uri: string): number | undefined {
  const digits = pattern.exec(uri)?.[1];
  return digits === undefined ? undefined : Number.parseInt(digits, URI_RADIX);
}

/** The text stores a document's skeleton, followed by the fragments to insert into it. */
function assembleDocument(
  text: BinaryRecord,
  skeleton: IndexEntry,
  fragments: readonly Fragment[],
): MobiDocument {
  const [position = 0, skeletonLength = 0] = skeleton.valuesByTag.get(LOCATION_TAG) ?? [];
  const source = text.readBytes(
    position,
    fragments.reduce((sum, { length }) => sum + length, skeletonLength),
  );
  const bytes = new Uint8Array(source);
  let assembledLength = skeletonLength;
  for (const { insertPosition, length } of fragments) {
    const offset = Math.min(Math.max(insertPosition - position, 0), assembledLength);
    bytes.copyWithin(offset + length, offset, assembledLength);
    bytes.set(source.subarray(assembledLength, assembledLength + length), offset);
    assembledLength += length;
  }
  return { position, bytes };
}

async function assembleDocuments(
  text: BinaryRecord,
  skeletons: readonly IndexEntry[],
  fragments: readonly Fragment[],
  task: ImportTask,
): Promise<MobiDocument[]> {
  const documents: MobiDocument[] = [];
  let fragmentIndex = 0;
  let endPosition = 0;
  await task.visitItems(skeletons, (skeleton) => {
    const fragmentCount = skeleton.valuesByTag.get(FRAGMENT_COUNT_TAG)?.[0] ?? 0;
    const { position, bytes } = assembleDocument(
      text,
      skeleton,
      fragments.slice(fragmentIndex, fragmentIndex + fragmentCount),
    );
    if (position < endPosition) {
      throw new BookParseError(
        'corrupt_book',
        `Skeleton position must be at least ${endPosition}, received ${position}`,
      );
    }
    documents.push({ position, bytes });
    fragmentIndex += fragmentCount;
    endPosition = position + bytes.length;
  });
  return documents;
}

/** Reads the stylesheets and SVG images by flow index. Flow 0 holds the documents and is left out. */
async function readFlows(
  database: PalmDatabase,
  header: MobiHeader,
  text: BinaryRecord,
  task: ImportTask,
): Promise<Map<number | undefined, string>> {
  const flows = new Map<number | undefined, string>();
  if (header.flowRecordIndex === undefined) return flows;
  const record = database.readRecord(header.flowRecordIndex, 'FDST');
  // Flows are contiguous: each starts where the previous one ends.
  const getEndPosition = (index: number): number =>
    record.readUint32(FDST_OFFSETS.ranges + index * FLOW_RANGE_LENGTH + 4);
  let position = getEndPosition(0);
  for (let index = 1; index < record.readUint32(FDST_OFFSETS.count); index++) {
    const bytes = text.bytes.subarray(position, getEndPosition(index));
    flows.set(index, new TextDecoder().decode(bytes));
    position += bytes.length;
    await task.yieldIfDue();
  }
  return flows;
}

export async function readKf8Markup(
  database: PalmDatabase,
  header: MobiHeader,
  textBytes: Uint8Array,
  task: ImportTask,
): Promise<MobiMarkup> {
  const text = new BinaryRecord(textBytes);
  const readEntries = async (recordIndex: number | undefined): Promise<IndexEntry[]> =>
    recordIndex === undefined ? [] : (await readMobiIndex(database, recordIndex, task)).entries;
  const fragments = (await readEntries(header.fragmentRecordIndex)).map(({ label, valuesByTag }) => ({
    insertPosition: Number.parseInt(label, 10) || 0,
    length: valuesByTag.get(LOCATION_TAG)?.[1] ?? 0,
  }));
  const flows = await readFlows(database, header, text, task);
  const stylesheets = new Map<string, Stylesheet>();

  const getFlow = (uri: string): string | undefined => flows.get(parseUriNumber(FLOW_URI, uri));
  const getPosition = ([fragmentIndex = -1, offset = 0]: number[] = []): number | undefined => {
    const fragment = fragments[fragmentIndex];
    return fragment && fragment.insertPosition + offset;
  };
  const findLinkPositions = (html: string): number[] =>
    [...html.matchAll(POSITION_URI)].flatMap(
      (match) => getPosition(match.slice(1).map((digits) => Number.parseInt(digits, URI_RADIX))) ?? [],
    );
  return {
    documents: await assembleDocuments(text, await readEntries(header.skeletonRecordIndex), fragments, task),
    findLinkPositions,
    getLinkPosition: ({ href = '' }) => findLinkPositions(href)[0],
    getTocPosition: (entry) => getPosition(entry.valuesByTag.get(LOCATION_TAG)),
    resolveImage(attributes) {
      const uri = getImageUrl(attributes);
      const svg = getFlow(uri);
      // An SVG flow is usually a wrapper around one raster image.
      const imageNumber = parseUriNumber(IMAGE_URI, svg ?? uri);
      if (imageNumber !== undefined) return String(imageNumber - 1);
      return svg === undefined ? undefined : createSvgDataUrl(svg);
    },
    resolveStylesheet(href) {
      if (!stylesheets.has(href)) stylesheets.set(href, parseStylesheet(getFlow(href) ?? ''));
      return stylesheets.get(href);
    },
  };
}
