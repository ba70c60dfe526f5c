import type { BookMetadata } from '../bookContent';
import { createDecoder } from '../encoding/decodeChunks';
import { stripMarkup } from '../markup/stripMarkup';
import { EXTH_TYPES, type MobiHeader } from './mobiHeader';

export function readMobiMetadata({ encoding, exthRecords, name }: MobiHeader): BookMetadata {
  const decodeField = (bytes: Uint8Array): string => stripMarkup(createDecoder(encoding)(bytes));
  const listFields = (exthType: number): string[] =>
    exthRecords.filter(({ type }) => type === exthType).map(({ data }) => decodeField(data.bytes));
  return {
    title: listFields(EXTH_TYPES.title)[0] || decodeField(name),
    author: listFields(EXTH_TYPES.author)[0] ?? '',
    language: listFields(EXTH_TYPES.language)[0] ?? '',
    description: listFields(EXTH_TYPES.description)[0] ?? '',
    subjects: listFields(EXTH_TYPES.subject),
  };
}
