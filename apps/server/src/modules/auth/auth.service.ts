import type { AuthResponse, RefreshResponse, SignInRequest, SignUpRequest } from '@glosa/domain';
import { Injectable } from '@nestjs/common';
import { hours, minutes } from '@nestjs/throttler';
import { randomUUID } from 'node:crypto';
import { DatabaseService } from '../../database/database.service';
import { users } from '../../database/schema';
import { findUserByEmail, getUser, lockUser } from '../account/userQueries';
import { createInitialSettings, serializeUser } from '../account/userSettings';
import { AttemptCounterService, type AttemptLimit } from './attemptCounter.service';
import { AuthError } from './authError';
import { calculateSha256 } from './calculateSha256';
import { SecretHasherService } from './secretHasher.service';
import { SessionService, type Session } from './session.service';

const ACCOUNT_SIGN_IN_LIMIT: AttemptLimit = { action: 'signIn', maxAttemptCount: 100, windowMs: hours(1) };

/** Stricter than `ACCOUNT_SIGN_IN_LIMIT`, so that one client cannot lock the account's owner out. */
function createClientSignInLimit(clientAddress: string): AttemptLimit {
  return { action: `signIn:${calculateSha256(clientAddress)}`, maxAttemptCount: 10, windowMs: minutes(15) };
}

@Injectable()
export class AuthService {
  constructor(
    private readonly database: DatabaseService,
    private readonly sessions: SessionService,
    private readonly secretHasher: SecretHasherService,
    private readonly attemptCounter: AttemptCounterService,
  ) {}

  async signUp({ email, password, ...settingsFields }: SignUpRequest): Promise<AuthResponse> {
    const id = randomUUID();
    const settings = createInitialSettings(id, settingsFields, Date.now());
    const passwordHash = await this.secretHasher.hashSecret(password);

    return this.database.runTransaction(async (transaction) => {
      const [user] = await transaction
        .insert(users)
        .values({ id, email, passwordHash, settings })
        .onConflictDoNothing({ target: users.email })
        .returning();
      if (!user) throw new AuthError('email_taken');
      return { token: await this.sessions.createSession(transaction, id), user: serializeUser(user) };
    });
  }

  async signIn({ email, password }: SignInRequest, clientAddress: string): Promise<AuthResponse> {
    const limits = [createClientSignInLimit(clientAddress), ACCOUNT_SIGN_IN_LIMIT];
    for (const limit of limits) await this.attemptCounter.consumeAttempt(email, limit);

    const user = await findUserByEmail(this.database.orm, email);
    const isPasswordValid = await this.secretHasher.verifySecret(password, user?.passwordHash);
    if (!user || !isPasswordValid) throw new AuthError('invalid_credentials');

    return this.database.runTransaction(async (transaction) => {
      // A reset that completed during the comparison must not leave a session for the old password.
      const { passwordHash } = await lockUser(transaction, user.id);
      if (passwordHash !== user.passwordHash) throw new AuthError('invalid_credentials');
      for (const { action } of limits) await this.attemptCounter.clearAttempts(transaction, email, action);
      return { token: await this.sessions.createSession(transaction, user.id), user: serializeUser(user) };
    });
  }

  /** `AuthGuard` has extended the session. The token stays the same, so a lost response is harmless. */
  async refreshSession({ token, userId }: Session): Promise<RefreshResponse> {
    return { token, user: serializeUser(await getUser(this.database.orm, userId)), serverTime: Date.now() };
  }
}
