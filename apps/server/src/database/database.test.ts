import { replaceDatabaseName, runStatement } from '@glosa/dev/database/databaseAdministration';
import { createServerDependencies } from '@glosa/dev/test/createServerDependencies';
import { startTestServer } from '@glosa/dev/test/startTestServer';
import { Logger } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { inspect } from 'node:util';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { DatabaseService, openDatabase } from './database.service';
import { isConnectionError, unwrapQueryError } from './databaseErrors';

describe('DatabaseService', () => {
  let databaseUrl: string;
  let database: DatabaseService;

  beforeEach(async () => {
    Logger.overrideLogger(false);
    const dependencies = await createServerDependencies();
    databaseUrl = dependencies.databaseUrl;
    database = new DatabaseService(databaseUrl);
    return async () => {
      await database.onApplicationShutdown();
      await dependencies.close();
    };
  });

  it('applies each migration once when four servers start together', async () => {
    const databases = await Promise.all(Array.from({ length: 4 }, () => openDatabase(databaseUrl)));
    await Promise.all(databases.map((instance) => instance.onApplicationShutdown()));

    const rows = await runStatement(
      databaseUrl,
      'SELECT DISTINCT count(*)::int FROM drizzle.__drizzle_migrations GROUP BY hash',
    );

    expect(rows).toEqual([{ count: 1 }]);
  });

  it('replaces every connection that is lost inside a transaction', async () => {
    const poolSize = 10;
    for (let index = 0; index < poolSize; index += 1) {
      const result = database.runTransaction((transaction) =>
        transaction.execute(sql`SELECT pg_terminate_backend(pg_backend_pid())`),
      );
      await expect(result).rejects.toSatisfy(isConnectionError);
    }

    const { rows } = await database.runTransaction((transaction) =>
      transaction.execute(sql`SELECT 1 AS value`),
    );

    expect(rows).toEqual([{ value: 1 }]);
  });

  it("keeps a failed query's parameters out of the logged error", async () => {
    await database.orm.execute(sql`CREATE TABLE notes (body text CHECK (body = ''))`);
    const privateText = 'private note';

    const error = await database.orm
      .execute(sql`INSERT INTO notes VALUES (${privateText})`)
      .catch(unwrapQueryError);

    expect(inspect(error)).toContain('notes_body_check');
    expect(inspect(error)).not.toContain(privateText);
  });
});

describe('a database outage', () => {
  it('answers 503 until the database accepts connections again', async () => {
    const server = await startTestServer({ LOG_LEVEL: 'fatal' });
    onTestFinished(server.close);
    const { token } = await server.createAccount();
    const databaseName = new URL(server.databaseUrl).pathname.slice(1);
    const maintenanceUrl = replaceDatabaseName(server.databaseUrl, 'postgres');
    const getStatuses = (): Promise<number[]> =>
      Promise.all(
        ['/health', '/books'].map(async (path) => (await server.sendRequest('GET', path, { token })).status),
      );

    await runStatement(maintenanceUrl, `ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`);
    await runStatement(
      maintenanceUrl,
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1',
      [databaseName],
    );
    expect(await getStatuses()).toEqual([503, 503]);

    await runStatement(maintenanceUrl, `ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS true`);
    expect(await getStatuses()).toEqual([200, 200]);
  });
});
