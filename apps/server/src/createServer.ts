import { fastifyAccepts } from '@fastify/accepts';
import { fastifyCompress } from '@fastify/compress';
import { fastifyEtag } from '@fastify/etag';
import { ConsoleLogger, StandardSchemaValidationPipe } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { AppModule } from './app.module';
import { ApiError } from './common/apiError';
import { ApiErrorFilter } from './common/apiError.filter';
import { CORS_METHODS, FASTIFY_OPTIONS } from './common/fastifyOptions';
import { formatIssues } from './common/formatIssues';
import { logRequest } from './common/logRequest';
import { isCollectionPath, registerBodyParser } from './common/registerBodyParser';
import type { ServerConfig } from './config/serverConfig';

function createAdapter(config: ServerConfig): FastifyAdapter {
  const adapter = new FastifyAdapter({
    ...FASTIFY_OPTIONS,
    // A hop count is safe only while clients cannot reach the process directly (docs/deployment.md).
    trustProxy: (_address, hopIndex) => hopIndex < config.TRUST_PROXY_HOPS,
  });
  const fastify = adapter.getInstance();
  // Unlike a Fastify hook, the listener also sees the requests that the router rejects.
  fastify.server.prependListener('request', logRequest);
  registerBodyParser(fastify);
  fastify.addHook('onRoute', (route) => {
    if (!isCollectionPath(route.url)) route.compress = false;
  });
  return adapter;
}

async function registerMiddleware(app: NestFastifyApplication, config: ServerConfig): Promise<void> {
  app.enableCors({ origin: config.CORS_ORIGINS, methods: CORS_METHODS, exposedHeaders: ['Retry-After'] });
  // Catalog covers are embedded by other origins.
  app.useSecurityHeaders({ crossOriginResourcePolicy: { policy: 'cross-origin' } });
  await app.register(fastifyCompress, { globalDecompression: false });
  await app.register(fastifyEtag, { weak: true });
  await app.register(fastifyAccepts);
}

function serveOpenApiDocument(app: NestFastifyApplication): void {
  const header = new DocumentBuilder().setTitle('Glosa API').addBearerAuth().build();
  SwaggerModule.setup('openapi', app, () => SwaggerModule.createDocument(app, header), {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'openapi.json',
  });
}

/** Returns the application on a migrated database. The caller starts it with `listen`. */
export async function createServer(config: ServerConfig): Promise<NestFastifyApplication> {
  const adapter = createAdapter(config);
  const app = await NestFactory.create<NestFastifyApplication>(AppModule.forRoot(config), adapter, {
    logger: new ConsoleLogger({ json: true, flattenParams: true, logLevels: [config.LOG_LEVEL] }),
    bodyParser: false,
    abortOnError: false,
  });
  await registerMiddleware(app, config);
  app.useGlobalFilters(new ApiErrorFilter());
  app.useGlobalPipes(
    new StandardSchemaValidationPipe({
      exceptionFactory: (issues) => new ApiError('invalid_request', formatIssues(issues)),
    }),
  );
  serveOpenApiDocument(app);
  return app;
}
