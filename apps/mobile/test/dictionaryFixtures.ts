import { createSavedWord, reviewWord, updateSavedWord, type SavedWord } from '@glosa/domain';
import { randomUUID } from 'node:crypto';
import type { AppDependencies } from '../src/services/dependencies';
import type { UserSession } from '../src/services/session/userSession';
import { createTestSession, TEST_USER_ID } from './testDependencies';

export interface WordFields extends Partial<SavedWord> {
  text: string;
  /** Adds a "Knew it" answer at this time. */
  knownAt?: number;
}

/** Creates a translated English word, marked at its first occurrence in `context`. */
export function createDictionaryWord({ knownAt, ...fields }: WordFields, userId = TEST_USER_ID): SavedWord {
  const {
    text,
    sourceLang = 'en',
    targetLang = 'pl',
    context = `The ${text} is here.`,
    createdAt = 1000,
  } = fields;
  const start = context.indexOf(text);
  const contextRanges = start === -1 ? [] : [{ start, end: start + text.length }];
  const origin = { text, sourceLang, targetLang, context, contextRanges, bookId: null, positionLocator: '' };
  const word = updateSavedWord(
    createSavedWord(userId, origin, createdAt),
    { lookupStatus: 'found', translation: 'dom', ...fields },
    createdAt,
  );
  return knownAt === undefined ? word : reviewWord(word, { id: randomUUID(), answer: 'knewIt' }, knownAt);
}

export async function createDictionarySession(
  words: SavedWord[],
  dependencies?: AppDependencies,
): Promise<UserSession> {
  const session = await createTestSession(dependencies);
  await session.tables.word.loadRecords();
  await session.tables.word.putRecords(words);
  return session;
}

export function listTexts(words: SavedWord[]): string[] {
  return words.map((word) => word.text);
}
