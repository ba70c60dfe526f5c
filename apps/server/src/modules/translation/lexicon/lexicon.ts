import type { Language, LanguagePair } from '@glosa/domain';
import type { LexiconStore, LexiconTable } from '@glosa/translator';
import { LRUCache } from 'lru-cache';
import { rankEntries } from '../ranking/rankEntries';
import type { WordReader } from '../ranking/scoreCandidates';
import { LexiconFile } from './lexiconFile';
import {
  createStorageKey,
  NOTICES_KEY,
  splitWordRecord,
  VERSION_KEY,
  type StoredTable,
} from './lexiconFormat';

const MAX_CACHED_VALUE_COUNT = 30_000;
const MAX_CACHED_CHAR_COUNT = 4_000_000;

/** Serves a `LexiconStore` for each language pair, and ranks its entries when they are read. */
export class Lexicon {
  private readonly file: LexiconFile;
  /** False records that a key is absent, as most prefixes of a word are. */
  private readonly cache = new LRUCache<string, string | false>({
    max: MAX_CACHED_VALUE_COUNT,
    maxSize: MAX_CACHED_CHAR_COUNT,
    sizeCalculation: (value, key) => key.length + (value ? value.length : 0),
  });

  constructor(path: string) {
    this.file = new LexiconFile(path);
  }

  createStore(pair: LanguagePair): LexiconStore {
    return {
      pair,
      getValue: (table, key) =>
        table === 'entries' ? this.getEntries(pair, key) : this.getStoredValue(table, pair.source, key),
    };
  }

  /** Yields every key that the stores of `source` can hold. An `entries` key can be null for some targets. */
  listKeys(source: Language, table: LexiconTable): Generator<string> {
    return this.file.listKeys(createStorageKey(table === 'entries' ? 'words' : table, source, ''));
  }

  /** Changes with the data, and with the code that builds or ranks it. */
  getVersion(): string {
    return this.file.getValue(VERSION_KEY) ?? '';
  }

  getNotices(): string {
    return this.file.getValue(NOTICES_KEY) ?? '';
  }

  close(): void {
    this.file.close();
  }

  private getCachedValue(cacheKey: string, loadValue: () => string | null): string | null {
    let value = this.cache.get(cacheKey);
    if (value === undefined) {
      value = loadValue() ?? false;
      this.cache.set(cacheKey, value);
    }
    return value === false ? null : value;
  }

  private getStoredValue(table: StoredTable, language: Language, key: string): string | null {
    const storageKey = createStorageKey(table, language, key);
    return this.getCachedValue(storageKey, () => this.file.getValue(storageKey));
  }

  private readonly readWord: WordReader = (language, key) =>
    splitWordRecord(this.file.getValue(createStorageKey('words', language, key)));

  private getEntries(pair: LanguagePair, key: string): string | null {
    return this.getCachedValue(`${pair.source}|${pair.target}|${key}`, () => {
      const entries = rankEntries(this.readWord, pair, key);
      return entries.length > 0 ? JSON.stringify(entries) : null;
    });
  }
}
