import type { CollectionType, Language, RecordsByType, Settings } from '@glosa/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  customType,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

// Users' text is stored as `json`: `text` and `jsonb` cannot hold U+0000 or a lone surrogate.

export const users = pgTable('users', {
  id: uuid('id').primaryKey(),
  email: text('email').notNull().unique(),
  passwordHash: text('password_hash').notNull(),
  settings: json('settings').$type<Settings>().notNull(),
  /** The highest revision among this user's records. */
  revision: bigint('revision', { mode: 'number' }).notNull().default(0),
  /** The sum of `byteCount` over this user's records, so that a push checks the quota without reading them. */
  storedByteCount: bigint('stored_byte_count', { mode: 'number' }).notNull().default(0),
  createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
});
export type UserRow = typeof users.$inferSelect;

const ownerColumn = {
  userId: uuid('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};
const expiryColumn = { expiresAt: timestamp('expires_at', { withTimezone: true }).notNull() };

export const sessions = pgTable(
  'sessions',
  { tokenHash: text('token_hash').primaryKey(), ...ownerColumn, ...expiryColumn },
  (table) => [index('sessions_user_id_index').on(table.userId)],
);
export type SessionRow = typeof sessions.$inferSelect;

export const passwordResets = pgTable(
  'password_resets',
  { ...ownerColumn, codeHash: text('code_hash').notNull(), ...expiryColumn },
  (table) => [primaryKey({ columns: [table.userId] })],
);

export const attemptCounters = pgTable(
  'attempt_counters',
  {
    /** The digest of an e-mail address or a client address. */
    subjectHash: text('subject_hash').notNull(),
    action: text('action').notNull(),
    attemptCount: integer('attempt_count').notNull(),
    ...expiryColumn,
  },
  (table) => [primaryKey({ columns: [table.subjectHash, table.action] })],
);

export const records = pgTable(
  'records',
  {
    ...ownerColumn,
    type: text('type').$type<CollectionType>().notNull(),
    id: text('id').notNull(),
    revision: bigint('revision', { mode: 'number' }).notNull(),
    data: json('data').$type<RecordsByType[CollectionType]>().notNull(),
    /** The size of `data`, so that a response can be bounded before `data` is read. */
    byteCount: integer('byte_count')
      .notNull()
      .generatedAlwaysAs(sql`octet_length(data::text)`),
  },
  (table) => [
    // `id` comes first, so that the planner never mistakes this index for the next one in a pull.
    primaryKey({ columns: [table.id, table.userId, table.type] }),
    index('records_revision_index').on(table.userId, table.type, table.revision),
  ],
);

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Every edition that was ever added. A row never changes, so a replaced edition stays downloadable. */
export const catalogFiles = pgTable('catalog_files', {
  /** Derived from `epub`. */
  id: text('id').primaryKey(),
  epub: bytea('epub').notNull(),
  cover: bytea('cover').notNull(),
});

/** The listed edition of each work. */
export const catalogEntries = pgTable(
  'catalog_entries',
  {
    workKey: text('work_key').primaryKey(),
    id: text('id')
      .notNull()
      .references(() => catalogFiles.id),
    origin: text('origin').$type<'bundled' | 'operator'>().notNull(),
    title: text('title').notNull(),
    author: text('author').notNull(),
    description: text('description').notNull(),
    subjects: text('subjects').array().notNull(),
    publicationYear: integer('publication_year'),
    charCount: integer('char_count').notNull(),
    vocabularyScore: integer('vocabulary_score').notNull(),
    sortTitle: text('sort_title').notNull(),
    searchText: text('search_text').notNull(),
  },
  (table) => [
    index('catalog_entries_title_index').on(table.sortTitle, table.id),
    index('catalog_entries_difficulty_index').on(table.vocabularyScore, table.id),
  ],
);
export type CatalogEntryRow = typeof catalogEntries.$inferSelect;

/** A cache: a missing row is built again from the lexicon. */
export const offlineDictionaries = pgTable(
  'offline_dictionaries',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    version: text('version').notNull(),
    source: text('source').$type<Language>().notNull(),
    target: text('target').$type<Language>().notNull(),
    byteCount: integer('byte_count').notNull(),
    sha256: text('sha256').notNull(),
    downloadByteCount: integer('download_byte_count').notNull(),
    gzipContent: bytea('gzip_content').notNull(),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [unique().on(table.version, table.source, table.target)],
);
