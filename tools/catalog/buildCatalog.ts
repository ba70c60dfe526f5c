import { CATALOG_DIRECTORY } from '@glosa/server/paths';
import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { calculateInputDigest } from '../calculateInputDigest';
import { listBookNames, readBookDefinition } from './bookDefinition';

const INPUT_PATHS = [
  // Stands for the source texts, the fonts and the libraries.
  'package-lock.json',
  'data/catalog',
  'tools/catalog',
  'packages/book-parser/src',
  'packages/cover/src',
  'apps/server/src/modules/catalog/import',
];
const DIGEST_FILE_NAME = 'inputs.sha256';

/** Builds beside `CATALOG_DIRECTORY`, so that a failed build leaves no partial catalog. */
async function writeCatalog(inputDigest: string): Promise<void> {
  // Loading the parser, sharp and the fonts takes longer than the check for an up-to-date catalog.
  const { buildEpub } = await import('./epub/buildEpub');
  const outputDirectory = `${CATALOG_DIRECTORY}.partial`;
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  for (const bookName of listBookNames()) {
    writeFileSync(join(outputDirectory, `${bookName}.epub`), await buildEpub(readBookDefinition(bookName)));
  }
  writeFileSync(join(outputDirectory, DIGEST_FILE_NAME), inputDigest);
  rmSync(CATALOG_DIRECTORY, { recursive: true, force: true });
  renameSync(outputDirectory, CATALOG_DIRECTORY);
}

const inputDigest = calculateInputDigest(INPUT_PATHS);
const digestPath = join(CATALOG_DIRECTORY, DIGEST_FILE_NAME);
if (existsSync(digestPath) && readFileSync(digestPath, 'utf8') === inputDigest) {
  console.log(`${CATALOG_DIRECTORY} is up to date`);
} else {
  await writeCatalog(inputDigest);
  console.log(`Built ${CATALOG_DIRECTORY} in ${Math.round(process.uptime())} s`);
}
