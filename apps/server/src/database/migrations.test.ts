import { runStatement } from '@glosa/dev/database/databaseAdministration';
import { createServerDependencies } from '@glosa/dev/test/createServerDependencies';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { beforeEach, describe, expect, it } from 'vitest';
import { MIGRATIONS_DIRECTORY } from '../paths';

const MIGRATIONS = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });

let databaseUrl: string;

async function applyMigrations(startIndex: number, endIndex?: number): Promise<void> {
  for (const statement of MIGRATIONS.slice(startIndex, endIndex).flatMap(({ sql }) => sql)) {
    await runStatement(databaseUrl, statement);
  }
}

beforeEach(async () => {
  const dependencies = await createServerDependencies();
  databaseUrl = dependencies.databaseUrl;
  return dependencies.close;
});

describe('migrating a database from before 0003_account_quota', () => {
  beforeEach(async () => {
    await applyMigrations(0, 3);
    await runStatement(
      databaseUrl,
      `INSERT INTO users (id, email, password_hash, settings)
       SELECT gen_random_uuid(), unnest(ARRAY['empty@example.com', 'reader@example.com']), 'hash', '{}'`,
    );
    await runStatement(
      databaseUrl,
      `INSERT INTO records (user_id, type, id, revision, data)
       SELECT id, 'shelf', 'shelf-' || n, n, '{"name":"Łódź"}'
       FROM users, generate_series(1, 2) AS n WHERE email = 'reader@example.com'`,
    );
    await applyMigrations(3);
  });

  it('keeps the records', async () => {
    expect(await runStatement(databaseUrl, 'SELECT id, data FROM records ORDER BY id')).toEqual([
      { id: 'shelf-1', data: { name: 'Łódź' } },
      { id: 'shelf-2', data: { name: 'Łódź' } },
    ]);
  });

  it('counts the stored bytes of each account', async () => {
    const rows = await runStatement(
      databaseUrl,
      'SELECT email, stored_byte_count::int FROM users ORDER BY email',
    );

    expect(rows).toEqual([
      { email: 'empty@example.com', stored_byte_count: 0 },
      { email: 'reader@example.com', stored_byte_count: 36 },
    ]);
  });
});
