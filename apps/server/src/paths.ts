import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

// This file and the bundle in dist/ are at the same depth, so that these paths hold for both.

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const WORKERS_DIRECTORY = fileURLToPath(new URL('../workers', import.meta.url));
export const GENERATED_DIRECTORY = fileURLToPath(new URL('../../../.generated', import.meta.url));
export const LEXICON_PATH = join(GENERATED_DIRECTORY, 'lexicon.sqlite');
export const CATALOG_DIRECTORY = join(GENERATED_DIRECTORY, 'catalog');
