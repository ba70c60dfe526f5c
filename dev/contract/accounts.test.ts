import { authResponseSchema, updateSettings } from '@glosa/domain';
import { beforeAll, describe, expect, it } from 'vitest';
import { createUniqueEmail, type ApiResponse } from '../test/apiClient';
import { API_IMPLEMENTATIONS, type ContractApi } from '../test/apiImplementations';
import { confirmReset, NEW_PASSWORD, requestResetCode } from '../test/passwordReset';

describe.each(API_IMPLEMENTATIONS)('$name API', ({ startApi }) => {
  let api: ContractApi;

  beforeAll(async () => {
    api = await startApi();
    return api.close;
  });

  function signIn(email: string, password: string): Promise<ApiResponse> {
    return api.sendRequest('POST', '/auth/signin', { body: { email, password } });
  }

  function getAccount(token: string): Promise<ApiResponse> {
    return api.sendRequest('GET', '/account', { token });
  }

  describe('POST /auth/signup', () => {
    it('returns a token that opens the new account', async () => {
      const { token } = await api.createAccount({ email: ' Ola@Example.com ' });

      expect(await getAccount(token)).toMatchObject({ status: 200, body: { email: 'ola@example.com' } });
    });

    it('stores the optional settings', async () => {
      const { user } = await api.createAccount({ defaultTargetLang: 'cs', timezone: 'Europe/Prague' });

      expect(user).toMatchObject({
        defaultSourceLang: 'en',
        defaultTargetLang: 'cs',
        timezone: 'Europe/Prague',
      });
    });

    it('gives default settings timestamp 0', async () => {
      const { user } = await api.createAccount();

      expect(user.updatedAt).toEqual({ uiLanguage: 0, languagePair: 0, timezone: 0 });
    });

    it('rejects a registered address in another letter case', async () => {
      const { email, password } = await api.createAccount();

      const response = await api.sendRequest('POST', '/auth/signup', {
        body: { email: email.toUpperCase(), password },
      });

      expect(response).toMatchObject({ status: 409, body: { code: 'email_taken' } });
    });

    it.each([
      ['email', 'not-an-address'],
      ['email', 'a\u0000@example.com'],
      ['password', '1234567'],
      ['password', 'x'.repeat(257)],
      ['defaultTargetLang', 'en'],
    ])('names an invalid %s in its error (case %#)', async (field, value) => {
      const body = { email: createUniqueEmail(), password: 'test-password', [field]: value };

      expect(await api.sendRequest('POST', '/auth/signup', { body })).toMatchObject({
        status: 400,
        body: { code: 'invalid_request', message: expect.stringContaining(`${field}: `) },
      });
    });
  });

  describe('POST /auth/signin', () => {
    it('ignores the letter case and surrounding spaces of email', async () => {
      const { email, password, user } = await api.createAccount();

      expect(await signIn(` ${email.toUpperCase()} `, password)).toMatchObject({
        status: 200,
        body: { user },
      });
    });

    it('answers a wrong password and an unknown address identically', async () => {
      const { email } = await api.createAccount();

      const { status, body } = await signIn(email, 'wrong-password');

      expect({ status, body }).toMatchObject({ status: 401, body: { code: 'invalid_credentials' } });
      expect(await signIn(createUniqueEmail(), 'wrong-password')).toMatchObject({ status, body });
    });

    it('distinguishes passwords that differ only after 72 bytes', async () => {
      const prefix = 'ż'.repeat(40);
      const { email } = await api.createAccount({ password: `${prefix}a` });

      expect((await signIn(email, `${prefix}b`)).status).toBe(401);
      expect((await signIn(email, `${prefix}a`)).status).toBe(200);
    });
  });

  describe('sessions', () => {
    it('keeps the previous token valid after a refresh', async () => {
      const { token, user } = await api.createAccount();

      const response = await api.sendRequest('POST', '/auth/refresh', { token });

      expect(response).toMatchObject({ status: 200, body: { token, user, serverTime: expect.any(Number) } });
      expect((await getAccount(token)).status).toBe(200);
    });

    it('resolves each of several parallel requests to its own user', async () => {
      const [first, second] = await Promise.all([api.createAccount(), api.createAccount()]);

      const responses = await Promise.all([second.token, 'unknown-token', first.token].map(getAccount));

      expect(responses).toMatchObject([{ body: second.user }, { status: 401 }, { body: first.user }]);
    });

    it('ends only the session that signs out', async () => {
      const { token, email, password } = await api.createAccount();
      const otherSession = authResponseSchema.parse((await signIn(email, password)).body);

      expect((await api.sendRequest('POST', '/auth/signout', { token })).status).toBe(204);

      expect((await getAccount(token)).status).toBe(401);
      expect((await getAccount(otherSession.token)).status).toBe(200);
    });
  });

  describe('password reset', () => {
    it('replaces the password', async () => {
      const { email, password } = await api.createAccount();

      await confirmReset(api, email, await requestResetCode(api, email));

      expect((await signIn(email, password)).status).toBe(401);
      expect((await signIn(email, NEW_PASSWORD)).status).toBe(200);
    });

    it('replaces every session with a new one', async () => {
      const { email, token } = await api.createAccount();

      const { body } = await confirmReset(api, email, await requestResetCode(api, email));

      expect((await getAccount(token)).status).toBe(401);
      expect((await getAccount(authResponseSchema.parse(body).token)).status).toBe(200);
    });

    it('accepts a code once, also from parallel requests', async () => {
      const { email } = await api.createAccount();
      const code = await requestResetCode(api, email);

      const responses = await Promise.all([confirmReset(api, email, code), confirmReset(api, email, code)]);

      expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
    });

    it('invalidates a code when it sends the next one', async () => {
      const { email } = await api.createAccount();
      const firstCode = await requestResetCode(api, email);
      await requestResetCode(api, email);

      expect((await confirmReset(api, email, firstCode)).body).toMatchObject({ code: 'invalid_reset_code' });
    });

    it("rejects another account's code", async () => {
      const [owner, otherUser] = await Promise.all([api.createAccount(), api.createAccount()]);
      const code = await requestResetCode(api, otherUser.email);

      expect((await confirmReset(api, owner.email, code)).body).toMatchObject({ code: 'invalid_reset_code' });
    });

    it('answers 204 to a request for an unknown address', async () => {
      const response = await api.sendRequest('POST', '/auth/reset', { body: { email: createUniqueEmail() } });

      expect(response.status).toBe(204);
    });

    it('answers invalid_reset_code to a confirmation for an unknown address', async () => {
      const response = await confirmReset(api, createUniqueEmail(), '12345678');

      expect(response).toMatchObject({ status: 400, body: { code: 'invalid_reset_code' } });
    });
  });

  describe('/account', () => {
    it('merges the settings of two devices by field group', async () => {
      const { token, user } = await api.createAccount();
      await api.sendRequest('PUT', '/account', {
        token,
        body: updateSettings(user, { uiLanguage: 'uk' }, 2000),
      });

      const response = await api.sendRequest('PUT', '/account', {
        token,
        body: updateSettings(user, { defaultTargetLang: 'de' }, 1000),
      });

      expect(response.body).toMatchObject({ email: user.email, uiLanguage: 'uk', defaultTargetLang: 'de' });
      expect((await getAccount(token)).body).toEqual(response.body);
    });

    it("rejects settings with another user's id", async () => {
      const [owner, otherUser] = await Promise.all([api.createAccount(), api.createAccount()]);
      const body = updateSettings(owner.user, { uiLanguage: 'cs' }, 1000);

      const response = await api.sendRequest('PUT', '/account', { token: otherUser.token, body });

      expect(response.status).toBe(400);
      expect((await getAccount(owner.token)).body).toEqual(owner.user);
    });

    it('invalidates the session and the password on deletion', async () => {
      const { token, email, password } = await api.createAccount();

      expect((await api.sendRequest('DELETE', '/account', { token })).status).toBe(204);

      expect((await getAccount(token)).status).toBe(401);
      expect((await signIn(email, password)).status).toBe(401);
    });
  });
});
