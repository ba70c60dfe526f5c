import { z } from 'zod';
import { locatorSchema } from '../rules/progress';
import { defineFieldGroups, timestampSchema } from './fieldGroups';

const MAX_BOOKMARK_EXCERPT_LENGTH = 160;

const GROUPS = ['metadata', 'deletion'] as const;

export const bookmarkSchema = z.object({
  id: z.uuid(),
  bookId: z.uuid(),
  positionLocator: locatorSchema,
  excerpt: z.string().max(MAX_BOOKMARK_EXCERPT_LENGTH),
  createdAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
  updatedAt: z.record(z.enum(GROUPS), timestampSchema),
});
export type Bookmark = z.infer<typeof bookmarkSchema>;

export const {
  update: updateBookmark,
  merge: mergeBookmark,
  clamp: clampBookmark,
} = defineFieldGroups<(typeof GROUPS)[number], Bookmark>(GROUPS, {
  metadata: ['bookId', 'positionLocator', 'excerpt', 'createdAt'],
  deletion: ['deletedAt'],
});

export function createBookmark(
  details: Pick<Bookmark, 'id' | 'bookId' | 'positionLocator' | 'excerpt'>,
  now: number,
): Bookmark {
  return {
    ...details,
    excerpt: details.excerpt.slice(0, MAX_BOOKMARK_EXCERPT_LENGTH),
    createdAt: now,
    deletedAt: null,
    updatedAt: { metadata: now, deletion: now },
  };
}
