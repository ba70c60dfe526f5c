import { eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/database.service';
import { users, type UserRow } from '../../database/schema';
import { AuthError } from '../auth/authError';

/** An account can be deleted between the session check and the query. */
function requireUser([user]: UserRow[]): UserRow {
  if (!user) throw new AuthError('unauthorized');
  return user;
}

export async function getUser(executor: QueryExecutor, userId: string): Promise<UserRow> {
  return requireUser(await executor.select().from(users).where(eq(users.id, userId)));
}

/** Serializes the transactions that write this user's data. */
export async function lockUser(transaction: QueryExecutor, userId: string): Promise<UserRow> {
  return requireUser(await transaction.select().from(users).where(eq(users.id, userId)).for('no key update'));
}

export async function findUserByEmail(executor: QueryExecutor, email: string): Promise<UserRow | undefined> {
  const [user] = await executor.select().from(users).where(eq(users.email, email));
  return user;
}
