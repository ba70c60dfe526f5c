/** The child process in which main loads the bundled catalog. */
import { parseServerConfig } from './config/serverConfig';
import { DatabaseService } from './database/database.service';
import { unwrapQueryError } from './database/databaseErrors';
import { loadBundledCatalog } from './modules/catalog/import/loadBundledCatalog';

try {
  const database = new DatabaseService(parseServerConfig(process.env).DATABASE_URL);
  await loadBundledCatalog(database);
  await database.onApplicationShutdown();
} catch (error) {
  console.error(String(unwrapQueryError(error)));
  process.exit(1);
}
