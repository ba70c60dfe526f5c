import { createPairId, type LanguagePair } from '@glosa/domain';
import { Logger, type OnModuleDestroy } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { ApiError } from '../../common/apiError';
import type { DatabaseService, QueryExecutor } from '../../database/database.service';
import { unwrapQueryError } from '../../database/databaseErrors';
import type { BuiltDictionary } from './buildDictionary';
import { deleteOutdatedDictionaries, insertDictionary, selectDictionaries } from './dictionaryQueries';

/** A failure is reported for this long, so that polling clients stop instead of restarting the build. */
export const BUILD_RETRY_DELAY_MS = 30_000;

export type DictionaryBuilder = (pair: LanguagePair, signal: AbortSignal) => Promise<BuiltDictionary>;

/** Builds one dictionary at a time, and stores it in the database. */
export class BuildQueue implements OnModuleDestroy {
  private readonly logger = new Logger(BuildQueue.name);
  private readonly shutdownController = new AbortController();
  private readonly queuedPairIds = new Set<string>();
  private readonly retryTimesByPairId = new Map<string, number>();
  private lastBuild = Promise.resolve();

  constructor(
    private readonly database: DatabaseService,
    private readonly version: string,
    private readonly buildDictionary: DictionaryBuilder,
  ) {}

  /** Does nothing if `pair` is already queued. Throws an `ApiError` if its build has just failed. */
  enqueueBuild(pair: LanguagePair): void {
    const pairId = createPairId(pair);
    if (Date.now() < (this.retryTimesByPairId.get(pairId) ?? 0))
      throw new ApiError('service_unavailable', `The build of the ${pairId} dictionary failed`);
    if (this.queuedPairIds.has(pairId)) return;
    this.queuedPairIds.add(pairId);
    this.lastBuild = this.lastBuild.then(() => this.runBuild(pair));
  }

  waitUntilIdle(): Promise<void> {
    return this.lastBuild;
  }

  onModuleDestroy(): Promise<void> {
    this.shutdownController.abort();
    return this.waitUntilIdle();
  }

  private async runBuild(pair: LanguagePair): Promise<void> {
    const { signal } = this.shutdownController;
    const pairId = createPairId(pair);
    try {
      signal.throwIfAborted();
      await this.database.runTransaction((transaction) => this.storeMissingDictionary(transaction, pair));
    } catch (error) {
      if (signal.aborted) return;
      this.retryTimesByPairId.set(pairId, Date.now() + BUILD_RETRY_DELAY_MS);
      this.logger.error('Offline dictionary build failed', unwrapQueryError(error));
    } finally {
      this.queuedPairIds.delete(pairId);
    }
  }

  private async storeMissingDictionary(transaction: QueryExecutor, pair: LanguagePair): Promise<void> {
    // If another process holds the lock and exits, the client's next poll starts the build again.
    const lockName = `glosa:offlineDictionary:${this.version}:${createPairId(pair)}`;
    const { rows } = await transaction.execute<{ isAcquired: boolean }>(
      sql`SELECT pg_try_advisory_xact_lock(hashtext(${lockName})) AS "isAcquired"`,
    );
    if (!rows[0]?.isAcquired) return;
    if ((await selectDictionaries(transaction, this.version, pair)).length > 0) return;

    const builtDictionary = await this.buildDictionary(pair, this.shutdownController.signal);
    const { version } = builtDictionary.dictionary;
    if (version !== this.version)
      throw new Error(
        `The lexicon file changed from version ${this.version} to ${version}. Restart the server.`,
      );
    await insertDictionary(transaction, builtDictionary);
    await deleteOutdatedDictionaries(transaction, version);
  }
}
