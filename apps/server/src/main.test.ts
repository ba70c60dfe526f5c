import { createServerDependencies, type ServerDependencies } from '@glosa/dev/test/createServerDependencies';
import { confirmReset, requestResetCode } from '@glosa/dev/test/passwordReset';
import { createTestShelf } from '@glosa/dev/test/recordFactories';
import { startServerProcess, type ServerProcess } from '@glosa/dev/test/startServerProcess';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { beforeEach, describe, expect, it, vi } from 'vitest';

describe('the server process', () => {
  let dependencies: ServerDependencies;
  let server: ServerProcess;

  beforeEach(async () => {
    dependencies = await createServerDependencies();
    return dependencies.close;
  });

  beforeEach(async () => {
    server = await startServerProcess(dependencies.environment);
    return server.close;
  });

  it('logs JSON lines without secrets or looked-up text', async () => {
    const { email, password, token } = await server.createAccount();
    const text = 'serendipity';
    await server.sendRequest('POST', '/translate', { token, body: { text, source: 'en', target: 'pl' } });
    await server.sendRequest('GET', `/catalog?q=${text}`);
    const code = await requestResetCode({ ...server, mailbox: dependencies.mailbox }, email);
    await confirmReset(server, email, code);
    await server.close();

    expect(server.logLines.map((line) => JSON.parse(line))).toContainEqual(
      expect.objectContaining({ method: 'POST', path: '/auth/signup', status: 201 }),
    );
    const log = server.logLines.join('\n');
    expect([email, password, token, code, text].filter((value) => log.includes(value))).toEqual([]);
  });

  it('completes a request that is in flight at SIGTERM', async () => {
    const { token } = await server.createAccount();
    const request = createRequest(`${server.url}/shelves`, {
      method: 'PUT',
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': 'application/json',
        Expect: '100-continue',
      },
    });
    await once(request, 'continue');

    const exit = server.close();
    await vi.waitFor(() => expect(server.sendRequest('GET', '/health')).rejects.toThrow(), 10_000);
    const [response] = await once(request.end(JSON.stringify({ items: [createTestShelf()] })), 'response');
    await exit;

    expect(response.statusCode).toBe(200);
  });

  it('delivers a reset code that is pending at SIGTERM', async () => {
    const { email } = await server.createAccount();
    await server.sendRequest('POST', '/auth/reset', { body: { email } });

    await server.close();

    expect([...dependencies.mailbox.unreadMessages]).toMatchObject([{ recipient: email }]);
  });
});
