import { ConsoleLogger, Logger } from '@nestjs/common';
import { parseServerConfig } from './config/serverConfig';
import { createServer } from './createServer';
import { unwrapQueryError } from './database/databaseErrors';

const LOG_CONTEXT = 'Server';

try {
  const config = parseServerConfig(process.env);
  const app = await createServer(config);
  app.enableShutdownHooks();
  await app.listen(config.PORT, config.HOST);
  new Logger(LOG_CONTEXT).log('Server listening', { url: await app.getUrl() });
} catch (error) {
  new ConsoleLogger(LOG_CONTEXT, { json: true }).fatal(unwrapQueryError(error));
  process.exit(1);
}
