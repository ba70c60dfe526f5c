import { findFormEntries, MAX_WORD_LENGTH } from './findWordEntries';
import type { LexiconStore, RankedEntry } from './lexiconStore';

const MIN_PART_LENGTH = 3;
const MAX_PART_COUNT = 3;
/** Derivational suffixes and endings that are spelled like a word. */
const SUFFIX_PATTERN =
  /^(?:bar|haft|los|sam|schaft|ten|tes|ter|sten?|ende[mnrs]?|gen|sen|ren|ner|ern|den|der|des|dem)$/;

/** Undoes a linking element (`Arbeits-`), a dropped ending (`Schul-`) or a verb's stem form (`Schreib-`). */
function findModifierEntry(store: LexiconStore, modifier: string): RankedEntry | undefined {
  for (const form of new Set([modifier, modifier.replace(/s$/, ''), `${modifier}e`, `${modifier}en`])) {
    const entries = findFormEntries(store, form);
    // A finite verb is never a modifier: `weiß` in `Weißbrot` is not `wissen`.
    if (entries.length > 0) return entries.find(({ partOfSpeech }) => partOfSpeech !== 'verb') ?? entries[0];
  }
  return undefined;
}

/** After a noun the head is mostly a noun. The paradigms lack declined participles (`-geschmückten`). */
function findHeadEntry(store: LexiconStore, head: string, modifier: RankedEntry): RankedEntry | undefined {
  if (SUFFIX_PATTERN.test(head)) return undefined;
  for (const form of new Set([
    head,
    head.replace(/(?<=....(?:t|en|nd))e[mnrs]?$/, ''),
    head.replace('ß', 'ss'),
  ])) {
    const entries = findFormEntries(store, form);
    const noun =
      modifier.partOfSpeech === 'noun' && entries.find(({ partOfSpeech }) => partOfSpeech === 'noun');
    if (entries.length > 0) return noun || entries[0];
  }
  return undefined;
}

function calculateLowestScore(parts: RankedEntry[]): number {
  return Math.min(...parts.map(({ inflectedScore }) => inflectedScore));
}

function findBestSplit(store: LexiconStore, word: string, partCount: number): RankedEntry[] {
  let bestParts: RankedEntry[] = [];
  for (let index = MIN_PART_LENGTH; index <= word.length - MIN_PART_LENGTH; index++) {
    const modifier = findModifierEntry(store, word.slice(0, index));
    if (!modifier) continue;
    const remainder = word.slice(index);
    const parts = [modifier].concat(
      partCount > 2
        ? findBestSplit(store, remainder, partCount - 1)
        : (findHeadEntry(store, remainder, modifier) ?? []),
    );
    if (parts.length < partCount) continue;
    if (bestParts.length === 0 || calculateLowestScore(parts) > calculateLowestScore(bestParts))
      bestParts = parts;
  }
  return bestParts;
}

/** Returns one entry for each part of a German compound. The fewest parts win, then the most common ones. */
export function splitCompound(store: LexiconStore, word: string): RankedEntry[] {
  if (word.length > MAX_WORD_LENGTH) return [];
  for (let partCount = 2; partCount <= MAX_PART_COUNT; partCount++) {
    const parts = findBestSplit(store, word, partCount);
    if (parts.length > 0) return parts;
  }
  return [];
}
