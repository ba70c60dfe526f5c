import { databaseUrlSchema } from '@glosa/server/config/serverConfig';
import { DatabaseError } from 'pg';
import { createDatabase, runStatement } from '../database/databaseAdministration';
import { LaunchError } from './runLauncher';

// https://www.postgresql.org/docs/current/errcodes-appendix.html
const MISSING_DATABASE_SQLSTATE = '3D000';
const INSUFFICIENT_PRIVILEGE_SQLSTATE = '42501';

const ALTERNATIVES = [
  'To use another server or login, set DATABASE_URL=postgres://user:password@host:5432/glosa.',
  'To try the app without a database, run: npm run dev:fake',
];

function createLaunchError(diagnosisLines: string[]): LaunchError {
  return new LaunchError([...diagnosisLines, ...ALTERNATIVES].join('\n'));
}

function describeFailure(databaseUrl: string, error: unknown): string[] {
  const { host, username } = new URL(databaseUrl);
  // Node.js tries each address of a host name, and reports the failures together without a message.
  const reason = String(error instanceof AggregateError ? error.errors[0] : error);
  if (!(error instanceof DatabaseError)) {
    return [
      `PostgreSQL is unreachable at ${host} (${reason}). Install and start it:`,
      '  Debian, Ubuntu: sudo apt install postgresql && sudo service postgresql start',
      '  macOS:          brew install postgresql@17 && brew services start postgresql@17',
    ];
  }
  if (error.code === INSUFFICIENT_PRIVILEGE_SQLSTATE) {
    return [
      `The login "${username}" lacks a privilege (${error.message}). Let it create databases:`,
      `  sudo -u postgres psql -c 'ALTER ROLE "${username}" CREATEDB'`,
    ];
  }
  return [
    `PostgreSQL at ${host} refused the login "${username}" (${error.message}). Create the default login:`,
    `  Debian, Ubuntu: sudo -u postgres psql -c "ALTER ROLE postgres PASSWORD 'postgres'"`,
    '  macOS:          createuser --superuser postgres',
  ];
}

async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof DatabaseError) || error.code !== MISSING_DATABASE_SQLSTATE) throw error;
    await createDatabase(databaseUrl);
  }
}

export async function ensureDatabase(databaseUrl: string): Promise<void> {
  if (!databaseUrlSchema.validate(databaseUrl))
    throw createLaunchError(['DATABASE_URL must be a postgres:// URL.']);
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    throw createLaunchError(describeFailure(databaseUrl, error));
  }
}
