import { existsSync } from 'node:fs';
import type { DatabaseService } from '../../../database/database.service';
import { CATALOG_DIRECTORY } from '../../../paths';
import { listEpubPaths, readEpubFile } from './epubFiles';
import { importEdition } from './importEdition';

export async function loadBundledCatalog(database: DatabaseService): Promise<void> {
  if (!existsSync(CATALOG_DIRECTORY)) {
    throw new Error(
      `${CATALOG_DIRECTORY} does not exist. Run npm run catalog:build, or set LOAD_BUNDLED_CATALOG=false.`,
    );
  }
  for (const path of await listEpubPaths(CATALOG_DIRECTORY)) {
    await importEdition(database, await readEpubFile(path), 'bundled');
  }
}
