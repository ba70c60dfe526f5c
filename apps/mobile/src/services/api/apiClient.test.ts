import { expect, it } from 'vitest';
import { z } from 'zod';
import type { AppDependencies } from '../dependencies';
import { createApiClient, type ApiClient, type ApiRequest } from './apiClient';

const REQUEST: ApiRequest = { method: 'GET', path: '/health' };
const responseSchema = z.object({ status: z.string() });

function createClient(fetch: AppDependencies['fetch'], signal = new AbortController().signal): ApiClient {
  return createApiClient(
    { apiUrl: 'http://localhost/api/', fetch },
    { token: 'abc', signal, onUnauthorized: () => undefined },
  );
}

const waitForAbort: AppDependencies['fetch'] = (_url, { signal }) =>
  new Promise((_resolve, reject) => signal?.addEventListener('abort', () => reject(signal.reason)));

it('sends the token to the path under the API’s address', async () => {
  const client = createClient(async (url, { headers }) => Response.json({ url, headers }));
  expect(await client.requestJson(REQUEST, z.unknown())).toEqual({
    url: 'http://localhost/api/health',
    headers: { Authorization: 'Bearer abc' },
  });
});

it.each([
  [
    'the API’s error body',
    'email_taken',
    Response.json({ code: 'email_taken', message: '' }, { status: 409 }),
  ],
  ['a proxy’s 413 page', 'payload_too_large', new Response('<html>', { status: 413 })],
  ['a proxy’s 429 page', 'rate_limited', new Response('<html>', { status: 429 })],
  ['a proxy’s 502 page', 'invalid_response', new Response('<html>', { status: 502 })],
  ['a captive portal’s page', 'invalid_response', new Response('<html>')],
  ['JSON of another shape', 'invalid_response', Response.json({ status: 1 })],
])('reports %s as %s', async (_description, code, response) => {
  await expect(createClient(async () => response).requestJson(REQUEST, responseSchema)).rejects.toMatchObject(
    { code },
  );
});

it('does not accept a captive portal’s page as an empty response', async () => {
  const client = createClient(async () => new Response('<html>'));
  await expect(client.requestNoContent(REQUEST)).rejects.toMatchObject({ code: 'invalid_response' });
});

it('times out a body stream that ignores the abort signal', async () => {
  const client = createClient(async () => new Response(new ReadableStream()));
  const request = client.sendRequest({ ...REQUEST, timeoutMs: 1 }, (response) => response.text());
  await expect(request).rejects.toMatchObject({ code: 'unreachable' });
});

it('reports a timeout as unreachable', async () => {
  const request = createClient(waitForAbort).requestJson({ ...REQUEST, timeoutMs: 1 }, responseSchema);
  await expect(request).rejects.toMatchObject({ code: 'unreachable' });
});

it('cancels a request when the session ends', async () => {
  const controller = new AbortController();
  const request = createClient(waitForAbort, controller.signal).requestJson(REQUEST, responseSchema);

  controller.abort();

  await expect(request).rejects.toMatchObject({ code: 'canceled' });
});
