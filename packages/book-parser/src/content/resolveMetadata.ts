import type { Block, BookMetadata } from '../bookContent';
import { getBaseName } from '../bookFile';
import { normalizeLabel } from './normalizeText';
import { resolveLanguage } from './resolveLanguage';

const MAX_LABEL_LENGTH = 300;
const MAX_DESCRIPTION_LENGTH = 5_000;
const MAX_SUBJECT_COUNT = 50;

function cleanField(text = '', maxLength = MAX_LABEL_LENGTH): string {
  return normalizeLabel(text).slice(0, maxLength);
}

export function resolveMetadata(
  declared: Partial<BookMetadata>,
  blocks: readonly Block[],
  fileName: string,
): BookMetadata {
  const baseName = getBaseName(fileName);
  const subjects = (declared.subjects ?? [])
    .slice(0, MAX_SUBJECT_COUNT)
    .map((subject) => cleanField(subject));
  return {
    title: cleanField(declared.title) || cleanField(baseName.replace(/\.\w+$/, '')) || baseName,
    author: cleanField(declared.author),
    language: resolveLanguage(declared.language ?? '', blocks),
    description: cleanField(declared.description, MAX_DESCRIPTION_LENGTH),
    subjects: [...new Set(subjects)].filter((subject) => subject !== ''),
    ...(declared.publicationYear !== undefined && { publicationYear: declared.publicationYear }),
  };
}
