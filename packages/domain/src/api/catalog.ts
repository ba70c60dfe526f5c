import { z } from 'zod';

export const CATALOG_PAGE_SIZE = 20;
export const MAX_CATALOG_QUERY_LENGTH = 100;
export const MAX_CATALOG_SUBJECT_COUNT = 12;
const MAX_CATALOG_PAGE = 100_000;

/** A value that is compared exactly. PostgreSQL's `text` cannot hold U+0000. */
const exactValueSchema = z
  .string()
  .max(MAX_CATALOG_QUERY_LENGTH)
  .refine((value) => !value.includes('\0'), 'must not contain U+0000');

export const catalogFileParametersSchema = z.object({ id: exactValueSchema });
export type CatalogFileParameters = z.infer<typeof catalogFileParametersSchema>;

export const catalogQuerySchema = z.object({
  q: z.string().trim().max(MAX_CATALOG_QUERY_LENGTH).default(''),
  page: z.coerce.number().int().min(1).max(MAX_CATALOG_PAGE).default(1),
  subject: exactValueSchema.optional(),
  sort: z.enum(['title', 'difficulty']).default('title'),
});
export type CatalogQuery = z.infer<typeof catalogQuerySchema>;

const catalogEntrySchema = z.object({
  id: z.string(),
  title: z.string(),
  author: z.string(),
  description: z.string(),
  /** This URL and `epubUrl` are relative to the API's address. */
  coverUrl: z.string(),
  epubUrl: z.string(),
  subjects: z.array(z.string()),
  publicationYear: z.int().nullable(),
  readingMinutes: z.int(),
  difficulty: z.enum(['easy', 'medium', 'hard']),
});
export type CatalogEntry = z.infer<typeof catalogEntrySchema>;

export const catalogPageSchema = z.object({
  items: z.array(catalogEntrySchema),
  page: z.int(),
  hasMore: z.boolean(),
});
export type CatalogPage = z.infer<typeof catalogPageSchema>;

/** The most common subjects, from the most common one. */
export const catalogSubjectsSchema = z.object({ subjects: z.array(z.string()) });
export type CatalogSubjects = z.infer<typeof catalogSubjectsSchema>;
