import { findFormEntries } from './findWordEntries';
import type { LexiconStore, RankedEntry } from './lexiconStore';

const MIN_PART_LENGTH = 3;
const MAX_COMPOUND_LENGTH = 36;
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

type ModifierFinder = (modifier: string) => RankedEntry | undefined;

/** Caches its results, because the splits of one word share their modifiers. */
function createModifierFinder(store: LexiconStore): ModifierFinder {
  const entriesByModifier = new Map<string, RankedEntry | undefined>();
  return (modifier) => {
    if (!entriesByModifier.has(modifier)) entriesByModifier.set(modifier, findModifierEntry(store, modifier));
    return entriesByModifier.get(modifier);
  };
}

/** The paradigms lack declined participles (`-geschmückten`). */
function findHeadEntries(store: LexiconStore, head: string): RankedEntry[] {
  if (SUFFIX_PATTERN.test(head)) return [];
  for (const form of new Set([
    head,
    head.replace(/(?<=....(?:t|en|nd))e[mnrs]?$/, ''),
    head.replace('ß', 'ss'),
  ])) {
    const entries = findFormEntries(store, form);
    if (entries.length > 0) return entries;
  }
  return [];
}

function listSplits(text: string): [start: string, end: string][] {
  const splits: [string, string][] = [];
  for (let index = MIN_PART_LENGTH; index <= text.length - MIN_PART_LENGTH; index++) {
    splits.push([text.slice(0, index), text.slice(index)]);
  }
  return splits;
}

function listSingleModifiers(findModifier: ModifierFinder, text: string): RankedEntry[][] {
  const entry = findModifier(text);
  return entry ? [[entry]] : [];
}

function listModifierPairs(findModifier: ModifierFinder, text: string): RankedEntry[][] {
  return listSplits(text).flatMap(([start, end]) => {
    const first = findModifier(start);
    const second = first && findModifier(end);
    return first && second ? [[first, second]] : [];
  });
}

/** After a noun the head is mostly a noun. */
function appendHead(modifiers: RankedEntry[], headEntries: RankedEntry[]): RankedEntry[] {
  const nouns =
    modifiers.at(-1)?.partOfSpeech === 'noun'
      ? headEntries.filter(({ partOfSpeech }) => partOfSpeech === 'noun')
      : [];
  return modifiers.concat([...nouns, ...headEntries].slice(0, 1));
}

function calculateLowestScore(parts: RankedEntry[]): number {
  return Math.min(...parts.map(({ inflectedScore }) => inflectedScore));
}

/** Returns one entry for each part of a German compound. Two parts win over three, then the most common ones. */
export function splitCompound(store: LexiconStore, word: string): RankedEntry[] {
  if (word.length > MAX_COMPOUND_LENGTH) return [];
  const heads = listSplits(word)
    .map(([start, end]) => ({ start, entries: findHeadEntries(store, end) }))
    .filter(({ entries }) => entries.length > 0);
  const findModifier = createModifierFinder(store);
  for (const listModifiers of [listSingleModifiers, listModifierPairs]) {
    const [bestParts] = heads
      .flatMap(({ start, entries }) =>
        listModifiers(findModifier, start).map((modifiers) => appendHead(modifiers, entries)),
      )
      .sort((left, right) => calculateLowestScore(right) - calculateLowestScore(left));
    if (bestParts) return bestParts;
  }
  return [];
}
