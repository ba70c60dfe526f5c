// The child process of `runLanguageProcesses`. Arguments: <languages, joined by commas> [own entries directory]

import { pipeline } from 'node:stream/promises';
import { languageSchema, type Language } from '@glosa/domain';
import { createStorageKey } from '@glosa/server/modules/translation/lexicon/lexiconFormat';
import { generateRows } from './generateRows';
import { readOwnSenses } from './ownEntries';
import { readOwnForms } from './ownForms';

const BATCH_ROW_COUNT = 2000;

/** Yields lines, each a JSON object of storage keys and values. */
function* generateBatches(languages: Language[], ownDirectory: string | null): Generator<string> {
  const ownSenses = ownDirectory ? readOwnSenses(ownDirectory) : [];
  let members: string[] = [];
  for (const language of languages) {
    const ownForms = ownDirectory ? readOwnForms(ownDirectory, language) : [];
    for (const [table, key, value] of generateRows(language, ownSenses, ownForms)) {
      members.push(`${JSON.stringify(createStorageKey(table, language, key))}:${JSON.stringify(value)}`);
      if (members.length < BATCH_ROW_COUNT) continue;
      yield `{${members.join(',')}}\n`;
      members = [];
    }
  }
  yield `{${members.join(',')}}\n`;
}

const [languageList = '', ownDirectory = null] = process.argv.slice(2);
await pipeline(
  generateBatches(languageSchema.array().parse(languageList.split(',')), ownDirectory),
  process.stdout,
);
