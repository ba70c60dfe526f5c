import { Injectable } from '@nestjs/common';
import { days } from '@nestjs/throttler';
import { eq, sql } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import { DatabaseService, type QueryExecutor } from '../../database/database.service';
import { sessions } from '../../database/schema';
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

  constructor(private readonly database: DatabaseService) {
    this.sessionQuery = database.orm
      .select({ userId: sessions.userId, expiresAt: sessions.expiresAt })
      .from(sessions)
      .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
      .prepare('find_session');
  }

  /** Returns the new session's token. */
  async createSession(transaction: QueryExecutor, userId: string): Promise<string> {
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
    await transaction
      .insert(sessions)
      .values({ tokenHash: calculateSha256(token), userId, expiresAt: calculateExpiry() });
    return token;
  }

  /** Returns the unexpired session of `token` and extends it. No cache delays a revocation. */
  async resumeSession(token: string): Promise<Session | null> {
    const tokenHash = calculateSha256(token);
    const [row] = await this.sessionQuery.execute({ tokenHash });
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
}
