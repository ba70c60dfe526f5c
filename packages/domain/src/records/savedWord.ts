import { normalizeLookupKey } from '@glosa/text';
import { v5 as createUuidV5 } from 'uuid';
import { z } from 'zod';
import { MAX_LOOKUP_LENGTH, MAX_LOOKUP_WORD_COUNT, wordGrammarSchema } from '../api/translation';
import { languageSchema, type LanguagePair } from '../languages';
import { locatorSchema } from '../rules/progress';
import { defineFieldGroups, timestampSchema } from './fieldGroups';
import { calculateReviewState, mergeReviewEvents, reviewEventSchema, type ReviewEvent } from './reviewEvent';

export const MAX_CONTEXT_LENGTH = 300;
export const MAX_TRANSLATION_LENGTH = 500;
export const MAX_NOTE_LENGTH = 2000;
const MAX_REVIEW_EVENT_COUNT = 5000;

const GROUPS = ['origin', 'lookup', 'editedTranslation', 'note', 'deletion'] as const;

export const savedWordSchema = z
  .object({
    id: z.uuid(),
    text: z.string().min(1).max(MAX_LOOKUP_LENGTH),
    sourceLang: languageSchema,
    targetLang: languageSchema,
    context: z.string().max(MAX_CONTEXT_LENGTH),
    /** Where the word stands in `context`. A split expression has several ranges. */
    contextRanges: z
      .array(z.object({ start: z.int().min(0), end: z.int().min(0) }))
      .max(MAX_LOOKUP_WORD_COUNT),
    bookId: z.uuid().nullable(),
    positionLocator: locatorSchema,
    createdAt: timestampSchema,
    /** `pending` words are looked up again during sync. */
    lookupStatus: z.enum(['pending', 'found', 'notFound']),
    translation: z.string().max(MAX_TRANSLATION_LENGTH),
    grammar: wordGrammarSchema.nullable(),
    /** What the user typed. It is stored apart from `translation`, so that no look-up overwrites it. */
    editedTranslation: z.string().max(MAX_TRANSLATION_LENGTH).nullable(),
    note: z.string().max(MAX_NOTE_LENGTH),
    reviewEvents: z.array(reviewEventSchema).max(MAX_REVIEW_EVENT_COUNT),
    /** This field, `reviewCount` and `dueAt` are derived from `reviewEvents`. */
    needsReview: z.boolean(),
    reviewCount: z.int().min(0),
    dueAt: timestampSchema.nullable(),
    deletedAt: timestampSchema.nullable(),
    updatedAt: z.record(z.enum(GROUPS), timestampSchema),
  })
  .refine((word) => word.sourceLang !== word.targetLang, {
    path: ['targetLang'],
    error: 'must differ from sourceLang',
  });
export type SavedWord = z.infer<typeof savedWordSchema>;
export type WordOrigin = Pick<
  SavedWord,
  'text' | 'sourceLang' | 'targetLang' | 'context' | 'contextRanges' | 'bookId' | 'positionLocator'
>;
export type WordLookup = Pick<SavedWord, 'lookupStatus' | 'translation' | 'grammar'>;

const fieldGroupRules = defineFieldGroups<(typeof GROUPS)[number], SavedWord>(GROUPS, {
  origin: [
    'text',
    'sourceLang',
    'targetLang',
    'context',
    'contextRanges',
    'bookId',
    'positionLocator',
    'createdAt',
  ],
  lookup: ['lookupStatus', 'translation', 'grammar'],
  editedTranslation: ['editedTranslation'],
  note: ['note'],
  deletion: ['deletedAt'],
});
export const { update: updateSavedWord, clamp: clampSavedWord } = fieldGroupRules;

export function createSavedWordId(userId: string, { source, target }: LanguagePair, text: string): string {
  return createUuidV5(`word:${source}|${target}|${normalizeLookupKey(text)}`, userId);
}

/** Creates a word that awaits its translation. Add a `WordLookup` with `updateSavedWord`. */
export function createSavedWord(userId: string, origin: WordOrigin, now: number): SavedWord {
  return {
    id: createSavedWordId(userId, { source: origin.sourceLang, target: origin.targetLang }, origin.text),
    ...origin,
    createdAt: now,
    lookupStatus: 'pending',
    translation: '',
    grammar: null,
    editedTranslation: null,
    note: '',
    reviewEvents: [],
    ...calculateReviewState([]),
    deletedAt: null,
    updatedAt: { origin: now, deletion: now, lookup: 0, editedTranslation: 0, note: 0 },
  };
}

/** Saves an existing or deleted word again. Its note, edited translation and reviews stay. */
export function resaveWord(word: SavedWord, origin: WordOrigin, now: number): SavedWord {
  const createdAt = word.deletedAt === null ? word.createdAt : now;
  return updateSavedWord(word, { ...origin, createdAt, deletedAt: null }, now);
}

export function getWordTranslation(word: SavedWord): string {
  return word.editedTranslation ?? word.translation;
}

function addReviewEvents(word: SavedWord, events: ReviewEvent[]): SavedWord {
  const reviewEvents = mergeReviewEvents(word.reviewEvents, events);
  return { ...word, reviewEvents, ...calculateReviewState(reviewEvents) };
}

export function reviewWord(
  word: SavedWord,
  review: Pick<ReviewEvent, 'id' | 'answer'>,
  now: number,
): SavedWord {
  // The new answer must be the last one, also when this device's clock is behind.
  const reviewedAt = Math.max(now, (word.reviewEvents.at(-1)?.reviewedAt ?? 0) + 1);
  return addReviewEvents(word, [{ ...review, reviewedAt, isUndone: false }]);
}

export function undoWordReview(word: SavedWord, eventId: string): SavedWord {
  const events = word.reviewEvents.filter((event) => event.id === eventId);
  return addReviewEvents(
    word,
    events.map((event) => ({ ...event, isUndone: true })),
  );
}

export function mergeSavedWord(first: SavedWord, second: SavedWord): SavedWord {
  return addReviewEvents(fieldGroupRules.merge(first, second), second.reviewEvents);
}
