import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

/**
 * Connection exception, insufficient resources and operator intervention.
 * https://www.postgresql.org/docs/current/errcodes-appendix.html
 */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;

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

/** Returns an error that is safe to log: Drizzle's wrapper lists the query's parameters in its message. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}
