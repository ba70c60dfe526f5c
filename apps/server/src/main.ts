import { ConsoleLogger, Logger } from '@nestjs/common';
import { parseServerConfig } from './config/serverConfig';
import { createServer } from './createServer';
import { DatabaseService } from './database/database.service';
import { unwrapQueryError } from './database/databaseErrors';
import { loadBundledCatalog } from './modules/catalog/import/loadBundledCatalog';

const LOG_CONTEXT = 'Server';

try {
  const config = parseServerConfig(process.env);
  const app = await createServer(config);
  if (config.LOAD_BUNDLED_CATALOG) await loadBundledCatalog(app.get(DatabaseService));
  app.enableShutdownHooks();
  await app.listen(config.PORT, config.HOST);
  new Logger(LOG_CONTEXT).log('Server listening', { url: await app.getUrl() });
} catch (error) {
  new ConsoleLogger(LOG_CONTEXT, { json: true }).fatal(unwrapQueryError(error));
  process.exit(1);
}
