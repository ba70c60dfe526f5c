import { readAscii } from '../bytes';
import { BookDraft } from '../content/bookDraft';
import { createDecoder } from '../encoding/decodeChunks';
import { stripMarkup } from '../markup/stripMarkup';
import type { ImportTask } from '../importTask';
import { parseTxt } from '../txt/parseTxt';
import { convertMobiMarkup } from './convertMobiMarkup';
import { EXTH_TYPES, type MobiHeader, readExthNumber, readMobiHeader } from './mobiHeader';
import { readMobiIndex } from './mobiIndex';
import { getPositionKey, type MobiMarkup } from './mobiMarkup';
import { PalmDatabase } from './palmDatabase';
import { readKf8Markup } from './readKf8Markup';
import { readMobi6Markup } from './readMobi6Markup';
import { readMobiMetadata } from './readMobiMetadata';
import { readMobiText } from './readMobiText';

interface MobiTocEntry {
  title: string;
  depth: number;
  position: number;
}

const TOC_TAGS = { title: 3, depth: 4 };
const MARKUP_PREFIX_BYTE_COUNT = 1024;

async function readToc(
  database: PalmDatabase,
  header: MobiHeader,
  markup: MobiMarkup,
  task: ImportTask,
): Promise<MobiTocEntry[]> {
  if (header.tocRecordIndex === undefined) return [];
  const index = await readMobiIndex(database, header.tocRecordIndex, task);
  const toc: MobiTocEntry[] = [];
  await task.visitItems(index.entries, (entry) => {
    const position = markup.getTocPosition(entry);
    const titleOffset = entry.valuesByTag.get(TOC_TAGS.title)?.[0];
    if (position === undefined || titleOffset === undefined) return;
    const title = stripMarkup(createDecoder(header.encoding)(index.readString(titleOffset)));
    toc.push({ title, depth: entry.valuesByTag.get(TOC_TAGS.depth)?.[0] ?? 0, position });
  });
  return toc;
}

async function convertText(database: PalmDatabase, header: MobiHeader, task: ImportTask): Promise<BookDraft> {
  const text = await readMobiText(database, header, task);
  const isPlainPalmDoc = !header.isKf8 && !/<[a-z]/i.test(readAscii(text, 0, MARKUP_PREFIX_BYTE_COUNT));
  if (isPlainPalmDoc) return parseTxt(text, task);

  const markup = header.isKf8 ? await readKf8Markup(database, header, text, task) : readMobi6Markup(text);
  const toc = await readToc(database, header, markup, task);
  const draft = new BookDraft();
  await convertMobiMarkup(
    draft,
    markup,
    header.encoding,
    toc.map(({ position }) => position),
    task,
  );
  draft.toc = toc.map(({ title, depth, position }) => ({
    title,
    depth,
    offset: draft.anchors.get(getPositionKey(position))?.offset,
  }));
  return draft;
}

/** An image key is the image's index, counted from the first image record. */
export async function parseMobi(bytes: Uint8Array, task: ImportTask): Promise<BookDraft> {
  const database = new PalmDatabase(bytes);
  const firstHeader = readMobiHeader(database, 0);
  // A combined file holds a MOBI 6 book, the images, and then the richer KF8 book.
  const kf8HeaderIndex = readExthNumber(firstHeader, EXTH_TYPES.kf8Header) ?? Infinity;
  const isCombined = !firstHeader.isKf8 && kf8HeaderIndex < database.recordCount;
  const header = isCombined ? readMobiHeader(database, kf8HeaderIndex) : firstHeader;
  const firstImageRecordIndex =
    firstHeader.firstImageRecordIndex ?? firstHeader.firstTextRecordIndex + firstHeader.textRecordCount;

  const draft = await convertText(database, header, task);
  draft.metadata = readMobiMetadata(header);
  draft.coverImageKeys = [EXTH_TYPES.cover, EXTH_TYPES.thumbnail]
    .flatMap((type) => readExthNumber(header, type) ?? [])
    .map(String);
  draft.readImage = (imageKey) => {
    const recordIndex = firstImageRecordIndex + Number(imageKey);
    const isInRange = recordIndex >= firstImageRecordIndex && recordIndex < database.recordCount;
    // The copy lets the caller release the file, and gives the image a buffer of its own.
    return Promise.resolve(isInRange ? new Uint8Array(database.readRecord(recordIndex).bytes) : undefined);
  };
  return draft;
}
