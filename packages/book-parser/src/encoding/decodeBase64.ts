import { Buffer } from 'buffer';
import { concatenateBytes } from '../bytes';
import type { ImportTask } from '../importTask';

const CHUNK_LENGTH = 64 * 1024;
const GROUP_LENGTH = 4;

/** Decodes in chunks, because `Buffer` is plain JavaScript on Hermes and an image can be megabytes long. */
export async function decodeBase64(base64: string, task: ImportTask): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let remainder = '';
  for (let offset = 0; offset < base64.length; offset += CHUNK_LENGTH) {
    const digits = remainder + base64.slice(offset, offset + CHUNK_LENGTH).replace(/[^A-Za-z\d+/]+/g, '');
    const alignedLength = digits.length - (digits.length % GROUP_LENGTH);
    chunks.push(Buffer.from(digits.slice(0, alignedLength), 'base64'));
    remainder = digits.slice(alignedLength);
    await task.yieldIfDue();
  }
  return concatenateBytes([...chunks, Buffer.from(remainder, 'base64')]);
}
