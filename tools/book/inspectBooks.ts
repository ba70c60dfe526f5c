import { parseArgs } from 'node:util';
import { exitWithUsage } from '../exitWithUsage';
import { describeBlock, describeSummary, describeToc, listBlocks } from './describeBook';
import { readBooks } from './readBooks';

const { values: options, positionals: paths } = parseArgs({
  options: { toc: { type: 'boolean' }, blocks: { type: 'boolean' } },
  allowPositionals: true,
});
if (paths.length === 0) exitWithUsage('npm run book:inspect -- [--toc] [--blocks] <file>...');

for (const path of paths) {
  for (const result of await readBooks(path)) {
    if ('error' in result) {
      console.error(`${result.fileName}: ${result.error.code}: ${result.error.message}`);
      process.exitCode = 1;
      continue;
    }
    const { fileName, book } = result;
    const tocLines = options.toc ? describeToc(book) : [];
    const blockLines = options.blocks ? listBlocks(book).map(describeBlock) : [];
    console.log([fileName, ...describeSummary(book), ...tocLines, ...blockLines].join('\n'));
  }
}
