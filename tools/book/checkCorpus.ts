import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { exitWithUsage } from '../exitWithUsage';
import { listMismatches, manifestSchema } from './corpusManifest';
import { readBooks } from './readBooks';

const [corpusDirectory] = process.argv.slice(2);
if (corpusDirectory === undefined) exitWithUsage('npm run book:check-corpus -- <corpus directory>');

const manifest = manifestSchema.parse(
  JSON.parse(await readFile(join(corpusDirectory, 'manifest.json'), 'utf8')),
);
let failureCount = 0;
for (const entry of manifest) {
  const mismatches = listMismatches(entry, await readBooks(join(corpusDirectory, entry.path)), manifest);
  mismatches.forEach((mismatch) => console.error(`${entry.path}: ${mismatch}`));
  if (mismatches.length > 0) failureCount++;
}
console.log(`${manifest.length - failureCount} of ${manifest.length} files match the manifest`);
process.exitCode = failureCount > 0 ? 1 : 0;
