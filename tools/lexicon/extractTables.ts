import { parseArgs } from 'node:util';
import { LANGUAGES } from '@glosa/domain';
import { exitWithUsage } from '../exitWithUsage';
import { extractForms } from './extraction/extractForms';
import { extractFrequencies } from './extraction/extractFrequencies';
import { extractPairs } from './extraction/extractPairs';
import { FORM_SOURCES, PAIR_SOURCES } from './sources';
import { writeFormTable, writeFrequencyTable, writePairTable } from './tables';

const [inputDirectory, namePrefix = ''] = parseArgs({ allowPositionals: true }).positionals;
if (!inputDirectory) exitWithUsage('npm run lexicon:extract -- <input directory> [table name prefix]');

async function extractTable<Row>(
  name: string,
  readRows: () => Row[] | Promise<Row[]>,
  writeRows: (rows: Row[]) => void,
): Promise<void> {
  if (!name.startsWith(namePrefix)) return;
  const rows = await readRows();
  if (rows.length === 0) throw new Error(`The source of table ${name} yielded 0 rows`);
  writeRows(rows);
  console.log(`${name}: ${rows.length} rows`);
}

for (const source of PAIR_SOURCES) {
  await extractTable(
    `pairs/${source.id}`,
    () => extractPairs(source, inputDirectory),
    (rows) => writePairTable(source.id, rows),
  );
}
for (const source of FORM_SOURCES) {
  await extractTable(
    `forms/${source.id}`,
    () => extractForms(source, inputDirectory),
    (rows) => writeFormTable(source.id, rows),
  );
}
for (const language of LANGUAGES) {
  await extractTable(
    `frequencies/${language}`,
    () => extractFrequencies(language, inputDirectory),
    (forms) => writeFrequencyTable(language, forms),
  );
}
