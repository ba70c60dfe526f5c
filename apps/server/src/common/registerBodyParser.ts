import { COLLECTION_PATHS, MAX_PUSH_BODY_BYTES } from '@glosa/domain';
import type { FastifyInstance } from 'fastify';

const MAX_BODY_BYTES = 16 * 1024;

export function isCollectionPath(path: string): boolean {
  return Object.values(COLLECTION_PATHS).includes(path);
}

/**
 * Parses JSON bodies. An empty body, or one of another content type, becomes `undefined`, where Fastify's default
 * is an error even on a route that reads no body. Call it before adding routes, which receive their size limit here.
 */
export function registerBodyParser(fastify: FastifyInstance): void {
  // `remove` drops a `__proto__` key, where `error` would reject a whole push for one item.
  const parseJson = fastify.getDefaultJsonParser('remove', 'remove');
  fastify.removeAllContentTypeParsers();
  fastify.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );
  fastify.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));
  fastify.addHook('onRoute', (route) => {
    route.bodyLimit = isCollectionPath(route.url) ? MAX_PUSH_BODY_BYTES : MAX_BODY_BYTES;
  });
}
