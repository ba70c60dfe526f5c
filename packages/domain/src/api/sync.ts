import { z } from 'zod';
import { RECORD_TYPES, type RecordType } from '../records/recordTypes';

export const MAX_PUSH_RECORD_COUNT = 500;
export const MAX_PUSH_BODY_BYTES = 4 * 1024 * 1024;
export const PULL_PAGE_SIZE = 1000;

/** Settings are a single record, which `GET` and `PUT /account` carry. */
export type CollectionType = Exclude<RecordType, 'settings'>;
export const COLLECTION_TYPES: CollectionType[] = RECORD_TYPES.filter((type) => type !== 'settings');

export const COLLECTION_PATHS: Record<CollectionType, string> = {
  shelf: '/shelves',
  book: '/books',
  bookmark: '/bookmarks',
  readingDay: '/stats',
  word: '/words',
};

export const pullQuerySchema = z.object({ cursor: z.coerce.number().int().min(0).default(0) });
export type PullQuery = z.infer<typeof pullQuerySchema>;

// Records are `unknown` in the envelopes and validated one at a time, so that an invalid one blocks no other.

export const pullResponseSchema = z.object({
  items: z.array(z.unknown()),
  cursor: z.int(),
  hasMore: z.boolean(),
});
export type PullResponse = z.infer<typeof pullResponseSchema>;

export const pushRequestSchema = z.object({ items: z.array(z.unknown()).max(MAX_PUSH_RECORD_COUNT) });
export type PushRequest = z.infer<typeof pushRequestSchema>;

const pushResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('merged'), record: z.unknown() }),
  z.object({ status: z.literal('rejected'), message: z.string() }),
]);
export type PushResult = z.infer<typeof pushResultSchema>;

/** `results` has the order of the request's `items`. */
export const pushResponseSchema = z.object({ results: z.array(pushResultSchema) });
export type PushResponse = z.infer<typeof pushResponseSchema>;
