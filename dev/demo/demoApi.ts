import { parseBook, type BookContent } from '@glosa/book-parser';
import {
  catalogPageSchema,
  translateResponseSchema,
  type BookDetails,
  type LanguagePair,
  type TranslateResponse,
} from '@glosa/domain';
import { createHash } from 'node:crypto';
import type { ApiClient } from '../test/apiClient';

const HTTP_NOT_FOUND = 404;

export const DEMO_LANGUAGE_PAIR: LanguagePair = { source: 'en', target: 'pl' };

export interface DemoSession {
  api: ApiClient;
  token: string;
  userId: string;
}

export async function downloadBook(
  api: ApiClient,
  query: string,
): Promise<{ details: BookDetails; content: BookContent }> {
  const { body } = await api.sendRequest('GET', `/catalog?q=${encodeURIComponent(query)}`);
  const [entry] = catalogPageSchema.parse(body).items;
  if (!entry) throw new Error(`No catalog entry matches query "${query}"`);
  const bytes = new Uint8Array(await (await fetch(api.url + entry.epubUrl)).arrayBuffer());
  const content = await parseBook({ fileName: `${entry.id}.epub`, bytes });
  const fileHash = createHash('sha256').update(bytes).digest('hex');
  return { details: { ...content.metadata, format: 'epub', catalogId: entry.id, fileHash }, content };
}

/** Returns null when the API has no entry for `text`. */
export async function translateText(
  { api, token }: DemoSession,
  text: string,
): Promise<TranslateResponse | null> {
  const { status, body } = await api.sendRequest('POST', '/translate', {
    token,
    body: { text, ...DEMO_LANGUAGE_PAIR },
  });
  return status === HTTP_NOT_FOUND ? null : translateResponseSchema.parse(body);
}
