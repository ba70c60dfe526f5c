import type { BookFile } from '@glosa/book-parser';
import { and, eq, sql } from 'drizzle-orm';
import type { DatabaseService, QueryExecutor } from '../../../database/database.service';
import { catalogEntries, catalogFiles, type CatalogEntryRow } from '../../../database/schema';
import { createEditionId } from './editionKeys';
import { parseEdition } from './parseEdition';

/** The effect on the list of entries. */
export type ImportOutcome = 'added' | 'replaced' | 'unchanged';

async function upsertEntry(transaction: QueryExecutor, row: CatalogEntryRow): Promise<ImportOutcome> {
  const returnedColumns = { id: catalogEntries.id };
  const addedRows = await transaction
    .insert(catalogEntries)
    .values(row)
    .onConflictDoNothing()
    .returning(returnedColumns);
  if (addedRows.length > 0) return 'added';

  // A rebuilt bundled book must not take the row of an edition that the operator chose.
  const originCondition = row.origin === 'bundled' ? eq(catalogEntries.origin, 'bundled') : undefined;
  const replacedRows = await transaction
    .update(catalogEntries)
    .set({
      ...row,
      publicationYear: sql`coalesce(${row.publicationYear}, ${catalogEntries.publicationYear})`,
    })
    .where(and(eq(catalogEntries.workKey, row.workKey), originCondition))
    .returning(returnedColumns);
  return replacedRows.length > 0 ? 'replaced' : 'unchanged';
}

/** Stores an EPUB and lists it. A stored file changes nothing, also when another process is storing it. */
export async function importEdition(
  database: DatabaseService,
  file: BookFile,
  origin: CatalogEntryRow['origin'],
): Promise<ImportOutcome> {
  const id = createEditionId(file.bytes);
  if ((await database.orm.$count(catalogFiles, eq(catalogFiles.id, id))) > 0) return 'unchanged';

  const { details, epub, cover } = await parseEdition(file);
  return database.runTransaction(async (transaction) => {
    const storedRows = await transaction
      .insert(catalogFiles)
      .values({ id, epub, cover })
      .onConflictDoNothing()
      .returning({ id: catalogFiles.id });
    return storedRows.length > 0 ? upsertEntry(transaction, { ...details, origin }) : 'unchanged';
  });
}
