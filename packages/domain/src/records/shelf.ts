import { z } from 'zod';
import { defineFieldGroups, timestampSchema } from './fieldGroups';

export const MAX_SHELF_NAME_LENGTH = 40;

const GROUPS = ['metadata', 'deletion'] as const;

export const shelfSchema = z.object({
  id: z.uuid(),
  name: z.string().trim().min(1).max(MAX_SHELF_NAME_LENGTH),
  createdAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
  updatedAt: z.record(z.enum(GROUPS), timestampSchema),
});
export type Shelf = z.infer<typeof shelfSchema>;

export const {
  update: updateShelf,
  merge: mergeShelf,
  clamp: clampShelf,
} = defineFieldGroups<(typeof GROUPS)[number], Shelf>(GROUPS, {
  metadata: ['name', 'createdAt'],
  deletion: ['deletedAt'],
});

export function createShelf(id: string, name: string, now: number): Shelf {
  return { id, name, createdAt: now, deletedAt: null, updatedAt: { metadata: now, deletion: now } };
}
