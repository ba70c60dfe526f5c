import { lexicalEntrySchema, partOfSpeechSchema, type LanguagePair } from '@glosa/domain';
import { z } from 'zod';

export const LEXICON_TABLES = ['entries', 'expressions', 'roots', 'inflections', 'paradigms'] as const;
export type LexiconTable = (typeof LEXICON_TABLES)[number];

/** One language pair's ranked entries and its source language's morphology. */
export interface LexiconStore {
  pair: LanguagePair;
  /** Returns the text that the `read…` function of `table` decodes, or null when `key` is absent. */
  getValue: (table: LexiconTable, key: string) => string | null;
}

const rankedEntrySchema = lexicalEntrySchema.omit({ forms: true }).extend({
  /** Orders the entry when the looked-up text is its headword. Higher is better, on a natural-log scale. */
  exactScore: z.number(),
  /** Orders the entry when the looked-up text is one of its inflected forms. */
  inflectedScore: z.number(),
});
export type RankedEntry = z.infer<typeof rankedEntrySchema>;

/** `[lemma key, part of speech, root, paradigm id]`: the root plus any ending of the paradigm is a form of the lemma. */
const inflectionSchema = z.tuple([z.string(), partOfSpeechSchema.nullable(), z.string(), z.string()]);
export type Inflection = z.infer<typeof inflectionSchema>;

const rankedEntriesSchema = z.array(rankedEntrySchema);
const inflectionsSchema = z.array(inflectionSchema);
const keysSchema = z.array(z.string());

export const ENDING_SEPARATOR = '|';

function parseList<Item>(schema: z.ZodType<Item[]>, value: string | null): Item[] {
  return value === null ? [] : schema.parse(JSON.parse(value));
}

export function readEntries(store: LexiconStore, headwordKey: string): RankedEntry[] {
  return parseList(rankedEntriesSchema, store.getValue('entries', headwordKey));
}

/** Returns the headword keys of the expressions whose head word is `lemmaKey`, the most common first. */
export function readExpressionKeys(store: LexiconStore, lemmaKey: string): string[] {
  return parseList(keysSchema, store.getValue('expressions', lemmaKey));
}

export function readInflectionsByRoot(store: LexiconStore, root: string): Inflection[] {
  return parseList(inflectionsSchema, store.getValue('roots', root));
}

/** Returns the inflections whose root is not a prefix of `lemmaKey`: `went` for `go`. */
export function readIrregularInflections(store: LexiconStore, lemmaKey: string): Inflection[] {
  return parseList(inflectionsSchema, store.getValue('inflections', lemmaKey));
}

/** Returns the `maxCount` shortest endings. */
export function readEndings(store: LexiconStore, paradigmId: string, maxCount: number): string[] {
  return store.getValue('paradigms', paradigmId)?.split(ENDING_SEPARATOR, maxCount) ?? [];
}

export function hasEnding(store: LexiconStore, paradigmId: string, ending: string): boolean {
  const endings = store.getValue('paradigms', paradigmId);
  const delimitText = (text: string): string => ENDING_SEPARATOR + text + ENDING_SEPARATOR;
  return endings !== null && delimitText(endings).includes(delimitText(ending));
}
