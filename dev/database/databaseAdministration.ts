import { Client, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/glosa';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const CONNECTION_TIMEOUT_MS = 5000;

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

/** Runs `statement` on a connection of its own and returns the rows. */
export async function runStatement(
  databaseUrl: string,
  statement: string,
  parameters: unknown[] = [],
): Promise<Record<string, unknown>[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return (await client.query<Record<string, unknown>>(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabase(databaseUrl: string): Promise<void> {
  await runStatement(
    replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME),
    `CREATE DATABASE ${getQuotedDatabaseName(databaseUrl)} ENCODING 'UTF8' TEMPLATE template0`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runStatement(
    replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME),
    `DROP DATABASE IF EXISTS ${getQuotedDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}
