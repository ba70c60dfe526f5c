import JSZip from 'jszip';
import { BookParseError } from '../bookParseError';
import { concatenateBytes, readAscii } from '../bytes';
import { checkLimit } from '../limits';
import type { ImportTask } from '../importTask';
import { decodeEntryName } from './decodeEntryName';

declare module 'jszip' {
  interface JSZipObject {
    /** Documented, but missing from jszip's type declarations. */
    internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
  }
}

// The end of central directory record: https://pkware.cachefly.net/webdocs/casestudies/APPNOTE.TXT, 4.3.16
const END_RECORD = { signature: 'PK\x05\x06', length: 22, entryCountOffset: 10 };

/** An archive shares its counter with the archives nested in it. */
interface InflationCounter {
  byteCount: number;
}

/** Links in real EPUBs differ from the entry names in letter case and Unicode normalization. */
function getEntryKey(path: string): string {
  return path.normalize('NFC').toLowerCase();
}

/** A ZIP archive whose entries are inflated on demand, within the size limits. */
export class ZipArchive {
  readonly paths: string[] = [];
  private readonly entries = new Map<string, JSZip.JSZipObject>();
  private readonly pathsByKey = new Map<string, string>();
  private readonly task: ImportTask;
  private readonly counter: InflationCounter;

  constructor(zip: JSZip, task: ImportTask, counter: InflationCounter) {
    this.task = task;
    this.counter = counter;
    for (const entry of Object.values(zip.files)) {
      if (entry.dir) continue;
      // Some Windows archivers separate directories with backslashes.
      const path = entry.name.replaceAll('\\', '/').replace(/^\/+/, '');
      this.paths.push(path);
      this.entries.set(path, entry);
      this.pathsByKey.set(getEntryKey(path), path);
    }
  }

  /** Returns the path as the archive spells it. */
  findPath(path: string): string | undefined {
    return this.entries.has(path) ? path : this.pathsByKey.get(getEntryKey(path));
  }

  async readBytes(path: string): Promise<Uint8Array> {
    this.task.checkCancellation();
    const entry = this.entries.get(path);
    if (!entry) throw new BookParseError('corrupt_book', `The archive has no entry "${path}"`);
    return concatenateBytes(await this.inflateEntry(entry));
  }

  async openNestedArchive(path: string): Promise<ZipArchive> {
    return openZipArchive(await this.readBytes(path), this.task, this.counter);
  }

  /** Streams, because jszip's `async` inflates a whole entry before it checks the size. */
  private inflateEntry(entry: JSZip.JSZipObject): Promise<Uint8Array[]> {
    const stream = entry.internalStream('uint8array');
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    let isPaused = false;

    const receiveChunk = async (chunk: Uint8Array): Promise<void> => {
      byteCount += chunk.length;
      this.counter.byteCount += chunk.length;
      checkLimit('inflatedEntryByteCount', byteCount);
      checkLimit('inflatedArchiveByteCount', this.counter.byteCount);
      chunks.push(chunk);
      if (isPaused || !this.task.isYieldDue) return;
      isPaused = true;
      stream.pause();
      await this.task.yieldThread();
      isPaused = false;
      stream.resume();
    };

    return new Promise((resolve, reject) => {
      const stopWithError = (error: Error): void => {
        stream.pause();
        reject(error);
      };
      stream
        .on('data', (chunk) => void receiveChunk(chunk).catch(stopWithError))
        .on('error', (cause) =>
          reject(new BookParseError('corrupt_book', `Cannot inflate entry "${entry.name}"`, { cause })),
        )
        .on('end', () => resolve(chunks))
        .resume();
    });
  }
}

/** Returns 0 unless the end record is the last thing in the file. */
function readDeclaredEntryCount(bytes: Uint8Array): number {
  const record = bytes.subarray(-END_RECORD.length);
  if (readAscii(record, 0, END_RECORD.signature.length) !== END_RECORD.signature) return 0;
  const [lowByte = 0, highByte = 0] = record.subarray(END_RECORD.entryCountOffset);
  return (highByte << 8) | lowByte;
}

export async function openZipArchive(
  bytes: Uint8Array,
  task: ImportTask,
  counter: InflationCounter = { byteCount: 0 },
): Promise<ZipArchive> {
  task.checkCancellation();
  // jszip reads every entry's header in one step, so the declared count is checked first.
  checkLimit('archiveEntryCount', readDeclaredEntryCount(bytes));
  const zip = await JSZip.loadAsync(bytes, {
    decodeFileName: (nameBytes) => decodeEntryName(Uint8Array.from<string | number>(nameBytes, Number)),
  }).catch((cause: unknown) => {
    throw new BookParseError('corrupt_book', 'bytes are not a readable ZIP archive', { cause });
  });
  checkLimit('archiveEntryCount', Object.keys(zip.files).length);
  await task.yieldIfDue();
  return new ZipArchive(zip, task, counter);
}
