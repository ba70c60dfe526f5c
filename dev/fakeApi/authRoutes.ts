import {
  resetConfirmRequestSchema,
  resetRequestSchema,
  signInRequestSchema,
  signUpRequestSchema,
} from '@glosa/domain';
import { parseRequest } from '@glosa/server/common/parseRequest';
import { createInitialSettings, serializeUser } from '@glosa/server/modules/account/userSettings';
import { AuthError } from '@glosa/server/modules/auth/authError';
import { createResetCode } from '@glosa/server/modules/auth/createResetCode';
import { createResetMessage } from '@glosa/server/modules/auth/resetMessage';
import { Router } from 'express';
import { randomUUID } from 'node:crypto';
import type { ReceivedMessage } from '../fakeSmtp/mailbox';
import { authenticateRequest, createSession, type AccountStore, type FakeAccount } from './accountStore';

export function createAuthRouter(
  accounts: AccountStore,
  onMessage: (message: ReceivedMessage) => void,
): Router {
  const router = Router();

  router.post('/signup', (request, response) => {
    const { email, password, ...settingsFields } = parseRequest(signUpRequestSchema, request.body);
    if (accounts.has(email)) throw new AuthError('email_taken');
    const account: FakeAccount = {
      email,
      password,
      createdAt: new Date(),
      settings: createInitialSettings(randomUUID(), settingsFields, Date.now()),
      resetCode: null,
      tokens: new Set(),
      records: [],
    };
    accounts.set(email, account);
    response.status(201).json(createSession(account));
  });

  router.post('/signin', (request, response) => {
    const { email, password } = parseRequest(signInRequestSchema, request.body);
    const account = accounts.get(email);
    if (account?.password !== password) throw new AuthError('invalid_credentials');
    response.json(createSession(account));
  });

  router.post('/refresh', (request, response) => {
    const { account, token } = authenticateRequest(accounts, request);
    response.json({ token, user: serializeUser(account), serverTime: Date.now() });
  });

  router.post('/signout', (request, response) => {
    const { account, token } = authenticateRequest(accounts, request);
    account.tokens.delete(token);
    response.status(204).end();
  });

  router.post('/reset', (request, response) => {
    const account = accounts.get(parseRequest(resetRequestSchema, request.body).email);
    if (account) {
      account.resetCode = createResetCode();
      const message = createResetMessage(account.resetCode, account.settings.uiLanguage ?? 'en');
      onMessage({ recipient: account.email, ...message });
    }
    response.status(204).end();
  });

  router.post('/reset/confirm', (request, response) => {
    const { email, code, password } = parseRequest(resetConfirmRequestSchema, request.body);
    const account = accounts.get(email);
    if (account?.resetCode !== code) throw new AuthError('invalid_reset_code');
    account.password = password;
    account.resetCode = null;
    account.tokens.clear();
    response.json(createSession(account));
  });

  return router;
}
