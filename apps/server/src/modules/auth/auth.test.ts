import { runStatement } from '@glosa/dev/database/databaseAdministration';
import { confirmReset, requestResetCode } from '@glosa/dev/test/passwordReset';
import { createTestWord } from '@glosa/dev/test/recordFactories';
import { setSystemTime } from '@glosa/dev/test/setSystemTime';
import { startTestServer, type TestServer } from '@glosa/dev/test/startTestServer';
import { createSyncClient } from '@glosa/dev/test/syncClient';
import { days, minutes } from '@nestjs/throttler';
import { beforeAll, describe, expect, it } from 'vitest';
import { calculateSha256 } from './calculateSha256';
import { ExpiredRowCleanupService } from './expiredRowCleanup.service';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

async function dumpDatabase(): Promise<string> {
  return JSON.stringify(
    await runStatement(server.databaseUrl, "SELECT schema_to_xml('public', true, true, '')"),
  );
}

async function getSessionStatus(token: string): Promise<number> {
  return (await server.sendRequest('GET', '/account', { token })).status;
}

describe('sessions', () => {
  it('expires a session after 90 days without a request', async () => {
    const { token } = await server.createAccount();

    setSystemTime(Date.now() + days(90));

    expect(await getSessionStatus(token)).toBe(401);
  });

  it('extends a session on use', async () => {
    const { token } = await server.createAccount();
    setSystemTime(Date.now() + days(60));
    await getSessionStatus(token);

    setSystemTime(Date.now() + days(60));

    expect(await getSessionStatus(token)).toBe(200);
  });

  it('deletes only the expired sessions in a cleanup', async () => {
    const expiredAccount = await server.createAccount();
    setSystemTime(Date.now() + days(90));
    const activeAccount = await server.createAccount();

    await server.app.get(ExpiredRowCleanupService).deleteExpiredRows();

    expect(await dumpDatabase()).not.toContain(calculateSha256(expiredAccount.token));
    expect(await getSessionStatus(activeAccount.token)).toBe(200);
  });
});

describe('password reset', () => {
  it('expires a code after 15 minutes', async () => {
    const { email } = await server.createAccount();
    const code = await requestResetCode(server, email);

    setSystemTime(Date.now() + minutes(15));

    expect((await confirmReset(server, email, code)).body).toMatchObject({ code: 'invalid_reset_code' });
  });

  it.each([
    ['uk', 'cs', 'Код для скидання пароля в Glosa'],
    [null, 'cs-CZ', 'Kód pro obnovení hesla v aplikaci Glosa'],
    [null, 'ja', 'Your Glosa password reset code'],
  ] as const)(
    'localizes the message for uiLanguage %s and Accept-Language %s',
    async (uiLanguage, header, expectedSubject) => {
      const { email } = await server.createAccount({ uiLanguage });

      await server.sendRequest('POST', '/auth/reset', {
        body: { email },
        headers: { 'Accept-Language': header },
      });

      expect((await server.mailbox.readMessage(email)).subject).toBe(expectedSubject);
    },
  );
});

describe('stored credentials', () => {
  it('accepts a password in another Unicode normalization form', async () => {
    const { email } = await server.createAccount({ password: 'žluťoučký kůň' });

    const response = await server.sendRequest('POST', '/auth/signin', {
      body: { email, password: 'žluťoučký kůň'.normalize('NFD') },
    });

    expect(response.status).toBe(200);
  });

  it('stores no password, token or reset code in plain text', async () => {
    const { email, password, token } = await server.createAccount();
    const code = await requestResetCode(server, email);

    const dump = await dumpDatabase();

    expect([email, password, token, code].filter((value) => dump.includes(value))).toEqual([email]);
  });
});

describe('account deletion', () => {
  /** Returns the values by which the tables refer to the new user. */
  async function populateAccount(): Promise<{ token: string; references: string[] }> {
    const { user, email, token, pushRecords } = await createSyncClient(server);
    const word = createTestWord(user.id);
    await pushRecords('/words', [word]);
    await requestResetCode(server, email);
    return { token, references: [user.id, word.id, email, calculateSha256(email), calculateSha256(token)] };
  }

  it("removes every row of the user and none of another user's", async () => {
    const [deletedAccount, otherAccount] = await Promise.all([populateAccount(), populateAccount()]);

    await server.sendRequest('DELETE', '/account', { token: deletedAccount.token });

    const dump = await dumpDatabase();
    const references = [...deletedAccount.references, ...otherAccount.references];
    expect(references.filter((value) => dump.includes(value))).toEqual(otherAccount.references);
  });
});
