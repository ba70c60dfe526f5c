import { settingsSchema } from '@glosa/domain';
import { parseRequest } from '@glosa/server/common/parseRequest';
import { mergePushedSettings, serializeUser } from '@glosa/server/modules/account/userSettings';
import type { FastifyInstance } from 'fastify';
import { authenticateRequest, type AccountStore } from './accountStore';

export function registerAccountRoutes(app: FastifyInstance, accounts: AccountStore): void {
  app.get('/account', (request, reply) => {
    reply.send(serializeUser(authenticateRequest(accounts, request).account));
  });

  app.put('/account', (request, reply) => {
    const { account } = authenticateRequest(accounts, request);
    const pushedSettings = parseRequest(settingsSchema, request.body);
    account.settings = mergePushedSettings(account.settings, pushedSettings, Date.now());
    reply.send(serializeUser(account));
  });

  app.delete('/account', (request, reply) => {
    accounts.delete(authenticateRequest(accounts, request).account.email);
    reply.status(204).send();
  });
}
