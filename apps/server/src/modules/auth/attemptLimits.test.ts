import { createUniqueEmail, type ApiClient, type ApiResponse } from '@glosa/dev/test/apiClient';
import { confirmReset, requestResetCode } from '@glosa/dev/test/passwordReset';
import { setSystemTime } from '@glosa/dev/test/setSystemTime';
import { startTestServer, type TestServer } from '@glosa/dev/test/startTestServer';
import { minutes } from '@nestjs/throttler';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';

const WRONG_PASSWORD = 'wrong-password';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ TRUST_PROXY_HOPS: '1' });
  return server.close;
});

function signIn(
  api: ApiClient,
  email: string,
  password: string,
  forwardedFor = '192.0.2.1',
): Promise<ApiResponse> {
  return api.sendRequest('POST', '/auth/signin', {
    body: { email, password },
    headers: { 'X-Forwarded-For': forwardedFor },
  });
}

/** Returns the statuses in ascending order. */
async function sendInParallel(
  requestCount: number,
  sendRequest: () => Promise<ApiResponse>,
): Promise<number[]> {
  const responses = await Promise.all(Array.from({ length: requestCount }, sendRequest));
  return responses.map(({ status }) => status).sort();
}

function failSignIns(email: string, attemptCount: number): Promise<number[]> {
  return sendInParallel(attemptCount, () => signIn(server, email, WRONG_PASSWORD));
}

describe('sign-in attempts', () => {
  it('allows 10 parallel failures for an unknown address', async () => {
    expect(await failSignIns(createUniqueEmail(), 12)).toEqual([...Array(10).fill(401), 429, 429]);
  });

  it('refuses the correct password for 15 minutes after 10 failures', async () => {
    const { email, password } = await server.createAccount();
    setSystemTime(Date.now());
    await failSignIns(email, 10);

    const response = await signIn(server, email, password);
    setSystemTime(Date.now() + minutes(15));

    expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
    expect(response.headers.get('Retry-After')).toBe('900');
    expect((await signIn(server, email, password)).status).toBe(200);
  });

  it('does not lock out another client address', async () => {
    const { email, password } = await server.createAccount();
    await failSignIns(email, 110);

    expect((await signIn(server, email, password, '192.0.2.2')).status).toBe(200);
  });

  it('clears the failures on success', async () => {
    const { email, password } = await server.createAccount();
    await failSignIns(email, 9);
    await signIn(server, email, password);

    expect(await failSignIns(email, 1)).toEqual([401]);
  });

  it('shares the count between servers on one database', async () => {
    const otherServer = await startTestServer({ DATABASE_URL: server.databaseUrl, TRUST_PROXY_HOPS: '1' });
    onTestFinished(otherServer.close);
    const email = createUniqueEmail();
    await failSignIns(email, 10);

    expect((await signIn(otherServer, email, WRONG_PASSWORD)).status).toBe(429);
  });
});

describe('reset attempts', () => {
  function failConfirmations(email: string, correctCode: string): Promise<number[]> {
    const wrongCode = correctCode === '00000000' ? '11111111' : '00000000';
    return sendInParallel(5, () => confirmReset(server, email, wrongCode));
  }

  it('refuses the correct code after 5 wrong ones', async () => {
    const { email } = await server.createAccount();
    const code = await requestResetCode(server, email);
    await failConfirmations(email, code);

    expect((await confirmReset(server, email, code)).status).toBe(429);
  });

  it('accepts a new code after 5 wrong ones', async () => {
    const { email } = await server.createAccount();
    await failConfirmations(email, await requestResetCode(server, email));

    expect((await confirmReset(server, email, await requestResetCode(server, email))).status).toBe(200);
  });

  it.each([true, false])('allows 5 requests an hour when hasAccount is %s', async (hasAccount) => {
    const email = createUniqueEmail();
    if (hasAccount) await server.createAccount({ email });

    const statuses = await sendInParallel(6, () =>
      server.sendRequest('POST', '/auth/reset', { body: { email } }),
    );

    expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
  });
});

describe('requests of one client address', () => {
  it.each([
    ['ignores X-Forwarded-For without a proxy', '0', '192.0.2.1', '192.0.2.2', 429],
    ['counts the clients behind a proxy separately', '1', '192.0.2.1', '192.0.2.2', 401],
    ['ignores an address that the client prepends', '1', '192.0.2.1', '192.0.2.2, 192.0.2.1', 429],
    ['counts an IPv6 subnet as one client', '1', '2001:db8::1', '2001:db8::2', 429],
  ])('%s', async (_title, proxyHops, firstHeader, secondHeader, expectedStatus) => {
    const api = await startTestServer({ TRUST_PROXY_HOPS: proxyHops, AUTH_REQUESTS_PER_MINUTE: '1' });
    onTestFinished(api.close);
    await signIn(api, createUniqueEmail(), WRONG_PASSWORD, firstHeader);

    const response = await signIn(api, createUniqueEmail(), WRONG_PASSWORD, secondHeader);

    expect(response.status).toBe(expectedStatus);
  });
});
