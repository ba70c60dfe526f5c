import { createTestShelf } from '@glosa/dev/test/recordFactories';
import { startTestServer, type TestServer } from '@glosa/dev/test/startTestServer';
import { beforeAll, describe, expect, it } from 'vitest';

describe('createServer', () => {
  let server: TestServer;

  beforeAll(async () => {
    server = await startTestServer({ CORS_ORIGINS: 'https://preview.example' });
    return server.close;
  });

  it.each([
    ['https://preview.example', 'https://preview.example'],
    ['https://other.example', null],
  ])('answers origin %s with Access-Control-Allow-Origin %s', async (origin, expectedHeader) => {
    const { headers } = await server.sendRequest('GET', '/books', { headers: { Origin: origin } });

    expect(headers.get('Access-Control-Allow-Origin')).toBe(expectedHeader);
  });

  it.each(['PUT', 'DELETE'])('allows %s in a preflight response', async (method) => {
    const { headers } = await server.sendRequest('OPTIONS', '/account', {
      headers: { Origin: 'https://preview.example', 'Access-Control-Request-Method': method },
    });

    expect(headers.get('Access-Control-Allow-Methods')).toContain(method);
  });

  it.each([
    ['Keep-Alive', 'timeout=65'],
    ['X-Content-Type-Options', 'nosniff'],
    ['Cross-Origin-Resource-Policy', 'cross-origin'],
  ])('sends the header %s: %s', async (name, expectedValue) => {
    expect((await server.sendRequest('GET', '/health')).headers.get(name)).toBe(expectedValue);
  });

  it('compresses a sync response', async () => {
    const { token } = await server.createAccount();
    const body = { items: Array.from({ length: 20 }, () => createTestShelf()) };

    const { headers } = await server.sendRequest('PUT', '/shelves', {
      token,
      body,
      headers: { 'Accept-Encoding': 'gzip' },
    });

    expect(headers.get('Content-Encoding')).toBe('gzip');
  });

  it.each(['/account', '/words'])('forbids caching GET %s', async (path) => {
    const { token } = await server.createAccount();

    expect((await server.sendRequest('GET', path, { token })).headers.get('Cache-Control')).toBe('no-store');
  });

  it.each([
    [['/auth/signup', 'post', 'requestBody'], ['password', 'minLength'], 8],
    [['/shelves', 'get', 'responses', '200'], ['items', 'items', 'properties', 'name', 'maxLength'], 40],
  ])('derives the OpenAPI schema at %j from zod', async (bodyPath, propertyPath, expectedValue) => {
    const { body } = await server.sendRequest('GET', '/openapi.json');

    const schemaPath = ['paths', ...bodyPath, 'content', 'application/json', 'schema', 'properties'];
    expect(body).toHaveProperty([...schemaPath, ...propertyPath], expectedValue);
  });
});
