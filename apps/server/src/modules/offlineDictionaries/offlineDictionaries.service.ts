import type { LanguagePair, OfflineDictionaryList, OfflineDictionaryStatus } from '@glosa/domain';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type { Readable } from 'node:stream';
import { ApiError } from '../../common/apiError';
import { createColumnStream } from '../../database/createColumnStream';
import { DatabaseService } from '../../database/database.service';
import { offlineDictionaries as table } from '../../database/schema';
import { Lexicon } from '../translation/lexicon/lexicon';
import { BuildQueue } from './buildQueue';
import { selectDictionaries } from './dictionaryQueries';

@Injectable()
export class OfflineDictionariesService {
  constructor(
    private readonly database: DatabaseService,
    private readonly lexicon: Lexicon,
    private readonly buildQueue: BuildQueue,
  ) {}

  async listDictionaries(): Promise<OfflineDictionaryList> {
    const version = this.lexicon.getVersion();
    return { version, items: await selectDictionaries(this.database.orm, version) };
  }

  async prepareDictionary(pair: LanguagePair): Promise<OfflineDictionaryStatus> {
    const [dictionary] = await selectDictionaries(this.database.orm, this.lexicon.getVersion(), pair);
    if (dictionary) return { status: 'ready', dictionary };
    this.buildQueue.enqueueBuild(pair);
    return { status: 'preparing' };
  }

  async openGzipContent(sha256: string): Promise<{ stream: Readable; byteCount: number }> {
    const { orm } = this.database;
    const [row] = await orm
      .select({ id: table.id, byteCount: table.downloadByteCount })
      .from(table)
      .where(eq(table.sha256, sha256));
    if (!row) throw new ApiError('not_found', `No offline dictionary has sha256 ${sha256}`);
    const { id, byteCount } = row;
    return { stream: createColumnStream(orm, table.gzipContent, eq(table.id, id), byteCount), byteCount };
  }
}
