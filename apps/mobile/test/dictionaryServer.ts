import { createHash } from 'node:crypto';
import type { LanguagePair, OfflineDictionary } from '@glosa/domain';
import { encodeDictionary } from '@glosa/translator';
import { createNounSource } from '@glosa/translator/test/createNounSource';
import type { AppDependencies } from '../src/services/dependencies';

export const DICTIONARY_PAIR: LanguagePair = { source: 'en', target: 'pl' };

/** Serves one offline dictionary and no other route. A test changes its fields. */
export interface DictionaryServer {
  version: string;
  content: Uint8Array;
  isPreparing: boolean;
  /** Sent instead of `content`. */
  responseBody?: Uint8Array<ArrayBuffer> | ReadableStream<Uint8Array>;
  fetch: AppDependencies['fetch'];
}

export function encodeNouns(translationsByLemma: Record<string, string>): Uint8Array {
  return encodeDictionary(createNounSource(DICTIONARY_PAIR, translationsByLemma));
}

function createResponse(
  { version, content, isPreparing, responseBody }: DictionaryServer,
  url: string,
): Response {
  const dictionary: OfflineDictionary = {
    ...DICTIONARY_PAIR,
    version,
    byteCount: content.length,
    sha256: createHash('sha256').update(content).digest('hex'),
    downloadByteCount: 3_200_000,
  };
  if (url.endsWith('/offline-dictionaries')) return Response.json({ version, items: [dictionary] });
  if (url.endsWith('/offline-dictionaries/en/pl'))
    return Response.json(isPreparing ? { status: 'preparing' } : { status: 'ready', dictionary });
  if (url.endsWith(dictionary.sha256)) return new Response(responseBody ?? content.slice());
  throw new TypeError('Network request failed');
}

export function createDictionaryServer(): DictionaryServer {
  const server: DictionaryServer = {
    version: '1',
    content: encodeNouns({ house: 'dom' }),
    isPreparing: false,
    async fetch(url, { signal }) {
      if (signal?.aborted) throw new Error('signal was aborted');
      return createResponse(server, url);
    },
  };
  return server;
}
