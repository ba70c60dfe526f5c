import type { AuthResponse, CollectionType, Settings } from '@glosa/domain';
import { serializeUser } from '@glosa/server/modules/account/userSettings';
import { AuthError } from '@glosa/server/modules/auth/authError';
import { parseBearerToken } from '@glosa/server/modules/auth/parseBearerToken';
import type { CollectionRecord } from '@glosa/server/modules/sync/pushBatch';
import type { FastifyRequest } from 'fastify';
import { randomUUID } from 'node:crypto';

export interface StoredRecord {
  type: CollectionType;
  revision: number;
  data: CollectionRecord;
}

export interface FakeAccount {
  email: string;
  password: string;
  createdAt: Date;
  settings: Settings;
  resetCode: string | null;
  tokens: Set<string>;
  /** In ascending order of revision. */
  records: StoredRecord[];
}

/** Accounts by e-mail address. */
export type AccountStore = Map<string, FakeAccount>;

export function createSession(account: FakeAccount): AuthResponse {
  const token = randomUUID();
  account.tokens.add(token);
  return { token, user: serializeUser(account) };
}

export function authenticateRequest(
  accounts: AccountStore,
  request: FastifyRequest,
): { account: FakeAccount; token: string } {
  const token = parseBearerToken(request.headers.authorization) ?? '';
  const account = [...accounts.values()].find(({ tokens }) => tokens.has(token));
  if (!account) throw new AuthError('unauthorized');
  return { account, token };
}
