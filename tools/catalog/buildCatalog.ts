import { CATALOG_DIRECTORY } from '@glosa/server/paths';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT_DIRECTORY } from '../lexicon/paths';
import { listBookNames, readBookDefinition } from './bookDefinition';

const INPUT_DIRECTORIES = [
  'data/catalog',
  'tools/catalog',
  'packages/book-parser/src',
  'packages/cover/src',
  'apps/server/src/modules/catalog/import',
];
const INPUT_FILE_NAME = /(?<!\.test)\.(?:ts|json)$/;
const DIGEST_FILE_NAME = 'inputs.sha256';

/** The lockfile stands for the source texts, the fonts and the libraries. */
function calculateInputDigest(): string {
  const inputPaths = INPUT_DIRECTORIES.flatMap((directory) =>
    readdirSync(join(ROOT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
      .filter((path) => INPUT_FILE_NAME.test(path))
      .map((path) => join(directory, path)),
  );
  const hash = createHash('sha256');
  for (const path of ['package-lock.json', ...inputPaths.sort()]) {
    hash.update(path).update(readFileSync(join(ROOT_DIRECTORY, path)));
  }
  return hash.digest('hex');
}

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

const inputDigest = calculateInputDigest();
const digestPath = join(CATALOG_DIRECTORY, DIGEST_FILE_NAME);
if (existsSync(digestPath) && readFileSync(digestPath, 'utf8') === inputDigest) {
  console.log(`${CATALOG_DIRECTORY} is up to date`);
} else {
  await writeCatalog(inputDigest);
  console.log(`Built ${CATALOG_DIRECTORY} in ${Math.round(process.uptime())} s`);
}
