import { fileURLToPath } from 'node:url';

// This file and the bundle in dist/ are at the same depth, so that these paths hold for both.

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const WORKERS_DIRECTORY = fileURLToPath(new URL('../workers', import.meta.url));
export const GENERATED_DIRECTORY = fileURLToPath(new URL('../../../.generated', import.meta.url));
export const LEXICON_PATH = fileURLToPath(new URL('../../../.generated/lexicon.sqlite', import.meta.url));
export const CATALOG_DIRECTORY = fileURLToPath(new URL('../../../.generated/catalog', import.meta.url));
