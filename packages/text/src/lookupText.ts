import { tokenizeText } from './words';

const INVISIBLE_CHARACTERS = /[\u00AD\u2060\uFEFF]/g;
const CYRILLIC_STRESS_MARKS = /(?<=[\u0400-\u04FF]\u0308?)[\u0300\u0301]/g;

/** Returns the words of `text`, joined by single spaces, with one spelling of the apostrophe and hyphen. */
export function cleanLookupText(text: string): string {
  const canonicalText = text
    .normalize('NFD')
    .replace(CYRILLIC_STRESS_MARKS, '')
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[’ʼ]/g, "'")
    .replace(/[‐‑]/g, '-');
  return tokenizeText(canonicalText)
    .map((token) => token.text)
    .join(' ');
}

/** Saved word ids derive from this key, so a change to its result needs a data migration. */
export function normalizeLookupKey(text: string): string {
  return cleanLookupText(text).toLowerCase();
}
