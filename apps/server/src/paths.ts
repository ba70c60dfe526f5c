import { extname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

// This file and the bundle in dist/ are at the same depth, so that these paths hold for both.

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const WORKERS_DIRECTORY = fileURLToPath(new URL('../workers', import.meta.url));
export const GENERATED_DIRECTORY = fileURLToPath(new URL('../../../.generated', import.meta.url));
export const LEXICON_PATH = join(GENERATED_DIRECTORY, 'lexicon.sqlite');
export const CATALOG_DIRECTORY = join(GENERATED_DIRECTORY, 'catalog');
export const LEXICON_LICENSES_DIRECTORY = fileURLToPath(
  new URL('../../../data/lexicon/licences', import.meta.url),
);

/** An entry point is `.ts` in the source, and `.js` in the bundle. */
function resolveEntryPoint(name: string): string {
  return fileURLToPath(new URL(name + extname(import.meta.url), import.meta.url));
}

export const BUNDLED_CATALOG_PROCESS_PATH = resolveEntryPoint('bundledCatalogProcess');
export const DICTIONARY_BUILD_PROCESS_PATH = resolveEntryPoint('dictionaryBuildProcess');
export const TRANSLATION_WORKER_PATH = resolveEntryPoint('translationWorker');
