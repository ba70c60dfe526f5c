import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  dropDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
  runStatement,
} from '../database/databaseAdministration';
import { occupyPort } from '../test/occupyPort';
import { ensureDatabase } from './ensureDatabase';

function createTemporaryDatabaseUrl(): string {
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), `glosa_test_${randomUUID()}`);
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

describe('ensureDatabase', () => {
  it('creates a missing database', async () => {
    const databaseUrl = createTemporaryDatabaseUrl();

    await ensureDatabase(databaseUrl);

    expect(await runStatement(databaseUrl, 'SELECT 1 AS value')).toEqual([{ value: 1 }]);
  });

  it('keeps an existing database', async () => {
    const databaseUrl = createTemporaryDatabaseUrl();
    await ensureDatabase(databaseUrl);
    await runStatement(databaseUrl, 'CREATE TABLE marker AS SELECT 1 AS value');

    await ensureDatabase(databaseUrl);

    expect(await runStatement(databaseUrl, 'SELECT value FROM marker')).toEqual([{ value: 1 }]);
  });

  it('reports an unreachable server with the alternatives', async () => {
    const port = await occupyPort();

    await expect(ensureDatabase(`postgres://postgres@127.0.0.1:${port}/glosa`)).rejects.toThrow(
      /^PostgreSQL is unreachable at 127\.0\.0\.1.*DATABASE_URL.*npm run dev:fake/s,
    );
  });

  it('reports a refused login', async () => {
    const url = new URL(getDatabaseUrl());
    url.username = 'glosa_unknown_role';

    await expect(ensureDatabase(url.href)).rejects.toThrow('refused the login "glosa_unknown_role"');
  });

  it('reports a malformed URL', async () => {
    await expect(ensureDatabase('glosa')).rejects.toThrow('DATABASE_URL must be a postgres:// URL');
  });
});
