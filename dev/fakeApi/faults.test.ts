import { beforeEach, describe, expect, it } from 'vitest';
import { printMessage } from '../fakeSmtp/mailbox';
import { createApiClient, type ApiClient } from '../test/apiClient';
import { startFakeApi, type FakeApi } from './startFakeApi';

describe('fake API faults', () => {
  let fakeApi: FakeApi;
  let client: ApiClient;

  beforeEach(async () => {
    fakeApi = await startFakeApi({ onMessage: printMessage });
    client = createApiClient(fakeApi.url);
    return fakeApi.close;
  });

  it('answers 401 to a valid token when failure is unauthorized', async () => {
    const { token } = await client.createAccount();

    fakeApi.setFaults({ failure: 'unauthorized' });

    expect((await client.sendRequest('GET', '/books', { token })).status).toBe(401);
  });

  it('closes the connection when failure is disconnect', async () => {
    fakeApi.setFaults({ failure: 'disconnect' });

    await expect(client.sendRequest('GET', '/health')).rejects.toThrow('fetch failed');
  });

  it("delays a response past the client's timeout", async () => {
    fakeApi.setFaults({ delayMs: 60_000 });

    const response = fetch(`${fakeApi.url}/health`, { signal: AbortSignal.timeout(200) });

    await expect(response).rejects.toMatchObject({ name: 'TimeoutError' });
  });

  it('fails only the paths under pathPrefix', async () => {
    fakeApi.setFaults({ failure: 'service_unavailable', pathPrefix: '/catalog' });

    expect((await client.sendRequest('GET', '/catalog')).status).toBe(503);
    expect((await client.sendRequest('GET', '/health')).status).toBe(200);
  });

  it('replaces the faults on PUT /fake/faults', async () => {
    fakeApi.setFaults({ failure: 'disconnect' });

    await client.sendRequest('PUT', '/fake/faults', { body: { failure: 'internal_error' } });

    expect((await client.sendRequest('GET', '/health')).status).toBe(500);
  });
});
