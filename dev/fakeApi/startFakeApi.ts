import type { BookFile } from '@glosa/book-parser';
import { COLLECTION_PATHS, COLLECTION_TYPES } from '@glosa/domain';
import { ApiError } from '@glosa/server/common/apiError';
import { createBodyParser } from '@glosa/server/common/createBodyParser';
import { parseRequest } from '@glosa/server/common/parseRequest';
import { parseEdition, type Edition } from '@glosa/server/modules/catalog/import/parseEdition';
import cors from 'cors';
import express, { type ErrorRequestHandler } from 'express';
import { once } from 'node:events';
import { z } from 'zod';
import type { ReceivedMessage } from '../fakeSmtp/mailbox';
import { getListeningPort, LOOPBACK_ADDRESS } from '../network';
import { createAccountRouter } from './accountRoutes';
import type { AccountStore } from './accountStore';
import { createAuthRouter } from './authRoutes';
import { createCatalogRouter } from './catalogRoutes';
import { createFaultMiddleware, faultsSchema, type Faults } from './faults';
import { createOfflineDictionaryRouter } from './offlineDictionaryRoutes';
import { createSyncRouter } from './syncRoutes';
import { createTranslationRouter } from './translationRoutes';

export interface FakeApiOptions {
  /** Receives the e-mail that the real API would send. */
  onMessage: (message: ReceivedMessage) => void;
  host?: string;
  /** Defaults to a free port. */
  port?: number;
}

export interface FakeApi {
  url: string;
  /** Replaces the active faults, as `PUT /fake/faults` does. `{}` clears them. */
  setFaults: (faults: Faults) => void;
  /** Adds an EPUB to the catalog, which starts empty. */
  importEdition: (file: BookFile) => Promise<void>;
  close: () => Promise<void>;
}

const bodyParserErrorSchema = z.object({ type: z.string(), message: z.string() });

function convertToApiError(error: unknown): ApiError | null {
  if (error instanceof ApiError) return error;
  const { data } = bodyParserErrorSchema.safeParse(error);
  if (!data) return null;
  return new ApiError(
    data.type === 'entity.too.large' ? 'payload_too_large' : 'invalid_request',
    data.message,
  );
}

const sendError: ErrorRequestHandler = (error: unknown, _request, response, next) => {
  const apiError = convertToApiError(error);
  if (apiError) response.status(apiError.status).type('json').json(apiError.toBody());
  else next(error);
};

/** Starts an in-memory implementation of the API. */
export async function startFakeApi({
  onMessage,
  host = LOOPBACK_ADDRESS,
  port = 0,
}: FakeApiOptions): Promise<FakeApi> {
  const accounts: AccountStore = new Map();
  const editions: Edition[] = [];
  let activeFaults: Faults = {};

  const app = express();
  app.use(cors(), createBodyParser());
  app.put('/fake/faults', (request, response) => {
    activeFaults = parseRequest(faultsSchema, request.body);
    response.json(activeFaults);
  });
  app.use(createFaultMiddleware(() => activeFaults));
  app.get('/health', (_request, response) => response.json({ status: 'ok' }));
  app.use('/auth', createAuthRouter(accounts, onMessage));
  app.use('/account', createAccountRouter(accounts));
  app.use('/catalog', createCatalogRouter(editions));
  app.use('/translate', createTranslationRouter(accounts));
  app.use('/offline-dictionaries', createOfflineDictionaryRouter(accounts));
  for (const type of COLLECTION_TYPES) app.use(COLLECTION_PATHS[type], createSyncRouter(accounts, type));
  app.use((request) => {
    throw new ApiError('not_found', `Cannot ${request.method} ${request.path}`);
  });
  app.use(sendError);

  const server = app.listen(port, host);
  await once(server, 'listening');
  return {
    url: `http://${LOOPBACK_ADDRESS}:${getListeningPort(server)}`,
    setFaults(faults) {
      activeFaults = faults;
    },
    async importEdition(file) {
      editions.push(await parseEdition(file));
    },
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
