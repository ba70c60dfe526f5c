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
import type { FastifyInstance } from 'fastify';
import { randomUUID } from 'node:crypto';
import type { ReceivedMessage } from '../fakeSmtp/mailbox';
import { authenticateRequest, createSession, type AccountStore, type FakeAccount } from './accountStore';

export function registerAuthRoutes(
  app: FastifyInstance,
  accounts: AccountStore,
  onMessage: (message: ReceivedMessage) => void,
): void {
  app.post('/auth/signup', (request, reply) => {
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
    reply.status(201).send(createSession(account));
  });

  app.post('/auth/signin', (request, reply) => {
    const { email, password } = parseRequest(signInRequestSchema, request.body);
    const account = accounts.get(email);
    if (account?.password !== password) throw new AuthError('invalid_credentials');
    reply.send(createSession(account));
  });

  app.post('/auth/refresh', (request, reply) => {
    const { account, token } = authenticateRequest(accounts, request);
    reply.send({ token, user: serializeUser(account), serverTime: Date.now() });
  });

  app.post('/auth/signout', (request, reply) => {
    const { account, token } = authenticateRequest(accounts, request);
    account.tokens.delete(token);
    reply.status(204).send();
  });

  app.post('/auth/reset', (request, reply) => {
    const account = accounts.get(parseRequest(resetRequestSchema, request.body).email);
    if (account) {
      account.resetCode = createResetCode();
      const message = createResetMessage(account.resetCode, account.settings.uiLanguage ?? 'en');
      onMessage({ recipient: account.email, ...message });
    }
    reply.status(204).send();
  });

  app.post('/auth/reset/confirm', (request, reply) => {
    const { email, code, password } = parseRequest(resetConfirmRequestSchema, request.body);
    const account = accounts.get(email);
    if (account?.resetCode !== code) throw new AuthError('invalid_reset_code');
    account.password = password;
    account.resetCode = null;
    account.tokens.clear();
    reply.send(createSession(account));
  });
}
