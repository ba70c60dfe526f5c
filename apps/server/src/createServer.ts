import { COLLECTION_PATHS } from '@glosa/domain';
import { ConsoleLogger, StandardSchemaValidationPipe } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import compression from 'compression';
import helmet from 'helmet';
import { AppModule } from './app.module';
import { ApiError } from './common/apiError';
import { ApiErrorFilter } from './common/apiError.filter';
import { createBodyParser } from './common/createBodyParser';
import { formatIssues } from './common/formatIssues';
import { logRequest } from './common/logRequest';
import { StablePrototypeAdapter } from './common/stablePrototype.adapter';
import type { ServerConfig } from './config/serverConfig';

/** Longer than the 60 seconds for which proxies commonly reuse an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

function registerMiddleware(app: NestExpressApplication, config: ServerConfig): void {
  app.set('trust proxy', config.TRUST_PROXY_HOPS);
  app.use(logRequest);
  // Catalog covers are embedded by other origins.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.enableCors({ origin: config.CORS_ORIGINS, exposedHeaders: ['Retry-After'] });
  app.use(Object.values(COLLECTION_PATHS), compression());
  app.use(createBodyParser());
}

function serveOpenApiDocument(app: NestExpressApplication): void {
  const header = new DocumentBuilder().setTitle('Glosa API').addBearerAuth().build();
  SwaggerModule.setup('openapi', app, () => SwaggerModule.createDocument(app, header), {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'openapi.json',
  });
}

/** Returns the application on a migrated database. The caller starts it with `listen`. */
export async function createServer(config: ServerConfig): Promise<NestExpressApplication> {
  const adapter = new StablePrototypeAdapter();
  const app = await NestFactory.create<NestExpressApplication>(AppModule.forRoot(config), adapter, {
    logger: new ConsoleLogger({ json: true, flattenParams: true, logLevels: [config.LOG_LEVEL] }),
    bodyParser: false,
    abortOnError: false,
  });
  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  registerMiddleware(app, config);
  app.useGlobalFilters(new ApiErrorFilter());
  app.useGlobalPipes(
    new StandardSchemaValidationPipe({
      exceptionFactory: (issues) => new ApiError('invalid_request', formatIssues(issues)),
    }),
  );
  serveOpenApiDocument(app);
  return app;
}
