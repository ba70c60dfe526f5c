import { settingsSchema } from '@glosa/domain';
import { parseRequest } from '@glosa/server/common/parseRequest';
import { mergePushedSettings, serializeUser } from '@glosa/server/modules/account/userSettings';
import { Router } from 'express';
import { authenticateRequest, type AccountStore } from './accountStore';

export function createAccountRouter(accounts: AccountStore): Router {
  const router = Router();

  router.get('/', (request, response) => {
    response.json(serializeUser(authenticateRequest(accounts, request).account));
  });

  router.put('/', (request, response) => {
    const { account } = authenticateRequest(accounts, request);
    const pushedSettings = parseRequest(settingsSchema, request.body);
    account.settings = mergePushedSettings(account.settings, pushedSettings, Date.now());
    response.json(serializeUser(account));
  });

  router.delete('/', (request, response) => {
    accounts.delete(authenticateRequest(accounts, request).account.email);
    response.status(204).end();
  });

  return router;
}
