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
import { Router } from 'express';
import { authenticateRequest, type AccountStore } from './accountStore';
import { NOUNS } from './translationRoutes';

const VERSION = 'fake';

export function createOfflineDictionaryRouter(accounts: AccountStore): Router {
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

  return Router()
    .use((request, _response, next) => {
      authenticateRequest(accounts, request);
      next();
    })
    .get('/', (_request, response) => response.json(listDictionaries()))
    .post('/:source/:target', (request, response) =>
      response.json(prepareDictionary(parseRequest(offlineDictionaryParametersSchema, request.params))),
    )
    .get('/files/:sha256', (request, response) => {
      const { sha256 } = parseRequest(offlineDictionaryFileParametersSchema, request.params);
      const build = [...buildsByPairId.values()].find(({ dictionary }) => dictionary.sha256 === sha256);
      if (!build) throw new ApiError('not_found', `No offline dictionary has sha256 ${sha256}`);
      response.set('Content-Encoding', 'gzip').send(build.gzipContent);
    });
}
