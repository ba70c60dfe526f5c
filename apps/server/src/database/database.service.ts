import { Logger, type OnApplicationShutdown } from '@nestjs/common';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool, type PoolClient } from 'pg';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { DatabaseConnectionError } from './databaseErrors';

const CONNECTION_TIMEOUT_MS = 5000;
const MIGRATION_LOCK_NAME = 'glosa:migrations';

/** The connection pool or a transaction. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

export class DatabaseService implements OnApplicationShutdown {
  readonly orm: NodePgDatabase;
  private readonly pool: Pool;
  private readonly logger = new Logger(DatabaseService.name);

  constructor(databaseUrl: string) {
    this.pool = new Pool({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
    });
    // An `error` event without a listener ends the process. The pool emits it for an idle connection, and
    // the client for one that is checked out. The pool replaces both.
    const logConnectionLoss = (error: Error): void =>
      this.logger.warn('Database connection lost', { reason: error.message });
    this.pool.on('error', logConnectionLoss);
    this.pool.on('connect', (client) => client.on('error', logConnectionLoss));
    this.orm = drizzle(this.pool);
  }

  /** Use this instead of `orm.transaction`, which never releases its connection when `BEGIN` fails. */
  async runTransaction<Result>(run: (transaction: QueryExecutor) => Promise<Result>): Promise<Result> {
    const client = await this.acquireClient();
    try {
      return await drizzle(client).transaction(run);
    } finally {
      client.release();
    }
  }

  /** An advisory lock serializes processes that start together. */
  async applyMigrations(): Promise<void> {
    const client = await this.acquireClient();
    try {
      await client.query('SELECT pg_advisory_lock(hashtext($1))', [MIGRATION_LOCK_NAME]);
      await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    } finally {
      // Closing the connection releases the lock.
      client.release(true);
    }
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }

  private async acquireClient(): Promise<PoolClient> {
    try {
      return await this.pool.connect();
    } catch (error) {
      throw new DatabaseConnectionError(error);
    }
  }
}

/** Connects and applies the pending migrations. */
export async function openDatabase(databaseUrl: string): Promise<DatabaseService> {
  const database = new DatabaseService(databaseUrl);
  await database.applyMigrations();
  return database;
}
