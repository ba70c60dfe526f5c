import type { AuthResponse, ResetConfirmRequest, UiLanguage } from '@glosa/domain';
import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { hours, minutes } from '@nestjs/throttler';
import { and, eq, gt } from 'drizzle-orm';
import { DatabaseService } from '../../database/database.service';
import { unwrapQueryError } from '../../database/databaseErrors';
import { passwordResets, users } from '../../database/schema';
import { findUserByEmail, lockUser } from '../account/userQueries';
import { serializeUser } from '../account/userSettings';
import { AttemptCounterService, type AttemptLimit } from './attemptCounter.service';
import { AuthError } from './authError';
import { createResetCode } from './createResetCode';
import { MailService } from './mail.service';
import { createResetMessage, RESET_CODE_LIFETIME_MINUTES } from './resetMessage';
import { SecretHasherService } from './secretHasher.service';
import { SessionService } from './session.service';

const CODE_LIFETIME_MS = minutes(RESET_CODE_LIFETIME_MINUTES);
const REQUEST_LIMIT: AttemptLimit = { action: 'requestReset', maxAttemptCount: 5, windowMs: hours(1) };
/** The window outlasts the code, so this is also the limit for one code. */
const CONFIRM_LIMIT: AttemptLimit = {
  action: 'confirmReset',
  maxAttemptCount: 5,
  windowMs: CODE_LIFETIME_MS,
};

@Injectable()
export class PasswordResetService implements OnApplicationShutdown {
  private readonly logger = new Logger(PasswordResetService.name);
  private readonly pendingDeliveries = new Set<Promise<void>>();

  constructor(
    private readonly database: DatabaseService,
    private readonly sessions: SessionService,
    private readonly secretHasher: SecretHasherService,
    private readonly attemptCounter: AttemptCounterService,
    private readonly mail: MailService,
  ) {}

  /** Returns before any work that depends on whether `email` has an account. */
  async requestReset(email: string, deviceLanguage: UiLanguage): Promise<void> {
    await this.attemptCounter.consumeAttempt(email, REQUEST_LIMIT);
    const code = createResetCode();
    const codeHash = await this.secretHasher.hashSecret(code);
    await this.attemptCounter.clearAttempts(this.database.orm, email, CONFIRM_LIMIT.action);

    const delivery = this.deliverCode(email, { code, codeHash }, deviceLanguage)
      .catch((error: unknown) => this.logger.error('Reset code delivery failed', unwrapQueryError(error)))
      .finally(() => this.pendingDeliveries.delete(delivery));
    this.pendingDeliveries.add(delivery);
  }

  async confirmReset({ email, code, password }: ResetConfirmRequest): Promise<AuthResponse> {
    await this.attemptCounter.consumeAttempt(email, CONFIRM_LIMIT);
    const [reset] = await this.database.orm
      .select({ userId: passwordResets.userId, codeHash: passwordResets.codeHash })
      .from(passwordResets)
      .innerJoin(users, eq(users.id, passwordResets.userId))
      .where(and(eq(users.email, email), gt(passwordResets.expiresAt, new Date())));
    const isCodeValid = await this.secretHasher.verifySecret(code, reset?.codeHash);
    if (!reset || !isCodeValid) throw new AuthError('invalid_reset_code');
    const passwordHash = await this.secretHasher.hashSecret(password);

    return this.database.runTransaction(async (transaction) => {
      const user = await lockUser(transaction, reset.userId);
      const { rowCount } = await transaction
        .delete(passwordResets)
        .where(and(eq(passwordResets.userId, user.id), eq(passwordResets.codeHash, reset.codeHash)));
      // A parallel request has used or replaced the code.
      if (rowCount === 0) throw new AuthError('invalid_reset_code');

      await transaction.update(users).set({ passwordHash }).where(eq(users.id, user.id));
      await this.sessions.deleteUserSessions(transaction, user.id);
      await this.attemptCounter.clearAttempts(transaction, email);
      return { token: await this.sessions.createSession(transaction, user.id), user: serializeUser(user) };
    });
  }

  /** Runs before the database closes, because Nest shuts global modules down last. */
  async onApplicationShutdown(): Promise<void> {
    await Promise.all(this.pendingDeliveries);
  }

  private async deliverCode(
    email: string,
    { code, codeHash }: { code: string; codeHash: string },
    deviceLanguage: UiLanguage,
  ): Promise<void> {
    const user = await findUserByEmail(this.database.orm, email);
    if (!user) return;

    const reset = { codeHash, expiresAt: new Date(Date.now() + CODE_LIFETIME_MS) };
    await this.database.orm
      .insert(passwordResets)
      .values({ userId: user.id, ...reset })
      .onConflictDoUpdate({ target: passwordResets.userId, set: reset });
    await this.mail.sendMessage(email, createResetMessage(code, user.settings.uiLanguage ?? deviceLanguage));
  }
}
