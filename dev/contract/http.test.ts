import { COLLECTION_PATHS, MAX_PUSH_BODY_BYTES } from '@glosa/domain';
import { beforeAll, describe, expect, it } from 'vitest';
import { API_IMPLEMENTATIONS, type ContractApi } from '../test/apiImplementations';

const PROTECTED_ROUTES = [
  { method: 'POST', path: '/auth/refresh' },
  { method: 'POST', path: '/auth/signout' },
  { method: 'POST', path: '/translate' },
  { method: 'DELETE', path: '/account' },
  ...['/account', ...Object.values(COLLECTION_PATHS)].flatMap((path) => [
    { method: 'GET', path },
    { method: 'PUT', path },
  ]),
];

describe.each(API_IMPLEMENTATIONS)('$name API', ({ startApi }) => {
  let api: ContractApi;

  beforeAll(async () => {
    api = await startApi();
    return api.close;
  });

  describe.each(PROTECTED_ROUTES)('$method $path', ({ method, path }) => {
    it.each([
      ['no token', undefined],
      ['an unknown token', 'unknown-token'],
    ])('answers 401 to %s', async (_title, token) => {
      const response = await api.sendRequest(method, path, { token });

      expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
    });
  });

  it('answers GET /health without a token', async () => {
    expect(await api.sendRequest('GET', '/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
  });

  it('answers not_found to an unknown path', async () => {
    expect(await api.sendRequest('GET', '/unknown')).toMatchObject({
      status: 404,
      body: { code: 'not_found' },
    });
  });

  it('answers payload_too_large to a body over 16 KiB', async () => {
    const response = await api.sendRequest('POST', '/auth/signin', {
      body: { email: 'x'.repeat(16 * 1024) },
    });

    expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
  });

  it('answers payload_too_large to a push that is still uploading', async () => {
    const { token } = await api.createAccount();
    const body = { items: ['x'.repeat(4 * MAX_PUSH_BODY_BYTES)] };

    const response = await api.sendRequest('PUT', '/words', { token, body });

    expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
  });

  describe.each([
    ['POST', '/auth/signout'],
    ['DELETE', '/account'],
  ])('%s %s', (method, path) => {
    it.each<Record<string, string>>([
      {},
      { 'Content-Type': 'application/json' },
      { 'Content-Type': 'application/x-www-form-urlencoded' },
    ])('accepts an empty body with headers %j', async (headers) => {
      const { token } = await api.createAccount();

      expect((await api.sendRequest(method, path, { token, headers })).status).toBe(204);
    });
  });

  it.each([
    ['200 characters', 'x'.repeat(200), 'id: Too big'],
    ['201 characters', 'x'.repeat(201), 'max param length'],
    ['malformed percent-encoding', '%E0%A4%A', 'not a valid url component'],
  ])('answers invalid_request to a path parameter with %s', async (_title, id, expectedMessage) => {
    const { body } = await api.sendRequest('GET', `/catalog/${id}/epub`);

    expect(body).toEqual({ code: 'invalid_request', message: expect.stringContaining(expectedMessage) });
  });

  it.each([
    ['malformed JSON', 'application/json', '{"email":'],
    ['an empty body', 'application/json', ''],
    ['an unsupported charset', 'application/json; charset=koi8-r', '{}'],
    ['a form body', 'application/x-www-form-urlencoded', 'email=ola@example.com&password=test-password'],
  ])('answers invalid_request to %s', async (_title, contentType, body) => {
    const response = await fetch(`${api.url}/auth/signin`, {
      method: 'POST',
      headers: { 'Content-Type': contentType },
      body,
    });

    expect(await response.json()).toMatchObject({ code: 'invalid_request' });
  });
});
