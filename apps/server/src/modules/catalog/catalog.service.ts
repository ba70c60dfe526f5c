import {
  CATALOG_PAGE_SIZE,
  MAX_CATALOG_SUBJECT_COUNT,
  type CatalogPage,
  type CatalogQuery,
  type CatalogSubjects,
} from '@glosa/domain';
import { Injectable } from '@nestjs/common';
import { and, arrayContains, count, desc, eq, inArray, sql } from 'drizzle-orm';
import type { Readable } from 'node:stream';
import { createColumnStream } from '../../database/createColumnStream';
import { DatabaseService } from '../../database/database.service';
import { catalogEntries, catalogFiles } from '../../database/schema';
import { createCatalogEntry, EditionNotFoundError } from './catalogEntry';
import { splitSearchTerms } from './searchTerms';

const SORT_COLUMNS = { title: catalogEntries.sortTitle, difficulty: catalogEntries.vocabularyScore };

export type CatalogFileType = 'epub' | 'cover';

@Injectable()
export class CatalogService {
  constructor(private readonly database: DatabaseService) {}

  async searchEntries({ q, page, subject, sort }: CatalogQuery): Promise<CatalogPage> {
    const conditions = splitSearchTerms(q).map(
      (term) => sql`strpos(${catalogEntries.searchText}, ${term}) > 0`,
    );
    if (subject) conditions.push(arrayContains(catalogEntries.subjects, [subject]));
    const { orm } = this.database;
    const sortColumns = [SORT_COLUMNS[sort], catalogEntries.id];
    // At a large offset, a sort of whole rows would spill their descriptions to disk.
    const pageKeys = orm
      .select({ workKey: catalogEntries.workKey })
      .from(catalogEntries)
      .where(and(...conditions))
      .orderBy(...sortColumns)
      .offset((page - 1) * CATALOG_PAGE_SIZE)
      .limit(CATALOG_PAGE_SIZE + 1);
    const rows = await orm
      .select()
      .from(catalogEntries)
      .where(inArray(catalogEntries.workKey, pageKeys))
      .orderBy(...sortColumns);
    const items = rows.slice(0, CATALOG_PAGE_SIZE).map(createCatalogEntry);
    return { items, page, hasMore: rows.length > CATALOG_PAGE_SIZE };
  }

  async listSubjects(): Promise<CatalogSubjects> {
    const subject = sql<string>`subject`;
    const rows = await this.database.orm
      .select({ subject })
      .from(sql`${catalogEntries}, unnest(${catalogEntries.subjects}) AS ${subject}`)
      .groupBy(subject)
      .orderBy(desc(count()), subject)
      .limit(MAX_CATALOG_SUBJECT_COUNT);
    return { subjects: rows.map((row) => row.subject) };
  }

  async getFileByteCount(id: string, type: CatalogFileType): Promise<number> {
    const [row] = await this.database.orm
      .select({ byteCount: sql<number>`octet_length(${catalogFiles[type]})` })
      .from(catalogFiles)
      .where(eq(catalogFiles.id, id));
    if (!row) throw new EditionNotFoundError(id);
    return row.byteCount;
  }

  createFileStream(id: string, type: CatalogFileType, byteCount: number): Readable {
    return createColumnStream(this.database.orm, catalogFiles[type], eq(catalogFiles.id, id), byteCount);
  }
}
