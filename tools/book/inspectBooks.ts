import { statSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { isArchiveFileName } from '@glosa/book-parser';
import { exitWithUsage } from '../exitWithUsage';
import { describeBook, type DetailOptions } from './describeBook';
import { readBooks } from './readBooks';

function printFailure(file: string, errorCode: string): void {
  console.log(JSON.stringify({ file, errorCode }));
  process.exitCode = 1;
}

async function inspectFile(path: string, options: DetailOptions): Promise<void> {
  for (const result of await readBooks(path)) {
    const isArchiveEntry = isArchiveFileName(path) && !isArchiveFileName(result.fileName);
    const file = isArchiveEntry ? `${path}/${result.fileName}` : path;
    if ('error' in result) printFailure(file, result.error.code);
    else console.log(JSON.stringify({ file, ...describeBook(result.book, options) }));
  }
}

const { values, positionals: paths } = parseArgs({
  options: { text: { type: 'boolean' }, toc: { type: 'boolean' }, blocks: { type: 'boolean' } },
  allowPositionals: true,
});
if (paths.length === 0) exitWithUsage('npm run book:inspect -- [--text] [--toc] [--blocks] <file>...');

for (const path of paths) {
  if (statSync(path, { throwIfNoEntry: false })?.isFile()) await inspectFile(path, values);
  else printFailure(path, 'file_not_found');
}
