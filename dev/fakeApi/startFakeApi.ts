import { fastifyCors } from '@fastify/cors';
import type { BookFile } from '@glosa/book-parser';
import { COLLECTION_TYPES } from '@glosa/domain';
import { ApiError, createClientError, MIN_SERVER_ERROR_STATUS } from '@glosa/server/common/apiError';
import { CORS_METHODS, FASTIFY_OPTIONS } from '@glosa/server/common/fastifyOptions';
import { parseRequest } from '@glosa/server/common/parseRequest';
import { registerBodyParser } from '@glosa/server/common/registerBodyParser';
import { sendApiError } from '@glosa/server/common/sendApiError';
import { parseEdition, type Edition } from '@glosa/server/modules/catalog/import/parseEdition';
import { fastify, type FastifyError } from 'fastify';
import type { ReceivedMessage } from '../fakeSmtp/mailbox';
import { getListeningPort, LOOPBACK_ADDRESS } from '../network';
import { registerAccountRoutes } from './accountRoutes';
import type { AccountStore } from './accountStore';
import { registerAuthRoutes } from './authRoutes';
import { registerCatalogRoutes } from './catalogRoutes';
import { createFaultHook, FAULTS_PATH, faultsSchema, type Faults } from './faults';
import { registerOfflineDictionaryRoutes } from './offlineDictionaryRoutes';
import { registerSyncRoutes } from './syncRoutes';
import { registerTranslationRoutes } from './translationRoutes';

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

function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode && error.statusCode < MIN_SERVER_ERROR_STATUS) {
    return createClientError(error.statusCode, error.message);
  }
  console.error(error);
  return new ApiError('internal_error', error.message);
}

/** Starts an in-memory implementation of the API. */
export async function startFakeApi({
  onMessage,
  host = LOOPBACK_ADDRESS,
  port = 0,
}: FakeApiOptions): Promise<FakeApi> {
  const accounts: AccountStore = new Map();
  const editions: Edition[] = [];
  let activeFaults: Faults = {};

  const app = fastify({ ...FASTIFY_OPTIONS, forceCloseConnections: true });
  await app.register(fastifyCors, { methods: CORS_METHODS });
  registerBodyParser(app);
  app.addHook(
    'preHandler',
    createFaultHook(() => activeFaults),
  );
  app.setErrorHandler<FastifyError | ApiError>((error, _request, reply) =>
    sendApiError(reply, convertToApiError(error)),
  );
  app.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `Cannot ${request.method} ${request.url}`);
  });

  app.put(FAULTS_PATH, (request) => {
    activeFaults = parseRequest(faultsSchema, request.body);
    return activeFaults;
  });
  app.get('/health', () => ({ status: 'ok' }));
  registerAuthRoutes(app, accounts, onMessage);
  registerAccountRoutes(app, accounts);
  registerCatalogRoutes(app, editions);
  registerTranslationRoutes(app, accounts);
  registerOfflineDictionaryRoutes(app, accounts);
  for (const type of COLLECTION_TYPES) registerSyncRoutes(app, accounts, type);

  await app.listen({ port, host });
  return {
    url: `http://${LOOPBACK_ADDRESS}:${getListeningPort(app.server)}`,
    setFaults(faults) {
      activeFaults = faults;
    },
    async importEdition(file) {
      editions.push(await parseEdition(file));
    },
    close: () => app.close(),
  };
}
