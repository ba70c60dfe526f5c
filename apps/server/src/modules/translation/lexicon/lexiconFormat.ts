import type { Language } from '@glosa/domain';
import type { SourceTable } from '@glosa/translator';

// The lexicon is one SQLite table, `lexicon (key, value)`. This module is shared by its writer and its reader.

/** `words` holds the unranked evidence that `entries` derives from. The other tables are stored as served. */
export type StoredTable = SourceTable | 'words';

/** The hash of the build's inputs. */
export const VERSION_KEY = 'version';
/** The licenses and credits of the sources, as Markdown. */
export const NOTICES_KEY = 'notices';

export function createStorageKey(table: StoredTable, language: Language, key: string): string {
  return `${table.charAt(0)}${language}:${key}`;
}

/** Returns the key of the row that holds the `createKeyFilter` of a language's storage keys, in Base64. */
export function createFilterKey(language: Language): string {
  return `filter:${language}`;
}
