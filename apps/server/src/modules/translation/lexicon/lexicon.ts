import type { Language, LanguagePair } from '@glosa/domain';
import { mayContainKey, type LexiconStore, type LexiconTable, type RankedEntry } from '@glosa/translator';
import { rankEntries } from '../ranking/rankEntries';
import type { WordReader } from '../ranking/scoreCandidates';
import { LexiconFile } from './lexiconFile';
import {
  createFilterKey,
  createStorageKey,
  NOTICES_KEY,
  VERSION_KEY,
  type StoredTable,
} from './lexiconFormat';
import { ReadThroughCache } from './readThroughCache';

const MAX_CACHED_VALUE_BYTE_COUNT = 22_000_000;
const MAX_CACHED_HEADWORD_COUNT = 5000;
const BYTES_PER_CHAR = 2;
/** The key and the cache's own records. */
const OVERHEAD_BYTES_PER_VALUE = 150;

function estimateByteCount(value: string | false): number {
  return OVERHEAD_BYTES_PER_VALUE + (value ? value.length * BYTES_PER_CHAR : 0);
}

/** Serves a `LexiconStore` for each language pair, and ranks its entries when they are read. */
export class Lexicon {
  private readonly file: LexiconFile;
  private readonly keyFilters: Partial<Record<Language, Uint8Array>> = {};
  /** Mostly holds frequent words, which are the pivots of many headwords. False records that a key is absent. */
  private readonly valueCache = new ReadThroughCache(MAX_CACHED_VALUE_BYTE_COUNT, estimateByteCount);
  private readonly entryCache = new ReadThroughCache<RankedEntry[]>(MAX_CACHED_HEADWORD_COUNT);

  constructor(path: string) {
    this.file = new LexiconFile(path);
  }

  createStore(pair: LanguagePair): LexiconStore {
    return {
      pair,
      getEntries: (key) => this.getEntries(pair, key),
      getValue: (table, key) => this.getStoredValue(table, pair.source, key),
    };
  }

  /** Yields every key that the stores of `source` can hold. A headword can lack entries for some targets. */
  listKeys(source: Language, table: LexiconTable): Generator<string> {
    return this.file.listKeys(createStorageKey(table === 'entries' ? 'words' : table, source, ''));
  }

  /** Changes with the data, and with the code that builds or ranks it. */
  getVersion(): string {
    return this.getRequiredValue(VERSION_KEY);
  }

  getNotices(): string {
    return this.getRequiredValue(NOTICES_KEY);
  }

  close(): void {
    this.file.close();
  }

  private getRequiredValue(key: string): string {
    const value = this.file.getValue(key);
    if (value === null)
      throw new Error(`The lexicon file has no row with key "${key}". Run "npm run lexicon:build".`);
    return value;
  }

  /** Spares the query for most absent keys, such as the prefixes of a word. */
  private mayContainRow(language: Language, storageKey: string): boolean {
    this.keyFilters[language] ??= Buffer.from(this.getRequiredValue(createFilterKey(language)), 'base64');
    return mayContainKey(this.keyFilters[language], storageKey);
  }

  private getStoredValue(table: StoredTable, language: Language, key: string): string | null {
    const storageKey = createStorageKey(table, language, key);
    if (!this.mayContainRow(language, storageKey)) return null;
    const value = this.valueCache.getValue(storageKey, () => this.file.getValue(storageKey) ?? false);
    return value === false ? null : value;
  }

  private readonly readWord: WordReader = (language, key) =>
    this.getStoredValue('words', language, key) ?? '';

  private getEntries(pair: LanguagePair, key: string): RankedEntry[] {
    if (!this.mayContainRow(pair.source, createStorageKey('words', pair.source, key))) return [];
    return this.entryCache.getValue(`${pair.source}|${pair.target}|${key}`, () =>
      rankEntries(this.readWord, pair, key),
    );
  }
}
