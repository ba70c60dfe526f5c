import { foldSearchText } from '@glosa/text';
import { createHash } from 'node:crypto';

/** 128 bits. */
const DIGEST_LENGTH = 32;
const LEADING_ARTICLE = /^[^\p{L}\p{N}]*(?:(?:the|an?) )?/u;
/** As in "Moby-Dick; or, The Whale". */
const ALTERNATIVE_TITLE = /[;,:] or\b.*/;
const HONORIFICS = new Set(['sir', 'dame', 'lord', 'lady', 'count', 'graf', 'baron', 'baroness']);

function calculateDigest(content: string | Uint8Array): string {
  return createHash('sha256').update(content).digest('hex').slice(0, DIGEST_LENGTH);
}

function splitWords(text: string): string[] {
  return text.match(/[^\s\p{P}]+/gu) ?? [];
}

export function createEditionId(epub: Uint8Array): string {
  return calculateDigest(epub);
}

export function createSortTitle(title: string): string {
  return foldSearchText(title).replace(LEADING_ARTICLE, '');
}

/** Editions of one work share this key, however they punctuate the title and order the author's names. */
export function createWorkKey(title: string, author: string): string {
  const titleWords = splitWords(createSortTitle(title).replace(ALTERNATIVE_TITLE, ''));
  const authorWords = splitWords(foldSearchText(author)).filter((word) => !HONORIFICS.has(word));
  return calculateDigest(JSON.stringify([titleWords, authorWords.sort()]));
}
