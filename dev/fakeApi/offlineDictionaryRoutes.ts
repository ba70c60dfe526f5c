import {
  createPairId,
  offlineDictionaryFileParametersSchema,
  offlineDictionaryParametersSchema,
  type LanguagePair,
  type OfflineDictionaryList,
  type OfflineDictionaryStatus,
} from '@glosa/domain';
import { ApiError } from '@glosa/server/common/apiError';
import { parseRequest } from '@glosa/server/common/parseRequest';
import {
  buildDictionary,
  type BuiltDictionary,
} from '@glosa/server/modules/offlineDictionaries/buildDictionary';
import { createNounSource } from '@glosa/translator/test/createNounSource';
import type { FastifyInstance } from 'fastify';
import { authenticateRequest, type AccountStore } from './accountStore';
import { NOUNS } from './translationRoutes';

const VERSION = 'fake';

export function registerOfflineDictionaryRoutes(app: FastifyInstance, accounts: AccountStore): void {
  const buildsByPairId = new Map<string, BuiltDictionary>();

  function listDictionaries(): OfflineDictionaryList {
    return { version: VERSION, items: Array.from(buildsByPairId.values(), ({ dictionary }) => dictionary) };
  }

  /** Answers a pair's first request with `preparing`, as the real API does. */
  function prepareDictionary(pair: LanguagePair): OfflineDictionaryStatus {
    const build = buildsByPairId.get(createPairId(pair));
    if (build) return { status: 'ready', dictionary: build.dictionary };
    const translations = Object.fromEntries(NOUNS.map((noun) => [noun[pair.source], noun[pair.target]]));
    buildsByPairId.set(createPairId(pair), buildDictionary(createNounSource(pair, translations), VERSION));
    return { status: 'preparing' };
  }

  app.get('/offline-dictionaries', (request) => {
    authenticateRequest(accounts, request);
    return listDictionaries();
  });

  app.post('/offline-dictionaries/:source/:target', (request) => {
    authenticateRequest(accounts, request);
    return prepareDictionary(parseRequest(offlineDictionaryParametersSchema, request.params));
  });

  app.get('/offline-dictionaries/files/:sha256', (request, reply) => {
    authenticateRequest(accounts, request);
    const { sha256 } = parseRequest(offlineDictionaryFileParametersSchema, request.params);
    const build = [...buildsByPairId.values()].find(({ dictionary }) => dictionary.sha256 === sha256);
    if (!build) throw new ApiError('not_found', `No offline dictionary has sha256 ${sha256}`);
    reply.header('Content-Encoding', 'gzip').send(build.gzipContent);
  });
}
