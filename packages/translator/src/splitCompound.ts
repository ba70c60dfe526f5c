import { findFormEntries, findWordEntries } from './findWordEntries';
import type { LexiconStore, RankedEntry } from './lexiconStore';

const MIN_PART_LENGTH = 3;
const MAX_PART_LENGTH = 25;
const MAX_PART_COUNT = 3;
/** Derivational suffixes that are spelled like a word. */
const SUFFIX_PATTERN =
  /^(?:bar|haft|los|sam|schaft|ten|tes|ter|sten?|ende[mnrs]?|gen|sen|ren|ner|ern|den|der|des|dem)$/;

/** Undoes a linking element (`Arbeits-`), a dropped ending (`Schul-`) or a verb's stem form (`Schreib-`). */
function findModifierEntry(store: LexiconStore, modifier: string): RankedEntry | undefined {
  for (const form of new Set([modifier, modifier.replace(/s$/, ''), `${modifier}e`, `${modifier}en`])) {
    const entries = findFormEntries(store, form);
    if (entries.length > 0) return entries.find(({ partOfSpeech }) => partOfSpeech === 'noun') ?? entries[0];
  }
  return undefined;
}

function calculateLowestScore(parts: RankedEntry[]): number {
  return Math.min(...parts.map(({ inflectedScore }) => inflectedScore));
}

function findBestSplit(store: LexiconStore, word: string, partCount: number): RankedEntry[] {
  if (partCount === 1) return SUFFIX_PATTERN.test(word) ? [] : findWordEntries(store, word).slice(0, 1);
  let bestParts: RankedEntry[] = [];
  for (
    let index = MIN_PART_LENGTH;
    index <= Math.min(MAX_PART_LENGTH, word.length - MIN_PART_LENGTH);
    index++
  ) {
    const modifierEntry = findModifierEntry(store, word.slice(0, index));
    if (!modifierEntry) continue;
    const parts = [modifierEntry, ...findBestSplit(store, word.slice(index), partCount - 1)];
    if (parts.length < partCount) continue;
    if (bestParts.length === 0 || calculateLowestScore(parts) > calculateLowestScore(bestParts))
      bestParts = parts;
  }
  return bestParts;
}

/** Returns one entry for each part of a German compound. The fewest parts win, then the most common ones. */
export function splitCompound(store: LexiconStore, word: string): RankedEntry[] {
  for (let partCount = 2; partCount <= MAX_PART_COUNT; partCount++) {
    const parts = findBestSplit(store, word, partCount);
    if (parts.length > 0) return parts;
  }
  return [];
}
