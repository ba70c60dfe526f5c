import { ConsoleLogger, Logger } from '@nestjs/common';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { parseServerConfig } from './config/serverConfig';
import { createServer } from './createServer';
import { unwrapQueryError } from './database/databaseErrors';
import { TranslationService } from './modules/translation/translation.service';
import { BUNDLED_CATALOG_PROCESS_PATH } from './paths';

const LOG_CONTEXT = 'Server';

/** Parsing the books in this process would leave about 120 MB resident. */
async function runBundledCatalogProcess(): Promise<void> {
  await promisify(execFile)(process.execPath, [...process.execArgv, BUNDLED_CATALOG_PROCESS_PATH]);
}

try {
  const config = parseServerConfig(process.env);
  const app = await createServer(config);
  await app.get(TranslationService).startWorker();
  if (config.LOAD_BUNDLED_CATALOG) await runBundledCatalogProcess();
  app.enableShutdownHooks();
  await app.listen(config.PORT, config.HOST);
  new Logger(LOG_CONTEXT).log('Server listening', { url: await app.getUrl() });
} catch (error) {
  new ConsoleLogger(LOG_CONTEXT, { json: true }).fatal(unwrapQueryError(error));
  process.exit(1);
}
