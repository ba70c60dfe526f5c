import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

/**
 * Connection exception, insufficient resources, object not in prerequisite state, and operator intervention.
 * https://www.postgresql.org/docs/current/errcodes-appendix.html
 */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|55|57)/;

const MAX_LOGGED_QUERY_LENGTH = 200;

export class DatabaseConnectionError extends Error {
  constructor(cause: unknown) {
    super('Cannot connect to PostgreSQL at DATABASE_URL', { cause });
  }
}

export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return error instanceof DatabaseConnectionError;
  // pg reports socket errors and timeouts as plain errors, and the server's answers as `DatabaseError`.
  return !(error.cause instanceof DatabaseError) || UNAVAILABLE_SQLSTATE_PATTERN.test(error.cause.code ?? '');
}

/**
 * Returns an error that is safe to log. Drizzle's wrapper lists the query's parameters in its message, and
 * PostgreSQL's `detail` field quotes the failing row.
 */
export function unwrapQueryError(error: unknown): unknown {
  if (!(error instanceof DrizzleQueryError)) return error;
  return new Error(`Query failed: ${error.cause?.message}: ${error.query.slice(0, MAX_LOGGED_QUERY_LENGTH)}`);
}
