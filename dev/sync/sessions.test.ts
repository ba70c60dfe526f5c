import { requestSignIn } from '@glosa/mobile/src/services/account/authRequests';
import { createApiClient } from '@glosa/mobile/src/services/api/apiClient';
import type { AppDependencies } from '@glosa/mobile/src/services/dependencies';
import { updateRecord } from '@glosa/mobile/src/services/records/updateRecord';
import type { UserSession } from '@glosa/mobile/src/services/session/userSession';
import { getUserDirectory } from '@glosa/mobile/src/services/storageKeys';
import { createSyncEngine } from '@glosa/mobile/src/services/sync/syncEngine';
import { createAuthStore } from '@glosa/mobile/src/stores/authStore';
import { createTestDependencies } from '@glosa/mobile/test/testDependencies';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import type { TestAccount } from '../test/apiClient';
import { createTestShelf } from '../test/recordFactories';
import { startTestServer, type TestServer } from '../test/startTestServer';

const NETWORK_ERROR = new TypeError('Network request failed');
const ALL_DATA = { hasKeys: true, hasRecords: true, hasFiles: true };
const NO_DATA = { hasKeys: false, hasRecords: false, hasFiles: false };

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

/** Starts a device whose signed-in user has a file and a shelf that is not synced. */
async function startSignedInDevice() {
  const deviceFetch = vi.fn<AppDependencies['fetch']>((url, init) => fetch(url, init));
  const dependencies = createTestDependencies({ apiUrl: server.url, fetch: deviceFetch });
  const auth = createAuthStore(dependencies);

  async function signIn({ email, password }: TestAccount): Promise<UserSession> {
    await auth
      .getState()
      .startSession(await requestSignIn(createApiClient(dependencies), { email, password }));
    const { session } = auth.getState();
    if (!session) throw new Error('startSession opened no session');
    return session;
  }

  const account = await server.createAccount();
  const session = await signIn(account);
  await updateRecord(session, 'shelf', createTestShelf('Gothic'));
  await dependencies.fileStorage.writeFile(`${getUserDirectory(account.user.id)}/book.txt`, 'text');
  return { auth, account, session, deviceFetch, signIn };
}

async function inspectStorage({ user, dependencies }: UserSession): Promise<typeof ALL_DATA> {
  const { keyValueStorage, recordStorage, fileStorage } = dependencies;
  return {
    hasKeys: (await keyValueStorage.getAllKeys()).some((key) => key.includes(user.id)),
    hasRecords: (await recordStorage.readRecords({ userId: user.id, type: 'shelf' }, '', 1)).length > 0,
    hasFiles: (await fileStorage.listDirectory(getUserDirectory(user.id))).length > 0,
  };
}

async function restartApp({ dependencies }: UserSession): Promise<UserSession | null> {
  const auth = createAuthStore(dependencies);
  await auth.getState().restoreSession();
  return auth.getState().session;
}

it('stays signed in after a failed sync and a restart while offline', async () => {
  const { account, session, deviceFetch } = await startSignedInDevice();
  deviceFetch.mockRejectedValue(NETWORK_ERROR);

  await createSyncEngine(session).requestSync();

  expect((await restartApp(session))?.user.email).toBe(account.email);
});

it('ends the session after a 401', async () => {
  const { auth, account, session } = await startSignedInDevice();
  await server.sendRequest('POST', '/auth/signout', { token: session.token });

  await createSyncEngine(session).requestSync();

  expect(auth.getState()).toMatchObject({ session: null, expiredSessionEmail: account.email });
});

it('pushes the queue of an expired session after the next sign-in', async () => {
  const { account, session, signIn } = await startSignedInDevice();
  await server.sendRequest('POST', '/auth/signout', { token: session.token });
  await createSyncEngine(session).requestSync();

  await createSyncEngine(await signIn(account)).requestSync();

  const response = await server.sendRequest('GET', '/shelves', { token: account.token });
  expect(response.body).toMatchObject({ items: [{ name: 'Gothic' }] });
});

describe('signing out', () => {
  it('revokes the token', async () => {
    const { auth, session } = await startSignedInDevice();

    await auth.getState().endSession();

    await expect
      .poll(() => server.sendRequest('GET', '/account', { token: session.token }), { timeout: 30_000 })
      .toMatchObject({ status: 401 });
  });

  it('works offline and keeps the local data', async () => {
    const { auth, session, deviceFetch } = await startSignedInDevice();
    deviceFetch.mockRejectedValue(NETWORK_ERROR);

    await auth.getState().endSession();

    expect(await restartApp(session)).toBeNull();
    expect(await inspectStorage(session)).toEqual(ALL_DATA);
  });

  it('leaves no record or queue entry to the next user', async () => {
    const { auth, signIn } = await startSignedInDevice();
    await auth.getState().endSession();

    const { tables, syncQueue } = await signIn(await server.createAccount());

    expect([tables.shelf.listRecords(), syncQueue.countEntries()]).toEqual([[], 0]);
  });
});

describe('deleting the account', () => {
  it('removes its keys, records and files, and signs out', async () => {
    const { auth, session } = await startSignedInDevice();

    await auth.getState().deleteAccount();

    expect(await inspectStorage(session)).toEqual(NO_DATA);
    expect(await restartApp(session)).toBeNull();
  });

  it('keeps another user’s data', async () => {
    const { auth, session, signIn } = await startSignedInDevice();
    await signIn(await server.createAccount());

    await auth.getState().deleteAccount();

    expect(await inspectStorage(session)).toEqual(ALL_DATA);
  });

  it('removes nothing while offline', async () => {
    const { auth, session, deviceFetch } = await startSignedInDevice();
    deviceFetch.mockRejectedValue(NETWORK_ERROR);

    await expect(auth.getState().deleteAccount()).rejects.toMatchObject({ code: 'unreachable' });

    expect(await inspectStorage(session)).toEqual(ALL_DATA);
    expect(auth.getState().session).toBe(session);
  });

  it('removes the data at the next request when the response was lost', async () => {
    const { auth, session, deviceFetch } = await startSignedInDevice();
    deviceFetch.mockImplementationOnce((url, init) =>
      fetch(url, init).then(() => Promise.reject(NETWORK_ERROR)),
    );
    await expect(auth.getState().deleteAccount()).rejects.toMatchObject({ code: 'unreachable' });

    await createSyncEngine(session).requestSync();

    await expect.poll(() => inspectStorage(session)).toEqual(NO_DATA);
  });

  it('completes an interrupted removal at the next start', async () => {
    const { auth, session } = await startSignedInDevice();
    vi.spyOn(session.dependencies.fileStorage, 'deleteDirectory').mockRejectedValueOnce(
      new Error('I/O error'),
    );
    await expect(auth.getState().deleteAccount()).rejects.toThrow('I/O error');

    await restartApp(session);

    await expect.poll(() => inspectStorage(session)).toEqual(NO_DATA);
  });
});
