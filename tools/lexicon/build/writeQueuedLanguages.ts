import type { Language } from '@glosa/domain';
import { createFilterKey, createStorageKey } from '@glosa/server/modules/translation/lexicon/lexiconFormat';
import { createKeyFilter } from '@glosa/translator';
import { readOwnSenses } from '../own/ownEntries';
import { readOwnForms } from '../own/ownForms';
import type { StoredValue } from '../rows/encodeMorphology';
import { generateRows } from '../rows/generateRows';
import type { LexiconRow, LexiconWriter } from './lexiconWriter';

/** Yields a row for each of `values`, then the filter of their keys. */
function* encodeRows(language: Language, values: Iterable<StoredValue>): Generator<LexiconRow> {
  const storageKeys: string[] = [];
  for (const [table, key, value] of values) {
    const storageKey = createStorageKey(table, language, key);
    storageKeys.push(storageKey);
    yield [storageKey, value];
  }
  yield [createFilterKey(language), Buffer.from(createKeyFilter(storageKeys)).toString('base64')];
}

/** Builds source languages until the queue of `writer` is empty. None depends on another. */
export function writeQueuedLanguages(writer: LexiconWriter, ownDirectory: string | null): void {
  const ownSenses = ownDirectory ? readOwnSenses(ownDirectory) : [];
  for (let language = writer.dequeueLanguage(); language; language = writer.dequeueLanguage()) {
    const ownForms = ownDirectory ? readOwnForms(ownDirectory, language) : [];
    writer.insertRows(encodeRows(language, generateRows(language, ownSenses, ownForms)));
  }
}
