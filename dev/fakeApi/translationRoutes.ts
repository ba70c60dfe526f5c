import {
  translateRequestSchema,
  type Language,
  type TranslateRequest,
  type TranslateResponse,
} from '@glosa/domain';
import { ApiError } from '@glosa/server/common/apiError';
import { parseRequest } from '@glosa/server/common/parseRequest';
import { normalizeLookupKey } from '@glosa/text';
import type { FastifyInstance } from 'fastify';
import { authenticateRequest, type AccountStore } from './accountStore';

export const NOUNS: Record<Language, string>[] = [
  { en: 'house', pl: 'dom', uk: 'будинок', cs: 'dům', de: 'Haus', es: 'casa', it: 'casa', fr: 'maison' },
  { en: 'river', pl: 'rzeka', uk: 'річка', cs: 'řeka', de: 'Fluss', es: 'río', it: 'fiume', fr: 'rivière' },
  { en: 'book', pl: 'książka', uk: 'книга', cs: 'kniha', de: 'Buch', es: 'libro', it: 'libro', fr: 'livre' },
  { en: 'door', pl: 'drzwi', uk: 'двері', cs: 'dveře', de: 'Tür', es: 'puerta', it: 'porta', fr: 'porte' },
  { en: 'night', pl: 'noc', uk: 'ніч', cs: 'noc', de: 'Nacht', es: 'noche', it: 'notte', fr: 'nuit' },
  { en: 'day', pl: 'dzień', uk: 'день', cs: 'den', de: 'Tag', es: 'día', it: 'giorno', fr: 'jour' },
  { en: 'water', pl: 'woda', uk: 'вода', cs: 'voda', de: 'Wasser', es: 'agua', it: 'acqua', fr: 'eau' },
  { en: 'sea', pl: 'morze', uk: 'море', cs: 'moře', de: 'Meer', es: 'mar', it: 'mare', fr: 'mer' },
  { en: 'cat', pl: 'kot', uk: 'кіт', cs: 'kočka', de: 'Katze', es: 'gato', it: 'gatto', fr: 'chat' },
  { en: 'wind', pl: 'wiatr', uk: 'вітер', cs: 'vítr', de: 'Wind', es: 'viento', it: 'vento', fr: 'vent' },
];

function translateText({ text, source, target }: TranslateRequest): TranslateResponse {
  const lookupKey = normalizeLookupKey(text);
  const noun = NOUNS.find((candidate) => normalizeLookupKey(candidate[source]) === lookupKey);
  if (!noun) throw new ApiError('translation_not_found', `text has no ${source} to ${target} entry`);
  return {
    translation: noun[target],
    alternatives: [],
    lexicalEntries: [
      {
        lemma: noun[source],
        partOfSpeech: 'noun',
        gender: null,
        pronunciation: null,
        forms: [lookupKey],
        translations: [noun[target]],
      },
    ],
    expressions: [],
    isWordByWord: false,
  };
}

export function registerTranslationRoutes(app: FastifyInstance, accounts: AccountStore): void {
  app.post('/translate', (request) => {
    authenticateRequest(accounts, request);
    return translateText(parseRequest(translateRequestSchema, request.body));
  });
}
