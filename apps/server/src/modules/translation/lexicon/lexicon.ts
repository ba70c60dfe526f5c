import type { Language, LanguagePair } from '@glosa/domain';
import type { LexiconStore, LexiconTable } from '@glosa/translator';
import { LRUCache } from 'lru-cache';
import { rankEntries } from '../ranking/rankEntries';
import { LexiconFile } from './lexiconFile';
import {
  createStorageKey,
  NOTICES_KEY,
  splitWordRecord,
  VERSION_KEY,
  type WordRecord,
} from './lexiconFormat';

const MAX_CACHED_HEADWORD_COUNT = 10_000;
const NO_ENTRIES = '[]';

/** Serves a `LexiconStore` for each language pair, and ranks its entries when they are read. */
export class Lexicon {
  private readonly file: LexiconFile;
  private readonly entryCache = new LRUCache<string, string>({ max: MAX_CACHED_HEADWORD_COUNT });

  constructor(path: string) {
    this.file = new LexiconFile(path);
  }

  createStore(pair: LanguagePair): LexiconStore {
    return {
      pair,
      getValue: (table, key) =>
        table === 'entries'
          ? this.getEntries(pair, key)
          : this.file.getValue(createStorageKey(table, pair.source, key)),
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

  private readonly readWord = (language: Language, key: string): WordRecord =>
    splitWordRecord(this.file.getValue(createStorageKey('words', language, key)));

  private getEntries(pair: LanguagePair, key: string): string | null {
    const cacheKey = `${pair.source}|${pair.target}|${key}`;
    const value = this.entryCache.get(cacheKey) ?? JSON.stringify(rankEntries(this.readWord, pair, key));
    if (value === NO_ENTRIES) return null;
    this.entryCache.set(cacheKey, value);
    return value;
  }
}
