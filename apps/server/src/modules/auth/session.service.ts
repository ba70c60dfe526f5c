import { Injectable } from '@nestjs/common';
import { days } from '@nestjs/throttler';
import DataLoader from 'dataloader';
import { eq, sql } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import { DatabaseService, type QueryExecutor } from '../../database/database.service';
import { sessions, type SessionRow } from '../../database/schema';
import { calculateSha256 } from './calculateSha256';

const TOKEN_BYTE_COUNT = 32;
const SESSION_LIFETIME_MS = days(90);
/** The expiry slides at most this often, so that almost every request only reads. */
const SESSION_EXTENSION_INTERVAL_MS = days(1);

export interface Session {
  userId: string;
  token: string;
}

function calculateExpiry(): Date {
  return new Date(Date.now() + SESSION_LIFETIME_MS);
}

@Injectable()
export class SessionService {
  private readonly sessionQuery;
  /** The requests of one event loop iteration share a query. Nothing is cached, so a revocation is immediate. */
  private readonly sessionLoader = new DataLoader(
    (tokenHashes: readonly string[]) => this.findSessions(tokenHashes),
    { cache: false, batchScheduleFn: setImmediate },
  );

  constructor(private readonly database: DatabaseService) {
    this.sessionQuery = database.orm
      .select()
      .from(sessions)
      .where(sql`${sessions.tokenHash} = ANY(${sql.placeholder('tokenHashes')})`)
      .prepare('find_sessions');
  }

  /** Returns the new session's token. */
  async createSession(transaction: QueryExecutor, userId: string): Promise<string> {
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
    await transaction
      .insert(sessions)
      .values({ tokenHash: calculateSha256(token), userId, expiresAt: calculateExpiry() });
    return token;
  }

  /** Returns the unexpired session of `token` and extends it. */
  async resumeSession(token: string): Promise<Session | null> {
    const tokenHash = calculateSha256(token);
    const row = await this.sessionLoader.load(tokenHash);
    if (!row || row.expiresAt.getTime() <= Date.now()) return null;

    const expiresAt = calculateExpiry();
    if (expiresAt.getTime() - row.expiresAt.getTime() > SESSION_EXTENSION_INTERVAL_MS) {
      await this.database.orm.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
    }
    return { userId: row.userId, token };
  }

  async deleteSession(token: string): Promise<void> {
    await this.database.orm.delete(sessions).where(eq(sessions.tokenHash, calculateSha256(token)));
  }

  async deleteUserSessions(transaction: QueryExecutor, userId: string): Promise<void> {
    await transaction.delete(sessions).where(eq(sessions.userId, userId));
  }

  private async findSessions(tokenHashes: readonly string[]): Promise<(SessionRow | undefined)[]> {
    const rows = await this.sessionQuery.execute({ tokenHashes });
    const rowsByTokenHash = new Map(rows.map((row) => [row.tokenHash, row]));
    return tokenHashes.map((tokenHash) => rowsByTokenHash.get(tokenHash));
  }
}
