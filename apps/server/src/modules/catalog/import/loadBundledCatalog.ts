import type { BookFile } from '@glosa/book-parser';
import { existsSync } from 'node:fs';
import type { DatabaseService } from '../../../database/database.service';
import { CATALOG_DIRECTORY } from '../../../paths';
import { listEpubPaths, readEpubFile } from './epubFiles';
import { importEdition } from './importEdition';

export async function readBundledFiles(): Promise<BookFile[]> {
  if (!existsSync(CATALOG_DIRECTORY)) {
    throw new Error(
      `${CATALOG_DIRECTORY} does not exist. Run npm run catalog:build, or set LOAD_BUNDLED_CATALOG=false.`,
    );
  }
  return Promise.all((await listEpubPaths(CATALOG_DIRECTORY)).map(readEpubFile));
}

export async function loadBundledCatalog(database: DatabaseService): Promise<void> {
  for (const file of await readBundledFiles()) await importEdition(database, file, 'bundled');
}
